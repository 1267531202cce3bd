import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { FileStorageService } from '../../services/fileStorage.service';
import type { PurchaseRequest } from '../../types/api.generated';
import { queryKeys } from '../cache/queryKeys';
import { getCachedDetail } from '../cache/requestCache';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { getPhotoPath } from '../queue/queueStore';
import type { Session } from '../session/session';
import { downloadFile } from '../storage/downloadFile';
import { generateUploadPath, getUserDirectory } from '../storage/userData';

const MAX_CACHED_PHOTOS = 200;

type PhotoSize = 'thumbnail' | 'full';
type PhotoOwner = Pick<PurchaseRequest, 'id' | 'hasPhoto'>;

/**
 * Returns a local URI for the request's photo, or null if it has none or none has loaded. The
 * thumbnail is the fallback for a `full` photo that is not downloaded yet.
 */
export function usePhotoUri(request: PhotoOwner, size: PhotoSize): string | null {
  const session = useSession();
  // The path is kept after the upload, so that the photo stays visible during the download.
  const unsentPath = useMemo(() => findUnsentPhotoPath(session, request.id), [session, request.id]);
  const isAttached = useStore(session.stores.queue, () => isPhotoQueuedOrSent(session, request.id));
  const unsentUri = useFileUri(isAttached ? unsentPath : null);
  const thumbnailUri = useDownloadedPhotoUri(request.id, 'thumbnail', request.hasPhoto);
  const fullUri = useDownloadedPhotoUri(request.id, 'full', request.hasPhoto && size === 'full');
  return unsentUri ?? fullUri ?? thumbnailUri;
}

/** Returns the URI of the stored file at `path`, such as a photo from `usePickPhoto`. */
export function useFileUri(path: string | null): string | null {
  const { fileStorage } = useServices();
  const { data: uri } = useQuery({
    queryKey: queryKeys.fileUri(path),
    queryFn: path === null ? skipToken : () => fileStorage.getFileUri(path),
    staleTime: Infinity,
  });
  return uri ?? null;
}

/**
 * The returned function prepares a request's photo for use in a new request. It resolves to a
 * `photoPath`, or to null if there is no photo or it cannot be downloaded.
 */
export function useCopyPhoto(): (request: PhotoOwner) => Promise<string | null> {
  const { fileStorage } = useServices();
  const session = useSession();

  return async request => {
    if (!request.hasPhoto) {
      return findUnsentPhotoPath(session, request.id);
    }
    try {
      const uri = await loadPhoto(session, fileStorage, request.id, 'full');
      const photoPath = generateUploadPath(session.userId);
      await fileStorage.importFile(uri, photoPath);
      return photoPath;
    } catch {
      return null;
    }
  };
}

function findUnsentPhotoPath({ stores }: Session, requestId: string): string | null {
  const actions = stores.queue.getState().actions.filter(action => action.requestId === requestId);
  return actions.map(getPhotoPath).find(path => path !== null) ?? null;
}

/** False after the server has refused the photo. */
function isPhotoQueuedOrSent(session: Session, requestId: string): boolean {
  const isSent = getCachedDetail(session.queryClient, requestId)?.hasPhoto ?? false;
  return isSent || findUnsentPhotoPath(session, requestId) !== null;
}

function useDownloadedPhotoUri(
  requestId: string,
  size: PhotoSize,
  isEnabled: boolean,
): string | null {
  const { fileStorage } = useServices();
  const session = useSession();
  const { data: uri = null } = useQuery({
    queryKey: queryKeys.photo(requestId, size),
    queryFn: () => loadPhoto(session, fileStorage, requestId, size),
    enabled: isEnabled,
    staleTime: Infinity,
  });
  return isEnabled ? uri : null;
}

/** A photo is set only once, so a cached file is never out of date. */
async function loadPhoto(
  { http, userId }: Session,
  fileStorage: FileStorageService,
  requestId: string,
  size: PhotoSize,
): Promise<string> {
  const directory = getUserDirectory(userId, 'photos');
  const path = `${directory}/${requestId}-${size}.jpg`;
  const cachedUri = await fileStorage.getFileUri(path);
  if (cachedUri !== null) {
    return cachedUri;
  }

  const url = `/requests/${requestId}/photo`;
  const uri = await downloadFile(http, fileStorage, { url, params: { size }, path });
  const oldestPaths = (await fileStorage.listFiles(directory)).slice(0, -MAX_CACHED_PHOTOS);
  await Promise.allSettled(oldestPaths.map(oldPath => fileStorage.removePath(oldPath)));
  return uri;
}
