import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import type { QueryState } from '../queries/queryState';

/** Refetches `queries` whenever the screen gains focus, and returns the pull-to-refresh handler. */
export function useRefresh(...queries: QueryState<unknown>[]): () => Promise<unknown> {
  const latestQueries = useRef(queries);

  useEffect(() => {
    latestQueries.current = queries;
  });

  useFocusEffect(
    useCallback(() => {
      latestQueries.current.forEach(query => query.refetch({ cancelRefetch: false }));
    }, []),
  );

  return useCallback(() => Promise.all(latestQueries.current.map(query => query.refetch())), []);
}
