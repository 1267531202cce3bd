import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../libs/hooks/useAnnouncement';
import { useErrorMessage } from '../libs/hooks/useErrorMessage';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface QueryFallbackProps extends PropsWithChildren {
  error: Error | null;
  onRetry: () => void;
}

/** Replaces data that has not loaded: with `error` and Retry, or with `children` as a skeleton. */
export function QueryFallback({ error, onRetry, children }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const message = error && getErrorMessage(error);
  useAnnouncement(message);

  if (message === null) {
    return <Skeleton>{children}</Skeleton>;
  }
  return (
    <EmptyState
      icons={['cloud-offline-outline', 'refresh']}
      title={t('loadFailed')}
      message={message}
    >
      <Button label={t('actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
