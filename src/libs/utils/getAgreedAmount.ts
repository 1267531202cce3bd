import type { PurchaseRequest } from '../../types/api.generated';

/** Returns the amount of an accepted compromise, or else the requested amount, in minor units. */
export function getAgreedAmount(request: PurchaseRequest): number {
  return request.status === 'compromise_accepted'
    ? (request.compromiseAmountMinor ?? request.amountMinor)
    : request.amountMinor;
}
