import { act } from '@testing-library/react-native';

import { advanceTime } from '../../../test/environment';
import { buildNewRequest, buildRequests } from '../../../test/factories/requests';
import { renderAppHook } from '../../../test/renderAppHook';
import { useCopyPhoto, usePhotoUri } from './photos';
import { useCreateRequest } from './requestActions';

jest.useFakeTimers();

const DOWNLOAD = 'GET /requests/:id/photo';
const request = { id: 'jacket', hasPhoto: true };

it('downloads nothing for a request without a photo', async () => {
  const { api } = await renderAppHook(() => usePhotoUri({ ...request, hasPhoto: false }, 'full'));

  expect(api.getCalls(DOWNLOAD)).toEqual([]);
});

it.each([
  ['thumbnail', 'file:///users/alex/photos/jacket-thumbnail.jpg'],
  ['full', 'file:///users/alex/photos/jacket-full.jpg'],
] as const)('downloads the %s size to the user’s cache', async (size, expectedUri) => {
  const { result } = await renderAppHook(() => usePhotoUri(request, size));

  expect(result.current).toBe(expectedUri);
});

it('returns a cached photo without a connection', async () => {
  const { device, restartApp } = await renderAppHook(() => usePhotoUri(request, 'thumbnail'));
  await advanceTime(100);
  await device.setOnline(false);

  const result = await restartApp();

  expect(result.current).toBe('file:///users/alex/photos/jacket-thumbnail.jpg');
});

it('returns the thumbnail while the full photo loads', async () => {
  const { result } = await renderAppHook(() => usePhotoUri(request, 'full'), {
    prepare: ({ api, device }) => {
      device.files.set('users/alex/photos/jacket-thumbnail.jpg', new ArrayBuffer(1));
      api.holdResponses(DOWNLOAD);
    },
  });

  expect(result.current).toBe('file:///users/alex/photos/jacket-thumbnail.jpg');
});

it('returns the picked file of an unsent request', async () => {
  const { device, result } = await renderAppHook(() => {
    const creation = useCreateRequest();
    return { creation, uri: usePhotoUri({ id: creation.data ?? '', hasPhoto: false }, 'full') };
  });
  device.files.set('users/alex/uploads/picked.jpg', new ArrayBuffer(1));
  await device.setOnline(false);

  await act(async () =>
    result.current.creation.mutate(buildNewRequest({ photoPath: 'users/alex/uploads/picked.jpg' })),
  );

  expect(result.current.uri).toBe('file:///users/alex/uploads/picked.jpg');
});

it('removes the oldest photo when the cache holds 200', async () => {
  const { device } = await renderAppHook(() => usePhotoUri(request, 'thumbnail'), {
    prepare: app =>
      buildRequests(200).forEach(({ id }) =>
        app.device.files.set(`users/alex/photos/${id}.jpg`, new ArrayBuffer(1)),
      ),
  });

  expect(device.files.size).toBe(200);
  expect(device.files.has('users/alex/photos/request-1.jpg')).toBe(false);
});

describe('useCopyPhoto', () => {
  it('copies the photo to the user’s uploads', async () => {
    const { services, result } = await renderAppHook(useCopyPhoto);

    const photoPath = await result.current(request);

    expect(await services.fileStorage.listFiles('users/alex/uploads')).toEqual([photoPath]);
  });

  it('returns null for a request without a photo', async () => {
    const { result } = await renderAppHook(useCopyPhoto);

    expect(await result.current({ ...request, hasPhoto: false })).toBeNull();
  });

  it('returns null for a photo that cannot be downloaded', async () => {
    const { device, result } = await renderAppHook(useCopyPhoto);
    await device.setOnline(false);

    expect(await result.current(request)).toBeNull();
  });
});
