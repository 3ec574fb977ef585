import { v4 as createUuid } from 'uuid';
import { getProblem, isRetryableError } from '../http/ApiError';
import { readEntries, type KeyValueStorage } from '../platform/storage';
import { Observable } from '../state/Observable';
import {
  findNextMutation,
  MUTATION_FORMAT_VERSION,
  resolveStates,
  type Lane,
  type QueuedMutation,
  type QueueEntry,
} from './mutation';

export type NewMutation = Pick<
  QueuedMutation,
  'storeId' | 'type' | 'lane' | 'payload' | 'occurredAt' | 'writes' | 'requires'
>;

interface QueueOptions {
  userId: string;
  storage: KeyValueStorage;
  isOnline: Observable<boolean>;
  /** Sends the mutation and caches its result. */
  sendMutation(mutation: QueuedMutation): Promise<void>;
  /** Called after the mutation has left the queue. */
  releaseMutation(mutation: QueuedMutation): Promise<void>;
}

const LANES: Lane[] = ['default', 'upload'];
const MAX_SERVER_ERROR_COUNT = 5;
const MAX_RETRY_DELAY_MS = 30_000;
const MIN_BACKLOG_COUNT = 10;

/** One user's durable queue of writes. It replays them serially and in order. */
export class MutationQueue {
  readonly entries = new Observable<QueueEntry[]>([]);

  private readonly isSending = new Observable(false);
  private mutations: QueuedMutation[] = [];
  private lastSequence = 0;
  private lastWrite: Promise<unknown> = Promise.resolve();
  private isRunning = false;
  private readonly busyLanes = new Set<Lane>();
  private readonly retryTimers = new Map<Lane, ReturnType<typeof setTimeout>>();
  private readonly failureCounts: Record<Lane, number> = {
    default: 0,
    upload: 0,
  };

  constructor(private readonly options: QueueOptions) {}

  async restore(): Promise<void> {
    const stored = await readEntries(
      this.options.storage,
      this.getStorageKey(''),
    );
    const mutations = stored.map(
      ([, text]): QueuedMutation => JSON.parse(text),
    );
    mutations.sort((first, second) => first.sequence - second.sequence);
    this.lastSequence = mutations.at(-1)?.sequence ?? 0;
    this.setMutations(mutations);
  }

  /** Returns the function that stops the replay. */
  startReplay(): () => void {
    this.isRunning = true;
    const unsubscribe = this.options.isOnline.subscribe(() =>
      this.replayLanes(),
    );
    this.replayLanes();
    return () => {
      this.isRunning = false;
      this.clearRetryTimers();
      unsubscribe();
    };
  }

  /** Resolves with the mutation's id once it is stored. */
  async enqueue(fields: NewMutation): Promise<string> {
    const mutation: QueuedMutation = {
      ...fields,
      formatVersion: MUTATION_FORMAT_VERSION,
      id: createUuid(),
      sequence: ++this.lastSequence,
      status: 'pending',
      serverErrorCount: 0,
      problem: null,
    };
    await this.runWrite(async () => {
      await this.storeMutation(mutation);
      this.setMutations([...this.mutations, mutation]);
    });
    return mutation.id;
  }

  /** Sends a failed mutation again, at its original position, with `payload`. */
  async reapply(id: string, payload: unknown): Promise<void> {
    await this.updateMutation(id, {
      payload,
      status: 'pending',
      serverErrorCount: 0,
      problem: null,
    });
  }

  async remove(id: string): Promise<void> {
    const removed = this.mutations.find(mutation => mutation.id === id);
    await this.runWrite(async () => {
      await this.options.storage.removeMany([this.getStorageKey(id)]);
      this.setMutations(this.mutations.filter(mutation => mutation.id !== id));
    });
    if (removed) {
      // A file that cannot be deleted must not fail a finished sync or discard.
      await this.options.releaseMutation(removed).catch(() => {});
    }
  }

  /** Skips the backoff delay. */
  retryNow(): void {
    this.clearRetryTimers();
    this.replayLanes();
  }

  /**
   * Resolves once the default lane is empty, offline or in a backoff delay. Reads wait for it,
   * since each write of a long replay would outdate them again.
   */
  waitForReplay(): Promise<void> {
    return new Promise(resolve => {
      if (this.isSending.getValue()) {
        const unsubscribe = this.isSending.subscribe(() => {
          unsubscribe();
          resolve();
        });
      } else {
        resolve();
      }
    });
  }

