import { AppState } from 'react-native';

import { createAppStateService } from './appState.service';
import AppLockAndroid from './specs/NativeAppLockAndroid';

jest.mock('./specs/NativeAppLockAndroid', () => ({ setHiddenInRecents: jest.fn() }));

const addEventListener = jest.mocked(AppState.addEventListener);
const appState = createAppStateService();

it.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'inactive'],
] as const)('maps the native state %s to %s', (nativeState, expectedStatus) => {
  AppState.currentState = nativeState;

  expect(appState.getStatus()).toBe(expectedStatus);
});

it('reports a status change', () => {
  const handler = jest.fn();
  appState.onStatusChange(handler);
  const emitChange = addEventListener.mock.lastCall?.[1];

  emitChange?.('background');

  expect(handler).toHaveBeenCalledWith('background');
});

it('hides the app in Android’s Recents', () => {
  appState.setHiddenInAppSwitcher(true);

  expect(AppLockAndroid?.setHiddenInRecents).toHaveBeenCalledWith(true);
});
