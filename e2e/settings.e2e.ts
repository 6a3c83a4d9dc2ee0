import { expect, test } from '@playwright/test';

import { muteVolume } from './settingsActions';

test('keeps a dragged volume after a reload', async ({ page }) => {
  await page.goto('/settings?sessions=0');

  await muteVolume(page);
  // Home's query runs after the queued saves.
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByText('No sessions yet').waitFor();
  await page.goto('/settings');

  await expect(page.getByText('Muted')).toBeVisible();
});

test('opens Welcome after deleting all data', async ({ page }) => {
  await page.goto('/settings?sessions=50');
  page.once('dialog', (dialog) => dialog.accept());

  await page.getByRole('button', { name: 'Delete all data' }).click();

  await expect(page.getByText('All data deleted.')).toBeVisible();
  await expect(page).toHaveURL(/\/welcome/);
});
