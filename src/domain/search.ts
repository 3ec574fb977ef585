/** The server's `core/search.py` has the same rule; `rule-cases.json` tests both. */

// Combining accents, and the punctuation of phone numbers, tax IDs and order numbers.
const IGNORED_CHARACTERS = /[\u0300-\u036f().\-/+#]/g;

type OptionalText = string | null | undefined;

export function splitSearchTerms(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .split(/\s+/)
    .filter(Boolean);
}

/** `identifiers` also lose their spaces. */
export function buildSearchText(
  texts: OptionalText[],
  identifiers: OptionalText[] = [],
): string {
  return [
    ...texts.flatMap(text => splitSearchTerms(text ?? '')),
    ...identifiers.map(value => splitSearchTerms(value ?? '').join('')),
  ].join(' ');
}

/** Normalizes each record once, so that a keystroke only compares strings. */
export function memoizeSearchText<Item extends object>(
  build: (item: Item) => string,
): (item: Item) => string {
  const texts = new WeakMap<Item, string>();
  return item => {
    const text = texts.get(item) ?? build(item);
    texts.set(item, text);
    return text;
  };
}

export function matchesTerms(searchText: string, terms: string[]): boolean {
  return terms.every(term => searchText.includes(term));
}

/** Returns `items` with those whose text starts with `search` first, each group in its order. */
export function rankPrefixMatches<Item>(
  items: Item[],
  search: string,
  getSearchText: (item: Item) => string,
): Item[] {
  const prefix = buildSearchText([search]);
  const hasPrefix = (item: Item) => getSearchText(item).startsWith(prefix);
  return [
    ...items.filter(hasPrefix),
    ...items.filter(item => !hasPrefix(item)),
  ];
}

/** Compares by code unit, which is much faster than `localeCompare` on Hermes. */
export function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
