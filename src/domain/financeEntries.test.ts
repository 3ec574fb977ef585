import { buildEntry } from '../../dev/fakes/api/financeRecords';
import { groupInstallments, isVoidable } from './financeEntries';

it('gives the remainder to the first installments', () => {
  expect(groupInstallments(10_001, 3)).toEqual([
    { count: 2, amountCents: 3334 },
    { count: 1, amountCents: 3333 },
  ]);
});

it('has one group when the amount divides evenly', () => {
  expect(groupInstallments(9000, 3)).toEqual([{ count: 3, amountCents: 3000 }]);
});

it.each([
  [{ status: 'overdue' }, true],
  [{ status: 'overdue', paidCents: 1 }, false],
  [{ status: 'void' }, false],
  [{ source: 'sale' }, false],
] as const)(
  'decides that an entry with %j is voidable: %s',
  (fields, expected) => {
    expect(isVoidable(buildEntry(fields))).toBe(expected);
  },
);
