import type { Unsubscribe } from './subscription';

export interface LinkingService {
  /** Returns the link that started the app, or null. */
  getInitialUrl(): Promise<string | null>;
  onUrl(handler: (url: string) => void): Unsubscribe;
  /** Opens `url` in the device's browser. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
