export type ImageSource = 'camera' | 'library';

export type ImagePickerResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' | 'denied' | 'unavailable' | 'failed' };

export interface ImagePickerService {
  /** A picked image is downscaled, and its `uri` is temporary. */
  pickImage(source: ImageSource): Promise<ImagePickerResult>;
}
