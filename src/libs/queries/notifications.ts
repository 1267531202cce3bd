import { useIsFocused } from '@react-navigation/native';
import { noop, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Notification, NotificationList, NotificationType } from '../../types/api.generated';
import { queryKeys } from '../cache/queryKeys';
import { useAppLock } from '../hooks/useAppLock';
import { useSession } from '../hooks/useSession';
import type { Session } from '../session/session';
import type { QueryState } from './queryState';

/** Well above the 50 unread notifications that the server returns. */
const MAX_STORED_READ_IDS = 200;

/** Home lists the open request or rule change itself, so these need no notice as well. */
const TYPES_WITHOUT_NOTICE: NotificationType[] = [
  'request_created',
  'compromise_proposed',
  'request_paused',
  'rule_change_proposed',
];

interface NoticesState extends QueryState<Notification[]> {
  dismissNotices(ids: string[]): void;
}

/** Returns the unread notifications that Home shows as notices, newest first. */
export function useNotices(): NoticesState {
  const session = useSession();
  const { data: notifications, error, refetch } = useNotificationsQuery();
  const readIds = useStore(session.stores.readNotifications, state => state.ids);

  const data = useMemo(
    () =>
      notifications?.filter(
        ({ id, type }) => !readIds.includes(id) && !TYPES_WITHOUT_NOTICE.includes(type),
      ),
    [notifications, readIds],
  );

  return { data, error, refetch, dismissNotices: ids => markRead(session, ids) };
}

/**
 * Marks the notifications of a request or rule change as read while its screen is visible.
 * `resourceId` is undefined until the resource has loaded.
 */
export function useMarkResourceRead(resourceId: string | undefined): void {
  const session = useSession();
  const { data: notifications } = useNotificationsQuery();
  const isFocused = useIsFocused();
  const { isContentVisible } = useAppLock();

  useEffect(() => {
    if (resourceId && notifications && isFocused && isContentVisible) {
      markResourceRead(session, resourceId);
    }
  }, [session, resourceId, notifications, isFocused, isContentVisible]);
}

export function markResourceRead(session: Session, resourceId: string): void {
  const notifications = session.queryClient.getQueryData<Notification[]>(queryKeys.notifications);
  const ids = (notifications ?? [])
    .filter(({ requestId, ruleChangeId }) => (requestId ?? ruleChangeId) === resourceId)
    .map(notification => notification.id);
  markRead(session, ids);
}

/** The ids are stored on the device, so that a notice stays dismissed without a connection. */
function markRead(session: Session, ids: string[]): void {
  const store = session.stores.readNotifications;
  const newIds = ids.filter(id => !store.getState().ids.includes(id));
  if (newIds.length === 0) {
    return;
  }
  store
    .updateState(state => ({ ids: [...state.ids, ...newIds].slice(-MAX_STORED_READ_IDS) }))
    .catch(noop);
  reportRead(session, newIds);
}

/** A failed report is repeated by the next fetch, which still lists those notifications. */
function reportRead({ http }: Session, ids: string[]): void {
  http.post('/notifications/read', { ids }).catch(noop);
}

function useNotificationsQuery(): QueryState<Notification[]> {
  const session = useSession();
  return useQuery({
    queryKey: queryKeys.notifications,
    queryFn: () => fetchNotifications(session),
  });
}

async function fetchNotifications(session: Session): Promise<Notification[]> {
  const { items } = (await session.http.get<NotificationList>('/notifications')).data;
  const readIds = session.stores.readNotifications.getState().ids;
  const unreportedIds = items.map(({ id }) => id).filter(id => readIds.includes(id));
  if (unreportedIds.length > 0) {
    reportRead(session, unreportedIds);
  }
  return items;
}
