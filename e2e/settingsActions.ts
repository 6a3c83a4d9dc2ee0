import type { Page } from '@playwright/test';

/** On Settings, drags the volume slider past its left end. */
export async function muteVolume(page: Page) {
  const slider = page.getByRole('slider', { name: 'Volume' });
  await slider.dragTo(page.getByText('Volume', { exact: true }));
  await page.getByText('Muted').waitFor();
}
