import type { IdentifierField } from '../../domain/clients';
import {
  buildSearchText,
  compareText,
  matchesTerms,
  memoizeSearchText,
  splitSearchTerms,
} from '../../domain/search';
import {
  getClient,
  listClients,
  listDuplicateClients,
  type ClientDetail,
  type ClientRead,
} from '../../http/generated';
import type { ListDefinition, ListFilter, StoreQuery } from '../definitions';

const getSearchText = memoizeSearchText<ClientRead>(client =>
  buildSearchText([client.name], [client.taxId, client.phone]),
);

export const clientList: ListDefinition<ClientRead, ListFilter> = {
  key: ['clients', 'list'],
  fetchPage: (request, query) => listClients({ ...request, query }),
  createPredicate({ search = '' }) {
    const terms = splitSearchTerms(search);
    return client => matchesTerms(getSearchText(client), terms);
  },
  compareItems: (first, second) =>
    compareText(getSearchText(first), getSearchText(second)),
  getSearchText,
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
