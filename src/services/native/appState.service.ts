import { AppState, type AppStateStatus } from 'react-native';

import type { AppStateService, AppStatus } from '../appState.service';
import AppLockAndroid from './specs/NativeAppLockAndroid';

function toAppStatus(state: AppStateStatus): AppStatus {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export function createAppStateService(): AppStateService {
  return {
    getStatus: () => toAppStatus(AppState.currentState),

    onStatusChange(handler) {
      const subscription = AppState.addEventListener('change', state =>
        handler(toAppStatus(state)),
      );
      return () => subscription.remove();
    },

    // iOS takes its snapshot after the `inactive` status, during which the app draws a cover.
    setHiddenInAppSwitcher: isHidden => AppLockAndroid?.setHiddenInRecents(isHidden),
  };
}
