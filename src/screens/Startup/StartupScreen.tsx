import type { ReactElement } from 'react';

import { Header } from '../../components/Header';
import { QueryFallback } from '../../components/QueryFallback';
import { RequestRowSkeleton } from '../../components/RequestRow';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { SkeletonBlock } from '../../components/Skeleton';

interface StartupScreenProps {
  error: Error | null;
  onRetry: () => void;
}

/** Shown after sign-in, until the account has loaded for the first time. */
export function StartupScreen({ error, onRetry }: StartupScreenProps): ReactElement {
  return (
    <Screen header={<Header />}>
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
