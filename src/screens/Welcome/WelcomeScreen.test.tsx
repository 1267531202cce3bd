import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../test/clock';
import { buildUnpairedMe } from '../../../test/factories/accounts';
import { renderApp } from '../../../test/renderApp';
import { submitSignInForms } from '../../../test/submitSignInForms';

beforeEach(startFakeClock);

function renderWelcome(initialUrl: string | null = null) {
  return renderApp({ isSignedIn: false, me: buildUnpairedMe(), device: { initialUrl } });
}

it('explains the app', async () => {
  await renderWelcome();

  expect(screen.getByText(/^Decide on purchases together, before anyone pays/)).toBeOnTheScreen();
});

it('hides the text of the illustration from screen readers', async () => {
  await renderWelcome();

  expect(screen.getByText('A new mattress?', { includeHiddenElements: true })).not.toBeVisible();
});

it.each(['Continue with email', 'I have an invite code'])('opens sign-in from "%s"', async name => {
  const { user } = await renderWelcome();

  await user.press(screen.getByRole('button', { name }));

  expect(screen.getByRole('heading', { name: 'What’s your email?' })).toBeOnTheScreen();
});

it('opens Join after sign-in for a user who has an invite code', async () => {
  const { user } = await renderWelcome();
  await user.press(screen.getByRole('button', { name: 'I have an invite code' }));

  await submitSignInForms(user);

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('');
});

it('keeps the code of an invite link that opened the app', async () => {
  const { user } = await renderWelcome('twoyes://join/K7M4QX');
  await user.press(screen.getByRole('button', { name: 'I have an invite code' }));

  await submitSignInForms(user);

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('K7M4QX');
});

it('opens Pairing for a user who goes back and continues without an invite code', async () => {
  const { user } = await renderWelcome();
  await user.press(screen.getByRole('button', { name: 'I have an invite code' }));
  await user.press(screen.getByRole('button', { name: 'Back' }));
  await user.press(screen.getByRole('button', { name: 'Continue with email' }));

  await submitSignInForms(user);

  expect(await screen.findByText('It takes two')).toBeOnTheScreen();
});
