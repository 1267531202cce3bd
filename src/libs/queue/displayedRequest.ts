import type {
  Category,
  PurchaseRequest,
  PurchaseRequestDetail,
  RequestEvent,
} from '../../types/api.generated';
import { isNewerRequest } from '../cache/requestCache';
import type { DisplayStatus } from '../theme/statusAppearance';
import type { CreateAction, QueuedAction } from './queueStore';

export interface DisplayedRequest extends PurchaseRequest {
  /** Whether an action is queued, in which case `availableActions` is empty. */
  isSending: boolean;
}

export interface DisplayedRequestDetail extends DisplayedRequest {
  /** Null until the timeline has loaded. */
  events: RequestEvent[] | null;
  canComment: boolean;
  reminderAvailableAt: string | null;
}

const NO_COMMENT_OR_REMINDER = { canComment: false, reminderAvailableAt: null };

export function addSendingState(
  request: PurchaseRequest,
  actions: QueuedAction[],
): DisplayedRequest {
  const isSending = actions.some(
    action => action.requestId === request.id && action.type !== 'photo',
  );
  return { ...request, isSending, availableActions: isSending ? [] : request.availableActions };
}

export function getDisplayStatus({ isSending, status }: DisplayedRequest): DisplayStatus {
  return isSending ? 'sending' : status;
}

/** Combines a request's detail and its list item, either of which may be missing or older. */
export function buildDisplayedDetail(
  detail: PurchaseRequestDetail | undefined,
  listItem: PurchaseRequest | undefined,
  actions: QueuedAction[],
): DisplayedRequestDetail | undefined {
  if (listItem && (!detail || isNewerRequest(listItem, detail))) {
    const events = detail?.events ?? null;
    return { ...addSendingState(listItem, actions), ...NO_COMMENT_OR_REMINDER, events };
  }
  if (!detail) {
    return undefined;
  }
  const request = { ...detail, ...addSendingState(detail, actions) };
  return request.isSending ? { ...request, ...NO_COMMENT_OR_REMINDER } : request;
}

/** Builds a request that the server does not know yet. Its outcome is not predicted. */
export function buildUnsentRequest(
  action: CreateAction,
  requesterId: string,
  categories: Category[],
): PurchaseRequestDetail {
  const category = categories.find(({ id }) => id === action.body.categoryId);
  return {
    ...action.body,
    ...NO_COMMENT_OR_REMINDER,
    id: action.requestId,
    coupleId: action.coupleId,
    requesterId,
    categoryName: category?.name ?? '',
    categoryKey: category?.builtinKey ?? null,
    status: 'pending',
    askReason: null,
    approvalLimitMinor: 0,
    pausedFromStatus: null,
    pauseUntil: null,
    conditions: null,
    compromiseNote: null,
    compromiseAmountMinor: null,
    bought: false,
    hasPhoto: false,
    availableActions: [],
    events: [],
    closedAt: null,
    createdAt: action.queuedAt,
    updatedAt: action.queuedAt,
    version: 0,
  };
}
