import { test, type Page } from '@playwright/test';

/** Longer than any entering animation. */
const SETTLE_MS = 900;

/** Writes `screenshots/<viewport>/<name>-light.png` and `-dark.png`. */
export async function captureScreen(page: Page, name: string) {
  const viewportName = test.info().project.name.replace('screenshots-', '');
  await page.waitForTimeout(SETTLE_MS);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(150);
    await page.screenshot({ path: `screenshots/${viewportName}/${name}-${colorScheme}.png` });
  }
}
