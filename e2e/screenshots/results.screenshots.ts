import { test, type Page } from '@playwright/test';

import { LOW_SCORE_LIMIT } from '@/domain/adaptation';

import { captureScreen } from './captureScreen';
import { openWithPausedClock, pressButton } from './sessionActions';
import { installTrialRecorder, playSession, waitForCountdown } from '../playSession';

const CLASSIC_URL = '/?sessions=0&seed=3';
const TEN_STREAM_MODE_ID = 'position-image-audio-audio2.x4';
const PLAY_OPTIONS = { isClockPaused: true, input: 'keyboard' } as const;

async function finishWithoutResponses(page: Page) {
  const homeButton = page.getByRole('button', { name: 'Home' });
  await waitForCountdown(page);
  while (!(await homeButton.isVisible())) await page.clock.runFor(20_000);
}

async function captureResults(page: Page, name: string) {
  await page.clock.resume();
  await page.getByRole('button', { name: 'Home' }).waitFor();
  await captureScreen(page, `results-${name}`);
}

test.beforeEach(({ page }) => installTrialRecorder(page));

test('level up', async ({ page }) => {
  await openWithPausedClock(page, CLASSIC_URL, 'Start');
  await playSession(page, { ...PLAY_OPTIONS, accuracy: { audio: 0.9 } });
  await captureResults(page, 'level-up');
});

test('same level with ten streams', async ({ page }) => {
  const url = `/session?premium=1&seed=3&n=2&mode=${TEN_STREAM_MODE_ID}`;
  await openWithPausedClock(page, url, 'Begin');
  const accuracy = { position2: 0.7, image4: 0.9, audio2: 0.8 };
  await playSession(page, { ...PLAY_OPTIONS, modeId: TEN_STREAM_MODE_ID, accuracy });
  await captureResults(page, 'ten-streams');
});

test('level down', async ({ page }) => {
  await openWithPausedClock(page, CLASSIC_URL, 'Start');
  await finishWithoutResponses(page);
  for (let sessionCount = 1; sessionCount < LOW_SCORE_LIMIT; sessionCount += 1) {
    await page
      .getByRole('button', { name: 'Again' })
      .and(page.locator('[aria-busy=false]'))
      .waitFor();
    await pressButton(page, 'Again');
    await finishWithoutResponses(page);
  }
  await captureResults(page, 'level-down');
});

test('failed save', async ({ page }) => {
  await openWithPausedClock(page, `${CLASSIC_URL}&failSql=INTO trials`, 'Start');
  await finishWithoutResponses(page);
  await captureResults(page, 'save-failed');
});
