import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../test/clock';
import { buildUnpairedMe } from '../../../test/factories/accounts';
import { renderScreen } from '../../../test/renderScreen';
import { JoinCoupleScreen } from './JoinCoupleScreen';

beforeEach(startFakeClock);

const getCodeField = () => screen.getByLabelText('Invite code');
const getNameField = () => screen.getByLabelText('Your name');
const getSubmitButton = () => screen.getByRole('button', { name: 'Join' });

async function renderFilledForm({ code = 'K7M4QX', name = 'Alex' } = {}) {
  const view = await renderScreen(JoinCoupleScreen, { me: buildUnpairedMe() });
  await view.user.paste(getCodeField(), code);
  await view.user.paste(getNameField(), name);
  return view;
}

it.each(['k7m-4qx', 'Join me with the code K7M 4QX, or open twoyes://join/K7M4QX'])(
  'joins K7M4QX after pasting %j',
  async code => {
    const { api, user } = await renderFilledForm({ code });

    await user.press(getSubmitButton());

    expect(api.getBodies('POST /couples/join')).toEqual([{ code: 'K7M4QX', displayName: 'Alex' }]);
  },
);

it('ignores case and a hyphen in a typed code', async () => {
  const { user } = await renderFilledForm({ code: '' });

  await user.type(getCodeField(), 'k7m-4qx');

  expect(getCodeField()).toHaveDisplayValue('K7M4QX');
});

it('submits with the return key of the name field', async () => {
  const { api, user } = await renderFilledForm({ name: '' });

  await user.type(getNameField(), 'Alex', { submitEditing: true });

  expect(api.getCalls('POST /couples/join')).toHaveLength(1);
});

it.each([
  [{ code: 'K7M' }, 'Enter all 6 characters.'],
  [{ name: ' ' }, 'Enter the name your partner calls you.'],
])('refuses %j', async (values, expected) => {
  const { api, user } = await renderFilledForm(values);

  await user.press(getSubmitButton());

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(api.getCalls('POST /couples/join')).toEqual([]);
});

it('shows a busy button while joining', async () => {
  const { api, user } = await renderFilledForm();
  api.holdResponses('POST /couples/join');

  await user.press(getSubmitButton());

  expect(getSubmitButton()).toBeBusy();
});

it.each([
  ['couple_full', 'This couple is full.'],
  ['invalid_invite', 'That code is invalid or has expired. Check it with your partner.'],
  ['own_invite', 'That’s your own code. Send it to your partner, or enter theirs.'],
  ['already_paired', 'You’re already in a couple. Leave it in Settings first.'],
  ['rate_limited', 'Too many attempts. Please try again later.'],
  ['unreachable', 'We can’t reach Twoyes. Check your connection and try again.'],
] as const)('shows the failure %s', async (code, expected) => {
  const { api, user } = await renderFilledForm();
  api.failRoute('POST /couples/join', code);

  await user.press(getSubmitButton());

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

it('says that joining needs a connection', async () => {
  const { device, user } = await renderFilledForm();
  await device.setOnline(false);

  await user.press(getSubmitButton());

  expect(screen.getByRole('alert')).toHaveTextContent('You’re offline. This needs a connection.');
});

it('keeps both fields after a failure', async () => {
  const { api, user } = await renderFilledForm();
  api.failRoute('POST /couples/join', 'invalid_invite');

  await user.press(getSubmitButton());

  expect(getCodeField()).toHaveDisplayValue('K7M4QX');
  expect(getNameField()).toHaveDisplayValue('Alex');
});

it('removes the error once the code is corrected', async () => {
  const { api, user } = await renderFilledForm();
  api.failRoute('POST /couples/join', 'invalid_invite');
  await user.press(getSubmitButton());

  await user.type(getCodeField(), '{Backspace}Y');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
