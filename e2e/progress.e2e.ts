import { expect, test, type Locator, type Page } from '@playwright/test';

const DRAG_STEP_COUNT = 10;

const getLevelChart = (page: Page) => page.getByRole('slider', { name: /best level/ });

/** Drags a finger from the center of `target`. Playwright's own touch API has only taps. */
async function dragFinger(target: Locator, distance: { x: number; y: number }) {
  const box = (await target.boundingBox())!;
  const session = await target.page().context().newCDPSession(target.page());
  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    const x = box.x + box.width / 2 + (distance.x * step) / DRAG_STEP_COUNT;
    const y = box.y + box.height / 2 + (distance.y * step) / DRAG_STEP_COUNT;
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime(new Date(2027, 0, 11, 12));
  await page.goto('/progress?sessions=200');
  await page.getByRole('radio', { name: '7 days' }).tap();
  await page.getByText('5 – 11 Jan 2027').waitFor();
});

test('a tap on a chart reads out that day', async ({ page }) => {
  await getLevelChart(page).tap();

  await expect(getLevelChart(page)).toHaveAttribute('aria-valuetext', /^Friday 8 January/);
});

test('a sideways drag reads out the day under the finger', async ({ page }) => {
  await dragFinger(getLevelChart(page), { x: 105, y: 0 });

  await expect(getLevelChart(page)).toHaveAttribute('aria-valuetext', /^Yesterday/);
});

test('a vertical drag on a chart scrolls the page', async ({ page }) => {
  await dragFinger(getLevelChart(page), { x: 0, y: -250 });

  await expect(page.getByText('Best level')).not.toBeInViewport();
});

test('a tap on the calendar reads out that day', async ({ page }) => {
  const calendar = page.getByRole('slider', { name: /^Calendar/ });

  // The first cell of 15 weeks that start on a Monday.
  await calendar.tap({ position: { x: 28, y: 28 } });

  await expect(calendar).toHaveAttribute('aria-valuetext', 'Mon 5 October 2026 · No sessions');
});
