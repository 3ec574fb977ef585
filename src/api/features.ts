import { appointmentsFeature } from './appointments/feature';
import { clientsFeature } from './clients/feature';
import type { MutationDefinition, OfflineFeature } from './definitions';
import { membersFeature } from './members/queries';
import { ordersFeature } from './orders/feature';
import { photosFeature } from './photos/feature';
import { signaturesFeature } from './signatures/feature';
import { stockFeature } from './stock/feature';
import { timeEntriesFeature } from './timeEntries/feature';

/** The features whose working set follows what is assigned to the user. */
export const ASSIGNED_WORK_FEATURES: OfflineFeature[] = [
  appointmentsFeature,
  ordersFeature,
  photosFeature,
  signaturesFeature,
  timeEntriesFeature,
];

export const OFFLINE_FEATURES: OfflineFeature[] = [
  ...ASSIGNED_WORK_FEATURES,
  clientsFeature,
  membersFeature,
  stockFeature,
];

const MUTATIONS = OFFLINE_FEATURES.flatMap(feature => feature.mutations ?? []);

export function getMutationDefinition(
  type: string,
): MutationDefinition<unknown, unknown, unknown> {
  const definition = MUTATIONS.find(candidate => candidate.type === type);
  if (!definition) {
    throw new Error(`Mutation type ${type} is not in OFFLINE_FEATURES.`);
  }
  return definition;
}
