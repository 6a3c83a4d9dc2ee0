import { test, type Page } from '@playwright/test';

import { muteVolume } from '../settingsActions';
import { captureScreen } from './captureScreen';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

test('modes of a free user', async ({ page }) => {
  await page.goto('/modes?sessions=0');
  await page.getByText('Workshop').waitFor();
  await captureScreen(page, 'modes-free');
});

test('modes with an active variant', async ({ page }) => {
  await page.goto('/modes?sessions=0&premium=1&mode=position-color-audio-audio2.crab.x4');
  await page.getByRole('button', { name: /^Pentuple/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'modes-active-variant');
});

const SHEET_QUERIES = {
  classic: 'mode=classic',
  'crab-back': 'mode=preset.crab-back&n=3',
  'image-pairs': 'mode=preset.image-pairs&n=12',
  arithmetic: 'mode=position-arithmetic&n=1',
  'cross-modal': 'mode=color-crossmodal&n=6',
  longest: 'mode=position-color-audio-audio2.crab.x4&n=12',
};

for (const [name, query] of Object.entries(SHEET_QUERIES)) {
  test(`mode sheet: ${name}`, async ({ page }) => {
    await page.goto(`/modes?sessions=0&premium=1&${query}`);
    await pressButton(page, /Current mode$/);
    await captureScreen(page, `mode-sheet-${name}`);
    await page.getByText('Now', { exact: true }).last().scrollIntoViewIfNeeded();
    await captureScreen(page, `mode-sheet-${name}-end`);
  });
}

const LEVEL_QUERY_FAULTS = { loading: 'stallSql', error: 'failSql' };

for (const [name, parameter] of Object.entries(LEVEL_QUERY_FAULTS)) {
  test(`mode sheet: ${name}`, async ({ page }) => {
    await page.goto(`/modes?sessions=0&${parameter}=modes.value`);
    await pressButton(page, /Current mode$/);
    await captureScreen(page, `mode-sheet-${name}`);
  });
}

test('sound sets at a volume of 0', async ({ page }) => {
  await page.goto('/settings?sessions=0');
  await muteVolume(page);
  await captureScreen(page, 'settings-muted');
  await pressButton(page, 'Mode settings');
  await pressButton(page, 'Play Letters');
  await captureScreen(page, 'sound-sets-muted');
});

test('mode settings', async ({ page }) => {
  await page.goto('/mode-settings?sessions=0');
  await page.getByText('Starting level').waitFor();
  await captureScreen(page, 'mode-settings');

  await page.getByRole('textbox', { name: 'Display time' }).fill('4,25');
  await page.getByRole('textbox', { name: 'Base trials' }).fill('5');
  await captureScreen(page, 'mode-settings-invalid');

  await page.getByText('Keeps your level').scrollIntoViewIfNeeded();
  await captureScreen(page, 'mode-settings-end');

  await pressButton(page, 'Sound set: Letters');
  await pressButton(page, 'Play Piano');
  await captureScreen(page, 'sound-sets');
});
