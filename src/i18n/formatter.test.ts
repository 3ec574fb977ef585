import { createI18n } from './createI18n';
import { createFormatter } from './formatter';

function createTestFormatter(
  locale: string,
  currency = 'USD',
  timeZone = 'America/Sao_Paulo',
) {
  return createFormatter(createI18n(locale).t, locale, currency, timeZone);
}

afterEach(() => jest.useRealTimers());

it.each([
  ['pt-BR', '12,50', 1250],
  ['pt-BR', '1.543,00', 154300],
  ['pt-BR', '12.50', 1250],
  ['en-US', '1,543.00', 154300],
  ['en-US', '19.99', 1999],
  ['en-US', '.5', 50],
])('reads the %s amount %s as %i cents', (locale, text, expectedCents) => {
  expect(createTestFormatter(locale).parseMoney(text)).toBe(expectedCents);
});

it.each(['', 'abc', '1.005', '1,23,4', '-5', '1.543,00'])(
  'refuses the English amount "%s"',
  text => {
    expect(createTestFormatter('en-US').parseMoney(text)).toBeNull();
  },
);

it('refuses a quantity that could be grouped or fractional', () => {
  expect(createTestFormatter('en-US').parseQuantity('1,500')).toBeNull();
});

it('formats a currency that has no minor unit', () => {
  expect(createTestFormatter('en-US', 'JPY').formatMoney(1500)).toBe('¥1,500');
});

it("takes today from the store's time zone", () => {
  jest.useFakeTimers({ now: new Date('2027-02-01T01:30Z') });

  expect(createTestFormatter('en-US').getToday()).toBe('2027-01-31');
});

it('shows a due date as its own calendar day', () => {
  expect(
    createTestFormatter('en-US').formatDay('2027-03-10', {
      month: 'long',
      day: 'numeric',
    }),
  ).toBe('March 10');
});
