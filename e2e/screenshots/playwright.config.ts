import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

export default defineConfig({
  ...base,
  testDir: '.',
  testMatch: 'manual.ts',
  outputDir: '../../test-results',
  use: { ...base.use, deviceScaleFactor: 1.5 },
});
