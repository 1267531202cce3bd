import type { AppStateService } from './appState.service';
import type { BiometricsService } from './biometrics.service';
import type { ClipboardService } from './clipboard.service';
import type { FileStorageService } from './fileStorage.service';
import type { ImagePickerService } from './imagePicker.service';
import type { KeyValueStorageService } from './keyValueStorage.service';
import type { LinkingService } from './linking.service';
import type { LocaleService } from './locale.service';
import type { NetworkService } from './network.service';
import type { PushMessageSource, PushService } from './push.service';
import type { ShareService } from './share.service';
import type { SplashScreenService } from './splashScreen.service';
import type { TokenStorageService } from './tokenStorage.service';
import type { Transport } from './transport';

/** Everything that the app needs from its device. The entry point passes it to `App`. */
export interface Services {
  /** Base URL of the server. It may have a path, such as `https://example.com/api`. */
  apiUrl: string;
  appState: AppStateService;
  biometrics: BiometricsService;
  clipboard: ClipboardService;
  /** Called once per session, because push messages arrive on the session's socket. */
  createPushService(source: PushMessageSource): PushService;
  fileStorage: FileStorageService;
  imagePicker: ImagePickerService;
  keyValueStorage: KeyValueStorageService;
  linking: LinkingService;
  locale: LocaleService;
  network: NetworkService;
  share: ShareService;
  splashScreen: SplashScreenService;
  tokenStorage: TokenStorageService;
  transport: Transport;
}
