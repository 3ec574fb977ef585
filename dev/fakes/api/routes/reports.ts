import type { FakeRoutes } from '../FakeApi';

export function createReportRoutes(): FakeRoutes {
  return {};
}
