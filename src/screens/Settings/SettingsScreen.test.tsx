import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../test/clock';
import {
  buildMe,
  buildPairingCouple,
  buildPastCouple,
  buildUnpairedMe,
} from '../../../test/factories/accounts';
import { getLabelsByRole } from '../../../test/getLabelsByRole';
import { renderScreen } from '../../../test/renderScreen';
import { SettingsScreen } from './SettingsScreen';

beforeEach(startFakeClock);

it.each(['Alex', 'alex@example.com', 'You and Sam', 'US Dollar'])('shows %j', async text => {
  await renderScreen(SettingsScreen);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('says when the user has no name', async () => {
  await renderScreen(SettingsScreen, { me: buildUnpairedMe() });

  expect(screen.getByText('No name yet')).toBeOnTheScreen();
});

it('offers only account actions without a couple', async () => {
  await renderScreen(SettingsScreen, { me: buildUnpairedMe() });

  expect(getLabelsByRole('button')).toEqual([
    'Back',
    'Edit your name',
    'Appearance, System',
    'Delete account',
    'Sign out',
  ]);
});

it('says that changes need a connection', async () => {
  const { device } = await renderScreen(SettingsScreen);

  await device.setOnline(false);

  expect(
    screen.getByText('You’re offline. Changes to your account need a connection.'),
  ).toBeOnTheScreen();
});

it('opens the History of a past couple after pairing again', async () => {
  const me = buildMe({ pastCouples: [buildPastCouple()] });
  const { getCurrentRoute, user } = await renderScreen(SettingsScreen, { me });

  await user.press(screen.getByRole('button', { name: 'History with Robin' }));

  expect(getCurrentRoute()).toEqual({ name: 'PastHistory', params: { coupleId: 'past-couple' } });
});

describe('export', () => {
  const getExportButton = () => screen.getByRole('button', { name: /^Export our history/ });

  it('opens the share sheet with a CSV file', async () => {
    const { services, user } = await renderScreen(SettingsScreen);

    await user.press(getExportButton());

    expect(services.share.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'twoyes-history-2026-07-14.csv' }),
    );
  });

  it('is disabled while the file is being prepared', async () => {
    const { api, user } = await renderScreen(SettingsScreen);
    api.holdResponses('GET /couples/:id/export');

    await user.press(getExportButton());

    expect(screen.getByRole('button', { name: 'Export our history, Preparing…' })).toBeDisabled();
  });

  it('shows a failure', async () => {
    const { device, user } = await renderScreen(SettingsScreen);
    await device.setOnline(false);

    await user.press(getExportButton());

    expect(screen.getByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
  });

  it('is not offered before the partner joins', async () => {
    await renderScreen(SettingsScreen, { me: buildMe({ couple: buildPairingCouple() }) });

    expect(screen.queryByText('Export our history')).not.toBeOnTheScreen();
  });
});
