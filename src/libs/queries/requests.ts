import { notifyManager, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';

import type {
  PurchaseRequest,
  PurchaseRequestDetail,
  PurchaseRequestPage,
} from '../../types/api.generated';
import { queryKeys } from '../cache/queryKeys';
import {
  findListedRequest,
  getCachedDetail,
  getNewestRequest,
  isNewerRequest,
} from '../cache/requestCache';
import { useCouple } from '../hooks/useCouple';
import { useSession } from '../hooks/useSession';
import {
  addSendingState,
  buildDisplayedDetail,
  type DisplayedRequest,
  type DisplayedRequestDetail,
} from '../queue/displayedRequest';
import { useQueuedActions, useUnsentRequests } from '../queue/useQueuedActions';
import type { Session } from '../session/session';
import type { QueryState } from './queryState';

/** Also the polling interval while the device's clock is ahead of the server's. */
const MIN_PAUSE_REFETCH_DELAY_MS = 5000;

/** Returns every open request, newest first, including those that are not sent yet. */
export function useOpenRequests(): QueryState<DisplayedRequest[]> {
  const { couple } = useCouple();
  const { data: sentRequests, error, refetch } = useOpenRequestsQuery();
  const unsentRequests = useUnsentRequests();
  const actions = useQueuedActions();

  const data = useMemo(() => {
    const sentIds = new Set(sentRequests?.map(request => request.id));
    const newRequests = unsentRequests.filter(
      request => request.coupleId === couple.id && !sentIds.has(request.id),
    );
    return (
      sentRequests &&
      [...newRequests, ...sentRequests].map(request => addSendingState(request, actions))
    );
  }, [sentRequests, unsentRequests, actions, couple.id]);

  return { data, error, refetch };
}

/** Returns a request from a list or the queue at once, and adds its timeline when that loads. */
export function useRequest(requestId: string): QueryState<DisplayedRequestDetail> {
  const session = useSession();
  const actions = useQueuedActions();
  const unsentRequest = useUnsentRequests().find(request => request.id === requestId);
  const listedRequest = useListedRequest(requestId);
  const query = useQuery({ ...getRequestOptions(session, requestId), enabled: !unsentRequest });
  const detail = query.data ?? unsentRequest;

  const data = useMemo(
    () => buildDisplayedDetail(detail, listedRequest, actions),
    [detail, listedRequest, actions],
  );

  // `refetch` ignores `enabled`, and the server would answer it with 404.
  return { data, error: query.error, refetch: unsentRequest ? async () => {} : query.refetch };
}

function useListedRequest(requestId: string): PurchaseRequest | undefined {
  const { queryClient } = useSession();
  const subscribe = useCallback(
    (onChange: () => void) =>
      queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange)),
    [queryClient],
  );
  return useSyncExternalStore(subscribe, () => findListedRequest(queryClient, requestId));
}

/** Keeps the timeline of every open request in the cache, so that its Detail reads offline. */
export function usePrefetchOpenRequests(): void {
  const session = useSession();
  const { data: requests, dataUpdatedAt } = useOpenRequestsQuery();

  // `dataUpdatedAt` repeats a failed prefetch after a refetch that left the list unchanged.
  useEffect(() => {
    prefetchDetails(session, requests ?? []);
  }, [session, requests, dataUpdatedAt]);
}

/** One call at a time, so that a long list never delays a write. */
async function prefetchDetails(session: Session, requests: PurchaseRequest[]): Promise<void> {
  for (const request of requests) {
    const detail = getCachedDetail(session.queryClient, request.id);
    if (!detail || isNewerRequest(request, detail)) {
      const options = getRequestOptions(session, request.id);
      await session.queryClient.prefetchQuery({ ...options, staleTime: 0 });
    }
  }
}

function getRequestOptions(
  { http, queryClient }: Session,
  requestId: string,
): { queryKey: QueryKey; queryFn(): Promise<PurchaseRequestDetail> } {
  return {
    queryKey: queryKeys.request(requestId),
    queryFn: async () => {
      const url = `/requests/${encodeURIComponent(requestId)}`;
      return getNewestRequest(queryClient, (await http.get<PurchaseRequestDetail>(url)).data);
    },
  };
}

function useOpenRequestsQuery(): UseQueryResult<PurchaseRequest[]> {
  const session = useSession();
  const { couple } = useCouple();
  return useQuery({
    queryKey: queryKeys.openRequests(couple.id),
    queryFn: () => fetchOpenRequests(session, couple.id),
    // The server resumes an expired pause when it is read.
    refetchInterval: query => getDelayUntilPauseEnds(query.state.data ?? []),
  });
}

async function fetchOpenRequests(
  { http, queryClient }: Session,
  coupleId: string,
): Promise<PurchaseRequest[]> {
  const requests: PurchaseRequest[] = [];
  let cursor: string | null = null;
  do {
    const page: PurchaseRequestPage = (
      await http.get('/requests', { params: { state: 'open', coupleId, cursor } })
    ).data;
    requests.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);

  return requests
    .map(request => getNewestRequest(queryClient, request))
    .filter(request => request.closedAt === null);
}

function getDelayUntilPauseEnds(requests: PurchaseRequest[]): number | false {
  const endTimes = requests.flatMap(({ pauseUntil }) => (pauseUntil ? Date.parse(pauseUntil) : []));
  if (endTimes.length === 0) {
    return false;
  }
  return Math.max(Math.min(...endTimes) - Date.now(), MIN_PAUSE_REFETCH_DELAY_MS);
}
