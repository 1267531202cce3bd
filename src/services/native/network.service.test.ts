import type { AppStateService } from '../appState.service';
import { createNetworkService } from './network.service';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));

const netInfo = jest.requireMock('@react-native-community/netinfo');
const appState: jest.Mocked<AppStateService> = {
  getStatus: jest.fn(),
  onStatusChange: jest.fn(),
  setHiddenInAppSwitcher: jest.fn(),
};

beforeEach(() => {
  jest.clearAllMocks();
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected %p to isOnline %p', (isConnected, expectedIsOnline) => {
  const handler = jest.fn();
  createNetworkService(appState).onStatusChange(handler);
  const [emitState] = netInfo.addEventListener.mock.lastCall;

  emitState({ isConnected, isInternetReachable: false });

  expect(handler).toHaveBeenCalledWith(expectedIsOnline);
});

it('disables the reachability probe of a third-party host', () => {
  createNetworkService(appState);

  const [configuration] = netInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it('refreshes the status when the app returns to the foreground', () => {
  createNetworkService(appState);
  const emitAppStatus = appState.onStatusChange.mock.lastCall?.[0];

  emitAppStatus?.('active');

  expect(netInfo.refresh).toHaveBeenCalledTimes(1);
});
