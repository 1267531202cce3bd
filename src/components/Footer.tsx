import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { createThemedStyles } from '../libs/theme/createThemedStyles';
import { spacing } from '../libs/theme/metrics';
import { useBottomPadding } from './KeyboardAvoider';

interface FooterProps extends PropsWithChildren {
  hasDivider?: boolean;
}

/** The actions that stay at the bottom of a screen or sheet. */
export function Footer({ hasDivider = false, children }: FooterProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  // Above this height the footer scrolls, so that large text cannot hide the content.
  const maxHeight = useWindowDimensions().height / 2;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      // A tap on the iOS status bar does nothing if more than one scroll view accepts it.
      scrollsToTop={false}
      style={[styles.footer, { maxHeight }, hasDivider && styles.divider]}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: { flexGrow: 0, flexShrink: 0 },
  divider: { borderTopColor: colors.border, borderTopWidth: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
}));
