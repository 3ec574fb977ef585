import { QueryClient } from '@tanstack/react-query';
import { buildProduct } from '../../../dev/fakes/api/routes/stock';
import type { ApiClient } from '../../http/apiClient';
import { StoreCache } from '../StoreCache';
import { createProductQuery, productList } from './queries';
import { storeStockLevels } from './stockLevels';

const product = buildProduct({
  balances: [{ storeId: 'downtown', qty: 5, reservedQty: 1 }],
});
const level = {
  productId: product.id,
  storeId: 'downtown',
  name: product.name,
  qty: 2,
  minQty: 3,
  lowStock: true,
};

function createCache(storeId: string) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  return {
    queryClient,
    cache: new StoreCache(queryClient, {} as ApiClient, storeId),
  };
}

it('replaces the balance of a cached product and keeps its reserved quantity', () => {
  const { queryClient, cache } = createCache('downtown');
  cache.setData(createProductQuery(product.id), product);

  storeStockLevels(queryClient, [level]);

  expect(cache.getData(createProductQuery(product.id))?.balances).toEqual([
    { storeId: 'downtown', qty: 2, reservedQty: 1 },
  ]);
});

it("writes both balances of a transfer into another store's catalog", async () => {
  const { queryClient, cache } = createCache('riverside');
  const fetchPage = async () => ({
    data: { items: [product], nextCursor: null },
  });
  await cache.prefetchList({ ...productList, fetchPage }, {}, 1);

  storeStockLevels(queryClient, [
    level,
    { ...level, storeId: 'riverside', qty: 3 },
  ]);

  expect(cache.getListItems(productList)[0]?.balances).toMatchObject([
    { storeId: 'downtown', qty: 2 },
    { storeId: 'riverside', qty: 3 },
  ]);
});
