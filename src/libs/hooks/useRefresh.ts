import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { QueryState } from '../queries/queryState';

interface Refresh {
  /** True only during `refresh`, so that a background refetch shows no spinner. */
  isRefreshing: boolean;
  refresh(): Promise<void>;
}

/** Refetches `queries` whenever the screen gains focus, and returns the state of pull to refresh. */
export function useRefresh(...queries: QueryState<unknown>[]): Refresh {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const latestQueries = useRef(queries);

  useEffect(() => {
    latestQueries.current = queries;
  });

  useFocusEffect(
    useCallback(() => {
      latestQueries.current.forEach(query => query.refetch({ cancelRefetch: false }));
    }, []),
  );

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await Promise.all(latestQueries.current.map(query => query.refetch()));
    setIsRefreshing(false);
  }, []);

  return { isRefreshing, refresh };
}
