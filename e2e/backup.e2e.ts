import { expect, test } from '@playwright/test';

import { chooseFile, exportAllData } from './backupActions';

test('a history of every mode moves to another device unchanged', async ({ page, browser }) => {
  await page.goto('/settings/backup?premium=1&sessions=250&history=all');
  const exportedBytes = await exportAllData(page);

  // A new page has its own storage, and another seed gives its profile another id.
  const otherDevice = await browser.newPage();
  await otherDevice.goto('/settings/backup?premium=1&sessions=0&seed=2');
  await chooseFile(otherDevice, exportedBytes);
  await otherDevice.getByRole('button', { name: 'Merge', exact: true }).click();
  await expect(otherDevice.getByText('Added 1 profile and 250 sessions.')).toBeVisible();

  const { sessions } = JSON.parse(exportedBytes.toString());
  expect(JSON.parse((await exportAllData(otherDevice)).toString()).sessions).toEqual(
    sessions.map((session: object) => ({ ...session, source: 'imported' })),
  );
});
