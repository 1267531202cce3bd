import type { CreateRequestInput } from '../../src/libs/queries/requestActions';
import type { RequestDraft } from '../../src/libs/session/userStores';
import type { PurchaseRequestDetail, RequestEvent } from '../../src/types/api.generated';
import { getTimestamp } from '../clock';
import { ALEX, COUPLE_ID, CREATED_AT, SAM } from './accounts';

type Overrides = Partial<PurchaseRequestDetail>;

export function buildEvent(overrides: Partial<RequestEvent> = {}): RequestEvent {
  return {
    id: `event-${overrides.type ?? 'created'}`,
    requestId: 'request-1',
    actorId: SAM.id,
    type: 'created',
    note: null,
    answer: null,
    compromiseAmountMinor: null,
    durationHours: null,
    at: CREATED_AT,
    ...overrides,
  };
}

/** Sam's pending request, which Alex may answer. */
export function buildRequest(overrides: Overrides = {}): PurchaseRequestDetail {
  return {
    id: 'request-1',
    coupleId: COUPLE_ID,
    requesterId: SAM.id,
    title: 'Wireless headphones',
    amountMinor: 24900,
    link: null,
    reason: null,
    categoryId: 'electronics',
    categoryName: 'Electronics',
    categoryKey: 'electronics',
    manual: false,
    status: 'pending',
    askReason: 'over_limit',
    approvalLimitMinor: 5000,
    pausedFromStatus: null,
    pauseUntil: null,
    conditions: null,
    compromiseNote: null,
    compromiseAmountMinor: null,
    bought: false,
    hasPhoto: false,
    availableActions: [
      'approve',
      'decline',
      'approve_with_conditions',
      'propose_compromise',
      'pause',
    ],
    canComment: true,
    reminderAvailableAt: null,
    events: [buildEvent({ actorId: overrides.requesterId ?? SAM.id })],
    closedAt: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    version: 1,
    ...overrides,
  };
}

/** Alex's pending request. */
export function buildOwnRequest(overrides: Overrides = {}): PurchaseRequestDetail {
  return buildRequest({
    requesterId: ALEX.id,
    availableActions: ['pause', 'withdraw'],
    ...overrides,
  });
}

/** Sam's approved request. */
export function buildClosedRequest(overrides: Overrides = {}): PurchaseRequestDetail {
  return buildRequest({
    status: 'approved',
    availableActions: [],
    canComment: false,
    closedAt: '2026-03-11T12:00:00Z',
    version: 2,
    ...overrides,
  });
}

/** Alex's approved request. */
export function buildOwnClosedRequest(overrides: Overrides = {}): PurchaseRequestDetail {
  return buildClosedRequest({
    requesterId: ALEX.id,
    availableActions: ['mark_bought'],
    ...overrides,
  });
}

/** Sam's request, paused for another hour before Alex answered it. */
export function buildPausedRequest(overrides: Overrides = {}): PurchaseRequestDetail {
  return buildRequest({
    status: 'paused',
    pausedFromStatus: 'pending',
    pauseUntil: getTimestamp({ hours: 1 }),
    availableActions: ['resume'],
    canComment: false,
    version: 2,
    ...overrides,
  });
}

/** Alex's request for $249.00, for which Sam suggests $120.00. */
export function buildCompromiseRequest(overrides: Overrides = {}): PurchaseRequestDetail {
  return buildOwnRequest({
    status: 'compromise_proposed',
    compromiseAmountMinor: 12000,
    compromiseNote: 'Last year’s model',
    availableActions: ['accept_compromise', 'reject_compromise', 'pause', 'withdraw'],
    version: 2,
    ...overrides,
  });
}

/** Builds `count` requests with the ids `request-1`, `request-2` and so on. */
export function buildRequests(count: number, buildItem = buildRequest): PurchaseRequestDetail[] {
  return Array.from({ length: count }, (_, index) => buildItem({ id: `request-${index + 1}` }));
}

export function buildNewRequest(overrides: Partial<CreateRequestInput> = {}): CreateRequestInput {
  return {
    title: 'Rain jacket',
    amountMinor: 8900,
    categoryId: 'clothing',
    link: null,
    reason: null,
    manual: false,
    photoPath: null,
    ...overrides,
  };
}

export function buildDraft(overrides: Partial<RequestDraft> = {}): RequestDraft {
  return {
    title: 'Rain ja',
    amount: '89,',
    categoryId: 'clothing',
    link: '',
    reason: '',
    manual: false,
    photoPath: null,
    ...overrides,
  };
}
