import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import notifee, { AndroidImportance, AuthorizationStatus } from 'react-native-notify-kit';
import { v4 as generateUuid } from 'uuid';

import { displayName, notificationColor } from '../../../app.json';
import type { KeyValueStorageService } from '../keyValueStorage.service';
import type { PushMessageSource, PushPermission, PushService } from '../push.service';
import type { NotificationPressSource } from './notificationPresses';

const PUSH_TOKEN_KEY = 'pushToken';

const ANDROID_CHANNEL = {
  id: 'decisions',
  name: displayName,
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

const PUSH_PERMISSIONS: Record<AuthorizationStatus, PushPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

interface PushServiceDependencies {
  messageSource: PushMessageSource;
  pressSource: NotificationPressSource;
  keyValueStorage: KeyValueStorageService;
}

/** The library renders `text` as HTML on Android, and `text` may contain a partner's name. */
function escapeNotificationText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

/** Receives messages on the server's socket and shows local notifications, without a push vendor. */
export function createPushService({
  messageSource,
  pressSource,
  keyValueStorage,
}: PushServiceDependencies): PushService {
  return {
    async register() {
      const storedToken = await keyValueStorage.getItem(PUSH_TOKEN_KEY);
      if (storedToken !== null) {
        return storedToken;
      }
      const token = generateUuid();
      await keyValueStorage.setItem(PUSH_TOKEN_KEY, token);
      return token;
    },

    onMessage: handler => messageSource.onPushMessage(handler),

    async permission() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return PUSH_PERMISSIONS[authorizationStatus];
    },

    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return PUSH_PERMISSIONS[authorizationStatus];
    },

    async showNotification({ id, title, body, url }) {
      await notifee.createChannel(ANDROID_CHANNEL);
      await notifee.displayNotification({
        id,
        title: escapeNotificationText(title),
        body: escapeNotificationText(body),
        data: { url },
        android: {
          channelId: ANDROID_CHANNEL.id,
          smallIcon: 'ic_notification',
          color: notificationColor,
        },
        ios: { sound: 'default' },
      });
    },

    onNotificationPress: handler => pressSource.onPress(handler),
    clearNotifications: () => notifee.cancelDisplayedNotifications(),
  };
}
