import { expect, test } from '@playwright/test';

test('keeps the focused field and Save in view when the viewport shrinks', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/mode-settings?sessions=0');
  const field = page.getByRole('textbox', { name: 'Time per trial' });
  await field.click();

  // The height that a number pad leaves.
  await page.setViewportSize({ width: 320, height: 308 });

  await expect(field).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeInViewport({
    ratio: 1,
  });
});
