import { act } from '@testing-library/react-native';

import type { EnvironmentOptions } from '../../../test/environment';
import { buildPushMessage } from '../../../test/factories/notifications';
import { renderAppHook } from '../../../test/renderAppHook';
import { usePendingLink } from '../hooks/usePendingLink';
import { useVisibleToast } from '../hooks/useToast';

const DELIVERED = 'POST /notifications/delivered';

function renderPush(options?: EnvironmentOptions) {
  return renderAppHook(() => ({ ...usePendingLink(), toast: useVisibleToast() }), options);
}

describe('in the foreground', () => {
  it('shows a toast instead of a local notification', async () => {
    const { device, result } = await renderPush();

    await device.receivePush(buildPushMessage({ type: 'request_created' }));

    expect(result.current.toast?.message).toBe('Sam has a request for you.');
    expect(device.push.showNotification).not.toHaveBeenCalled();
  });

  it('acknowledges a toast even without permission', async () => {
    const { api, device } = await renderPush({ device: { pushPermission: 'denied' } });

    await device.receivePush(buildPushMessage());

    expect(api.getBodies(DELIVERED)).toEqual([{ ids: ['notification-1'] }]);
  });

  it.each([
    ['twoyes://requests/r1', { requestId: 'r1', ruleChangeId: null }],
    ['twoyes://rule-changes/c1', { requestId: null, ruleChangeId: 'c1' }],
    ['twoyes://home', { requestId: null, ruleChangeId: null }],
  ])('opens %s when the toast is pressed', async (expectedLink, resource) => {
    const { device, result } = await renderPush();
    await device.receivePush(buildPushMessage(resource));

    act(() => result.current.toast?.onPress?.());

    expect(result.current.pendingLink).toBe(expectedLink);
  });

  it('shows a local notification instead of a toast while locked', async () => {
    const { device, result } = await renderPush({
      isAppLockEnabled: true,
      device: { authenticationResult: 'cancelled' },
    });

    await device.receivePush(buildPushMessage());

    expect(result.current.toast).toBeNull();
    expect(device.push.showNotification).toHaveBeenCalledTimes(1);
  });
});

describe('in the background', () => {
  it('shows a local notification that does not reveal the answer', async () => {
    const { device } = await renderPush({ device: { appStatus: 'background' } });

    await device.receivePush(buildPushMessage({ type: 'request_declined' }));

    expect(device.push.showNotification).toHaveBeenCalledWith({
      id: 'notification-1',
      title: 'Twoyes',
      body: 'Sam answered your request.',
      url: 'twoyes://requests/request-1',
    });
  });

  it('acknowledges a local notification', async () => {
    const { api, device } = await renderPush({ device: { appStatus: 'background' } });

    await device.receivePush(buildPushMessage());

    expect(api.getBodies(DELIVERED)).toEqual([{ ids: ['notification-1'] }]);
  });

  it('shows a repeated message once', async () => {
    const { device } = await renderPush({ device: { appStatus: 'background' } });
    await device.receivePush(buildPushMessage());

    await device.receivePush(buildPushMessage());

    expect(device.push.showNotification).toHaveBeenCalledTimes(1);
  });

  it('does not acknowledge without permission', async () => {
    const { api, device } = await renderPush({
      device: { appStatus: 'background', pushPermission: 'denied' },
    });

    await device.receivePush(buildPushMessage());

    expect(api.getCalls(DELIVERED)).toEqual([]);
  });

  it('does not acknowledge a notification that failed to show', async () => {
    const { api, device } = await renderPush({ device: { appStatus: 'background' } });
    device.push.showNotification.mockRejectedValue(new Error('channel is missing'));

    await device.receivePush(buildPushMessage());

    expect(api.getCalls(DELIVERED)).toEqual([]);
  });
});
