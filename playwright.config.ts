import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PREVIEW_PORT, PREVIEW_URL } from './e2e/browser';

const SCREENSHOT_VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  'tablet-portrait': { width: 1024, height: 1366 },
  'tablet-landscape': { width: 1366, height: 1024 },
};

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    hasTouch: true,
    locale: 'en-GB',
    viewport: SCREENSHOT_VIEWPORTS.phone,
  },
  webServer: {
    command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
    url: PREVIEW_URL,
  },
  projects: [
    { name: 'e2e', testMatch: '*.e2e.ts' },
    { name: 'bench', testMatch: '*.bench.ts', timeout: 1_800_000 },
    ...Object.entries(SCREENSHOT_VIEWPORTS).map(([name, viewport]) => ({
      name: `screenshots-${name}`,
      testMatch: '*.screenshots.ts',
      use: { viewport, deviceScaleFactor: viewport.width < 500 ? 2 : 1 },
    })),
  ],
});
