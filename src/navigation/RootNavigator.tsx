import type { ReactElement } from 'react';

import { ToastHost } from '../components/ToastHost';
import { useHideSplashScreen } from '../libs/hooks/useHideSplashScreen';
import { useIsSignedIn } from '../libs/hooks/useSession';
import { useMe } from '../libs/queries/me';
import { AppLockGuard } from '../screens/Lock/AppLockGuard';
import { StartupScreen } from '../screens/Startup/StartupScreen';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator(): ReactElement {
  const isSignedIn = useIsSignedIn();
  useHideSplashScreen();

  if (!isSignedIn) {
    return (
      <>
        <SignedOutNavigator />
        <ToastHost />
      </>
    );
  }
  return (
    <AppLockGuard>
      <AccountLoader />
      <ToastHost />
    </AppLockGuard>
  );
}

function AccountLoader(): ReactElement {
  const { data: me, error, refetch } = useMe();
  if (!me) {
    return <StartupScreen error={error} onRetry={refetch} />;
  }
  // The key closes every screen of a couple when the user joins or leaves one.
  return <SignedInNavigator key={me.couple?.id} coupleStatus={me.couple?.status ?? null} />;
}
