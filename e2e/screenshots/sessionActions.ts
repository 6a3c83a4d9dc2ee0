import type { Page } from '@playwright/test';

import { waitForCountdown } from '../playSession';

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** A stimulus is too short for a screenshot, so the test steps the page's clock. */
export async function openWithPausedClock(page: Page, url: string, buttonName: string) {
  await page.clock.install();
  await page.goto(url);
  await page.getByRole('button', { name: buttonName }).waitFor();
  await page.clock.pauseAt(Date.now() + 10_000);
  await pressButton(page, buttonName);
  // Stepping the clock earlier would expire the timeout for loading the clips.
  await waitForCountdown(page);
}
