import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../../test/clock';
import { buildMe, buildPairingCouple } from '../../../../test/factories/accounts';
import { renderSettingsSheet } from '../../../../test/renderSettingsSheet';

beforeEach(startFakeClock);

const getConfirmButton = () => screen.getByRole('button', { name: 'Leave couple' });

it('says what happens to the data', async () => {
  await renderSettingsSheet('Leave couple');

  expect(screen.getByText('Open requests and rule changes are withdrawn.')).toBeOnTheScreen();
  expect(screen.getByText(/^You and Sam can both still read your History/)).toBeOnTheScreen();
});

it('mentions only the invite code before the partner joins', async () => {
  await renderSettingsSheet('Leave couple', { me: buildMe({ couple: buildPairingCouple() }) });

  expect(screen.getByText(/^Your invite code stops working/)).toBeOnTheScreen();
  expect(screen.queryByText('Open requests and rule changes are withdrawn.')).not.toBeOnTheScreen();
});

it('shows Pairing with the past History after leaving', async () => {
  const { user } = await renderSettingsSheet('Leave couple');

  await user.press(getConfirmButton());

  expect(screen.getByRole('heading', { name: 'It takes two' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'History with Sam' })).toBeOnTheScreen();
});

it('stays in the couple on Cancel', async () => {
  const { user } = await renderSettingsSheet('Leave couple');

  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(await screen.findByRole('heading', { name: 'You and Sam' })).toBeOnTheScreen();
});

it('shows a busy button while leaving', async () => {
  const { api, user } = await renderSettingsSheet('Leave couple');
  api.holdResponses('POST /couples/leave');

  await user.press(getConfirmButton());

  expect(getConfirmButton()).toBeBusy();
});

it('says that leaving needs a connection', async () => {
  const { device, user } = await renderSettingsSheet('Leave couple');
  await device.setOnline(false);

  await user.press(getConfirmButton());

  expect(screen.getByRole('alert')).toHaveTextContent('You’re offline. This needs a connection.');
});
