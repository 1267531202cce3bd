import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { startFakeClock } from '../../../test/clock';
import type { EnvironmentOptions } from '../../../test/environment';
import { buildClosedRequest } from '../../../test/factories/requests';
import { buildCategory, buildRules } from '../../../test/factories/rules';
import { getLabelsByRole } from '../../../test/getLabelsByRole';
import { renderApp } from '../../../test/renderApp';

beforeEach(startFakeClock);

async function renderHistoryTab(options?: EnvironmentOptions) {
  const { api, user } = await renderApp(options);
  await user.press(screen.getByRole('tab', { name: 'History' }));

  async function selectFilter(chipName: string, optionName: string) {
    await user.press(screen.getByRole('button', { name: chipName }));
    await user.press(screen.getByRole('radio', { name: optionName }));
  }

  return { user, selectFilter, getLastQuery: () => api.getCalls('GET /requests').pop()?.query };
}

describe('category', () => {
  const requests = [
    buildClosedRequest({ id: 'ferry', title: 'Ferry', categoryId: 'travel' }),
    buildClosedRequest({ id: 'socks', title: 'Socks', categoryId: 'clothing' }),
  ];

  it('narrows the list', async () => {
    const { selectFilter } = await renderHistoryTab({ requests });

    await selectFilter('Category', 'Travel');

    expect(screen.getByText('Ferry')).toBeOnTheScreen();
    expect(screen.queryByText('Socks')).not.toBeOnTheScreen();
  });

  it('is removed by "All categories"', async () => {
    const { selectFilter } = await renderHistoryTab({ requests });
    await selectFilter('Category', 'Travel');

    await selectFilter('Category, Travel', 'All categories');

    expect(screen.getByText('Socks')).toBeOnTheScreen();
  });

  it('may be an archived one', async () => {
    const rules = buildRules({ categories: [buildCategory({ archived: true })] });
    const { user } = await renderHistoryTab({ rules });

    await user.press(screen.getByRole('button', { name: 'Category' }));

    expect(screen.getByRole('radio', { name: /^Garden/ })).toHaveTextContent(/Archived/);
  });
});

describe('month', () => {
  it('offers each month since the couple was created, newest first', async () => {
    const { user } = await renderHistoryTab();

    await user.press(screen.getByRole('button', { name: 'Month' }));

    expect(getLabelsByRole('radio')).toEqual([
      'All months',
      'July',
      'June',
      'May',
      'April',
      'March',
    ]);
  });

  it('starts and ends at midnight in Los Angeles, across daylight saving time', async () => {
    const { getLastQuery, selectFilter } = await renderHistoryTab();

    await selectFilter('Month', 'March');

    expect(getLastQuery()).toMatchObject({
      closedFrom: '2026-03-01T08:00:00.000Z',
      closedBefore: '2026-04-01T07:00:00.000Z',
    });
  });

  it('is removed by "All months"', async () => {
    const { selectFilter } = await renderHistoryTab();
    await selectFilter('Month', 'March');

    await selectFilter('Month, March', 'All months');

    expect(screen.getByRole('button', { name: 'Month' })).toBeOnTheScreen();
  });
});

it.each([
  ['Category', 'Travel'],
  ['Month', 'May'],
])('checks the selected option of the %s sheet', async (chipName, optionName) => {
  const { selectFilter, user } = await renderHistoryTab();
  await selectFilter(chipName, optionName);

  await user.press(screen.getByRole('button', { name: `${chipName}, ${optionName}` }));

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(optionName);
});

it('combines the outcome, the category and the month', async () => {
  const { getLastQuery, selectFilter, user } = await renderHistoryTab();
  await user.press(screen.getByRole('tab', { name: 'Declined' }));
  await selectFilter('Category', 'Travel');

  await selectFilter('Month', 'May');

  expect(getLastQuery()).toMatchObject({
    status: ['declined'],
    categoryId: 'travel',
    closedFrom: '2026-05-01T07:00:00.000Z',
  });
});

it('keeps a filter while another tab is open', async () => {
  const { selectFilter, user } = await renderHistoryTab();
  await selectFilter('Category', 'Travel');
  await user.press(screen.getByRole('tab', { name: 'Home' }));

  await user.press(screen.getByRole('tab', { name: 'History' }));

  expect(screen.getByRole('button', { name: 'Category, Travel' })).toBeOnTheScreen();
});

it('applies the same filter again after "Clear filters"', async () => {
  const { selectFilter, user } = await renderHistoryTab();
  await selectFilter('Category', 'Travel');
  await user.press(screen.getByRole('button', { name: 'Clear filters' }));

  await selectFilter('Category', 'Travel');

  expect(screen.getByRole('button', { name: 'Category, Travel' })).toBeOnTheScreen();
});

it.each(['Category', 'Month'])('dismisses the keyboard when the %s sheet opens', async name => {
  const { user } = await renderHistoryTab();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await user.press(screen.getByRole('button', { name }));

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
