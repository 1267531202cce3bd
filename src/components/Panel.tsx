import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Tone } from '../libs/theme/colors';
import { radii, spacing } from '../libs/theme/metrics';
import { useTheme } from '../libs/theme/useTheme';

interface PanelProps extends ViewProps {
  tone?: Tone;
}

/** A flat, padded container in the tint of `tone`, or in the surface colour. */
export function Panel({ tone, style, ...viewProps }: PanelProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = tone ? colors[`${tone}Tint`] : colors.surface;
  return <View style={[styles.panel, { backgroundColor }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  panel: { borderRadius: radii.card, padding: spacing.lg },
});
