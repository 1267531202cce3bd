import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../test/clock';
import { buildAgreement, buildRuleChangeOfKind, buildRules } from '../../../test/factories/rules';
import { renderScreen } from '../../../test/renderScreen';
import type { Rules } from '../../types/api.generated';
import { RulesScreen } from './RulesScreen';

beforeEach(startFakeClock);

const EMPTY_TEXT = 'Write down what you’ve settled, so that you only discuss it once.';

function renderRules(overrides?: Partial<Rules>) {
  return renderScreen(RulesScreen, { rules: buildRules(overrides) });
}

it('invites the couple to write their first agreement', async () => {
  await renderRules();

  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

it('shows all 300 characters of an agreement', async () => {
  await renderRules({ agreements: [buildAgreement({ text: 'W'.repeat(300) })] });

  expect(screen.getByText('W'.repeat(300))).toBeOnTheScreen();
});

it.each([
  [null, 'Mar 10'],
  ['Sofa', 'From “Sofa” · Mar 10'],
])('shows the source request %s as %j', async (sourceRequestTitle, expected) => {
  await renderRules({ agreements: [buildAgreement({ sourceRequestTitle })] });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('opens the sheet for a new agreement', async () => {
  const { getCurrentRoute, user } = await renderRules();

  await user.press(screen.getByRole('button', { name: 'Add an agreement' }));

  expect(getCurrentRoute().name).toBe('AddAgreement');
});

it('opens the sheet that removes an agreement', async () => {
  const agreement = buildAgreement({ text: 'No loans.' });
  const { getCurrentRoute, user } = await renderRules({ agreements: [agreement] });

  await user.press(screen.getByRole('button', { name: 'Remove agreement: No loans.' }));

  expect(getCurrentRoute()).toEqual({ name: 'RemoveAgreement', params: { agreement } });
});

describe.each([
  ['sam', 'Review'],
  ['alex', 'Waiting for Sam'],
])('proposed by %s', (proposerId, status) => {
  it('shows a new agreement in place of the invitation', async () => {
    await renderRules({ pendingChanges: [buildRuleChangeOfKind('agreement_add', { proposerId })] });

    expect(
      screen.getByRole('button', { name: `Gifts stay a surprise., New · ${status}` }),
    ).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_TEXT)).not.toBeOnTheScreen();
  });

  it('shows a removal in place of the remove button', async () => {
    await renderRules({
      agreements: [buildAgreement()],
      pendingChanges: [buildRuleChangeOfKind('agreement_remove', { proposerId })],
    });

    expect(screen.getByText(`Remove · ${status}`)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Remove agreement/ })).not.toBeOnTheScreen();
  });
});
