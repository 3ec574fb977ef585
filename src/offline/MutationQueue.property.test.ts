/** Drives the queue through random disconnects, lost responses, refusals and restarts. */

import fc from 'fast-check';
import {
  buildMutation,
  createApiError,
  createTestStorage,
  startQueue,
} from '../../dev/testing/queue';
import { ApiError } from '../http/ApiError';
import type { KeyValueStorage } from '../platform/storage';
import { Observable } from '../state/Observable';
import type { Lane, QueuedMutation } from './mutation';

const SEED = 20270105;
const RUN_COUNT = 300;
const NETWORK_LATENCY_MS = 100;
const STORAGE_LATENCY_MS = 10;
const DRAIN_TIME_MS = 3_600_000;

const writeArbitrary = fc.record({
  resource: fc.constantFrom('order:1', 'order:2', 'order:3', 'order:4'),
  lane: fc.constantFrom<Lane>('default', 'default', 'upload'),
  refusalStatus: fc.oneof(
    { weight: 7, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.constantFrom(409, 422, 500) },
  ),
});
const stepArbitrary = fc.oneof(
  { weight: 4, arbitrary: writeArbitrary },
  { weight: 4, arbitrary: fc.oneof(fc.nat(300), fc.nat(5000)) },
  {
    weight: 3,
    arbitrary: fc.constantFrom('disconnect', 'connect', 'restart'),
  },
);
const faultArbitrary = fc.constantFrom(
  'none',
  'lostRequest',
  'lostResponse',
  'unavailable',
);

type ValueOf<Type> = Type extends fc.Arbitrary<infer Value> ? Value : never;
type Write = ValueOf<typeof writeArbitrary> & { index: number };
type Fault = ValueOf<typeof faultArbitrary>;

function sleep(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/** Applies each idempotency key once. Each attempt consumes the next of `faults`. */
function createServer(faults: Fault[], isOnline: Observable<boolean>) {
  const remainingFaults = [...faults];
  const appliedByKey = new Map<string, Write>();

  async function sendMutation({ id, payload }: QueuedMutation): Promise<void> {
    const write = payload as Write;
    const fault = remainingFaults.shift();
    await sleep(NETWORK_LATENCY_MS);
    if (fault === 'lostRequest' || !isOnline.getValue()) {
      throw new ApiError(null);
    }
    const status = fault === 'unavailable' ? 503 : write.refusalStatus;
    if (status === null) {
      appliedByKey.set(id, write);
    }
    await sleep(NETWORK_LATENCY_MS);
    if (fault === 'lostResponse' || !isOnline.getValue()) {
      throw new ApiError(null);
    }
    if (status !== null) {
      throw createApiError(status);
    }
  }

  return { sendMutation, getApplied: () => [...appliedByKey.values()] };
}

/** Returns one launch's slow view of `disk`. After `kill`, no write lands or resolves. */
function createProcessStorage(disk: KeyValueStorage) {
  let isAlive = true;
  async function runWrite(write: () => Promise<void>): Promise<void> {
    await sleep(STORAGE_LATENCY_MS);
    await (isAlive ? write() : new Promise(() => {}));
  }
  const storage: KeyValueStorage = {
    ...disk,
    setItem: (key, value) => runWrite(() => disk.setItem(key, value)),
    removeMany: keys => runWrite(() => disk.removeMany(keys)),
  };
  return { storage, kill: () => (isAlive = false) };
}

async function runScenario(
  steps: Array<ValueOf<typeof stepArbitrary>>,
  faults: Fault[],
) {
  const disk = createTestStorage();
  const isOnline = new Observable(true);
  const { sendMutation, getApplied } = createServer(faults, isOnline);
  const acknowledged: Write[] = [];

  async function launchApp() {
    const { storage, kill } = createProcessStorage(disk);
    return { kill, ...(await startQueue({ storage, isOnline, sendMutation })) };
  }

  let app = await launchApp();
  for (const [index, step] of steps.entries()) {
    if (typeof step === 'number') {
      await jest.advanceTimersByTimeAsync(step);
    } else if (typeof step === 'object') {
      const write = { ...step, index };
      const resources = [write.resource];
      app.queue
        .enqueue(
          buildMutation(write, {
            lane: write.lane,
            writes: resources,
            requires: resources,
          }),
        )
        .then(() => acknowledged.push(write));
    } else if (step === 'restart') {
      app.kill();
      app.stopReplay();
      app = await launchApp();
    } else {
      isOnline.setValue(step === 'connect');
    }
  }
  isOnline.setValue(true);
  await jest.advanceTimersByTimeAsync(DRAIN_TIME_MS);
  app.stopReplay();
  const remaining = app.queue.entries.getValue();
  return { acknowledged, remaining, applied: getApplied() };
}

/** A refused write stays on the Sync screen, and so does every later one on its resource. */
function predictState(write: Write, acknowledged: Write[]) {
  const isBlocked = acknowledged.some(
    ({ index, resource, refusalStatus }) =>
      index < write.index && resource === write.resource && refusalStatus,
  );
  if (isBlocked) {
    return 'blocked';
  }
  if (write.refusalStatus === null) {
    return 'applied';
  }
  return write.refusalStatus === 409 ? 'conflict' : 'rejected';
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('applies every mutation exactly once and in order, or keeps it for the Sync screen', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
    fc.array(faultArbitrary, { maxLength: 30, size: 'max' }),
    async (steps, faults) => {
      const { acknowledged, applied, remaining } = await runScenario(
        steps,
        faults,
      );

      const outcomes = acknowledged.map(write => ({
        payload: write,
        state: predictState(write, acknowledged),
      }));
      expect(remaining).toMatchObject(
        outcomes.filter(({ state }) => state !== 'applied'),
      );
      const expected = outcomes
        .filter(({ state }) => state === 'applied')
        .map(({ payload }) => payload);
      for (const { lane, resource } of acknowledged) {
        const isInLane = (write: Write) => write.lane === lane;
        const isOnResource = (write: Write) => write.resource === resource;
        expect(applied.filter(isInLane)).toEqual(expected.filter(isInLane));
        expect(applied.filter(isOnResource)).toEqual(
          expected.filter(isOnResource),
        );
      }
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
