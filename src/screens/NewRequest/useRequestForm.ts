import { useEffect, useEffectEvent, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useSchemaForm } from '../../libs/forms/useSchemaForm';
import { useAmountFormat } from '../../libs/hooks/useAmountFormat';
import { useRequestDraft } from '../../libs/hooks/useRequestDraft';
import { useCopyPhoto } from '../../libs/queries/photos';
import type { CreateRequestInput } from '../../libs/queries/requestActions';
import type { RequestDraft } from '../../libs/session/userStores';
import { formatAmountInput, type AmountFormat } from '../../libs/utils/formatAmount';
import type { RequestPrefill } from '../../navigation/types';
import type { Category } from '../../types/api.generated';
import { createRequestFormSchema } from './requestFormSchema';

interface RequestFormState {
  form: UseFormReturn<RequestDraft, unknown, CreateRequestInput>;
  isDraftRestored: boolean;
  resetForm(): void;
  /** Call it once the request is queued. */
  removeDraft(): void;
}

/** Starts from `prefill` or the stored draft, and stores every change as the draft. */
export function useRequestForm(categories: Category[], prefill?: RequestPrefill): RequestFormState {
  const format = useAmountFormat();
  const copyPhoto = useCopyPhoto();
  const { initialDraft, saveDraft } = useRequestDraft();
  const restoredDraft = prefill ? null : initialDraft;
  const [isDraftRestored, setIsDraftRestored] = useState(restoredDraft !== null);
  // A prefill can be opened again from its source, so it never replaces another unfinished request.
  const ownsDraft = !prefill || initialDraft === null;

  const form = useSchemaForm(
    createRequestFormSchema(format, categories),
    restoredDraft ?? buildDraft(prefill ?? {}, format),
  );
  const { subscribe } = form;

  useEffect(() => {
    if (!ownsDraft) {
      return undefined;
    }
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => saveDraft(hasContent(values) ? values : null),
    });
  }, [ownsDraft, saveDraft, subscribe]);

  // The form opens at once, because the photo may have to be downloaded first.
  const prefillPhoto = useEffectEvent(async (requestId: string) => {
    const photoPath = await copyPhoto({ id: requestId, hasPhoto: prefill?.hasPhoto ?? false });
    if (photoPath !== null && form.getValues('photoPath') === null) {
      form.setValue('photoPath', photoPath);
    }
  });
  useEffect(() => {
    if (prefill?.id) {
      prefillPhoto(prefill.id);
    }
  }, [prefill?.id]);

  function resetForm(): void {
    form.reset(buildDraft({}, format));
    setIsDraftRestored(false);
  }

  function removeDraft(): void {
    if (ownsDraft) {
      saveDraft(null);
    }
  }

  return { form, isDraftRestored, resetForm, removeDraft };
}

function buildDraft(prefill: RequestPrefill, format: AmountFormat): RequestDraft {
  return {
    amount: prefill.amountMinor ? formatAmountInput(prefill.amountMinor, format) : '',
    title: prefill.title ?? '',
    categoryId: prefill.categoryId ?? '',
    reason: prefill.reason ?? '',
    link: prefill.link ?? '',
    manual: prefill.manual ?? false,
    photoPath: prefill.photoPath ?? null,
  };
}

function hasContent({ amount, title, reason, link, photoPath }: RequestDraft): boolean {
  return [amount, title, reason, link, photoPath].some(Boolean);
}
