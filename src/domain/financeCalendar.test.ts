import {
  addMonths,
  getPeriodRange,
  listCalendarWeeks,
} from './financeCalendar';

it('adds months across the end of a year', () => {
  expect([addMonths('2026-12', 1), addMonths('2027-01', -1)]).toEqual([
    '2027-01',
    '2026-12',
  ]);
});

it.each([
  ['today', '2028-01-31', '2028-01-31'],
  ['thisMonth', '2028-01-01', '2028-01-31'],
  ['nextMonth', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-12-01', '2027-12-31'],
] as const)('bounds %s by %s and %s', (period, firstDay, lastDay) => {
  expect(getPeriodRange(period, '2028-01-31')).toEqual([firstDay, lastDay]);
});

it.each([
  ['2027-01', '2026-12-27', '2027-02-06'],
  ['2026-02', '2026-02-01', '2026-02-28'],
])('lays out %s in whole weeks from %s to %s', (month, firstDay, lastDay) => {
  const days = listCalendarWeeks(month).flat();

  expect([days.at(0), days.at(-1)]).toEqual([firstDay, lastDay]);
});
