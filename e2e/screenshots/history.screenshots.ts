import { test, type Page } from '@playwright/test';

import { getSessionRows, swipeRowOpen } from '../historyActions';
import { captureScreen } from './captureScreen';

const EVERY_MODE_URL = '/history?premium=1&history=all&sessions=113';

const DETAIL_MODE_NAMES = {
  arithmetic: 'Position + Arithmetic',
  'image-pairs': 'Image pairs',
  crossmodal: 'Cross-modal · Crab',
  'ten-streams': 'Position + Color + 2 Sounds · Crab · 4 objects',
};

async function filterByMode(page: Page, modeName: string) {
  await page.getByRole('button', { name: /^Mode:/ }).click();
  await page.getByRole('radio', { name: `${modeName}, 1 session`, exact: true }).click();
}

async function scrollToLog(page: Page) {
  await page
    .getByRole('radio', { name: 'All trials' })
    .evaluate((element) => element.parentElement?.scrollIntoView());
}

test('history', async ({ page }) => {
  await page.goto('/history?premium=1&sessions=200');
  await getSessionRows(page).first().waitFor();
  await swipeRowOpen(page, 1);
  await captureScreen(page, 'history');
  await page.getByRole('button', { name: /^Mode:/ }).click();
  await captureScreen(page, 'history-mode-filter');
});

test('history without sessions', async ({ page }) => {
  await page.goto('/history?sessions=0');
  await page.getByText('No sessions yet').waitFor();
  await captureScreen(page, 'history-empty');
});

test('history with long names, then without a match', async ({ page }) => {
  await page.goto(EVERY_MODE_URL);
  await getSessionRows(page).first().waitFor();
  await captureScreen(page, 'history-long-names');
  await filterByMode(page, DETAIL_MODE_NAMES['ten-streams']);
  await getSessionRows(page).first().click();
  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('button', { name: 'Delete session' }).click();
  await page.getByText('No sessions match').waitFor();
  await captureScreen(page, 'history-no-match');
});

test('classic detail', async ({ page }) => {
  await page.goto('/history?sessions=200');
  await getSessionRows(page).nth(1).click();
  await captureScreen(page, 'detail');
  await scrollToLog(page);
  await captureScreen(page, 'detail-log');
  await page.getByRole('radio', { name: /^Mistakes/ }).click();
  await captureScreen(page, 'detail-mistakes');
  await page.getByRole('button', { name: 'What the numbers mean' }).click();
  await captureScreen(page, 'detail-terms');
});

test('detail without mistakes', async ({ page }) => {
  await page.goto('/history?sessions=200');
  await page
    .getByRole('button', { name: /, 100%/ })
    .first()
    .click();
  await page.getByRole('radio', { name: /^Mistakes/ }).click();
  await scrollToLog(page);
  await captureScreen(page, 'detail-no-mistakes');
});

for (const [name, modeName] of Object.entries(DETAIL_MODE_NAMES)) {
  test(`${name} detail`, async ({ page }) => {
    await page.goto(EVERY_MODE_URL);
    await filterByMode(page, modeName);
    await getSessionRows(page).first().click();
    await captureScreen(page, `detail-${name}`);
    await scrollToLog(page);
    await captureScreen(page, `detail-${name}-log`);
    await page.getByRole('radio', { name: /^Mistakes/ }).click();
    await captureScreen(page, `detail-${name}-mistakes`);
  });
}

test('detail not found', async ({ page }) => {
  await page.goto('/history/unknown?sessions=0');
  await page.getByText('Session not found').waitFor();
  await captureScreen(page, 'detail-not-found');
});
