import {
  useContext,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type TextInput } from 'react-native';

import { useIsLargeText } from '../libs/hooks/useIsLargeText';
import { createThemedStyles } from '../libs/theme/createThemedStyles';
import { radii, spacing } from '../libs/theme/metrics';
import { countCharacters } from '../libs/utils/text';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FocusedFieldContext } from './FormScrollView';
import { InlineError } from './InlineError';

type OmittedInputProps = 'aria-label' | 'maxLength' | 'onBlur' | 'onFocus' | 'ref' | 'style';

export interface TextFieldProps extends Omit<AppTextInputProps, OmittedInputProps> {
  label: string;
  value: string;
  errorMessage?: string | null;
  /** Shows a counter. Longer text is kept, so that a paste is never cut silently. */
  characterLimit?: number;
  /** A control at the end of the field, such as "Paste link". */
  accessory?: ReactNode;
  onBlur?: () => void;
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

export function TextField({
  label,
  errorMessage,
  characterLimit,
  accessory,
  onBlur,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const setFocusedField = useContext(FocusedFieldContext);
  const fieldRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isLargeText = useIsLargeText();
  const hasError = Boolean(errorMessage);
  const length = countCharacters(inputProps.value);

  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  function handleFocus(): void {
    setIsFocused(true);
    setFocusedField?.(fieldRef.current);
  }

  function handleBlur(): void {
    setIsFocused(false);
    setFocusedField?.(null);
    onBlur?.();
  }

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
        <Pressable accessible={false} tabIndex={-1} onPress={focusInput} style={styles.content}>
          <View aria-hidden style={styles.labelRow}>
            <AppText variant="footnote" color="textSecondary" style={styles.label}>
              {label}
            </AppText>
            {characterLimit !== undefined && (isFocused || hasError) && (
              <AppText
                variant="footnote"
                color={length > characterLimit ? 'error' : 'textSecondary'}
                isTabular
              >
                {t('characterCount', { length, maxLength: characterLimit })}
              </AppText>
            )}
          </View>
          <AppTextInput
            {...inputProps}
            ref={inputRef}
            aria-label={label}
            onBlur={handleBlur}
            onFocus={handleFocus}
            style={inputProps.multiline ? styles.multilineInput : styles.input}
          />
        </Pressable>
        {!isLargeText && accessory}
      </View>
      {isLargeText && accessory}
      <InlineError message={errorMessage} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: spacing.sm },
  frame: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.transparent,
    borderRadius: radii.field,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  focused: { borderColor: colors.accent },
  invalid: { backgroundColor: colors.background, borderColor: colors.error },
  content: { flex: 1, paddingVertical: spacing.sm },
  labelRow: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  input: { minHeight: 24 },
  multilineInput: { marginTop: 2, maxHeight: 132, minHeight: 44, textAlignVertical: 'top' },
}));
