import type { BiometricsService } from '../../src/services/biometrics.service';
import type { LinkingService } from '../../src/services/linking.service';
import type { Services } from '../../src/services/services';
import type { ShareService } from '../../src/services/share.service';
import type { Device } from '../device/Device';
import { createFileStorage } from './fileStorage';
import { createImagePicker } from './imagePicker';
import { createNetwork, createTransport } from './network';
import { createPushService } from './push';

function createBiometrics(device: Device): BiometricsService {
  return {
    async getUnlockMethod() {
      return device.getState().authenticationResult === 'no_screen_lock' ? 'none' : 'face_id';
    },
    async authenticateUser() {
      const { authenticationPromptCount, authenticationResult } = device.getState();
      device.updateState({ authenticationPromptCount: authenticationPromptCount + 1 });
      return authenticationResult;
    },
  };
}

function createLinking(device: Device, initialUrl: string | null): LinkingService {
  async function openUrl(url: string): Promise<void> {
    device.updateState({ openedUrls: [...device.getState().openedUrls, url] });
  }

  return {
    getInitialUrl: async () => initialUrl,
    onUrl: handler => device.onUrl('link', handler),
    openUrl,
    openSystemSettings: () => openUrl('app-settings:'),
  };
}

function createShare(device: Device): ShareService {
  return {
    async shareText(message) {
      device.updateState({ sharedTexts: [...device.getState().sharedTexts, message] });
    },
    async shareFile(file) {
      device.updateState({ sharedFiles: [...device.getState().sharedFiles, file] });
    },
  };
}

/** `initialUrl` is the deep link that starts the app, if any. */
export function createPreviewServices(device: Device, initialUrl: string | null): Services {
  const keyPrefix = `${device.name}:app:`;

  return {
    apiUrl: `${location.origin}/api`,
    appState: {
      getStatus: () => device.getState().appStatus,
      onStatusChange: handler => device.onValueChange('appStatus', handler),
      setHiddenInAppSwitcher: isHidden => device.updateState({ isHiddenInAppSwitcher: isHidden }),
    },
    biometrics: createBiometrics(device),
    clipboard: {
      getText: async () => device.getState().clipboardText,
      setText: clipboardText => device.updateState({ clipboardText }),
    },
    createPushService: source => createPushService(device, source),
    fileStorage: createFileStorage(device.name),
    imagePicker: createImagePicker(device),
    keyValueStorage: {
      getItem: async key => localStorage.getItem(keyPrefix + key),
      setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
      removeItem: async key => localStorage.removeItem(keyPrefix + key),
    },
    linking: createLinking(device, initialUrl),
    locale: {
      getLanguageTag: () => navigator.language,
      // Browsers do not expose the currency of the user's region.
      getCurrencyCode: () => 'USD',
    },
    network: createNetwork(device),
    share: createShare(device),
    splashScreen: {
      hideSplashScreen: async () => document.getElementById('splash-screen')?.remove(),
    },
    tokenStorage: {
      getToken: async () => device.getState().sessionToken,
      setToken: async sessionToken => device.updateState({ sessionToken }),
      removeToken: async () => device.updateState({ sessionToken: null }),
    },
    transport: createTransport(device),
  };
}
