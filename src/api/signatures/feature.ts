import type { OfflineFeature } from '../definitions';

export const signaturesFeature: OfflineFeature = {};
