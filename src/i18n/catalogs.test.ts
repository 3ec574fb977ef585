import { catalogs as english } from './en';
import { catalogs as portuguese } from './pt-BR';

function flattenTexts(node: object, prefix = ''): Array<[string, string]> {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value] as [string, string]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholdersByKey(catalogs: readonly object[]) {
  const texts = catalogs.flatMap(catalog => flattenTexts(catalog));
  return Object.fromEntries(
    texts.map(([key, text]) => [key, text.match(/\{\{\w+\}\}/g)?.sort()]),
  );
}

it('has the same keys and placeholders in both languages', () => {
  expect(listPlaceholdersByKey(portuguese)).toStrictEqual(
    listPlaceholdersByKey(english),
  );
});

it('defines each key in one catalog only', () => {
  const keys = english
    .flatMap(catalog => flattenTexts(catalog))
    .map(([key]) => key);

  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});
