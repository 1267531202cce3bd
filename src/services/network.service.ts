import type { Unsubscribe } from './subscription';

export interface NetworkService {
  /** Calls `handler` with the current status, then with each change. */
  onStatusChange(handler: (isOnline: boolean) => void): Unsubscribe;
}
