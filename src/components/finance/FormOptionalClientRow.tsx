import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormClientRow } from '../clients/FormClientRow';
import type { FormFieldProps } from '../form/FormTextField';
import { RowCard } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** A card with a client that can be left empty or removed again. */
export function FormOptionalClientRow<Values extends FieldValues, Output>({
  form,
  name,
  hint,
}: FormFieldProps<Values, Output> & { hint: string }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name });
  return (
    <Column gap="sm">
      <RowCard>
        <Row gap="xs">
          <Column isFlexible>
            <FormClientRow form={form} name={name} />
          </Column>
          {field.value !== null && (
            <IconButton
              icon={X}
              variant="plain"
              label={t('finance.removeClient')}
              onPress={() => field.onChange(null)}
            />
          )}
        </Row>
      </RowCard>
      {field.value === null && (
        <Text variant="secondary" align="center">
          {hint}
        </Text>
      )}
    </Column>
  );
}
