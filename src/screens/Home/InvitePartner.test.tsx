import { screen } from '@testing-library/react-native';

import { getTimestamp, startFakeClock } from '../../../test/clock';
import { advanceTime } from '../../../test/environment';
import { buildMe, buildPairingCouple } from '../../../test/factories/accounts';
import { renderScreen } from '../../../test/renderScreen';
import { HomeScreen } from './HomeScreen';

function renderInvite({ remainingMinutes = 90 } = {}) {
  const invite = { code: 'B3D9PT', expiresAt: getTimestamp({ minutes: remainingMinutes }) };
  return renderScreen(HomeScreen, { me: buildMe({ couple: buildPairingCouple({ invite }) }) });
}

beforeEach(startFakeClock);

describe('a valid invite', () => {
  it('shows the code instead of New Request', async () => {
    await renderInvite();

    expect(screen.getByText('B3D 9PT')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'New Request' })).not.toBeOnTheScreen();
  });

  it('counts down to its expiry', async () => {
    await renderInvite({ remainingMinutes: 65 });

    await advanceTime(60_000);

    expect(screen.getByText('Expires in 1 h 04 min')).toBeOnTheScreen();
  });

  it('is copied without its space', async () => {
    const { services, user } = await renderInvite();

    await user.press(screen.getByRole('button', { name: 'Copy code' }));

    expect(services.clipboard.setText).toHaveBeenCalledWith('B3D9PT');
  });

  it('confirms the copy', async () => {
    const { user } = await renderInvite();

    await user.press(screen.getByRole('button', { name: 'Copy code' }));

    expect(screen.getByText('Code copied.')).toBeOnTheScreen();
  });

  it('is shared with a link', async () => {
    const { services, user } = await renderInvite();

    await user.press(screen.getByRole('button', { name: 'Share code' }));

    expect(services.share.shareText).toHaveBeenCalledWith(
      expect.stringContaining('the code B3D9PT, or open twoyes://join/B3D9PT'),
    );
  });

  it('is described as still usable offline', async () => {
    const { device } = await renderInvite();

    await device.setOnline(false);

    expect(screen.getByText(/Your code still works/)).toBeOnTheScreen();
  });

  it('is replaced by the open decisions when the partner joins', async () => {
    const { device, serverData } = await renderInvite();
    serverData.me = buildMe();

    await device.receiveChange({ type: 'couple', id: 'couple-1' });

    expect(await screen.findByRole('button', { name: 'New Request' })).toBeOnTheScreen();
  });
});

describe('an expired invite', () => {
  it('says so when the countdown ends', async () => {
    await renderInvite({ remainingMinutes: 1 });

    await advanceTime(60_000);

    expect(screen.getByText('This code has expired')).toBeOnTheScreen();
  });

  it.each(['Copy code', 'Share code'])('has no %s button', async name => {
    await renderInvite({ remainingMinutes: 0 });

    expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
  });

  it('is replaced on Get a new code', async () => {
    const { user } = await renderInvite({ remainingMinutes: 0 });

    await user.press(screen.getByRole('button', { name: 'Get a new code' }));

    expect(await screen.findByText('K7M 4QX')).toBeOnTheScreen();
  });

  it('marks the button as busy during the renewal', async () => {
    const { api, user } = await renderInvite({ remainingMinutes: 0 });
    api.holdResponses('POST /couples/invite');

    await user.press(screen.getByRole('button', { name: 'Get a new code' }));

    expect(screen.getByRole('button', { name: 'Get a new code' })).toBeBusy();
  });

  it('says why the renewal failed', async () => {
    const { api, user } = await renderInvite({ remainingMinutes: 0 });
    api.failRoute('POST /couples/invite', 'unreachable');

    await user.press(screen.getByRole('button', { name: 'Get a new code' }));

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'We can’t reach Twoyes. Check your connection and try again.',
    );
  });

  it('says offline that a new code needs a connection', async () => {
    const { device } = await renderInvite({ remainingMinutes: 0 });

    await device.setOnline(false);

    expect(screen.getByText('You’re offline. A new code needs a connection.')).toBeOnTheScreen();
  });

  it('can be renewed after the server deleted it', async () => {
    const me = buildMe({ couple: buildPairingCouple({ invite: null }) });

    await renderScreen(HomeScreen, { me });

    expect(screen.getByRole('button', { name: 'Get a new code' })).toBeEnabled();
  });
});

it('lets the user join the partner’s couple instead', async () => {
  const { user, getCurrentRoute } = await renderInvite();

  await user.press(screen.getByRole('button', { name: 'Enter my partner’s code instead' }));

  expect(getCurrentRoute().name).toBe('JoinCouple');
});
