import NetInfo from '@react-native-community/netinfo';

import type { AppStateService } from '../appState.service';
import type { NetworkService } from '../network.service';

export function createNetworkService(appState: AppStateService): NetworkService {
  // The default reachability probe polls a Google host. Failed API calls are retried instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // iOS sends no event for a change that happens while the app is in the background.
  appState.onStatusChange(status => {
    if (status === 'active') {
      NetInfo.refresh();
    }
  });

  return {
    // `isConnected` is null while unknown, which must not hold back the offline queue.
    onStatusChange: handler =>
      NetInfo.addEventListener(({ isConnected }) => handler(isConnected !== false)),
  };
}
