import { test, type Page } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { hideDevPanel } from './hideDevPanel';

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name }).click();
}

const STATES = {
  unlock: { query: '', button: null, text: 'Buy for' },
  'unlock-purchased': { query: '', button: 'Buy for', text: 'Premium is unlocked' },
  'unlock-pending': { query: 'billing=pending', button: 'Buy for', text: 'Waiting for approval' },
  'unlock-nothing-to-restore': { query: '', button: 'Restore', text: 'Nothing to restore' },
  'unlock-save-failed': {
    query: 'failSql=INTO entitlement',
    button: 'Buy for',
    text: 'Finish unlocking',
  },
  'unlock-unavailable': { query: 'billing=error', button: null, text: 'Store unavailable' },
};

for (const [name, { query, button, text }] of Object.entries(STATES)) {
  test(name, async ({ page }) => {
    await page.goto(`/unlock?sessions=0&${query}`);
    if (button) await pressButton(page, button);
    await page.getByText(text).first().waitFor();
    await captureScreen(page, name);
  });
}

test('unlock-loading', async ({ page }) => {
  await page.goto('/unlock?sessions=0&billing=timeout');
  await page.getByText('Getting the price').waitFor();
  await captureScreen(page, 'unlock-loading');
});

test('unlock-timeout', async ({ page }) => {
  await page.clock.install();
  await page.goto('/unlock?sessions=0&panel=1');
  await page.getByText('Buy for').waitFor();
  await pressButton(page, 'Developer panel');
  await page.getByRole('radio', { name: 'Timeout' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await pressButton(page, 'Buy for');
  await hideDevPanel(page);
  await captureScreen(page, 'unlock-buying');
  await page.clock.fastForward(15_000);
  await page.getByText('Store unavailable').waitFor();
  await captureScreen(page, 'unlock-timeout');
});
