import { test, type Page } from '@playwright/test';

import { captureScreen } from './captureScreen';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click();

const enableReminder = (page: Page) =>
  page.getByRole('switch', { name: 'Remind me to train' }).click();

for (const [name, premium] of Object.entries({ 'settings-free': 0, 'settings-premium': 1 })) {
  test(name, async ({ page }) => {
    await page.goto(`/settings?sessions=0&premium=${premium}`);
    await page.getByText('Daily goal').waitFor();
    await captureScreen(page, name);
    await page.getByText('For practice only.').scrollIntoViewIfNeeded();
    await captureScreen(page, `${name}-end`);
  });
}

test('reminders', async ({ page }) => {
  await page.goto('/settings/reminders?sessions=0');
  await page.getByText('Tap to change').waitFor();
  await captureScreen(page, 'reminders-off');
  await enableReminder(page);
  for (const name of ['Saturday', 'Sunday']) await page.getByRole('checkbox', { name }).click();
  await captureScreen(page, 'reminders-on');
  await pressButton(page, /^Reminder time/);
  await captureScreen(page, 'reminders-time');
});

test('reminders denied', async ({ page }) => {
  await page.goto('/settings/reminders?sessions=0&notifications=denied');
  await enableReminder(page);
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await captureScreen(page, 'reminders-denied');
});

test('about', async ({ page }) => {
  await page.goto('/settings/about?sessions=0');
  await page.getByText(/^Version/).waitFor();
  await captureScreen(page, 'about');
  await pressButton(page, /^Voice by/);
  await captureScreen(page, 'about-credit');
});
