import type { OfflineFeature } from '../definitions';
import { productList } from './queries';

const MAX_CACHED_PRODUCT_COUNT = 10_000;

export const stockFeature: OfflineFeature = {
  prefetch: cache =>
    cache.prefetchList(productList, {}, MAX_CACHED_PRODUCT_COUNT),
};
