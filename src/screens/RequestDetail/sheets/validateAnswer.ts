import * as v from 'valibot';

import {
  createOptionalAmountSchema,
  createRequiredTextSchema,
  createTextSchema,
} from '../../../libs/forms/fieldSchemas';
import { parseField } from '../../../libs/forms/parseField';
import { i18n } from '../../../libs/i18n/i18n';
import type { Transition } from '../../../libs/queue/queueStore';
import { maxLengths } from '../../../libs/utils/fieldLimits';
import { formatAmount, type AmountFormat } from '../../../libs/utils/formatAmount';
import type { Answer } from '../../../navigation/types';

interface AnswerInput {
  answer: Answer | undefined;
  note: string;
  amount: string;
}

interface AnswerContext {
  requestedAmountMinor: number;
  partnerName: string;
  format: AmountFormat;
}

interface ValidatedAnswer {
  /** Null until an answer is chosen and its fields are valid. */
  transition: Omit<Transition, 'version'> | null;
  noteError: string | undefined;
  amountError: string | undefined;
}

export function validateAnswer(
  { answer, note, amount }: AnswerInput,
  { requestedAmountMinor, partnerName, format }: AnswerContext,
): ValidatedAnswer {
  const t = i18n.getFixedT(null, 'request', 'respond');
  const noteSchema =
    answer === 'approve_with_conditions' || answer === 'propose_compromise'
      ? createRequiredTextSchema(maxLengths.note, t(`noteMissing.${answer}`, { name: partnerName }))
      : createTextSchema(maxLengths.note);
  const amountSchema = v.pipe(
    createOptionalAmountSchema(format),
    v.check(
      amountMinor => amountMinor === undefined || amountMinor < requestedAmountMinor,
      t('amountTooHigh', { amount: formatAmount(requestedAmountMinor, format) }),
    ),
  );

  const parsedNote = parseField(noteSchema, note);
  const parsedAmount = parseField(amountSchema, answer === 'propose_compromise' ? amount : '');
  const isValid = answer !== undefined && !parsedNote.errorMessage && !parsedAmount.errorMessage;
  return {
    transition: isValid
      ? {
          action: answer,
          note: parsedNote.value || undefined,
          compromiseAmountMinor: parsedAmount.value,
        }
      : null,
    noteError: parsedNote.errorMessage,
    amountError: parsedAmount.errorMessage,
  };
}
