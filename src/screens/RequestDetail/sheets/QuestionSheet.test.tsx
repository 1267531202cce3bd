import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../../test/clock';
import { buildRequest } from '../../../../test/factories/requests';
import { failStorageWrites } from '../../../../test/fakes/fakeStorage';
import { pressTwice } from '../../../../test/gestures';
import { renderRequestRoute } from '../../../../test/renderRequest';
import { QuestionSheet } from './QuestionSheet';

async function renderSheetWithNote(note = 'Which colour?') {
  const view = await renderRequestRoute(QuestionSheet, buildRequest());
  await view.user.paste(screen.getByLabelText('Your note'), note);
  return view;
}

function getSendButton() {
  return screen.getByRole('button', { name: 'Send to Sam' });
}

beforeEach(startFakeClock);

it('sends the trimmed note without a version', async () => {
  const { api, user } = await renderSheetWithNote(' Which colour? ');

  await user.press(getSendButton());

  expect(api.getBodies('POST /requests/:id/comments')).toEqual([
    { note: 'Which colour?', eventId: expect.any(String) },
  ]);
});

it('sends one note for a double tap', async () => {
  const { api } = await renderSheetWithNote();

  await pressTwice(getSendButton());

  expect(api.getCalls('POST /requests/:id/comments')).toHaveLength(1);
});

it('closes once the note is queued, offline too', async () => {
  const { device, user, getCurrentRoute } = await renderSheetWithNote();
  await device.setOnline(false);

  await user.press(getSendButton());

  expect(getCurrentRoute().name).toBe('Previous');
});

it.each([
  { description: 'a blank note', note: ' \n', message: 'Write something first.' },
  { description: '301 characters', note: 'a'.repeat(301), message: 'Use at most 300 characters.' },
])('refuses $description', async ({ note, message }) => {
  const { api, user } = await renderSheetWithNote(note);

  await user.press(getSendButton());

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(api.getCalls('POST /requests/:id/comments')).toEqual([]);
});

it('shows an error and keeps a note that cannot be stored', async () => {
  const { services, user } = await renderSheetWithNote('Which colour?');
  failStorageWrites(services);

  await user.press(getSendButton());

  expect(screen.getByRole('alert')).toHaveTextContent('Something went wrong. Please try again.');
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Which colour?');
});

it('asks before discarding the note', async () => {
  const { user } = await renderSheetWithNote();

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});
