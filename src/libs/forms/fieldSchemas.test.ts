import {
  createAmountSchema,
  createLimitSchema,
  createOptionalAmountSchema,
  createRequiredTextSchema,
  createTextSchema,
  optionalLinkSchema,
} from './fieldSchemas';

const dollars = { locale: 'en-US', currency: 'USD', currencyExponent: 2 };

it('accepts text of exactly the maximum number of code points', () => {
  expect(createTextSchema(80).safeParse('🎁'.repeat(80)).success).toBe(true);
});

it('refuses text of one more code point', () => {
  const { error } = createTextSchema(80).safeParse('🎁'.repeat(81));

  expect(error?.issues[0]?.message).toBe('Use at most 80 characters.');
});

it('treats whitespace as missing text', () => {
  const { error } = createRequiredTextSchema(80, 'Enter a title.').safeParse('  ');

  expect(error?.issues[0]?.message).toBe('Enter a title.');
});

it.each([
  ['', 'Enter an amount.'],
  ['0', 'The amount must be more than zero.'],
  ['-5', 'The amount can’t be negative.'],
  ['1e3', 'Enter the amount in USD as a number, like 12.50.'],
  ['1.250', 'Use at most 2 decimals.'],
  ['1000000.00', 'The amount can be at most $999,999.99.'],
])('names the cause for the amount "%s"', (input, expected) => {
  const { error } = createAmountSchema(dollars).safeParse(input);

  expect(error?.issues[0]?.message).toBe(expected);
});

it('converts an empty optional amount to undefined', () => {
  expect(createOptionalAmountSchema(dollars).parse(' ')).toBeUndefined();
});

it('accepts zero as a limit', () => {
  expect(createLimitSchema(dollars).parse('$0.00')).toBe(0);
});

it('converts an empty link to undefined', () => {
  expect(optionalLinkSchema.parse('')).toBeUndefined();
});

it('refuses a link of more than 2,048 characters', () => {
  const { error } = optionalLinkSchema.safeParse(`https://shop.example/${'a'.repeat(2048)}`);

  expect(error?.issues[0]?.message).toBe('A link can have at most 2048 characters.');
});
