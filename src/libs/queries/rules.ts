import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Rules } from '../../types/api.generated';
import { queryKeys } from '../cache/queryKeys';
import { useCouple } from '../hooks/useCouple';
import { useSession } from '../hooks/useSession';

/** Returns the rules of the current couple, or of the past one with `coupleId`. */
export function useRules(coupleId?: string): UseQueryResult<Rules> {
  const { http } = useSession();
  const { couple } = useCouple(coupleId);
  return useQuery({
    queryKey: queryKeys.rules(couple.id),
    queryFn: async () =>
      (await http.get<Rules>('/rules', { params: { coupleId: couple.id } })).data,
  });
}
