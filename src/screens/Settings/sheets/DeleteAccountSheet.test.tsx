import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../../test/clock';
import { renderSettingsSheet } from '../../../../test/renderSettingsSheet';

beforeEach(startFakeClock);

const getConfirmButton = () => screen.getByRole('button', { name: 'Delete account' });

it('says what is erased and what stays', async () => {
  await renderSettingsSheet('Delete account');

  expect(screen.getByText(/^Your email address, name and photos are erased/)).toBeOnTheScreen();
  expect(screen.getByText(/partner’s History, under “Former partner”/)).toBeOnTheScreen();
});

it('returns to Welcome after deleting the account', async () => {
  const { api, user } = await renderSettingsSheet('Delete account');

  await user.press(getConfirmButton());

  expect(api.getCalls('DELETE /me')).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
});

it('keeps the account on Cancel', async () => {
  const { api, user } = await renderSettingsSheet('Delete account');

  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  expect(api.getCalls('DELETE /me')).toEqual([]);
});

it('shows a busy button while deleting', async () => {
  const { api, user } = await renderSettingsSheet('Delete account');
  api.holdResponses('DELETE /me');

  await user.press(getConfirmButton());

  expect(getConfirmButton()).toBeBusy();
});

it('disables Cancel once the deletion is sent', async () => {
  const { api, user } = await renderSettingsSheet('Delete account');
  api.holdResponses('DELETE /me');

  await user.press(getConfirmButton());

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

it('says that deleting needs a connection', async () => {
  const { device, user } = await renderSettingsSheet('Delete account');
  await device.setOnline(false);

  await user.press(getConfirmButton());

  expect(screen.getByRole('alert')).toHaveTextContent('You’re offline. This needs a connection.');
});
