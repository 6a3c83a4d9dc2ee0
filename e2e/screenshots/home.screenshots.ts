import { test } from '@playwright/test';

import { captureScreen } from './captureScreen';

const HOME_URLS = {
  'home-empty': '/?sessions=0',
  home: '/?sessions=200',
  'home-longest-mode': '/?premium=1&sessions=40&mode=position-color-audio-audio2.crab.x4&n=12',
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
