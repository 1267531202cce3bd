import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../libs/theme/createThemedStyles';
import { radii } from '../libs/theme/metrics';

/** A raised container without padding. It clips its children to its corners. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: `0 6px 18px ${colors.shadow}`,
    overflow: 'hidden',
  },
}));
