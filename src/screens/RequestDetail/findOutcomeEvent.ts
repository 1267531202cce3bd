import type { DisplayedRequestDetail } from '../../libs/queue/displayedRequest';
import type { RequestEvent, RequestEventType, RequestStatus } from '../../types/api.generated';

const eventTypesByStatus: Partial<Record<RequestStatus, RequestEventType>> = {
  paused: 'paused',
  compromise_proposed: 'compromise_proposed',
  compromise_accepted: 'compromise_proposed',
  approved: 'answered',
  approved_with_conditions: 'answered',
  declined: 'answered',
};

/** Returns the event whose note explains the request's current status, if there is one. */
export function findOutcomeEvent({
  status,
  events,
}: DisplayedRequestDetail): RequestEvent | undefined {
  return events?.filter(event => event.type === eventTypesByStatus[status]).at(-1);
}
