import { useOpenRequests } from '../queries/requests';
import { useRules } from '../queries/rules';
import { needsAnswer } from '../utils/needsAnswer';
import { useSession } from './useSession';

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
