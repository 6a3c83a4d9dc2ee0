import { test, type Page } from '@playwright/test';

import { chooseFile, FIXTURE_BYTES } from '../backupActions';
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

/** The fixture's first session, with a response to every target and to nothing else. */
function buildPerfectBackup() {
  const file = JSON.parse(FIXTURE_BYTES.toString());
  const session = { ...file.sessions[0], overall: 1, levelChange: 1 };
  const { targets, responseMs } = session.trialLog;
  for (const score of session.perStream) {
    const { stream, hits, misses, falseAlarms, correctRejections } = score;
    responseMs[stream] = Array.from({ length: session.trials }, (_, trialIndex) =>
      targets[stream].includes(trialIndex) ? 600 : null,
    );
    Object.assign(score, {
      hits: hits + misses,
      misses: 0,
      falseAlarms: 0,
      correctRejections: correctRejections + falseAlarms,
      score: 1,
    });
  }
  return { id: session.id, bytes: Buffer.from(JSON.stringify({ ...file, sessions: [session] })) };
}

// Imported, since the list may not render a row of a perfect session in the sample data.
test('detail without mistakes', async ({ page }) => {
  const { id, bytes } = buildPerfectBackup();
  await page.goto('/settings/backup?premium=1&sessions=0');
  await chooseFile(page, bytes);
  await page.getByRole('button', { name: 'Merge', exact: true }).click();
  await page.getByText('Added 2 profiles').waitFor();
  await page.goto(`/history/${id}`);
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

test('history that is loading', async ({ page }) => {
  await page.goto('/history?sessions=2&stallSql=session_key DESC');
  await page.getByLabel('Loading').waitFor();
  await captureScreen(page, 'history-loading');
});

test('history that fails to load', async ({ page }) => {
  await page.goto('/history?sessions=2&failSql=session_key DESC');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'history-error');
});
