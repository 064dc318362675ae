import { defineConfig } from '@playwright/test';

import previewConfig from '../../playwright.config';

export default defineConfig({
  ...previewConfig,
  testDir: '.',
  outputDir: '../../test-results/desktop',
  globalSetup: undefined,
  use: { ...previewConfig.use, viewport: { width: 1280, height: 800 }, hasTouch: false },
});
