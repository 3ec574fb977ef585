import type { Account, OrderDetail } from '../../../src/http/generated';
import { FakeApi, type FakeRoutes } from './FakeApi';
import { buildAccount } from './records';
import { createAccountRoutes } from './routes/account';
import { createAgendaRoutes } from './routes/agenda';
import { createClientRoutes } from './routes/clients';
import { createDocumentRoutes } from './routes/documents';
import { createFieldWorkRoutes } from './routes/fieldWork';
import { createFinanceRoutes } from './routes/finance';
import { createHomeRoutes } from './routes/home';
import { createOrderRoutes } from './routes/orders';
import { createQuoteRoutes } from './routes/quotes';
import { createReportRoutes } from './routes/reports';
import { createStockRoutes } from './routes/stock';
import { Table } from './Table';

export interface FakeApiOptions {
  account?: Account;
  orders?: OrderDetail[];
  /** Replaces default handlers, such as a feature's routes over a filled `Table`. */
  routes?: FakeRoutes;
}

export function createFakeApi({
  account = buildAccount(),
  orders = [],
  routes,
}: FakeApiOptions = {}): FakeApi {
  const orderTable = new Table<OrderDetail>();
  orders.forEach(order => orderTable.insert(order));
  return new FakeApi({
    ...createAccountRoutes(account),
    ...createAgendaRoutes(),
    ...createClientRoutes(),
    ...createDocumentRoutes(),
    ...createFieldWorkRoutes(),
    ...createFinanceRoutes(),
    ...createHomeRoutes(),
    ...createOrderRoutes(orderTable),
    ...createQuoteRoutes(),
    ...createReportRoutes(),
    ...createStockRoutes(),
    ...routes,
  });
}
