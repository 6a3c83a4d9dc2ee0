import type { Page } from '@playwright/test';

export function getSessionRows(page: Page) {
  return page.getByRole('button', { name: /-back, .*%/ });
}

/** Drags the row left with one finger, which reveals its Delete button. */
export async function swipeRowOpen(page: Page, rowIndex: number) {
  const box = await getSessionRows(page).nth(rowIndex).boundingBox();
  if (!box) throw new Error(`Session row ${rowIndex} is not visible`);
  const session = await page.context().newCDPSession(page);
  const y = box.y + box.height / 2;
  const startX = box.x + box.width - 30;
  for (let step = 0; step <= 8; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: startX - step * 16, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
