import { screen } from '@testing-library/react-native';

import { getTimestamp, startFakeClock } from '../../../test/clock';
import { buildCouple, buildMe } from '../../../test/factories/accounts';
import { buildRuleChange, buildRules } from '../../../test/factories/rules';
import { renderScreen } from '../../../test/renderScreen';
import type { Rules } from '../../types/api.generated';
import { HomeScreen } from './HomeScreen';

function renderHome(coupleAgeDays: number, rules: Partial<Rules> = {}) {
  const couple = buildCouple({ createdAt: getTimestamp({ days: -coupleAgeDays }) });
  return renderScreen(HomeScreen, {
    me: buildMe({ couple }),
    rules: buildRules({ approvalLimitMinor: 0, ...rules }),
  });
}

beforeEach(startFakeClock);

it('leads a new couple without a limit to the limit sheet', async () => {
  const { user, getCurrentRoute } = await renderHome(29);

  await user.press(screen.getByRole('button', { name: /Agree on a limit/ }));

  expect(getCurrentRoute().name).toBe('ChangeLimit');
});

it.each([
  { reason: 'has a limit', ageDays: 0, rules: { approvalLimitMinor: 5000 } },
  { reason: 'has a proposed limit', ageDays: 0, rules: { pendingChanges: [buildRuleChange()] } },
  { reason: 'is 30 days old', ageDays: 30, rules: {} },
])('is hidden from a couple that $reason', async ({ ageDays, rules }) => {
  await renderHome(ageDays, rules);

  expect(screen.queryByText('Agree on a limit')).not.toBeOnTheScreen();
});
