import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createEntryQuery } from '../../api/finance/queries';
import { settleEntryWrite } from '../../api/finance/writes';
import { useStoreQuery } from '../../api/useStoreQuery';
import { usePermission } from '../../auth/session';
import { AppScreen } from '../../components/AppScreen';
import { CorrectionNotice } from '../../components/finance/Correction';
import { OriginLinks } from '../../components/finance/OriginLinks';
import {
  SettleSheet,
  useSettleSheet,
} from '../../components/finance/SettleSheet';
import { UnconfirmedWriteCard } from '../../components/finance/UnconfirmedWrite';
import { useCanEditFinance } from '../../components/finance/useCanEditFinance';
import { QueryView } from '../../components/QueryView';
import { ReadOnlyNotice } from '../../components/stores/ReadOnlyNotice';
import { Button } from '../../components/ui/Button';
import { Footer, ScrollContent } from '../../components/ui/Screen';
import { isOutstanding } from '../../domain/financeEntries';
import type { FinanceEntryDetail } from '../../http/generated';
import type { ScreenProps } from '../../types/routes';
import { EntrySummary } from './components/EntrySummary';
import { SettlementList } from './components/SettlementList';
import { VoidEntryButton } from './components/VoidEntryButton';

export function EntryDetailScreen({
  route,
}: ScreenProps<'FinanceEntry'>): ReactNode {
  const { t } = useTranslation();
  const query = useStoreQuery(createEntryQuery(route.params.entryId));
  const entry = query.data;
  return (
    <AppScreen
      title={entry ? t(`finance.${entry.kind}.name`) : t('finance.entry')}
      subtitle={entry && t('finance.createdBy', { name: entry.createdBy.name })}
    >
      <QueryView query={query}>
        {data => <EntryContent entry={data} onRefresh={query.refetch} />}
      </QueryView>
    </AppScreen>
  );
}

function EntryContent({
  entry,
  onRefresh,
}: {
  entry: FinanceEntryDetail;
  onRefresh(): Promise<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const canEdit = useCanEditFinance();
  const seesAllSales = usePermission('sales.viewAll');
  const { openSheet, sheetProps } = useSettleSheet([entry]);
  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <ReadOnlyNotice storeId={entry.storeId} />
        <UnconfirmedWriteCard definition={settleEntryWrite} />
        <EntrySummary entry={entry} />
        {entry.void && (
          <CorrectionNotice
            type="void"
            correction={entry.void}
            storeId={entry.storeId}
          />
        )}
        <OriginLinks {...entry} saleId={seesAllSales ? entry.saleId : null} />
        <SettlementList entry={entry} />
        {canEdit && <VoidEntryButton entry={entry} />}
      </ScrollContent>
      {canEdit && isOutstanding(entry) && (
        <Footer>
          <Button
            isFlexible
            label={t('finance.settlement.action')}
            onPress={() => openSheet(entry.id)}
          />
        </Footer>
      )}
      <SettleSheet {...sheetProps} />
    </>
  );
}
