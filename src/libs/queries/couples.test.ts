import { act } from '@testing-library/react-native';

import { buildMe, buildPairingCouple } from '../../../test/factories/accounts';
import { renderAppHook } from '../../../test/renderAppHook';
import type { Me } from '../../types/api.generated';
import {
  useCreateCouple,
  useExportHistory,
  useJoinCouple,
  useLeaveCouple,
  useRenewInvite,
} from './couples';
import { useMe } from './me';

jest.useFakeTimers({ now: new Date(2026, 2, 10) });

/** `GET /me` stops responding, so a test sees only what the write puts in the cache. */
async function renderWrite<Mutation>(useWrite: () => Mutation, me: Me = buildMe()) {
  const app = await renderAppHook(() => ({ write: useWrite(), couple: useMe().data?.couple }), {
    me,
  });
  app.api.holdResponses('GET /me');
  return app;
}

it('shows the invite of a created couple at once', async () => {
  const { result } = await renderWrite(useCreateCouple, buildMe({ couple: null }));

  await act(async () => result.current.write.mutate({ displayName: 'Alex', currency: 'USD' }));

  expect(result.current.couple?.invite?.code).toBe('K7M4QX');
});

it('shows a joined couple at once', async () => {
  const { result } = await renderWrite(useJoinCouple, buildMe({ couple: null }));

  await act(async () => result.current.write.mutate({ displayName: 'Alex', code: 'K7M4QX' }));

  expect(result.current.couple?.status).toBe('active');
});

it('shows a renewed invite at once', async () => {
  const couple = buildPairingCouple({
    invite: { code: 'AAAAAA', expiresAt: '2026-01-01T00:00:00Z' },
  });
  const { result } = await renderWrite(useRenewInvite, buildMe({ couple }));

  await act(async () => result.current.write.mutate());

  expect(result.current.couple?.invite?.code).toBe('K7M4QX');
});

it('has no couple at once after leaving', async () => {
  const { result } = await renderWrite(useLeaveCouple);

  await act(async () => result.current.write.mutate());

  expect(result.current.couple).toBeNull();
});

it('refuses to leave without a connection', async () => {
  const { device, result } = await renderWrite(useLeaveCouple);
  await device.setOnline(false);

  await act(async () => result.current.write.mutate());

  expect(result.current.write.error).toMatchObject({ code: 'offline' });
});

it('finds a created couple whose response was lost', async () => {
  const { api, serverData, result } = await renderWrite(useCreateCouple, buildMe({ couple: null }));
  api.restoreRoute('GET /me');
  api.failRoute('POST /couples', 'unreachable');
  serverData.me = buildMe({ couple: buildPairingCouple() });

  await act(async () => result.current.write.mutate({ displayName: 'Alex', currency: 'USD' }));

  expect(result.current.couple?.status).toBe('pairing');
});

it('shares the export as a dated CSV file', async () => {
  const { services, result } = await renderWrite(useExportHistory);

  await act(async () => result.current.write.mutate({ coupleId: 'couple-1' }));

  expect(services.share.shareFile).toHaveBeenCalledWith({
    uri: 'file:///exports/twoyes-history-2026-03-10.csv',
    fileName: 'twoyes-history-2026-03-10.csv',
    mimeType: 'text/csv',
  });
});
