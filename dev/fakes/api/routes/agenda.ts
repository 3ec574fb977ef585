import type { FakeRoutes } from '../FakeApi';

export function createAgendaRoutes(): FakeRoutes {
  return {};
}
