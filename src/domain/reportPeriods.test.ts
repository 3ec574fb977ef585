import { chooseInterval, getPresetRange, isValidRange } from './reportPeriods';

it.each([
  ['last7Days', '2028-02-26', '2028-03-03'],
  ['thisMonth', '2028-03-01', '2028-03-03'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['thisYear', '2028-01-01', '2028-03-03'],
] as const)('%s runs from %s to %s', (preset, dateFrom, dateTo) => {
  expect(getPresetRange(preset, '2028-03-03')).toEqual({ dateFrom, dateTo });
});

it.each([
  ['2026-12-31', false],
  ['2027-01-01', true],
  ['2028-01-01', true],
  ['2028-01-02', false],
])('isValidRange from 2027-01-01 to %s is %s', (dateTo, isValid) => {
  expect(isValidRange({ dateFrom: '2027-01-01', dateTo })).toBe(isValid);
});

it.each([
  ['2027-01-31', 'day'],
  ['2027-02-01', 'week'],
  ['2027-12-31', 'month'],
])('a range from 2027-01-01 to %s is charted by %s', (dateTo, interval) => {
  expect(chooseInterval({ dateFrom: '2027-01-01', dateTo })).toBe(interval);
});
