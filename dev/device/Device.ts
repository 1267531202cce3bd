import type { LocalNotification } from '../../src/services/push.service';
import type { Unsubscribe } from '../../src/services/subscription';
import { INITIAL_DEVICE_STATE, type DeviceState } from './deviceState';

type UrlSource = 'link' | 'notification';

/**
 * The operating system of a simulated phone. Its state is in localStorage, so it survives a reload
 * and is shared by all instances with the same `name`, in the phone's frame and in the dashboard.
 */
export class Device {
  private readonly stateChanges = new EventTarget();
  private readonly stateKey: string;

  constructor(readonly name: string) {
    this.stateKey = `${name}:state`;
  }

  getState(): DeviceState {
    const storedState = localStorage.getItem(this.stateKey) ?? '{}';
    return { ...INITIAL_DEVICE_STATE, ...JSON.parse(storedState) };
  }

  updateState(changes: Partial<DeviceState>): void {
    localStorage.setItem(this.stateKey, JSON.stringify({ ...this.getState(), ...changes }));
    // The browser sends `storage` events only to other frames.
    this.stateChanges.dispatchEvent(new Event('change'));
  }

  onStateChange(handler: () => void): Unsubscribe {
    const subscription = new AbortController();
    this.stateChanges.addEventListener('change', handler, { signal: subscription.signal });
    window.addEventListener('storage', handler, { signal: subscription.signal });
    return () => subscription.abort();
  }

  onValueChange<Key extends 'appStatus' | 'isOnline'>(
    key: Key,
    handler: (value: DeviceState[Key]) => void,
  ): Unsubscribe {
    let previousValue = this.getState()[key];
    return this.onStateChange(() => {
      const value = this.getState()[key];
      if (value !== previousValue) {
        previousValue = value;
        handler(value);
      }
    });
  }

  openDeepLink(url: string): void {
    this.sendUrl('link', url);
  }

  pressNotification({ id, url }: LocalNotification): void {
    const { notifications } = this.getState();
    this.updateState({ notifications: notifications.filter(other => other.id !== id) });
    this.sendUrl('notification', url);
  }

  onUrl(source: UrlSource, handler: (url: string) => void): Unsubscribe {
    const channel = this.openChannel(source);
    channel.onmessage = event => handler(event.data);
    return () => channel.close();
  }

  private sendUrl(source: UrlSource, url: string): void {
    this.updateState({ appStatus: 'active' });
    const channel = this.openChannel(source);
    channel.postMessage(url);
    channel.close();
  }

  private openChannel(source: UrlSource): BroadcastChannel {
    return new BroadcastChannel(`${this.name}:${source}`);
  }
}
