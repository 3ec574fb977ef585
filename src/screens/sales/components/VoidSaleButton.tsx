import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { voidSaleWrite } from '../../../api/sales/writes';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { useFormatter } from '../../../auth/useFormatter';
import { CorrectionSheet } from '../../../components/finance/Correction';
import { Button } from '../../../components/ui/Button';
import { joinTexts } from '../../../domain/texts';
import type { SaleDetail } from '../../../http/generated';
import { useToggle } from '../../../state/useToggle';

export function VoidSaleButton({ sale }: { sale: SaleDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const voidSale = useOnlineWrite(voidSaleWrite);
  const sheet = useToggle();
  return (
    <>
      {!sale.void && (
        <Button
          variant="danger"
          isCompact
          icon={Ban}
          label={t('sales.void.title')}
          onPress={sheet.open}
        />
      )}
      <CorrectionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('sales.void.title')}
        subtitle={joinTexts([
          t('sales.numbered', { number: sale.number }),
          formatMoney(sale.totalCents),
        ])}
        warning={t(
          sale.orderId
            ? 'sales.void.orderWarning'
            : 'sales.void.counterWarning',
        )}
        successText={t('sales.void.done')}
        onSubmit={reason => voidSale({ saleId: sale.id, reason })}
      />
    </>
  );
}
