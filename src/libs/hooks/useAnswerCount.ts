import type { PurchaseRequest } from '../../types/api.generated';
import { useOpenRequests } from '../queries/requests';
import { useRules } from '../queries/rules';
import { useSession } from './useSession';

/** Returns whether the request waits for the viewer, who may answer it or its compromise. */
export function needsAnswer({ availableActions }: PurchaseRequest): boolean {
  return availableActions.includes('approve') || availableActions.includes('accept_compromise');
}

/** Counts the requests and rule changes that wait for the viewer. */
export function useAnswerCount(): number {
  const { userId } = useSession();
  const requests = useOpenRequests().data ?? [];
  const ruleChanges = useRules().data?.pendingChanges ?? [];
  return (
    requests.filter(needsAnswer).length +
    ruleChanges.filter(ruleChange => ruleChange.proposerId !== userId).length
  );
}
