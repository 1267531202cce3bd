import { createContext, useContext } from 'react';

import { palettes, type ColorScheme, type Palette } from './colors';

/** Provide it again to give part of the tree a fixed colour scheme. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
}

export function useTheme(): Theme {
  const colorScheme = useContext(ColorSchemeContext);
  return { colorScheme, colors: palettes[colorScheme] };
}
