import { matchQuery, noop, type Query, type QueryClient } from '@tanstack/react-query';
import * as v from 'valibot';

import type { Unsubscribe } from '../../services/subscription';
import { parseStoredText, type StorageItem } from '../storage/storageItem';
import { queryKeys } from './queryKeys';
import { getCachedOpenRequests, keepRecentPages, type HistoryData } from './requestCache';

/** Increment this when a query key or an API response changes shape. The old cache is dropped. */
const CACHE_VERSION = 1;

/** Android cannot read back a stored value of more than 2 MB, and a character takes up to 3 bytes. */
const MAX_CACHE_LENGTH = 600_000;

/** Batches the responses that arrive together into one write. */
const WRITE_DELAY_MS = 50;

const cachedQuerySchema = v.object({
  queryKey: v.pipe(v.array(v.unknown()), v.readonly()),
  data: v.unknown(),
  updatedAt: v.number(),
});

const storedCacheSchema = v.object({
  version: v.literal(CACHE_VERSION),
  queries: v.array(cachedQuerySchema),
});

type CachedQuery = v.InferOutput<typeof cachedQuerySchema>;

export async function restoreQueryCache(
  queryClient: QueryClient,
  item: StorageItem,
): Promise<void> {
  const storedCache = parseStoredText(await item.readText(), storedCacheSchema);
  for (const { queryKey, data, updatedAt } of storedCache?.queries ?? []) {
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

export function persistQueryCache(queryClient: QueryClient, item: StorageItem): Unsubscribe {
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  function writeCache(): void {
    writeTimer = undefined;
    const queries = limitLength(getQueriesByPriority(queryClient).map(serializeQuery));
    // A failed write only leaves an older cache, and the next response tries again.
    item.writeText(JSON.stringify({ version: CACHE_VERSION, queries })).catch(noop);
  }

  const unsubscribe = queryClient.getQueryCache().subscribe(event => {
    if (event.type === 'updated' && event.action.type === 'success' && isPersisted(event.query)) {
      writeTimer ??= setTimeout(writeCache, WRITE_DELAY_MS);
    }
  });

  return () => {
    unsubscribe();
    clearTimeout(writeTimer);
  };
}

function isPersisted(query: Query): boolean {
  return (
    matchQuery({ queryKey: queryKeys.live }, query) &&
    query.state.data !== undefined &&
    !query.meta?.isMemoryOnly
  );
}

/** Returns what an offline start needs first, then the other queries from newest to oldest. */
function getQueriesByPriority(queryClient: QueryClient): Query[] {
  const keysByPriority = [
    queryKeys.me,
    queryKeys.allRules,
    queryKeys.allOpenRequests,
    queryKeys.notifications,
    ...getCachedOpenRequests(queryClient).map(request => queryKeys.request(request.id)),
    queryKeys.allHistories,
    queryKeys.live,
  ];
  const queries = keysByPriority.flatMap(queryKey =>
    queryClient
      .getQueryCache()
      .findAll({ queryKey, predicate: isPersisted })
      .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt),
  );
  return [...new Set(queries)];
}

function serializeQuery(query: Query): CachedQuery {
  const { data, dataUpdatedAt } = query.state;
  const isHistory = matchQuery({ queryKey: queryKeys.allHistories }, query);
  return {
    queryKey: query.queryKey,
    data: isHistory ? keepRecentPages(data as HistoryData) : data,
    updatedAt: dataUpdatedAt,
  };
}

function limitLength(queries: CachedQuery[]): CachedQuery[] {
  let totalLength = 0;
  return queries.filter(query => {
    totalLength += JSON.stringify(query).length;
    return totalLength <= MAX_CACHE_LENGTH;
  });
}
