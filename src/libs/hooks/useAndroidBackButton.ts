import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the default action of Android's back button while `isEnabled`. */
export function useAndroidBackButton(onPress: () => void, isEnabled: boolean): void {
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}

/** As `useAndroidBackButton`, while the caller's screen is on top. */
export function useScreenBackButton(onPress: () => void): void {
  useAndroidBackButton(onPress, useIsFocused());
}
