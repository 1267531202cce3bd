import { screen } from '@testing-library/react-native';

import { getTimestamp, startFakeClock } from '../../../test/clock';
import { advanceTime } from '../../../test/environment';
import { ALEX, SAM } from '../../../test/factories/accounts';
import {
  buildCompromiseRequest,
  buildOwnRequest,
  buildPausedRequest,
  buildRequest,
} from '../../../test/factories/requests';
import { buildRuleChange, buildRules } from '../../../test/factories/rules';
import { renderScreen } from '../../../test/renderScreen';
import * as screenListModule from '../../components/ScreenList';
import { HomeScreen } from './HomeScreen';

beforeEach(startFakeClock);

describe('a request that needs an answer', () => {
  it('shows its title, amount, requester and age', async () => {
    const request = buildRequest({ createdAt: getTimestamp({ minutes: -12 }) });

    await renderScreen(HomeScreen, { requests: [request] });

    expect(
      screen.getByRole('button', { name: 'Wireless headphones, $249.00, Sam · 12 min ago' }),
    ).toBeOnTheScreen();
  });

  it('shows its reason', async () => {
    await renderScreen(HomeScreen, { requests: [buildRequest({ reason: 'Mine broke.' })] });

    expect(screen.getByText('Mine broke.')).toBeOnTheScreen();
  });

  it('shows its full-size photo', async () => {
    await renderScreen(HomeScreen, { requests: [buildRequest({ hasPhoto: true })] });

    expect(screen.getByLabelText('Photo')).toHaveProp('source', {
      uri: 'file:///users/alex/photos/request-1-full.jpg',
    });
  });

  it.each([
    { name: 'Yes to Wireless headphones', answer: 'approve' },
    { name: 'Other answer to Wireless headphones', answer: undefined },
  ])('opens the Respond sheet on $name', async ({ name, answer }) => {
    const { user, getCurrentRoute } = await renderScreen(HomeScreen, {
      requests: [buildRequest()],
    });

    await user.press(screen.getByRole('button', { name }));

    expect(getCurrentRoute()).toEqual({
      name: 'Respond',
      params: { request: expect.objectContaining({ id: 'request-1' }), answer },
    });
  });
});

it.each([
  { item: 'card', request: buildRequest() },
  { item: 'row', request: buildOwnRequest() },
])('opens Request Detail from a request’s $item', async ({ request }) => {
  const { user, getCurrentRoute } = await renderScreen(HomeScreen, { requests: [request] });

  await user.press(screen.getByRole('button', { name: /^Wireless headphones/ }));

  expect(getCurrentRoute()).toEqual({ name: 'RequestDetail', params: { requestId: 'request-1' } });
});

describe('a waiting request', () => {
  it.each([
    { state: 'pending', request: buildOwnRequest(), expected: 'Waiting for Sam' },
    {
      state: 'the partner’s compromise',
      request: buildCompromiseRequest(),
      expected: 'Sam suggests $120.00',
    },
    {
      state: 'a compromise without an amount',
      request: buildCompromiseRequest({ compromiseAmountMinor: null }),
      expected: 'Sam suggests a compromise',
    },
    {
      state: 'the viewer’s compromise',
      request: buildCompromiseRequest({ requesterId: SAM.id, availableActions: ['pause'] }),
      expected: 'Waiting for Sam',
    },
  ])('shows "$expected" for $state', async ({ request, expected }) => {
    await renderScreen(HomeScreen, { requests: [request] });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('keeps the amount and status beside the longest title', async () => {
    const request = buildOwnRequest({ title: 'W'.repeat(80), amountMinor: 99_999_999 });

    await renderScreen(HomeScreen, { requests: [request] });

    expect(
      screen.getByRole('button', { name: /^W{80}, \$999,999\.99, Waiting for Sam/ }),
    ).toBeOnTheScreen();
  });

  it('shows its thumbnail', async () => {
    await renderScreen(HomeScreen, { requests: [buildOwnRequest({ hasPhoto: true })] });

    expect(screen.getByLabelText('Photo')).toHaveProp('source', {
      uri: 'file:///users/alex/photos/request-1-thumbnail.jpg',
    });
  });
});

describe('a paused request', () => {
  it('shows the remaining time', async () => {
    const request = buildPausedRequest({ pauseUntil: getTimestamp({ hours: 21, minutes: 4 }) });

    await renderScreen(HomeScreen, { requests: [request] });

    expect(screen.getByText('Paused · 21 h left')).toBeOnTheScreen();
  });

  it('counts down without re-rendering the list', async () => {
    const renderList = jest.spyOn(screenListModule, 'ScreenList');
    await renderScreen(HomeScreen, { requests: [buildPausedRequest()] });
    const initialRenderCount = renderList.mock.calls.length;

    await advanceTime(120_000);

    expect(screen.getByText('Paused · 58 min left')).toBeOnTheScreen();
    expect(initialRenderCount).toBeGreaterThan(0);
    expect(renderList).toHaveBeenCalledTimes(initialRenderCount);
  });

  it('needs an answer again when the pause expires', async () => {
    const request = buildPausedRequest({ pauseUntil: getTimestamp({ minutes: 1 }) });
    const { serverData } = await renderScreen(HomeScreen, { requests: [request] });
    serverData.requests = [buildRequest({ version: 3 })];

    await advanceTime(60_000);

    expect(screen.getByRole('button', { name: 'Yes to Wireless headphones' })).toBeEnabled();
  });
});

describe('a pending rule change', () => {
  it.each([
    { proposerId: SAM.id, expected: 'Approval limit, $50.00 → $80.00, Review' },
    { proposerId: ALEX.id, expected: 'Approval limit, $50.00 → $80.00, Waiting for Sam' },
  ])('proposed by $proposerId reads "$expected"', async ({ proposerId, expected }) => {
    const rules = buildRules({ pendingChanges: [buildRuleChange({ proposerId })] });

    await renderScreen(HomeScreen, { rules });

    expect(screen.getByRole('button', { name: expected })).toBeOnTheScreen();
  });

  it('opens its detail screen', async () => {
    const rules = buildRules({ pendingChanges: [buildRuleChange()] });
    const { user, getCurrentRoute } = await renderScreen(HomeScreen, { rules });

    await user.press(screen.getByRole('button', { name: /^Approval limit/ }));

    expect(getCurrentRoute()).toEqual({
      name: 'RuleChange',
      params: { ruleChangeId: 'rule-change-1' },
    });
  });
});
