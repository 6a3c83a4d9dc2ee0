import { test, type Page } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { hideDevPanel } from './hideDevPanel';

const LONGEST_NAME = 'W'.repeat(30);

async function submitNewProfile(page: Page, name: string) {
  await page.getByRole('button', { name: 'New profile' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: 'Create' }).click();
}

async function createProfiles(page: Page, names: string[]) {
  for (const name of names) {
    await submitNewProfile(page, name);
    await page.getByRole('radio', { name }).waitFor();
  }
}

test('profiles of a free user', async ({ page }) => {
  await page.goto('/profiles?sessions=34');
  await page.getByRole('radio').waitFor();
  await captureScreen(page, 'profiles-free');
  await page.getByRole('button', { name: 'Edit Me' }).click();
  await captureScreen(page, 'profiles-edit-last');
});

for (const [name, parameter] of Object.entries({ loading: 'stallSql', error: 'failSql' })) {
  test(`profiles: ${name}`, async ({ page }) => {
    await page.goto(`/profiles?sessions=0&${parameter}=AS profileId, sum`);
    await page.getByRole('heading', { name: 'Profiles' }).waitFor();
    await captureScreen(page, `profiles-${name}`);
  });
}

test('profiles with premium', async ({ page }) => {
  await page.goto('/profiles?premium=1&sessions=212');
  await createProfiles(page, ['Quad practice', 'Evening']);
  await page.getByRole('radio', { name: 'Me,' }).click();
  await captureScreen(page, 'profiles');
  await page.getByRole('button', { name: 'Edit Me' }).click();
  await captureScreen(page, 'profiles-edit');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await submitNewProfile(page, 'evening');
  await captureScreen(page, 'profiles-name-taken');
});

test('the most profiles, with the longest names', async ({ page }) => {
  await page.goto('/profiles?premium=1&sessions=9&mode=position-color-audio-audio2.crab.x4&n=12');
  await createProfiles(page, [LONGEST_NAME, 'Maximiliane Featherstonehaugh']);
  await captureScreen(page, 'profiles-longest');
  await createProfiles(page, ['Ada', 'Ben', 'Cleo', 'Dev', 'Émile', 'Finn', 'Gus']);
  await page.getByText('10 of 10').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profiles-limit');
});

test('profiles after a refund', async ({ page }) => {
  await page.goto('/profiles?premium=1&sessions=40&panel=1');
  await createProfiles(page, ['Quad practice', 'Evening']);
  await page.getByRole('button', { name: 'Developer panel' }).click();
  await page.getByRole('button', { name: 'Refund' }).click();
  await page.getByText('Other profiles need Premium').waitFor();
  await hideDevPanel(page);
  await captureScreen(page, 'profiles-locked');
});
