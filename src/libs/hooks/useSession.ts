import { useContext } from 'react';
import { useStore } from 'zustand';

import type { Session } from '../session/session';
import { SessionContext, SessionManagerContext } from '../session/sessionContext';
import type { SessionManager } from '../session/sessionManager';
import { useRequiredContext } from './useRequiredContext';

export function useIsSignedIn(): boolean {
  return useContext(SessionContext) !== null;
}

/** Throws while signed out. */
export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SignedInProviders');
}

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'DataProviders');
}

export function useWasSessionRevoked(): boolean {
  return useStore(useSessionManager().store, state => state.wasRevoked);
}
