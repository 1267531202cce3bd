import type { Page } from '@playwright/test';
import type { LaunchOptions } from '../../dev/phone/phoneUrl';
import type { ApiUser } from './ApiUser';
import type { Phone } from './Phone';

/** Restarts the app on a clock that runs from `time`, and that `page.clock` can advance. */
export async function restartAppAt(
  phone: Phone,
  time: Date,
  options?: LaunchOptions,
): Promise<void> {
  await phone.closeApp();
  await phone.page.clock.install({ time });
  await phone.restartApp(options);
}

/** Moves the app to the background and back. */
export async function resumeApp(phone: Phone): Promise<void> {
  await phone.moveToBackground();
  await phone.moveToForeground();
}

/** Waits until the phone's storage contains all `texts`. The app writes its cache with a delay. */
export async function waitUntilStored(phone: Phone, texts: string[]): Promise<void> {
  await phone.page.waitForFunction(expectedTexts => {
    const storedText = Object.values(localStorage).join();
    return expectedTexts.every(text => storedText.includes(text));
  }, texts);
}

function waitForSocketConnection(page: Page): Promise<void> {
  // Engine.IO's MESSAGE type, followed by Socket.IO's CONNECT type.
  const connectPacketPrefix = '40';
  return new Promise(resolve => {
    page.on('websocket', socket => {
      socket.on('framereceived', ({ payload }) => {
        if (payload.toString().startsWith(connectPacketPrefix)) {
          resolve();
        }
      });
    });
  });
}

/** Restarts the app as `user`, and waits until a push message can reach it. */
export async function restartAppAndWaitForPush(phone: Phone, user: ApiUser): Promise<void> {
  await Promise.all([
    waitForSocketConnection(phone.page),
    phone.page.waitForResponse('/api/me/push-token'),
    phone.restartApp({ credentials: user.credentials }),
  ]);
}
