import type { DisplayedRequest } from '../../../libs/queue/displayedRequest';
import type { DetailAction } from './actionIcons';

const PRIMARY_ACTIONS: DetailAction[] = ['approve', 'decline', 'accept_compromise', 'mark_bought'];

interface ActionLayout {
  primary: DetailAction[];
  /** The answers that a pause blocks. They are shown disabled. */
  blocked: DetailAction[];
  secondary: DetailAction[];
}

/** Arranges what the viewer can do with a request of an active couple. */
export function getActionLayout(request: DisplayedRequest, isRequester: boolean): ActionLayout {
  if (request.isSending) {
    return { primary: [], blocked: [], secondary: ['stop_sending'] };
  }
  const actions: DetailAction[] = [...request.availableActions];
  if (request.closedAt !== null) {
    actions.push('save_as_rule');
  }
  if (request.closedAt !== null && isRequester) {
    actions.push('ask_again');
  }
  return {
    primary: actions.filter(action => PRIMARY_ACTIONS.includes(action)),
    blocked: getBlockedAnswers(request, isRequester),
    secondary: actions.filter(action => !PRIMARY_ACTIONS.includes(action)),
  };
}

function getBlockedAnswers(request: DisplayedRequest, isRequester: boolean): DetailAction[] {
  if (request.pausedFromStatus === 'pending' && !isRequester) {
    return ['approve', 'decline'];
  }
  if (request.pausedFromStatus === 'compromise_proposed' && isRequester) {
    return ['accept_compromise'];
  }
  return [];
}
