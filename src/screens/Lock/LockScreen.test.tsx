import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../test/clock';
import type { EnvironmentOptions } from '../../../test/environment';
import { renderApp } from '../../../test/renderApp';
import { storeUnsentRequest } from '../../../test/storeUnsentRequest';
import { submitSignInForms } from '../../../test/submitSignInForms';

beforeEach(startFakeClock);

function renderLockedApp(options?: EnvironmentOptions) {
  return renderApp({
    isAppLockEnabled: true,
    device: { authenticationResult: 'cancelled' },
    ...options,
  });
}

it('opens the app after a successful prompt', async () => {
  const { device, user } = await renderLockedApp();
  device.state.authenticationResult = 'success';

  await user.press(screen.getByRole('button', { name: 'Unlock' }));

  expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

it.each(['failed', 'cancelled'] as const)('stays locked after a %s prompt', async result => {
  const { device, user } = await renderLockedApp();
  device.state.authenticationResult = result;

  await user.press(screen.getByRole('button', { name: 'Unlock' }));

  expect(screen.getByRole('heading')).toHaveTextContent('Twoyes is locked');
});

it('signs out without unlocking', async () => {
  const { user } = await renderLockedApp();

  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(screen.getByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
});

it('is locked again after signing out and in', async () => {
  const { user } = await renderLockedApp();
  await user.press(screen.getByRole('button', { name: 'Sign out' }));
  await user.press(screen.getByRole('button', { name: 'Continue with email' }));

  await submitSignInForms(user);

  expect(await screen.findByRole('heading', { name: 'Twoyes is locked' })).toBeOnTheScreen();
});

it('warns before a sign-out discards an unsent action', async () => {
  const { user } = await renderLockedApp({ prepare: storeUnsentRequest });

  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(screen.getByRole('alert')).toHaveTextContent(
    '1 change hasn’t been sent yet. Signing out discards it.',
  );
});

it('signs out once the warning is confirmed', async () => {
  const { user } = await renderLockedApp({ prepare: storeUnsentRequest });
  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  await user.press(screen.getByRole('button', { name: 'Sign out anyway' }));

  expect(screen.getByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
});
