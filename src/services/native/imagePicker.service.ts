import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ErrorCode,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, RESULTS, request as requestPermission } from 'react-native-permissions';

import type { ImagePickerResult, ImagePickerService } from '../imagePicker.service';

const MAX_EDGE_PIXELS = 1600;

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_EDGE_PIXELS,
  maxHeight: MAX_EDGE_PIXELS,
  quality: 0.8,
  // Converts HEIC, which the server does not decode, to JPEG.
  assetRepresentationMode: 'compatible',
};

const ERROR_STATUSES: Record<ErrorCode, 'denied' | 'unavailable' | 'failed'> = {
  permission: 'denied',
  camera_unavailable: 'unavailable',
  others: 'failed',
};

function toPickerResult({ didCancel, errorCode, assets }: ImagePickerResponse): ImagePickerResult {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode) {
    return { status: ERROR_STATUSES[errorCode] };
  }
  const uri = assets?.[0]?.uri;
  return uri ? { status: 'picked', uri } : { status: 'failed' };
}

async function takePhoto(): Promise<ImagePickerResult> {
  // On iOS the picker does not check the permission, and shows a black viewfinder without it.
  // Android opens the system's camera app, which needs no permission.
  if (Platform.OS === 'ios') {
    const permission = await requestPermission(PERMISSIONS.IOS.CAMERA);
    if (permission === RESULTS.BLOCKED) {
      return { status: 'denied' };
    }
  }
  return toPickerResult(await launchCamera(PICKER_OPTIONS));
}

async function choosePhoto(): Promise<ImagePickerResult> {
  return toPickerResult(await launchImageLibrary(PICKER_OPTIONS));
}

export function createImagePickerService(): ImagePickerService {
  return {
    pickImage: source => (source === 'camera' ? takePhoto() : choosePhoto()),
  };
}
