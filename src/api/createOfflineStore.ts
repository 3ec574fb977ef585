import { getProblem } from '../http/ApiError';
import type { ApiClient } from '../http/apiClient';
import type { Connection, OfflineStore } from '../offline/contexts';
import type { QueuedMutation } from '../offline/mutation';
import { MutationQueue } from '../offline/MutationQueue';
import { PersistentCache } from '../offline/PersistentCache';
import type { PlatformServices } from '../platform/services';
import { Observable } from '../state/Observable';
import { createStoreRequest, type Resource } from './definitions';
import { getMutationDefinition } from './features';
import { invalidateResources } from './invalidation';
import { StoreCache } from './StoreCache';

/** Connects a user's queue to the mutation definitions and to the cache. */
export function createOfflineStore(
  userId: string,
  client: ApiClient,
  platform: PlatformServices,
  { connectivity }: Connection,
): OfflineStore {
  const cache = new PersistentCache(platform.storage, userId);
  const lastWriteResult = new Observable<unknown>(undefined);
  const staleResources = new Set<Resource>();

  /** A run of queued writes ends in one refetch. */
  async function scheduleInvalidation(resources: Resource[]): Promise<void> {
    resources.forEach(resource => staleResources.add(resource));
    await queue.waitForReplay();
    if (staleResources.size > 0) {
      invalidateResources(cache.queryClient, [...staleResources]);
      staleResources.clear();
    }
  }

  async function sendMutation({
    id,
    type,
    payload,
    storeId,
    occurredAt,
  }: QueuedMutation): Promise<void> {
    const definition = getMutationDefinition(type);
    const request = createStoreRequest(client, storeId, id);
    try {
      const { data } = await definition.send(payload, {
        request,
        occurredAt,
        mutationId: id,
        platform,
      });
      definition.storeResult(
        data,
        new StoreCache(cache.queryClient, client, storeId),
        payload,
      );
      await cache.waitForWrites();
      lastWriteResult.setValue(data);
      scheduleInvalidation(definition.invalidates);
    } catch (error) {
      // A refusal means that the cached record is out of date.
      if (getProblem(error)) {
        scheduleInvalidation(definition.invalidates);
      }
      throw error;
    }
  }

  const queue = new MutationQueue({
    userId,
    storage: platform.storage,
    isOnline: connectivity.isOnline,
    sendMutation,
    releaseMutation: async ({ type, payload }) =>
      getMutationDefinition(type).releasePayload?.(payload, platform),
  });
  return { cache, queue, lastWriteResult };
}
