import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../../test/clock';
import { renderScreen } from '../../../../test/renderScreen';
import { AddAgreementSheet } from './AddAgreementSheet';

beforeEach(startFakeClock);

const getTextField = () => screen.getByLabelText('What do you agree on?');
const getSubmitButton = () => screen.getByRole('button', { name: 'Propose to Sam' });

async function renderWithText(text = 'No loans.') {
  const view = await renderScreen(AddAgreementSheet);
  await view.user.paste(getTextField(), text);
  return view;
}

it.each([
  ['trimmed text', ' No loans.\n', 'No loans.'],
  ['300 code points', '🎁'.repeat(300), '🎁'.repeat(300)],
])('proposes %s', async (_description, text, expected) => {
  const { api, user } = await renderWithText(text);

  await user.press(getSubmitButton());

  expect(api.getBodies('POST /rule-changes')).toEqual([
    { kind: 'agreement_add', payload: { text: expected } },
  ]);
});

it.each([
  ['blank text', ' \n', 'Write down your agreement.'],
  ['301 code points', '🎁'.repeat(301), 'Use at most 300 characters.'],
])('refuses %s', async (_description, text, expected) => {
  const { api, user } = await renderWithText(text);

  await user.press(getSubmitButton());

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(api.getCalls('POST /rule-changes')).toEqual([]);
});

it('keeps the text when there is no connection', async () => {
  const { device, user } = await renderWithText();
  await device.setOnline(false);

  await user.press(getSubmitButton());

  expect(screen.getByRole('alert')).toHaveTextContent('You’re offline. This needs a connection.');
  expect(getTextField()).toHaveDisplayValue('No loans.');
});

it('asks before discarding typed text', async () => {
  const { user } = await renderWithText();

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Discard what you typed?');
});

describe('opened from a closed request', () => {
  const params = { text: 'Big purchases wait for payday.', sourceRequestId: 'request-1' };

  it('is titled "Save as rule"', async () => {
    await renderScreen(AddAgreementSheet, { params });

    expect(screen.getByRole('heading', { name: 'Save as rule' })).toBeOnTheScreen();
  });

  it('proposes the suggested text with its source request', async () => {
    const { api, user } = await renderScreen(AddAgreementSheet, { params });

    await user.press(getSubmitButton());

    expect(api.getBodies('POST /rule-changes')).toEqual([
      {
        kind: 'agreement_add',
        payload: { text: 'Big purchases wait for payday.', sourceRequestId: 'request-1' },
      },
    ]);
  });
});
