import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request as requestPermission } from 'react-native-permissions';

import { createImagePickerService } from './imagePicker.service';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const imagePicker = createImagePickerService();

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(requestPermission).mockResolvedValue('granted');
  jest.mocked(launchCamera).mockResolvedValue({ assets: [{ uri: 'file:///tmp/camera.jpg' }] });
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ assets: [{ uri: 'file:///tmp/library.jpg' }] });
});

it.each([
  ['camera', 'file:///tmp/camera.jpg'],
  ['library', 'file:///tmp/library.jpg'],
] as const)('returns the image from the %s', async (source, expectedUri) => {
  expect(await imagePicker.pickImage(source)).toEqual({ status: 'picked', uri: expectedUri });
});

it('downscales to 1600 pixels', async () => {
  await imagePicker.pickImage('camera');

  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 1600, maxHeight: 1600 }),
  );
});

it('requests a JPEG representation of a HEIC photo', async () => {
  await imagePicker.pickImage('library');

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ assetRepresentationMode: 'compatible' }),
  );
});

it('returns cancelled when the user closes the picker', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await imagePicker.pickImage('library')).toEqual({ status: 'cancelled' });
});

it.each([
  ['permission', 'denied'],
  ['camera_unavailable', 'unavailable'],
  ['others', 'failed'],
] as const)('maps the error code %s to %s', async (errorCode, expectedStatus) => {
  jest.mocked(launchCamera).mockResolvedValue({ errorCode });

  expect(await imagePicker.pickImage('camera')).toEqual({ status: expectedStatus });
});

it('returns failed when the response has no asset', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [] });

  expect(await imagePicker.pickImage('library')).toEqual({ status: 'failed' });
});

it('returns denied when the camera permission is blocked on iOS', async () => {
  jest.mocked(requestPermission).mockResolvedValue('blocked');

  expect(await imagePicker.pickImage('camera')).toEqual({ status: 'denied' });
});

it('requests no camera permission on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await imagePicker.pickImage('camera');

  expect(requestPermission).not.toHaveBeenCalled();
});
