import Clipboard from '@react-native-clipboard/clipboard';

import type { ClipboardService } from '../clipboard.service';

export function createClipboardService(): ClipboardService {
  return {
    async getText() {
      const text = await Clipboard.getString();
      // On Android the library returns "null" for a clip without text, such as an image.
      return text === 'null' ? '' : text;
    },

    setText: text => Clipboard.setString(text),
  };
}
