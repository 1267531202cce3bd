import type { ImagePickerResult, ImageSource } from '../../services/imagePicker.service';
import { generateUploadPath } from '../storage/userData';
import { useServices } from './useServices';
import { useSession } from './useSession';

type PickPhotoResult =
  { status: 'picked'; photoPath: string } | Exclude<ImagePickerResult, { status: 'picked' }>;

/** The picker's file is temporary, so the returned function copies it to the user's storage. */
export function usePickPhoto(): (source: ImageSource) => Promise<PickPhotoResult> {
  const { fileStorage, imagePicker } = useServices();
  const { userId } = useSession();

  return async source => {
    const result = await imagePicker.pickImage(source);
    if (result.status !== 'picked') {
      return result;
    }
    const photoPath = generateUploadPath(userId);
    try {
      await fileStorage.importFile(result.uri, photoPath);
      return { status: 'picked', photoPath };
    } catch {
      return { status: 'failed' };
    }
  };
}
