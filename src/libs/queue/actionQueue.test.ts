import { advanceTime } from '../../../test/environment';
import { buildClosedRequest } from '../../../test/factories/requests';
import { failStorageWrites } from '../../../test/fakes/fakeStorage';
import { renderQueue } from '../../../test/renderQueue';

jest.useFakeTimers();

const THREE_DAYS_MS = 3 * 24 * 3_600_000;

describe('online', () => {
  it('stores an action before it sends it', async () => {
    const { api, device, approveRequest } = await renderQueue();
    const getStoredQueue = jest.fn(() => device.storedItems.get('users/alex/queue'));
    api.handleRoute('POST /requests/:id/transition', getStoredQueue);

    await approveRequest('Enjoy them');

    expect(getStoredQueue).toHaveReturnedWith(expect.stringContaining('Enjoy them'));
  });

  it('fails a write that cannot be stored, and does not send it', async () => {
    const { api, services, result, createRequest } = await renderQueue();
    failStorageWrites(services);

    await createRequest();

    expect(result.current.creation.error?.message).toBe('disk is full');
    expect(api.getCalls('POST /requests')).toEqual([]);
  });

  it('sends a transition with the version that the user saw and an idempotency key', async () => {
    const { api, approveRequest } = await renderQueue();

    await approveRequest('Enjoy them');

    expect(api.getBodies('POST /requests/:id/transition')).toEqual([
      { action: 'approve', note: 'Enjoy them', version: 1, eventId: expect.any(String) },
    ]);
  });

  it('sends a comment with an idempotency key', async () => {
    const { api, commentOnRequest } = await renderQueue();

    await commentOnRequest('Which shop?');

    expect(api.getBodies('POST /requests/:id/comments')).toEqual([
      { note: 'Which shop?', eventId: expect.any(String) },
    ]);
  });

  it('sends a new request under the id that it returns', async () => {
    const { api, result, createRequest } = await renderQueue();

    await createRequest();

    expect(api.getBodies('POST /requests')).toEqual([
      {
        id: result.current.creation.data,
        title: 'Rain jacket',
        amountMinor: 8900,
        categoryId: 'clothing',
        link: null,
        reason: null,
        manual: false,
      },
    ]);
  });

  it('sends the next action only after the response to the previous one', async () => {
    const { api, createRequest, approveRequest } = await renderQueue();
    api.holdResponses('POST /requests');
    await createRequest();

    await approveRequest();

    expect(api.getCalls('POST /requests/:id/transition')).toEqual([]);
  });
});

describe('offline', () => {
  it('lists a new request as sending', async () => {
    const { device, result, createRequest } = await renderQueue({ requests: [] });
    await device.setOnline(false);

    await createRequest();

    expect(result.current.openRequests).toMatchObject([
      { title: 'Rain jacket', categoryName: 'Clothing', requesterId: 'alex', isSending: true },
    ]);
  });

  it('predicts no outcome and offers no action for an answered request', async () => {
    const { device, result, approveRequest } = await renderQueue();
    await device.setOnline(false);

    await approveRequest();

    expect(result.current.openRequests).toMatchObject([
      { status: 'pending', isSending: true, availableActions: [] },
    ]);
  });

  it('applies the server’s evaluation of a new request on reconnect', async () => {
    const { api, device, result, createRequest } = await renderQueue({ requests: [] });
    api.handleRoute('POST /requests', ({ body }) =>
      buildClosedRequest({ ...body, status: 'auto_approved' }),
    );
    await device.setOnline(false);
    await createRequest();

    await device.setOnline(true);

    expect(result.current.openRequests).toEqual([]);
  });

  it('sends nothing for a request after Stop sending', async () => {
    const { api, device, approveRequest, stopSending } = await renderQueue();
    await device.setOnline(false);
    await approveRequest();
    await stopSending('request-1');

    await device.setOnline(true);

    expect(api.getCalls('POST /requests/:id/transition')).toEqual([]);
  });

  it('sends the action that follows a stopped one', async () => {
    const { api, device, approveRequest, createRequest, stopSending } = await renderQueue();
    await device.setOnline(false);
    await approveRequest();
    await createRequest();
    await stopSending('request-1');

    await device.setOnline(true);

    expect(api.getCalls('POST /requests')).toHaveLength(1);
  });
});

describe('restart', () => {
  it('repeats a write that was in flight with the same idempotency key', async () => {
    const { api, approveRequest, restartApp } = await renderQueue();
    api.holdResponses('POST /requests/:id/transition');
    await approveRequest();

    await restartApp();

    const [firstBody, secondBody] = api.getBodies('POST /requests/:id/transition');
    expect(secondBody).toEqual({ action: 'approve', version: 1, eventId: firstBody?.eventId });
  });

  it('lists a request once when the server had it before the restart', async () => {
    const { api, createRequest, restartApp } = await renderQueue({ requests: [] });
    api.holdResponses('POST /requests');
    await createRequest();

    const result = await restartApp();

    expect(result.current.openRequests).toMatchObject([{ title: 'Rain jacket' }]);
  });

  it('does not repeat a write that the server confirmed', async () => {
    const { api, createRequest, restartApp } = await renderQueue();
    await createRequest();

    await restartApp();

    expect(api.getCalls('POST /requests')).toHaveLength(1);
  });

  it('still lists a request as sending after three days offline', async () => {
    const { device, createRequest, restartApp } = await renderQueue({ requests: [] });
    await device.setOnline(false);
    await createRequest();
    await advanceTime(THREE_DAYS_MS);

    const result = await restartApp();

    expect(result.current.openRequests).toMatchObject([{ title: 'Rain jacket', isSending: true }]);
  });

  it('delivers in order after three days offline', async () => {
    const { api, device, createRequest, approveRequest, restartApp } = await renderQueue();
    await device.setOnline(false);
    await createRequest({ title: 'First' });
    await approveRequest('Second');
    await createRequest({ title: 'Third' });
    await advanceTime(THREE_DAYS_MS);
    await restartApp();

    await device.setOnline(true);

    const writes = api.getCalls().filter(call => call.route.startsWith('POST /requests'));
    expect(writes.map(({ body }) => body.title ?? body.note)).toEqual(['First', 'Second', 'Third']);
  });
});
