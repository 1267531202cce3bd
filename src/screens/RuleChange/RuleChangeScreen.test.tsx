import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../test/clock';
import type { EnvironmentOptions } from '../../../test/environment';
import { buildNotification } from '../../../test/factories/notifications';
import { buildRuleChange, buildRuleChangeOfKind } from '../../../test/factories/rules';
import { getLabelsByRole } from '../../../test/getLabelsByRole';
import { renderScreen } from '../../../test/renderScreen';
import { RuleChangeScreen } from './RuleChangeScreen';

beforeEach(startFakeClock);

function renderRuleChange(ruleChange = buildRuleChange(), options?: EnvironmentOptions) {
  return renderScreen(RuleChangeScreen, {
    params: { ruleChangeId: ruleChange.id },
    ruleChanges: [ruleChange],
    ...options,
  });
}

/** Returns the text that follows `caption` on the screen. */
function getValue(caption: string) {
  const texts = screen.getAllByText(/./);
  return texts[texts.indexOf(screen.getByText(caption)) + 1];
}

describe.each([
  ['limit', 'a new approval limit', '$50.00', '$80.00'],
  ['always_ask', 'a change for Travel', 'Follows the limit', 'Always ask'],
  ['agreement_add', 'a new agreement', 'Not a rule', 'Our rule'],
  ['agreement_remove', 'removing an agreement', 'Our rule', 'Removed'],
  ['category_add', 'adding the category Pets', 'Not offered', 'Offered'],
  ['category_archive', 'archiving Travel', 'Offered', 'Archived'],
] as const)('kind %s', (kind, proposal, oldValue, newValue) => {
  it('is described to the responder', async () => {
    await renderRuleChange(buildRuleChangeOfKind(kind));

    expect(screen.getByRole('heading', { name: `Sam proposes ${proposal}` })).toBeOnTheScreen();
  });

  it('is described to the proposer', async () => {
    await renderRuleChange(buildRuleChangeOfKind(kind, { proposerId: 'alex' }));

    expect(screen.getByRole('heading', { name: `You proposed ${proposal}` })).toBeOnTheScreen();
  });

  it('compares the old and the new value', async () => {
    await renderRuleChange(buildRuleChangeOfKind(kind));

    expect(getValue('Now')).toHaveTextContent(oldValue);
    expect(getValue('Proposed')).toHaveTextContent(newValue);
  });
});

it.each(['agreement_add', 'agreement_remove'] as const)(
  'shows all 300 characters of the agreement of %s',
  async kind => {
    await renderRuleChange(buildRuleChangeOfKind(kind, { label: 'W'.repeat(300) }));

    expect(screen.getByText('W'.repeat(300))).toBeOnTheScreen();
  },
);

it.each(['<b>R&D</b>', '$& more', '{{name}}', '$t(title)'])(
  'shows the category name %s as text',
  async label => {
    await renderRuleChange(buildRuleChangeOfKind('category_archive', { label }));

    expect(screen.getByText(`Sam proposes archiving ${label}`)).toBeOnTheScreen();
  },
);

it('shows a limit of zero as "Always ask"', async () => {
  await renderRuleChange(buildRuleChange({ newValue: 0 }));

  expect(getValue('Proposed')).toHaveTextContent('Always ask');
});

it('shows when the change was proposed', async () => {
  await renderRuleChange(buildRuleChange({ createdAt: '2026-07-13T08:15' }));

  expect(screen.getByText('Yesterday at 8:15 AM')).toBeOnTheScreen();
});

