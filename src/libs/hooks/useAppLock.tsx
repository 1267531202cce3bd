import {
  createContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { AuthenticationResult } from '../../services/biometrics.service';
import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';
import { useSession } from './useSession';

interface AppLock {
  isEnabled: boolean;
  isLocked: boolean;
  /** Whether content must be hidden because the app is not active, as in the app switcher. */
  isCovered: boolean;
  /** Whether the app is active and unlocked. */
  isContentVisible: boolean;
  unlockApp(): Promise<AuthenticationResult>;
  /** Prompts first. The setting changes only if the result is `success`. */
  setEnabled(isEnabled: boolean): Promise<AuthenticationResult>;
}

/**
 * The prompt opens by itself only in `awaitingPrompt`. A prompt takes the app out of the
 * foreground and back, so prompting on every return would loop after a cancellation.
 */
type LockStatus = 'unlocked' | 'awaitingPrompt' | 'prompted';

const AppLockContext = createContext<AppLock | null>(null);

export function AppLockProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation('notifications');
  const { appState, biometrics } = useServices();
  const settingStore = useSession().stores.appLock;
  const { isEnabled } = useStore(settingStore);
  const [appStatus, setAppStatus] = useState(() => appState.getStatus());
  const [lockStatus, setLockStatus] = useState<LockStatus>(
    isEnabled ? 'awaitingPrompt' : 'unlocked',
  );
  const pendingPrompt = useRef<Promise<AuthenticationResult> | null>(null);

  async function showPrompt(): Promise<AuthenticationResult> {
    const result = await biometrics.authenticateUser(t('unlockPrompt'));
    pendingPrompt.current = null;
    const canUnlock = result === 'success' || result === 'no_screen_lock';
    setLockStatus(status => (canUnlock || status === 'unlocked' ? 'unlocked' : 'prompted'));
    if (result === 'no_screen_lock') {
      await settingStore.updateState(() => ({ isEnabled: false }));
    }
    return result;
  }

  function unlockApp(): Promise<AuthenticationResult> {
    pendingPrompt.current ??= showPrompt();
    return pendingPrompt.current;
  }

  async function setEnabled(shouldEnable: boolean): Promise<AuthenticationResult> {
    const result = await unlockApp();
    if (result === 'success') {
      await settingStore.updateState(() => ({ isEnabled: shouldEnable }));
    }
    return result;
  }

  useEffect(() => {
    return appState.onStatusChange(newAppStatus => {
      setAppStatus(newAppStatus);
      if (newAppStatus === 'background' && settingStore.getState().isEnabled) {
        setLockStatus(status => (status === 'unlocked' ? 'awaitingPrompt' : status));
      }
    });
  }, [appState, settingStore]);

  const onPromptDue = useEffectEvent(unlockApp);
  const isPromptDue = lockStatus === 'awaitingPrompt' && appStatus === 'active';
  useEffect(() => {
    if (isPromptDue) {
      onPromptDue();
    }
  }, [isPromptDue]);

  useEffect(() => {
    appState.setHiddenInAppSwitcher(isEnabled);
    return () => appState.setHiddenInAppSwitcher(false);
  }, [appState, isEnabled]);

  const appLock: AppLock = {
    isEnabled,
    isLocked: lockStatus !== 'unlocked',
    isCovered: isEnabled && appStatus !== 'active',
    isContentVisible: lockStatus === 'unlocked' && appStatus === 'active',
    unlockApp,
    setEnabled,
  };

  return <AppLockContext value={appLock}>{children}</AppLockContext>;
}

export function useAppLock(): AppLock {
  return useRequiredContext(AppLockContext, 'AppLockProvider');
}
