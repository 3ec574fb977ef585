import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuoteStatus } from '../../http/generated';
import { StatusBadge } from '../StatusBadge';

export function QuoteStatusBadge({
  status,
}: {
  status: QuoteStatus;
}): ReactNode {
  const { t } = useTranslation();
  return <StatusBadge status={status} label={t(`quotes.status.${status}`)} />;
}
