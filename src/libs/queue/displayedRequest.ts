import type { Category, PurchaseRequest } from '../../types/api.generated';
import type { CreateAction, QueuedAction } from './queueStore';

export interface DisplayedRequest extends PurchaseRequest {
  /** An action is queued. Show "Sending…" instead of `status`; `availableActions` is empty. */
  isSending: boolean;
}

export function addSendingState(
  request: PurchaseRequest,
  actions: QueuedAction[],
): DisplayedRequest {
  const isSending = actions.some(
    action => action.requestId === request.id && action.type !== 'photo',
  );
  return { ...request, isSending, availableActions: isSending ? [] : request.availableActions };
}

/** Builds a request that the server does not know yet. Its outcome is not predicted. */
export function buildUnsentRequest(
  action: CreateAction,
  requesterId: string,
  categories: Category[],
): PurchaseRequest {
  const category = categories.find(({ id }) => id === action.body.categoryId);
  return {
    ...action.body,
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
    closedAt: null,
    createdAt: action.queuedAt,
    updatedAt: action.queuedAt,
    version: 0,
  };
}
