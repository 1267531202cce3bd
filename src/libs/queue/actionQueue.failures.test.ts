import { act } from '@testing-library/react-native';

import { advanceTime } from '../../../test/environment';
import { buildCouple, buildMe } from '../../../test/factories/accounts';
import { buildRequest } from '../../../test/factories/requests';
import { renderQueue } from '../../../test/renderQueue';

jest.useFakeTimers();

const TRANSITION = 'POST /requests/:id/transition';

describe('a transient failure', () => {
  it.each(['unreachable', 'rate_limited', 'internal_error', 'service_unavailable'] as const)(
    'is retried without a notice: %s',
    async code => {
      const { api, result, approveRequest } = await renderQueue();
      api.failRoute(TRANSITION, code);
      await approveRequest();
      api.restoreRoute(TRANSITION);

      await advanceTime(1000);

      expect(result.current).toMatchObject({ actions: [], notices: [], openRequests: [] });
    },
  );

  it('is retried with the same idempotency key', async () => {
    const { api, approveRequest } = await renderQueue();
    api.failRoute(TRANSITION, 'unreachable');
    await approveRequest();

    await advanceTime(1000);

    const [firstBody, secondBody] = api.getBodies(TRANSITION);
    expect(secondBody).toEqual({ action: 'approve', version: 1, eventId: firstBody?.eventId });
  });

  it('doubles the delay between attempts', async () => {
    const { api, approveRequest } = await renderQueue();
    api.failRoute(TRANSITION, 'unreachable');
    await approveRequest();

    await advanceTime(1000 + 2000 + 4000);

    expect(api.getCalls(TRANSITION)).toHaveLength(4);
  });

  it('waits as long as Retry-After asks', async () => {
    const { api, approveRequest } = await renderQueue();
    api.failRoute(TRANSITION, 'rate_limited', { 'retry-after': '60' });
    await approveRequest();

    await advanceTime(60_000);

    expect(api.getCalls(TRANSITION)).toHaveLength(2);
  });

  it('keeps the order through a long outage', async () => {
    const { api, approveRequest, createRequest } = await renderQueue();
    api.failRoute(TRANSITION, 'service_unavailable');
    await approveRequest();
    await createRequest();

    await advanceTime(600_000);

    expect(api.getCalls('POST /requests')).toEqual([]);
  });

  it('lets later actions pass one that always gives 500', async () => {
    const { api, result, approveRequest, createRequest } = await renderQueue();
    api.failRoute(TRANSITION, 'internal_error');
    await approveRequest();
    await createRequest();

    await advanceTime(60_000);

    expect(result.current.actions).toMatchObject([{ type: 'transition' }]);
  });

  it('delivers an action that was passed once the server recovers', async () => {
    const { api, serverData, approveRequest } = await renderQueue();
    api.failRoute(TRANSITION, 'internal_error');
    await approveRequest();
    await advanceTime(600_000);
    api.restoreRoute(TRANSITION);

    await advanceTime(15_000);

    expect(serverData.requests).toMatchObject([{ status: 'approved' }]);
  });
});

describe('a refused action', () => {
  it('leaves a notice with the request, the cause and the typed text', async () => {
    const { api, result, approveRequest } = await renderQueue();
    api.failRoute(TRANSITION, 'version_conflict');

    await approveRequest('After payday');

    expect(result.current.notices).toMatchObject([
      {
        title: 'Your update to “Wireless headphones” wasn’t sent.',
        message: 'Your partner just acted on this.',
        typedText: 'After payday',
      },
    ]);
  });

  it('keeps the reason and link of a new request', async () => {
    const { api, result, createRequest } = await renderQueue();
    api.failRoute('POST /requests', 'couple_not_active');

    await createRequest({ reason: 'The old one leaks.', link: 'https://shop.example/a' });

    expect(result.current.notices[0]?.typedText).toBe('The old one leaks.\nhttps://shop.example/a');
  });

  it('reloads its request', async () => {
    const { api, serverData, result, approveRequest } = await renderQueue();
    serverData.requests = [buildRequest({ status: 'paused', version: 2 })];
    api.failRoute(TRANSITION, 'version_conflict');

    await approveRequest();

    expect(result.current.openRequests).toMatchObject([{ status: 'paused', isSending: false }]);
  });

  it('does not block the next action', async () => {
    const { api, device, approveRequest, createRequest } = await renderQueue();
    api.failRoute(TRANSITION, 'invalid_transition');
    await device.setOnline(false);
    await approveRequest();
    await createRequest();

    await device.setOnline(true);

    expect(api.getCalls('POST /requests')).toHaveLength(1);
  });

  it('keeps its notice across a restart', async () => {
    const { api, commentOnRequest, restartApp } = await renderQueue();
    api.failRoute('POST /requests/:id/comments', 'invalid_transition');
    await commentOnRequest('Which shop?');

    const result = await restartApp();

    expect(result.current.notices).toMatchObject([{ typedText: 'Which shop?' }]);
  });

  it('has no notice once that is dismissed', async () => {
    const { api, result, approveRequest } = await renderQueue();
    api.failRoute(TRANSITION, 'version_conflict');
    await approveRequest();

    await act(async () => result.current.notices[0]?.dismiss());

    expect(result.current.notices).toEqual([]);
  });
});

it('drops a request instead of sending it into a later couple', async () => {
  const { api, device, serverData, result, createRequest } = await renderQueue({ requests: [] });
  api.failRoute('POST /requests', 'unreachable');
  await createRequest();
  serverData.me = buildMe({ couple: buildCouple({ id: 'couple-2' }) });
  await device.receiveChange({ type: 'couple', id: 'couple-2' });
  api.restoreRoute('POST /requests');

  await advanceTime(1000);

  expect(serverData.requests).toEqual([]);
  expect(result.current.notices).toMatchObject([{ message: 'This couple is no longer active.' }]);
});
