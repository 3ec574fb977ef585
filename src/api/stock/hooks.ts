import { useQueries } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useAccount, useStoreSelection } from '../../auth/session';
import { getProblem } from '../../http/ApiError';
import type {
  MovementRead,
  ProductRead,
  StoreRead,
} from '../../http/generated';
import { useOfflineStore } from '../../offline/contexts';
import { createOrderQuery } from '../orders/queries';
import { useStoreCache, type StoreCache } from '../StoreCache';
import { usePagedList, type PagedListState } from '../usePagedList';
import { useStoreQuery, type QueryState } from '../useStoreQuery';
import { usePendingMutations } from '../useSubmitMutation';
import {
  applyPendingStock,
  calculatePendingStock,
  type PendingStock,
} from './pendingStock';
import {
  createMovementList,
  createProductQuery,
  findProductByCode,
  productList,
  type ProductFilter,
} from './queries';

const NO_PRODUCTS: ProductRead[] = [];

/** The selected store, or all of the user's in the consolidated view. */
export function useSelectedStores(): StoreRead[] {
  const { stores } = useAccount();
  const { store } = useStoreSelection();
  return useMemo(() => (store ? [store] : stores), [store, stores]);
}

/** Empty in the consolidated view, which shows the server's balances. */
export function usePendingStock(): PendingStock {
  const mutations = usePendingMutations();
  const cache = useStoreCache();
  return useMemo(
    () =>
      calculatePendingStock(
        mutations.filter(({ storeId }) => storeId === cache.storeId),
        orderId => cache.getData(createOrderQuery(orderId)),
      ),
    [mutations, cache],
  );
}

function useApplyPendingStock(): (product: ProductRead) => ProductRead {
  const pendingStock = usePendingStock();
  const { storeId } = useStoreSelection();
  return useCallback(
    product => applyPendingStock(product, storeId, pendingStock),
    [storeId, pendingStock],
  );
}

function readCatalog(cache: StoreCache, joinedIds: string): ProductRead[] {
  const ids = new Set(joinedIds.split(','));
  return joinedIds === ''
    ? NO_PRODUCTS
    : cache.getListItems(productList).filter(({ id }) => ids.has(id));
}

/** Follows `productIds` in the cached catalog, with pending changes applied. It sends no request. */
export function useCatalogProducts(productIds: string[]): ProductRead[] {
  const { queryClient } = useOfflineStore().cache;
  const cache = useStoreCache();
  const applyPending = useApplyPendingStock();
  // Callers pass a new array on each render; the string changes only with its values.
  const joinedIds = productIds.join(',');
  const [products, setProducts] = useState(() => readCatalog(cache, joinedIds));

  useEffect(() => {
    setProducts(readCatalog(cache, joinedIds));
    return queryClient.getQueryCache().subscribe(event => {
      if (
        event.type === 'updated' &&
        event.action.type === 'success' &&
        event.query.queryKey[1] === 'products'
      ) {
        setProducts(readCatalog(cache, joinedIds));
      }
    });
  }, [queryClient, cache, joinedIds]);

  return useMemo(() => products.map(applyPending), [products, applyPending]);
}

export function useProducts(
  filter: ProductFilter,
): PagedListState<ProductRead> {
  const { reservations, countedBalances } = usePendingStock();
  const pendingProducts = useCatalogProducts([
    ...reservations.keys(),
    ...countedBalances.keys(),
  ]);
  return usePagedList(productList, filter, pendingProducts);
}

/** Until the server answers, and offline, it shows the catalog's copy. */
export function useProduct(productId: string): QueryState<ProductRead> {
  const query = useStoreQuery(createProductQuery(productId));
  const [catalogProduct] = useCatalogProducts([productId]);
  const applyPending = useApplyPendingStock();
  if (getProblem(query.error)?.status === 404) {
    return query;
  }
  const product = query.data && applyPending(query.data);
  // After a failed refetch the catalog is the newer copy: it is prefetched on each foreground.
  return {
    ...query,
    data: query.error ? catalogProduct ?? product : product ?? catalogProduct,
  };
}

/** Like `useProduct`, for the few products of an order, a quote or a sale. */
export function useProductsById(
  productIds: string[],
): Map<string, ProductRead> {
  const cache = useStoreCache();
  const applyPending = useApplyPendingStock();
  const catalogProducts = useCatalogProducts(productIds);
  const fetchedProducts = useQueries({
    queries: [...new Set(productIds)].map(id =>
      cache.getQueryOptions(createProductQuery(id)),
    ),
  }).flatMap(({ data, isError }) => (data && !isError ? [data] : []));
  return new Map(
    [...catalogProducts, ...fetchedProducts.map(applyPending)].map(product => [
      product.id,
      product,
    ]),
  );
}

export function useFindProductByCode(): (
  code: string,
) => Promise<ProductRead | undefined> {
  const cache = useStoreCache();
  const applyPending = useApplyPendingStock();
  return async code => {
    const product = await findProductByCode(cache, code);
    return product && applyPending(product);
  };
}

export function useMovements(productId: string): PagedListState<MovementRead> {
  const list = useMemo(() => createMovementList(productId), [productId]);
  return usePagedList(list, {});
}
