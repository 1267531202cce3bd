import * as v from 'valibot';

import { i18n } from '../i18n/i18n';
import { MAX_AMOUNT_MINOR, maxLengths } from '../utils/fieldLimits';
import { formatAmount, formatAmountInput, type AmountFormat } from '../utils/formatAmount';
import { parseLink } from '../utils/link';
import { parseAmount } from '../utils/parseAmount';
import { countCharacters } from '../utils/text';

const EXAMPLE_AMOUNT_MINOR = 1250;

/** Converts the text of a field to a `Value`. */
type FieldSchema<Value> = v.GenericSchema<string, Value>;

const trimmedTextSchema = v.pipe(v.string(), v.trim());

/** Trimmed text of at most `maxLength` code points. It may be empty. */
export function createTextSchema(maxLength: number): FieldSchema<string> {
  return v.pipe(
    trimmedTextSchema,
    v.check(
      text => countCharacters(text) <= maxLength,
      i18n.t('validation.textTooLong', { maxLength }),
    ),
  );
}

export function createRequiredTextSchema(
  maxLength: number,
  missingMessage: string,
): FieldSchema<string> {
  return v.pipe(createTextSchema(maxLength), v.nonEmpty(missingMessage));
}

export const displayNameSchema = createRequiredTextSchema(
  maxLengths.displayName,
  i18n.t('validation.displayNameMissing'),
);

/** Converts the typed text to minor units. */
export function createAmountSchema(format: AmountFormat): FieldSchema<number> {
  return v.pipe(
    v.string(),
    v.rawTransform(context => convertAmount(context, format)),
  );
}

/** Converts the typed text to minor units, and an empty field to undefined. */
export function createOptionalAmountSchema(format: AmountFormat): FieldSchema<number | undefined> {
  return v.pipe(
    trimmedTextSchema,
    v.rawTransform(context =>
      context.dataset.value === '' ? undefined : convertAmount(context, format),
    ),
  );
}

/** Converts the typed text to minor units, and also accepts zero. */
export function createLimitSchema(format: AmountFormat): FieldSchema<number> {
  return v.pipe(
    v.string(),
    v.rawTransform(context => {
      const isZero = parseAmount(context.dataset.value, format).error === 'zero';
      return isZero ? 0 : convertAmount(context, format);
    }),
  );
}

function convertAmount(context: v.RawTransformContext<string>, format: AmountFormat): number {
  const { amountMinor, error } = parseAmount(context.dataset.value, format);
  if (error === undefined) {
    return amountMinor;
  }
  const message = i18n.t(`validation.amount.${error}`, {
    currency: format.currency,
    decimalCount: format.currencyExponent,
    example: formatAmountInput(EXAMPLE_AMOUNT_MINOR, format),
    maximum: formatAmount(MAX_AMOUNT_MINOR, format),
  });
  context.addIssue({ message });
  return context.NEVER;
}

/** Converts the typed text to an http(s) URL, and an empty field to null. */
export const optionalLinkSchema: FieldSchema<string | null> = v.pipe(
  trimmedTextSchema,
  v.check(text => text === '' || parseLink(text) !== null, i18n.t('validation.link.invalid')),
  v.transform(parseLink),
  v.check(
    link => link === null || countCharacters(link) <= maxLengths.link,
    i18n.t('validation.link.tooLong', { maxLength: maxLengths.link }),
  ),
);
