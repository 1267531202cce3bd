import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { InlineError } from '../../components/InlineError';
import { useAmountFormat } from '../../libs/hooks/useAmountFormat';
import { spacing } from '../../libs/theme/metrics';
import { formatAmountInput, getCurrencySymbol } from '../../libs/utils/formatAmount';
import type { RequestFormControl } from './requestFormSchema';

// A longer amount does not fit a narrow phone at the display size.
const MAX_DISPLAY_LENGTH = 8;

interface AmountFieldProps {
  control: RequestFormControl;
  onSubmitEditing: () => void;
}

export function AmountField({ control, onSubmitEditing }: AmountFieldProps): ReactElement {
  const { t } = useTranslation('newRequest');
  const format = useAmountFormat();
  const { field, fieldState } = useController({ control, name: 'amount' });
  const inputRef = useRef<TextInput>(null);
  const symbol = getCurrencySymbol(format);
  const placeholder = formatAmountInput(0, format);
  const variant =
    symbol.length + field.value.length > MAX_DISPLAY_LENGTH ? 'largeTitle' : 'display';

  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(field.ref, () => ({ focus: focusInput }));

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={focusInput} style={styles.field}>
      <AppText aria-hidden variant="footnote" color="textSecondary">
        {t('amount')}
      </AppText>
      <View style={styles.row}>
        <AppText variant="title" color="textSecondary">
          {symbol}
        </AppText>
        <View style={styles.inputFrame}>
          {/* An input does not size itself to its text, so an invisible copy sets the width. */}
          <AppText aria-hidden variant={variant} numberOfLines={1} style={styles.invisibleCopy}>
            {field.value || placeholder}
          </AppText>
          <AppTextInput
            ref={inputRef}
            aria-label={t('amount')}
            variant={variant}
            value={field.value}
            placeholder={placeholder}
            autoFocus={field.value === ''}
            enterKeyHint="next"
            inputMode="decimal"
            submitBehavior="submit"
            onChangeText={field.onChange}
            onSubmitEditing={onSubmitEditing}
            style={styles.input}
          />
        </View>
      </View>
      <InlineError message={fieldState.error?.message} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center' },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: 64,
  },
  inputFrame: { flexShrink: 1 },
  invisibleCopy: { opacity: 0, paddingRight: spacing.sm },
  // Yoga would resolve a percentage height against the row, which is taller than the frame.
  input: { bottom: 0, position: 'absolute', top: 0, width: '100%' },
});
