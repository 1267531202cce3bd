import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { startFakeClock } from '../../../test/clock';
import { buildPushMessage } from '../../../test/factories/notifications';
import { renderApp } from '../../../test/renderApp';
import { storeUnsentRequest } from '../../../test/storeUnsentRequest';

beforeEach(startFakeClock);

it('shows the app after a successful prompt at a cold start', async () => {
  await renderApp({ isAppLockEnabled: true });

  expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

it('shows only the lock screen after a failed prompt and two resumes', async () => {
  const { device } = await renderApp({
    isAppLockEnabled: true,
    device: { authenticationResult: 'failed' },
  });

  await device.setAppStatus('background');
  await device.setAppStatus('active');
  await device.setAppStatus('background');
  await device.setAppStatus('active');

  expect(screen.getByRole('heading')).toHaveTextContent('Twoyes is locked');
});

it('shows only the lock screen in the background', async () => {
  const { device } = await renderApp({ isAppLockEnabled: true });

  await device.setAppStatus('background');

  expect(screen.getByRole('heading')).toHaveTextContent('Twoyes is locked');
});

it('shows no text in the app switcher', async () => {
  const { device } = await renderApp({ isAppLockEnabled: true });

  await device.setAppStatus('inactive');

  expect(screen.queryAllByText(/./)).toHaveLength(0);
});

it('keeps the app visible in the app switcher when the lock is off', async () => {
  const { device } = await renderApp();

  await device.setAppStatus('inactive');

  expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

it('renders no toast for a notification while locked', async () => {
  const { device } = await renderApp({
    isAppLockEnabled: true,
    device: { authenticationResult: 'cancelled' },
  });

  await device.receivePush(buildPushMessage());

  expect(
    screen.queryByText('Sam answered your request.', { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});

describe('the notice of a request that is refused while the app is locked', () => {
  const announceForAccessibility = jest.mocked(AccessibilityInfo.announceForAccessibility);

  function renderRefusedRequest() {
    announceForAccessibility.mockClear();
    return renderApp({
      isAppLockEnabled: true,
      device: { authenticationResult: 'cancelled' },
      prepare: environment => {
        storeUnsentRequest(environment);
        environment.api.failRoute('POST /requests', 'couple_not_active');
      },
    });
  }

  it('is not announced', async () => {
    await renderRefusedRequest();

    expect(announceForAccessibility).not.toHaveBeenCalled();
  });

  it('is announced after unlocking', async () => {
    const { device, user } = await renderRefusedRequest();
    device.state.authenticationResult = 'success';

    await user.press(screen.getByRole('button', { name: 'Unlock' }));

    expect(announceForAccessibility).toHaveBeenCalledWith(
      'Your request “Rain jacket” wasn’t sent. This couple is no longer active.',
    );
  });
});

it('keeps typed text while the app is locked', async () => {
  const { device, user } = await renderApp({ isAppLockEnabled: true });
  await user.press(screen.getByRole('button', { name: 'Settings' }));
  await user.press(screen.getByRole('button', { name: 'Edit your name' }));
  await user.paste(screen.getByLabelText('Your name'), 'Alexandra');
  await device.setAppStatus('background');

  await device.setAppStatus('active');

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Alexandra');
});

it('leaves the app on Android’s back button while locked', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  const { device } = await renderApp({ isAppLockEnabled: true });
  await device.setAppStatus('background');

  addBackListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(exitApp).toHaveBeenCalledTimes(1);
});
