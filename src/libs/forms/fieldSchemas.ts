import * as z from 'zod';

import { i18n } from '../i18n/i18n';
import { MAX_AMOUNT_MINOR, maxLengths } from '../utils/fieldLimits';
import { formatAmount, formatAmountInput, type AmountFormat } from '../utils/formatAmount';
import { parseLink } from '../utils/link';
import { parseAmount } from '../utils/parseAmount';
import { countCharacters } from '../utils/text';

const EXAMPLE_AMOUNT_MINOR = 1250;

/** Trimmed text of at most `maxLength` code points. It may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      text => countCharacters(text) <= maxLength,
      i18n.t('validation.textTooLong', { maxLength }),
    );
}

export function createRequiredTextSchema(maxLength: number, missingMessage: string): z.ZodString {
  return createTextSchema(maxLength).min(1, missingMessage);
}

export const displayNameSchema = createRequiredTextSchema(
  maxLengths.displayName,
  i18n.t('validation.displayNameMissing'),
);

/** Converts the typed text to minor units. */
export function createAmountSchema(format: AmountFormat): z.ZodType<number, string> {
  return z.string().transform((text, context) => convertAmount(text, format, context));
}

/** Converts the typed text to minor units, and an empty field to undefined. */
export function createOptionalAmountSchema(
  format: AmountFormat,
): z.ZodType<number | undefined, string> {
  return z
    .string()
    .trim()
    .transform((text, context) => (text === '' ? undefined : convertAmount(text, format, context)));
}

/** Converts the typed text to minor units, and also accepts zero. */
export function createLimitSchema(format: AmountFormat): z.ZodType<number, string> {
  return z
    .string()
    .transform((text, context) =>
      parseAmount(text, format).error === 'zero' ? 0 : convertAmount(text, format, context),
    );
}

function convertAmount(text: string, format: AmountFormat, context: z.RefinementCtx): number {
  const { amountMinor, error } = parseAmount(text, format);
  if (error === undefined) {
    return amountMinor;
  }
  context.addIssue(
    i18n.t(`validation.amount.${error}`, {
      currency: format.currency,
      decimalCount: format.currencyExponent,
      example: formatAmountInput(EXAMPLE_AMOUNT_MINOR, format),
      maximum: formatAmount(MAX_AMOUNT_MINOR, format),
    }),
  );
  return z.NEVER;
}

/** Converts the typed text to an http(s) URL, and an empty field to undefined. */
export const optionalLinkSchema = z
  .string()
  .trim()
  .transform((text, context) => {
    if (text === '') {
      return undefined;
    }
    const link = parseLink(text);
    if (link === null) {
      context.addIssue(i18n.t('validation.link.invalid'));
      return z.NEVER;
    }
    if (countCharacters(link) > maxLengths.link) {
      context.addIssue(i18n.t('validation.link.tooLong', { maxLength: maxLengths.link }));
    }
    return link;
  });
