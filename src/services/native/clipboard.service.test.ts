import Clipboard from '@react-native-clipboard/clipboard';

import { createClipboardService } from './clipboard.service';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(),
  setString: jest.fn(),
}));

const clipboard = createClipboardService();

it('returns the copied text', async () => {
  jest.mocked(Clipboard.getString).mockResolvedValue('https://shop.example/chair');

  expect(await clipboard.getText()).toBe('https://shop.example/chair');
});

it('returns an empty string for an Android clip without text', async () => {
  jest.mocked(Clipboard.getString).mockResolvedValue('null');

  expect(await clipboard.getText()).toBe('');
});

it('copies text', () => {
  clipboard.setText('K7M4QX');

  expect(Clipboard.setString).toHaveBeenCalledWith('K7M4QX');
});
