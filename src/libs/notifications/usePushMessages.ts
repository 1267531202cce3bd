import { noop } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PushMessage } from '../../types/api.generated';
import { useAppLock } from '../hooks/useAppLock';
import { usePendingLink } from '../hooks/usePendingLink';
import { useSession } from '../hooks/useSession';
import { useToast } from '../hooks/useToast';
import { getNotificationLink, useNotificationText } from './notificationContent';

/** Shows each push message as a toast or a local notification, either of which opens its link. */
export function usePushMessages(): void {
  const { t } = useTranslation('notifications');
  const { http, push } = useSession();
  const { isContentVisible } = useAppLock();
  const { openLink } = usePendingLink();
  const { showToast } = useToast();
  const { getPushText } = useNotificationText();
  const [shownIds] = useState(() => new Set<string>());

  /** Returns whether the user could be shown `message`. */
  async function showMessage(message: PushMessage): Promise<boolean> {
    const body = getPushText(message);
    const url = getNotificationLink(message);
    if (isContentVisible) {
      showToast({ message: body, onPress: () => openLink(url) });
      return true;
    }
    if ((await push.permission()) !== 'granted') {
      return false;
    }
    await push.showNotification({ id: message.id, title: t('title'), body, url });
    return true;
  }

  const onMessage = useEffectEvent(async (message: PushMessage) => {
    const isShown = shownIds.has(message.id) || (await showMessage(message));
    if (isShown) {
      shownIds.add(message.id);
      await http.post('/notifications/delivered', { ids: [message.id] });
    }
  });

  // The server emails a message that stays unacknowledged, so a failure here loses nothing.
  useEffect(() => push.onMessage(message => onMessage(message).catch(noop)), [push]);

  useEffect(() => push.onNotificationPress(openLink), [push, openLink]);
}
