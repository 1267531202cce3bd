export interface LocaleService {
  /** Returns the device's BCP 47 language tag, such as `de-DE`. */
  getLanguageTag(): string;
  /** Returns the ISO 4217 code of the device region's currency. */
  getCurrencyCode(): string;
}
