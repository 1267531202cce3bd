import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../../libs/hooks/useErrorMessage';
import { useTransitionRequest } from '../../../libs/queries/requestActions';
import { useRequest } from '../../../libs/queries/requests';
import type { Transition } from '../../../libs/queue/queueStore';
import type { PurchaseRequest, RequestAction } from '../../../types/api.generated';

interface SheetTransition {
  canSubmit: boolean;
  errorMessage: string | null;
  queueTransition(transition: Omit<Transition, 'version'>, onQueued: () => void): void;
}

/**
 * Queues the transition of a sheet that was opened on `openedRequest`. If the partner acts while
 * the sheet is open, the sheet says so, and can be submitted only while `action` is available.
 */
export function useSheetTransition(
  openedRequest: PurchaseRequest,
  action: RequestAction,
): SheetTransition {
  const { t } = useTranslation('errors');
  const getErrorMessage = useErrorMessage();
  const request = useRequest(openedRequest.id).data ?? openedRequest;
  const { mutate, error, isPending, isSuccess } = useTransitionRequest();
  const isSubmitted = isPending || isSuccess;
  const hasPartnerActed = !isSubmitted && request.version !== openedRequest.version;
  const conflictMessage = hasPartnerActed ? t('codes.version_conflict') : null;

  return {
    canSubmit: !isSubmitted && request.availableActions.includes(action),
    errorMessage: error ? getErrorMessage(error) : conflictMessage,
    queueTransition: (transition, onQueued) =>
      mutate({ request, ...transition }, { onSuccess: () => onQueued() }),
  };
}
