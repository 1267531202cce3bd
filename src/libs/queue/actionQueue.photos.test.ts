import { renderQueue } from '../../../test/renderQueue';

jest.useFakeTimers();

const UPLOAD = 'PUT /requests/:id/photo';
const photoPath = 'users/alex/uploads/jacket.jpg';

async function renderQueueWithPhoto() {
  const app = await renderQueue();
  app.device.files.set(photoPath, new ArrayBuffer(3));
  return app;
}

it('uploads the photo’s bytes to the new request', async () => {
  const { api, result, createRequest } = await renderQueueWithPhoto();

  await createRequest({ photoPath });

  expect(api.getCalls(UPLOAD)).toMatchObject([
    { id: result.current.creation.data, body: { byteLength: 3 } },
  ]);
});

it('does not upload before the request exists', async () => {
  const { api, createRequest } = await renderQueueWithPhoto();
  api.holdResponses('POST /requests');

  await createRequest({ photoPath });

  expect(api.getCalls(UPLOAD)).toEqual([]);
});

it('sends an answer while an upload is in flight', async () => {
  const { api, createRequest, approveRequest } = await renderQueueWithPhoto();
  api.holdResponses(UPLOAD);
  await createRequest({ photoPath });

  await approveRequest();

  expect(api.getCalls('POST /requests/:id/transition')).toHaveLength(1);
});

it('does not list a request as sending during its upload', async () => {
  const { api, result, createRequest } = await renderQueueWithPhoto();
  api.holdResponses(UPLOAD);

  await createRequest({ photoPath });

  expect(result.current.openRequests?.[0]).toMatchObject({
    title: 'Rain jacket',
    isSending: false,
  });
});

it('resumes an upload after a restart', async () => {
  const { api, serverData, createRequest, restartApp } = await renderQueueWithPhoto();
  api.failRoute(UPLOAD, 'unreachable');
  await createRequest({ photoPath });
  api.restoreRoute(UPLOAD);

  await restartApp();

  expect(serverData.requests[0]).toMatchObject({ title: 'Rain jacket', hasPhoto: true });
});

it('leaves a notice for a refused photo', async () => {
  const { api, result, createRequest } = await renderQueueWithPhoto();
  api.failRoute(UPLOAD, 'invalid_image');

  await createRequest({ photoPath });

  expect(result.current.notices).toMatchObject([
    {
      title: 'The photo for “Rain jacket” wasn’t added.',
      message: 'That file isn’t a photo we can read.',
    },
  ]);
});

it('drops the upload of a file that no longer exists', async () => {
  const { result, createRequest } = await renderQueue();

  await createRequest({ photoPath });

  expect(result.current).toMatchObject({ actions: [], notices: [{ action: { type: 'photo' } }] });
});
