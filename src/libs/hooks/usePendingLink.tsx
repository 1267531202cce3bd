import { noop } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';

interface PendingLinkState {
  /** The latest `twoyes://` URL that navigation has not opened yet. */
  pendingLink: string | null;
  openLink(url: string): void;
  clearPendingLink(): void;
}

const PendingLinkContext = createContext<PendingLinkState | null>(null);

/** Stores a link until the user is signed in and the app is unlocked. */
export function PendingLinkProvider({ children }: PropsWithChildren): ReactElement {
  const { linking } = useServices();
  const [pendingLink, setPendingLink] = useState<string | null>(null);

  useEffect(() => {
    linking
      .getInitialUrl()
      .then(initialUrl => setPendingLink(laterUrl => laterUrl ?? initialUrl))
      .catch(noop);
    return linking.onUrl(setPendingLink);
  }, [linking]);

  const clearPendingLink = useCallback(() => setPendingLink(null), []);
  const state = useMemo(
    () => ({ pendingLink, openLink: setPendingLink, clearPendingLink }),
    [pendingLink, clearPendingLink],
  );

  return <PendingLinkContext value={state}>{children}</PendingLinkContext>;
}

export function usePendingLink(): PendingLinkState {
  return useRequiredContext(PendingLinkContext, 'PendingLinkProvider');
}
