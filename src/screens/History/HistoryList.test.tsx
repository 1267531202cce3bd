import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList, ScrollView } from 'react-native';

import { startFakeClock } from '../../../test/clock';
import { advanceTime } from '../../../test/environment';
import { buildClosedRequest, buildRequests } from '../../../test/factories/requests';
import { pullToRefresh } from '../../../test/gestures';
import { renderScreen } from '../../../test/renderScreen';
import { HistoryScreen } from './HistoryScreen';

beforeEach(startFakeClock);

const ROW_HEIGHT = 80;
const VIEWPORT = { width: 390, height: 800 };
// The list mounts ten rows every 50 ms.
const BATCH_RENDER_DURATION_MS = 1000;

const getRows = () => screen.getAllByText(/^request-/);

/** The title of each request is its id. */
function buildNumberedRequests(count: number) {
  return buildRequests(count, buildClosedRequest).map(request => ({
    ...request,
    title: request.id,
  }));
}

/** Sends the layout and scroll events of a native list. Each bubbles up to its handler. */
async function scrollToRow({ index, rowCount }: { index: number; rowCount: number }) {
  const list = screen.UNSAFE_getByType(FlatList).findByType(ScrollView);
  const contentSize = { width: VIEWPORT.width, height: rowCount * ROW_HEIGHT };

  fireEvent(list, 'layout', { nativeEvent: { layout: VIEWPORT } });
  getRows().forEach((row, rowIndex) => {
    const layout = { x: 0, y: rowIndex * ROW_HEIGHT, width: VIEWPORT.width, height: ROW_HEIGHT };
    fireEvent(row, 'layout', { nativeEvent: { layout } });
  });
  fireEvent(list, 'contentSizeChange', contentSize.width, contentSize.height);
  fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: index * ROW_HEIGHT },
      contentSize,
      layoutMeasurement: VIEWPORT,
    },
  });
  await advanceTime(BATCH_RENDER_DURATION_MS);
  // The list reports its end only on an event that follows the mounting of its last row.
  fireEvent(list, 'contentSizeChange', contentSize.width, contentSize.height);
  await advanceTime(BATCH_RENDER_DURATION_MS);
}

describe('with two pages', () => {
  const renderTwoPages = () => renderScreen(HistoryScreen, { requests: buildNumberedRequests(35) });
  const scrollToEnd = () => scrollToRow({ index: 20, rowCount: 30 });

  it('shows a skeleton below the first page', async () => {
    await renderTwoPages();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('replaces the skeleton with the second page at the end of the first', async () => {
    await renderTwoPages();

    await scrollToEnd();

    expect(await screen.findByText('request-35')).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
  });

  it('keeps the first page above the error when the second fails', async () => {
    const { device } = await renderTwoPages();
    await device.setOnline(false);

    await scrollToEnd();

    expect(
      await screen.findByRole('button', { name: 'You’re offline. This needs a connection. Retry' }),
    ).toBeOnTheScreen();
    expect(getRows()).toHaveLength(30);
  });

  it('loads the second page on Retry', async () => {
    const { api, user } = await renderTwoPages();
    api.failRoute('GET /requests', 'not_found');
    await scrollToEnd();
    const retryButton = await screen.findByRole('button', { name: /Retry$/ });
    api.restoreRoute('GET /requests');

    await user.press(retryButton);

    expect(await screen.findByText('request-35')).toBeOnTheScreen();
  });
});

describe('with 5,000 loaded rows', () => {
  async function renderAtMiddleRow() {
    const page = { items: buildNumberedRequests(5000), nextCursor: null };
    const view = await renderScreen(HistoryScreen);
    view.api.handleRoute('GET /requests', () => page);
    await pullToRefresh();
    await scrollToRow({ index: 2500, rowCount: 5000 });
    return view;
  }

  it('mounts at most 100 rows around the viewport', async () => {
    await renderAtMiddleRow();

    expect(screen.getByText('request-2505')).toBeOnTheScreen();
    expect(getRows().length).toBeLessThanOrEqual(100);
  });

  it('returns to the top when a filter changes', async () => {
    const { user } = await renderAtMiddleRow();

    await user.press(screen.getByRole('tab', { name: 'Declined' }));

    expect(screen.queryByText('request-2505')).not.toBeOnTheScreen();
  });
});
