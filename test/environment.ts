import { focusManager, notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, cleanup } from '@testing-library/react-native';

import { saveCredentials } from '../src/libs/session/credentials';
import { createFakeDevice, type DeviceState } from './fakes/fakeDevice';
import { createFakeServer, type ServerData } from './fakes/fakeServer';

export interface EnvironmentOptions extends Partial<ServerData> {
  device?: Partial<DeviceState>;
  /** Defaults to true, as the user of `me`. */
  isSignedIn?: boolean;
  isAppLockEnabled?: boolean;
  /** Runs before the app starts, for example to make a route fail. */
  prepare?(environment: Environment): unknown;
}

export type Environment = ReturnType<typeof createFakeDevice> & {
  api: ReturnType<typeof createFakeServer>['api'];
  serverData: ServerData;
};

/** Creates a fake device and a fake server. Both outlive a restart of the app. */
export async function createEnvironment({
  device: deviceState = {},
  isSignedIn = true,
  isAppLockEnabled = false,
  prepare,
  ...initialData
}: EnvironmentOptions = {}): Promise<Environment> {
  const { api, data: serverData } = createFakeServer(initialData);
  const { device, services } = createFakeDevice(api.adapter, deviceState);
  const userId = serverData.me.user.id;

  if (isSignedIn) {
    await saveCredentials(services, { token: `token-${userId}`, userId });
  }
  if (isAppLockEnabled) {
    device.storedItems.set(`users/${userId}/appLock`, '{"version":1,"isEnabled":true}');
  }

  const environment = { api, device, serverData, services };
  await prepare?.(environment);
  return environment;
}

/** Runs the work that waits for no timer. The fakes respond without one. */
export function flushPromises(): Promise<void> {
  return act(async () => {});
}

/** Needs `jest.useFakeTimers()`. */
export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

// By default TanStack Query notifies React from a timer, which would fire outside `act`.
notifyManager.setScheduler(callback => Promise.resolve().then(callback));

// Its retry and garbage collection timers would outlive their test, and keep Jest from exiting.
const timers = new Set<ReturnType<typeof setTimeout>>();

timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    timers.add(timer);
    return timer;
  },
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: timer => clearInterval(timer),
});

afterEach(() => {
  cleanup();
  timers.forEach(timer => clearTimeout(timer));
  timers.clear();
  focusManager.setFocused(undefined);
});
