import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../libs/hooks/useAnnouncement';
import { createThemedStyles } from '../libs/theme/createThemedStyles';
import { radii, spacing } from '../libs/theme/metrics';
import { AppText } from './AppText';
import { DismissButton } from './DismissButton';
import { Icon } from './Icon';
import { LinkButton } from './LinkButton';

interface DroppedActionCardProps {
  notice: { title: string; message: string; typedText: string | null; dismiss(): void };
  onEdit?: () => void;
}

/** Tells the user that a queued action was refused, and keeps what they typed ready to copy. */
export function DroppedActionCard({ notice, onEdit }: DroppedActionCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(`${notice.title} ${notice.message}`);
  return (
    <View style={styles.card}>
      <View style={styles.icon}>
        <Icon name="alert-circle" color="pending" />
      </View>
      <View style={styles.content}>
        <AppText variant="subheadStrong">{notice.title}</AppText>
        <AppText role="alert" variant="subhead">
          {notice.message}
        </AppText>
        {notice.typedText !== null && (
          <AppText selectable variant="subhead" color="textSecondary">
            {t('quotation', { text: notice.typedText })}
          </AppText>
        )}
        {onEdit && (
          <View style={styles.action}>
            <LinkButton label={t('notices.editRequest')} onPress={onEdit} />
          </View>
        )}
      </View>
      <DismissButton noticeText={notice.title} onPress={notice.dismiss} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { backgroundColor: colors.pendingTint, borderRadius: radii.tile, flexDirection: 'row' },
  icon: { padding: spacing.md, paddingLeft: spacing.lg },
  content: { flex: 1, gap: 2, paddingVertical: spacing.md },
  action: { alignItems: 'flex-start', marginBottom: -spacing.md },
}));
