import { act } from '@testing-library/react-native';

import { advanceTime } from '../../../test/environment';
import { buildNotification } from '../../../test/factories/notifications';
import { buildRequest } from '../../../test/factories/requests';
import { renderAppHook } from '../../../test/renderAppHook';
import { renderScreen } from '../../../test/renderScreen';
import { useMarkResourceRead, useNotices } from './notifications';
import { useTransitionRequest } from './requestActions';

jest.useFakeTimers();

const notifications = [buildNotification()];

it('has no notice for a request that Home lists anyway', async () => {
  const { result } = await renderAppHook(useNotices, {
    notifications: [
      buildNotification({ id: 'a', type: 'request_created' }),
      buildNotification({ id: 'b', type: 'request_auto_approved' }),
    ],
  });

  expect(result.current.data).toMatchObject([{ type: 'request_auto_approved' }]);
});

it('reports a dismissed notice as read', async () => {
  const { api, result } = await renderAppHook(useNotices, { notifications });

  await act(async () => result.current.dismissNotices(['notification-1']));

  expect(api.getBodies('POST /notifications/read')).toEqual([{ ids: ['notification-1'] }]);
});

it('dismisses a request’s notices when the user acts on it', async () => {
  const request = buildRequest();
  const { result } = await renderAppHook(
    () => ({ notices: useNotices().data, transition: useTransitionRequest() }),
    {
      requests: [request],
      notifications: [buildNotification({ type: 'request_reminded' })],
    },
  );

  await act(async () => result.current.transition.mutate({ request, action: 'approve' }));

  expect(result.current.notices).toEqual([]);
});

describe('a notice that is dismissed offline', () => {
  async function renderDismissedNotice() {
    const app = await renderAppHook(useNotices, { notifications });
    await advanceTime(100);
    await app.device.setOnline(false);
    await act(async () => app.result.current.dismissNotices(['notification-1']));
    return app;
  }

  it('stays dismissed after a restart', async () => {
    const { restartApp } = await renderDismissedNotice();

    const result = await restartApp();

    expect(result.current.data).toEqual([]);
  });

  it('is reported as read on reconnect', async () => {
    const { device, serverData } = await renderDismissedNotice();

    await device.setOnline(true);

    expect(serverData.notifications).toEqual([]);
  });
});

describe('useMarkResourceRead', () => {
  function DetailScreen() {
    useMarkResourceRead('request-1');
    return null;
  }

  it('marks only the notifications of the visible request as read', async () => {
    const { serverData } = await renderScreen(DetailScreen, {
      notifications: [
        buildNotification(),
        buildNotification({ id: 'other', requestId: 'request-2' }),
      ],
    });

    expect(serverData.notifications).toMatchObject([{ id: 'other' }]);
  });

  it('marks nothing as read behind the app lock', async () => {
    const { api } = await renderScreen(DetailScreen, {
      notifications,
      isAppLockEnabled: true,
      device: { authenticationResult: 'cancelled' },
    });

    expect(api.getCalls('POST /notifications/read')).toEqual([]);
  });
});
