import { useTranslation } from 'react-i18next';

import { useAmountFormat } from '../../../libs/hooks/useAmountFormat';
import { useIsOnline } from '../../../libs/hooks/useIsOnline';
import { usePartnerName } from '../../../libs/hooks/usePartnerName';
import { useSession } from '../../../libs/hooks/useSession';
import type { DisplayedRequestDetail } from '../../../libs/queue/displayedRequest';
import { useQueuedActions } from '../../../libs/queue/useQueuedActions';
import { statusAppearances } from '../../../libs/theme/statusAppearance';
import { findOutcomeEvent } from '../findOutcomeEvent';
import { describeEvent, type EventDescription } from './describeEvent';

export interface TimelineEntry extends EventDescription {
  id: string;
  note: string | null | undefined;
  at: string;
}

/** Returns the request's events, oldest first, followed by its queued actions. */
export function useTimelineEntries(request: DisplayedRequestDetail): TimelineEntry[] {
  const { t } = useTranslation('request', { keyPrefix: 'timeline' });
  const isOnline = useIsOnline();
  const queuedActions = useQueuedActions();
  const context = {
    viewerId: useSession().userId,
    partnerName: usePartnerName(request.coupleId),
    askReason: request.askReason,
    format: useAmountFormat(request.coupleId),
  };

  const outcomeEvent = findOutcomeEvent(request);
  const eventEntries = (request.events ?? []).map(event => ({
    ...describeEvent(event, context),
    id: event.id,
    // The outcome panel already shows that event's note.
    note: event === outcomeEvent ? null : event.note,
    at: event.at,
  }));
  const queuedEntries = queuedActions
    .filter(action => action.requestId === request.id)
    .map(action => ({
      ...statusAppearances.sending,
      id: `queued-${action.id}`,
      text: t(isOnline ? 'queuedOnline' : 'queuedOffline', { subject: t(`queued.${action.type}`) }),
      note: action.type === 'comment' || action.type === 'transition' ? action.body.note : null,
      at: action.queuedAt,
    }));
  return [...eventEntries, ...queuedEntries];
}
