import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../libs/hooks/useIsLargeText';
import { radii, sizes, spacing } from '../libs/theme/metrics';
import type { DisplayStatus } from '../libs/theme/statusAppearance';
import type { BuiltinCategoryKey } from '../types/api.generated';
import { AppText } from './AppText';
import { CategoryTile } from './CategoryTile';
import { SkeletonBlock } from './Skeleton';
import { StatusChip } from './StatusChip';
import { Touchable } from './Touchable';

interface RequestRowProps {
  title: string;
  amountText: string;
  dateText: string;
  status: DisplayStatus;
  statusLabel?: string;
  categoryKey: BuiltinCategoryKey | null;
  photoUri?: string | null;
  onPress: () => void;
}

export function RequestRow({
  title,
  amountText,
  dateText,
  status,
  statusLabel,
  categoryKey,
  photoUri,
  onPress,
}: RequestRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const lineStyle = isLargeText ? styles.stack : styles.line;
  const statusText = statusLabel ?? t(`status.${status}`);
  return (
    <Touchable
      aria-label={[title, amountText, statusText, dateText].join(', ')}
      onPress={() => onPress()}
      style={[styles.row, styles.padding]}
    >
      <CategoryTile categoryKey={categoryKey} photoUri={photoUri} />
      <View style={styles.lines}>
        <View style={lineStyle}>
          <AppText
            variant="bodyStrong"
            numberOfLines={isLargeText ? 2 : 1}
            style={!isLargeText && styles.title}
          >
            {title}
          </AppText>
          <AppText variant="bodyStrong">{amountText}</AppText>
        </View>
        <View style={lineStyle}>
          <StatusChip status={status} label={statusText} />
          <AppText variant="footnote" color="textSecondary" style={!isLargeText && styles.date}>
            {dateText}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

/** The shape of a `RequestRow`, for use inside `Skeleton`. */
export function RequestRowSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <SkeletonBlock height={sizes.thumbnail} width={sizes.thumbnail} borderRadius={radii.tile} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <SkeletonBlock height={16} width="55%" />
          <SkeletonBlock height={16} width="20%" />
        </View>
        <SkeletonBlock height={22} width="40%" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  padding: { paddingVertical: spacing.sm },
  lines: { flex: 1, gap: 6 },
  line: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 2,
  },
  stack: { alignItems: 'flex-start' },
  date: { marginLeft: 'auto' },
  title: { flexBasis: 72, flexGrow: 1, flexShrink: 1 },
});
