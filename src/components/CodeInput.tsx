import { useContext, useRef, type ReactElement, type Ref } from 'react';
import { View, type TextInput, type TextInputProps } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { createThemedStyles } from '../libs/theme/createThemedStyles';
import { radii, spacing } from '../libs/theme/metrics';
import { useTheme } from '../libs/theme/useTheme';
import { CODE_LENGTH } from '../libs/utils/codes';
import { AppText } from './AppText';
import { FocusedFieldContext } from './FormScrollView';
import { InlineError } from './InlineError';

// The library's default, one character per cell, would cut a pasted "012 345" or invitation.
const MAX_PASTE_LENGTH = 500;

interface CodeInputProps extends Omit<TextInputProps, 'style'> {
  'aria-label': string;
  value: string;
  errorMessage?: string | null;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function CodeInput({
  value,
  errorMessage,
  onChangeText,
  ...inputProps
}: CodeInputProps): ReactElement {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const setFocusedField = useContext(FocusedFieldContext);
  const fieldRef = useRef<View>(null);

  // A paste or autofill appends to `value`. If it is a whole code, it replaces `value` instead.
  function handleChangeText(text: string): void {
    const appendedText = text.startsWith(value) ? text.slice(value.length) : '';
    onChangeText(appendedText.length >= CODE_LENGTH ? appendedText : text);
  }

  return (
    <View ref={fieldRef} collapsable={false} style={styles.gap}>
      <CodeField
        {...inputProps}
        value={value}
        onChangeText={handleChangeText}
        cellCount={CODE_LENGTH}
        keyboardAppearance={colorScheme}
        maxLength={MAX_PASTE_LENGTH}
        // The paste menu opens only from a visible caret.
        caretHidden={value !== ''}
        onBlur={() => setFocusedField?.(null)}
        onFocus={() => setFocusedField?.(fieldRef.current)}
        rootStyle={styles.gap}
        textInputStyle={styles.hiddenInput}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.cell,
              isFocused && styles.focused,
              Boolean(errorMessage) && styles.invalid,
            ]}
          >
            <AppText variant="title">{symbol}</AppText>
          </View>
        )}
      />
      <InlineError message={errorMessage} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  gap: { gap: spacing.sm },
  // The input lies over the cells, which draw its text.
  hiddenInput: { color: colors.transparent },
  cell: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.field,
    borderWidth: 1.5,
    flex: 1,
    justifyContent: 'center',
    minHeight: 60,
  },
  focused: { borderColor: colors.accent },
  invalid: { backgroundColor: colors.background, borderColor: colors.error },
}));
