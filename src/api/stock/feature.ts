import { submitCountMutation } from '../counts/mutations';
import type { OfflineFeature } from '../definitions';
import { prefetchServices } from '../services/queries';
import { prefetchCatalog } from './queries';

export const stockFeature: OfflineFeature = {
  mutations: [submitCountMutation],
  prefetch: cache =>
    Promise.all([prefetchCatalog(cache), prefetchServices(cache)]),
};
