import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../test/clock';
import { renderApp } from '../../../test/renderApp';

beforeEach(startFakeClock);

it('shows a skeleton until the account has loaded', async () => {
  await renderApp({ prepare: ({ api }) => api.holdResponses('GET /me') });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('says when the server is unreachable', async () => {
  await renderApp({ prepare: ({ api }) => api.failRoute('GET /me', 'unreachable') });

  expect(
    await screen.findByText('We can’t reach Twoyes. Check your connection and try again.'),
  ).toBeOnTheScreen();
});

it('opens Home on Retry after a failure', async () => {
  const { api, user } = await renderApp({
    prepare: environment => environment.api.failRoute('GET /me', 'not_found'),
  });
  api.restoreRoute('GET /me');

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

it('says that a start without cached data needs a connection', async () => {
  await renderApp({ device: { isOnline: false } });

  expect(screen.getByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
});

it('opens Home when the connection returns', async () => {
  const { device } = await renderApp({ device: { isOnline: false } });

  await device.setOnline(true);

  expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

it('offers to sign out after a failure', async () => {
  const { user } = await renderApp({ prepare: ({ api }) => api.failRoute('GET /me', 'not_found') });

  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(screen.getByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
});
