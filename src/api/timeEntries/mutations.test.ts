import { buildTimeEntry } from '../../../dev/fakes/api/routes/fieldWork';
import {
  editTimeMutation,
  startStopwatchMutation,
  stopStopwatchMutation,
} from './mutations';
import type { TimeEntry } from './queries';

const RUNNING_ENTRY = buildTimeEntry({
  id: 'first',
  startedAt: '2027-01-12T09:00:00Z',
});
const NEXT_ENTRY = buildTimeEntry({
  id: 'second',
  orderId: 'order-2',
  startedAt: '2027-01-12T09:45:00Z',
});

const applyStart = (entries: TimeEntry[]) =>
  startStopwatchMutation.apply(
    entries,
    { entry: NEXT_ENTRY, orderLabel: '#2' },
    'mutation-1',
  );

it('stops the running entry when another starts', () => {
  expect(applyStart([RUNNING_ENTRY])).toMatchObject([
    { id: 'first', minutes: 45 },
    { id: 'second', endedAt: null },
  ]);
});

it("leaves another user's stopwatch running", () => {
  const otherEntry = { ...RUNNING_ENTRY, userId: 'user-2' };

  expect(applyStart([otherEntry])[0]).toBe(otherEntry);
});

it('applies a start twice with the result of applying it once', () => {
  const entries = applyStart([RUNNING_ENTRY]);

  expect(applyStart(entries)).toEqual(entries);
});

it('shows a stopped entry that the cached list did not have', () => {
  const payload = {
    entry: RUNNING_ENTRY,
    orderLabel: '#1',
    endedAt: '2027-01-12T09:30:00Z',
  };

  expect(stopStopwatchMutation.apply([], payload, 'mutation-1')).toMatchObject([
    { id: 'first', minutes: 30 },
  ]);
});

it('moves the end and clears the review flag of a corrected entry', () => {
  const entry = {
    ...RUNNING_ENTRY,
    endedAt: '2027-01-12T21:00:00Z',
    minutes: 720,
    needsReview: true,
  };
  const edit = { changes: { minutes: 90 }, expected: { minutes: 720 } };

  expect(
    editTimeMutation.apply(
      [entry],
      { entry, edit, orderLabel: '#1' },
      'mutation-1',
    ),
  ).toMatchObject([
    {
      endedAt: '2027-01-12T10:30:00.000Z',
      needsReview: false,
      source: 'corrected',
    },
  ]);
});
