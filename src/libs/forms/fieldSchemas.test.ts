import {
  createAmountSchema,
  createLimitSchema,
  createOptionalAmountSchema,
  createRequiredTextSchema,
  createTextSchema,
  optionalLinkSchema,
} from './fieldSchemas';
import { parseField } from './parseField';

const dollars = { locale: 'en-US', currency: 'USD', currencyExponent: 2 };

it('accepts text of exactly the maximum number of code points', () => {
  expect(parseField(createTextSchema(80), '🎁'.repeat(80)).errorMessage).toBeUndefined();
});

it('refuses text of one more code point', () => {
  const { errorMessage } = parseField(createTextSchema(80), '🎁'.repeat(81));

  expect(errorMessage).toBe('Use at most 80 characters.');
});

it('treats whitespace as missing text', () => {
  const { errorMessage } = parseField(createRequiredTextSchema(80, 'Enter a title.'), '  ');

  expect(errorMessage).toBe('Enter a title.');
});

it.each([
  ['', 'Enter an amount.'],
  ['0', 'The amount must be more than zero.'],
  ['-5', 'The amount can’t be negative.'],
  ['1e3', 'Enter the amount in USD as a number, like 12.50.'],
  ['1.250', 'Use at most 2 decimals.'],
  ['1000000.00', 'The amount can be at most $999,999.99.'],
])('names the cause for the amount "%s"', (input, expected) => {
  const { errorMessage } = parseField(createAmountSchema(dollars), input);

  expect(errorMessage).toBe(expected);
});

it('converts an empty optional amount to undefined', () => {
  expect(parseField(createOptionalAmountSchema(dollars), ' ')).toStrictEqual({ value: undefined });
});

it('accepts zero as a limit', () => {
  expect(parseField(createLimitSchema(dollars), '$0.00')).toEqual({ value: 0 });
});

it('converts an empty link to null', () => {
  expect(parseField(optionalLinkSchema, '')).toEqual({ value: null });
});

it('refuses a link of more than 2,048 characters', () => {
  const { errorMessage } = parseField(
    optionalLinkSchema,
    `https://shop.example/${'a'.repeat(2048)}`,
  );

  expect(errorMessage).toBe('A link can have at most 2048 characters.');
});
