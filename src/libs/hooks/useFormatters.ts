import { useMemo } from 'react';

import { createDateFormatters, type DateFormatters } from '../i18n/dateFormatters';
import type { AmountFormat, CurrencySettings } from '../utils/formatAmount';
import { useServices } from './useServices';

// Constructing an Intl formatter is slow on Hermes, so all list rows share one set per locale.
const dateFormattersByLocale = new Map<string, DateFormatters>();

export function useDateFormatters(): DateFormatters {
  const locale = useLocale();
  const dateFormatters = dateFormattersByLocale.get(locale) ?? createDateFormatters(locale);
  dateFormattersByLocale.set(locale, dateFormatters);
  return dateFormatters;
}

/** Returns the `format` argument of `formatAmount` and `parseAmount` for a couple. */
export function useAmountFormat({ currency, currencyExponent }: CurrencySettings): AmountFormat {
  const locale = useLocale();
  return useMemo(
    () => ({ locale, currency, currencyExponent }),
    [locale, currency, currencyExponent],
  );
}

function useLocale(): string {
  const { locale } = useServices();
  return useMemo(() => locale.getLanguageTag(), [locale]);
}
