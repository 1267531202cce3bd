/** The strongest unlock method that the device offers; `none` if it has no screen lock. */
export type UnlockMethod = 'face_id' | 'touch_id' | 'biometrics' | 'passcode' | 'none';

/** `no_screen_lock` is the only result besides `success` that may open the app. */
export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'no_screen_lock';

export interface BiometricsService {
  getUnlockMethod(): Promise<UnlockMethod>;
  /** Shows the biometric prompt, which falls back to the device passcode. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
}
