import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testIgnore: [],
  // Playwright empties this directory first, so no image of a removed state remains.
  outputDir: '../../screenshots',
  preserveOutput: 'failures-only',
});
