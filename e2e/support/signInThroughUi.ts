import { expect } from '@playwright/test';
import type { DevelopmentServer } from '../../dev/server/DevelopmentServer';
import type { Phone } from './Phone';

/** Starts on the Welcome screen. */
export async function signInThroughUi(
  phone: Phone,
  server: DevelopmentServer,
  email: string,
): Promise<void> {
  await phone.pressButton('Continue with email');
  await phone.fillField('Email', email);
  await phone.pressButton('Send code');
  await expect(phone.getByText('Check your email')).toBeVisible();
  await phone.fillField('Sign-in code', await server.getSignInCode(email));
  await phone.pressButton('Sign in');
}
