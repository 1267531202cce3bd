import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { startFakeClock } from '../../../test/clock';
import { renderScreen } from '../../../test/renderScreen';
import { SignInEmailScreen } from './SignInEmailScreen';

beforeEach(startFakeClock);

const getEmailField = () => screen.getByLabelText('Email');
const getSubmitButton = () => screen.getByRole('button', { name: 'Send code' });

async function renderWithEmail(email = 'alex@example.com') {
  const view = await renderScreen(SignInEmailScreen, { isSignedIn: false });
  await view.user.paste(getEmailField(), email);
  return view;
}

it('requests a code for the trimmed, lower-case address', async () => {
  const { api, user } = await renderWithEmail('A@Example.com ');

  await user.press(getSubmitButton());

  expect(api.getBodies('POST /auth/code')).toEqual([{ email: 'a@example.com' }]);
});

it('opens the code screen once the code is sent', async () => {
  const { getCurrentRoute, user } = await renderWithEmail();

  await user.press(getSubmitButton());

  expect(getCurrentRoute()).toEqual({ name: 'SignInCode', params: { email: 'alex@example.com' } });
});

it('dismisses the keyboard before the code screen opens', async () => {
  const { api, user } = await renderWithEmail();
  api.holdResponses('POST /auth/code');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await user.press(getSubmitButton());

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('submits with the return key', async () => {
  const { api, user } = await renderWithEmail();

  await user.type(getEmailField(), '', { submitEditing: true });

  expect(api.getCalls('POST /auth/code')).toHaveLength(1);
});

it.each(['', 'alex', 'alex@example', 'alex smith@example.com'])('refuses %j', async email => {
  const { api, user } = await renderWithEmail(email);

  await user.press(getSubmitButton());

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter an email address, like name@example.com.',
  );
  expect(api.getCalls('POST /auth/code')).toEqual([]);
});

it('shows a busy button while the code is being sent', async () => {
  const { api, user } = await renderWithEmail();
  api.holdResponses('POST /auth/code');

  await user.press(getSubmitButton());

  expect(getSubmitButton()).toBeBusy();
});

it('ignores the return key while the code is being sent', async () => {
  const { api, user } = await renderWithEmail();
  api.holdResponses('POST /auth/code');
  await user.press(getSubmitButton());

  await user.type(getEmailField(), '', { submitEditing: true });

  expect(api.getCalls('POST /auth/code')).toHaveLength(1);
});

it.each([
  ['unreachable', 'We can’t reach Twoyes. Check your connection and try again.'],
  ['validation_failed', 'Enter an email address, like name@example.com.'],
  ['service_unavailable', 'Twoyes is unavailable right now. Please try again in a moment.'],
] as const)('shows the failure %s beside the typed address', async (code, expected) => {
  const { api, user } = await renderWithEmail();
  api.failRoute('POST /auth/code', code);

  await user.press(getSubmitButton());

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(getEmailField()).toHaveDisplayValue('alex@example.com');
});

it('says how long to wait after too many codes', async () => {
  const { api, user } = await renderWithEmail();
  api.failRoute('POST /auth/code', 'rate_limited', { 'retry-after': '600' });

  await user.press(getSubmitButton());

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Too many attempts. Try again in 10 minutes.',
  );
});

it('says that signing in needs a connection', async () => {
  const { device, user } = await renderWithEmail();
  await device.setOnline(false);

  await user.press(getSubmitButton());

  expect(screen.getByRole('alert')).toHaveTextContent('You’re offline. This needs a connection.');
});

it('sends the unchanged address again after a failure', async () => {
  const { api, getCurrentRoute, user } = await renderWithEmail();
  api.failRoute('POST /auth/code', 'unreachable');
  await user.press(getSubmitButton());
  api.restoreRoute('POST /auth/code');

  await user.press(getSubmitButton());

  expect(getCurrentRoute().name).toBe('SignInCode');
});
