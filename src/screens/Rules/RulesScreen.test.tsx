import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../test/clock';
import { buildMe, buildPairingCouple } from '../../../test/factories/accounts';
import { buildRuleChange, buildRules } from '../../../test/factories/rules';
import { renderApp } from '../../../test/renderApp';
import { renderScreen } from '../../../test/renderScreen';
import { RulesScreen } from './RulesScreen';

beforeEach(startFakeClock);

it('shows a skeleton while loading', async () => {
  await renderScreen(RulesScreen, { prepare: ({ api }) => api.holdResponses('GET /rules') });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('loads the rules on Retry after a failure', async () => {
  const { api, user } = await renderScreen(RulesScreen, {
    prepare: environment => environment.api.failRoute('GET /rules', 'not_found'),
  });
  api.restoreRoute('GET /rules');

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('$50.00')).toBeOnTheScreen();
});

it('shows the loaded rules below a banner while offline', async () => {
  const { device } = await renderScreen(RulesScreen);

  await device.setOnline(false);

  expect(screen.getByText('You’re offline. Changing a rule needs a connection.')).toBeOnTheScreen();
  expect(screen.getByText('$50.00')).toBeOnTheScreen();
});

it('offers no rules before the partner joins', async () => {
  await renderScreen(RulesScreen, { me: buildMe({ couple: buildPairingCouple() }) });

  expect(screen.getByRole('heading', { name: 'Rules take two' })).toBeOnTheScreen();
  expect(screen.queryByText('Approval limit')).not.toBeOnTheScreen();
});

describe('approval limit', () => {
  it('explains a limit of zero', async () => {
    await renderScreen(RulesScreen, { rules: buildRules({ approvalLimitMinor: 0 }) });

    expect(screen.getByText('You ask each other about everything')).toBeOnTheScreen();
  });

  it.each([
    ['Sam proposes $80.00, Review', { newValue: 8000 }],
    ['Sam proposes always asking, Review', { newValue: 0 }],
    ['You proposed $80.00, Waiting for Sam', { proposerId: 'alex' }],
  ])('opens the pending change from "%s"', async (name, overrides) => {
    const rules = buildRules({ pendingChanges: [buildRuleChange(overrides)] });
    const { getCurrentRoute, user } = await renderScreen(RulesScreen, { rules });

    await user.press(screen.getByRole('button', { name }));

    expect(getCurrentRoute()).toEqual({
      name: 'RuleChange',
      params: { ruleChangeId: 'rule-change-1' },
    });
  });

  it("is unchanged beside the user's new proposal", async () => {
    const { user } = await renderApp();
    await user.press(screen.getByRole('tab', { name: 'Rules' }));
    await user.press(screen.getByRole('button', { name: 'Change the approval limit' }));
    await user.paste(screen.getByLabelText('New limit (USD)'), '80');

    await user.press(screen.getByRole('button', { name: 'Propose to Sam' }));

    expect(screen.getByText('$50.00')).toBeOnTheScreen();
    expect(screen.getByText('You proposed $80.00')).toBeOnTheScreen();
  });

  it("changes once the user confirms the partner's proposal", async () => {
    const rules = buildRules({ pendingChanges: [buildRuleChange()] });
    const { serverData, user } = await renderApp({ rules });
    await user.press(screen.getByRole('tab', { name: 'Rules' }));
    await user.press(screen.getByRole('button', { name: 'Sam proposes $80.00, Review' }));
    serverData.rules = { ...rules, approvalLimitMinor: 8000 };

    await user.press(screen.getByRole('button', { name: 'Confirm' }));
    await user.press(screen.getByRole('button', { name: 'Done' }));

    expect(screen.getByRole('heading', { name: 'Shared Rules' })).toBeOnTheScreen();
    expect(screen.getByText('$80.00')).toBeOnTheScreen();
  });
});
