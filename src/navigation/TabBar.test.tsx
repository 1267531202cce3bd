import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { startFakeClock } from '../../test/clock';
import { advanceTime } from '../../test/environment';
import { buildOwnRequest, buildRequests } from '../../test/factories/requests';
import { renderApp } from '../../test/renderApp';

beforeEach(startFakeClock);

it('selects Home at first', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Home');
});

it.each([
  ['History', 'History'],
  ['Rules', 'Shared Rules'],
])('opens the %s tab', async (tab, heading) => {
  const { user } = await renderApp();

  await user.press(screen.getByRole('tab', { name: tab }));

  expect(screen.getByRole('tab', { name: tab })).toBeSelected();
  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

it.each([
  [1, 'Home, 1 needs your answer'],
  [3, 'Home, 3 need your answer'],
])('shows a count of %i on the Home tab', async (count, expected) => {
  await renderApp({ requests: buildRequests(count) });

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName(expected);
});

it("does not count the user's own request", async () => {
  await renderApp({ requests: [buildOwnRequest()] });

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Home');
});

it('updates the count while another tab is open', async () => {
  const { device, serverData, user } = await renderApp();
  await user.press(screen.getByRole('tab', { name: 'Rules' }));
  serverData.requests = buildRequests(2);

  await device.connectSocket();

  expect(screen.getByRole('tab', { name: 'Home, 2 need your answer' })).toBeOnTheScreen();
});

describe('scrolling', () => {
  const FRAME_DURATION_MS = 17;
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

  beforeEach(() => scrollTo.mockClear());

  it.each(['Home', 'History', 'Rules'])('returns %s to the top on a second press', async name => {
    const { user } = await renderApp();
    await user.press(screen.getByRole('tab', { name }));

    await user.press(screen.getByRole('tab', { name }));
    await advanceTime(FRAME_DURATION_MS);

    expect(scrollTo).toHaveBeenLastCalledWith({ y: 0, animated: true });
  });

  it('keeps the position of a tab that the user returns to', async () => {
    const { user } = await renderApp();
    await user.press(screen.getByRole('tab', { name: 'Rules' }));

    await user.press(screen.getByRole('tab', { name: 'Home' }));
    await advanceTime(FRAME_DURATION_MS);

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
