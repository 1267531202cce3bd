import type { ReactElement } from 'react';

import { createThemedStyles } from '../libs/theme/createThemedStyles';
import type { IconName } from '../libs/theme/icons';
import { radii, spacing } from '../libs/theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChoiceTileProps {
  icon: IconName;
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a radio group, for use inside `EqualColumns`. */
export function ChoiceTile({
  icon,
  label,
  description,
  isSelected,
  onPress,
}: ChoiceTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <Icon name={icon} size={22} color={isSelected ? 'pending' : 'text'} />
      <AppText variant="subheadStrong" isCentered>
        {label}
      </AppText>
      {description !== undefined && (
        <AppText variant="footnote" color="textSecondary" isCentered>
          {description}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    alignItems: 'center',
    borderColor: colors.border,
    borderRadius: radii.tile,
    borderWidth: 1,
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
  },
  selected: { backgroundColor: colors.pendingTint, borderColor: colors.accent },
}));
