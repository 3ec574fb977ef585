import type { OfflineFeature } from '../definitions';

export const photosFeature: OfflineFeature = {};
