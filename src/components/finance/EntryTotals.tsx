import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createTotalsQuery, type EntryFilter } from '../../api/finance/queries';
import { useStoreQuery } from '../../api/useStoreQuery';
import { OUTSTANDING_STATUSES } from '../../domain/financeEntries';
import type { EntryKind } from '../../http/generated';
import { Text } from '../ui/Text';
import { AmountTile, AmountTileRow } from './AmountTile';

/** The totals of every entry that matches `filter`, not only of the loaded pages. */
export function EntryTotals({
  filter,
}: {
  filter: EntryFilter & { kind: EntryKind };
}): ReactNode {
  const { t } = useTranslation();
  const { kind, status: statuses } = filter;
  const totals = useStoreQuery(createTotalsQuery(filter)).data?.[kind];
  const includesOutstanding =
    !statuses || statuses.some(status => OUTSTANDING_STATUSES.includes(status));
  const includesPaid = !statuses || statuses.includes('paid');
  // The server adds up payments only for one client or a bounded period.
  const isBounded = Boolean(filter.clientId ?? filter.dueFrom);
  return (
    <>
      {(includesOutstanding || (includesPaid && isBounded)) && (
        <AmountTileRow>
          {includesOutstanding && (
            <>
              <AmountTile
                label={t(`finance.${kind}.remaining`)}
                cents={totals?.remainingCents}
                color={kind === 'receivable' ? 'success' : 'text'}
              />
              <AmountTile
                label={t('finance.status.overdue')}
                cents={totals?.overdueCents}
                color="error"
              />
            </>
          )}
          {includesPaid && isBounded && (
            <AmountTile
              label={t(`finance.${kind}.paid`)}
              cents={totals?.paidCents}
            />
          )}
        </AmountTileRow>
      )}
      {includesPaid && !isBounded && (
        <Text variant="secondary">{t('finance.paidTotalNeedsPeriod')}</Text>
      )}
    </>
  );
}
