import { useWatch } from 'react-hook-form';

import { useAmountFormat } from '../../libs/hooks/useAmountFormat';
import { getActiveCategories } from '../../libs/utils/getActiveCategories';
import { getApprovalPreview, type ApprovalPreview } from '../../libs/utils/getApprovalPreview';
import { parseAmount } from '../../libs/utils/parseAmount';
import type { Rules } from '../../types/api.generated';
import type { RequestFormControl } from './requestFormSchema';

interface FormPreview {
  preview: ApprovalPreview | 'incomplete';
  /** Whether both the amount and the category are valid. */
  isComplete: boolean;
  categoryName: string | undefined;
}

/** Returns what the shared rules will decide for the form's current values. */
export function useFormPreview(control: RequestFormControl, rules: Rules): FormPreview {
  const format = useAmountFormat();
  const [amount, categoryId, manual] = useWatch({
    control,
    name: ['amount', 'categoryId', 'manual'],
  });

  const { amountMinor } = parseAmount(amount, format);
  const category = getActiveCategories(rules).find(({ id }) => id === categoryId);
  const prediction = getApprovalPreview({
    amountMinor: amountMinor ?? 0,
    approvalLimitMinor: rules.approvalLimitMinor,
    alwaysAsk: category?.alwaysAsk ?? false,
    manual,
  });
  // One reason to ask is enough, but auto-approval is certain only once both fields are filled.
  const isComplete = amountMinor !== undefined && category !== undefined;
  const preview = prediction === 'auto_approved' && !isComplete ? 'incomplete' : prediction;
  return { preview, isComplete, categoryName: category?.name };
}
