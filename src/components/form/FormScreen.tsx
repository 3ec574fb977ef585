import { useNavigation, usePreventRemove } from '@react-navigation/native';
import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { View, type ScrollView } from 'react-native';
import { useTheme } from 'styled-components/native/core';
import { AppScreen } from '../AppScreen';
import { Button } from '../ui/Button';
import { InvalidFieldsContext } from '../ui/Field';
import { Footer, ScrollContent } from '../ui/Screen';
import { Column, Row } from '../ui/Stack';
import { FormError } from './FormError';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useSubmission, type Form } from './useZodForm';

export interface FormProps<Values extends FieldValues, Output>
  extends PropsWithChildren {
  form: Form<Values, Output>;
  submitLabel: string;
  /** It leaves the screen or closes the sheet itself. If it throws, the form stays and shows why. */
  onSubmit(values: Output): unknown;
}

interface FormScreenProps<Values extends FieldValues, Output>
  extends FormProps<Values, Output> {
  title: string;
  subtitle?: string;
  /** Shown beside the submit button, such as a live total. */
  footerLeading?: ReactNode;
}

/** Scrolls to the first error on submit, and asks before a changed form is left. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  title,
  subtitle,
  submitLabel,
  onSubmit,
  footerLeading,
  children,
}: FormScreenProps<Values, Output>): ReactNode {
  const navigation = useNavigation();
  const { spacing } = useTheme();
  const confirmDiscard = useDiscardConfirmation();
  const { submit, isSubmitting } = useSubmission(form, onSubmit);
  const { isDirty, submitCount } = useFormState({
    control: form.control,
  });
  const [invalidFields] = useState(() => new Set<View>());
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSubmitting() || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    const content = contentRef.current;
    if (content && invalidFields.size > 0) {
      Promise.all(
        [...invalidFields].map(field => measureTop(field, content)),
      ).then(tops =>
        scrollRef.current?.scrollTo({
          y: Math.max(Math.min(...tops) - spacing.xxl, 0),
        }),
      );
    }
  }, [submitCount, invalidFields, spacing]);

  return (
    <AppScreen kind="form" title={title} subtitle={subtitle}>
      <ScrollContent ref={scrollRef}>
        <View ref={contentRef} collapsable={false} style={{ gap: spacing.md }}>
          <InvalidFieldsContext value={invalidFields}>
            {children}
          </InvalidFieldsContext>
        </View>
      </ScrollContent>
      <Footer>
        <Column gap="md" isFlexible>
          <FormError form={form} />
          <Row gap="md">
            {footerLeading}
            <Button isFlexible label={submitLabel} onPress={submit} />
          </Row>
        </Column>
      </Footer>
    </AppScreen>
  );
}

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise(resolve =>
    view.measureLayout(ancestor, (_left, top) => resolve(top)),
  );
}
