import { v4 as generateUuid } from 'uuid';

import type { KeyValueStorageService } from '../../services/keyValueStorage.service';
import type { Services } from '../../services/services';
import type { StorageItem } from './storageItem';

type UserItemName =
  'appLock' | 'draft' | 'queryCache' | 'queue' | 'readNotifications' | 'unreadableQueues';

/** `uploads` holds picked photos until they are sent, and `photos` caches downloaded ones. */
type UserDirectoryName = 'photos' | 'uploads';

export type GetUserItem = (name: UserItemName) => StorageItem;

/** Android shares only the files in this directory. */
export const EXPORT_DIRECTORY = 'exports';

function getUserItemKey(userId: string, name: UserItemName): string {
  return `users/${userId}/${name}`;
}

export function getUserDirectory(userId: string, name: UserDirectoryName): string {
  return `users/${userId}/${name}`;
}

export function generateUploadPath(userId: string): string {
  return `${getUserDirectory(userId, 'uploads')}/${generateUuid()}.jpg`;
}

/** Writes are ignored once `signal` is aborted, so that a late one cannot undo a sign-out. */
export function createUserItemGetter(
  storage: KeyValueStorageService,
  userId: string,
  signal: AbortSignal,
): GetUserItem {
  return name => ({
    readText: () => storage.getItem(getUserItemKey(userId, name)),
    async writeText(text) {
      if (!signal.aborted) {
        await storage.setItem(getUserItemKey(userId, name), text);
      }
    },
  });
}

/** Removes what the server can send again. */
export async function removeCachedData(services: Services, userId: string): Promise<void> {
  await services.keyValueStorage.removeItem(getUserItemKey(userId, 'queryCache'));
  await services.fileStorage.removePath(getUserDirectory(userId, 'photos'));
  await services.fileStorage.removePath(EXPORT_DIRECTORY);
}

/** Removes what the server has not received. */
export async function removeUnsentData(services: Services, userId: string): Promise<void> {
  const names: UserItemName[] = ['draft', 'queue', 'readNotifications', 'unreadableQueues'];
  for (const name of names) {
    await services.keyValueStorage.removeItem(getUserItemKey(userId, name));
  }
  await services.fileStorage.removePath(getUserDirectory(userId, 'uploads'));
}

export async function removeAppLockSetting(services: Services, userId: string): Promise<void> {
  await services.keyValueStorage.removeItem(getUserItemKey(userId, 'appLock'));
}
