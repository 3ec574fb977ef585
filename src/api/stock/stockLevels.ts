import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { updateBalance } from '../../domain/stock';
import type {
  ProductRead,
  StockLevel,
  StockResult,
} from '../../http/generated';
import type { Page } from '../definitions';

type ProductPages = InfiniteData<Page<ProductRead>>;

/** Returns the balances in the response of any write; none if it moved no stock. */
export function getStockLevels(writeResult: unknown): StockLevel[] {
  return (writeResult as Partial<StockResult> | undefined)?.stockLevels ?? [];
}

/**
 * Writes `levels` into every cached copy of their products, under any store. It passes over the
 * cache once, because a count returns thousands of levels.
 */
export function storeStockLevels(
  queryClient: QueryClient,
  levels: StockLevel[],
): void {
  const levelsByProductId = new Map<string, StockLevel[]>();
  for (const level of levels) {
    const earlierLevels = levelsByProductId.get(level.productId) ?? [];
    levelsByProductId.set(level.productId, [...earlierLevels, level]);
  }

  const isAffected = ({ id }: ProductRead): boolean =>
    levelsByProductId.has(id);

  const applyLevels = (product: ProductRead): ProductRead =>
    (levelsByProductId.get(product.id) ?? []).reduce(
      (updated, { storeId, qty }) => updateBalance(updated, { storeId, qty }),
      product,
    );

  for (const { queryKey, state } of queryClient.getQueryCache().getAll()) {
    const [, resource, kind] = queryKey;
    if (resource !== 'products' || state.data === undefined) {
      continue;
    }
    // The other products of a page are as old as before.
    const options = { updatedAt: state.dataUpdatedAt };
    if (kind === 'detail' && isAffected(state.data as ProductRead)) {
      const product = applyLevels(state.data as ProductRead);
      queryClient.setQueryData(queryKey, product, options);
    } else if (kind === 'list') {
      const data = state.data as ProductPages;
      if (data.pages.some(page => page.items.some(isAffected))) {
        const pages = data.pages.map(page => ({
          ...page,
          items: page.items.map(applyLevels),
        }));
        queryClient.setQueryData(queryKey, { ...data, pages }, options);
      }
    }
  }
}
