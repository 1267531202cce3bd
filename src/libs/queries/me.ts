import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Me, UpdateMeBody } from '../../types/api.generated';
import { queryKeys } from '../cache/queryKeys';
import { useSession } from '../hooks/useSession';

export function useMe(): UseQueryResult<Me> {
  const { http } = useSession();
  return useQuery({
    queryKey: queryKeys.me,
    queryFn: async () => (await http.get<Me>('/me')).data,
  });
}

export function useUpdateMe(): UseMutationResult<Me, Error, UpdateMeBody> {
  const { http, queryClient } = useSession();
  return useMutation({
    mutationFn: async body => (await http.patch<Me>('/me', body)).data,
    onSuccess: async me => {
      await queryClient.cancelQueries({ queryKey: queryKeys.me });
      queryClient.setQueryData(queryKeys.me, me);
    },
  });
}
