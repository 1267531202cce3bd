import { expect } from '@playwright/test';
import type { Phone } from './Phone';

/** Opens Settings, presses the action with `label` and confirms it in its sheet. */
export async function confirmSettingsAction(
  phone: Phone,
  label: 'Sign out' | 'Leave couple' | 'Delete account',
): Promise<void> {
  await phone.pressButton('Settings');
  await phone.pressButton(label);
  await phone.getByRole('dialog').getByRole('button', { name: label }).click();
}

/** Starts and ends on Home. */
export async function enableAppLock(phone: Phone): Promise<void> {
  const appLockSwitch = phone.getByRole('switch', { name: 'App lock' });
  await phone.pressButton('Settings');
  await appLockSwitch.click();
  await expect(appLockSwitch).toBeChecked();
  await phone.pressButton('Back');
}
