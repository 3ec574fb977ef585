import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { PAYMENT_METHODS } from '../../domain/financeEntries';
import type { FormFieldProps } from '../form/FormTextField';
import { Field } from '../ui/Field';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function FormMethodField<Values extends FieldValues, Output>({
  form,
  name,
}: FormFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name });
  return (
    <Field label={t('finance.fields.method')}>
      <Row isWrapping role="radiogroup" aria-label={t('finance.fields.method')}>
        {PAYMENT_METHODS.map(method => {
          const isChecked = field.value === method;
          return (
            <MethodOption
              key={method}
              role="radio"
              aria-checked={isChecked}
              $isChecked={isChecked}
              onPress={() => field.onChange(method)}
            >
              <Text
                variant="action"
                color={isChecked ? 'onPrimary' : 'neutral'}
              >
                {t(`finance.methods.${method}`)}
              </Text>
            </MethodOption>
          );
        })}
      </Row>
    </Field>
  );
}

const MethodOption = styled(Touchable)<{ $isChecked: boolean }>`
  flex-grow: 1;
  min-width: 20%;
  min-height: ${({ theme }) => theme.size.target}px;
  align-items: center;
  justify-content: center;
  padding: 0 ${({ theme }) => theme.spacing.sm}px;
  border-radius: ${({ theme }) => theme.radius.field}px;
  background-color: ${({ theme, $isChecked }) =>
    $isChecked ? theme.colors.primary : theme.tones.neutral.fill};
`;
