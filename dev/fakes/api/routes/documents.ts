import type { FakeRoutes } from '../FakeApi';

export function createDocumentRoutes(): FakeRoutes {
  return {};
}