describe('pending', () => {
  it.each([
    ['sam', ['Back', 'Confirm', 'Decline']],
    ['alex', ['Back', 'Withdraw proposal']],
  ])('offers the actions for a proposal by %s', async (proposerId, expected) => {
    await renderRuleChange(buildRuleChange({ proposerId }));

    expect(getLabelsByRole('button')).toEqual(expected);
  });

  it.each([
    ['sam', /^Nothing changes until you confirm/],
    ['alex', /^Nothing changes until Sam confirms/],
  ])('says who must confirm a proposal by %s', async (proposerId, expected) => {
    await renderRuleChange(buildRuleChange({ proposerId }));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    ['Confirm', 'sam', 'You both agreed to this change.'],
    ['Decline', 'sam', 'Declined. Your rules stay as they were.'],
    ['Withdraw proposal', 'alex', 'This proposal was withdrawn.'],
  ])('shows the outcome of "%s"', async (name, proposerId, expected) => {
    const { user } = await renderRuleChange(buildRuleChange({ proposerId }));

    await user.press(screen.getByRole('button', { name }));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('allows no second decision while one is being sent', async () => {
    const { api, user } = await renderRuleChange();
    api.holdResponses('POST /rule-changes/:id/confirm');

    await user.press(screen.getByRole('button', { name: 'Confirm' }));

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeBusy();
    expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
  });

  it('says that a decision needs a connection', async () => {
    const { device, user } = await renderRuleChange();
    await device.setOnline(false);

    await user.press(screen.getByRole('button', { name: 'Confirm' }));

    expect(screen.getByRole('alert')).toHaveTextContent('You’re offline. This needs a connection.');
  });

  it('shows why the server refused the confirmation', async () => {
    const { api, user } = await renderRuleChange(buildRuleChangeOfKind('category_archive'));
    api.failRoute('POST /rule-changes/:id/confirm', 'last_category');

    await user.press(screen.getByRole('button', { name: 'Confirm' }));

    expect(screen.getByRole('alert')).toHaveTextContent('You need at least one category.');
  });

  it('shows that the proposal was replaced before the confirmation', async () => {
    const { api, serverData, user } = await renderRuleChange();
    serverData.ruleChanges = [buildRuleChange({ status: 'superseded' })];
    api.failRoute('POST /rule-changes/:id/confirm', 'rule_change_not_pending');

    await user.press(screen.getByRole('button', { name: 'Confirm' }));

    expect(screen.getByText('A newer proposal replaced this one.')).toBeOnTheScreen();
  });
});

describe.each([
  ['confirmed', 'You both agreed to this change.', 'Agreed'],
  ['declined', 'Declined. Your rules stay as they were.', 'Proposed'],
  ['superseded', 'A newer proposal replaced this one.', 'Proposed'],
  ['withdrawn', 'This proposal was withdrawn.', 'Proposed'],
] as const)('%s', (status, outcome, newValueCaption) => {
  it.each(['sam', 'alex'])('shows the outcome of a proposal by %s read-only', async proposerId => {
    await renderRuleChange(buildRuleChange({ status, proposerId }));

    expect(screen.getByText(outcome)).toBeOnTheScreen();
    expect(getLabelsByRole('button')).toEqual(['Back', 'Done']);
  });

  it('is described in the past tense', async () => {
    await renderRuleChange(buildRuleChange({ status }));

    expect(screen.getByText('Sam proposed a new approval limit')).toBeOnTheScreen();
    expect(getValue('Before')).toHaveTextContent('$50.00');
    expect(getValue(newValueCaption)).toHaveTextContent('$80.00');
  });
});

it('goes back on Done', async () => {
  const { getCurrentRoute, user } = await renderRuleChange(buildRuleChange({ status: 'declined' }));

  await user.press(screen.getByRole('button', { name: 'Done' }));

  expect(getCurrentRoute().name).toBe('Previous');
});

describe('the notice of the change', () => {
  const notice = buildNotification({
    type: 'rule_change_confirmed',
    requestId: null,
    ruleChangeId: 'rule-change-1',
  });

  it('is marked as read', async () => {
    const { api } = await renderRuleChange(buildRuleChange(), { notifications: [notice] });

    expect(api.getBodies('POST /notifications/read')).toEqual([{ ids: ['notification-1'] }]);
  });

  it('stays unread when the change fails to load', async () => {
    const { api } = await renderRuleChange(buildRuleChange(), {
      notifications: [notice],
      prepare: environment => environment.api.failRoute('GET /rule-changes/:id', 'unreachable'),
    });

    expect(api.getCalls('POST /notifications/read')).toEqual([]);
  });
});

it('shows a skeleton while loading', async () => {
  await renderRuleChange(buildRuleChange(), {
    prepare: ({ api }) => api.holdResponses('GET /rule-changes/:id'),
  });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('loads the change on Retry after a failure', async () => {
  const { api, user } = await renderRuleChange(buildRuleChange(), {
    prepare: environment => environment.api.failRoute('GET /rule-changes/:id', 'not_found'),
  });
  api.restoreRoute('GET /rule-changes/:id');

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Sam proposes a new approval limit')).toBeOnTheScreen();
});
