import notifee, { EventType, type Event, type Notification } from 'react-native-notify-kit';

import type { Unsubscribe } from '../subscription';

type PressHandler = (url: string) => void;

export interface NotificationPressSource {
  onPress(handler: PressHandler): Unsubscribe;
}

/**
 * Merges the library's three reports of a tapped notification: foreground event, background event
 * and initial notification. Call it once, before rendering, as the background handler requires.
 */
export function createNotificationPressSource(): NotificationPressSource {
  const handlers = new Set<PressHandler>();
  // A tap that starts the app is reported twice, and before any session has subscribed.
  let lastNotificationId: string | undefined;
  let pendingUrl: string | null = null;

  function reportPress(notification: Notification | undefined): void {
    const url = notification?.data?.url;
    if (typeof url !== 'string' || notification?.id === lastNotificationId) {
      return;
    }
    lastNotificationId = notification?.id;
    pendingUrl = handlers.size === 0 ? url : null;
    handlers.forEach(handler => handler(url));
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  notifee.getInitialNotification().then(initial => reportPress(initial?.notification));

  return {
    onPress(handler) {
      handlers.add(handler);
      if (pendingUrl !== null) {
        handler(pendingUrl);
        pendingUrl = null;
      }
      return () => {
        handlers.delete(handler);
      };
    },
  };
}
