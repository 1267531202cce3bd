import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../test/clock';
import type { EnvironmentOptions } from '../../../test/environment';
import { buildMe, buildPastCouple, buildUnpairedMe } from '../../../test/factories/accounts';
import { buildClosedRequest } from '../../../test/factories/requests';
import { getLabelsByRole } from '../../../test/getLabelsByRole';
import { renderApp } from '../../../test/renderApp';

beforeEach(startFakeClock);

const pastCouples = [buildPastCouple({ currency: 'EUR' })];
const requests = [
  buildClosedRequest({ id: 'sofa', title: 'Sofa' }),
  buildClosedRequest({ id: 'tent', title: 'Tent', coupleId: 'past-couple', requesterId: 'robin' }),
];

async function renderPastHistory(options?: EnvironmentOptions) {
  const app = await renderApp({ me: buildMe({ pastCouples }), requests, ...options });
  await app.user.press(screen.getByRole('button', { name: 'Settings' }));
  await app.user.press(screen.getByRole('button', { name: 'History with Robin' }));
  return app;
}

it("lists only the past couple's requests, in its currency", async () => {
  await renderPastHistory();

  expect(getLabelsByRole('button', { name: /Approved/ })).toEqual([
    'Tent, €249.00, Approved, Mar 11',
  ]);
});

it('says that it is read-only', async () => {
  await renderPastHistory();

  expect(screen.getByText(/^This couple has ended, so its History is read-only/)).toBeOnTheScreen();
});

it('says when the couple had no requests', async () => {
  await renderPastHistory({ requests: [] });

  expect(screen.getByText('There were no requests in this couple.')).toBeOnTheScreen();
});

it('opens a request for a user without a current couple', async () => {
  const { user } = await renderPastHistory({ me: buildUnpairedMe({ pastCouples }) });

  await user.press(screen.getByRole('button', { name: /^Tent/ }));

  expect(screen.getByRole('heading', { name: 'Tent' })).toBeOnTheScreen();
});

it('offers only the months in which the couple existed', async () => {
  const { user } = await renderPastHistory();

  await user.press(screen.getByRole('button', { name: 'Month' }));

  expect(getLabelsByRole('radio')).toEqual([
    'All months',
    'January',
    'December 2025',
    'November 2025',
  ]);
});

it('applies a filter to the past couple', async () => {
  const { api, user } = await renderPastHistory();
  await user.press(screen.getByRole('button', { name: 'Category' }));

  await user.press(screen.getByRole('radio', { name: 'Travel' }));

  expect(api.getCalls('GET /requests').pop()?.query).toMatchObject({
    coupleId: 'past-couple',
    categoryId: 'travel',
  });
});

describe('export', () => {
  const getExportButton = () => screen.getByRole('button', { name: /read-only/ });

  it("shares the past couple's file", async () => {
    const { api, services, user } = await renderPastHistory();

    await user.press(getExportButton());

    expect(api.getCalls('GET /couples/:id/export')).toMatchObject([{ id: 'past-couple' }]);
    expect(services.share.shareFile).toHaveBeenCalledTimes(1);
  });

  it('ignores a second press while the file is being prepared', async () => {
    const { api, user } = await renderPastHistory();
    api.holdResponses('GET /couples/:id/export');
    await user.press(getExportButton());

    await user.press(getExportButton());

    expect(api.getCalls('GET /couples/:id/export')).toHaveLength(1);
  });

  it('shows a failure', async () => {
    const { device, user } = await renderPastHistory();
    await device.setOnline(false);

    await user.press(getExportButton());

    expect(screen.getByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
  });
});
