import { buildMe, buildPairingCouple, buildUser } from '../../../test/factories/accounts';
import { renderAppHook } from '../../../test/renderAppHook';
import { useNotificationProblem } from './usePushSetup';

describe('permission', () => {
  function renderBeforePairing() {
    return renderAppHook(useNotificationProblem, {
      me: buildMe({ couple: buildPairingCouple() }),
      device: { pushPermission: 'undetermined' },
    });
  }

  it('is not requested before the partner joins', async () => {
    const { device } = await renderBeforePairing();

    expect(device.push.requestPermission).not.toHaveBeenCalled();
  });

  it('is requested when the partner joins', async () => {
    const { device, serverData } = await renderBeforePairing();
    serverData.me = buildMe();

    await device.receiveChange({ type: 'couple', id: 'couple-1' });

    expect(device.push.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is not requested again after a denial', async () => {
    const { device } = await renderAppHook(useNotificationProblem, {
      device: { pushPermission: 'denied' },
    });

    expect(device.push.requestPermission).not.toHaveBeenCalled();
  });
});

it('registers the push token once', async () => {
  const { api, device } = await renderAppHook(useNotificationProblem);

  await device.connectSocket();

  expect(api.getBodies('PUT /me/push-token')).toEqual([{ token: 'push-token' }]);
});

describe('useNotificationProblem', () => {
  function renderFailedRegistration() {
    return renderAppHook(useNotificationProblem, {
      prepare: ({ api }) => api.failRoute('PUT /me/push-token', 'validation_failed'),
    });
  }

  it('reports a denied permission', async () => {
    const { result } = await renderAppHook(useNotificationProblem, {
      device: { pushPermission: 'denied' },
    });

    expect(result.current).toBe('denied');
  });

  it('reports nothing once permission is granted in the system settings', async () => {
    const { device, result } = await renderAppHook(useNotificationProblem, {
      device: { pushPermission: 'denied' },
    });
    await device.setAppStatus('background');
    device.state.pushPermission = 'granted';

    await device.setAppStatus('active');

    expect(result.current).toBeNull();
  });

  it('reports nothing when the user turned notifications off', async () => {
    const me = buildMe({ user: buildUser({ notificationsEnabled: false }) });

    const { result } = await renderAppHook(useNotificationProblem, {
      me,
      device: { pushPermission: 'denied' },
    });

    expect(result.current).toBeNull();
  });

  it('reports that the server failed to send', async () => {
    const { result } = await renderAppHook(useNotificationProblem, {
      me: buildMe({ notificationDeliveryFailed: true }),
    });

    expect(result.current).toBe('failed');
  });

  it('reports a failed registration', async () => {
    const { result } = await renderFailedRegistration();

    expect(result.current).toBe('failed');
  });

  it('repeats a failed registration when the socket connects', async () => {
    const { api, device, result } = await renderFailedRegistration();
    api.restoreRoute('PUT /me/push-token');

    await device.connectSocket();

    expect(result.current).toBeNull();
  });
});
