import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { useHideSplashScreen } from '../../libs/hooks/useHideSplashScreen';

/** Replaces the app after an error in rendering. Retry starts it again from stored data. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  useHideSplashScreen();
  return (
    <Screen header={<Header />}>
      <ScreenBody>
        <EmptyState
          icons={['help', 'refresh']}
          title={t('crash.title')}
          message={t('crash.message')}
        >
          <Button label={t('actions.retry')} onPress={resetErrorBoundary} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
