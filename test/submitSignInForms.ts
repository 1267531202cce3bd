import { screen, type userEvent } from '@testing-library/react-native';

/** Signs in from the email screen of the rendered app. */
export async function submitSignInForms(user: ReturnType<typeof userEvent.setup>): Promise<void> {
  await user.paste(screen.getByLabelText('Email'), 'alex@example.com');
  await user.press(screen.getByRole('button', { name: 'Send code' }));
  await user.paste(await screen.findByLabelText('Sign-in code'), '012345');
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
}
