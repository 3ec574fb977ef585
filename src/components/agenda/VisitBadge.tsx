import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Visit } from '../../domain/agenda';
import { StatusBadge } from '../StatusBadge';
import { Badge } from '../ui/Badge';

/** Shows the outcome of a finished visit, else its status. */
export function VisitBadge({
  visit: { status, outcome },
  isNext,
}: {
  visit: Visit;
  isNext?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  if (status === 'checked_out') {
    return (
      outcome && (
        <StatusBadge status={outcome} label={t(`agenda.outcomes.${outcome}`)} />
      )
    );
  }
  return isNext && status === 'scheduled' ? (
    <Badge tone="info" label={t('agenda.next')} />
  ) : (
    <StatusBadge status={status} label={t(`agenda.status.${status}`)} />
  );
}
