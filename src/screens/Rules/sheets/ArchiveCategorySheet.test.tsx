import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../../test/clock';
import { buildCategory, buildRules } from '../../../../test/factories/rules';
import { getLabelsByRole } from '../../../../test/getLabelsByRole';
import { renderScreen } from '../../../../test/renderScreen';
import { ArchiveCategorySheet } from './ArchiveCategorySheet';

beforeEach(startFakeClock);

const getSubmitButton = () => screen.getByRole('button', { name: 'Propose to Sam' });

it('omits categories that are already archived', async () => {
  const categories = [buildCategory(), buildCategory({ id: 'pets', name: 'Pets', archived: true })];

  await renderScreen(ArchiveCategorySheet, { rules: buildRules({ categories }) });

  expect(getLabelsByRole('radio')).toEqual(['Garden']);
});

it('disables the button until a category is selected', async () => {
  await renderScreen(ArchiveCategorySheet);

  expect(getSubmitButton()).toBeDisabled();
});

it('proposes to archive the selected category', async () => {
  const { api, user } = await renderScreen(ArchiveCategorySheet);
  await user.press(screen.getByRole('radio', { name: 'Travel' }));

  await user.press(getSubmitButton());

  expect(api.getBodies('POST /rule-changes')).toEqual([
    { kind: 'category_archive', payload: { categoryId: 'travel' } },
  ]);
});

it('keeps the selection when the server refuses it', async () => {
  const { api, user } = await renderScreen(ArchiveCategorySheet);
  api.failRoute('POST /rule-changes', 'last_category');
  await user.press(screen.getByRole('radio', { name: 'Travel' }));

  await user.press(getSubmitButton());

  expect(screen.getByRole('alert')).toHaveTextContent('You need at least one category.');
  expect(screen.getByRole('radio', { name: 'Travel' })).toBeChecked();
});
