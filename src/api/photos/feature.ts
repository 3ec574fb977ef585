import type { OfflineFeature } from '../definitions';
import { prefetchOrderRecords } from '../recordLists';
import { PHOTO_MUTATIONS } from './mutations';
import { createPhotosQuery } from './queries';

export const photosFeature: OfflineFeature = {
  mutations: PHOTO_MUTATIONS,
  prefetch: (cache, account) =>
    prefetchOrderRecords(cache, account.id, createPhotosQuery),
};
