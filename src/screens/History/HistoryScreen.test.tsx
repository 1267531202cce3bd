import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../test/clock';
import { buildClosedRequest, buildRequest } from '../../../test/factories/requests';
import { pullToRefresh } from '../../../test/gestures';
import { renderScreen } from '../../../test/renderScreen';
import { HistoryScreen } from './HistoryScreen';

beforeEach(startFakeClock);

const getRow = () => screen.getByRole('button', { name: /^Wireless headphones/ });

it('shows a skeleton while loading', async () => {
  await renderScreen(HistoryScreen, { prepare: ({ api }) => api.holdResponses('GET /requests') });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('is empty while no request is closed', async () => {
  await renderScreen(HistoryScreen, { requests: [buildRequest()] });

  expect(screen.getByText('Agreements you reach will appear here.')).toBeOnTheScreen();
});

it('loads the requests on Retry after a failure', async () => {
  const { api, user } = await renderScreen(HistoryScreen, {
    requests: [buildClosedRequest()],
    prepare: environment => environment.api.failRoute('GET /requests', 'not_found'),
  });
  api.restoreRoute('GET /requests');

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(getRow()).toBeOnTheScreen();
});

it('loads new requests on a pull', async () => {
  const { serverData } = await renderScreen(HistoryScreen);
  serverData.requests = [buildClosedRequest()];

  await pullToRefresh();

  expect(getRow()).toBeOnTheScreen();
});

it('keeps the loaded requests below a banner while offline', async () => {
  const { device } = await renderScreen(HistoryScreen, { requests: [buildClosedRequest()] });
  await device.setOnline(false);

  await pullToRefresh();

  expect(screen.getByText(/This is the History saved on this phone/)).toBeOnTheScreen();
  expect(getRow()).toBeOnTheScreen();
});

describe('a row', () => {
  it.each([
    ['auto_approved', 'Auto-approved'],
    ['approved', 'Approved'],
    ['approved_with_conditions', 'Yes, with conditions'],
    ['compromise_accepted', 'Compromise accepted'],
    ['declined', 'Declined'],
    ['withdrawn', 'Withdrawn'],
  ] as const)('describes a request with the status %s', async (status, expected) => {
    await renderScreen(HistoryScreen, { requests: [buildClosedRequest({ status })] });

    expect(getRow()).toHaveAccessibleName(`Wireless headphones, $249.00, ${expected}, Mar 11`);
  });

  it('shows the amount of an accepted compromise', async () => {
    const request = buildClosedRequest({
      status: 'compromise_accepted',
      compromiseAmountMinor: 12000,
    });

    await renderScreen(HistoryScreen, { requests: [request] });

    expect(screen.getByText('$120.00')).toBeOnTheScreen();
  });

  it('marks a bought request', async () => {
    await renderScreen(HistoryScreen, { requests: [buildClosedRequest({ bought: true })] });

    expect(screen.getByText('Bought · Mar 11')).toBeOnTheScreen();
  });

  it('gives screen readers the longest title and amount in full', async () => {
    const request = buildClosedRequest({ title: 'W'.repeat(80), amountMinor: 99_999_999 });

    await renderScreen(HistoryScreen, { requests: [request] });

    expect(screen.getByRole('button', { name: /^W{80}, \$999,999\.99,/ })).toBeOnTheScreen();
  });

  it('opens its request', async () => {
    const { getCurrentRoute, user } = await renderScreen(HistoryScreen, {
      requests: [buildClosedRequest()],
    });

    await user.press(getRow());

    expect(getCurrentRoute()).toEqual({
      name: 'RequestDetail',
      params: { requestId: 'request-1' },
    });
  });
});

it('groups requests by their month in Los Angeles', async () => {
  const requests = [
    buildClosedRequest({ id: 'bike', title: 'Bike', closedAt: '2026-04-01T07:00:00Z' }),
    buildClosedRequest({ id: 'lamp', title: 'Lamp', closedAt: '2026-04-01T02:00:00Z' }),
    buildClosedRequest({ id: 'sofa', title: 'Sofa', closedAt: '2026-03-01T08:00:00Z' }),
    buildClosedRequest({ id: 'tent', title: 'Tent', closedAt: '2025-03-15T12:00:00Z' }),
  ];

  await renderScreen(HistoryScreen, { requests });

  const texts = screen.getAllByText(/^(April|March|Bike|Lamp|Sofa|Tent)/);
  expect(texts.map(text => text.props.children)).toEqual([
    'April',
    'Bike',
    'March',
    'Lamp',
    'Sofa',
    'March 2025',
    'Tent',
  ]);
});
