import { expect, test } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '@/components/theme/metrics';

import { PREVIEW_URL } from './browser';
import { installTrialRecorder, playSession, waitForCountdown } from './playSession';

test('saves a session played offline with two thumbs, and shows it after a reload', async ({
  page,
  context,
}) => {
  const foreignUrls: string[] = [];
  await context.route(
    ({ origin }) => origin !== PREVIEW_URL,
    (route) => {
      foreignUrls.push(route.request().url());
      return route.abort();
    },
  );
  await installTrialRecorder(page);
  await page.goto('/?seed=3');
  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByRole('button', { name: 'Start' }).click();
  // The preview fetches its clips, which a phone has in its bundle.
  await waitForCountdown(page);
  await context.setOffline(true);

  const trials = await playSession(page);

  expect(trials.map(({ playbacks }) => playbacks.length)).toEqual(Array(22).fill(1));
  expect(trials.map(({ pressCount }) => pressCount)).toContain(2);
  await expect(page.getByLabel('Score 100% at 2-back')).toBeVisible();
  const sessionRow = page.getByRole('button', { name: /^Classic 2-back, .*100%, Level up/ });
  await page.getByRole('button', { name: 'Home' }).click();
  await expect(sessionRow).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await expect(page.getByRole('heading', { name: '3-back' })).toBeVisible();
  await expect(sessionRow).toBeVisible();
  await page.goto('/history');
  await expect(sessionRow).toBeVisible();
  await page.goto('/progress');
  await expect(page.getByText('One more session of Classic')).toBeVisible();
  expect(foreignUrls).toEqual([]);
});

for (const [modeId, buttonCount] of [
  ['position-color-audio-audio2.crab.x4', 12],
  ['position-color-arithmetic.crab', 16],
] as const) {
  test(`fits every button of ${modeId} on the smallest phone at 200% text`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.addInitScript(() =>
      localStorage.setItem('deviceEmulation', JSON.stringify({ topInset: 20, fontScale: 2 })),
    );
    await page.goto(`/session?premium=1&grid=5&mode=${modeId}`);

    await page.getByRole('button', { name: 'Begin' }).click();

    await expect(page.getByRole('button')).toHaveCount(buttonCount);
    for (const button of await page.getByRole('button').all()) {
      await expect(button).toBeInViewport({ ratio: 1 });
      const { width = 0, height = 0 } = (await button.boundingBox()) ?? {};
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(MIN_TOUCH_SIZE);
    }
  });
}
