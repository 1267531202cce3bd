import { FadeIn, LinearTransition } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from './metrics';

// Reanimated skips these when the system's reduced motion setting is on.
export const fadeIn = FadeIn.duration(ANIMATION_DURATION_MS);
export const layoutTransition = LinearTransition.duration(ANIMATION_DURATION_MS);
