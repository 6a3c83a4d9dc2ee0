import type { Page } from '@playwright/test';

/** For a state that only the panel can set up. */
export async function hideDevPanel(page: Page) {
  await page.addStyleTag({ content: '[aria-label="Developer panel"] { display: none }' });
}
