import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../test/clock';
import { advanceTime } from '../../../test/environment';
import { buildClosedRequest } from '../../../test/factories/requests';
import { getLabelsByRole } from '../../../test/getLabelsByRole';
import { renderScreen } from '../../../test/renderScreen';
import type { HistoryParams } from '../../navigation/types';
import * as historyListModule from './HistoryList';
import { HistoryScreen } from './HistoryScreen';

beforeEach(startFakeClock);

const SEARCH_DELAY_MS = 250;
const ALL_TITLES = ['Apples', 'Bike', 'Bike lock', 'Desk', 'Easel', 'Fan'];

const requests = [
  buildClosedRequest({ id: 'apples', title: 'Apples', status: 'auto_approved' }),
  buildClosedRequest({ id: 'bike', title: 'Bike', status: 'approved' }),
  buildClosedRequest({ id: 'lock', title: 'Bike lock', status: 'declined' }),
  buildClosedRequest({ id: 'desk', title: 'Desk', status: 'approved_with_conditions' }),
  buildClosedRequest({ id: 'easel', title: 'Easel', status: 'compromise_accepted' }),
  buildClosedRequest({ id: 'fan', title: 'Fan', status: 'withdrawn' }),
];

const getSearchField = () => screen.getByRole('searchbox', { name: 'Search titles' });
const getRowTitles = () => getLabelsByRole('button', { name: /\$/ }).map(row => row.split(',')[0]);

async function renderHistory(params?: HistoryParams) {
  const view = await renderScreen(HistoryScreen, { requests, params });

  async function searchTitles(text: string) {
    await view.user.paste(getSearchField(), text);
    await advanceTime(SEARCH_DELAY_MS);
  }

  function getSentSearches() {
    return view.api.getCalls('GET /requests').flatMap(({ query }) => query.search ?? []);
  }

  return { ...view, searchTitles, getSentSearches };
}

describe('outcome', () => {
  it.each([
    ['All', ALL_TITLES],
    ['Agreed', ['Bike', 'Desk', 'Easel']],
    ['Automatic', ['Apples']],
    ['Declined', ['Bike lock']],
    ['Withdrawn', ['Fan']],
  ])('"%s" lists %j', async (name, expected) => {
    const { user } = await renderHistory();

    await user.press(screen.getByRole('tab', { name }));

    expect(screen.getByRole('tab', { name })).toBeSelected();
    expect(getRowTitles()).toEqual(expected);
  });

  it('needs a connection', async () => {
    const { device, user } = await renderHistory();
    await device.setOnline(false);

    await user.press(screen.getByRole('tab', { name: 'Declined' }));

    expect(screen.getByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
    expect(getRowTitles()).toEqual([]);
  });
});

describe('search', () => {
  it('lists the matching titles', async () => {
    const { searchTitles } = await renderHistory();

    await searchTitles('bike');

    expect(getRowTitles()).toEqual(['Bike', 'Bike lock']);
  });

  it('is combined with the outcome', async () => {
    const { searchTitles, user } = await renderHistory();
    await user.press(screen.getByRole('tab', { name: 'Declined' }));

    await searchTitles('bike');

    expect(getRowTitles()).toEqual(['Bike lock']);
  });

  it.each([
    [' ecran ', ['ecran']],
    ['%', ['%']],
    ['  ', []],
  ])('sends %j as %j', async (text, expected) => {
    const { getSentSearches, searchTitles } = await renderHistory();

    await searchTitles(text);

    expect(getSentSearches()).toEqual(expected);
  });

  it('is sent once for several keystrokes', async () => {
    const { getSentSearches, user } = await renderHistory();

    await user.type(getSearchField(), 'bike');
    await advanceTime(SEARCH_DELAY_MS);

    expect(getSentSearches()).toEqual(['bike']);
  });

  it('refuses text that is longer than any title', async () => {
    const { getSentSearches, searchTitles } = await renderHistory();

    await searchTitles('W'.repeat(81));

    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 80 characters.');
    expect(getSentSearches()).toEqual([]);
  });

  it('keeps the previous rows until the results arrive', async () => {
    const { api, searchTitles } = await renderHistory();
    api.holdResponses('GET /requests');

    await searchTitles('bike');

    expect(getRowTitles()).toEqual(ALL_TITLES);
  });

  it('is removed by "Clear search"', async () => {
    const { searchTitles, user } = await renderHistory();
    await searchTitles('bike');

    await user.press(screen.getByRole('button', { name: 'Clear search' }));
    await advanceTime(SEARCH_DELAY_MS);

    expect(getRowTitles()).toEqual(ALL_TITLES);
  });
});

describe('without results', () => {
  it('says that nothing matches', async () => {
    const { searchTitles } = await renderHistory();

    await searchTitles('yacht');

    expect(screen.getByRole('heading', { name: 'Nothing matches' })).toBeOnTheScreen();
  });

  it('removes every filter on "Clear filters"', async () => {
    const params = { categoryId: 'travel', monthStart: '2026-05-01T07:00:00.000Z' };
    const { searchTitles, user } = await renderHistory(params);
    await user.press(screen.getByRole('tab', { name: 'Declined' }));
    await searchTitles('yacht');

    await user.press(screen.getByRole('button', { name: 'Clear filters' }));

    expect(getRowTitles()).toEqual(ALL_TITLES);
    expect(getSearchField()).toHaveDisplayValue('');
    expect(screen.getByRole('button', { name: 'Month' })).toBeOnTheScreen();
  });
});

describe('render count of the list', () => {
  const historyListSpy = jest.spyOn(historyListModule, 'HistoryList');

  it('is zero while the user types', async () => {
    const { user } = await renderHistory();
    historyListSpy.mockClear();

    await user.type(getSearchField(), 'bike lock');

    expect(historyListSpy).toHaveBeenCalledTimes(0);
  });

  it('is one when typing pauses', async () => {
    const { api, user } = await renderHistory();
    api.holdResponses('GET /requests');
    await user.type(getSearchField(), 'bike lock');
    historyListSpy.mockClear();

    await advanceTime(SEARCH_DELAY_MS);

    expect(historyListSpy).toHaveBeenCalledTimes(1);
  });
});
