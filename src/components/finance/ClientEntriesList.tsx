import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { entryHistoryList } from '../../api/finance/queries';
import { usePagedList } from '../../api/usePagedList';
import type { FinanceEntryRead } from '../../http/generated';
import { PagedList } from '../PagedList';
import { SingleRowCard } from './AmountRow';
import { EntryRow } from './EntryRow';
import { EntryTotals } from './EntryTotals';
import { ListHeader } from './ListHeader';

function renderClientEntry(entry: FinanceEntryRead): ReactElement {
  return (
    <SingleRowCard>
      <EntryRow entry={entry} hidesParty />
    </SingleRowCard>
  );
}

/** The Financial tab of a client record. */
export function ClientEntriesList({
  clientId,
}: {
  clientId: string;
}): ReactNode {
  const { t } = useTranslation();
  const entries = usePagedList(entryHistoryList, { clientId });
  return (
    <PagedList
      list={entries}
      renderItem={renderClientEntry}
      header={
        <ListHeader>
          {Boolean(entries.data?.length) && (
            <EntryTotals filter={{ clientId, kind: 'receivable' }} />
          )}
        </ListHeader>
      }
      emptyState={{
        icon: Wallet,
        title: t('finance.clientEmptyTitle'),
        guidance: t('finance.clientEmptyGuidance'),
      }}
    />
  );
}
