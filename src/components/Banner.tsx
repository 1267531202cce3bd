import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../libs/theme/createThemedStyles';
import type { IconName } from '../libs/theme/icons';
import { radii, spacing } from '../libs/theme/metrics';
import { NO_BREAK_SPACE } from '../libs/utils/text';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  /** A bold first sentence. */
  title?: string;
  message: string;
  /** Makes the whole banner a button, with `label` after the message. */
  action?: { label: string; onPress: () => void };
  isInverted?: boolean;
}

export function Banner({
  icon,
  title,
  message,
  action,
  isInverted = false,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const color = isInverted ? 'onPrimary' : 'text';
  const banner = (
    <View aria-live="polite" style={[styles.banner, isInverted && styles.inverted]}>
      <Icon name={icon} size={22} color={color} />
      <AppText variant="subhead" color={color} style={styles.message}>
        {title !== undefined && (
          <AppText variant="subheadStrong" color={color}>{`${title} `}</AppText>
        )}
        {message}
        {action && (
          <AppText
            variant="subheadStrong"
            color="link"
          >{` ${action.label.replaceAll(' ', NO_BREAK_SPACE)}`}</AppText>
        )}
      </AppText>
    </View>
  );
  if (!action) {
    return banner;
  }
  return (
    <Touchable aria-label={`${message} ${action.label}`} onPress={() => action.onPress()}>
      {banner}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.tile,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  inverted: { backgroundColor: colors.primary },
  message: { flex: 1 },
}));
