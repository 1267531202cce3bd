import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../libs/theme/createThemedStyles';
import { radii, sizes, spacing } from '../libs/theme/metrics';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  /** Shown beside the title unless it is 0. */
  count?: number;
  accessory?: ReactNode;
}

export function SectionHeader({ title, count = 0, accessory }: SectionHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {count > 0 && (
          <View style={styles.count}>
            <AppText variant="footnoteStrong" color="pending" isCentered>
              {count}
            </AppText>
          </View>
        )}
      </View>
      {accessory}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
  },
  titleRow: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: spacing.sm },
  title: { flexShrink: 1 },
  count: {
    backgroundColor: colors.pendingTint,
    borderRadius: radii.pill,
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
}));
