import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../test/clock';
import type { EnvironmentOptions } from '../../test/environment';
import { buildMe, buildPairingCouple, buildUnpairedMe } from '../../test/factories/accounts';
import { buildClosedRequest } from '../../test/factories/requests';
import { buildRuleChange } from '../../test/factories/rules';
import { renderApp } from '../../test/renderApp';
import { submitSignInForms } from '../../test/submitSignInForms';

beforeEach(startFakeClock);

const REQUEST_LINK = 'twoyes://requests/request-1';
const RULE_CHANGE_LINK = 'twoyes://rule-changes/rule-change-1';

/** Neither linked resource is on Home, so its text shows only when its link was opened. */
function renderLinkedApp(options?: EnvironmentOptions) {
  return renderApp({
    requests: [buildClosedRequest()],
    ruleChanges: [buildRuleChange({ status: 'confirmed' })],
    ...options,
  });
}

describe.each([
  [REQUEST_LINK, 'Wireless headphones'],
  [RULE_CHANGE_LINK, 'Rule Change'],
  ['twoyes://requests/new', 'New Request'],
])('%s', (url, heading) => {
  it('opens on a cold start', async () => {
    await renderLinkedApp({ device: { initialUrl: url } });

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });

  it('opens while the app is running', async () => {
    const { device } = await renderLinkedApp();

    await device.openUrl(url);

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });
});

describe('paired', () => {
  it('opens the link of a pressed notification', async () => {
    const { device } = await renderLinkedApp();

    await device.pressNotification(RULE_CHANGE_LINK);

    expect(screen.getByRole('heading', { name: 'Rule Change' })).toBeOnTheScreen();
  });

  it('prefills New Request', async () => {
    const { device } = await renderLinkedApp();

    await device.openUrl('twoyes://requests/new?title=Chair');

    expect(screen.getByLabelText('What is it?')).toHaveDisplayValue('Chair');
  });

  it('goes back to Home from a link that started the app', async () => {
    const { user } = await renderLinkedApp({ device: { initialUrl: RULE_CHANGE_LINK } });

    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  });

  it('opens the same link a second time', async () => {
    const { device, user } = await renderLinkedApp({ device: { initialUrl: RULE_CHANGE_LINK } });
    await user.press(screen.getByRole('button', { name: 'Back' }));

    await device.openUrl(RULE_CHANGE_LINK);

    expect(screen.getByRole('heading', { name: 'Rule Change' })).toBeOnTheScreen();
  });

  it('returns to Home from another screen', async () => {
    const { device } = await renderLinkedApp({ device: { initialUrl: RULE_CHANGE_LINK } });

    await device.openUrl('twoyes://home');

    expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  });

  it('ignores an unknown link', async () => {
    await renderLinkedApp({ device: { initialUrl: 'twoyes://budgets/1' } });

    expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  });

  it('refuses an invite link', async () => {
    await renderLinkedApp({ device: { initialUrl: 'twoyes://join/K7M4QX' } });

    expect(screen.getByText('You’re already in a couple.')).toBeOnTheScreen();
  });
});

describe.each([
  ['without a couple', buildUnpairedMe()],
  ['waiting for a partner', buildMe({ couple: buildPairingCouple() })],
])('%s', (_state, me) => {
  it('opens Join with the code of an invite link', async () => {
    await renderApp({ me, device: { initialUrl: 'twoyes://join/B2C3D4' } });

    expect(screen.getByDisplayValue('B2C3D4')).toBeOnTheScreen();
  });

  it('replaces the code when a second invite link arrives', async () => {
    const { device } = await renderApp({ me, device: { initialUrl: 'twoyes://join/B2C3D4' } });

    await device.openUrl('twoyes://join/E5F6G7');

    expect(screen.getByDisplayValue('E5F6G7')).toBeOnTheScreen();
  });

  it.each(['twoyes://requests/new', RULE_CHANGE_LINK])('refuses %s', async initialUrl => {
    await renderApp({ me, device: { initialUrl } });

    expect(screen.getByText('Pair with your partner first.')).toBeOnTheScreen();
  });
});

describe('signed out', () => {
  it('shows Welcome instead of the link', async () => {
    await renderLinkedApp({ isSignedIn: false, device: { initialUrl: RULE_CHANGE_LINK } });

    expect(screen.getByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
  });

  it('opens the link after sign-in', async () => {
    const { user } = await renderLinkedApp({
      isSignedIn: false,
      device: { initialUrl: RULE_CHANGE_LINK },
    });
    await user.press(screen.getByRole('button', { name: 'Continue with email' }));

    await submitSignInForms(user);

    expect(await screen.findByRole('heading', { name: 'Rule Change' })).toBeOnTheScreen();
  });
});

describe('locked', () => {
  const options: EnvironmentOptions = {
    isAppLockEnabled: true,
    device: { authenticationResult: 'cancelled', initialUrl: RULE_CHANGE_LINK },
  };

  it('does not open the link behind the lock screen', async () => {
    await renderLinkedApp(options);

    expect(
      screen.queryByText('Rule Change', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  it('opens the link after unlocking', async () => {
    const { device, user } = await renderLinkedApp(options);
    device.state.authenticationResult = 'success';

    await user.press(screen.getByRole('button', { name: 'Unlock' }));

    expect(await screen.findByRole('heading', { name: 'Rule Change' })).toBeOnTheScreen();
  });
});
