import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../test/clock';
import { advanceTime, type EnvironmentOptions } from '../../../test/environment';
import { buildUnpairedMe } from '../../../test/factories/accounts';
import { getLabelsByRole } from '../../../test/getLabelsByRole';
import { renderScreen } from '../../../test/renderScreen';
import { CurrencyPickerScreen } from './CurrencyPickerScreen';

beforeEach(startFakeClock);

const SEARCH_DELAY_MS = 250;

function renderPicker(options?: EnvironmentOptions) {
  return renderScreen(CurrencyPickerScreen, {
    me: buildUnpairedMe(),
    params: { currency: 'USD' },
    ...options,
  });
}

it('lists the selected currency first', async () => {
  await renderPicker();

  expect(getLabelsByRole('radio')).toEqual(['US Dollar', 'Euro', 'Japanese Yen']);
});

it('checks the selected currency', async () => {
  await renderPicker();

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('US Dollar');
});

it.each(['jpy', ' YEN ', 'yén'])('finds a currency by %j', async search => {
  const { user } = await renderPicker();

  await user.paste(screen.getByRole('searchbox'), search);
  await advanceTime(SEARCH_DELAY_MS);

  expect(getLabelsByRole('radio')).toEqual(['Japanese Yen']);
});

it('says when no currency matches', async () => {
  const { user } = await renderPicker();

  await user.paste(screen.getByRole('searchbox'), 'doubloon');

  expect(await screen.findByRole('heading', { name: 'No currency found' })).toBeOnTheScreen();
});

it('shows a skeleton while loading', async () => {
  await renderPicker({ prepare: ({ api }) => api.holdResponses('GET /currencies') });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('loads the currencies on Retry after a failure', async () => {
  const { api, user } = await renderPicker({
    prepare: environment => environment.api.failRoute('GET /currencies', 'not_found'),
  });
  api.restoreRoute('GET /currencies');

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByRole('radio', { name: 'Euro' })).toBeOnTheScreen();
});
