import { notifyManager } from '@tanstack/react-query';
import { buildMutation, startQueue } from '../../dev/testing/queue';
import { Observable } from '../state/Observable';
import { startRenderBatching } from './renderBatching';

const REQUEST_MS = 10;

let stopBatching: () => void;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  stopBatching();
  jest.useRealTimers();
});

/** Queues `count` mutations offline. `renderedCounts` gets each queue length that a screen shows. */
async function createBacklog(count: number) {
  const isOnline = new Observable(false);
  const { queue } = await startQueue({
    isOnline,
    sendMutation: () => new Promise(resolve => setTimeout(resolve, REQUEST_MS)),
  });
  for (let index = 0; index < count; index++) {
    await queue.enqueue(buildMutation(index));
  }
  stopBatching = startRenderBatching(queue);
  const renderedCounts = new Set<number>();
  queue.entries.subscribe(
    notifyManager.batchCalls(() =>
      renderedCounts.add(queue.entries.getValue().length),
    ),
  );
  return { queue, isOnline, renderedCounts };
}

it('renders four times a second while a backlog replays', async () => {
  const { isOnline, renderedCounts } = await createBacklog(200);

  isOnline.setValue(true);
  await jest.advanceTimersByTimeAsync(1100);

  expect(renderedCounts.size).toBe(4);
});

it('renders the empty queue as soon as the replay ends', async () => {
  const { isOnline, renderedCounts } = await createBacklog(15);

  isOnline.setValue(true);
  await jest.advanceTimersByTimeAsync(15 * REQUEST_MS + 1);

  expect(renderedCounts).toContain(0);
});

it('renders a new mutation at once during the replay', async () => {
  const { queue, isOnline, renderedCounts } = await createBacklog(200);
  isOnline.setValue(true);

  await queue.enqueue(buildMutation('new'));
  await jest.advanceTimersByTimeAsync(1);

  expect([...renderedCounts]).toEqual([201]);
});

it('renders each step of a short queue', async () => {
  const { isOnline, renderedCounts } = await createBacklog(3);

  isOnline.setValue(true);
  await jest.advanceTimersByTimeAsync(3 * REQUEST_MS + 1);

  expect([...renderedCounts]).toEqual([2, 1, 0]);
});

it('delays nothing while a backlog waits for a connection', async () => {
  await createBacklog(200);
  const notify = jest.fn();

  notifyManager.schedule(notify);
  await jest.advanceTimersByTimeAsync(1);

  expect(notify).toHaveBeenCalled();
});
