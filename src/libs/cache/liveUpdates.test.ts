import { act } from '@testing-library/react-native';

import { buildMe, buildPairingCouple } from '../../../test/factories/accounts';
import { buildNotification } from '../../../test/factories/notifications';
import { buildRequest } from '../../../test/factories/requests';
import { buildRules } from '../../../test/factories/rules';
import { renderAppHook } from '../../../test/renderAppHook';
import { useCouple } from '../hooks/useCouple';
import { useNotices } from '../queries/notifications';
import { useOpenRequests, useRequest } from '../queries/requests';
import { useRules } from '../queries/rules';

it('lists the partner’s new request', async () => {
  const { device, serverData, result } = await renderAppHook(useOpenRequests);
  serverData.requests = [buildRequest()];

  await device.receiveChange({ type: 'request', id: 'request-1' });

  expect(result.current.data).toMatchObject([{ id: 'request-1' }]);
});

it('lists a request that is announced during the first load', async () => {
  let releaseResponses = () => {};
  const { device, serverData, result } = await renderAppHook(useOpenRequests, {
    prepare: ({ api }) => (releaseResponses = api.holdResponses('GET /requests')),
  });
  serverData.requests = [buildRequest()];
  await device.receiveChange({ type: 'request', id: 'request-1' });

  await act(async () => releaseResponses());

  expect(result.current.data).toMatchObject([{ id: 'request-1' }]);
});

it('updates an open Detail', async () => {
  const { device, serverData, result } = await renderAppHook(() => useRequest('request-1'), {
    requests: [buildRequest()],
  });
  serverData.requests = [buildRequest({ status: 'paused', version: 2 })];

  await device.receiveChange({ type: 'request', id: 'request-1' });

  expect(result.current.data?.status).toBe('paused');
});

it('updates the rules after a rule change', async () => {
  const { device, serverData, result } = await renderAppHook(() => useRules().data);
  serverData.rules = buildRules({ approvalLimitMinor: 8000 });

  await device.receiveChange({ type: 'rule_change', id: 'rule-change-1' });

  expect(result.current?.approvalLimitMinor).toBe(8000);
});

it('shows the partner who joined', async () => {
  const { device, serverData, result } = await renderAppHook(useCouple, {
    me: buildMe({ couple: buildPairingCouple() }),
  });
  serverData.me = buildMe();

  await device.receiveChange({ type: 'couple', id: 'couple-1' });

  expect(result.current.partner?.displayName).toBe('Sam');
});

it.each(['request', 'rule_change', 'couple', 'notification'] as const)(
  'updates the notices after a change of type %s',
  async type => {
    const { device, serverData, result } = await renderAppHook(useNotices);
    serverData.notifications = [buildNotification()];

    await device.receiveChange({ type, id: 'resource-1' });

    expect(result.current.data).toMatchObject([{ id: 'notification-1' }]);
  },
);

describe('a missed change', () => {
  async function renderMissedChange() {
    const app = await renderAppHook(useOpenRequests);
    app.serverData.requests = [buildRequest()];
    return app;
  }

  it('is loaded when the socket connects', async () => {
    const { device, result } = await renderMissedChange();

    await device.connectSocket();

    expect(result.current.data).toHaveLength(1);
  });

  it('is loaded on return to the foreground', async () => {
    const { device, result } = await renderMissedChange();
    await device.setAppStatus('background');

    await device.setAppStatus('active');

    expect(result.current.data).toHaveLength(1);
  });

  it('is loaded when the connection returns', async () => {
    const { device, result } = await renderMissedChange();
    await device.setOnline(false);

    await device.setOnline(true);

    expect(result.current.data).toHaveLength(1);
  });
});

it('connects the socket again when the connection returns', async () => {
  const { device } = await renderAppHook(useOpenRequests);
  await device.setOnline(false);

  await device.setOnline(true);

  expect(device.socket.connect).toHaveBeenCalledTimes(2);
});
