import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../libs/hooks/useIsLargeText';
import type { ColorName } from '../libs/theme/colors';
import { createThemedStyles } from '../libs/theme/createThemedStyles';
import { sizes, spacing } from '../libs/theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SwitchIndicator } from './SwitchIndicator';
import { Touchable } from './Touchable';

interface RowContentProps {
  label: string;
  labelColor?: ColorName;
  description?: string;
  leading?: ReactNode;
  value?: string;
  hasDivider?: boolean;
}

/** A static row. The variants below make it a control. */
export function ListRow({
  label,
  labelColor,
  description,
  leading,
  value,
  hasDivider = true,
  trailing,
}: RowContentProps & { trailing?: ReactNode }): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const valueText = value !== undefined && (
    <AppText variant="subhead" color="textSecondary" style={!isLargeText && styles.value}>
      {value}
    </AppText>
  );
  return (
    <View style={[styles.row, hasDivider && styles.divider]}>
      {!isLargeText && leading}
      <View style={styles.labels}>
        <AppText color={labelColor}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="footnote" color="textSecondary">
            {description}
          </AppText>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailing}
    </View>
  );
}

interface NavigationRowProps extends RowContentProps {
  isDisabled?: boolean;
  onPress: () => void;
}

export function NavigationRow({
  isDisabled,
  onPress,
  ...content
}: NavigationRowProps): ReactElement {
  return (
    <Touchable
      aria-label={[content.label, content.value].filter(Boolean).join(', ')}
      accessibilityHint={content.description}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <ListRow
        {...content}
        trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
      />
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  isOn,
  isDisabled,
  onChange,
  ...content
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={content.label}
      aria-checked={isOn}
      accessibilityHint={content.description}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...content} trailing={<SwitchIndicator isOn={isOn} isDisabled={isDisabled} />} />
    </Touchable>
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, ...content }: RadioRowProps): ReactElement {
  const indicator = isSelected ? (
    <Icon name="checkmark-circle" size={24} color="accent" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="track" />
  );
  return (
    <Touchable
      role="radio"
      aria-label={content.label}
      aria-checked={isSelected}
      accessibilityHint={content.value}
      onPress={() => onPress()}
    >
      <ListRow {...content} trailing={indicator} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
  divider: { borderBottomColor: colors.border, borderBottomWidth: 1 },
  labels: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
}));
