import { renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';

import { ServicesProvider } from '../src/libs/hooks/useServices';
import { ToastProvider } from '../src/libs/hooks/useToast';
import { i18n } from '../src/libs/i18n/i18n';
import { DataProviders } from '../src/libs/session/DataProviders';
import {
  createEnvironment,
  flushPromises,
  type Environment,
  type EnvironmentOptions,
} from './environment';
import { WhenUserLoaded } from './WhenUserLoaded';

/** Renders `useHook` inside the real data providers, on a fake device and server. */
export async function renderAppHook<Result>(useHook: () => Result, options?: EnvironmentOptions) {
  const environment = await createEnvironment(options);
  const { result, unmount } = await startApp(useHook, environment);

  /** Kills the app, and returns the result of `useHook` in a new one with the same storage. */
  async function restartApp() {
    unmount();
    return (await startApp(useHook, environment)).result;
  }

  return { ...environment, result, restartApp };
}

async function startApp<Result>(useHook: () => Result, { services }: Environment) {
  function Providers({ children }: PropsWithChildren) {
    return (
      <ServicesProvider services={services}>
        <I18nextProvider i18n={i18n}>
          <ToastProvider>
            <DataProviders>
              <WhenUserLoaded>{children}</WhenUserLoaded>
            </DataProviders>
          </ToastProvider>
        </I18nextProvider>
      </ServicesProvider>
    );
  }

  const view = renderHook(useHook, { wrapper: Providers });
  await flushPromises();
  return view;
}
