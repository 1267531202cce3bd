import type { Control } from 'react-hook-form';
import * as v from 'valibot';

import {
  createAmountSchema,
  createRequiredTextSchema,
  createTextSchema,
  optionalLinkSchema,
} from '../../libs/forms/fieldSchemas';
import { i18n } from '../../libs/i18n/i18n';
import type { CreateRequestInput } from '../../libs/queries/requestActions';
import type { RequestDraft } from '../../libs/session/userStores';
import { maxLengths } from '../../libs/utils/fieldLimits';
import type { AmountFormat } from '../../libs/utils/formatAmount';
import type { Category } from '../../types/api.generated';

export type RequestFormControl = Control<RequestDraft, unknown, CreateRequestInput>;

/** `categories` are the selectable ones: a draft may name one that was archived since. */
export function createRequestFormSchema(
  format: AmountFormat,
  categories: Category[],
): v.GenericSchema<RequestDraft, CreateRequestInput> {
  const isSelectable = (categoryId: string): boolean =>
    categories.some(({ id }) => id === categoryId);
  return v.pipe(
    v.object({
      amount: createAmountSchema(format),
      title: createRequiredTextSchema(maxLengths.title, i18n.t('newRequest:titleMissing')),
      categoryId: v.pipe(v.string(), v.check(isSelectable, i18n.t('newRequest:categoryMissing'))),
      reason: createTextSchema(maxLengths.reason),
      link: optionalLinkSchema,
      manual: v.boolean(),
      photoPath: v.nullable(v.string()),
    }),
    v.transform(({ amount, reason, ...values }) => ({
      ...values,
      amountMinor: amount,
      reason: reason || null,
    })),
  );
}
