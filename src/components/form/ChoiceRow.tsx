import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../ui/Field';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface ChoiceRowProps {
  /** What to choose, such as "Choose a client". */
  prompt: string;
  choice: { title: string; subtitle?: string | null } | null;
  leading: ReactNode;
  error?: string;
  /** Undefined makes the choice fixed. */
  onPress?(): void;
}

/** A `RowCard` row that shows a chosen record and opens its picker. */
export function ChoiceRow({
  prompt,
  choice,
  leading,
  error,
  onPress,
}: ChoiceRowProps): ReactNode {
  const { t } = useTranslation();
  const changeLabel =
    choice && onPress ? (
      <Text variant="action" color="primary">
        {t('actions.change')}
      </Text>
    ) : undefined;
  return (
    <Field error={error} isRow>
      <ListRow
        title={choice?.title ?? prompt}
        titleColor={choice ? 'text' : 'primary'}
        subtitle={choice?.subtitle}
        leading={leading}
        trailing={changeLabel}
        onPress={onPress}
      />
    </Field>
  );
}
