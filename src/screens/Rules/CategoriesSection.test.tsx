import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../test/clock';
import { buildCategory, buildRuleChangeOfKind, buildRules } from '../../../test/factories/rules';
import { getLabelsByRole } from '../../../test/getLabelsByRole';
import { renderScreen } from '../../../test/renderScreen';
import type { Rules } from '../../types/api.generated';
import { RulesScreen } from './RulesScreen';

beforeEach(startFakeClock);

const RULE_CHANGE_ROUTE = { name: 'RuleChange', params: { ruleChangeId: 'rule-change-1' } };

function renderRules(overrides?: Partial<Rules>) {
  return renderScreen(RulesScreen, { rules: buildRules(overrides) });
}

it('omits archived categories', async () => {
  const archivedCategory = buildCategory({ id: 'pets', name: 'Pets', archived: true });

  await renderRules({ categories: [buildCategory(), archivedCategory] });

  expect(getLabelsByRole('switch')).toEqual(['Always ask: Garden']);
});

it.each([
  ['Add category', 'AddCategory'],
  ['Archive a category', 'ArchiveCategory'],
])('opens the sheet of "%s"', async (name, expectedRoute) => {
  const { getCurrentRoute, user } = await renderRules();

  await user.press(screen.getByRole('button', { name }));

  expect(getCurrentRoute().name).toBe(expectedRoute);
});

it('does not offer to archive the last category', async () => {
  await renderRules({ categories: [buildCategory()] });

  expect(screen.queryByRole('button', { name: 'Archive a category' })).not.toBeOnTheScreen();
});

it.each([
  ['always_ask', 'sam', 'Travel: Always ask, Review'],
  ['always_ask', 'alex', 'Travel: Always ask, Waiting for Sam'],
  ['category_add', 'sam', 'Pets, New · Review'],
  ['category_add', 'alex', 'Pets, New · Waiting for Sam'],
  ['category_archive', 'sam', 'Travel, Archive · Review'],
  ['category_archive', 'alex', 'Travel, Archive · Waiting for Sam'],
] as const)('opens a pending %s by %s from its chip', async (kind, proposerId, name) => {
  const { getCurrentRoute, user } = await renderRules({
    pendingChanges: [buildRuleChangeOfKind(kind, { proposerId })],
  });

  await user.press(screen.getByRole('button', { name }));

  expect(getCurrentRoute()).toEqual(RULE_CHANGE_ROUTE);
});

describe('always-ask switch', () => {
  const getSwitch = () => screen.getByRole('switch', { name: 'Always ask: Travel' });

  it.each([
    [false, true],
    [true, false],
  ])('proposes to change %s to %s', async (alwaysAsk, expected) => {
    const category = buildCategory({ id: 'travel', name: 'Travel', alwaysAsk });
    const { api, user } = await renderRules({ categories: [category] });

    await user.press(getSwitch());

    expect(api.getBodies('POST /rule-changes')).toEqual([
      { kind: 'always_ask', payload: { categoryId: 'travel', alwaysAsk: expected } },
    ]);
  });

  it('is on for a category that always needs an answer', async () => {
    await renderRules({ categories: [buildCategory({ name: 'Travel', alwaysAsk: true })] });

    expect(getSwitch()).toBeChecked();
  });

  it('confirms the proposal with a toast', async () => {
    const { user } = await renderRules();

    await user.press(getSwitch());

    expect(screen.getByText('Sent to Sam to confirm.')).toBeOnTheScreen();
  });

  it('stays off until the partner confirms', async () => {
    const { user } = await renderRules();

    await user.press(getSwitch());

    expect(getSwitch()).not.toBeChecked();
  });

  it('is disabled while the proposal is being sent', async () => {
    const { api, user } = await renderRules();
    api.holdResponses('POST /rule-changes');

    await user.press(getSwitch());

    expect(getSwitch()).toBeDisabled();
  });

  it('says that a proposal needs a connection', async () => {
    const { device, user } = await renderRules();
    await device.setOnline(false);

    await user.press(getSwitch());

    expect(screen.getByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
  });

  it('opens the pending change instead of proposing another', async () => {
    const { api, getCurrentRoute, user } = await renderRules({
      pendingChanges: [buildRuleChangeOfKind('always_ask')],
    });

    await user.press(getSwitch());

    expect(getCurrentRoute()).toEqual(RULE_CHANGE_ROUTE);
    expect(api.getCalls('POST /rule-changes')).toEqual([]);
  });
});
