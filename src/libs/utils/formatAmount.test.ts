import { formatAmount, formatAmountInput, getCurrencySymbol } from './formatAmount';

it.each([
  [1, 'en-US', 'USD', 2, '$0.01'],
  [124990, 'de-DE', 'EUR', 2, '1.249,90\u00a0€'],
  [1234, 'en-US', 'KWD', 3, 'KWD\u00a01.234'],
  [150000, 'id-ID', 'IDR', 0, 'Rp\u00a0150.000'],
])(
  'formats %d minor units in %s and %s',
  (amountMinor, locale, currency, currencyExponent, expected) => {
    expect(formatAmount(amountMinor, { locale, currency, currencyExponent })).toBe(expected);
  },
);

it('formats an input value without a symbol or grouping', () => {
  const euros = { locale: 'de-DE', currency: 'EUR', currencyExponent: 2 };

  expect(formatAmountInput(124990, euros)).toBe('1249,90');
});

it.each([
  ['en-US', 'USD', '$'],
  ['de-DE', 'EUR', '€'],
  ['ar-EG', 'EGP', 'ج.م.'],
])('finds the symbol in %s and %s', (locale, currency, expected) => {
  expect(getCurrencySymbol({ locale, currency, currencyExponent: 2 })).toBe(expected);
});
