import type { AppStatus } from '../../src/services/appState.service';
import type { AuthenticationResult } from '../../src/services/biometrics.service';
import type { ImagePickerResult } from '../../src/services/imagePicker.service';
import type { LocalNotification, PushPermission } from '../../src/services/push.service';
import type { SharedFile } from '../../src/services/share.service';

/** What the operating system of a simulated phone knows. */
export interface DeviceState {
  // Inputs of the app.
  appStatus: AppStatus;
  authenticationResult: AuthenticationResult;
  clipboardText: string;
  /** `picked` opens the browser's file chooser; any other status is returned at once. */
  imagePickerStatus: ImagePickerResult['status'];
  isOnline: boolean;
  notificationPermission: PushPermission;
  sessionToken: string | null;

  // Outputs of the app.
  authenticationPromptCount: number;
  isHiddenInAppSwitcher: boolean;
  notifications: LocalNotification[];
  openedUrls: string[];
  pushToken: string | null;
  sharedFiles: SharedFile[];
  sharedTexts: string[];
}

export const INITIAL_DEVICE_STATE: DeviceState = {
  appStatus: 'active',
  authenticationResult: 'success',
  clipboardText: '',
  imagePickerStatus: 'picked',
  isOnline: true,
  notificationPermission: 'undetermined',
  sessionToken: null,

  authenticationPromptCount: 0,
  isHiddenInAppSwitcher: false,
  notifications: [],
  openedUrls: [],
  pushToken: null,
  sharedFiles: [],
  sharedTexts: [],
};
