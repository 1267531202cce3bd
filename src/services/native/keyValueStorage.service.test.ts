import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createKeyValueStorageService } from './keyValueStorage.service';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

it('reads the database that version 1.0.0 writes', async () => {
  await createAsyncStorage('twoyes').setItem('queue', '[]');

  expect(await createKeyValueStorageService().getItem('queue')).toBe('[]');
});
