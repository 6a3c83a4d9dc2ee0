import { test, type Page } from '@playwright/test';

import { chooseFile, FIXTURE_BYTES } from '../backupActions';
import { captureScreen } from './captureScreen';

const PREMIUM_URL = '/settings/backup?premium=1&sessions=212';

function buildFileWithProfiles(profileCount: number, name: string) {
  const file = JSON.parse(FIXTURE_BYTES.toString());
  const profiles = Array.from({ length: profileCount }, (_, index) => ({
    ...file.profiles[0],
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    name,
  }));
  return Buffer.from(JSON.stringify({ ...file, profiles, sessions: [] }));
}

async function openPreview(page: Page, bytes: Buffer, title: string, fileName?: string) {
  await chooseFile(page, bytes, fileName);
  await page.getByRole('heading', { name: title }).waitFor();
}

test('backup of a free user', async ({ page }) => {
  await page.goto('/settings/backup?sessions=0');
  await page.getByText('All data', { exact: true }).waitFor();
  await captureScreen(page, 'backup-locked');
});

test('import', async ({ page }) => {
  await page.goto(PREMIUM_URL);
  await page.getByText('All data', { exact: true }).waitFor();
  await captureScreen(page, 'backup');
  await chooseFile(page, FIXTURE_BYTES.subarray(0, 2000));
  await captureScreen(page, 'backup-not-recognised');
  await openPreview(page, FIXTURE_BYTES, 'Merge this file?');
  await captureScreen(page, 'backup-preview');
  await page.getByRole('button', { name: 'Merge', exact: true }).click();
  await page.getByText('Added 2 profiles').waitFor();
  await captureScreen(page, 'backup-merged');
  await openPreview(page, FIXTURE_BYTES, 'Nothing new');
  await captureScreen(page, 'backup-nothing-new');
});

test('import of many profiles', async ({ page }) => {
  await page.goto(PREMIUM_URL);
  await openPreview(page, buildFileWithProfiles(10, 'Me'), 'Can’t merge this file');
  await captureScreen(page, 'backup-profile-limit');
  await page.getByRole('button', { name: 'OK' }).click();
  const longestNames = buildFileWithProfiles(9, 'W'.repeat(30));
  await openPreview(page, longestNames, 'Merge this file?', `${'long-name-'.repeat(9)}.json`);
  await captureScreen(page, 'backup-preview-longest');
});

test('export in progress', async ({ page }) => {
  await page.goto(PREMIUM_URL);
  await page.getByText('All data', { exact: true }).waitFor();
  // SQLite runs in a worker. Dropping its messages holds the export after the first batch.
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (document.querySelector('[role=progressbar]:not([aria-valuenow="0"])')) return;
      postMessage.call(this, message);
    };
  });
  await page.getByRole('button', { name: 'All data' }).click();
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'backup-progress');
});

test('export that is too large', async ({ page }) => {
  await page.goto(PREMIUM_URL);
  await chooseFile(page, FIXTURE_BYTES);
  await page.getByRole('button', { name: 'Merge', exact: true }).click();
  await page.getByText('Added 2 profiles').waitFor();
  await page.getByText('Added 2 profiles').waitFor({ state: 'hidden' });
  await page.evaluate(() => {
    const { encode } = TextEncoder.prototype;
    TextEncoder.prototype.encode = function (text) {
      const isHeader = text?.includes('backspan-backup');
      return isHeader ? new Uint8Array(101_000_000) : encode.call(this, text);
    };
  });
  await page.getByRole('button', { name: 'All data' }).click();
  await page.getByText('Too much for one file').waitFor();
  await captureScreen(page, 'backup-too-large');
});
