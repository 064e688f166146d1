import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Longer than the slowest transition. */
const SETTLE_MS = 400;
/** Axe shares the page's thread, and is slow beside a video call on a busy computer. */
const AXE_TIMEOUT_MS = 60_000;

async function seriousViolations(page: Page) {
  // The page has no frames, and this mode spares axe a second page to merge them in.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
}

async function saveScreenshots(page: Page, pathStart: string) {
  const dark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  // Ending on the phone's own scheme.
  for (const colorScheme of dark ? (['light', 'dark'] as const) : (['dark', 'light'] as const)) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `${pathStart}-${colorScheme}.png` });
  }
}

export async function checkpoint(page: Page, name: string) {
  if (process.env.SHOTS_DIR) await saveScreenshots(page, join(process.env.SHOTS_DIR, name));
  // Polled, because text that is still fading in has too little contrast.
  await expect
    .poll(() => seriousViolations(page), {
      message: `accessibility of ${name}`,
      timeout: AXE_TIMEOUT_MS,
    })
    .toEqual([]);
}
