import type { Couple } from '../../types/api.generated';

export interface AmountFormat extends Pick<Couple, 'currency' | 'currencyExponent'> {
  locale: string;
}

// Constructing an Intl formatter is slow on Hermes, and every list row formats an amount.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(format: AmountFormat, style: 'currency' | 'decimal'): Intl.NumberFormat {
  const { locale, currency, currencyExponent } = format;
  const key = [locale, currency, currencyExponent, style].join();
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat(locale, {
      style,
      currency,
      useGrouping: style === 'currency',
      minimumFractionDigits: currencyExponent,
      maximumFractionDigits: currencyExponent,
    });
  numberFormats.set(key, numberFormat);
  return numberFormat;
}

export function formatAmount(amountMinor: number, format: AmountFormat): string {
  return getNumberFormat(format, 'currency').format(amountMinor / 10 ** format.currencyExponent);
}

/** Formats `amountMinor` as a user would type it: without a symbol or grouping. */
export function formatAmountInput(amountMinor: number, format: AmountFormat): string {
  return getNumberFormat(format, 'decimal').format(amountMinor / 10 ** format.currencyExponent);
}

export const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;

/** Removes the number from a formatted amount, since Hermes on iOS has no `formatToParts`. */
export function getCurrencySymbol(format: AmountFormat): string {
  const integerFormat = { ...format, currencyExponent: 0 };
  return formatAmount(0, integerFormat)
    .replace(formatAmountInput(0, integerFormat), '')
    .replace(DIRECTION_MARKS, '')
    .trim();
}
