import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { waitForStableLayout } from './waitForStableLayout';

// These rules concern the Tab key of a desktop browser, which a phone does not have.
const DESKTOP_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

/** Returns a description of each serious or critical violation that axe finds. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await waitForStableLayout(page);
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page for each scan, which only cross-origin frames need.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(DESKTOP_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
}
