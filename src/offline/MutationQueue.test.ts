import {
  buildMutation,
  createApiError,
  createTestStorage,
  startQueue,
  type TestQueue,
} from '../../dev/testing/queue';
import { ApiError } from '../http/ApiError';
import { Observable } from '../state/Observable';
import type { QueuedMutation } from './mutation';

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns a sender that fails the mutation whose payload is 'A' and accepts the others. */
function createFailingSender(error: Error) {
  return async ({ payload }: QueuedMutation) => {
    if (payload === 'A') {
      throw error;
    }
  };
}

function getStates({ queue }: TestQueue) {
  return queue.entries.getValue().map(({ payload, state }) => [payload, state]);
}

function getSentPayloads({ attempts }: TestQueue) {
  return attempts.map(({ payload }) => payload);
}

async function enqueueAndReplay(
  { queue }: TestQueue,
  ...mutations: Array<ReturnType<typeof buildMutation>>
) {
  const ids = await Promise.all(mutations.map(fields => queue.enqueue(fields)));
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  return ids;
}

async function createStorageWithQueue(...payloads: string[]) {
  const storage = createTestStorage();
  const offline = await startQueue({
    storage,
    isOnline: new Observable(false),
  });
  await enqueueAndReplay(offline, ...payloads.map(text => buildMutation(text)));
  return storage;
}

describe('failures', () => {
  it("keeps A's local copy after a 409, and syncs B and C of other records", async () => {
    const subject = await startQueue({
      sendMutation: createFailingSender(createApiError(409)),
    });

    await enqueueAndReplay(
      subject,
      ...['A', 'B', 'C'].map(name =>
        buildMutation(name, { writes: [name], requires: [name] }),
      ),
    );

    expect(getStates(subject)).toEqual([['A', 'conflict']]);
    expect(getSentPayloads(subject)).toEqual(['A', 'B', 'C']);
  });

  it.each([400, 403, 404, 413, 422])('rejects after one %i', async status => {
    const subject = await startQueue({
      sendMutation: createFailingSender(createApiError(status)),
    });

    await enqueueAndReplay(subject, buildMutation('A'));

    expect(getStates(subject)).toEqual([['A', 'rejected']]);
    expect(subject.attempts).toHaveLength(1);
  });

  it('rejects after five 500s, then sends the next mutation', async () => {
    const subject = await startQueue({
      sendMutation: createFailingSender(createApiError(500)),
    });

    await enqueueAndReplay(subject, buildMutation('A'), buildMutation('B'));

    expect(getStates(subject)).toEqual([['A', 'rejected']]);
    expect(getSentPayloads(subject).join('')).toBe('AAAAAB');
  });

  it.each([
    new ApiError(null),
    ...[401, 408, 429, 502, 503, 504].map(createApiError),
  ])('holds the queue without limit after "%s"', async error => {
    const subject = await startQueue({
      sendMutation: createFailingSender(error),
    });

    await enqueueAndReplay(subject, buildMutation('A'), buildMutation('B'));

    expect(getStates(subject)).toEqual([
      ['A', 'pending'],
      ['B', 'pending'],
    ]);
  });

  it('doubles the retry delay from 1 s up to 30 s', async () => {
    const attemptTimes: number[] = [];
    const subject = await startQueue({
      async sendMutation() {
        attemptTimes.push(Date.now());
        throw new ApiError(null);
      },
    });

    await enqueueAndReplay(subject, buildMutation('A'));

    const delays = attemptTimes
      .slice(1, 8)
      .map((time, index) => (time - attemptTimes[index]) / 1000);
    expect(delays).toEqual([1, 2, 4, 8, 16, 30, 30]);
  });
});

describe('waitForReplay', () => {
  it('resolves after the last mutation of a run', async () => {
    const subject = await startQueue({
      sendMutation: () => new Promise(resolve => setTimeout(resolve, 100)),
    });
    await subject.queue.enqueue(buildMutation('A'));
    await subject.queue.enqueue(buildMutation('B'));

    const states = subject.queue.waitForReplay().then(() => getStates(subject));
    await jest.advanceTimersByTimeAsync(1000);

    expect(await states).toEqual([]);
  });

  it('resolves while a mutation waits for its retry', async () => {
    const { queue } = await startQueue({
      sendMutation: createFailingSender(new ApiError(null)),
    });
    await queue.enqueue(buildMutation('A'));

    await expect(queue.waitForReplay()).resolves.toBeUndefined();
  });
});

