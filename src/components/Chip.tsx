import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, type Role } from 'react-native';

import { createThemedStyles } from '../libs/theme/createThemedStyles';
import type { IconName } from '../libs/theme/icons';
import { radii, sizes, spacing } from '../libs/theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  'aria-label'?: string;
  role?: 'button' | 'radio';
  isSelected?: boolean;
  leading?: ReactNode;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  'aria-label': accessibilityLabel = label,
  role = 'button',
  isSelected = false,
  leading,
  trailingIcon,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {leading}
      <AppText variant="subheadMedium" color={color}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

interface ChipRowProps extends PropsWithChildren {
  'aria-label': string;
  role?: Extract<Role, 'group' | 'radiogroup'>;
}

/** Scrolls chips from edge to edge, inside a parent that has the screen margins. */
export function ChipRow({ role = 'group', ...rowProps }: ChipRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role={role}
      keyboardShouldPersistTaps="handled"
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  selected: { backgroundColor: colors.primary },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  rowContent: { gap: 6, paddingHorizontal: spacing.screen },
}));
