import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconBadge } from '../../../components/IconBadge';
import type { IconName } from '../../../libs/theme/icons';
import { spacing } from '../../../libs/theme/metrics';

/** One thing that a destructive action does to the user's data. */
export function Consequence({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <IconBadge icon={icon} tone="neutral" size={36} />
      <AppText variant="subhead" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
