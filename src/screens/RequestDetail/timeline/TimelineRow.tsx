import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { IconBadge } from '../../../components/IconBadge';
import { useDateFormatters } from '../../../libs/hooks/useDateFormatters';
import { fadeIn } from '../../../libs/theme/animations';
import { createThemedStyles } from '../../../libs/theme/createThemedStyles';
import { spacing } from '../../../libs/theme/metrics';
import type { TimelineEntry } from './useTimelineEntries';

interface TimelineRowProps {
  entry: TimelineEntry;
  isLast: boolean;
}

export function TimelineRow({ entry, isLast }: TimelineRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatEventTime } = useDateFormatters();
  return (
    <Animated.View accessible entering={fadeIn} style={styles.row}>
      <View style={styles.marker}>
        <IconBadge icon={entry.icon} tone={entry.tone} size={28} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={styles.content}>
        <View style={styles.headline}>
          <AppText variant="subhead" style={styles.text}>
            {entry.text}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {formatEventTime(entry.at)}
          </AppText>
        </View>
        {Boolean(entry.note) && (
          <AppText selectable variant="subhead" color="textSecondary">
            {t('quotation', { text: entry.note })}
          </AppText>
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.md },
  marker: { alignItems: 'center' },
  connector: { backgroundColor: colors.border, flex: 1, marginVertical: 2, width: 2 },
  content: { flex: 1, gap: 2, paddingBottom: spacing.lg, paddingTop: spacing.xs },
  headline: {
    alignItems: 'baseline',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  text: { flexBasis: 150, flexGrow: 1, flexShrink: 1 },
}));
