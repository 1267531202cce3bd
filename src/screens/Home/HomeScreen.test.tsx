import { screen } from '@testing-library/react-native';

import { getTimestamp, startFakeClock } from '../../../test/clock';
import {
  buildClosedRequest,
  buildOwnRequest,
  buildRequest,
} from '../../../test/factories/requests';
import { buildRuleChange, buildRules } from '../../../test/factories/rules';
import { pullToRefresh } from '../../../test/gestures';
import { publishRequest } from '../../../test/renderRequest';
import { renderScreen } from '../../../test/renderScreen';
import { HomeScreen } from './HomeScreen';

const EMPTY_TEXT = 'No open decisions. Start one before you buy.';
const OFFLINE_TEXT = 'You’re offline. We’ll send your changes when you’re back.';

beforeEach(startFakeClock);

describe('loading', () => {
  it('shows a skeleton instead of the empty state', async () => {
    await renderScreen(HomeScreen, { prepare: ({ api }) => api.holdResponses('GET /requests') });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_TEXT)).not.toBeOnTheScreen();
  });

  it('says why the requests did not load', async () => {
    await renderScreen(HomeScreen, {
      prepare: ({ api }) => api.failRoute('GET /requests', 'bad_request'),
    });

    expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  });

  it('loads the requests on Retry', async () => {
    const { api, user } = await renderScreen(HomeScreen, {
      requests: [buildRequest()],
      prepare: environment => environment.api.failRoute('GET /requests', 'bad_request'),
    });
    api.restoreRoute('GET /requests');

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Wireless headphones')).toBeOnTheScreen();
  });

  it('lists the requests when the rules fail to load', async () => {
    await renderScreen(HomeScreen, {
      requests: [buildRequest()],
      prepare: ({ api }) => api.failRoute('GET /rules', 'bad_request'),
    });

    expect(screen.getByText('Wireless headphones')).toBeOnTheScreen();
  });
});

describe('sections', () => {
  it('shows the empty state when every request is closed', async () => {
    await renderScreen(HomeScreen, { requests: [buildClosedRequest()] });

    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  it('lists each decision under its section', async () => {
    await renderScreen(HomeScreen, {
      requests: [buildOwnRequest({ id: 'request-2', title: 'Rain jacket' }), buildRequest()],
      rules: buildRules({ pendingChanges: [buildRuleChange()] }),
    });

    expect(screen.root).toHaveTextContent(
      /Needs your answer.*Wireless headphones.*Waiting.*Rain jacket.*Rule changes.*Approval limit/,
    );
  });

  it('omits a section without decisions', async () => {
    await renderScreen(HomeScreen, { requests: [buildOwnRequest()] });

    expect(screen.queryByRole('heading', { name: 'Needs your answer' })).not.toBeOnTheScreen();
  });
});

describe('updates', () => {
  it('adds the partner’s new request without a refresh', async () => {
    const view = await renderScreen(HomeScreen);

    await publishRequest(view, buildRequest({ createdAt: getTimestamp() }));

    expect(
      screen.getByRole('button', { name: 'Wireless headphones, $249.00, Sam · Now' }),
    ).toBeOnTheScreen();
  });

  it('removes a request that the partner withdraws', async () => {
    const view = await renderScreen(HomeScreen, { requests: [buildRequest()] });

    await publishRequest(view, buildClosedRequest({ status: 'withdrawn' }));

    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  it('reloads on pull to refresh', async () => {
    const { serverData } = await renderScreen(HomeScreen);
    serverData.requests = [buildRequest()];

    await pullToRefresh();

    expect(screen.getByText('Wireless headphones')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('shows a banner', async () => {
    const { device } = await renderScreen(HomeScreen);

    await device.setOnline(false);

    expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
  });

  it('removes the banner on reconnect', async () => {
    const { device } = await renderScreen(HomeScreen);
    await device.setOnline(false);

    await device.setOnline(true);

    expect(screen.queryByText(OFFLINE_TEXT)).not.toBeOnTheScreen();
  });

  it('keeps the list when a refresh fails', async () => {
    const { device } = await renderScreen(HomeScreen, { requests: [buildRequest()] });
    await device.setOnline(false);

    await pullToRefresh();

    expect(screen.getByText('Wireless headphones')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  it.each([
    { state: 'the empty state', requests: [] },
    { state: 'a list', requests: [buildRequest()] },
  ])('opens New Request from $state', async ({ requests }) => {
    const { user, getCurrentRoute } = await renderScreen(HomeScreen, { requests });

    await user.press(screen.getByRole('button', { name: 'New Request' }));

    expect(getCurrentRoute().name).toBe('NewRequest');
  });

  it('opens Settings from the header', async () => {
    const { user, getCurrentRoute } = await renderScreen(HomeScreen);

    await user.press(screen.getByRole('button', { name: 'Settings' }));

    expect(getCurrentRoute().name).toBe('Settings');
  });
});
