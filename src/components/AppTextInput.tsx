import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { getMaxFontScale, typography, type TextVariant } from '../libs/theme/typography';
import { useTheme } from '../libs/theme/useTheme';

export interface AppTextInputProps extends TextInputProps {
  'aria-label': string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A text input with the theme's font and colours, and no frame. */
export function AppTextInput({
  variant = 'body',
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  // `lineHeight` is left out because it misaligns the text of an input on iOS.
  const { fontFamily, fontSize, letterSpacing } = typography[variant];
  return (
    <TextInput
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      placeholderTextColor={colors.textSecondary}
      // iOS makes the colour translucent, and also uses it for the cursor.
      selectionColor={Platform.OS === 'ios' ? colors.accent : colors.textSelection}
      selectionHandleColor={colors.accent}
      style={[styles.input, { color: colors.text, fontFamily, fontSize, letterSpacing }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0 },
});
