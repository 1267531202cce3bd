import { Platform } from 'react-native';
import ReactNativeBiometrics, { type BiometryType } from 'react-native-biometrics';

import type { BiometricsService, UnlockMethod } from '../biometrics.service';
import AppLockAndroid from './specs/NativeAppLockAndroid';

const ANDROID_11_API_LEVEL = 30;

/** `LAErrorPasscodeNotSet`, which the library reports only as the description of its `NSError`. */
const IOS_PASSCODE_NOT_SET_PATTERN = /\bCode=-5\b/;

const UNLOCK_METHODS: Record<BiometryType, UnlockMethod> = {
  FaceID: 'face_id',
  TouchID: 'touch_id',
  Biometrics: 'biometrics',
};

const biometricsOnly = new ReactNativeBiometrics();
const biometricsOrPasscode = new ReactNativeBiometrics({ allowDeviceCredentials: true });

/** False opens a locked app, so an unavailable or locked-out sensor must not produce it. */
async function hasScreenLock(): Promise<boolean> {
  if (AppLockAndroid) {
    return AppLockAndroid.hasScreenLock();
  }
  const { error = '' } = await biometricsOrPasscode.isSensorAvailable();
  return !IOS_PASSCODE_NOT_SET_PATTERN.test(error);
}

/** Resolves to false if the user cancels, and rejects if authentication fails. */
async function showUnlockPrompt(promptMessage: string): Promise<boolean> {
  // Below Android 11 the library ignores `allowDeviceCredentials` and offers no passcode.
  if (AppLockAndroid && Number(Platform.Version) < ANDROID_11_API_LEVEL) {
    return AppLockAndroid.confirmScreenLock(promptMessage);
  }
  const { success } = await biometricsOrPasscode.simplePrompt({ promptMessage });
  return success;
}

export function createBiometricsService(): BiometricsService {
  return {
    async getUnlockMethod() {
      if (!(await hasScreenLock())) {
        return 'none';
      }
      // With `allowDeviceCredentials` the library names a `biometryType` even if none is enrolled.
      const { biometryType } = await biometricsOnly.isSensorAvailable();
      return biometryType ? UNLOCK_METHODS[biometryType] : 'passcode';
    },

    async authenticateUser(promptMessage) {
      try {
        if (!(await hasScreenLock())) {
          return 'no_screen_lock';
        }
        return (await showUnlockPrompt(promptMessage)) ? 'success' : 'cancelled';
      } catch {
        return 'failed';
      }
    },
  };
}
