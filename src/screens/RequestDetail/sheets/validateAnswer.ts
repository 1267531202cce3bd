import {
  createOptionalAmountSchema,
  createRequiredTextSchema,
  createTextSchema,
} from '../../../libs/forms/fieldSchemas';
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
  const amountSchema = createOptionalAmountSchema(format).refine(
    amountMinor => amountMinor === undefined || amountMinor < requestedAmountMinor,
    t('amountTooHigh', { amount: formatAmount(requestedAmountMinor, format) }),
  );

  const parsedNote = noteSchema.safeParse(note);
  const parsedAmount = amountSchema.safeParse(answer === 'propose_compromise' ? amount : '');
  const isValid = answer !== undefined && parsedNote.success && parsedAmount.success;
  return {
    transition: isValid
      ? {
          action: answer,
          note: parsedNote.data || undefined,
          compromiseAmountMinor: parsedAmount.data,
        }
      : null,
    noteError: parsedNote.error?.issues[0]?.message,
    amountError: parsedAmount.error?.issues[0]?.message,
  };
}
