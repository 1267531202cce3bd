import { MAX_AMOUNT_MINOR } from './fieldLimits';
import {
  DIRECTION_MARKS,
  formatAmountInput,
  getCurrencySymbol,
  type AmountFormat,
} from './formatAmount';
import { normalizeDigits } from './text';

type AmountError =
  | 'missing'
  | 'not_a_number'
  | 'negative'
  | 'zero'
  | 'too_many_decimals'
  | 'not_an_integer'
  | 'too_large';

type ParsedAmount =
  { amountMinor: number; error?: never } | { amountMinor?: never; error: AmountError };

// Plain digits, or groups of three. Inner groups of two are the Indian style: 1,25,000.
const INTEGER_PATTERN = /^(\d*|\d{1,3}([.,'’ ]\d{2,3})*[.,'’ ]\d{3})$/;

/** Parses an amount as people type or paste it, with either separator and an optional symbol. */
export function parseAmount(input: string, format: AmountFormat): ParsedAmount {
  // "12,-" is a common way to write a whole amount.
  const text = removeCurrency(normalizeInput(input), format).replace(/[.,][-–]+$/, '');
  if (text === '') {
    return { error: 'missing' };
  }
  if (/^[-−–]/.test(text)) {
    return { error: 'negative' };
  }

  const decimalIndex = findDecimalIndex(text, format);
  const integerPart = text.slice(0, decimalIndex);
  const fractionPart = text.slice(decimalIndex + 1);
  if (!/\d/.test(text) || !INTEGER_PATTERN.test(integerPart) || /\D/.test(fractionPart)) {
    return { error: 'not_a_number' };
  }
  if (fractionPart.length > format.currencyExponent) {
    return { error: format.currencyExponent === 0 ? 'not_an_integer' : 'too_many_decimals' };
  }

  // Joining the digits avoids floating-point error: 80.60 * 100 is 8059.999999999999.
  const amountMinor = Number(
    integerPart.replace(/\D/g, '') + fractionPart.padEnd(format.currencyExponent, '0'),
  );
  if (amountMinor === 0) {
    return { error: 'zero' };
  }
  return amountMinor > MAX_AMOUNT_MINOR ? { error: 'too_large' } : { amountMinor };
}

function normalizeInput(input: string): string {
  return normalizeDigits(input)
    .replace(DIRECTION_MARKS, '')
    .replace(/٫/g, '.')
    .replace(/٬/g, ',')
    .toLowerCase()
    .trim();
}

/** Removes only the couple's own currency, so that "€50" or "5k" is never read as $50 or $5. */
function removeCurrency(text: string, format: AmountFormat): string {
  const symbol = normalizeInput(getCurrencySymbol(format));
  const symbolWithoutPeriod = symbol.replace(/\.$/, '');
  const symbolWithoutCountry = symbol.replace(/[a-z. ]/g, '');
  const names = [format.currency.toLowerCase(), symbol, symbolWithoutPeriod, symbolWithoutCountry];
  return names.reduce((remainder, name) => remainder.replace(name, ' '), text).trim();
}

/** Returns the index of the decimal separator, or `text.length` if `text` has none. */
function findDecimalIndex(text: string, format: AmountFormat): number {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (index === -1) {
    return text.length;
  }
  const separator = text.charAt(index);
  const isRepeated = text.indexOf(separator) !== index;
  // Only `format` tells whether "1.250" is a little over one, or over a thousand.
  const isAmbiguous = /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);
  const isDecimalInFormat =
    format.currencyExponent > 0 && separator === getDecimalSeparator(format);
  return isRepeated || (isAmbiguous && !isDecimalInFormat) ? text.length : index;
}

function getDecimalSeparator(format: AmountFormat): string {
  const zeroWithOneDecimal = formatAmountInput(0, { ...format, currencyExponent: 1 });
  return normalizeInput(zeroWithOneDecimal).charAt(1);
}
