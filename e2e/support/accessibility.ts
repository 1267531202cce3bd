import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { waitForStableLayout } from './waitForStableLayout';

/** Returns a description of each serious or critical violation that axe finds. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await waitForStableLayout(page);
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page for each scan, which only cross-origin frames need.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
}
