import type { Services } from '../services';
import { networkTransport } from '../transport';
import { getApiUrl } from './apiUrl';
import { createAppStateService } from './appState.service';
import { createBiometricsService } from './biometrics.service';
import { createClipboardService } from './clipboard.service';
import { createFileStorageService } from './fileStorage.service';
import { createImagePickerService } from './imagePicker.service';
import { createKeyValueStorageService } from './keyValueStorage.service';
import { createLinkingService } from './linking.service';
import { createLocaleService } from './locale.service';
import { createNetworkService } from './network.service';
import { createNotificationPressSource } from './notificationPresses';
import { createPushService } from './push.service';
import { createShareService } from './share.service';
import { createSplashScreenService } from './splashScreen.service';
import { createTokenStorageService } from './tokenStorage.service';

/** Registers process-wide listeners, so call it once. */
export function createNativeServices(): Services {
  const appState = createAppStateService();
  const keyValueStorage = createKeyValueStorageService();
  const pressSource = createNotificationPressSource();

  return {
    apiUrl: getApiUrl(),
    appState,
    biometrics: createBiometricsService(),
    clipboard: createClipboardService(),
    createPushService: messageSource =>
      createPushService({ messageSource, pressSource, keyValueStorage }),
    fileStorage: createFileStorageService(),
    imagePicker: createImagePickerService(),
    keyValueStorage,
    linking: createLinkingService(),
    locale: createLocaleService(),
    network: createNetworkService(appState),
    share: createShareService(),
    splashScreen: createSplashScreenService(),
    tokenStorage: createTokenStorageService(),
    transport: networkTransport,
  };
}
