import { act } from '@testing-library/react-native';

import { renderAppHook } from '../../../test/renderAppHook';
import type { AuthenticationResult } from '../../services/biometrics.service';
import { useAppLock } from './useAppLock';

function renderEnabledLock(authenticationResult: AuthenticationResult) {
  return renderAppHook(useAppLock, { isAppLockEnabled: true, device: { authenticationResult } });
}

describe('disabled', () => {
  it('stays unlocked and uncovered in the background', async () => {
    const { device, result } = await renderAppHook(useAppLock);

    await device.setAppStatus('background');

    expect(result.current).toMatchObject({ isLocked: false, isCovered: false });
  });

  it('is enabled for later starts after a successful prompt', async () => {
    const { result, restartApp } = await renderAppHook(useAppLock);
    await act(() => result.current.setEnabled(true));

    const restartedResult = await restartApp();

    expect(restartedResult.current.isEnabled).toBe(true);
  });

  it('is not enabled after a cancelled prompt', async () => {
    const { result } = await renderAppHook(useAppLock, {
      device: { authenticationResult: 'cancelled' },
    });

    await act(() => result.current.setEnabled(true));

    expect(result.current).toMatchObject({ isEnabled: false, isLocked: false });
  });
});

describe('enabled', () => {
  it.each([
    ['success', false],
    ['no_screen_lock', false],
    ['cancelled', true],
    ['failed', true],
  ] as const)(
    'is locked after a cold start whose prompt gives %s: %s',
    async (promptResult, isLocked) => {
      const { result } = await renderEnabledLock(promptResult);

      expect(result.current.isLocked).toBe(isLocked);
    },
  );

  it('is disabled when the device has no screen lock', async () => {
    const { result } = await renderEnabledLock('no_screen_lock');

    expect(result.current.isEnabled).toBe(false);
  });

  it('hides the app in the app switcher', async () => {
    const { services } = await renderEnabledLock('success');

    expect(services.appState.setHiddenInAppSwitcher).toHaveBeenLastCalledWith(true);
  });

  it('covers the app without locking it while inactive', async () => {
    const { device, result } = await renderEnabledLock('success');

    await device.setAppStatus('inactive');

    expect(result.current).toMatchObject({ isCovered: true, isLocked: false });
  });

  it('locks in the background', async () => {
    const { device, result } = await renderEnabledLock('success');

    await device.setAppStatus('background');

    expect(result.current.isLocked).toBe(true);
  });

  it('prompts on return from the background', async () => {
    const { device, services } = await renderEnabledLock('success');
    await device.setAppStatus('background');

    await device.setAppStatus('active');

    expect(services.biometrics.authenticateUser).toHaveBeenCalledTimes(2);
  });

  it('is still locked when it is resumed twice after a failed prompt', async () => {
    const { device, result } = await renderEnabledLock('failed');
    await device.setAppStatus('background');
    await device.setAppStatus('active');
    await device.setAppStatus('background');

    await device.setAppStatus('active');

    expect(result.current.isLocked).toBe(true);
  });

  it('does not prompt again on the return from a cancelled prompt', async () => {
    const { device, services } = await renderEnabledLock('cancelled');
    await device.setAppStatus('background');

    await device.setAppStatus('active');

    expect(services.biometrics.authenticateUser).toHaveBeenCalledTimes(1);
  });

  it('opens one prompt when the passcode screen puts the app in the background', async () => {
    const { device, services } = await renderAppHook(useAppLock, {
      isAppLockEnabled: true,
      prepare: app =>
        app.services.biometrics.authenticateUser.mockReturnValue(new Promise(() => {})),
    });
    await device.setAppStatus('background');

    await device.setAppStatus('active');

    expect(services.biometrics.authenticateUser).toHaveBeenCalledTimes(1);
  });

  it('unlocks when the user tries again', async () => {
    const { device, result } = await renderEnabledLock('failed');
    device.state.authenticationResult = 'success';

    await act(() => result.current.unlockApp());

    expect(result.current.isLocked).toBe(false);
  });
});
