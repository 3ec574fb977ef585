import { v4 as createUuid } from 'uuid';
import type {
  CountSessionDetail,
  ProductRead,
  ServicePriceRead,
} from '../../../../src/http/generated';
import type { FakeRoutes } from '../FakeApi';
import { STORE_ID, USER } from '../records';
import { Table } from '../Table';

export function buildProduct(fields: Partial<ProductRead> = {}): ProductRead {
  return {
    id: createUuid(),
    sku: 'PMP-045',
    barcode: '0036000291452',
    name: 'Drain pump',
    priceCents: 3000,
    minQty: 3,
    balances: [{ storeId: STORE_ID, qty: 10, reservedQty: 0 }],
    ...fields,
  };
}

export function createStockRoutes(
  products = new Table<ProductRead>(),
): FakeRoutes {
  const services = new Table<ServicePriceRead>();
  const counts = new Table<CountSessionDetail>();
  return {
    listProducts: ({ query }) =>
      products.getPage(
        ({ barcode }) =>
          !query.has('barcode') || barcode === query.get('barcode'),
      ),
    getProduct: ({ path }) => products.get(path.product_id),
    createProduct: ({ body }) =>
      products.insert({ barcode: null, minQty: 0, balances: [], ...body }),
    editProduct: ({ path, body }) =>
      products.update(path.product_id, body.changes),
    listProductMovements: () => ({ items: [], nextCursor: null }),
    createMovement: () => ({ stockLevels: [] }),
    listServicePrices: () => services.getPage(),
    createServicePrice: ({ body }) => services.insert(body),
    editServicePrice: ({ path, body }) =>
      services.update(path.service_id, body.changes),
    deleteServicePrice: ({ path }) => services.remove(path.service_id),
    listCountSessions: () => counts.getPage(),
    getCountSession: ({ path }) => counts.get(path.count_session_id),
    submitCountSession({ body: { id, lines } }) {
      const submittedAt = new Date().toISOString();
      const count = counts.insert({
        id,
        storeId: STORE_ID,
        userId: USER.id,
        userName: USER.name,
        submittedAt,
        lineCount: lines.length,
        differenceCount: 0,
        lines: lines.map(({ productId, counted }) => ({
          productId,
          name: products.get(productId).name,
          sku: products.get(productId).sku,
          counted,
          expected: counted,
          countedAt: submittedAt,
          isSuperseded: false,
        })),
      });
      return { ...count, stockLevels: [] };
    },
  };
}
