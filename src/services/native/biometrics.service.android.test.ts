import { Platform } from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';

import { createBiometricsService } from './biometrics.service';

jest.mock('./specs/NativeAppLockAndroid', () => ({
  hasScreenLock: jest.fn(),
  confirmScreenLock: jest.fn(),
}));

const { hasScreenLock, confirmScreenLock } = jest.requireMock('./specs/NativeAppLockAndroid');
const isSensorAvailable = jest.spyOn(ReactNativeBiometrics.prototype, 'isSensorAvailable');
const simplePrompt = jest.spyOn(ReactNativeBiometrics.prototype, 'simplePrompt');
const getApiLevel = jest.spyOn(Platform, 'Version', 'get');
const biometrics = createBiometricsService();

beforeEach(() => {
  hasScreenLock.mockResolvedValue(true);
});

describe('getUnlockMethod', () => {
  it('returns biometrics when a fingerprint is enrolled', async () => {
    isSensorAvailable.mockResolvedValueOnce({ available: true, biometryType: 'Biometrics' });

    expect(await biometrics.getUnlockMethod()).toBe('biometrics');
  });

  it.each([
    'BIOMETRIC_ERROR_NO_HARDWARE',
    'BIOMETRIC_ERROR_HW_UNAVAILABLE',
    'BIOMETRIC_ERROR_NONE_ENROLLED',
  ])('returns passcode for %s', async error => {
    isSensorAvailable.mockResolvedValueOnce({ available: false, error });

    expect(await biometrics.getUnlockMethod()).toBe('passcode');
  });

  it('returns none without a screen lock', async () => {
    hasScreenLock.mockResolvedValue(false);

    expect(await biometrics.getUnlockMethod()).toBe('none');
  });
});

describe('authenticateUser on Android 11', () => {
  beforeEach(() => {
    getApiLevel.mockReturnValue(30);
  });

  it('returns success when the prompt succeeds', async () => {
    simplePrompt.mockResolvedValueOnce({ success: true });

    expect(await biometrics.authenticateUser('Unlock')).toBe('success');
  });

  it('returns failed when the user is locked out', async () => {
    simplePrompt.mockRejectedValueOnce(new Error('Too many attempts. Try again later.'));

    expect(await biometrics.authenticateUser('Unlock')).toBe('failed');
  });

  it('returns no_screen_lock without a screen lock', async () => {
    hasScreenLock.mockResolvedValue(false);

    expect(await biometrics.authenticateUser('Unlock')).toBe('no_screen_lock');
  });

  it('returns failed when the screen lock check rejects', async () => {
    hasScreenLock.mockRejectedValue(new Error('DeadSystemException'));

    expect(await biometrics.authenticateUser('Unlock')).toBe('failed');
  });
});

describe('authenticateUser on Android 10', () => {
  beforeEach(() => {
    getApiLevel.mockReturnValue(29);
  });

  it('returns success when the user passes the system’s unlock screen', async () => {
    confirmScreenLock.mockResolvedValueOnce(true);

    expect(await biometrics.authenticateUser('Unlock')).toBe('success');
  });

  it('returns cancelled when the user leaves the system’s unlock screen', async () => {
    confirmScreenLock.mockResolvedValueOnce(false);

    expect(await biometrics.authenticateUser('Unlock')).toBe('cancelled');
  });
});
