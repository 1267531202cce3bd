import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../../test/clock';
import { buildPausedRequest, buildRequest } from '../../../../test/factories/requests';
import { publishRequest, renderRequestRoute } from '../../../../test/renderRequest';
import { PauseSheet } from './PauseSheet';

function renderSheet() {
  return renderRequestRoute(PauseSheet, buildRequest());
}

function getSubmitButton() {
  return screen.getByRole('button', { name: /^Pause for/ });
}

beforeEach(startFakeClock);

it('preselects one day', async () => {
  await renderSheet();

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('1 day');
});

it.each([
  { name: '1 hour', expected: /until 10:41 AM/ },
  { name: '1 day', expected: /until Wed 9:41 AM/ },
  { name: '3 days', expected: /until Fri 9:41 AM/ },
])('says when a pause of $name would end', async ({ name, expected }) => {
  await renderSheet();

  expect(screen.getByRole('radio', { name })).toHaveTextContent(expected);
});

it.each([
  { name: '1 hour', durationHours: 1 },
  { name: '1 day', durationHours: 24 },
  { name: '3 days', durationHours: 72 },
])('sends $name as $durationHours hours', async ({ name, durationHours }) => {
  const { api, user } = await renderSheet();
  await user.press(screen.getByRole('radio', { name }));

  await user.press(screen.getByRole('button', { name: `Pause for ${name}` }));

  expect(api.getBodies('POST /requests/:id/transition')).toEqual([
    { action: 'pause', durationHours, version: 1, eventId: expect.any(String) },
  ]);
});

it('sends a starter phrase as the note', async () => {
  const { api, user } = await renderSheet();
  await user.press(screen.getByRole('button', { name: 'Let’s sleep on it' }));

  await user.press(getSubmitButton());

  expect(api.getBodies('POST /requests/:id/transition')).toMatchObject([
    { note: 'Let’s sleep on it' },
  ]);
});

it('closes once the pause is queued', async () => {
  const { user, getCurrentRoute } = await renderSheet();

  await user.press(getSubmitButton());

  expect(getCurrentRoute().name).toBe('Previous');
});

it('refuses a note of 301 characters', async () => {
  const { user } = await renderSheet();

  await user.paste(screen.getByLabelText('Note (optional)'), 'a'.repeat(301));

  expect(getSubmitButton()).toBeDisabled();
  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 300 characters.');
});

it('asks before discarding a note', async () => {
  const { user } = await renderSheet();
  await user.paste(screen.getByLabelText('Note (optional)'), 'Tomorrow');

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

it('cannot be submitted after the partner paused first', async () => {
  const view = await renderSheet();

  await publishRequest(view, buildPausedRequest());

  expect(getSubmitButton()).toBeDisabled();
  expect(screen.getByRole('alert')).toHaveTextContent('Your partner just acted on this.');
});
