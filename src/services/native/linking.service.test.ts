import { Linking } from 'react-native';

import { createLinkingService } from './linking.service';

const linking = createLinkingService();

it('returns the link that started the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('twoyes://join/K7M4QX');

  expect(await linking.getInitialUrl()).toBe('twoyes://join/K7M4QX');
});

it('reports a link that arrives while the app runs', () => {
  const handler = jest.fn();
  linking.onUrl(handler);
  const emitUrl = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];

  emitUrl?.({ url: 'twoyes://join/K7M4QX' });

  expect(handler).toHaveBeenCalledWith('twoyes://join/K7M4QX');
});

it('rejects when no app can open the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No Activity found'));

  await expect(linking.openUrl('https://shop.example')).rejects.toThrow('No Activity found');
});
