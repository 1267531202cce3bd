import type { Credentials } from '../../src/libs/session/credentials';
import type { DeviceState } from '../device/deviceState';

/** Options for one start of the app. */
export interface LaunchOptions {
  /** A session to store on the device first. */
  credentials?: Credentials;
  /** The link that starts the app. */
  deepLink?: string;
  /** Changes to make to the device first. */
  deviceState?: Partial<DeviceState>;
}

export function buildPhoneUrl(deviceName: string, options?: LaunchOptions): string {
  const parameters = new URLSearchParams({ device: deviceName });
  if (options !== undefined) {
    parameters.set('launch', JSON.stringify(options));
  }
  return `/phone.html?${parameters}`;
}

export function parsePhoneUrl(url: string): LaunchOptions & { deviceName: string } {
  const { searchParams } = new URL(url);
  return {
    deviceName: searchParams.get('device') ?? 'phone',
    ...JSON.parse(searchParams.get('launch') ?? '{}'),
  };
}
