import { renderAppHook } from '../../../test/renderAppHook';
import { usePickPhoto } from './usePickPhoto';

it('copies a picked photo to the user’s storage', async () => {
  const { device, result } = await renderAppHook(usePickPhoto);

  const pickResult = await result.current('camera');

  const [photoPath] = device.files.keys();
  expect(photoPath).toMatch(/^users\/alex\/uploads\/.+\.jpg$/);
  expect(pickResult).toEqual({ status: 'picked', photoPath });
});

it('passes on a denied permission', async () => {
  const { result } = await renderAppHook(usePickPhoto, {
    device: { imagePickerResult: { status: 'denied' } },
  });

  expect(await result.current('camera')).toEqual({ status: 'denied' });
});

it('fails when the photo cannot be copied', async () => {
  const { services, result } = await renderAppHook(usePickPhoto);
  jest.spyOn(services.fileStorage, 'importFile').mockRejectedValue(new Error('disk is full'));

  expect(await result.current('library')).toEqual({ status: 'failed' });
});
