import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** The Android APIs that the app lock needs and react-native-biometrics lacks. */
export interface Spec extends TurboModule {
  /** Resolves to true if the device has a PIN, pattern or password. */
  hasScreenLock(): Promise<boolean>;
  /** Opens the system's unlock screen. Resolves to false if the user leaves it. */
  confirmScreenLock(title: string): Promise<boolean>;
  setHiddenInRecents(isHidden: boolean): void;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('AppLockAndroid');
