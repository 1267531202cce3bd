import type { ImagePickerService } from '../../src/services/imagePicker.service';
import type { Device } from '../device/Device';

const MAX_DIMENSION_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

async function downscaleImage(file: File): Promise<string> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, MAX_DIMENSION_PIXELS / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.width * scale);
  canvas.height = Math.ceil(image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

export function createImagePicker(device: Device): ImagePickerService {
  return {
    async pickImage() {
      const { imagePickerStatus } = device.getState();
      if (imagePickerStatus !== 'picked') {
        return { status: imagePickerStatus };
      }
      const file = await chooseFile();
      if (file === undefined) {
        return { status: 'cancelled' };
      }
      try {
        return { status: 'picked', uri: await downscaleImage(file) };
      } catch {
        return { status: 'failed' };
      }
    },
  };
}
