import { expect, test, type Page } from '@playwright/test';

import { getSessionRows, swipeRowOpen } from './historyActions';

/** Past the end of the first page. */
const SCROLL_OFFSET = 4200;

function getScrollOffset(page: Page) {
  return page.evaluate(() =>
    Math.max(...[...document.querySelectorAll('div')].map(({ scrollTop }) => scrollTop)),
  );
}

/** Repeats, because the list ends at the last loaded page until the next one arrives. */
async function scrollListTo(page: Page, offset: number) {
  await expect(async () => {
    await getSessionRows(page)
      .first()
      .evaluate((row, scrollTop) => {
        let list = row.parentElement!;
        while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement!;
        list.scrollTop = scrollTop;
      }, offset);
    expect(await getScrollOffset(page)).toBe(offset);
  }).toPass();
}

/** Clicks by coordinates, because a locator's click may scroll, and recycled rows are unordered. */
async function clickRowBetween(page: Page, minY: number, maxY: number) {
  const center = await page.waitForFunction(
    ([min, max]) =>
      [...document.querySelectorAll('[role=button][aria-label*="-back, "]')]
        .map((row) => row.getBoundingClientRect())
        .map(({ top, height }) => top + height / 2)
        .find((y) => y >= min && y <= max),
    [minY, maxY],
  );
  await page.mouse.click(200, (await center.jsonValue())!);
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
  await scrollListTo(page, SCROLL_OFFSET);
  page.once('dialog', (dialog) => dialog.accept());

  await clickRowBetween(page, 400, 600);
  await page.getByRole('button', { name: 'Delete session' }).click();
  await page.getByText('Session deleted').waitFor();
  await page.getByText('Session deleted').waitFor({ state: 'hidden' });

  expect(await getScrollOffset(page)).toBe(SCROLL_OFFSET);
});
