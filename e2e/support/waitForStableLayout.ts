import type { Page } from '@playwright/test';

// Longer than the CSS transition through which safe-area insets are measured.
const STABLE_FRAME_COUNT = 8;

/** Waits until fonts and images are loaded and the DOM has stopped changing. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async requiredFrameCount => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => {
      stableFrameCount = 0;
    });
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    await Promise.allSettled([
      document.fonts.ready,
      ...Array.from(document.images, image => image.decode()),
    ]);
    while (stableFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      stableFrameCount += 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}
