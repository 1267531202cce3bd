import { advanceTime, type EnvironmentOptions } from '../../../test/environment';
import { buildClosedRequest, buildRequest, buildRequests } from '../../../test/factories/requests';
import { buildRules } from '../../../test/factories/rules';
import { renderAppHook } from '../../../test/renderAppHook';
import { useSession } from '../hooks/useSession';
import { useHistory } from '../queries/history';
import { useOpenRequests } from '../queries/requests';
import { useRules } from '../queries/rules';
import { queryKeys } from './queryKeys';
import { getCachedDetail, type HistoryData } from './requestCache';

jest.useFakeTimers();

const CACHE_KEY = 'users/alex/queryCache';

async function renderCachedHook<Result>(useHook: () => Result, options?: EnvironmentOptions) {
  const app = await renderAppHook(useHook, options);

  async function restartOffline() {
    await advanceTime(100);
    await app.device.setOnline(false);
    return (await app.restartApp()).current;
  }

  return { ...app, restartOffline };
}

describe('a cold start without a connection', () => {
  it('has the open requests', async () => {
    const { restartOffline } = await renderCachedHook(useOpenRequests, {
      requests: [buildRequest()],
    });

    const { data } = await restartOffline();

    expect(data).toMatchObject([{ title: 'Wireless headphones' }]);
  });

  it('has the timeline of an open request that was never opened', async () => {
    const { restartOffline } = await renderCachedHook(useSession, { requests: [buildRequest()] });

    const { queryClient } = await restartOffline();

    expect(getCachedDetail(queryClient, 'request-1')?.events).toMatchObject([{ type: 'created' }]);
  });

  it('has the rules although no screen loaded them', async () => {
    const { restartOffline } = await renderCachedHook(useSession);

    const { queryClient } = await restartOffline();

    expect(queryClient.getQueryData(queryKeys.rules('couple-1'))).toMatchObject({
      approvalLimitMinor: 5000,
    });
  });

  it('has the loaded History', async () => {
    const { restartOffline } = await renderCachedHook(() => useHistory({}), {
      requests: [buildClosedRequest()],
    });

    const { data } = await restartOffline();

    expect(data).toMatchObject([{ status: 'approved' }]);
  });

  it('has no search results', async () => {
    const { restartOffline } = await renderCachedHook(() => useHistory({ search: 'head' }), {
      requests: [buildClosedRequest()],
    });

    const history = await restartOffline();

    expect(history).toMatchObject({ data: undefined, error: { code: 'offline' } });
  });

  it('has data whose last refetch failed', async () => {
    const { api, device, restartOffline } = await renderCachedHook(() => useRules().data);
    api.failRoute('GET /rules', 'not_found');
    await device.connectSocket();

    const rules = await restartOffline();

    expect(rules?.approvalLimitMinor).toBe(5000);
  });
});

it('refetches restored data', async () => {
  const { serverData, restartApp } = await renderAppHook(() => useRules().data);
  await advanceTime(100);
  serverData.rules = buildRules({ approvalLimitMinor: 8000 });

  const result = await restartApp();

  expect(result.current?.approvalLimitMinor).toBe(8000);
});

it('drops a cache of another version', async () => {
  const storedCache =
    '{"version":0,"queries":[{"queryKey":["live","old"],"data":1,"updatedAt":1}]}';

  const { result } = await renderAppHook(useSession, {
    prepare: ({ device }) => device.storedItems.set(CACHE_KEY, storedCache),
  });

  expect(result.current.queryClient.getQueryData(['live', 'old'])).toBeUndefined();
});

it('keeps the first ten pages of History', async () => {
  const { result, restartOffline } = await renderCachedHook(useSession);
  const queryKey = queryKeys.history('couple-1', {});
  result.current.queryClient.setQueryData(queryKey, {
    pages: Array(12).fill({ items: [] }),
    pageParams: Array(12).fill(null),
  });

  const { queryClient } = await restartOffline();

  expect(queryClient.getQueryData<HistoryData>(queryKey)?.pages).toHaveLength(10);
});

it('keeps an open request rather than newer closed ones when it is full', async () => {
  const { device, result, restartOffline } = await renderCachedHook(useSession, {
    requests: [buildRequest({ id: 'open' })],
  });
  await advanceTime(100);
  buildRequests(1000, buildClosedRequest).forEach(request =>
    result.current.queryClient.setQueryData(queryKeys.request(request.id), request),
  );

  const { queryClient } = await restartOffline();

  expect(device.storedItems.get(CACHE_KEY)?.length).toBeLessThan(610_000);
  expect(getCachedDetail(queryClient, 'open')?.status).toBe('pending');
});
