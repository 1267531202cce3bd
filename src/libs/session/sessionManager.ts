import { noop } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import { getFailureCode } from '../../services/apiError';
import type { Services } from '../../services/services';
import { removeAppLockSetting, removeCachedData, removeUnsentData } from '../storage/userData';
import {
  loadCredentials,
  removeCredentials,
  saveCredentials,
  type Credentials,
} from './credentials';
import { createApiClient, openSession, type Session } from './session';

interface SessionState {
  isRestored: boolean;
  session: Session | null;
  /** Whether a 401 ended the last session, rather than an action of the user. */
  wasRevoked: boolean;
}

export interface SessionManager {
  store: StoreApi<SessionState>;
  restoreSession(): Promise<void>;
  /** Undoes `restoreSession`. The user stays signed in. */
  closeSession(): void;
  signIn(credentials: Credentials): Promise<void>;
  signOut(session: Session): Promise<void>;
  deleteAccount(session: Session): Promise<void>;
}

type RemoveUserData = (services: Services, userId: string) => Promise<void>;

export function createSessionManager(services: Services): SessionManager {
  const store = createStore<SessionState>(() => ({
    isRestored: false,
    session: null,
    wasRevoked: false,
  }));

  async function startSession(credentials: Credentials): Promise<void> {
    const session: Session = await openSession(services, credentials, () =>
      endRevokedSession(session),
    );
    store.setState({ session, wasRevoked: false });
  }

  /** Keeps the unsent data, which is sent when the same user signs in again. */
  function endRevokedSession(session: Session): Promise<void> {
    store.setState({ wasRevoked: true });
    return endSession(session, [removeCachedData]);
  }

  async function endSession(session: Session, removals: RemoveUserData[]): Promise<void> {
    session.close();
    store.setState({ session: null });
    // One failed removal must not skip the others.
    await Promise.allSettled([
      removeCredentials(services),
      session.push.clearNotifications(),
      ...removals.map(removeUserData => removeUserData(services, session.userId)),
    ]);
  }

  async function restoreSession(): Promise<void> {
    try {
      const credentials = await loadCredentials(services);
      if (credentials) {
        await startSession(credentials);
      }
    } catch {
      // With an unreadable keychain or storage, the user signs in again. Nothing is removed.
    }
    store.setState({ isRestored: true });
  }

  function closeSession(): void {
    store.getState().session?.close();
    store.setState(store.getInitialState());
  }

  async function signIn(credentials: Credentials): Promise<void> {
    await saveCredentials(services, credentials);
    await startSession(credentials);
  }

  async function signOut(session: Session): Promise<void> {
    // Signing out also works offline, so it does not wait for the server. The session's own
    // client is about to be aborted.
    createApiClient(services, { token: session.token }).delete('/auth/session').catch(noop);
    await endSession(session, [removeCachedData, removeUnsentData]);
  }

  async function deleteAccount(session: Session): Promise<void> {
    try {
      // The deletion revokes the session, which may abort its client before the response arrives.
      await createApiClient(services, { token: session.token }).delete('/me');
    } catch (error) {
      if (getFailureCode(error) === 'unauthorized') {
        await endRevokedSession(session);
      }
      throw error;
    }
    store.setState({ wasRevoked: false });
    await endSession(session, [removeCachedData, removeUnsentData, removeAppLockSetting]);
  }

  return { store, restoreSession, closeSession, signIn, signOut, deleteAccount };
}
