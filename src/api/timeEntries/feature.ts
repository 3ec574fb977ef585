import type { OfflineFeature } from '../definitions';
import { prefetchOrderRecords } from '../recordLists';
import { TIME_MUTATIONS } from './mutations';
import { createTimeEntriesQuery, runningEntryQuery } from './queries';

export const timeEntriesFeature: OfflineFeature = {
  mutations: TIME_MUTATIONS,
  async prefetch(cache, account) {
    await cache.fetchData(runningEntryQuery);
    await prefetchOrderRecords(cache, account.id, createTimeEntriesQuery);
  },
};
