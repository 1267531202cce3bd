import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import { ANIMATION_DURATION_MS } from '../libs/theme/metrics';
import type { RootStackParamList } from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

export const screenOptions = {
  default: { headerShown: false },
  form: { animation: 'slide_from_bottom' },
  photo: { animation: 'fade' },
  // The `Sheet` component slides itself in and out.
  sheet: {
    presentation: 'transparentModal',
    animation: 'fade',
    animationDuration: ANIMATION_DURATION_MS,
  },
} satisfies Record<string, NativeStackNavigationOptions>;
