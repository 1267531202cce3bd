import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { sampleRequests, setLongestName } from '../support/sceneData';

const sheets = [
  { name: 'edit-name', button: 'Edit your name' },
  { name: 'appearance', button: 'Appearance, System' },
  { name: 'leave-couple', button: 'Leave couple' },
  { name: 'delete-account', button: 'Delete account' },
  { name: 'sign-out', button: 'Sign out' },
];

test('Settings and its sheets', async ({ alex, sam, openPhone }) => {
  const phone = await openPhone(alex);
  await phone.pressButton('Settings');
  await captureScreen(phone, 'settings', 'You and Sam');
  for (const { name, button } of sheets) {
    await phone.pressButton(button);
    await captureScreen(phone, name, phone.getByRole('dialog'));
    await phone.pressButton('Close');
  }
  await setLongestName(sam);
  const partnerPhone = await openPhone(sam);
  await partnerPhone.pressButton('Settings');
  await partnerPhone.goOffline();
  await captureScreen(partnerPhone, 'longest-offline', /need a connection/);
});

test('the lock screen', async ({ alex, openPhone }) => {
  const phone = await openPhone(alex);
  await phone.pressButton('Settings');
  await phone.getByRole('switch', { name: 'App lock' }).click();
  await phone.expectDevice('isHiddenInAppSwitcher').toBe(true);
  await phone.restartApp({ deviceState: { authenticationResult: 'cancelled' } });
  await captureScreen(phone, 'lock', 'Twoyes is locked');
});

test('a dissolved couple', async ({ alex, sam, openPhone }) => {
  await alex.transitionRequest(await sam.createRequest(sampleRequests.headphones), 'approve');
  await alex.createRequest(sampleRequests.trip);
  await sam.api.DELETE('/me');
  const phone = await openPhone(alex);
  await captureScreen(phone, 'dissolved', /left your couple/);
  await phone.pressButton('Settings');
  await captureScreen(phone, 'settings-unpaired', 'Preferences');
  await phone.pressButton('History with Former partner');
  await captureScreen(phone, 'past-history', 'Wireless headphones');
  await phone.pressButton(/^Wireless headphones/);
  await captureScreen(phone, 'past-request', /^Former partner asked/);
});
