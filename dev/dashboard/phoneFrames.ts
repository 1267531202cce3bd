import { Device } from '../device/Device';
import { buildPhoneUrl, type LaunchOptions } from '../phone/phoneUrl';

export const DEVICES = [new Device('Phone 1'), new Device('Phone 2')] as const;

/** Navigates the frame that has the name of `device`. */
export function restartApp(device: Device, options?: LaunchOptions): void {
  window.open(buildPhoneUrl(device.name, options), device.name);
}
