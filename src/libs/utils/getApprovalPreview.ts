import type { AskReason } from '../../types/api.generated';

interface ApprovalInput {
  amountMinor: number;
  approvalLimitMinor: number;
  alwaysAsk: boolean;
  manual: boolean;
}

export type ApprovalPreview = AskReason | 'auto_approved';

/** Predicts the server's decision so that the form can show it offline. The server decides. */
export function getApprovalPreview(input: ApprovalInput): ApprovalPreview {
  if (input.alwaysAsk) {
    return 'always_ask';
  }
  if (input.approvalLimitMinor === 0) {
    return 'no_limit';
  }
  if (input.amountMinor > input.approvalLimitMinor) {
    return 'over_limit';
  }
  return input.manual ? 'manual' : 'auto_approved';
}
