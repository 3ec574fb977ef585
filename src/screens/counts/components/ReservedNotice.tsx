import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreSelection } from '../../../auth/session';
import { useFormatter } from '../../../auth/useFormatter';
import { Notice } from '../../../components/ui/Notice';
import { getReservedQty } from '../../../domain/stock';
import type { ProductRead } from '../../../http/generated';

export function ReservedNotice({
  product,
}: {
  product: ProductRead;
}): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const reservedQty = getReservedQty(product, useStoreSelection().storeId);
  return (
    reservedQty > 0 && (
      <Notice
        text={t('counts.reserved', { qty: formatQuantity(reservedQty) })}
      />
    )
  );
}
