import { useMemo } from 'react';

import type { AmountFormat } from '../utils/formatAmount';
import { useCouple } from './useCouple';
import { useLanguageTag } from './useLanguageTag';

/** Returns the amount format of the current couple, or of the past one with `coupleId`. */
export function useAmountFormat(coupleId?: string): AmountFormat {
  const locale = useLanguageTag();
  const { currency, currencyExponent } = useCouple(coupleId).couple;
  return useMemo(
    () => ({ locale, currency, currencyExponent }),
    [locale, currency, currencyExponent],
  );
}
