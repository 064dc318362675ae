import { defineConfig } from '@playwright/test';

import previewConfig from '../../playwright.config';

export default defineConfig({
  ...previewConfig,
  testDir: '.',
  outputDir: '../../test-results/network',
  globalSetup: '../app/support/globalSetup.ts',
});
