import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { RuleChange, RuleChangeBody, Rules } from '../../types/api.generated';
import { refreshQueries } from '../cache/queryClient';
import { queryKeys } from '../cache/queryKeys';
import { useSession } from '../hooks/useSession';

export type RuleChangeDecision = 'confirm' | 'decline' | 'withdraw';

export function useRuleChange(ruleChangeId: string): UseQueryResult<RuleChange> {
  const { http, queryClient } = useSession();
  return useQuery({
    queryKey: queryKeys.ruleChange(ruleChangeId),
    queryFn: async () =>
      (await http.get<RuleChange>(`/rule-changes/${encodeURIComponent(ruleChangeId)}`)).data,
    initialData: () => findPendingChange(queryClient, ruleChangeId),
    initialDataUpdatedAt: 0,
  });
}

export function useProposeRuleChange(): UseMutationResult<RuleChange, Error, RuleChangeBody> {
  const { http, queryClient } = useSession();
  return useMutation({
    mutationFn: async body => (await http.post<RuleChange>('/rule-changes', body)).data,
    onSuccess: ruleChange => storeRuleChange(queryClient, ruleChange),
    onSettled: () => {
      refreshQueries(queryClient, queryKeys.allRules);
    },
  });
}

export function useDecideRuleChange(
  ruleChangeId: string,
): UseMutationResult<RuleChange, Error, RuleChangeDecision> {
  const { http, queryClient } = useSession();
  return useMutation({
    mutationFn: async decision =>
      (await http.post<RuleChange>(`/rule-changes/${ruleChangeId}/${decision}`)).data,
    onSuccess: ruleChange => storeRuleChange(queryClient, ruleChange),
    onSettled: () => {
      refreshQueries(queryClient, queryKeys.ruleChange(ruleChangeId));
      refreshQueries(queryClient, queryKeys.allRules);
    },
  });
}

function findPendingChange(queryClient: QueryClient, ruleChangeId: string): RuleChange | undefined {
  return queryClient
    .getQueriesData<Rules>({ queryKey: queryKeys.allRules })
    .flatMap(([, rules]) => rules?.pendingChanges ?? [])
    .find(ruleChange => ruleChange.id === ruleChangeId);
}

/** Updates the list of pending changes. The values of the rules follow with the refetch. */
function storeRuleChange(queryClient: QueryClient, ruleChange: RuleChange): void {
  queryClient.setQueryData(queryKeys.ruleChange(ruleChange.id), ruleChange);
  queryClient.setQueryData<Rules>(
    queryKeys.rules(ruleChange.coupleId),
    rules =>
      rules && { ...rules, pendingChanges: updatePendingChanges(rules.pendingChanges, ruleChange) },
  );
}

function updatePendingChanges(pendingChanges: RuleChange[], ruleChange: RuleChange): RuleChange[] {
  if (ruleChange.status !== 'pending') {
    return pendingChanges.filter(other => other.id !== ruleChange.id);
  }
  // A proposal replaces the pending one for the same rule.
  const otherChanges = pendingChanges.filter(
    other => other.kind !== ruleChange.kind || other.label !== ruleChange.label,
  );
  return [ruleChange, ...otherChanges];
}
