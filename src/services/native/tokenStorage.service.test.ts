import { createTokenStorageService } from './tokenStorage.service';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const keychain = jest.requireMock('react-native-keychain');
const tokenStorage = createTokenStorageService();

it('returns the stored token', async () => {
  keychain.getGenericPassword.mockResolvedValue({ username: 'token', password: 'session-token' });

  expect(await tokenStorage.getToken()).toBe('session-token');
});

it('returns null when the keychain has no token', async () => {
  keychain.getGenericPassword.mockResolvedValue(false);

  expect(await tokenStorage.getToken()).toBeNull();
});

it('stores the token for this device only', async () => {
  keychain.setGenericPassword.mockResolvedValue({ service: 'app.twoyes.session' });

  await tokenStorage.setToken('session-token');

  expect(keychain.setGenericPassword).toHaveBeenLastCalledWith('token', 'session-token', {
    service: 'app.twoyes.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the keychain does not store the token', async () => {
  keychain.setGenericPassword.mockResolvedValue(false);

  await expect(tokenStorage.setToken('session-token')).rejects.toThrow(
    'setGenericPassword returned false',
  );
});

it('removes the token', async () => {
  await tokenStorage.removeToken();

  expect(keychain.resetGenericPassword).toHaveBeenCalledWith({ service: 'app.twoyes.session' });
});
