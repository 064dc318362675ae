import { defineConfig } from '@playwright/test';

import { CHROMIUM } from './e2e/app/support/chromium';

export default defineConfig({
  testDir: 'e2e/app',
  testMatch: '*.spec.ts',
  globalSetup: './e2e/app/support/globalSetup.ts',
  // The tests play audio in real time, and one of them already keeps two cores busy.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: CHROMIUM.path },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
