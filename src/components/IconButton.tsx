import type { ReactElement } from 'react';

import type { ColorName } from '../libs/theme/colors';
import { createThemedStyles } from '../libs/theme/createThemedStyles';
import type { IconName } from '../libs/theme/icons';
import { radii, sizes } from '../libs/theme/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  'aria-label': string;
  onPress: () => void;
  color?: ColorName;
  iconSize?: number;
  /** Draws a circle behind the icon, for use on top of a picture. */
  isFilled?: boolean;
}

export function IconButton({
  icon,
  'aria-label': accessibilityLabel,
  onPress,
  color,
  iconSize = 24,
  isFilled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, isFilled && styles.filled]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    alignItems: 'center',
    borderRadius: radii.pill,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  filled: { backgroundColor: colors.background },
}));
