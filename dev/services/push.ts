import type { PushMessageSource, PushService } from '../../src/services/push.service';
import type { Device } from '../device/Device';

export function createPushService(device: Device, source: PushMessageSource): PushService {
  return {
    onMessage: handler => source.onPushMessage(handler),
    onNotificationPress: handler => device.onUrl('notification', handler),
    permission: async () => device.getState().notificationPermission,
    clearNotifications: async () => device.updateState({ notifications: [] }),
    async register() {
      const pushToken = device.getState().pushToken ?? crypto.randomUUID();
      device.updateState({ pushToken });
      return pushToken;
    },
    async requestPermission() {
      if (device.getState().notificationPermission === 'undetermined') {
        device.updateState({ notificationPermission: 'granted' });
      }
      return device.getState().notificationPermission;
    },
    async showNotification(notification) {
      const { notificationPermission, notifications } = device.getState();
      if (notificationPermission === 'granted') {
        const otherNotifications = notifications.filter(({ id }) => id !== notification.id);
        device.updateState({ notifications: [notification, ...otherNotifications] });
      }
    },
  };
}
