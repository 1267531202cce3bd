import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { PurchaseRequestDetail, Rules } from '../../types/api.generated';
import { queryKeys } from '../cache/queryKeys';
import { useSession } from '../hooks/useSession';
import { buildUnsentRequest } from './displayedRequest';
import type { QueuedAction } from './queueStore';

/** Returns the actions that the server has not confirmed, oldest first. */
export function useQueuedActions(): QueuedAction[] {
  return useStore(useSession().stores.queue, state => state.actions);
}

/** Returns the queued new requests, newest first. */
export function useUnsentRequests(): PurchaseRequestDetail[] {
  const { queryClient, userId } = useSession();
  const actions = useQueuedActions();

  return useMemo(
    () =>
      actions
        .filter(action => action.type === 'create')
        .map(action => {
          const rules = queryClient.getQueryData<Rules>(queryKeys.rules(action.coupleId));
          return buildUnsentRequest(action, userId, rules?.categories ?? []);
        })
        .reverse(),
    [actions, queryClient, userId],
  );
}
