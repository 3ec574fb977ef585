import { usePendingStock, useProductsById } from '../../api/stock/hooks';
import { useStoreSelection } from '../../auth/session';
import { addQuantities } from '../../domain/quantity';
import { getStoreBalance } from '../../domain/stock';
import type { LineItem } from '../../http/generated';

/** An item of an order has `hasShortage`, and its quantity is reserved. An item of a form has not. */
export type EditorItem = LineItem & { hasShortage?: boolean };

export interface ItemStock {
  /** Undefined for a service, and for a product that is not cached. */
  balance?: number;
  hasShortage: boolean;
}

/** Gives each part's balance, and predicts its shortage before the server has reserved it. */
export function useItemStock(
  items: EditorItem[],
): (item: EditorItem) => ItemStock {
  const { storeId, isConsolidated } = useStoreSelection();
  const { reservations } = usePendingStock();
  const products = useProductsById(items.flatMap(item => item.productId ?? []));

  return item => {
    const product = item.productId ? products.get(item.productId) : undefined;
    if (!product || isConsolidated) {
      return { hasShortage: item.hasShortage ?? false };
    }
    const balance = getStoreBalance(product, storeId);
    if (item.hasShortage === undefined) {
      const neededQty = items
        .filter(({ productId }) => productId === product.id)
        .reduce((total, { qty }) => addQuantities(total, qty), 0);
      return { balance, hasShortage: neededQty > balance };
    }
    const isReservationPending = (reservations.get(product.id) ?? 0) > 0;
    return {
      balance,
      hasShortage: item.hasShortage || (isReservationPending && balance < 0),
    };
  };
}
