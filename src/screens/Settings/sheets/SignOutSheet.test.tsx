import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../../test/clock';
import { renderSettingsSheet } from '../../../../test/renderSettingsSheet';
import { storeUnsentRequest } from '../../../../test/storeUnsentRequest';

beforeEach(startFakeClock);

it('says what happens to the data', async () => {
  await renderSettingsSheet('Sign out');

  expect(screen.getByText(/^Your couple and your History stay in your account/)).toBeOnTheScreen();
});

it('revokes the session', async () => {
  const { api, user } = await renderSettingsSheet('Sign out');

  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(api.getCalls('DELETE /auth/session')).toMatchObject([{ token: 'token-alex' }]);
});

it.each([true, false])('returns to Welcome when isOnline is %s', async isOnline => {
  const { device, user } = await renderSettingsSheet('Sign out');
  await device.setOnline(isOnline);

  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(screen.getByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
});

it('stays signed in on Cancel', async () => {
  const { user } = await renderSettingsSheet('Sign out');

  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('warns about an unsent action', async () => {
  await renderSettingsSheet('Sign out', { prepare: storeUnsentRequest });

  expect(screen.getByRole('alert')).toHaveTextContent(
    '1 change hasn’t been sent yet. Signing out discards it.',
  );
});

it('discards the unsent action on "Sign out anyway"', async () => {
  const { device, user } = await renderSettingsSheet('Sign out', { prepare: storeUnsentRequest });

  await user.press(screen.getByRole('button', { name: 'Sign out anyway' }));

  expect(device.storedItems.has('users/alex/queue')).toBe(false);
});
