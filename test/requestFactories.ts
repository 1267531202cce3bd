import type { PurchaseRequestDetail } from '../src/types/api.generated';
import { getTimestamp } from './clock';
import { ALEX, buildClosedRequest, buildOwnRequest, buildRequest } from './factories';

type Overrides = Partial<PurchaseRequestDetail>;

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

/** Alex's approved request. */
export function buildOwnClosedRequest(overrides: Overrides = {}): PurchaseRequestDetail {
  return buildClosedRequest({
    requesterId: ALEX.id,
    availableActions: ['mark_bought'],
    ...overrides,
  });
}
