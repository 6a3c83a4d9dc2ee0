import { test } from '@playwright/test';

import { captureScreen } from './captureScreen';

const HOME_URLS = {
  'home-empty': '/?sessions=0',
  home: '/?sessions=200',
  'home-longest-mode': '/?premium=1&sessions=40&mode=position-color-audio-audio2.crab.x4&n=12',
  'home-loading': '/?sessions=0&stallSql=FROM sessions',
  'home-error': '/?sessions=0&failSql=FROM sessions',
};

for (const [name, url] of Object.entries(HOME_URLS)) {
  test(name, async ({ page }) => {
    await page.goto(url);
    await page.getByRole('button', { name: 'Start' }).waitFor();
    await captureScreen(page, name);
  });
}

test('not found', async ({ page }) => {
  await page.goto('/unknown?sessions=0');
  await page.getByText('Nothing here').waitFor();
  await captureScreen(page, 'not-found');
});

test('database error', async ({ page }) => {
  await page.goto('/?failSql=user_version');
  await page.getByText('Couldn’t open your data').waitFor();
  await captureScreen(page, 'database-error');
});

test('toast', async ({ page }) => {
  await page.goto('/?failSql=INTO profiles');
  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'toast');
});
