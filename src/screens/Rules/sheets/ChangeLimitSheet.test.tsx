import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../../test/clock';
import type { EnvironmentOptions } from '../../../../test/environment';
import { buildCouple, buildMe } from '../../../../test/factories/accounts';
import { buildRuleChange, buildRules } from '../../../../test/factories/rules';
import { renderScreen } from '../../../../test/renderScreen';
import { ChangeLimitSheet } from './ChangeLimitSheet';

beforeEach(startFakeClock);

const getLimitField = () => screen.getByLabelText(/^New limit/);
const getSubmitButton = () => screen.getByRole('button', { name: 'Propose to Sam' });

async function renderWithLimit(limit = '80', options?: EnvironmentOptions) {
  const view = await renderScreen(ChangeLimitSheet, options);
  await view.user.paste(getLimitField(), limit);
  return view;
}

it('shows the current limit', async () => {
  await renderScreen(ChangeLimitSheet);

  expect(screen.getByText(/^It’s \$50\.00 now/)).toBeOnTheScreen();
});

it('says that a pending proposal will be replaced', async () => {
  const rules = buildRules({ pendingChanges: [buildRuleChange()] });

  await renderScreen(ChangeLimitSheet, { rules });

  expect(screen.getByText('This replaces the proposal that’s waiting.')).toBeOnTheScreen();
});

it.each([
  ['80.60', 'en-US', 'USD', 2, 8060],
  ['12,50', 'en-US', 'USD', 2, 1250],
  ['$1,249.90', 'en-US', 'USD', 2, 124990],
  ['999999.99', 'en-US', 'USD', 2, 99999999],
  ['0', 'en-US', 'USD', 2, 0],
  ['1.250', 'de-DE', 'EUR', 2, 125000],
  ['١٢٫٥٠', 'ar-EG', 'EGP', 2, 1250],
  ['500', 'ja-JP', 'JPY', 0, 500],
  ['1.234', 'en-US', 'KWD', 3, 1234],
])(
  'proposes %s in %s as minor units of %s',
  async (limit, languageTag, currency, currencyExponent, expected) => {
    const me = buildMe({ couple: buildCouple({ currency, currencyExponent }) });
    const { api, user } = await renderWithLimit(limit, { me, device: { languageTag } });

    await user.press(getSubmitButton());

    expect(api.getBodies('POST /rule-changes')).toEqual([
      { kind: 'limit', payload: { approvalLimitMinor: expected } },
    ]);
  },
);

it.each([
  ['', 'Enter an amount.'],
  ['-5', 'The amount can’t be negative.'],
  ['1e3', 'Enter the amount in USD as a number, like 12.50.'],
  ['1.250', 'Use at most 2 decimals.'],
  ['1000000.00', 'The amount can be at most $999,999.99.'],
])('refuses %j', async (limit, expected) => {
  const { api, user } = await renderWithLimit(limit);

  await user.press(getSubmitButton());

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(api.getCalls('POST /rule-changes')).toEqual([]);
});

it('closes once the proposal is sent', async () => {
  const { getCurrentRoute, user } = await renderWithLimit();

  await user.press(getSubmitButton());

  expect(getCurrentRoute().name).toBe('Previous');
});

it('confirms the proposal with a toast', async () => {
  const { user } = await renderWithLimit();

  await user.press(getSubmitButton());

  expect(screen.getByText('Sent to Sam to confirm.')).toBeOnTheScreen();
});

it('shows a busy button while the proposal is being sent', async () => {
  const { api, user } = await renderWithLimit();
  api.holdResponses('POST /rule-changes');

  await user.press(getSubmitButton());

  expect(getSubmitButton()).toBeBusy();
});

it('sends one proposal when the return key is pressed twice', async () => {
  const { api, user } = await renderWithLimit();
  api.holdResponses('POST /rule-changes');
  await user.type(getLimitField(), '', { submitEditing: true });

  await user.type(getLimitField(), '', { submitEditing: true });

  expect(api.getCalls('POST /rule-changes')).toHaveLength(1);
});

it('keeps the amount when the server refuses it', async () => {
  const { api, user } = await renderWithLimit('50');
  api.failRoute('POST /rule-changes', 'unchanged_value');

  await user.press(getSubmitButton());

  expect(screen.getByRole('alert')).toHaveTextContent('That’s already your rule.');
  expect(getLimitField()).toHaveDisplayValue('50');
});

it('asks before discarding a typed amount', async () => {
  const { user } = await renderWithLimit();

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Discard what you typed?');
});
