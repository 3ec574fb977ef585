import ruleCases from '../../rule-cases.json';
import { calculateLineTotal } from './money';
import { STATUS_MOVES } from './orderStatus';
import {
  buildSearchText,
  compareText,
  rankPrefixMatches,
  splitSearchTerms,
} from './search';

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

it.each(ruleCases.searchOrders)(
  'orders the results of the search $search',
  ({ search, names }) => {
    const getSearchText = (name: string) => buildSearchText([name]);
    const alphabeticalNames = [...names].sort((first, second) =>
      compareText(getSearchText(first), getSearchText(second)),
    );

    expect(rankPrefixMatches(alphabeticalNames, search, getSearchText)).toEqual(
      names,
    );
  },
);

it("has the server's status moves", () => {
  expect(STATUS_MOVES).toEqual(ruleCases.statusMoves);
});
