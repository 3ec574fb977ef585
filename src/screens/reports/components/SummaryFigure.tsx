import type { ReactNode } from 'react';
import { useFormatter } from '../../../auth/useFormatter';
import { Text } from '../../../components/ui/Text';

/** The large amount of a `SummaryCard`. It shrinks to stay on one line. */
export function SummaryFigure({ cents }: { cents: number }): ReactNode {
  const { formatMoney } = useFormatter();
  return (
    <Text
      variant="figure"
      color="onSummary"
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {formatMoney(cents)}
    </Text>
  );
}
