import ruleCases from '../../rule-cases.json';
import { calculateLineTotal } from './money';
import { STATUS_MOVES } from './orderStatus';
import { splitSearchTerms } from './search';

it.each(ruleCases.lineTotals)(
  'rounds $qty × $unitPriceCents to $totalCents',
  ({ qty, unitPriceCents, totalCents }) => {
    expect(calculateLineTotal({ qty: Number(qty), unitPriceCents })).toBe(
      totalCents,
    );
  },
);

it.each(ruleCases.searchTerms)(
  'normalizes the search $text',
  ({ text, terms }) => {
    expect(splitSearchTerms(text)).toEqual(terms);
  },
);

it("has the server's status moves", () => {
  expect(STATUS_MOVES).toEqual(ruleCases.statusMoves);
});
