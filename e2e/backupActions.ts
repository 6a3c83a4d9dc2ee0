import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

export const FIXTURE_BYTES = readFileSync('test/fixtures/backup-v1.json');

export async function chooseFile(page: Page, buffer: Buffer, name = 'backspan-2027-01-04.json') {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await chooserPromise).setFiles({ name, mimeType: 'application/json', buffer });
}

/** The preview downloads the file where a phone opens the share sheet. */
export async function exportAllData(page: Page) {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'All data' }).click();
  return readFileSync(await (await downloadPromise).path());
}
