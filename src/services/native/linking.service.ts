import { Linking } from 'react-native';

import type { LinkingService } from '../linking.service';

export function createLinkingService(): LinkingService {
  return {
    getInitialUrl: () => Linking.getInitialURL(),

    onUrl(handler) {
      const subscription = Linking.addEventListener('url', ({ url }) => handler(url));
      return () => subscription.remove();
    },

    openUrl: url => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
  };
}
