import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { QueryFallback } from '../../components/QueryFallback';
import { RequestRowSkeleton } from '../../components/RequestRow';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { SkeletonBlock } from '../../components/Skeleton';
import { useSignOut } from '../../libs/queries/auth';
import { useQueuedActions } from '../../libs/queue/useQueuedActions';

interface StartupScreenProps {
  error: Error | null;
  onRetry: () => void;
}

/** Shown after sign-in, until the account has loaded for the first time. */
export function StartupScreen({ error, onRetry }: StartupScreenProps): ReactElement {
  const { t } = useTranslation('settings');
  const signOut = useSignOut();
  // Signing out would discard unsent actions, and this screen cannot show that warning.
  const canSignOut = useQueuedActions().length === 0 && error !== null;
  return (
    <Screen
      header={<Header />}
      footer={
        canSignOut && <Button variant="plain" label={t('signOut.label')} onPress={signOut.mutate} />
      }
    >
      <ScreenBody>
        <QueryFallback error={error} onRetry={onRetry}>
          <SkeletonBlock height={24} width="50%" />
          <RequestRowSkeleton />
          <RequestRowSkeleton />
        </QueryFallback>
      </ScreenBody>
    </Screen>
  );
}
