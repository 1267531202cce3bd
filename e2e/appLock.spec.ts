import { resumeApp } from './support/deviceSteps';
import { test as base, expect } from './support/fixtures';
import { getHeading } from './support/navigationSteps';
import type { Phone } from './support/Phone';
import { enableAppLock } from './support/settingsSteps';
import { signInThroughUi } from './support/signInThroughUi';

const test = base.extend<{ phone: Phone }>({
  /** Alex's phone on Home, unlocked, with the app lock on. Every further prompt fails. */
  phone: async ({ alex, openPhone }, provide) => {
    const phone = await openPhone(alex);
    await enableAppLock(phone);
    await phone.updateDevice({ authenticationResult: 'failed' });
    await provide(phone);
  },
});

async function expectLocked(phone: Phone) {
  await expect(phone.getByRole('heading')).toHaveText(['Twoyes is locked']);
}

test('a cold start is locked', async ({ phone }) => {
  await phone.restartApp();

  await expectLocked(phone);
});

test('the app switcher shows no content', async ({ phone }) => {
  await expect(getHeading(phone, 'Home')).toBeVisible();

  await phone.updateDevice({ appStatus: 'inactive' });

  await expect(getHeading(phone, 'Home')).toBeHidden();
  await phone.expectDevice('isHiddenInAppSwitcher').toBe(true);
});

test('the app is still locked when it is resumed twice after a failed prompt', async ({
  phone,
}) => {
  await resumeApp(phone);
  await phone.expectDevice('authenticationPromptCount').toBe(2);

  await resumeApp(phone);
  await resumeApp(phone);

  await expectLocked(phone);
});

test('unlocking returns to the form with its typed text', async ({ phone }) => {
  await phone.pressButton('Agree on a limit');
  await phone.fillField('New limit (USD)', '50');
  await resumeApp(phone);
  await phone.expectDevice('authenticationPromptCount').toBe(2);
  await phone.updateDevice({ authenticationResult: 'success' });

  await phone.pressButton('Unlock');

  await expect(phone.getByLabel('New limit (USD)')).toHaveValue('50');
});

test('signing out and in again does not remove the lock', async ({ alex, phone, server }) => {
  await resumeApp(phone);
  await phone.pressButton('Sign out');

  await signInThroughUi(phone, server, alex.email);

  await expectLocked(phone);
});

test('the lock lapses when the device has no screen lock', async ({ phone }) => {
  await phone.restartApp({ deviceState: { authenticationResult: 'no_screen_lock' } });

  await phone.pressButton('Settings');
  await expect(phone.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
});
