import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsShortWindow } from '../libs/hooks/useIsShortWindow';
import { createThemedStyles } from '../libs/theme/createThemedStyles';
import type { IconName } from '../libs/theme/icons';
import { spacing } from '../libs/theme/metrics';
import { Icon } from './Icon';

export type BubbleIcons = readonly [partnerIcon: IconName, viewerIcon: IconName];

/** The illustration of empty states: one speech bubble for each partner. */
export function SpeechBubbles({ icons }: { icons: BubbleIcons }): ReactElement {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const [partnerIcon, viewerIcon] = icons;
  return (
    <View aria-hidden style={[styles.canvas, isShortWindow && styles.smallCanvas]}>
      <View style={[styles.bubble, styles.partnerBubble]}>
        <Icon name={partnerIcon} size={42} color="paused" />
      </View>
      <View style={[styles.bubble, styles.viewerBubble]}>
        <Icon name={viewerIcon} size={44} color="accent" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  canvas: { alignSelf: 'center', height: 156, marginVertical: spacing.sm, width: 204 },
  smallCanvas: { marginVertical: -spacing.xl, transform: [{ scale: 2 / 3 }] },
  bubble: {
    alignItems: 'center',
    borderRadius: 44,
    height: 100,
    justifyContent: 'center',
    position: 'absolute',
    width: 118,
  },
  partnerBubble: {
    backgroundColor: colors.pausedTint,
    borderBottomLeftRadius: 8,
    left: 0,
    top: 4,
    transform: [{ rotate: '-7deg' }],
  },
  viewerBubble: {
    backgroundColor: colors.pendingTint,
    borderBottomRightRadius: 8,
    bottom: 4,
    boxShadow: `0 0 0 5px ${colors.background}`,
    right: 0,
    transform: [{ rotate: '6deg' }],
  },
}));
