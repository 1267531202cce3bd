import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DroppedActionCard } from '../../components/DroppedActionCard';
import { LinkButton } from '../../components/LinkButton';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useNoticeItems } from '../../libs/notifications/useNoticeItems';
import { useNotices } from '../../libs/queries/notifications';
import type { QueuedAction } from '../../libs/queue/queueStore';
import { useDroppedActions } from '../../libs/queue/useDroppedActions';
import { spacing } from '../../libs/theme/metrics';
import { NotificationBanner } from './NotificationBanner';

// More would push the first open decision off the screen.
const COLLAPSED_NOTICE_COUNT = 3;

export function HomeNotices(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const droppedActions = useDroppedActions();

  function getEditHandler(action: QueuedAction): (() => void) | undefined {
    if (action.type !== 'create') {
      return undefined;
    }
    const prefill = { ...action.body, id: action.requestId, photoPath: action.photoPath };
    return () => navigation.navigate('NewRequest', { prefill });
  }

  return (
    <View style={styles.notices}>
      <OfflineBanner message={t('offline')} />
      <NotificationBanner />
      {droppedActions.map(notice => (
        <DroppedActionCard
          key={notice.action.id}
          notice={notice}
          onEdit={getEditHandler(notice.action)}
        />
      ))}
      <UnreadNotices />
    </View>
  );
}

function UnreadNotices(): ReactElement {
  const { t } = useTranslation();
  const notices = useNoticeItems();
  const { dismissNotices } = useNotices();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleNotices = isExpanded ? notices : notices.slice(0, COLLAPSED_NOTICE_COUNT);
  const hiddenCount = notices.length - visibleNotices.length;
  return (
    <>
      {visibleNotices.map(notice => (
        <Notice key={notice.id} notice={notice} />
      ))}
      {notices.length > COLLAPSED_NOTICE_COUNT && (
        <View style={styles.actions}>
          <LinkButton
            label={t('notices.dismissAll')}
            onPress={() => dismissNotices(notices.map(notice => notice.id))}
          />
          {hiddenCount > 0 && (
            <LinkButton
              label={t('notices.showMore', { count: hiddenCount })}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
  },
});
