import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { TokenStorageService } from '../tokenStorage.service';

const KEYCHAIN_SERVICE = 'app.twoyes.session';
const KEYCHAIN_ACCOUNT = 'token';

export function createTokenStorageService(): TokenStorageService {
  return {
    async getToken() {
      const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
      return credentials ? credentials.password : null;
    },

    async setToken(token) {
      const result = await setGenericPassword(KEYCHAIN_ACCOUNT, token, {
        service: KEYCHAIN_SERVICE,
        // Never restored to another phone, and readable when iOS starts the app while locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        // An Android Keystore key that needs no prompt: the app lock is a separate setting.
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`setGenericPassword returned false for service ${KEYCHAIN_SERVICE}`);
      }
    },

    async removeToken() {
      await resetGenericPassword({ service: KEYCHAIN_SERVICE });
    },
  };
}
