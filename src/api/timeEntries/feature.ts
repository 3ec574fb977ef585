import type { OfflineFeature } from '../definitions';

export const timeEntriesFeature: OfflineFeature = {};
