import { useEffect } from 'react';

import { useServices } from './useServices';

/** Hides the splash screen once the caller has mounted. */
export function useHideSplashScreen(): void {
  const { splashScreen } = useServices();

  useEffect(() => {
    splashScreen.hideSplashScreen();
  }, [splashScreen]);
}
