import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorageService } from '../keyValueStorage.service';

/** Names the file on the device. A release with another name would lose unsent actions. */
const DATABASE_NAME = 'twoyes';

export function createKeyValueStorageService(): KeyValueStorageService {
  return createAsyncStorage(DATABASE_NAME);
}
