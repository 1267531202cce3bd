import { createDateFormatters, type DateFormatters } from '../i18n/dateFormatters';
import { useLanguageTag } from './useLanguageTag';

// Constructing an Intl formatter is slow on Hermes, so all list rows share one set per locale.
const dateFormattersByLocale = new Map<string, DateFormatters>();

export function useDateFormatters(): DateFormatters {
  const locale = useLanguageTag();
  const dateFormatters = dateFormattersByLocale.get(locale) ?? createDateFormatters(locale);
  dateFormattersByLocale.set(locale, dateFormatters);
  return dateFormatters;
}
