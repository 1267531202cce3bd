import type { Unsubscribe } from './subscription';

/** `inactive`: visible without focus, as in the app switcher or behind a system prompt. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppStateService {
  getStatus(): AppStatus;
  onStatusChange(handler: (status: AppStatus) => void): Unsubscribe;
  /** Keeps the app's content out of the system's app switcher. */
  setHiddenInAppSwitcher(isHidden: boolean): void;
}
