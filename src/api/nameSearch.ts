import {
  compareText,
  matchesTerms,
  memoizeSearchText,
  splitSearchTerms,
} from '../domain/search';
import type { ListDefinition, ListFilter } from './definitions';

type NameSearch<Item extends { id: string }> = Pick<
  ListDefinition<Item, ListFilter>,
  'createPredicate' | 'compareItems' | 'getSearchText'
>;

/** The search and order of an alphabetical list. `buildText` returns the server's `search_text`. */
export function createNameSearch<Item extends { id: string }>(
  buildText: (item: Item) => string,
): NameSearch<Item> {
  const getSearchText = memoizeSearchText(buildText);
  return {
    createPredicate({ search = '' }) {
      const terms = splitSearchTerms(search);
      return item => matchesTerms(getSearchText(item), terms);
    },
    compareItems: (first, second) =>
      compareText(getSearchText(first), getSearchText(second)),
    getSearchText,
  };
}
