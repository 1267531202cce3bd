import { getCurrencies, getLocales } from 'react-native-localize';

import type { LocaleService } from '../locale.service';

export function createLocaleService(): LocaleService {
  return {
    getLanguageTag: () => getLocales()[0]?.languageTag ?? 'en-US',
    getCurrencyCode: () => getCurrencies()[0] ?? 'USD',
  };
}
