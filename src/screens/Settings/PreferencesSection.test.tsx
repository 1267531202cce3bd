import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../test/clock';
import { buildMe, buildUser } from '../../../test/factories/accounts';
import { failStorageWrites } from '../../../test/fakes/fakeStorage';
import { renderScreen } from '../../../test/renderScreen';
import { SettingsScreen } from './SettingsScreen';

beforeEach(startFakeClock);

describe('notifications', () => {
  const getSwitch = () => screen.getByRole('switch', { name: 'Notifications' });

  it('are turned off', async () => {
    const { api, user } = await renderScreen(SettingsScreen);

    await user.press(getSwitch());

    expect(api.getBodies('PATCH /me')).toEqual([{ notificationsEnabled: false }]);
    expect(getSwitch()).not.toBeChecked();
  });

  it('are turned on', async () => {
    const me = buildMe({ user: buildUser({ notificationsEnabled: false }) });
    const { api, user } = await renderScreen(SettingsScreen, { me });

    await user.press(getSwitch());

    expect(api.getBodies('PATCH /me')).toEqual([{ notificationsEnabled: true }]);
    expect(getSwitch()).toBeChecked();
  });

  it('cannot be changed while saving', async () => {
    const { api, user } = await renderScreen(SettingsScreen);
    api.holdResponses('PATCH /me');

    await user.press(getSwitch());

    expect(getSwitch()).toBeDisabled();
  });

  it('stay on when saving fails', async () => {
    const { device, user } = await renderScreen(SettingsScreen);
    await device.setOnline(false);

    await user.press(getSwitch());

    expect(screen.getByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
    expect(getSwitch()).toBeChecked();
  });
});

describe('app lock', () => {
  const getSwitch = () => screen.getByRole('switch', { name: 'App lock' });

  it.each([
    ['face_id', 'Ask for Face ID when the app opens'],
    ['touch_id', 'Ask for Touch ID when the app opens'],
    ['biometrics', 'Ask for your fingerprint or face when the app opens'],
    ['passcode', 'Ask for your passcode when the app opens'],
    ['none', 'Set a screen lock on this phone first'],
  ] as const)('describes the unlock method %s', async (unlockMethod, expected) => {
    await renderScreen(SettingsScreen, { device: { unlockMethod } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('is disabled on a phone without a screen lock', async () => {
    await renderScreen(SettingsScreen, { device: { unlockMethod: 'none' } });

    expect(getSwitch()).toBeDisabled();
  });

  it('is enabled when the user returns from setting a screen lock', async () => {
    const { device } = await renderScreen(SettingsScreen, { device: { unlockMethod: 'none' } });
    await device.setAppStatus('background');
    device.state.unlockMethod = 'passcode';

    await device.setAppStatus('active');

    expect(getSwitch()).toBeEnabled();
  });

  it('is turned on after a successful prompt', async () => {
    const { user } = await renderScreen(SettingsScreen);

    await user.press(getSwitch());

    expect(getSwitch()).toBeChecked();
  });

  it('is turned off after a successful prompt', async () => {
    const { user } = await renderScreen(SettingsScreen, { isAppLockEnabled: true });

    await user.press(getSwitch());

    expect(getSwitch()).not.toBeChecked();
  });

  it('stays on after a cancelled prompt', async () => {
    const { device, user } = await renderScreen(SettingsScreen, { isAppLockEnabled: true });
    device.state.authenticationResult = 'cancelled';

    await user.press(getSwitch());

    expect(getSwitch()).toBeChecked();
  });

  it('stays off after a failed prompt', async () => {
    const { user } = await renderScreen(SettingsScreen, {
      device: { authenticationResult: 'failed' },
    });

    await user.press(getSwitch());

    expect(screen.getByText('We couldn’t confirm it’s you, so nothing changed.')).toBeOnTheScreen();
    expect(getSwitch()).not.toBeChecked();
  });

  it('stays off when the setting cannot be stored', async () => {
    const { services, user } = await renderScreen(SettingsScreen);
    failStorageWrites(services);

    await user.press(getSwitch());

    expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
    expect(getSwitch()).not.toBeChecked();
  });
});
