import { test, type Page } from '@playwright/test';

import { captureScreen } from './captureScreen';

const DAY_MS = 86_400_000;

async function openProgress(page: Page, parameters: string) {
  await page.goto(`/progress?${parameters}`);
  await page.getByText('Longest streak').waitFor({ timeout: 150_000 });
}

async function captureCalendar(page: Page, name: string) {
  await page.getByText('10+').scrollIntoViewIfNeeded();
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, name);
}

test('progress', async ({ page }) => {
  await openProgress(page, 'sessions=200&premium=1');
  await captureScreen(page, 'progress');
  await page.getByRole('radio', { name: '7 days' }).click();
  await page.getByRole('slider', { name: /best level/ }).tap();
  await captureScreen(page, 'progress-week-touched');
  await page.getByRole('button', { name: /^Mode/ }).click();
  await captureScreen(page, 'progress-modes');
  await page.getByRole('radio', { name: /^Quad/ }).click();
  await captureCalendar(page, 'progress-calendar');
});

test('progress over years', async ({ page }) => {
  await openProgress(page, 'sessions=20000');
  await page.getByRole('radio', { name: '365 days' }).click();
  await captureScreen(page, 'progress-year');
  await page.getByRole('radio', { name: 'All' }).click();
  await captureScreen(page, 'progress-all');
  await page.getByRole('button', { name: 'Earlier weeks' }).click();
  await captureCalendar(page, 'progress-calendar-earlier');
});

test('progress with long gaps', async ({ page }) => {
  await openProgress(page, 'sessions=1400&premium=1&history=all&mode=position-color-image-audio');
  await page.getByRole('radio', { name: 'All' }).click();
  await captureScreen(page, 'progress-gaps');
});

test('progress of one day', async ({ page }) => {
  await openProgress(page, 'sessions=2');
  await captureScreen(page, 'progress-one-day');
});

test('progress of one session', async ({ page }) => {
  await openProgress(page, 'sessions=1');
  await captureScreen(page, 'progress-hint');
});

test('progress of an unplayed mode', async ({ page }) => {
  await openProgress(page, 'sessions=40&premium=1&mode=position-color-audio-audio2.crab.x4');
  await captureScreen(page, 'progress-unplayed-mode');
});

test('progress of an empty range', async ({ page }) => {
  await openProgress(page, 'sessions=40');
  await page.clock.install({ time: Date.now() + 45 * DAY_MS });
  await openProgress(page, 'sessions=40');
  await captureScreen(page, 'progress-empty-range');
});

test('progress without sessions', async ({ page }) => {
  await page.goto('/progress?sessions=0');
  await page.getByText('Your progress starts here').waitFor();
  await captureScreen(page, 'progress-empty');
});

test('progress that fails to load', async ({ page }) => {
  await page.goto('/progress?sessions=2&failSql=sum(false_alarms)');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'progress-error');
});
