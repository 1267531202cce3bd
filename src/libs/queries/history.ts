import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import type { PurchaseRequestPage } from '../../types/api.generated';
import { queryKeys, type HistoryFilters } from '../cache/queryKeys';
import { flattenHistory, hasOlderPages, keepRecentPages } from '../cache/requestCache';
import { useCouple } from '../hooks/useCouple';
import { useSession } from '../hooks/useSession';
import { addSendingState, type DisplayedRequest } from '../queue/displayedRequest';
import { useQueuedActions } from '../queue/useQueuedActions';
import type { QueryState } from './queryState';

/** Each search makes a query of its own, so filtered results are neither persisted nor kept long. */
const FILTERED_QUERY_OPTIONS = { gcTime: 5 * 60_000, meta: { isMemoryOnly: true } };

interface HistoryState extends QueryState<DisplayedRequest[]> {
  /** `data` still belongs to the previous filters. */
  isPlaceholderData: boolean;
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  /** Does nothing at the end of the list, or while the next page is loading. */
  loadNextPage(): void;
  /** Call it when the list is back at its start, so that refetching resumes. */
  unloadOlderPages(): void;
}

/**
 * Returns the closed requests of the current couple, or of the past one with `coupleId`.
 *
 * A refetch loads every loaded page again, one by one. It is therefore suspended while older pages
 * are loaded, when the start of the list, where new rows appear, is far out of view.
 */
export function useHistory(filters: HistoryFilters, coupleId?: string): HistoryState {
  const { http, queryClient } = useSession();
  const { couple } = useCouple(coupleId);
  const actions = useQueuedActions();
  const isFiltered = Object.values(filters).some(value => value !== undefined);

  const queryKey = queryKeys.history(couple.id, filters);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam: cursor }) => {
      const params = { ...filters, state: 'closed', coupleId: couple.id, cursor };
      return (await http.get<PurchaseRequestPage>('/requests', { params })).data;
    },
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled: ({ state }) => !hasOlderPages(state.data),
    ...(isFiltered && FILTERED_QUERY_OPTIONS),
  });
  const { data: history, fetchNextPage, hasNextPage, isFetchingNextPage } = query;

  const data = useMemo(
    () => history && flattenHistory(history).map(request => addSendingState(request, actions)),
    [history, actions],
  );

  const loadNextPage = useCallback(() => {
    if (hasNextPage && !isFetchingNextPage) {
      fetchNextPage();
    }
  }, [fetchNextPage, hasNextPage, isFetchingNextPage]);

  function unloadOlderPages(): void {
    if (history && hasOlderPages(history) && !query.isPlaceholderData) {
      queryClient.setQueryData(queryKey, keepRecentPages(history));
      query.refetch();
    }
  }

  return {
    data,
    error: query.error,
    refetch: hasOlderPages(history) ? () => Promise.resolve() : query.refetch,
    isPlaceholderData: query.isPlaceholderData,
    hasNextPage,
    isFetchNextPageError: query.isFetchNextPageError,
    loadNextPage,
    unloadOlderPages,
  };
}
