import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  globalSetup: require.resolve('./globalSetup'),
  outputDir: '../../test-results',
  timeout: 300_000,
});
