import type { ReactElement } from 'react';

import { useErrorMessage } from '../libs/hooks/useErrorMessage';
import { InlineError } from './InlineError';

/** Says why a write failed. Renders nothing while `error` is null. */
export function MutationError({ error }: { error: Error | null }): ReactElement {
  const getErrorMessage = useErrorMessage();
  return <InlineError message={error && getErrorMessage(error)} />;
}
