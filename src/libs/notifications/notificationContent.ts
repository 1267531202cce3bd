import { useTranslation } from 'react-i18next';

import type { Notification, PushMessage } from '../../types/api.generated';

interface NotificationText {
  /** For the lock screen, so it names no title, amount or note. */
  getPushText(message: PushMessage): string;
  /** For a notice inside the app. */
  getNoticeText(notification: Notification): string;
}

export function useNotificationText(): NotificationText {
  const { t } = useTranslation('notifications');

  // A newer server may send a type that has no text here.
  return {
    getPushText: ({ type, actorName }) =>
      t([`push.${type}`, 'unknownType'], { name: actorName ?? t('unknownActor') }),
    getNoticeText: ({ type, actorName, requestTitle }) =>
      t([`notice.${type}`, 'unknownType'], {
        name: actorName ?? t('unknownActor'),
        title: requestTitle,
      }),
  };
}

export function getNotificationLink({
  requestId,
  ruleChangeId,
}: Pick<PushMessage, 'requestId' | 'ruleChangeId'>): string {
  if (requestId !== null) {
    return `twoyes://requests/${requestId}`;
  }
  return ruleChangeId === null ? 'twoyes://home' : `twoyes://rule-changes/${ruleChangeId}`;
}
