import { expect, test, type Page } from '@playwright/test';

import { getSessionRows, swipeRowOpen } from './historyActions';

/** Past the end of the first page. */
const SCROLL_DISTANCE = 4200;

async function scrollList(page: Page, distance: number) {
  await page.mouse.move(200, 500);
  for (let scrolled = 0; scrolled < distance; scrolled += 600) {
    await page.mouse.wheel(0, 600);
    await page.waitForTimeout(150);
  }
}

/** Clicks by coordinates, because a locator's click may scroll, and recycled rows are unordered. */
async function clickRowNear(page: Page, y: number) {
  const centers = await getSessionRows(page).evaluateAll((rows) =>
    rows.map((row) => row.getBoundingClientRect()).map(({ top, height }) => top + height / 2),
  );
  await page.mouse.click(200, Math.min(...centers.filter((center) => center >= y)));
}

test('a swipe reveals Delete, which removes the session', async ({ page }) => {
  await page.goto('/history?sessions=1');
  await getSessionRows(page).waitFor();
  page.once('dialog', (dialog) => dialog.accept());

  await swipeRowOpen(page, 0);
  await page.getByText('Delete', { exact: true }).click();

  await expect(page.getByText('No sessions yet', { exact: true })).toBeVisible();
});

test('dragging a second row closes the first, and opens no session', async ({ page }) => {
  await page.goto('/history?sessions=2');
  const rows = getSessionRows(page);

  for (const row of [rows.first(), rows.last()]) {
    await row.dragTo(row, {
      sourcePosition: { x: 280, y: 30 },
      targetPosition: { x: 140, y: 30 },
      steps: 8,
    });
  }

  await expect
    .poll(() => rows.evaluateAll((all) => all.map((row) => row.getBoundingClientRect().left < 0)))
    .toEqual([false, true]);
});

test('the list keeps its position on a later page after a deletion', async ({ page }) => {
  await page.goto('/history?sessions=200');
  await getSessionRows(page).first().waitFor();
  await scrollList(page, SCROLL_DISTANCE);
  const getScrollOffset = () =>
    page.evaluate(() =>
      Math.max(...[...document.querySelectorAll('div')].map(({ scrollTop }) => scrollTop)),
    );
  await expect.poll(getScrollOffset).toBe(SCROLL_DISTANCE);
  page.once('dialog', (dialog) => dialog.accept());

  await clickRowNear(page, 500);
  await page.getByRole('button', { name: 'Delete session' }).click();
  await page.getByText('Session deleted').waitFor();
  await page.getByText('Session deleted').waitFor({ state: 'hidden' });

  expect(await getScrollOffset()).toBe(SCROLL_DISTANCE);
});
