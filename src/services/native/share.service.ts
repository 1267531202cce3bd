import { Share } from 'react-native';
import FileShare from 'react-native-share';

import type { ShareService } from '../share.service';

export function createShareService(): ShareService {
  return {
    async shareText(message) {
      await Share.share({ message });
    },

    // React Native's `Share` cannot attach a file on Android.
    async shareFile({ uri, fileName, mimeType }) {
      await FileShare.open({ url: uri, type: mimeType, subject: fileName, failOnCancel: false });
    },
  };
}
