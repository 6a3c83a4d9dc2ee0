import { expect, test, type Page } from '@playwright/test';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name });
}

test('approves a purchase that the chosen outcome left pending', async ({ page }) => {
  await page.goto('/unlock?sessions=0&panel=1');
  await getButton(page, 'Developer panel').click();
  await page.getByRole('radio', { name: 'Pending' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await getButton(page, 'Buy for').click();
  await page.getByText('Waiting for approval').waitFor();

  await getButton(page, 'Developer panel').click();
  await getButton(page, 'Approve purchase').click();

  await expect(page.getByText('Premium is unlocked')).toBeVisible();
});

test('loads sample data into a fresh install', async ({ page }) => {
  await page.goto('/?panel=1');
  await page.waitForURL(/welcome/);

  await getButton(page, 'Developer panel').click();
  await getButton(page, 'Load sample data').click();

  await expect(getButton(page, 'Profiles. Active: Sample data')).toBeVisible();
});

test('hides the panel during a session', async ({ page }) => {
  await page.goto('/?sessions=3&panel=1');
  await getButton(page, 'Developer panel').waitFor();

  await getButton(page, 'Start').click();

  await expect(getButton(page, 'Developer panel')).toBeHidden();
});
