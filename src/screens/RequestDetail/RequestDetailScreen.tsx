import type { ReactElement } from 'react';

import { DroppedActionCard } from '../../components/DroppedActionCard';
import { Header } from '../../components/Header';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { SkeletonBlock } from '../../components/Skeleton';
import { useHasCouple } from '../../libs/hooks/useCouple';
import { useRefresh } from '../../libs/hooks/useRefresh';
import { useMarkResourceRead } from '../../libs/queries/notifications';
import { useRequest } from '../../libs/queries/requests';
import { useDroppedActions } from '../../libs/queue/useDroppedActions';
import { radii } from '../../libs/theme/metrics';
import type { ScreenProps } from '../../navigation/types';
import { RequestActions } from './actions/RequestActions';
import { RequestOutcome } from './outcome/RequestOutcome';
import { PictureLayout } from './PictureLayout';
import { RequestDescription } from './RequestDescription';
import { RequestHeadline } from './RequestHeadline';
import { Timeline } from './timeline/Timeline';

export function RequestDetailScreen({
  navigation,
  route,
}: ScreenProps<'RequestDetail'>): ReactElement {
  const { requestId } = route.params;
  const query = useRequest(requestId);
  const { data: request, error } = query;
  const refresh = useRefresh(query);
  const hasCouple = useHasCouple(request?.coupleId);
  useMarkResourceRead(request?.id);
  const droppedActionCards = useDroppedActions(requestId).map(notice => (
    <DroppedActionCard key={notice.action.id} notice={notice} />
  ));

  if (!request || !hasCouple) {
    return (
      <Screen header={<Header onBack={navigation.goBack} />}>
        <ScreenBody>
          {droppedActionCards}
          <QueryFallback error={error} onRetry={refresh}>
            <SkeletonBlock height={96} borderRadius={radii.card} />
            <SkeletonBlock height={24} width="40%" />
            <SkeletonBlock height={64} width="65%" />
            <SkeletonBlock height={88} borderRadius={radii.card} />
          </QueryFallback>
        </ScreenBody>
      </Screen>
    );
  }
  return (
    // A link may replace `requestId` while the screen is open.
    <Screen key={requestId} isFullBleed>
      <PictureLayout request={request} onRefresh={refresh}>
        {droppedActionCards}
        <RequestHeadline request={request} />
        <RequestOutcome request={request} />
        <RequestDescription request={request} />
        <Timeline request={request} hasFailed={error !== null} onRetry={refresh} />
      </PictureLayout>
      <RequestActions request={request} />
    </Screen>
  );
}
