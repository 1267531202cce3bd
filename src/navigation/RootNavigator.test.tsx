import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../test/clock';
import {
  buildCouple,
  buildMe,
  buildPairingCouple,
  buildUnpairedMe,
} from '../../test/factories/accounts';
import { buildPushMessage } from '../../test/factories/notifications';
import { renderApp } from '../../test/renderApp';
import { submitSignInForms } from '../../test/submitSignInForms';

beforeEach(startFakeClock);

it('starts on Welcome when signed out', async () => {
  await renderApp({ isSignedIn: false });

  expect(screen.getByRole('heading', { name: 'Twoyes' })).toBeOnTheScreen();
});

it.each([true, false])('hides the splash screen when isSignedIn is %s', async isSignedIn => {
  const { services } = await renderApp({ isSignedIn });

  expect(services.splashScreen.hideSplashScreen).toHaveBeenCalledTimes(1);
});

describe.each([
  ['without a couple', buildUnpairedMe(), 'It takes two'],
  ['waiting for a partner', buildMe({ couple: buildPairingCouple() }), 'Invite your partner'],
  ['paired', buildMe(), 'No open decisions. Start one before you buy.'],
])('%s', (_state, me, heading) => {
  it(`starts on "${heading}"`, async () => {
    await renderApp({ me });

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });

  it(`shows "${heading}" after sign-in`, async () => {
    const { user } = await renderApp({ me, isSignedIn: false });
    await user.press(screen.getByRole('button', { name: 'Continue with email' }));

    await submitSignInForms(user);

    expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
  });

  it('opens Settings', async () => {
    const { user } = await renderApp({ me });

    await user.press(screen.getByRole('button', { name: 'Settings' }));

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

it('shows the invite after the user creates a couple', async () => {
  const { user } = await renderApp({ me: buildUnpairedMe() });
  await user.press(screen.getByRole('button', { name: 'Create couple' }));
  await user.paste(screen.getByLabelText('Your name'), 'Alex');

  await user.press(screen.getByRole('button', { name: 'Create couple' }));

  expect(await screen.findByRole('heading', { name: 'Invite your partner' })).toBeOnTheScreen();
});

it('shows Home after the user joins a couple', async () => {
  const { user } = await renderApp({
    me: buildUnpairedMe(),
    device: { initialUrl: 'twoyes://join/K7M4QX' },
  });
  await user.paste(screen.getByLabelText('Your name'), 'Alex');

  await user.press(screen.getByRole('button', { name: 'Join' }));

  expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

it('closes Join when the partner joins first', async () => {
  const { device, serverData } = await renderApp({
    me: buildMe({ couple: buildPairingCouple() }),
    device: { initialUrl: 'twoyes://join/B2C3D4' },
  });
  serverData.me = buildMe();

  await device.connectSocket();

  expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

it('replaces an open sheet with Pairing when the partner leaves', async () => {
  const { device, serverData, user } = await renderApp();
  await user.press(screen.getByRole('tab', { name: 'Rules' }));
  await user.press(screen.getByRole('button', { name: 'Change the approval limit' }));
  const pastCouple = buildCouple({ status: 'dissolved', dissolvedAt: '2026-05-01T12:00:00Z' });
  serverData.me = buildUnpairedMe({ pastCouples: [pastCouple] });

  await device.connectSocket();

  expect(screen.getByRole('heading', { name: 'It takes two' })).toBeOnTheScreen();
});

it('returns to Welcome when the session is revoked', async () => {
  const { api, device } = await renderApp();
  api.failRoute('GET /me', 'unauthorized');

  await device.connectSocket();

  expect(screen.getByRole('heading', { name: 'Twoyes' })).toBeOnTheScreen();
});

it('removes a user’s toast when their session ends', async () => {
  const { api, device } = await renderApp();
  await device.receivePush(buildPushMessage({ type: 'request_created', actorName: 'Sam' }));
  await screen.findByText('Sam has a request for you.');
  api.failRoute('GET /me', 'unauthorized');

  await device.connectSocket();

  expect(screen.queryByText('Sam has a request for you.')).not.toBeOnTheScreen();
});
