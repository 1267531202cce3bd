import type { FileStorageService } from '../../services/fileStorage.service';
import { getPhotoPath } from '../queue/queueStore';
import { getUserDirectory } from '../storage/userData';
import type { UserStores } from './userStores';

/** Removes the picked photos that were sent or discarded. Call it before any screen is mounted. */
export async function removeUnusedUploads(
  fileStorage: FileStorageService,
  userId: string,
  stores: UserStores,
): Promise<void> {
  const { actions, droppedActions } = stores.queue.getState();
  const usedPaths = [
    stores.draft.getState().draft?.photoPath,
    ...actions.map(getPhotoPath),
    ...droppedActions.map(({ action }) => getPhotoPath(action)),
  ];
  const paths = await fileStorage.listFiles(getUserDirectory(userId, 'uploads'));
  const unusedPaths = paths.filter(path => !usedPaths.includes(path));
  await Promise.allSettled(unusedPaths.map(path => fileStorage.removePath(path)));
}
