import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../libs/theme/colors';
import type { IconName } from '../libs/theme/icons';
import { getTileRadius, radii } from '../libs/theme/metrics';
import { useTheme } from '../libs/theme/useTheme';
import { Icon } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone: Tone;
  size: number;
  shape?: 'circle' | 'tile';
}

/** An icon on its tone's tint. */
export function IconBadge({ icon, tone, size, shape = 'circle' }: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  const badgeStyle = {
    backgroundColor: colors[`${tone}Tint`],
    borderRadius: shape === 'circle' ? radii.pill : getTileRadius(size),
    height: size,
    width: size,
  };
  return (
    <View style={[styles.badge, badgeStyle]}>
      <Icon name={icon} size={Math.round(size / 2)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
