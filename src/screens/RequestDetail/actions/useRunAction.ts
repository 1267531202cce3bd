import { useNavigation } from '@react-navigation/native';

import { useErrorToast } from '../../../libs/hooks/useErrorToast';
import { useStopSending, useTransitionRequest } from '../../../libs/queries/requestActions';
import { useUnsentRequests } from '../../../libs/queue/useQueuedActions';
import type { PurchaseRequest } from '../../../types/api.generated';
import type { DetailAction } from './actionIcons';

/** Returns the handler of the Detail screen's buttons, which opens a sheet or queues a write. */
export function useRunAction(request: PurchaseRequest): (action: DetailAction) => void {
  const navigation = useNavigation();
  const showErrorToast = useErrorToast();
  const transitionRequest = useTransitionRequest();
  const stopSending = useStopSending(request.id);
  const isUnsent = useUnsentRequests().some(({ id }) => id === request.id);

  async function runAction(action: DetailAction): Promise<void> {
    switch (action) {
      case 'approve':
      case 'decline':
      case 'approve_with_conditions':
      case 'propose_compromise':
        return navigation.navigate('Respond', { request, answer: action });
      case 'pause':
        return navigation.navigate('Pause', { request });
      case 'withdraw':
        return navigation.navigate('Withdraw', { request });
      case 'save_as_rule':
        return navigation.navigate('AddAgreement', {
          text: request.conditions ?? request.compromiseNote ?? '',
          sourceRequestId: request.id,
        });
      case 'ask_again':
        return navigation.navigate('NewRequest', { prefill: request });
      case 'stop_sending':
        await stopSending.mutateAsync();
        return isUnsent ? navigation.goBack() : undefined;
      default:
        return transitionRequest.mutateAsync({ request, action });
    }
  }

  return action => runAction(action).catch(showErrorToast);
}
