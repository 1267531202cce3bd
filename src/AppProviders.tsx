import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppearanceProvider } from './libs/hooks/useAppearance';
import { ServicesProvider } from './libs/hooks/useServices';
import { ToastProvider } from './libs/hooks/useToast';
import { i18n } from './libs/i18n/i18n';
import { DataProviders } from './libs/session/DataProviders';
import { CrashScreen } from './screens/Startup/CrashScreen';
import type { Services } from './services/services';

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <I18nextProvider i18n={i18n}>
            <AppearanceProvider>
              <ToastProvider>
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <DataProviders>{children}</DataProviders>
                </ErrorBoundary>
              </ToastProvider>
            </AppearanceProvider>
          </I18nextProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
