import { createTestStorage } from '../../dev/testing/queue';
import { ServerClock } from './ServerClock';

const PHONE_TIME = new Date('2027-01-05T14:00:00Z');
const SERVER_TIME = new Date('2027-01-05T13:00:00Z');
const HEADERS = { date: SERVER_TIME.toUTCString() };

beforeEach(() => jest.useFakeTimers({ now: PHONE_TIME }));
afterEach(() => jest.useRealTimers());

it("corrects the phone's time by the server's Date header", () => {
  const clock = new ServerClock(createTestStorage());

  clock.recordResponse(HEADERS, 200);

  expect(clock.getCurrentTime()).toEqual(SERVER_TIME);
});

it('keeps the offset after a restart', async () => {
  const storage = createTestStorage();
  new ServerClock(storage).recordResponse(HEADERS, 200);
  const clock = new ServerClock(storage);

  await clock.restoreOffset();

  expect(clock.getCurrentTime()).toEqual(SERVER_TIME);
});

it.each([
  ['a difference of seconds', { date: 'Tue, 05 Jan 2027 13:59:55 GMT' }, 200],
  ['an invalid Date', { date: 'yesterday' }, 200],
  ['a response with no Date', {}, 200],
  ['a response that was read an hour late', HEADERS, 3_600_000],
  [
    'a response that the HTTP cache may have served',
    { ...HEADERS, 'cache-control': 'private, max-age=604800, immutable' },
    5,
  ],
])('ignores %s', (_name, headers, durationMs) => {
  const clock = new ServerClock(createTestStorage());

  clock.recordResponse(headers, durationMs);

  expect(clock.getCurrentTime()).toEqual(PHONE_TIME);
});
