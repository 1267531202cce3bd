import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../libs/theme/metrics';
import { AppText } from './AppText';
import { SpeechBubbles, type BubbleIcons } from './SpeechBubbles';

interface EmptyStateProps extends PropsWithChildren {
  icons: BubbleIcons;
  title: string;
  message?: string;
}

/** Fills the free space of a screen. `children` is its action button. */
export function EmptyState({ icons, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <SpeechBubbles icons={icons} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="subhead" color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {Boolean(children) && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.lg,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  text: { gap: spacing.sm, maxWidth: 290, width: '100%' },
  action: { maxWidth: '100%', minWidth: 220 },
});
