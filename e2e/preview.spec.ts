import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { buildUniqueEmail } from './support/identities';

function getPhoneFrame(page: Page, deviceName: string) {
  return page.getByTitle(deviceName).contentFrame();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
});

test('the demo login opens the couple’s requests on both phones', async ({ page }) => {
  await page.getByRole('button', { name: 'Sign in as Alex and Sam' }).click();

  await expect(getPhoneFrame(page, 'Phone 1').getByText(/^Wireless headphones$/)).toBeVisible();
  await expect(getPhoneFrame(page, 'Phone 2').getByText(/^Wireless headphones$/)).toBeVisible();
});

test('the mail list shows the sign-in code that a phone requested', async ({ page }) => {
  const email = buildUniqueEmail('Robin');
  const phoneFrame = getPhoneFrame(page, 'Phone 1');
  await phoneFrame.getByRole('button', { name: 'Continue with email' }).click();
  await phoneFrame.getByRole('textbox', { name: 'Email' }).fill(email);

  await phoneFrame.getByRole('button', { name: 'Send code' }).click();

  const message = page.getByRole('listitem').filter({ hasText: email });
  await expect(message.getByRole('code')).toHaveText(/^\d{6}$/);
});

test('a narrow window shows only the selected phone', async ({ page }) => {
  await page.setViewportSize({ width: 800, height: 900 });

  await page.getByRole('button', { name: 'Phone 2' }).click();

  await expect(page.getByTitle('Phone 2')).toBeVisible();
  await expect(page.getByTitle('Phone 1')).toBeHidden();
});
