import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import type { DisplayedRequestDetail } from '../../../libs/queue/displayedRequest';
import { QuestionButton } from './QuestionButton';
import { TimelineRow } from './TimelineRow';
import { useTimelineEntries } from './useTimelineEntries';

interface TimelineProps {
  request: DisplayedRequestDetail;
  hasFailed: boolean;
  onRetry: () => void;
}

export function Timeline({ request, hasFailed, onRetry }: TimelineProps): ReactElement {
  const { t } = useTranslation(['request', 'common']);
  const entries = useTimelineEntries(request);
  const isLoaded = request.events !== null;
  const pauseCount = request.events?.filter(event => event.type === 'paused').length ?? 0;
  return (
    <View>
      <SectionHeader
        title={t('timeline.title')}
        accessory={
          pauseCount > 0 && (
            <AppText variant="footnote" color="textSecondary">
              {t('timeline.pauseCount', { count: pauseCount })}
            </AppText>
          )
        }
      />
      {!isLoaded && hasFailed && (
        <Banner
          icon="cloud-offline-outline"
          message={t('timeline.unavailable')}
          action={{ label: t('common:actions.retry'), onPress: onRetry }}
        />
      )}
      {!isLoaded && !hasFailed && (
        <Skeleton>
          <SkeletonBlock height={20} width="70%" />
          <SkeletonBlock height={20} width="50%" />
        </Skeleton>
      )}
      {entries.map((entry, index) => (
        <TimelineRow key={entry.id} entry={entry} isLast={index === entries.length - 1} />
      ))}
      {request.canComment && <QuestionButton request={request} />}
    </View>
  );
}
