import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../test/clock';
import { fillRequestForm, getSubmitButton, renderNewRequest } from '../../../test/renderNewRequest';

beforeEach(startFakeClock);

it.each([
  { name: 'Add a photo', source: 'library' },
  { name: 'Take a photo', source: 'camera' },
])('opens the $source on $name', async ({ name, source }) => {
  const { services, user } = await renderNewRequest();

  await user.press(screen.getByRole('button', { name }));

  expect(services.imagePicker.pickImage).toHaveBeenCalledWith(source);
});

it('previews the stored copy of the picked photo', async () => {
  const { user } = await renderNewRequest();

  await user.press(screen.getByRole('button', { name: 'Add a photo' }));

  expect(await screen.findByLabelText('Photo')).toHaveProp('source', {
    uri: expect.stringContaining('file:///users/alex/uploads/'),
  });
});

it('uploads the photo for the submitted request', async () => {
  const { api, user } = await renderNewRequest();
  await fillRequestForm();
  await user.press(screen.getByRole('button', { name: 'Add a photo' }));

  await user.press(getSubmitButton());

  const requestId = api.getBodies('POST /requests')[0]?.id;
  expect(api.getCalls('PUT /requests/:id/photo')).toMatchObject([{ id: requestId }]);
});

it('does not upload a removed photo', async () => {
  const { api, user } = await renderNewRequest();
  await fillRequestForm();
  await user.press(screen.getByRole('button', { name: 'Add a photo' }));
  await user.press(screen.getByRole('button', { name: 'Remove photo' }));

  await user.press(getSubmitButton());

  expect(api.getCalls('POST /requests')).toHaveLength(1);
  expect(api.getCalls('PUT /requests/:id/photo')).toEqual([]);
});

it('shows no error when the picker is cancelled', async () => {
  const { user } = await renderNewRequest({
    device: { imagePickerResult: { status: 'cancelled' } },
  });

  await user.press(screen.getByRole('button', { name: 'Add a photo' }));

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it.each([
  ['denied', 'Twoyes isn’t allowed to use the camera or your photos.'],
  ['unavailable', 'The camera isn’t available. You can add a photo from your library.'],
  ['failed', 'That photo couldn’t be added. Try another one.'],
] as const)('explains the picker result %s', async (status, message) => {
  const { user } = await renderNewRequest({ device: { imagePickerResult: { status } } });

  await user.press(screen.getByRole('button', { name: 'Take a photo' }));

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

it('links a denied permission to the system settings', async () => {
  const { services, user } = await renderNewRequest({
    device: { imagePickerResult: { status: 'denied' } },
  });
  await user.press(screen.getByRole('button', { name: 'Take a photo' }));

  await user.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(services.linking.openSystemSettings).toHaveBeenCalledTimes(1);
});

describe('prefilled from a request with a photo', () => {
  const prefill = { id: 'request-1', title: 'Armchair', hasPhoto: true };

  it('includes a copy of the photo', async () => {
    await renderNewRequest({ prefill });

    expect(await screen.findByLabelText('Photo')).toHaveProp('source', {
      uri: expect.stringContaining('file:///users/alex/uploads/'),
    });
  });

  it('opens before the photo is downloaded', async () => {
    await renderNewRequest({
      prefill,
      prepare: ({ api }) => api.holdResponses('GET /requests/:id/photo'),
    });

    expect(screen.getByLabelText('What is it?')).toHaveDisplayValue('Armchair');
  });

  it('omits a photo that cannot be downloaded', async () => {
    await renderNewRequest({
      prefill,
      prepare: ({ api }) => api.failRoute('GET /requests/:id/photo', 'not_found'),
    });

    expect(screen.getByRole('button', { name: 'Add a photo' })).toBeOnTheScreen();
  });
});
