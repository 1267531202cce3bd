import { useWindowDimensions } from 'react-native';

import { LARGE_TEXT_SCALE } from '../theme/typography';

/** Whether the system text size is so large that text must be stacked, not set side by side. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_TEXT_SCALE;
}
