import { matchQuery, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query';

import type { SocketService } from '../../services/socket.service';
import type { Unsubscribe } from '../../services/subscription';
import type { ResourceChange } from '../../types/api.generated';
import { refreshQueries } from './queryClient';
import { queryKeys } from './queryKeys';

export function subscribeToLiveUpdates(
  socket: SocketService,
  queryClient: QueryClient,
): Unsubscribe {
  const unsubscribeFromConnect = socket.onConnect(() => {
    queryClient.invalidateQueries({ predicate: isOutdatedAfterDisconnect });
  });
  const unsubscribeFromChanges = socket.onResourceChange(change => {
    getAffectedKeys(change).forEach(queryKey => refreshQueries(queryClient, queryKey));
  });
  return () => {
    unsubscribeFromConnect();
    unsubscribeFromChanges();
  };
}

/** The server does not replay missed changes, and a query that failed may succeed now. */
function isOutdatedAfterDisconnect(query: Query): boolean {
  return matchQuery({ queryKey: queryKeys.live }, query) || query.state.status === 'error';
}

function getAffectedKeys({ type, id }: ResourceChange): QueryKey[] {
  switch (type) {
    case 'request':
      return [queryKeys.request(id), queryKeys.requestLists, queryKeys.notifications];
    case 'rule_change':
      return [queryKeys.ruleChange(id), queryKeys.allRules, queryKeys.notifications];
    case 'notification':
      return [queryKeys.notifications];
    case 'couple':
    default:
      return [queryKeys.live];
  }
}
