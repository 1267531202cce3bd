import { act } from '@testing-library/react-native';
import type { AxiosAdapter } from 'axios';

import type { AppStatus } from '../../src/services/appState.service';
import type { AuthenticationResult, UnlockMethod } from '../../src/services/biometrics.service';
import type { ImagePickerResult } from '../../src/services/imagePicker.service';
import type { PushMessageSource, PushPermission } from '../../src/services/push.service';
import type { Services } from '../../src/services/services';
import type { SocketOptions } from '../../src/services/socket.service';
import type { PushMessage, ResourceChange } from '../../src/types/api.generated';
import { createEmitter } from './emitter';
import {
  createFakeFileStorage,
  createFakeKeyValueStorage,
  createFakeTokenStorage,
} from './fakeStorage';

export interface DeviceState {
  appStatus: AppStatus;
  /** The result of each biometric prompt. */
  authenticationResult: AuthenticationResult;
  clipboardText: string;
  imagePickerResult: ImagePickerResult;
  initialUrl: string | null;
  isOnline: boolean;
  languageTag: string;
  pushPermission: PushPermission;
  unlockMethod: UnlockMethod;
}

const DEFAULT_STATE: DeviceState = {
  appStatus: 'active',
  authenticationResult: 'success',
  clipboardText: '',
  imagePickerResult: { status: 'picked', uri: 'file:///tmp/picked.jpg' },
  initialUrl: null,
  isOnline: true,
  languageTag: 'en-US',
  pushPermission: 'granted',
  unlockMethod: 'face_id',
};

/** Returns in-memory `services`, and the `device` through which a test drives and inspects them. */
export function createFakeDevice(httpAdapter: AxiosAdapter, initialState: Partial<DeviceState>) {
  const state = { ...DEFAULT_STATE, ...initialState };
  const storedItems = new Map<string, string>();
  const files = new Map<string, ArrayBuffer>();
  const events = {
    appStatus: createEmitter<AppStatus>(),
    network: createEmitter<boolean>(),
    notificationPress: createEmitter<string>(),
    pushMessage: createEmitter<PushMessage>(),
    resourceChange: createEmitter<ResourceChange>(),
    socketConnect: createEmitter<void>(),
    socketRefusal: createEmitter<void>(),
    url: createEmitter<string>(),
  };

  const push = {
    register: jest.fn(async () => 'push-token'),
    permission: async () => state.pushPermission,
    requestPermission: jest.fn(async (): Promise<PushPermission> => {
      state.pushPermission = 'granted';
      return state.pushPermission;
    }),
    showNotification: jest.fn().mockResolvedValue(undefined),
    onNotificationPress: events.notificationPress.subscribe,
    clearNotifications: jest.fn().mockResolvedValue(undefined),
  };

  const socket = {
    connect: jest.fn(),
    disconnect: jest.fn(),
    onConnect: events.socketConnect.subscribe,
    onPushMessage: events.pushMessage.subscribe,
    onResourceChange: events.resourceChange.subscribe,
  };

  const services = {
    apiUrl: 'https://api.example.com',
    appState: {
      getStatus: () => state.appStatus,
      onStatusChange: events.appStatus.subscribe,
      setHiddenInAppSwitcher: jest.fn(),
    },
    biometrics: {
      getUnlockMethod: async () => state.unlockMethod,
      authenticateUser: jest.fn(async () => state.authenticationResult),
    },
    clipboard: { getText: async () => state.clipboardText, setText: jest.fn() },
    createPushService: (source: PushMessageSource) => ({
      ...push,
      onMessage: source.onPushMessage,
    }),
    fileStorage: createFakeFileStorage(files),
    imagePicker: { pickImage: jest.fn(async () => state.imagePickerResult) },
    keyValueStorage: createFakeKeyValueStorage(storedItems),
    linking: {
      getInitialUrl: async () => state.initialUrl,
      onUrl: events.url.subscribe,
      openUrl: jest.fn().mockResolvedValue(undefined),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
    },
    locale: { getLanguageTag: () => state.languageTag, getCurrencyCode: () => 'USD' },
    network: {
      onStatusChange(handler: (isOnline: boolean) => void) {
        handler(state.isOnline);
        return events.network.subscribe(handler);
      },
    },
    share: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
    },
    splashScreen: { hideSplashScreen: jest.fn().mockResolvedValue(undefined) },
    tokenStorage: createFakeTokenStorage(),
    transport: {
      httpAdapter,
      createSocket({ onRefusal }: SocketOptions) {
        events.socketRefusal.subscribe(onRefusal);
        return socket;
      },
    },
  } satisfies Services;

  const device = {
    files,
    push,
    socket,
    state,
    storedItems,
    setOnline(isOnline: boolean) {
      state.isOnline = isOnline;
      return act(async () => events.network.emit(isOnline));
    },
    setAppStatus(appStatus: AppStatus) {
      state.appStatus = appStatus;
      return act(async () => events.appStatus.emit(appStatus));
    },
    openUrl: (url: string) => act(async () => events.url.emit(url)),
    pressNotification: (url: string) => act(async () => events.notificationPress.emit(url)),
    receivePush: (message: PushMessage) => act(async () => events.pushMessage.emit(message)),
    receiveChange: (change: ResourceChange) => act(async () => events.resourceChange.emit(change)),
    connectSocket: () => act(async () => events.socketConnect.emit()),
    refuseSocket: () => act(async () => events.socketRefusal.emit()),
  };

  return { device, services };
}
