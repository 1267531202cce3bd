import type { Locator } from '@playwright/test';
import type { Phone } from './Phone';

/** Returns the code on the invite ticket, which has the form "K7M 4QX". */
export function getInviteCode(phone: Phone): Locator {
  return phone.getByText(/^[A-Z\d]{3} [A-Z\d]{3}$/);
}

/** Starts on Pairing, and returns the invite code as the ticket shows it. */
export async function createCouple(phone: Phone, displayName: string): Promise<string> {
  await phone.pressButton('Create couple');
  await phone.fillField('Your name', displayName);
  await phone.pressButton('Create couple');
  return getInviteCode(phone).innerText();
}

/** Starts on "Join your partner". */
export async function submitJoinForm(
  phone: Phone,
  code: string,
  displayName: string,
): Promise<void> {
  await phone.fillField('Invite code', code);
  await phone.fillField('Your name', displayName);
  await phone.pressButton('Join');
}
