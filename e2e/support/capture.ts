import { expect, test, type Locator } from '@playwright/test';
import path from 'node:path';
import { findAccessibilityViolations } from './accessibility';
import type { Phone } from './Phone';
import { REGULAR_SCREEN, SMALL_SCREEN } from './screenSizes';
import { waitForStableLayout } from './waitForStableLayout';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

// Both lists end with the default, so that a scene continues as it started.
const COLOR_SCHEMES = ['dark', 'light'] as const;
const SCREEN_SIZES = [SMALL_SCREEN, REGULAR_SCREEN];

async function writeScreenshots({ page }: Phone, name: string): Promise<void> {
  const areaName = path.parse(test.info().file).name;
  for (const screenSize of SCREEN_SIZES) {
    await page.setViewportSize(screenSize);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForStableLayout(page);
      const fileName = `${name}-${colorScheme}-${screenSize.width}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, areaName, fileName) });
    }
  }
}

async function checkAccessibility({ page }: Phone, name: string): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    expect.soft(await findAccessibilityViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
}

/**
 * Waits for `content`, a text or an element that identifies the state. Then writes pictures of the
 * screen under `npm run screenshots`, or runs axe on it under `npm test`.
 */
export async function captureScreen(
  phone: Phone,
  name: string,
  content: string | RegExp | Locator,
): Promise<void> {
  const isText = typeof content === 'string' || content instanceof RegExp;
  await expect((isText ? phone.getByText(content) : content).first()).toBeVisible();
  if (test.info().project.name === 'screenshots') {
    await writeScreenshots(phone, name);
  } else {
    await checkAccessibility(phone, name);
  }
}
