import { act } from '@testing-library/react-native';

import { advanceTime } from '../../../test/environment';
import {
  buildClosedRequest,
  buildNewRequest,
  buildRequest,
  buildRequests,
} from '../../../test/factories/requests';
import { renderAppHook } from '../../../test/renderAppHook';
import { renderQueue } from '../../../test/renderQueue';
import { useCreateRequest, useSendReminder } from './requestActions';
import { useOpenRequests, useRequest } from './requests';

jest.useFakeTimers();

describe('useOpenRequests', () => {
  it('loads every page', async () => {
    const { result } = await renderAppHook(useOpenRequests, { requests: buildRequests(61) });

    expect(result.current.data).toHaveLength(61);
  });

  it('does not bring back an answered request from an older response', async () => {
    const { api, device, result, approveRequest } = await renderQueue();
    await approveRequest();
    api.handleRoute('GET /requests', () => ({ items: [buildRequest()], nextCursor: null }));

    await device.connectSocket();

    expect(result.current.openRequests).toEqual([]);
  });

  it('refetches when a pause ends', async () => {
    const pauseUntil = new Date(Date.now() + 3_600_000).toISOString();
    const { serverData, result } = await renderAppHook(useOpenRequests, {
      requests: [buildRequest({ status: 'paused', pauseUntil })],
    });
    serverData.requests = [buildRequest({ status: 'pending', version: 2 })];

    await advanceTime(3_605_000);

    expect(result.current.data).toMatchObject([{ status: 'pending' }]);
  });

  it('retries a failed load', async () => {
    const { api, result } = await renderAppHook(useOpenRequests, {
      prepare: app => app.api.failRoute('GET /requests', 'unreachable'),
    });
    api.restoreRoute('GET /requests');

    await advanceTime(1000);

    expect(result.current).toMatchObject({ data: [], error: null });
  });
});

describe('useRequest', () => {
  function useNewRequest() {
    const creation = useCreateRequest();
    return { creation, request: useRequest(creation.data ?? 'request-1') };
  }

  it('returns the list item while the timeline loads', async () => {
    const { result } = await renderAppHook(() => useRequest('request-1'), {
      requests: [buildRequest()],
      prepare: ({ api }) => api.holdResponses('GET /requests/:id'),
    });

    expect(result.current.data).toMatchObject({ title: 'Wireless headphones', events: null });
  });

  it('loads a request that no list has', async () => {
    const { result } = await renderAppHook(() => useRequest('request-1'), {
      requests: [buildClosedRequest()],
    });

    expect(result.current.data).toMatchObject({
      status: 'approved',
      events: [{ type: 'created' }],
    });
  });

  it('fails for an unknown id', async () => {
    const { result } = await renderAppHook(() => useRequest('unknown'));

    expect(result.current).toMatchObject({ data: undefined, error: { code: 'not_found' } });
  });

  it('returns a request that the server does not know yet', async () => {
    const { device, result } = await renderAppHook(useNewRequest);
    await device.setOnline(false);

    await act(async () => result.current.creation.mutate(buildNewRequest()));

    expect(result.current.request).toMatchObject({
      data: { title: 'Rain jacket', isSending: true, events: [], canComment: false },
      error: null,
    });
  });

  it('returns the server’s version of a new request once it is sent', async () => {
    const { device, result } = await renderAppHook(useNewRequest);
    await device.setOnline(false);
    await act(async () => result.current.creation.mutate(buildNewRequest()));

    await device.setOnline(true);

    expect(result.current.request.data).toMatchObject({
      isSending: false,
      version: 1,
      canComment: true,
    });
  });
});

describe('useSendReminder', () => {
  it('removes the offer of a reminder', async () => {
    const { result } = await renderAppHook(
      () => ({ reminder: useSendReminder('request-1'), request: useRequest('request-1') }),
      {
        requests: [buildRequest({ reminderAvailableAt: '2026-03-10T13:00:00Z' })],
      },
    );

    await act(async () => result.current.reminder.mutate());

    expect(result.current.request.data?.reminderAvailableAt).toBeNull();
  });
});
