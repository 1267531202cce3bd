import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Currency, CurrencyList } from '../../types/api.generated';
import { queryKeys } from '../cache/queryKeys';
import { useSession } from '../hooks/useSession';

export function useCurrencies(): UseQueryResult<Currency[]> {
  const { http } = useSession();
  return useQuery({
    queryKey: queryKeys.currencies,
    queryFn: async () => (await http.get<CurrencyList>('/currencies')).data.items,
    staleTime: Infinity,
  });
}
