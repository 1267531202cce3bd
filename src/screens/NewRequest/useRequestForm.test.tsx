import { act, fireEvent, screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../test/clock';
import { buildDraft, buildNewRequest } from '../../../test/factories/requests';
import { buildCategory, buildRules } from '../../../test/factories/rules';
import { fillRequestForm, getSubmitButton, renderNewRequest } from '../../../test/renderNewRequest';

beforeEach(startFakeClock);

describe('draft', () => {
  it('stores the fields as typed', async () => {
    const { getStoredDraft } = await renderNewRequest();

    await fillRequestForm({ amount: '89,', title: 'Rain ja', category: 'Clothing' });

    expect(getStoredDraft()).toMatchObject({
      amount: '89,',
      title: 'Rain ja',
      categoryId: 'clothing',
    });
  });

  it('is not stored for a category alone', async () => {
    const { user, getStoredDraft } = await renderNewRequest();

    await user.press(screen.getByRole('radio', { name: 'Clothing' }));

    expect(getStoredDraft()).toBeNull();
  });

  it('fills the form when it is opened again', async () => {
    await renderNewRequest({ draft: buildDraft({ amount: '89,', title: 'Rain ja' }) });

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('89,');
    expect(screen.getByLabelText('What is it?')).toHaveDisplayValue('Rain ja');
    expect(screen.getByRole('radio', { name: 'Clothing' })).toBeChecked();
  });

  it('is cleared by Start over', async () => {
    const { user, getStoredDraft } = await renderNewRequest({ draft: buildDraft() });

    await user.press(screen.getByRole('button', { name: /Start over/ }));

    expect(screen.getByLabelText('What is it?')).toHaveDisplayValue('');
    expect(getStoredDraft()).toBeNull();
  });

  it('is removed once the request is queued', async () => {
    const { user, getStoredDraft } = await renderNewRequest({ draft: buildDraft() });

    await user.press(getSubmitButton());

    expect(getStoredDraft()).toBeNull();
  });

  it('stays removed when a field loses focus after the submission', async () => {
    const { user, getStoredDraft } = await renderNewRequest({ draft: buildDraft() });
    await user.press(getSubmitButton());

    await act(async () => fireEvent(screen.getByLabelText('What is it?'), 'blur'));

    expect(getStoredDraft()).toBeNull();
  });

  it('needs a new category if its own was archived', async () => {
    const categories = [buildCategory(), buildCategory({ id: 'pets', archived: true })];
    const { user } = await renderNewRequest({
      draft: buildDraft({ categoryId: 'pets' }),
      rules: buildRules({ categories }),
    });

    await user.press(getSubmitButton());

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a category.');
  });
});

describe('prefill', () => {
  it('is sent unchanged if the user edits nothing', async () => {
    const prefill = {
      title: 'Armchair',
      amountMinor: 124990,
      categoryId: 'home',
      reason: 'For reading',
      link: 'https://shop.example/chair',
      manual: true,
    };
    const { api, user } = await renderNewRequest({ prefill });

    await user.press(getSubmitButton());

    expect(api.getBodies('POST /requests')).toMatchObject([prefill]);
  });

  it('shows the amount with the locale’s decimal separator', async () => {
    await renderNewRequest({ prefill: { amountMinor: 124990 }, device: { languageTag: 'de-DE' } });

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1249,90');
  });

  it('lists its category first', async () => {
    await renderNewRequest({ prefill: { categoryId: 'gifts' } });

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Gifts');
  });

  it('is shown instead of a stored draft', async () => {
    await renderNewRequest({ prefill: { title: 'Armchair' }, draft: buildDraft() });

    expect(screen.getByLabelText('What is it?')).toHaveDisplayValue('Armchair');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  it('leaves a stored draft untouched', async () => {
    const { user, getStoredDraft } = await renderNewRequest({
      prefill: buildNewRequest(),
      draft: buildDraft({ title: 'Lamp' }),
    });
    await fillRequestForm({ title: 'Armchair' });

    await user.press(getSubmitButton());

    expect(getStoredDraft()).toMatchObject({ title: 'Lamp' });
  });

  it('replaces the open form, whose text stays stored as the draft', async () => {
    const { navigation, getStoredDraft } = await renderNewRequest();
    await fillRequestForm({ title: 'Lamp' });

    await act(async () => navigation.navigate('Subject', { prefill: { title: 'Armchair' } }));

    expect(screen.getByLabelText('What is it?')).toHaveDisplayValue('Armchair');
    expect(getStoredDraft()).toMatchObject({ title: 'Lamp' });
  });
});
