import type { ClientDetail } from '../../../../src/http/generated';
import type { FakeRoutes } from '../FakeApi';
import { buildClient } from '../records';
import { Table } from '../Table';

export function createClientRoutes(
  clients = new Table<ClientDetail>(),
): FakeRoutes {
  return {
    listClients: () => clients.getPage(),
    getClient: ({ path }) => clients.get(path.client_id),
    createClient: ({ body }) => clients.insert(buildClient(body)),
  };
}
