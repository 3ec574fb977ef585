import type { OfflineFeature } from '../definitions';
import { prefetchOrderRecords } from '../recordLists';
import { SIGNATURE_MUTATIONS } from './mutations';
import { createOrderSignaturesQuery } from './queries';

export const signaturesFeature: OfflineFeature = {
  mutations: SIGNATURE_MUTATIONS,
  prefetch: (cache, account) =>
    prefetchOrderRecords(cache, account.id, createOrderSignaturesQuery),
};
