import type { ProductRead } from '../../../../src/http/generated';
import type { FakeRoutes } from '../FakeApi';
import { Table } from '../Table';

export function createStockRoutes(
  products = new Table<ProductRead>(),
): FakeRoutes {
  return {
    listProducts: () => products.getPage(),
  };
}
