import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../libs/theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Panel } from './Panel';

interface AgreementPanelProps extends PropsWithChildren {
  text: string;
  /** An icon button at the end of the panel. */
  accessory?: ReactNode;
}

/** A written agreement, with `children` below its text. */
export function AgreementPanel({ text, accessory, children }: AgreementPanelProps): ReactElement {
  return (
    <Panel style={styles.panel}>
      <Icon name="bookmark" size={18} color="accent" />
      <View style={styles.content}>
        <AppText variant="subhead">{text}</AppText>
        {children}
      </View>
      {Boolean(accessory) && <View style={styles.accessory}>{accessory}</View>}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    borderRadius: radii.tile,
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, gap: 2 },
  accessory: { margin: -spacing.md },
});
