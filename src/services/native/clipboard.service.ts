import Clipboard from '@react-native-clipboard/clipboard';

import type { ClipboardService } from '../clipboard.service';

export function createClipboardService(): ClipboardService {
  return {
    getText: () => Clipboard.getString(),
    setText: text => Clipboard.setString(text),
  };
}
