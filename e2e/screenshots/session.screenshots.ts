import { test, type Page } from '@playwright/test';

import { COUNTDOWN_STEP_MS, MAX_PAUSE_MS } from '@/domain/sessionMachine';

import { muteVolume } from '../settingsActions';
import { captureScreen } from './captureScreen';
import { openWithPausedClock, pressButton } from './sessionActions';

const LAYOUT_QUERIES = {
  sound: 'mode=audio',
  three: 'mode=preset.image-pairs&grid=5',
  five: 'mode=position-color-image-audio-audio2&grid=4',
  ten: 'mode=position-image-audio-audio2.crab.x4&grid=5',
  'cross-modal': 'mode=position-color-crossmodal',
  arithmetic: 'mode=preset.arithmetic',
  'arithmetic-buttons': 'mode=position-color-arithmetic.crab&grid=5',
};

async function advanceToTrial(page: Page, trialIndex: number) {
  const tile = page.getByRole('img', { name: /^Tile/ }).first();
  for (let index = 0; index <= trialIndex; index += 1) {
    while (await tile.isVisible()) await page.clock.runFor(COUNTDOWN_STEP_MS / 2);
    while (!(await tile.isVisible())) await page.clock.runFor(COUNTDOWN_STEP_MS / 2 - 1);
  }
}

test('classic session', async ({ page }) => {
  await openWithPausedClock(page, '/?sessions=0&seed=4', 'Start');
  await page.clock.runFor(COUNTDOWN_STEP_MS / 2);
  await captureScreen(page, 'session-countdown');
  await advanceToTrial(page, 2);
  await page.keyboard.press('a');
  await page.keyboard.press('l');
  await captureScreen(page, 'session-classic');
  await pressButton(page, 'Pause');
  await captureScreen(page, 'session-paused');
  await page.clock.fastForward(MAX_PAUSE_MS + 1000);
  await page.getByText('Session discarded').waitFor();
  await page.clock.resume();
  await captureScreen(page, 'home-discard-notice');
});

for (const [name, query] of Object.entries(LAYOUT_QUERIES)) {
  test(`${name} layout`, async ({ page }) => {
    await openWithPausedClock(page, `/session?premium=1&seed=1&n=2&${query}`, 'Begin');
    await advanceToTrial(page, 3);
    if (name.startsWith('arithmetic')) await page.keyboard.type('-12');
    await captureScreen(page, `session-${name}`);
  });
}

test('mode explanation', async ({ page }) => {
  await page.goto(`/session?premium=1&${LAYOUT_QUERIES.ten}`);
  await page.getByRole('button', { name: 'Begin' }).waitFor();
  await captureScreen(page, 'session-explanation');
});

test('sound failure', async ({ page }) => {
  await page.route('**/*.wav', (route) => route.abort());
  await page.goto('/session?sessions=0');
  await page.getByRole('button', { name: 'Resume' }).waitFor();
  await captureScreen(page, 'session-sound-failure');
});

test('volume offer', async ({ page }) => {
  await page.goto('/settings?sessions=0');
  await muteVolume(page);
  await pressButton(page, 'Close');
  await pressButton(page, 'Start');
  await captureScreen(page, 'session-volume-offer');
});

test('welcome', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Show me how' }).waitFor();
  await captureScreen(page, 'welcome');
  await pressButton(page, 'Show me how');
  await captureScreen(page, 'tutorial-intro');
});

test('tutorial step', async ({ page }) => {
  await openWithPausedClock(page, '/tutorial', 'Try it');
  await advanceToTrial(page, 2);
  await pressButton(page, 'Position');
  await captureScreen(page, 'tutorial-hit');
  await advanceToTrial(page, 3);
  await captureScreen(page, 'tutorial-miss');
  await page.clock.runFor(15_000);
  await captureScreen(page, 'tutorial-summary');
});
