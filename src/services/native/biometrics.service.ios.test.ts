import { NativeModules } from 'react-native';

import { createBiometricsService } from './biometrics.service';

jest.mock('react-native-biometrics', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.ReactNativeBiometrics = {
    isSensorAvailable: jest.fn(),
    simplePrompt: jest.fn(),
  };
  return jest.requireActual('react-native-biometrics');
});

const FACE_ID = { available: true, biometryType: 'FaceID' };
const TOUCH_ID = { available: true, biometryType: 'TouchID' };
const PASSCODE_NOT_SET = buildUnavailableSensor(-5);
const BIOMETRY_NOT_AVAILABLE = buildUnavailableSensor(-6);
const BIOMETRY_NOT_ENROLLED = buildUnavailableSensor(-7);
const BIOMETRY_LOCKOUT = buildUnavailableSensor(-8);
const NOT_INTERACTIVE = buildUnavailableSensor(-1004);

const { isSensorAvailable, simplePrompt } = NativeModules.ReactNativeBiometrics;
const biometrics = createBiometricsService();

function buildUnavailableSensor(errorCode: number) {
  return {
    available: false,
    error: `Error Domain=com.apple.LocalAuthentication Code=${errorCode} "(null)"`,
  };
}

function mockSensor(results: { biometricsOnly: object; withPasscode: object }) {
  isSensorAvailable.mockImplementation(async (options: { allowDeviceCredentials: boolean }) =>
    options.allowDeviceCredentials ? results.withPasscode : results.biometricsOnly,
  );
}

beforeEach(() => {
  simplePrompt.mockReset().mockResolvedValue({ success: true });
  mockSensor({ biometricsOnly: FACE_ID, withPasscode: FACE_ID });
});

describe('getUnlockMethod', () => {
  it.each([
    ['face_id', 'Face ID is enrolled', FACE_ID, FACE_ID],
    ['touch_id', 'Touch ID is enrolled', TOUCH_ID, TOUCH_ID],
    ['passcode', 'no face is enrolled', BIOMETRY_NOT_ENROLLED, FACE_ID],
    ['passcode', 'the Face ID permission is denied', BIOMETRY_NOT_AVAILABLE, FACE_ID],
    ['passcode', 'Face ID is locked out', BIOMETRY_LOCKOUT, FACE_ID],
    ['none', 'no passcode is set', PASSCODE_NOT_SET, PASSCODE_NOT_SET],
  ])('returns %s when %s', async (expectedMethod, _condition, biometricsOnly, withPasscode) => {
    mockSensor({ biometricsOnly, withPasscode });

    expect(await biometrics.getUnlockMethod()).toBe(expectedMethod);
  });
});

describe('authenticateUser', () => {
  it('returns success when the prompt succeeds', async () => {
    expect(await biometrics.authenticateUser('Unlock')).toBe('success');
  });

  it('returns cancelled when the user cancels', async () => {
    simplePrompt.mockResolvedValue({ success: false, error: 'User cancellation' });

    expect(await biometrics.authenticateUser('Unlock')).toBe('cancelled');
  });

  it('returns failed when the prompt rejects', async () => {
    simplePrompt.mockRejectedValue(new Error('Application retry limit exceeded.'));

    expect(await biometrics.authenticateUser('Unlock')).toBe('failed');
  });

  it('offers the passcode when Face ID is locked out', async () => {
    mockSensor({ biometricsOnly: BIOMETRY_LOCKOUT, withPasscode: FACE_ID });

    await biometrics.authenticateUser('Unlock');

    expect(simplePrompt).toHaveBeenCalledWith(
      expect.objectContaining({ promptMessage: 'Unlock', allowDeviceCredentials: true }),
    );
  });

  it('returns no_screen_lock when no passcode is set', async () => {
    mockSensor({ biometricsOnly: PASSCODE_NOT_SET, withPasscode: PASSCODE_NOT_SET });

    expect(await biometrics.authenticateUser('Unlock')).toBe('no_screen_lock');
  });

  it('returns failed when authentication is unavailable for another reason', async () => {
    mockSensor({ biometricsOnly: NOT_INTERACTIVE, withPasscode: NOT_INTERACTIVE });
    simplePrompt.mockRejectedValue(new Error(NOT_INTERACTIVE.error));

    expect(await biometrics.authenticateUser('Unlock')).toBe('failed');
  });
});
