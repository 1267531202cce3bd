import { buildClosedRequest, buildRequest } from '../../../test/factories/requests';
import type { PurchaseRequest } from '../../types/api.generated';
import { createQueryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import {
  getCachedDetail,
  getCachedOpenRequests,
  isNewerRequest,
  storeRequest,
  type HistoryData,
} from './requestCache';

function createCache(openRequests: PurchaseRequest[], closedRequests: PurchaseRequest[] = []) {
  const queryClient = createQueryClient();
  const historyKey = queryKeys.history('couple-1', {});
  queryClient.setQueryData(queryKeys.openRequests('couple-1'), openRequests);
  queryClient.setQueryData(historyKey, {
    pages: [{ items: closedRequests, nextCursor: null }],
    pageParams: [null],
  });
  const getHistory = () => queryClient.getQueryData<HistoryData>(historyKey)?.pages[0]?.items;
  return { queryClient, getHistory };
}

describe('isNewerRequest', () => {
  it.each([
    [{ version: 3, updatedAt: '2026-03-10T11:00:00Z' }, true],
    [{ version: 2, updatedAt: '2026-03-10T12:00:00.001000Z' }, true],
    [{ version: 2, updatedAt: '2026-03-10T12:00:00Z' }, false],
    [{ version: 1, updatedAt: '2026-03-10T13:00:00Z' }, false],
  ])('compares %j with version 2 from noon: %s', (fields, isNewer) => {
    const other = buildRequest({ version: 2, updatedAt: '2026-03-10T12:00:00Z' });

    expect(isNewerRequest(buildRequest(fields), other)).toBe(isNewer);
  });
});

describe('storeRequest', () => {
  it('puts a new request first in the open list', () => {
    const { queryClient } = createCache([buildRequest({ id: 'old' })]);

    storeRequest(queryClient, buildRequest({ id: 'new' }));

    expect(getCachedOpenRequests(queryClient)).toMatchObject([{ id: 'new' }, { id: 'old' }]);
  });

  it('keeps the index of a request that stays open', () => {
    const { queryClient } = createCache([buildRequest({ id: 'other' }), buildRequest()]);

    storeRequest(queryClient, buildRequest({ status: 'paused', version: 2 }));

    expect(getCachedOpenRequests(queryClient)).toMatchObject([
      { status: 'pending' },
      { status: 'paused' },
    ]);
  });

  it('moves a closed request from the open list to the top of History', () => {
    const earlierRequest = buildClosedRequest({ id: 'earlier', closedAt: '2026-01-01T00:00:00Z' });
    const { queryClient, getHistory } = createCache([buildRequest()], [earlierRequest]);

    storeRequest(queryClient, buildClosedRequest());

    expect(getCachedOpenRequests(queryClient)).toEqual([]);
    expect(getHistory()).toMatchObject([{ id: 'request-1' }, { id: 'earlier' }]);
  });

  it('updates a request that History already lists', () => {
    const { queryClient, getHistory } = createCache([], [buildClosedRequest()]);

    storeRequest(queryClient, buildClosedRequest({ bought: true, version: 3 }));

    expect(getHistory()).toMatchObject([{ bought: true }]);
  });

  it('keeps a newer Detail', () => {
    const { queryClient } = createCache([]);
    storeRequest(queryClient, buildRequest({ version: 3 }));

    storeRequest(queryClient, buildRequest({ version: 2 }));

    expect(getCachedDetail(queryClient, 'request-1')?.version).toBe(3);
  });

  it('does not reopen a request that History lists as closed', () => {
    const { queryClient } = createCache([], [buildClosedRequest()]);

    storeRequest(queryClient, buildRequest());

    expect(getCachedOpenRequests(queryClient)).toEqual([]);
  });
});
