import type { Notification, PushMessage } from '../../src/types/api.generated';
import { COUPLE_ID, CREATED_AT, SAM } from './accounts';

export function buildPushMessage(overrides: Partial<PushMessage> = {}): PushMessage {
  return {
    id: 'notification-1',
    type: 'request_approved',
    requestId: 'request-1',
    ruleChangeId: null,
    actorName: SAM.displayName,
    ...overrides,
  };
}

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    ...buildPushMessage(),
    coupleId: COUPLE_ID,
    requestTitle: 'Wireless headphones',
    createdAt: CREATED_AT,
    ...overrides,
  };
}
