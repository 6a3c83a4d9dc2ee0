import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PREVIEW_PORT, PREVIEW_URL } from './e2e/browser';

const PHONE = { width: 390, height: 844 };
const PHONE_INSETS = { topInset: 47, bottomInset: 34 };
const TABLET_INSETS = { topInset: 24, bottomInset: 20 };

/** Each `emulation` is read by dev/preview/deviceEmulation.ts. */
const SCREENSHOT_DEVICES = {
  small: { viewport: { width: 320, height: 568 }, emulation: { topInset: 20 } },
  phone: { viewport: PHONE, emulation: PHONE_INSETS },
  'large-text': { viewport: PHONE, emulation: { ...PHONE_INSETS, fontScale: 2 } },
  'tablet-portrait': { viewport: { width: 1024, height: 1366 }, emulation: TABLET_INSETS },
  'tablet-landscape': { viewport: { width: 1366, height: 1024 }, emulation: TABLET_INSETS },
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
    viewport: PHONE,
  },
  webServer: {
    command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
    url: PREVIEW_URL,
  },
  projects: [
    { name: 'e2e', testMatch: '*.e2e.ts' },
    { name: 'bench', testMatch: '*.bench.ts', timeout: 1_800_000 },
    ...Object.entries(SCREENSHOT_DEVICES).map(([name, { viewport, emulation }]) => ({
      name: `screenshots-${name}`,
      testMatch: '*.screenshots.ts',
      use: {
        viewport,
        deviceScaleFactor: viewport.width < 500 ? 2 : 1,
        storageState: {
          cookies: [],
          origins: [
            {
              origin: PREVIEW_URL,
              localStorage: [{ name: 'deviceEmulation', value: JSON.stringify(emulation) }],
            },
          ],
        },
      },
    })),
  ],
});
