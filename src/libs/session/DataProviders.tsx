import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { createQueryClient } from '../cache/queryClient';
import { PendingLinkProvider } from '../hooks/usePendingLink';
import { useServices } from '../hooks/useServices';
import { SessionManagerContext } from './sessionContext';
import { createSessionManager } from './sessionManager';
import { SignedInProviders } from './SignedInProviders';

/**
 * Renders nothing until the stored session is restored. `children` are remounted at every sign-in
 * and sign-out, so that no component state passes from one user to the next.
 */
export function DataProviders({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [sessionManager] = useState(() => createSessionManager(services));
  const { isRestored, session } = useStore(sessionManager.store);

  useEffect(() => {
    onlineManager.setEventListener(setOnline => services.network.onStatusChange(setOnline));
    focusManager.setEventListener(setFocused =>
      services.appState.onStatusChange(status => setFocused(status !== 'background')),
    );
  }, [services]);

  useEffect(() => {
    sessionManager.restoreSession();
    return sessionManager.closeSession;
  }, [sessionManager]);

  return (
    <SessionManagerContext value={sessionManager}>
      <PendingLinkProvider>
        {session && <SignedInProviders session={session}>{children}</SignedInProviders>}
        {!session && isRestored && <SignedOutProviders>{children}</SignedOutProviders>}
      </PendingLinkProvider>
    </SessionManagerContext>
  );
}

function SignedOutProviders({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
