import type { NotificationType } from '../../types/api.generated';
import { usePendingLink } from '../hooks/usePendingLink';
import { useNotices } from '../queries/notifications';
import { eventAppearances, type StatusAppearance } from '../theme/statusAppearance';
import { getNotificationLink, useNotificationText } from './notificationContent';

const DEFAULT_APPEARANCE: StatusAppearance = { tone: 'neutral', icon: 'information-circle' };

const noticeAppearances: Partial<Record<NotificationType, StatusAppearance>> = {
  partner_joined: { tone: 'pending', icon: 'heart' },
  request_auto_approved: eventAppearances.auto_approved,
  request_approved: eventAppearances.approved,
  request_approved_with_conditions: eventAppearances.approved_with_conditions,
  request_bought: eventAppearances.bought,
  request_commented: eventAppearances.commented,
  request_reminded: eventAppearances.reminded,
  compromise_accepted: eventAppearances.compromise_accepted,
  compromise_rejected: eventAppearances.compromise_rejected,
  pause_ended: eventAppearances.resumed,
  rule_change_confirmed: eventAppearances.approved,
};

export interface NoticeItem extends StatusAppearance {
  id: string;
  coupleId: string;
  text: string;
  open(): void;
  dismiss(): void;
}

/** Returns the unread notifications, newest first, as the `Notice` component shows them. */
export function useNoticeItems(): NoticeItem[] {
  const { data: notifications = [], dismissNotices } = useNotices();
  const { getNoticeText } = useNotificationText();
  const { openLink } = usePendingLink();

  return notifications.map(notification => {
    const { id, type, coupleId, requestId, ruleChangeId } = notification;
    const dismiss = (): void => dismissNotices([id]);
    const hasResource = requestId !== null || ruleChangeId !== null;
    return {
      ...(noticeAppearances[type] ?? DEFAULT_APPEARANCE),
      id,
      coupleId,
      text: getNoticeText(notification),
      open: hasResource ? () => openLink(getNotificationLink(notification)) : dismiss,
      dismiss,
    };
  });
}
