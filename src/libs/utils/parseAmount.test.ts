import { parseAmount } from './parseAmount';

const dollars = { locale: 'en-US', currency: 'USD', currencyExponent: 2 };

it.each([
  ['12,50', 'de-DE', 'EUR', 2, 1250],
  ['12.50', 'de-DE', 'EUR', 2, 1250],
  ['12,50', 'en-US', 'USD', 2, 1250],
  ['$1,249.90', 'en-US', 'USD', 2, 124990],
  ['1.249,90 €', 'de-DE', 'EUR', 2, 124990],
  ['1,250', 'en-US', 'USD', 2, 125000],
  ['1.250', 'de-DE', 'EUR', 2, 125000],
  ['80.60', 'en-US', 'USD', 2, 8060],
  ['١٢٫٥٠', 'ar-EG', 'EGP', 2, 1250],
  ['500', 'ja-JP', 'JPY', 0, 500],
  ['￥５，０００', 'ja-JP', 'JPY', 0, 5000],
  ['1.234', 'en-US', 'KWD', 3, 1234],
  ['1\u202f249,90\u00a0€', 'fr-FR', 'EUR', 2, 124990],
  ['CHF 1’249.90', 'de-CH', 'CHF', 2, 124990],
  ['₹1,25,000', 'en-IN', 'INR', 2, 12500000],
  ['Rp 1.500.000', 'id-ID', 'IDR', 0, 1500000],
  ['150.000', 'en-US', 'IDR', 0, 150000],
  ['kr.50', 'da-DK', 'DKK', 2, 5000],
  ['$20', 'en-US', 'CAD', 2, 2000],
  ['20 usd', 'en-US', 'USD', 2, 2000],
  ['12,-', 'de-DE', 'EUR', 2, 1200],
  [' .5 ', 'en-US', 'USD', 2, 50],
  ['12.', 'en-US', 'USD', 2, 1200],
  ['999999.99', 'en-US', 'USD', 2, 99999999],
])('parses "%s" in %s and %s', (input, locale, currency, currencyExponent, amountMinor) => {
  expect(parseAmount(input, { locale, currency, currencyExponent })).toEqual({ amountMinor });
});

it.each([
  [' ', 'missing'],
  ['0', 'zero'],
  ['-5', 'negative'],
  ['1e3', 'not_a_number'],
  ['5k', 'not_a_number'],
  ['€50', 'not_a_number'],
  ['12 50', 'not_a_number'],
  ['1.2.3', 'not_a_number'],
  ['.', 'not_a_number'],
  ['1.250', 'too_many_decimals'],
  ['0,250', 'too_many_decimals'],
  ['1000000.00', 'too_large'],
])('refuses "%s" in dollars as %s', (input, error) => {
  expect(parseAmount(input, dollars)).toEqual({ error });
});

it('refuses decimals in a currency that has none', () => {
  const yen = { locale: 'ja-JP', currency: 'JPY', currencyExponent: 0 };

  expect(parseAmount('5.5', yen)).toEqual({ error: 'not_an_integer' });
});
