import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { startFakeClock } from '../../../test/clock';
import { buildNotification } from '../../../test/factories/notifications';
import {
  buildClosedRequest,
  buildOwnClosedRequest,
  buildOwnRequest,
  buildRequest,
} from '../../../test/factories/requests';
import { pullToRefresh } from '../../../test/gestures';
import { publishRequest, renderRequestDetail } from '../../../test/renderRequest';

beforeEach(startFakeClock);

describe('loading', () => {
  it('shows a skeleton', async () => {
    await renderRequestDetail(buildClosedRequest(), {
      prepare: ({ api }) => api.holdResponses('GET /requests/:id'),
    });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('says when the request does not exist', async () => {
    await renderRequestDetail(buildRequest(), { requests: [] });

    expect(screen.getByText('We couldn’t find this. It may no longer exist.')).toBeOnTheScreen();
  });

  it('loads the request on Retry', async () => {
    const { api, user } = await renderRequestDetail(buildClosedRequest(), {
      prepare: environment => environment.api.failRoute('GET /requests/:id', 'bad_request'),
    });
    api.restoreRoute('GET /requests/:id');

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByRole('heading', { name: 'Wireless headphones' })).toBeOnTheScreen();
  });

  it.each([
    { state: 'a loaded request', requests: [buildRequest()] },
    { state: 'an error', requests: [] },
  ])('goes back from $state', async ({ requests }) => {
    const { user, getCurrentRoute } = await renderRequestDetail(buildRequest(), { requests });

    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(getCurrentRoute().name).toBe('Previous');
  });
});

describe('fields', () => {
  it.each(['Wireless headphones', '$249.00', 'Electronics', 'Mine broke.'])(
    'shows "%s"',
    async text => {
      await renderRequestDetail(buildRequest({ reason: 'Mine broke.' }));

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it('shows one minor unit as $0.01', async () => {
    await renderRequestDetail(buildRequest({ amountMinor: 1 }));

    expect(screen.getByText('$0.01')).toBeOnTheScreen();
  });

  it.each([
    { field: 'title', text: 'W'.repeat(80) },
    { field: 'reason', text: 'W'.repeat(500) },
  ])('does not truncate the longest $field', async ({ field, text }) => {
    await renderRequestDetail(buildRequest({ [field]: text }));

    expect(screen.getByText(text)).not.toHaveProp('numberOfLines');
  });

  it('shows an accepted compromise’s amount beside the original', async () => {
    await renderRequestDetail(
      buildClosedRequest({ status: 'compromise_accepted', compromiseAmountMinor: 12000 }),
    );

    expect(screen.getByText('$120.00')).toBeOnTheScreen();
    expect(screen.getByText('instead of $249.00')).toBeOnTheScreen();
  });

  it('says that the item was bought', async () => {
    await renderRequestDetail(buildClosedRequest({ bought: true }));

    expect(screen.getByText('Bought · Electronics')).toBeOnTheScreen();
  });

  it('shows a link by its hostname', async () => {
    await renderRequestDetail(buildRequest({ link: 'https://shop.example/@user/item' }));

    expect(screen.getByText('shop.example')).toBeOnTheScreen();
  });

  it('opens the whole link in the browser', async () => {
    const request = buildRequest({ link: 'https://shop.example/a?b=1' });
    const { services, user } = await renderRequestDetail(request);

    await user.press(screen.getByRole('link', { name: 'Open shop.example' }));

    expect(services.linking.openUrl).toHaveBeenCalledWith('https://shop.example/a?b=1');
  });

  it('shows an error when no app can open the link', async () => {
    const request = buildRequest({ link: 'https://shop.example/a' });
    const { services, user } = await renderRequestDetail(request);
    services.linking.openUrl.mockRejectedValue(new Error('no handler'));

    await user.press(screen.getByRole('link', { name: 'Open shop.example' }));

    expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  });

  it('opens the photo full screen', async () => {
    const { user, getCurrentRoute } = await renderRequestDetail(buildRequest({ hasPhoto: true }));

    await user.press(screen.getByRole('button', { name: 'Open photo' }));

    expect(getCurrentRoute()).toMatchObject({
      name: 'Photo',
      params: { request: { id: 'request-1' } },
    });
  });
});

describe('status', () => {
  it.each([
    { role: 'responder', request: buildRequest(), expected: 'Needs your answer' },
    { role: 'requester', request: buildOwnRequest(), expected: 'Waiting for Sam' },
  ])('reads "$expected" for the $role of a pending request', async ({ request, expected }) => {
    await renderRequestDetail(request);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    ['compromise_proposed', 'Compromise suggested'],
    ['paused', 'Paused'],
    ['auto_approved', 'Auto-approved'],
    ['approved', 'Approved'],
    ['approved_with_conditions', 'Yes, with conditions'],
    ['compromise_accepted', 'Compromise accepted'],
    ['declined', 'Declined'],
    ['withdrawn', 'Withdrawn'],
  ] as const)('%s reads "%s"', async (status, expected) => {
    await renderRequestDetail(buildRequest({ status }));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('updates', () => {
  it('follows the partner’s answer without a refresh', async () => {
    const view = await renderRequestDetail(buildOwnRequest());

    await publishRequest(view, buildOwnClosedRequest());

    expect(screen.getByText('Approved')).toBeOnTheScreen();
  });

  it('announces the new status to screen readers', async () => {
    const view = await renderRequestDetail(buildOwnRequest());

    await publishRequest(view, buildOwnClosedRequest({ status: 'declined' }));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Declined');
  });

  it('reloads on pull to refresh', async () => {
    const { serverData } = await renderRequestDetail(buildOwnRequest());
    serverData.requests = [buildOwnClosedRequest()];

    await pullToRefresh();

    expect(screen.getByText('Approved')).toBeOnTheScreen();
  });

  it('keeps the request when a refresh fails offline', async () => {
    const { device } = await renderRequestDetail(buildRequest());
    await device.setOnline(false);

    await pullToRefresh();

    expect(screen.getByRole('heading', { name: 'Wireless headphones' })).toBeOnTheScreen();
  });

  it('marks only this request’s notifications as read', async () => {
    const otherNotification = buildNotification({ id: 'notification-2', requestId: 'request-2' });

    const { api } = await renderRequestDetail(buildOwnClosedRequest(), {
      notifications: [buildNotification(), otherNotification],
    });

    expect(api.getBodies('POST /notifications/read')).toEqual([{ ids: ['notification-1'] }]);
  });

  it('keeps the notifications of a request that did not load', async () => {
    const { api } = await renderRequestDetail(buildOwnClosedRequest(), {
      notifications: [buildNotification()],
      prepare: environment => environment.api.failRoute('GET /requests/:id', 'bad_request'),
    });

    expect(api.getCalls('POST /notifications/read')).toEqual([]);
  });
});

it('shows a skeleton for a request of a couple that the cached account lacks', async () => {
  await renderRequestDetail(buildRequest({ coupleId: 'newer-couple' }));

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});
