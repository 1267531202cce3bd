import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { startFakeClock } from '../../../test/clock';
import { buildCategory, buildRules } from '../../../test/factories/rules';
import { fillRequestForm, getSubmitButton, renderNewRequest } from '../../../test/renderNewRequest';

const NEEDS_ANSWER = "Needs your partner's answer";

beforeEach(startFakeClock);

it('predicts no auto-approval before a category is chosen', async () => {
  const { user } = await renderNewRequest();

  await user.paste(screen.getByLabelText('Amount'), '30');

  expect(screen.getByText('Add an amount and a category to see how.')).toBeOnTheScreen();
});

it('predicts auto-approval for an amount equal to the limit', async () => {
  await renderNewRequest();

  await fillRequestForm({ amount: '50' });

  expect(screen.getByText('Will be auto-approved')).toBeOnTheScreen();
  expect(screen.getByText('It’s within your $50.00 limit.')).toBeOnTheScreen();
});

it('names the limit as soon as the amount exceeds it', async () => {
  const { user } = await renderNewRequest();

  await user.paste(screen.getByLabelText('Amount'), '50.01');

  expect(screen.getByText(NEEDS_ANSWER)).toBeOnTheScreen();
  expect(screen.getByText('It’s over your $50.00 limit.')).toBeOnTheScreen();
});

it('names an always-ask category', async () => {
  await renderNewRequest({
    rules: buildRules({ categories: [buildCategory({ alwaysAsk: true })] }),
  });

  await fillRequestForm({ amount: '20', category: 'Garden' });

  expect(screen.getByText(NEEDS_ANSWER)).toBeOnTheScreen();
  expect(screen.getByText('Garden is an always-ask category.')).toBeOnTheScreen();
});

it('names the choice to ask anyway', async () => {
  const { user } = await renderNewRequest();
  await fillRequestForm({ amount: '10' });

  await user.press(screen.getByRole('switch', { name: 'Ask my partner anyway' }));

  expect(screen.getByText(NEEDS_ANSWER)).toBeOnTheScreen();
  expect(screen.getByText('You chose to ask anyway.')).toBeOnTheScreen();
});

it('says that a couple without a limit asks about everything', async () => {
  await renderNewRequest({ rules: buildRules({ approvalLimitMinor: 0 }) });

  expect(screen.getByText(NEEDS_ANSWER)).toBeOnTheScreen();
  expect(screen.getByText('You ask each other about everything.')).toBeOnTheScreen();
});

it('follows a limit that is confirmed while the form is open', async () => {
  const { device, serverData } = await renderNewRequest();
  await fillRequestForm({ amount: '70' });
  serverData.rules = buildRules({ approvalLimitMinor: 8000 });

  await device.receiveChange({ type: 'rule_change', id: 'rule-change-1' });

  expect(screen.getByText('It’s within your $80.00 limit.')).toBeOnTheScreen();
});

it.each([
  { amount: '30', expected: 'Let Sam know' },
  { amount: '89', expected: 'Ask Sam' },
])('labels the button "$expected" for an amount of $amount', async ({ amount, expected }) => {
  await renderNewRequest();

  await fillRequestForm({ amount });

  expect(getSubmitButton()).toHaveAccessibleName(expected);
});

it('announces the prediction to screen readers', async () => {
  await renderNewRequest();

  await fillRequestForm({ amount: '30' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Will be auto-approved. It’s within your $50.00 limit.',
  );
});
