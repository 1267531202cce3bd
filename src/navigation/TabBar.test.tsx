import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../test/clock';
import { buildOwnRequest, buildRequests } from '../../test/factories';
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
