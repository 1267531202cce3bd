import { act } from '@testing-library/react-native';

import { buildCouple, buildMe } from '../../../test/factories/accounts';
import { buildClosedRequest, buildRequests } from '../../../test/factories/requests';
import { renderAppHook } from '../../../test/renderAppHook';
import { useHistory } from './history';

function renderHistory(requestCount: number) {
  return renderAppHook(() => useHistory({}), {
    requests: buildRequests(requestCount, buildClosedRequest),
  });
}

it('loads one page at first', async () => {
  const { result } = await renderHistory(31);

  expect(result.current.data).toHaveLength(30);
});

it('appends the next page', async () => {
  const { result } = await renderHistory(31);

  await act(async () => result.current.loadNextPage());

  expect(result.current.data).toHaveLength(31);
});

it('keeps the loaded rows when the next page fails', async () => {
  const { device, result } = await renderHistory(31);
  await device.setOnline(false);

  await act(async () => result.current.loadNextPage());

  expect(result.current).toMatchObject({ data: { length: 30 }, isFetchNextPageError: true });
});

it('passes the filters to the server', async () => {
  const { api } = await renderAppHook(() => useHistory({ status: ['declined'], search: '%' }));

  expect(api.getCalls('GET /requests').map(call => call.query)).toContainEqual({
    state: 'closed',
    status: ['declined'],
    search: '%',
    coupleId: 'couple-1',
    cursor: null,
  });
});

it('lists the requests of a past couple', async () => {
  const { result } = await renderAppHook(() => useHistory({}, 'past'), {
    me: buildMe({ pastCouples: [buildCouple({ id: 'past', status: 'dissolved' })] }),
    requests: [
      buildClosedRequest({ id: 'current' }),
      buildClosedRequest({ id: 'earlier', coupleId: 'past' }),
    ],
  });

  expect(result.current.data).toMatchObject([{ id: 'earlier' }]);
});

describe('with more than ten pages loaded', () => {
  async function renderElevenPages() {
    const rendered = await renderHistory(330);
    for (let pageCount = 1; pageCount < 11; pageCount++) {
      await act(async () => rendered.result.current.loadNextPage());
    }
    const countHistoryCalls = () =>
      rendered.api.getCalls('GET /requests').filter(call => call.query.state === 'closed').length;
    return { ...rendered, countHistoryCalls };
  }

  it('does not load the pages again after a change', async () => {
    const { device, countHistoryCalls } = await renderElevenPages();
    const initialCallCount = countHistoryCalls();

    await device.receiveChange({ type: 'request', id: 'request-1' });

    expect(countHistoryCalls()).toBe(initialCallCount);
  });

  it('keeps ten pages after unloading the older ones', async () => {
    const { result } = await renderElevenPages();

    await act(async () => result.current.unloadOlderPages());

    expect(result.current.data).toHaveLength(300);
  });

  it('shows a request that closed meanwhile after unloading the older pages', async () => {
    const { result, serverData } = await renderElevenPages();
    serverData.requests.unshift(buildClosedRequest({ id: 'newest' }));

    await act(async () => result.current.unloadOlderPages());

    expect(result.current.data?.[0]?.id).toBe('newest');
  });
});
