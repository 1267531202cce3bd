import { expect, type Locator, type Page } from '@playwright/test';
import type { Device } from '../../dev/device/Device';
import type { DeviceState } from '../../dev/device/deviceState';
import { buildPhoneUrl, type LaunchOptions } from '../../dev/phone/phoneUrl';
import { findAccessibilityViolations } from './accessibility';
import { NetworkFaults } from './NetworkFaults';
import { SAMPLE_PHOTO_PATH } from './samplePhoto';

// A global of the phone page, available inside `page.evaluate`.
declare const device: Device;

// React Navigation keeps covered screens mounted and marks them with aria-hidden.
const TOP_SCREEN_SELECTOR = ':not([aria-hidden="true"] *):visible';

/** A simulated phone that runs the app in its own browser context. */
export class Phone {
  readonly faults: NetworkFaults;

  constructor(readonly page: Page) {
    this.faults = new NetworkFaults(page);
  }

  getByRole(...[role, options]: Parameters<Page['getByRole']>): Locator {
    return this.page.getByRole(role, { exact: true, ...options });
  }

  getByText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).and(this.page.locator(TOP_SCREEN_SELECTOR));
  }

  getByLabel(label: string | RegExp): Locator {
    return this.page.getByLabel(label, { exact: true }).and(this.page.locator(TOP_SCREEN_SELECTOR));
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getByRole('button', { name }).click();
  }

  async fillField(name: string | RegExp, text: string): Promise<void> {
    await this.getByRole('textbox', { name }).fill(text);
  }

  /** Presses `button`, which opens the image picker, and picks the file at `imagePath`. */
  async pickImage(button: Locator, imagePath = SAMPLE_PHOTO_PATH): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      button.click(),
    ]);
    await fileChooser.setFiles(imagePath);
  }

  /** Kills the app if it runs, starts it and waits for its splash screen to go. */
  async restartApp(options?: LaunchOptions): Promise<void> {
    await this.page.goto(buildPhoneUrl('phone', options));
    await expect(this.page.locator('#splash-screen')).toBeHidden();
  }

  async closeApp(): Promise<void> {
    await this.page.goto('about:blank');
  }

  goOffline(): Promise<void> {
    return this.updateDevice({ isOnline: false });
  }

  goOnline(): Promise<void> {
    return this.updateDevice({ isOnline: true });
  }

  moveToBackground(): Promise<void> {
    return this.updateDevice({ appStatus: 'background' });
  }

  moveToForeground(): Promise<void> {
    return this.updateDevice({ appStatus: 'active' });
  }

  /** Opens `deepLink` in the running app. `restartApp({ deepLink })` opens it from a cold start. */
  openDeepLink(deepLink: string): Promise<void> {
    return this.page.evaluate(url => device.openDeepLink(url), deepLink);
  }

  /** Waits for a local notification, then presses the newest one. */
  async pressNotification(): Promise<void> {
    const newest = await this.page.waitForFunction(() => device.getState().notifications[0]);
    await newest.evaluate(notification => notification && device.pressNotification(notification));
  }

  updateDevice(changes: Partial<DeviceState>): Promise<void> {
    return this.page.evaluate(state => device.updateState(state), changes);
  }

  async getDeviceValue<Key extends keyof DeviceState>(key: Key): Promise<DeviceState[Key]> {
    const state = await this.page.evaluate(() => device.getState());
    return state[key];
  }

  /** Starts a retrying assertion: `await phone.expectDevice('clipboardText').toBe('K7M4QX')`. */
  expectDevice(key: keyof DeviceState) {
    return expect.poll(() => this.getDeviceValue(key), `${key} of the device`);
  }

  async expectAccessible(): Promise<void> {
    expect(await findAccessibilityViolations(this.page)).toEqual([]);
  }
}
