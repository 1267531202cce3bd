import { expect, type Locator } from '@playwright/test';
import type { Phone } from './Phone';
import { REGULAR_SCREEN } from './screenSizes';

export async function openTab(phone: Phone, name: 'Home' | 'History' | 'Rules'): Promise<void> {
  // The label of the Home tab can end with a count.
  await phone.getByRole('tab', { name, exact: false }).click();
}

export function getHeading(phone: Phone, name: string): Locator {
  return phone.getByRole('heading', { name });
}

/** Scrolls the list at the centre of the screen. A virtualized list mounts `row` only when near. */
export async function scrollToRow(phone: Phone, row: Locator): Promise<void> {
  await phone.page.mouse.move(REGULAR_SCREEN.width / 2, REGULAR_SCREEN.height / 2);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 600);
    expect(await row.isVisible()).toBe(true);
  }).toPass({ intervals: [100], timeout: 20_000 });
}
