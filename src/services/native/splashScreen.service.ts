import BootSplash from 'react-native-bootsplash';

import type { SplashScreenService } from '../splashScreen.service';

export function createSplashScreenService(): SplashScreenService {
  return {
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
  };
}
