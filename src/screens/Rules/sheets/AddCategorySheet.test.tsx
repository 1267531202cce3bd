import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../../test/clock';
import { renderScreen } from '../../../../test/renderScreen';
import { AddCategorySheet } from './AddCategorySheet';

beforeEach(startFakeClock);

const getNameField = () => screen.getByLabelText('Category name');
const getSubmitButton = () => screen.getByRole('button', { name: 'Propose to Sam' });

async function renderWithName(name = 'Pets') {
  const view = await renderScreen(AddCategorySheet);
  await view.user.paste(getNameField(), name);
  return view;
}

it.each([
  ['a trimmed name', ' Pets ', 'Pets'],
  ['a name of 30 code points', '🎁'.repeat(30), '🎁'.repeat(30)],
])('proposes %s', async (_description, name, expected) => {
  const { api, user } = await renderWithName(name);

  await user.press(getSubmitButton());

  expect(api.getBodies('POST /rule-changes')).toEqual([
    { kind: 'category_add', payload: { name: expected } },
  ]);
});

it.each([
  ['a blank name', ' ', 'Give the category a name.'],
  ['a name of 31 code points', '🎁'.repeat(31), 'Use at most 30 characters.'],
])('refuses %s', async (_description, name, expected) => {
  const { api, user } = await renderWithName(name);

  await user.press(getSubmitButton());

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(api.getCalls('POST /rule-changes')).toEqual([]);
});

it.each([
  ['duplicate_category', 'You already have a category with this name.'],
  ['category_limit_reached', 'You can have up to 30 categories of your own. Archive one first.'],
] as const)('shows the refusal %s beside the typed name', async (code, expected) => {
  const { api, user } = await renderWithName();
  api.failRoute('POST /rule-changes', code);

  await user.press(getSubmitButton());

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(getNameField()).toHaveDisplayValue('Pets');
});

it('asks before discarding a typed name', async () => {
  const { user } = await renderWithName();

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Discard what you typed?');
});
