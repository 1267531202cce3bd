import { createLocaleService } from './locale.service';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'de-CH' }, { languageTag: 'en-GB' }],
  getCurrencies: () => ['CHF', 'GBP'],
}));

const locale = createLocaleService();

it('returns the language tag of the preferred locale', () => {
  expect(locale.getLanguageTag()).toBe('de-CH');
});

it('returns the currency of the preferred locale', () => {
  expect(locale.getCurrencyCode()).toBe('CHF');
});
