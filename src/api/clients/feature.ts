import { callList } from '../calls/queries';
import type { OfflineFeature } from '../definitions';
import { createClientMutation } from './mutations';
import { clientList } from './queries';

const MAX_CACHED_CLIENT_COUNT = 2000;
const MAX_CACHED_CALL_COUNT = 500;

export const clientsFeature: OfflineFeature = {
  mutations: [createClientMutation],
  async prefetch(cache, account) {
    await cache.prefetchList(clientList, {}, MAX_CACHED_CLIENT_COUNT);
    // An open call can be converted offline.
    if (account.permissions.includes('calls.edit')) {
      await cache.prefetchList(
        callList,
        { status: ['open'] },
        MAX_CACHED_CALL_COUNT,
      );
    }
  },
};
