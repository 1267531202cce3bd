import type { PushMessage } from '../types/api.generated';
import type { Unsubscribe } from './subscription';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

type PushMessageHandler = (message: PushMessage) => void;

/** The session's connection to the server, on which push messages arrive. */
export interface PushMessageSource {
  onPushMessage(handler: PushMessageHandler): Unsubscribe;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The `twoyes://` link that a tap on the notification opens. */
  url: string;
}

export interface PushService {
  /** Returns the token by which the server addresses this installation. */
  register(): Promise<string>;
  onMessage(handler: PushMessageHandler): Unsubscribe;
  permission(): Promise<PushPermission>;
  /** Shows the system's permission prompt. */
  requestPermission(): Promise<PushPermission>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Reports the `url` of each tapped notification, including the one that started the app. */
  onNotificationPress(handler: (url: string) => void): Unsubscribe;
  clearNotifications(): Promise<void>;
}
