import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { subscribeToLiveUpdates } from '../cache/liveUpdates';
import { AppLockProvider } from '../hooks/useAppLock';
import { useIsOnline } from '../hooks/useIsOnline';
import { useSession } from '../hooks/useSession';
import { usePushMessages } from '../notifications/usePushMessages';
import { usePushSetup } from '../notifications/usePushSetup';
import { useMe } from '../queries/me';
import { usePrefetchOpenRequests } from '../queries/requests';
import { useRules } from '../queries/rules';
import type { Session } from './session';
import { SessionContext } from './sessionContext';

export function SignedInProviders({
  session,
  children,
}: PropsWithChildren<{ session: Session }>): ReactElement {
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <AppLockProvider>
          <SessionEffects />
          {children}
        </AppLockProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}

/** Runs while the user is signed in, whichever screen is open. */
function SessionEffects(): ReactElement | null {
  const { queryClient, socket } = useSession();
  const isOnline = useIsOnline();
  const isPaired = useMe().data?.couple?.status === 'active';

  usePushSetup(isPaired);
  usePushMessages();

  useEffect(() => subscribeToLiveUpdates(socket, queryClient), [socket, queryClient]);

  useEffect(() => {
    if (isOnline) {
      socket.connect();
    }
    return () => socket.disconnect();
  }, [socket, isOnline]);

  return isPaired ? <OfflinePrefetch /> : null;
}

/** Loads what asking and answering need, so that both work when the connection is lost. */
function OfflinePrefetch(): null {
  useRules();
  usePrefetchOpenRequests();
  return null;
}