describe('dependencies', () => {
  async function startBlockedQueue() {
    const subject = await startQueue({
      sendMutation: createFailingSender(createApiError(409)),
    });
    const [failedId] = await enqueueAndReplay(
      subject,
      buildMutation('A', { writes: ['client'] }),
      buildMutation('B', { writes: ['order'], requires: ['client'] }),
      buildMutation('C', { requires: ['order'] }),
    );
    return { ...subject, failedId };
  }

  it('blocks what depends on a failed mutation, directly or not', async () => {
    const subject = await startBlockedQueue();

    expect(getStates(subject)).toEqual([
      ['A', 'conflict'],
      ['B', 'blocked'],
      ['C', 'blocked'],
    ]);
  });

  it('sends a reapplied mutation before those that it blocked', async () => {
    const subject = await startBlockedQueue();

    await subject.queue.reapply(subject.failedId, 'rebased A');
    await jest.advanceTimersByTimeAsync(0);

    expect(getSentPayloads(subject)).toEqual(['A', 'rebased A', 'B', 'C']);
  });

  it('sends the blocked mutations once the failed one is discarded', async () => {
    const subject = await startBlockedQueue();

    await subject.queue.remove(subject.failedId);
    await jest.advanceTimersByTimeAsync(0);

    expect(getSentPayloads(subject)).toEqual(['A', 'B', 'C']);
  });
});

describe('uploads', () => {
  it('sends other mutations while an upload keeps failing', async () => {
    const subject = await startQueue({
      sendMutation: createFailingSender(new ApiError(null)),
    });

    await enqueueAndReplay(
      subject,
      buildMutation('A', { lane: 'upload' }),
      buildMutation('B'),
    );

    expect(getStates(subject)).toEqual([['A', 'pending']]);
  });

  it('holds an upload until its order has synced', async () => {
    const subject = await startQueue({
      sendMutation: createFailingSender(new ApiError(null)),
    });

    await enqueueAndReplay(
      subject,
      buildMutation('A', { writes: ['order'] }),
      buildMutation('photo', { lane: 'upload', requires: ['order'] }),
    );

    expect(getSentPayloads(subject)).not.toContain('photo');
  });

  it("completes a discard when the mutation's file cannot be deleted", async () => {
    const { queue } = await startQueue({
      isOnline: new Observable(false),
      releaseMutation: () => Promise.reject(new Error('The file is locked.')),
    });
    const id = await queue.enqueue(buildMutation('A', { lane: 'upload' }));

    await expect(queue.remove(id)).resolves.toBeUndefined();
  });
});

describe('storage', () => {
  it('replays in order after a restart', async () => {
    const storage = await createStorageWithQueue('A', 'B', 'C');

    const subject = await startQueue({ storage });
    await jest.advanceTimersByTimeAsync(0);

    expect(getSentPayloads(subject)).toEqual(['A', 'B', 'C']);
  });

  it("never replays another user's mutations", async () => {
    const storage = await createStorageWithQueue('A');

    const subject = await startQueue({ storage, userId: 'user-2' });
    await enqueueAndReplay(subject, buildMutation('B'));

    expect(getSentPayloads(subject)).toEqual(['B']);
  });

  it('neither lists nor sends a mutation that could not be stored', async () => {
    const storage = createTestStorage();
    storage.setItem = () => Promise.reject(new Error('The disk is full.'));
    const subject = await startQueue({ storage });

    await expect(subject.queue.enqueue(buildMutation('A'))).rejects.toThrow();

    expect([getStates(subject), subject.attempts]).toEqual([[], []]);
  });

  it('does not store a mutation again when its refusal arrives after a sign-out', async () => {
    const storage = await createStorageWithQueue('A');
    const signedOut = await startQueue({
      storage,
      sendMutation: () =>
        new Promise((_, reject) =>
          setTimeout(() => reject(createApiError(500)), 5000),
        ),
    });
    signedOut.stopReplay();

    await startQueue({ storage });
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('opens a mutation that format 1 stored', async () => {
    const storage = createTestStorage();
    // Phones hold entries of this form: never edit it.
    await storage.setItem(
      'queue:user-1:key-1',
      '{"storeId":"store-2","type":"order.saveReport","lane":"default","payload":{"orderId":"order-1","orderLabel":"#7","text":"Replaced the pump.","expectedText":""},"occurredAt":"2027-01-05T14:00:00.000Z","writes":["order:order-1:report"],"requires":["order:order-1","order:order-1:report"],"formatVersion":1,"id":"key-1","sequence":4,"status":"pending","serverErrorCount":0,"problem":null}',
    );

    const { attempts } = await startQueue({ storage, userId: 'user-1' });

    expect(attempts).toMatchObject([
      {
        id: 'key-1',
        storeId: 'store-2',
        type: 'order.saveReport',
        occurredAt: '2027-01-05T14:00:00.000Z',
        payload: { text: 'Replaced the pump.' },
      },
    ]);
  });
});
