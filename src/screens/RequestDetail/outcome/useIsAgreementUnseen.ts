import { useState } from 'react';

import { useNotices } from '../../../libs/queries/notifications';
import type { NotificationType, PurchaseRequest } from '../../../types/api.generated';

const AGREEMENT_TYPES: NotificationType[] = [
  'request_approved',
  'request_approved_with_conditions',
  'compromise_accepted',
];

/** Returns true if `request` was open at mount, or its agreement has had an unread notice since. */
export function useIsAgreementUnseen(request: PurchaseRequest): boolean {
  const [isUnseen, setIsUnseen] = useState(request.closedAt === null);
  const hasUnreadNotice = useNotices().data?.some(
    ({ requestId, type }) => requestId === request.id && AGREEMENT_TYPES.includes(type),
  );
  // The result is kept in state, because the screen marks the notice as read at once.
  if (hasUnreadNotice && !isUnseen) {
    setIsUnseen(true);
  }
  return isUnseen;
}
