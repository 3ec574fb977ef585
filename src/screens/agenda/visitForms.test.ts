import { getDefaultStart } from './visitForms';

it.each([
  [
    'today before 9:00',
    '2027-01-12',
    '2027-01-12T11:00:00Z',
    '2027-01-12T14:00:00.000Z',
  ],
  [
    'today after 9:00',
    '2027-01-12',
    '2027-01-12T19:20:00Z',
    '2027-01-12T20:00:00.000Z',
  ],
  [
    'a day in summer time',
    '2027-07-01',
    '2027-01-12T19:20:00Z',
    '2027-07-01T13:00:00.000Z',
  ],
])('getDefaultStart for %s', (_name, day, currentTime, expectedStart) => {
  expect(getDefaultStart(day, 'America/New_York', new Date(currentTime))).toBe(
    expectedStart,
  );
});
