import { StyleSheet } from 'react-native';

import { palettes, type Palette } from './colors';
import { useTheme } from './useTheme';

/** Builds one style sheet per colour scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create<Styles>(createStyles(palettes.light)),
    dark: StyleSheet.create<Styles>(createStyles(palettes.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
