import type { MutationDefinition } from '../../src/api/definitions';
import { ApiError } from '../../src/http/ApiError';
import type { QueuedMutation, QueueEntry } from '../../src/offline/mutation';
import {
  MutationQueue,
  type NewMutation,
} from '../../src/offline/MutationQueue';
import type { KeyValueStorage } from '../../src/platform/storage';
import { Observable } from '../../src/state/Observable';
import { STORE_ID, USER } from '../fakes/api/records';
import { createKeyValueStorage } from '../fakes/platform/storage';
import { createMemoryStorage } from '../fakes/platform/syncStorage';

export function createTestStorage(): KeyValueStorage {
  return createKeyValueStorage(createMemoryStorage());
}

export function createApiError(status: number): ApiError {
  return new ApiError({ status, code: 'test_error', title: '', detail: '' });
}

export function buildMutation(
  payload: unknown,
  fields: Partial<NewMutation> = {},
): NewMutation {
  return {
    storeId: STORE_ID,
    type: 'test.write',
    lane: 'default',
    payload,
    occurredAt: '2027-01-05T14:00:00.000Z',
    writes: [],
    requires: [],
    ...fields,
  };
}

export function buildPendingEntry<Payload, Result, Current>(
  definition: MutationDefinition<Payload, Result, Current>,
  payload: NoInfer<Payload>,
): QueueEntry {
  return {
    ...buildMutation(payload, definition.getDependencies(payload)),
    type: definition.type,
    formatVersion: 1,
    id: 'mutation-1',
    sequence: 1,
    status: 'pending',
    state: 'pending',
    serverErrorCount: 0,
    problem: null,
  };
}

export interface TestQueueOptions {
  userId?: string;
  storage?: KeyValueStorage;
  isOnline?: Observable<boolean>;
  sendMutation?(mutation: QueuedMutation): Promise<void>;
  releaseMutation?(mutation: QueuedMutation): Promise<void>;
}

export interface TestQueue {
  queue: MutationQueue;
  /** The mutation of each attempt, oldest first. */
  attempts: QueuedMutation[];
  stopReplay(): void;
}

/** Restores a queue from `storage` and starts its replay, as a launch does. */
export async function startQueue({
  userId = USER.id,
  storage = createTestStorage(),
  isOnline = new Observable(true),
  sendMutation = async () => {},
  releaseMutation = async () => {},
}: TestQueueOptions = {}): Promise<TestQueue> {
  const attempts: QueuedMutation[] = [];
  const queue = new MutationQueue({
    userId,
    storage,
    isOnline,
    releaseMutation,
    sendMutation(mutation) {
      attempts.push(mutation);
      return sendMutation(mutation);
    },
  });
  await queue.restore();
  return { queue, attempts, stopReplay: queue.startReplay() };
}
