import { getLocalDay, getLocalInstant } from './dates';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['2027-02-01T01:30:00Z', 'America/Sao_Paulo', '2027-01-31'],
  ['2027-02-01T03:00:00Z', 'America/Sao_Paulo', '2027-02-01'],
  ['2027-03-11T04:30:00Z', 'America/New_York', '2027-03-10'],
  ['2026-12-31T18:30:00Z', 'Asia/Kolkata', '2027-01-01'],
  ['2026-12-31T10:00:00Z', 'Pacific/Kiritimati', '2027-01-01'],
])('dates %s in %s as %s', (instant, timeZone, expectedDay) => {
  expect(getLocalDay(instant, timeZone)).toBe(expectedDay);
});

it.each([
  ['2027-03-14', 1, 'America/New_York', '2027-03-14T06:00:00.000Z'],
  ['2027-03-14', 3, 'America/New_York', '2027-03-14T07:00:00.000Z'],
  ['2027-11-07', 3, 'America/New_York', '2027-11-07T08:00:00.000Z'],
  ['2027-01-12', 0, 'America/Sao_Paulo', '2027-01-12T03:00:00.000Z'],
  ['2027-01-12', 9, 'Asia/Kathmandu', '2027-01-12T03:15:00.000Z'],
])('resolves %s at %i:00 in %s to %s', (day, hour, timeZone, expected) => {
  expect(getLocalInstant(day, hour, timeZone).toISOString()).toBe(expected);
});

it('works on an engine without the timeZoneName option', () => {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) =>
        new DateTimeFormat(locale, { ...options, timeZoneName: undefined }),
    );

  expect(getLocalDay('2027-02-01T01:30:00Z', 'America/Manaus')).toBe(
    '2027-01-31',
  );
});
