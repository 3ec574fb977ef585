import { locale } from './locale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'pt-BR' }, { languageTag: 'en-US' }],
}));

it("returns the system's first language", () => {
  expect(locale.getLanguageTag()).toBe('pt-BR');
});
