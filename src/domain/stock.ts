import type { ProductRead, StoreBalance } from '../http/generated';

function findBalance(
  product: ProductRead,
  storeId: string,
): StoreBalance | undefined {
  return product.balances.find(balance => balance.storeId === storeId);
}

/** The available quantity, which excludes reserved units. */
export function getStoreBalance(product: ProductRead, storeId: string): number {
  return findBalance(product, storeId)?.qty ?? 0;
}

export function getReservedQty(product: ProductRead, storeId: string): number {
  return findBalance(product, storeId)?.reservedQty ?? 0;
}

export function isLowStock(product: ProductRead, storeId: string): boolean {
  return getStoreBalance(product, storeId) <= product.minQty;
}

export function updateBalance(
  product: ProductRead,
  changes: StoreBalance,
): ProductRead {
  return {
    ...product,
    balances: [
      ...product.balances.filter(({ storeId }) => storeId !== changes.storeId),
      { ...findBalance(product, changes.storeId), ...changes },
    ],
  };
}
