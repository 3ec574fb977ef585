import type { FakeRoutes } from '../FakeApi';

export function createFinanceRoutes(): FakeRoutes {
  return {};
}
