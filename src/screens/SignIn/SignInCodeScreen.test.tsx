import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../test/clock';
import { advanceTime } from '../../../test/environment';
import { renderScreen } from '../../../test/renderScreen';
import { SignInCodeScreen } from './SignInCodeScreen';

beforeEach(startFakeClock);

const getCodeField = () => screen.getByLabelText('Sign-in code');
const getSubmitButton = () => screen.getByRole('button', { name: 'Sign in' });
const getResendButton = () => screen.getByRole('button', { name: 'Send a new code' });

async function renderWithCode(code = '012345') {
  const view = await renderScreen(SignInCodeScreen, {
    isSignedIn: false,
    params: { email: 'alex@example.com' },
  });
  await view.user.paste(getCodeField(), code);
  return view;
}

it('names the address that received the code', async () => {
  await renderWithCode('');

  expect(
    screen.getByText('We sent a 6-digit code to alex@example.com. It works for 10 minutes.'),
  ).toBeOnTheScreen();
});

it('verifies a pasted code without its space', async () => {
  const { api, user } = await renderWithCode('012 345');

  await user.press(getSubmitButton());

  expect(api.getBodies('POST /auth/verify')).toEqual([
    { email: 'alex@example.com', code: '012345' },
  ]);
});

it('ignores a seventh digit', async () => {
  const { user } = await renderWithCode();

  await user.type(getCodeField(), '6');

  expect(getCodeField()).toHaveDisplayValue('012345');
});

it('refuses an incomplete code without using an attempt', async () => {
  const { api, user } = await renderWithCode('012');

  await user.press(getSubmitButton());

  expect(screen.getByRole('alert')).toHaveTextContent('Enter all 6 digits.');
  expect(api.getCalls('POST /auth/verify')).toEqual([]);
});

it('shows a busy button while the code is being verified', async () => {
  const { api, user } = await renderWithCode();
  api.holdResponses('POST /auth/verify');

  await user.press(getSubmitButton());

  expect(getSubmitButton()).toBeBusy();
});

it('uses one attempt when the return key is pressed twice', async () => {
  const { api, user } = await renderWithCode();
  api.holdResponses('POST /auth/verify');
  await user.type(getCodeField(), '', { submitEditing: true });

  await user.type(getCodeField(), '', { submitEditing: true });

  expect(api.getCalls('POST /auth/verify')).toHaveLength(1);
});

describe('after a wrong code', () => {
  async function renderWrongCode() {
    const view = await renderWithCode('012999');
    view.api.failRoute('POST /auth/verify', 'invalid_code');
    await view.user.press(getSubmitButton());
    return view;
  }

  it('shows the error beside the typed code', async () => {
    await renderWrongCode();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'That code is wrong or has expired. Check it, or ask for a new one.',
    );
    expect(getCodeField()).toHaveDisplayValue('012999');
  });

  it('uses no attempt while three digits are corrected', async () => {
    const { api, user } = await renderWrongCode();

    await user.type(getCodeField(), '{Backspace}{Backspace}{Backspace}345');

    expect(getCodeField()).toHaveDisplayValue('012345');
    expect(api.getCalls('POST /auth/verify')).toHaveLength(1);
  });

  it('removes the error when the code is edited', async () => {
    const { user } = await renderWrongCode();

    await user.type(getCodeField(), '{Backspace}');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('replaces it with a whole code that the keyboard appends', async () => {
    const { user } = await renderWrongCode();

    await user.paste(getCodeField(), '012999678 901');

    expect(getCodeField()).toHaveDisplayValue('678901');
  });
});

describe('a new code', () => {
  it('is not offered until the countdown ends', async () => {
    await renderWithCode();

    await advanceTime(25_000);

    expect(screen.getByText('Send a new code in 0:05')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).not.toBeOnTheScreen();
  });

  async function renderAfterCountdown() {
    const view = await renderWithCode();
    await advanceTime(30_000);
    return view;
  }

  it('is sent to the same address', async () => {
    const { api, user } = await renderAfterCountdown();

    await user.press(getResendButton());

    expect(api.getBodies('POST /auth/code')).toEqual([{ email: 'alex@example.com' }]);
  });

  it('is confirmed by a toast', async () => {
    const { user } = await renderAfterCountdown();

    await user.press(getResendButton());

    expect(screen.getByText('We sent a new code.')).toBeOnTheScreen();
  });

  it('empties the field', async () => {
    const { user } = await renderAfterCountdown();

    await user.press(getResendButton());

    expect(getCodeField()).toHaveDisplayValue('');
  });

  it('restarts the countdown', async () => {
    const { user } = await renderAfterCountdown();

    await user.press(getResendButton());

    expect(screen.getByText('Send a new code in 0:30')).toBeOnTheScreen();
  });

  it('shows why it was not sent', async () => {
    const { api, user } = await renderAfterCountdown();
    api.failRoute('POST /auth/code', 'rate_limited', { 'retry-after': '7200' });

    await user.press(getResendButton());

    expect(screen.getByRole('alert')).toHaveTextContent('Too many attempts. Try again in 2 hours.');
  });
});
