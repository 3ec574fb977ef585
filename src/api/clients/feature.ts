import type { OfflineFeature } from '../definitions';
import { createClientMutation } from './mutations';
import { clientList } from './queries';

const MAX_CACHED_CLIENT_COUNT = 2000;

export const clientsFeature: OfflineFeature = {
  mutations: [createClientMutation],
  prefetch: cache =>
    cache.prefetchList(clientList, {}, MAX_CACHED_CLIENT_COUNT),
};
