import { expect, type Locator } from '@playwright/test';
import type { Phone } from './Phone';

interface RequestFormValues {
  amount?: string;
  title?: string;
  categoryName?: string;
}

/** Starts on New Request. */
export async function fillRequestForm(
  phone: Phone,
  { amount = '249', title = 'Armchair', categoryName = 'Home' }: RequestFormValues = {},
): Promise<void> {
  await phone.fillField('Amount', amount);
  await phone.fillField('What is it?', title);
  await phone.getByRole('radio', { name: categoryName }).click();
}

/** Starts on New Request, and ends on the request's Detail. */
export async function submitRequestForm(phone: Phone): Promise<void> {
  await phone.pressButton(/^(Ask \w+|Let \w+ know)$/);
  await expect(phone.getByRole('heading', { name: 'Timeline' })).toBeVisible();
}

/** Starts on Home, and ends on the request's Detail. */
export async function sendRequest(phone: Phone, values?: RequestFormValues): Promise<void> {
  await phone.pressButton('New Request');
  await fillRequestForm(phone, values);
  await submitRequestForm(phone);
}

/** Starts on Home with a connection, and ends on the request's Detail without one. */
export async function queueRequestOffline(phone: Phone, values?: RequestFormValues): Promise<void> {
  await phone.pressButton('New Request');
  await fillRequestForm(phone, values);
  await phone.goOffline();
  await submitRequestForm(phone);
}

/** Starts and ends on the request's Detail. */
export async function answerRequest(
  phone: Phone,
  answer: 'Yes' | 'No' | 'Yes with conditions',
  note = '',
): Promise<void> {
  await phone.pressButton(answer);
  await phone.getByRole('textbox').fill(note);
  await phone.pressButton('Confirm');
}

/** Returns the row or card of a request on Home or in History. */
export function getRequestRow(phone: Phone, title: string): Locator {
  return phone.getByRole('button', { name: `${title},`, exact: false });
}

/** Asserts that the list on screen has exactly the requests with `titles`, in that order. */
export async function expectRequestTitles(phone: Phone, titles: string[]): Promise<void> {
  const rows = phone.getByRole('button', { name: /, \$\d/ });
  await expect(rows).toHaveText(titles.map(title => new RegExp(title)));
}
