import { createContext } from 'react';

import type { Session } from './session';
import type { SessionManager } from './sessionManager';

export const SessionManagerContext = createContext<SessionManager | null>(null);

/** Null while signed out. */
export const SessionContext = createContext<Session | null>(null);
