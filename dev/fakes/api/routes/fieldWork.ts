import type { FakeRoutes } from '../FakeApi';

export function createFieldWorkRoutes(): FakeRoutes {
  return {};
}
