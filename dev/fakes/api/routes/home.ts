import type { FakeRoutes } from '../FakeApi';

export function createHomeRoutes(): FakeRoutes {
  return {};
}
