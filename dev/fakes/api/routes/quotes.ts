import type { FakeRoutes } from '../FakeApi';

export function createQuoteRoutes(): FakeRoutes {
  return {};
}
