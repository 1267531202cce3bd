import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type {
  PurchaseRequest,
  PurchaseRequestDetail,
  PurchaseRequestPage,
} from '../../types/api.generated';
import { refreshQueries } from './queryClient';
import { queryKeys } from './queryKeys';

/** Only this many pages of a History are persisted or refetched. */
const RECENT_PAGE_COUNT = 10;

export type HistoryData = InfiniteData<PurchaseRequestPage>;

/** A comment, a reminder and a photo change `updatedAt` but not `version`. */
export function isNewerRequest(request: PurchaseRequest, other: PurchaseRequest): boolean {
  if (request.version !== other.version) {
    return request.version > other.version;
  }
  return Date.parse(request.updatedAt) > Date.parse(other.updatedAt);
}

export function getCachedDetail(
  queryClient: QueryClient,
  requestId: string,
): PurchaseRequestDetail | undefined {
  return queryClient.getQueryData(queryKeys.request(requestId));
}

/** Responses can arrive out of order, so the cache may hold a newer state than `request`. */
export function getNewestRequest<Request extends PurchaseRequest>(
  queryClient: QueryClient,
  request: Request,
): Request | PurchaseRequestDetail {
  const cachedDetail = getCachedDetail(queryClient, request.id);
  return cachedDetail && isNewerRequest(cachedDetail, request) ? cachedDetail : request;
}

export function getCachedOpenRequests(queryClient: QueryClient): PurchaseRequest[] {
  return queryClient
    .getQueriesData<PurchaseRequest[]>({ queryKey: queryKeys.allOpenRequests })
    .flatMap(([, requests]) => requests ?? []);
}

export function findListedRequest(
  queryClient: QueryClient,
  requestId: string,
): PurchaseRequest | undefined {
  const closedRequests = queryClient
    .getQueriesData<HistoryData>({ queryKey: queryKeys.allHistories })
    .flatMap(([, history]) => (history ? flattenHistory(history) : []));
  return [...closedRequests, ...getCachedOpenRequests(queryClient)].find(
    request => request.id === requestId,
  );
}

export function flattenHistory(history: HistoryData): PurchaseRequest[] {
  return history.pages.flatMap(page => page.items);
}

export function hasOlderPages(history: { pages: unknown[] } | undefined): boolean {
  return history !== undefined && history.pages.length > RECENT_PAGE_COUNT;
}

export function keepRecentPages({ pages, pageParams }: HistoryData): HistoryData {
  return {
    pages: pages.slice(0, RECENT_PAGE_COUNT),
    pageParams: pageParams.slice(0, RECENT_PAGE_COUNT),
  };
}

/** Shows the response of a write on Detail, Home and History, without waiting for a refetch. */
export function storeRequest(queryClient: QueryClient, response: PurchaseRequestDetail): void {
  const request = getNewestRequest(queryClient, response);
  queryClient.setQueryData(queryKeys.request(request.id), request);
  updateRequestLists(queryClient, request);
  refreshQueries(queryClient, queryKeys.requestLists);
}

export function refreshRequest(queryClient: QueryClient, requestId: string): void {
  refreshQueries(queryClient, queryKeys.request(requestId));
  refreshQueries(queryClient, queryKeys.requestLists);
}

function updateRequestLists(queryClient: QueryClient, request: PurchaseRequest): void {
  const listedRequest = findListedRequest(queryClient, request.id);
  if (listedRequest && isNewerRequest(listedRequest, request)) {
    return;
  }
  queryClient.setQueryData<PurchaseRequest[]>(
    queryKeys.openRequests(request.coupleId),
    requests => requests && updateOpenRequests(requests, request),
  );
  queryClient.setQueriesData<HistoryData>(
    { queryKey: queryKeys.allHistories },
    history => history && replaceInHistory(history, request),
  );
  // Only the server can tell which filters a request matches.
  queryClient.setQueryData<HistoryData>(
    queryKeys.history(request.coupleId, {}),
    history => history && prependIfLatest(history, request),
  );
}

function replaceRequest(requests: PurchaseRequest[], request: PurchaseRequest): PurchaseRequest[] {
  return requests.map(item => (item.id === request.id ? request : item));
}

function updateOpenRequests(
  requests: PurchaseRequest[],
  request: PurchaseRequest,
): PurchaseRequest[] {
  if (request.closedAt !== null) {
    return requests.filter(item => item.id !== request.id);
  }
  const isListed = requests.some(item => item.id === request.id);
  return isListed ? replaceRequest(requests, request) : [request, ...requests];
}

function replaceInHistory(history: HistoryData, request: PurchaseRequest): HistoryData {
  const pages = history.pages.map(page => ({
    ...page,
    items: replaceRequest(page.items, request),
  }));
  return { ...history, pages };
}

function prependIfLatest(history: HistoryData, request: PurchaseRequest): HistoryData {
  const [latestRequest] = flattenHistory(history);
  if (getClosingTime(request) <= getClosingTime(latestRequest)) {
    return history;
  }
  const pages = history.pages.map((page, index) =>
    index === 0 ? { ...page, items: [request, ...page.items] } : page,
  );
  return { ...history, pages };
}

function getClosingTime(request: PurchaseRequest | undefined): number {
  return request?.closedAt ? Date.parse(request.closedAt) : 0;
}
