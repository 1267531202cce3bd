import { useErrorMessage } from './useErrorMessage';
import { useToast } from './useToast';

/** Returns an error handler for a control that has no room for an inline message. */
export function useErrorToast(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  const { showToast } = useToast();
  return error => showToast({ message: getErrorMessage(error), tone: 'error' });
}
