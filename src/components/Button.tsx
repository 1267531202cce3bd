import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '../libs/theme/colors';
import type { IconName } from '../libs/theme/icons';
import { sizes, spacing } from '../libs/theme/metrics';
import { useTheme } from '../libs/theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const variants = {
  primary: { fill: 'primary', outline: 'transparent', content: 'onPrimary' },
  outline: { fill: 'transparent', outline: 'text', content: 'text' },
  soft: { fill: 'neutralTint', outline: 'transparent', content: 'text' },
  plain: { fill: 'transparent', outline: 'transparent', content: 'text' },
  destructive: { fill: 'error', outline: 'transparent', content: 'onPrimary' },
} satisfies Record<string, Record<'fill' | 'outline' | 'content', ColorName>>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers where several buttons share one label. */
  'aria-label'?: string;
  variant?: keyof typeof variants;
  icon?: IconName;
  /** 44 dp high instead of 52, for use inside a card. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  'aria-label': accessibilityLabel = label,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, outline, content } = variants[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[outline] },
        isCompact && styles.compact,
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} color={content} />}
      <AppText
        variant={isCompact ? 'subheadStrong' : 'bodyStrong'}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: sizes.button / 2,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  compact: { gap: 6, minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
  disabled: { opacity: 0.35 },
  label: { flexShrink: 1 },
});
