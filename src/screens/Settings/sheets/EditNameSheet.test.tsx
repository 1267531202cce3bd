import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../../test/clock';
import { renderScreen } from '../../../../test/renderScreen';
import { renderSettingsSheet } from '../../../../test/renderSettingsSheet';
import { EditNameSheet } from './EditNameSheet';

beforeEach(startFakeClock);

const getNameField = () => screen.getByLabelText('Your name');
const getSubmitButton = () => screen.getByRole('button', { name: 'Save' });

async function renderWithName(name = 'Alexandra') {
  const view = await renderScreen(EditNameSheet);
  await view.user.paste(getNameField(), name);
  return view;
}

it('starts with the current name', async () => {
  await renderScreen(EditNameSheet);

  expect(getNameField()).toHaveDisplayValue('Alex');
});

it('saves the trimmed name', async () => {
  const { api, user } = await renderWithName(' Alexandra ');

  await user.press(getSubmitButton());

  expect(api.getBodies('PATCH /me')).toEqual([{ displayName: 'Alexandra' }]);
});

it('returns to Settings with the new name', async () => {
  const { user } = await renderSettingsSheet('Edit your name');

  await user.type(getNameField(), 'andra', { submitEditing: true });

  expect(await screen.findByText('Alexandra')).toBeOnTheScreen();
});

it.each([
  ['a blank name', ' ', 'Enter the name your partner calls you.'],
  ['a name of 41 characters', 'W'.repeat(41), 'Use at most 40 characters.'],
])('refuses %s', async (_description, name, expected) => {
  const { api, user } = await renderWithName(name);

  await user.press(getSubmitButton());

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(api.getCalls('PATCH /me')).toEqual([]);
});

it('shows a busy button while saving', async () => {
  const { api, user } = await renderWithName();
  api.holdResponses('PATCH /me');

  await user.press(getSubmitButton());

  expect(getSubmitButton()).toBeBusy();
});

it('keeps the name when saving fails', async () => {
  const { device, user } = await renderWithName();
  await device.setOnline(false);

  await user.press(getSubmitButton());

  expect(screen.getByRole('alert')).toHaveTextContent('You’re offline. This needs a connection.');
  expect(getNameField()).toHaveDisplayValue('Alexandra');
});

it('asks before discarding a changed name', async () => {
  const { user } = await renderWithName();

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Discard what you typed?');
});
