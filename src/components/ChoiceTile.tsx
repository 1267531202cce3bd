import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useIsShortWindow } from '../libs/hooks/useIsShortWindow';
import { createThemedStyles } from '../libs/theme/createThemedStyles';
import type { IconName } from '../libs/theme/icons';
import { radii, sizes, spacing } from '../libs/theme/metrics';
import { AppText } from './AppText';
import { EqualColumns } from './EqualColumns';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChoiceGroupProps extends PropsWithChildren {
  'aria-label': string;
  minColumnWidth: number;
}

export function ChoiceGroup({
  'aria-label': label,
  ...columnProps
}: ChoiceGroupProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <EqualColumns {...columnProps} />
    </View>
  );
}

interface ChoiceTileProps {
  icon: IconName;
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a `ChoiceGroup`. */
export function ChoiceTile({
  icon,
  label,
  description,
  isSelected,
  onPress,
}: ChoiceTileProps): ReactElement {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={[styles.tile, isSelected && styles.selected]}
    >
      {!isShortWindow && <Icon name={icon} size={22} color={isSelected ? 'pending' : 'text'} />}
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
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
  },
  selected: {
    backgroundColor: colors.pendingTint,
    borderColor: colors.accent,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
}));
