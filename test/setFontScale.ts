import { Dimensions } from 'react-native';

/** Makes the window that of a 390×844 phone whose system text size is `fontScale`. */
export function setFontScale(fontScale: number) {
  const metrics = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window: metrics, screen: metrics });
}
