import type { Problem } from '../http/generated';

export const MUTATION_FORMAT_VERSION = 1;

/** Uploads replay in a lane of their own, so that they hold nothing else up. */
export type Lane = 'default' | 'upload';

/** A write as it is stored. Later releases must keep reading this format. */
export interface QueuedMutation<Payload = unknown> {
  formatVersion: typeof MUTATION_FORMAT_VERSION;
  /** Also the request's idempotency key. */
  id: string;
  sequence: number;
  storeId: string;
  type: string;
  lane: Lane;
  payload: Payload;
  occurredAt: string;
  /** The resources that it creates or changes, such as `order:<id>:report`. */
  writes: string[];
  /** It waits for each earlier mutation that writes one of these resources. */
  requires: string[];
  status: 'pending' | 'conflict' | 'rejected';
  serverErrorCount: number;
  problem: Problem | null;
}

export type MutationState = QueuedMutation['status'] | 'blocked';

export interface QueueEntry<Payload = unknown> extends QueuedMutation<Payload> {
  state: MutationState;
}

/** Marks as blocked each mutation that depends, directly or not, on a failed one. */
export function resolveStates(
  mutations: readonly QueuedMutation[],
): QueueEntry[] {
  const failedResources = new Set<string>();
  return mutations.map(mutation => {
    const isBlocked =
      mutation.status === 'pending' &&
      mutation.requires.some(key => failedResources.has(key));
    const state = isBlocked ? 'blocked' : mutation.status;
    if (state !== 'pending') {
      mutation.writes.forEach(key => failedResources.add(key));
    }
    return { ...mutation, state };
  });
}

/** Returns the lane's first pending mutation, unless it waits for one in the other lane. */
export function findNextMutation(
  entries: readonly QueueEntry[],
  lane: Lane,
): QueueEntry | undefined {
  const unsentResources = new Set<string>();
  for (const entry of entries) {
    if (entry.state === 'pending' && entry.lane === lane) {
      return entry.requires.some(key => unsentResources.has(key))
        ? undefined
        : entry;
    }
    entry.writes.forEach(key => unsentResources.add(key));
  }
  return undefined;
}
