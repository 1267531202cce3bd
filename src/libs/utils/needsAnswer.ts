import type { PurchaseRequest } from '../../types/api.generated';

/** Returns whether the request waits for the viewer, who may answer it or its compromise. */
export function needsAnswer({ availableActions }: PurchaseRequest): boolean {
  return availableActions.includes('approve') || availableActions.includes('accept_compromise');
}
