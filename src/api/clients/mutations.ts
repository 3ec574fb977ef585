import {
  createClient,
  type ClientDetail,
  type ClientRead,
} from '../../http/generated';
import type { MutationDefinition } from '../definitions';
import type { StoreCache } from '../StoreCache';
import { clientList, createClientQuery } from './queries';

export type NewClient = Omit<ClientRead, 'storeId' | 'createdAt'>;

export function storeClient(client: ClientDetail, cache: StoreCache): void {
  cache.setData(createClientQuery(client.id), client);
  cache.storeListItem(clientList, client);
}

export const createClientMutation: MutationDefinition<NewClient, ClientDetail> =
  {
    type: 'client.create',
    invalidates: ['clients'],
    getDependencies: ({ id }) => ({ writes: [`client:${id}`], requires: [] }),
    send: (client, { request, occurredAt }) =>
      createClient({ ...request, body: { ...client, occurredAt } }),
    storeResult: storeClient,
    describe: ({ name, phone, taxId, email, address }, t) => ({
      title: t('clients.sync.create', { name }),
      localText: [name, phone, taxId, email, address]
        .filter(Boolean)
        .join('\n'),
    }),
  };
