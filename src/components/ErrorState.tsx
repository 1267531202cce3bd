import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../libs/hooks/useAnnouncement';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
}

/** Replaces content that failed to load and has no cached copy. */
export function ErrorState({ message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(message);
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
