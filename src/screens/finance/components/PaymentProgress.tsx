import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../auth/useFormatter';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Column } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';

export function PaymentProgress({
  paidCents,
  totalCents,
}: {
  paidCents: number;
  totalCents: number;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const text = t('finance.paidOfTotal', {
    paid: formatMoney(paidCents),
    total: formatMoney(totalCents),
  });
  return (
    <Column gap="sm">
      <ProgressBar
        progress={paidCents / Math.max(totalCents, 1)}
        label={text}
        color="success"
      />
      <Text variant="secondary">{text}</Text>
    </Column>
  );
}
