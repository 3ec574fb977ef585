import type { OfflineFeature } from '../definitions';

export const appointmentsFeature: OfflineFeature = {};
