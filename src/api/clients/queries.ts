import type { IdentifierField } from '../../domain/clients';
import { buildSearchText } from '../../domain/search';
import {
  getClient,
  listClients,
  listDuplicateClients,
  type ClientDetail,
  type ClientRead,
} from '../../http/generated';
import type { ListDefinition, ListFilter, StoreQuery } from '../definitions';
import { createNameSearch } from '../nameSearch';

export const clientList: ListDefinition<ClientRead, ListFilter> = {
  key: ['clients', 'list'],
  fetchPage: (request, query) => listClients({ ...request, query }),
  ...createNameSearch<ClientRead>(client =>
    buildSearchText([client.name], [client.taxId, client.phone]),
  ),
};

export function createClientQuery(clientId: string): StoreQuery<ClientDetail> {
  return {
    key: ['clients', 'detail', clientId],
    fetch: request => getClient({ ...request, path: { client_id: clientId } }),
  };
}

export function createDuplicatesQuery(
  field: IdentifierField,
  value: string,
): StoreQuery<ClientRead[]> {
  return {
    key: ['clients', 'duplicates', field, value],
    fetch: request =>
      listDuplicateClients({ ...request, query: { [field]: value } }),
    isTransient: true,
  };
}
