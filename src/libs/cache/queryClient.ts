import { onlineManager, QueryClient, type QueryKey } from '@tanstack/react-query';

import { isTransientError } from '../../services/apiError';
import { queryKeys } from './queryKeys';

const MAX_QUERY_RETRIES = 2;

/** The socket reports changes, so a newly mounted component need not fetch recent data again. */
const LIVE_STALE_TIME_MS = 60_000;

export function createQueryClient(): QueryClient {
  // With the default `networkMode`, an offline call would wait without a message. Here it reaches
  // the HTTP client, which fails it at once with the code `offline`.
  const queryClient = new QueryClient({
    defaultOptions: {
      mutations: { networkMode: 'always' },
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          failureCount < MAX_QUERY_RETRIES && isTransientError(error) && onlineManager.isOnline(),
      },
    },
  });
  queryClient.setQueryDefaults(queryKeys.live, {
    gcTime: Infinity,
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
    staleTime: LIVE_STALE_TIME_MS,
  });
  return queryClient;
}

/** Refetches the queries under `queryKey`, discarding any response that was requested earlier. */
export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // On its own, `invalidateQueries` reuses the call in flight of a query that has no data yet.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
