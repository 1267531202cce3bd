import { act } from '@testing-library/react-native';
import { useContext } from 'react';

import { advanceTime, type EnvironmentOptions } from '../../../test/environment';
import { buildMe, buildUser } from '../../../test/factories/accounts';
import { buildDraft, buildRequest } from '../../../test/factories/requests';
import { renderAppHook } from '../../../test/renderAppHook';
import { queryKeys } from '../cache/queryKeys';
import { useSessionManager } from '../hooks/useSession';
import { useVerifyCode } from '../queries/auth';
import type { Session } from './session';
import { SessionContext } from './sessionContext';

jest.useFakeTimers();

const COMMENT = 'POST /requests/:id/comments';

async function renderSession(options?: EnvironmentOptions) {
  const app = await renderAppHook(
    () => ({
      manager: useSessionManager(),
      session: useContext(SessionContext),
      verification: useVerifyCode(),
    }),
    { requests: [buildRequest()], ...options },
  );
  const { api, device, result, serverData } = app;
  const getSession = () => result.current.session as Session;

  return {
    ...app,
    signOut: () => act(() => result.current.manager.signOut(getSession())),
    deleteAccount: () => act(() => result.current.manager.deleteAccount(getSession())),
    async signIn(userId: string) {
      serverData.me =
        userId === 'alex' ? buildMe() : buildMe({ user: buildUser({ id: userId }), couple: null });
      await act(async () =>
        result.current.verification.mutate({ email: `${userId}@example.com`, code: '012345' }),
      );
    },
    async revokeSession() {
      api.failRoute('GET /me', 'unauthorized');
      await device.refuseSocket();
      api.restoreRoute('GET /me');
    },
    /** Leaves a cache, a draft, a photo and an unsent comment on the device. */
    async storeUserData() {
      const { queue, stores } = getSession();
      device.files.set('users/alex/uploads/jacket.jpg', new ArrayBuffer(1));
      api.failRoute(COMMENT, 'unreachable');
      await stores.draft.updateState(() => ({ draft: buildDraft() }));
      await queue.enqueueAction({
        type: 'comment',
        id: 'action-1',
        coupleId: 'couple-1',
        requestId: 'request-1',
        requestTitle: 'Wireless headphones',
        queuedAt: '2026-03-10T12:00:00Z',
        body: { note: 'Which shop?' },
      });
      await advanceTime(100);
      api.restoreRoute(COMMENT);
    },
  };
}

describe('restore', () => {
  it('opens the stored session without a connection', async () => {
    const { device, restartApp } = await renderSession();
    await advanceTime(100);
    await device.setOnline(false);

    const result = await restartApp();

    expect(result.current.session?.userId).toBe('alex');
  });

  it('discards a keychain token from an earlier installation', async () => {
    const { result, services } = await renderSession({
      prepare: ({ device }) => device.storedItems.clear(),
    });

    expect(result.current.session).toBeNull();
    expect(await services.tokenStorage.getToken()).toBeNull();
  });

  it('starts signed out when the keychain is unreadable', async () => {
    const { result } = await renderSession({
      prepare: ({ services }) =>
        jest
          .spyOn(services.tokenStorage, 'getToken')
          .mockRejectedValue(new Error('keystore failed')),
    });

    expect(result.current.session).toBeNull();
  });

  it('opens the session of the last sign-in', async () => {
    const { signIn, restartApp } = await renderSession({ isSignedIn: false });
    await signIn('chris');

    const result = await restartApp();

    expect(result.current.session).toMatchObject({ userId: 'chris', token: 'token-chris' });
  });
});

describe('sign-out', () => {
  it('revokes the session', async () => {
    const { api, signOut } = await renderSession();

    await signOut();

    expect(api.getCalls('DELETE /auth/session')).toMatchObject([{ token: 'token-alex' }]);
  });

  it('removes the token without a connection', async () => {
    const { device, services, signOut } = await renderSession();
    await device.setOnline(false);

    await signOut();

    expect(await services.tokenStorage.getToken()).toBeNull();
  });

  it('leaves only the app lock setting on the device', async () => {
    const { device, storeUserData, signOut } = await renderSession({ isAppLockEnabled: true });
    await storeUserData();

    await signOut();

    expect([...device.storedItems.keys(), ...device.files.keys()]).toEqual(['users/alex/appLock']);
  });

  it('never retries an action under the next user', async () => {
    const { api, storeUserData, signOut, signIn } = await renderSession();
    await storeUserData();
    await signOut();
    await signIn('chris');

    await advanceTime(60_000);

    expect(api.getCalls(COMMENT)).toMatchObject([{ token: 'token-alex' }]);
  });

  it('discards a response that arrives after the next user signed in', async () => {
    const { api, device, result, signOut, signIn } = await renderSession();
    const releaseResponses = api.holdResponses('GET /me');
    await device.connectSocket();
    api.restoreRoute('GET /me');
    await signOut();
    await signIn('chris');

    await act(async () => releaseResponses());

    expect(result.current.session?.queryClient.getQueryData(queryKeys.me)).toMatchObject({
      user: { id: 'chris' },
    });
  });

  it('ignores a 401 that arrives after the next user signed in', async () => {
    const { api, device, result, signOut, signIn } = await renderSession();
    api.failRoute('GET /me', 'unauthorized');
    const releaseResponses = api.holdResponses('GET /me');
    await device.connectSocket();
    api.restoreRoute('GET /me');
    await signOut();
    await signIn('chris');

    await act(async () => releaseResponses());

    expect(result.current.session?.userId).toBe('chris');
  });
});

describe('a 401', () => {
  it('signs the user out', async () => {
    const { result, revokeSession } = await renderSession();

    await revokeSession();

    expect(result.current.session).toBeNull();
  });

  it('leaves the stored queue untouched when it answers a queued action', async () => {
    const { api, device, storeUserData } = await renderSession();
    await storeUserData();
    const storedQueue = device.storedItems.get('users/alex/queue');
    api.failRoute(COMMENT, 'unauthorized');

    await advanceTime(1000);

    expect(api.getCalls(COMMENT)).toHaveLength(2);
    expect(device.storedItems.get('users/alex/queue')).toBe(storedQueue);
  });

  it.each([
    ['alex', ['token-alex', 'token-alex']],
    ['chris', ['token-alex']],
  ])('sends Alex’s queue again only if Alex signs in: %s', async (userId, expectedTokens) => {
    const { api, storeUserData, revokeSession, signIn } = await renderSession();
    await storeUserData();
    await revokeSession();

    await signIn(userId);

    expect(api.getCalls(COMMENT).map(call => call.token)).toEqual(expectedTokens);
  });
});

describe('account deletion', () => {
  it('leaves nothing on the device', async () => {
    const { device, storeUserData, deleteAccount } = await renderSession({
      isAppLockEnabled: true,
    });
    await storeUserData();

    await deleteAccount();

    expect([...device.storedItems.keys(), ...device.files.keys()]).toEqual([]);
  });

  it('keeps the session when the server cannot be reached', async () => {
    const { api, result, deleteAccount } = await renderSession();
    api.failRoute('DELETE /me', 'unreachable');

    await expect(deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });

    expect(result.current.session?.userId).toBe('alex');
  });
});
