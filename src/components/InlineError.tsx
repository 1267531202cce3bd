import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../libs/hooks/useAnnouncement';
import { spacing } from '../libs/theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function InlineError({ message }: { message?: string | null }): ReactElement | null {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={17} color="error" />
      <AppText role="alert" variant="footnote" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', flexDirection: 'row', gap: spacing.sm },
  message: { flexShrink: 1 },
});
