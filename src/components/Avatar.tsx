import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../libs/theme/metrics';
import { useTheme } from '../libs/theme/useTheme';
import { getInitial } from '../libs/utils/text';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  /** The viewer is orange and the partner is blue, on both phones. */
  isViewer: boolean;
  size: number;
}

export function Avatar({ name, isViewer, size }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const tone = isViewer ? 'pending' : 'paused';
  const circleStyle = { backgroundColor: colors[`${tone}Tint`], height: size, width: size };
  const initialStyle = { fontSize: Math.round(size * 0.44), lineHeight: size };
  return (
    <View aria-hidden style={[styles.circle, circleStyle]}>
      <AppText variant="heading" color={tone} allowFontScaling={false} style={initialStyle}>
        {getInitial(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', borderRadius: radii.pill, justifyContent: 'center' },
});