  /** True while the default lane is sending and has at least `MIN_BACKLOG_COUNT` mutations to go. */
  isReplayingBacklog(): boolean {
    const pendingEntries = this.entries
      .getValue()
      .filter(({ lane, state }) => lane === 'default' && state === 'pending');
    return (
      this.isSending.getValue() && pendingEntries.length >= MIN_BACKLOG_COUNT
    );
  }

  private replayLanes(): void {
    for (const lane of LANES) {
      const isIdle = !this.busyLanes.has(lane) && !this.retryTimers.has(lane);
      const mutation = findNextMutation(this.entries.getValue(), lane);
      if (
        mutation &&
        isIdle &&
        this.isRunning &&
        this.options.isOnline.getValue()
      ) {
        this.replayMutation(mutation);
      }
    }
    this.isSending.setValue(this.busyLanes.has('default'));
  }

  private async replayMutation(mutation: QueuedMutation): Promise<void> {
    const { lane } = mutation;
    this.busyLanes.add(lane);
    // A storage failure leaves the mutation pending; its idempotency key makes the repeat safe.
    const isSettled = await this.attemptMutation(mutation).catch(() => false);
    this.failureCounts[lane] = isSettled ? 0 : this.failureCounts[lane] + 1;
    if (!isSettled && this.isRunning) {
      this.scheduleRetry(lane);
    }
    this.busyLanes.delete(lane);
    this.replayLanes();
  }

  /** Returns false if the mutation is still pending. */
  private async attemptMutation(mutation: QueuedMutation): Promise<boolean> {
    try {
      await this.options.sendMutation(mutation);
    } catch (error) {
      return this.recordFailure(mutation, error);
    }
    await this.remove(mutation.id);
    return true;
  }

  private async recordFailure(
    mutation: QueuedMutation,
    error: unknown,
  ): Promise<boolean> {
    // Once stopped, it must not store again what the next sign-in's queue may have removed.
    if (isRetryableError(error) || !this.isRunning) {
      return false;
    }
    const problem = getProblem(error);
    if (problem && problem.status < 500) {
      const status = problem.status === 409 ? 'conflict' : 'rejected';
      await this.updateMutation(mutation.id, { status, problem });
      return true;
    }
    const serverErrorCount = mutation.serverErrorCount + 1;
    const isRejected = serverErrorCount >= MAX_SERVER_ERROR_COUNT;
    await this.updateMutation(mutation.id, {
      serverErrorCount,
      problem,
      status: isRejected ? 'rejected' : 'pending',
    });
    return isRejected;
  }

  private scheduleRetry(lane: Lane): void {
    const delayMs = Math.min(
      500 * 2 ** this.failureCounts[lane],
      MAX_RETRY_DELAY_MS,
    );
    const timer = setTimeout(() => {
      this.retryTimers.delete(lane);
      this.replayLanes();
    }, delayMs);
    this.retryTimers.set(lane, timer);
  }

  private clearRetryTimers(): void {
    this.retryTimers.forEach(timer => clearTimeout(timer));
    this.retryTimers.clear();
  }

  private updateMutation(
    id: string,
    changes: Partial<QueuedMutation>,
  ): Promise<void> {
    return this.runWrite(async () => {
      const current = this.mutations.find(mutation => mutation.id === id);
      if (current) {
        const updated = { ...current, ...changes };
        await this.storeMutation(updated);
        this.setMutations(
          this.mutations.map(mutation =>
            mutation === current ? updated : mutation,
          ),
        );
      }
    });
  }

  /** Runs storage writes one at a time, so that the stored order is the enqueued order. */
  private runWrite(write: () => Promise<void>): Promise<void> {
    const result = this.lastWrite.then(write);
    this.lastWrite = result.catch(() => {});
    return result;
  }

  private storeMutation(mutation: QueuedMutation): Promise<void> {
    return this.options.storage.setItem(
      this.getStorageKey(mutation.id),
      JSON.stringify(mutation),
    );
  }

  private setMutations(mutations: QueuedMutation[]): void {
    this.mutations = mutations;
    this.entries.setValue(resolveStates(mutations));
    this.replayLanes();
  }

  private getStorageKey(mutationId: string): string {
    return `queue:${this.options.userId}:${mutationId}`;
  }
}
