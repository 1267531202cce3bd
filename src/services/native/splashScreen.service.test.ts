import BootSplash from 'react-native-bootsplash';

import { createSplashScreenService } from './splashScreen.service';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

it('fades the splash screen out', async () => {
  await createSplashScreenService().hideSplashScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
