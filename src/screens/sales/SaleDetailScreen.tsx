import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { settleEntryWrite } from '../../api/finance/writes';
import { createSaleQuery } from '../../api/sales/queries';
import { useStoreQuery } from '../../api/useStoreQuery';
import { usePermission } from '../../auth/session';
import { AppScreen } from '../../components/AppScreen';
import { CorrectionNotice } from '../../components/finance/Correction';
import { EntryRow } from '../../components/finance/EntryRow';
import { OriginLinks } from '../../components/finance/OriginLinks';
import {
  SettleSheet,
  useSettleSheet,
} from '../../components/finance/SettleSheet';
import { UnconfirmedWriteCard } from '../../components/finance/UnconfirmedWrite';
import { useCanEditFinance } from '../../components/finance/useCanEditFinance';
import { ItemRow } from '../../components/items/ItemEditor';
import { QueryView } from '../../components/QueryView';
import { ReadOnlyNotice } from '../../components/stores/ReadOnlyNotice';
import { Button } from '../../components/ui/Button';
import { RowCard } from '../../components/ui/Card';
import { Footer, ScrollContent } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { isOutstanding } from '../../domain/financeEntries';
import type { SaleDetail } from '../../http/generated';
import type { ScreenProps } from '../../types/routes';
import { SaleSummary } from './components/SaleSummary';
import { VoidSaleButton } from './components/VoidSaleButton';

export function SaleDetailScreen({
  navigation,
  route,
}: ScreenProps<'SaleDetail'>): ReactNode {
  const { saleId, shouldOfferSettlement } = route.params;
  const { t } = useTranslation();
  const canEdit = useCanEditFinance();
  const query = useStoreQuery(createSaleQuery(saleId));
  const sale = query.data;
  const entries = sale?.entries ?? [];
  const { openSheet, sheetProps } = useSettleSheet(entries);
  const entryToSettle = canEdit ? entries.find(isOutstanding) : undefined;

  useEffect(() => {
    if (shouldOfferSettlement && sale) {
      navigation.setParams({ shouldOfferSettlement: false });
      if (entryToSettle) {
        openSheet(entryToSettle.id);
      }
    }
  }, [shouldOfferSettlement, sale, entryToSettle, navigation, openSheet]);

  return (
    <AppScreen
      title={
        sale ? t('sales.numbered', { number: sale.number }) : t('sales.sale')
      }
      subtitle={
        sale && t(sale.orderId ? 'sales.fromOrder' : 'sales.counterSale')
      }
    >
      <QueryView query={query}>
        {data => <SaleContent sale={data} onRefresh={query.refetch} />}
      </QueryView>
      {entryToSettle && (
        <Footer>
          <Button
            isFlexible
            label={t(
              entryToSettle.kind === 'payable'
                ? 'finance.order.payRefund'
                : 'finance.settlement.action',
            )}
            onPress={() => openSheet(entryToSettle.id)}
          />
        </Footer>
      )}
      <SettleSheet {...sheetProps} />
    </AppScreen>
  );
}

function SaleContent({
  sale,
  onRefresh,
}: {
  sale: SaleDetail;
  onRefresh(): Promise<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const canEdit = useCanEditFinance();
  const seesAllClients = usePermission('clients.edit');
  return (
    <ScrollContent onRefresh={onRefresh}>
      <ReadOnlyNotice storeId={sale.storeId} />
      <UnconfirmedWriteCard definition={settleEntryWrite} />
      <SaleSummary sale={sale} />
      {sale.void && (
        <CorrectionNotice
          type="void"
          correction={sale.void}
          storeId={sale.storeId}
        />
      )}
      <OriginLinks
        {...sale}
        clientId={seesAllClients ? sale.clientId : null}
        saleId={null}
        saleNumber={null}
      />
      {sale.items.length > 0 && (
        <Section title={t('items.title')}>
          <RowCard>
            {sale.items.map(item => (
              <ItemRow key={item.id} item={item} />
            ))}
          </RowCard>
        </Section>
      )}
      {sale.entries.length > 0 && (
        <Section title={t('finance.payments')}>
          <RowCard>
            {sale.entries.map(entry => (
              <EntryRow key={entry.id} entry={entry} hidesParty />
            ))}
          </RowCard>
        </Section>
      )}
      {canEdit && <VoidSaleButton sale={sale} />}
    </ScrollContent>
  );
}
