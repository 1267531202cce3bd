import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '../libs/theme/useTheme';

/** Gives the navigators the app's colours, which show behind a screen during a transition. */
export function useNavigationTheme(): Theme {
  const { colors, colorScheme } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {
        background: colors.background,
        border: colors.border,
        card: colors.background,
        notification: colors.pending,
        primary: colors.text,
        text: colors.text,
      },
    }),
    [colors, colorScheme],
  );
}
