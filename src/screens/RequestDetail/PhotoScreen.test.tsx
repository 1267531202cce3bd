import { screen } from '@testing-library/react-native';

import { buildRequest } from '../../../test/factories/requests';
import { renderRequestRoute } from '../../../test/renderRequest';
import { PhotoScreen } from './PhotoScreen';

const request = buildRequest({ hasPhoto: true });

it('shows the full-size photo', async () => {
  await renderRequestRoute(PhotoScreen, request);

  expect(screen.getByLabelText('Photo of Wireless headphones')).toHaveProp('source', {
    uri: 'file:///users/alex/photos/request-1-full.jpg',
  });
});

it('shows the stored thumbnail while the full-size photo downloads', async () => {
  await renderRequestRoute(PhotoScreen, request, {
    prepare: ({ api, device }) => {
      device.files.set('users/alex/photos/request-1-thumbnail.jpg', new ArrayBuffer(8));
      api.holdResponses('GET /requests/:id/photo');
    },
  });

  expect(screen.getByLabelText('Photo of Wireless headphones')).toHaveProp('source', {
    uri: 'file:///users/alex/photos/request-1-thumbnail.jpg',
  });
});

it('goes back on Close', async () => {
  const { user, getCurrentRoute } = await renderRequestRoute(PhotoScreen, request);

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(getCurrentRoute().name).toBe('Previous');
});
