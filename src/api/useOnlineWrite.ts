import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';
import { useSession } from '../auth/session';
import { getProblem } from '../http/ApiError';
import { useOfflineStore } from '../offline/contexts';
import {
  createStoreRequest,
  type Resource,
  type StoreRequest,
} from './definitions';
import { useStoreCache, type StoreCache } from './StoreCache';

export interface OnlineWrite<Input, Result> {
  invalidates: Resource[];
  send(input: Input, request: StoreRequest): Promise<{ data: Result }>;
  storeResult?(result: Result, cache: StoreCache): void;
}

/**
 * Sends a write that needs a connection. Repeating an unanswered write with the same input reuses
 * its idempotency key, so the form must keep the ids that it generated.
 */
export function useOnlineWrite<Input, Result>(
  write: OnlineWrite<Input, Result>,
): (input: Input) => Promise<Result> {
  const { client } = useSession();
  const cache = useStoreCache();
  const { lastWriteResult } = useOfflineStore();
  const unansweredKeys = useRef(new Map<string, string>());

  return async input => {
    const inputJson = JSON.stringify([cache.storeId, input]);
    const key = unansweredKeys.current.get(inputJson) ?? createUuid();
    unansweredKeys.current.set(inputJson, key);
    try {
      const { data } = await write.send(
        input,
        createStoreRequest(client, cache.storeId, key),
      );
      unansweredKeys.current.delete(inputJson);
      write.storeResult?.(data, cache);
      lastWriteResult.setValue(data);
      cache.invalidate(write.invalidates);
      return data;
    } catch (error) {
      if (getProblem(error)?.status === 409) {
        cache.invalidate(write.invalidates);
      }
      throw error;
    }
  };
}
