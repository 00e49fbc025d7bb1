import { defineConfig } from '@playwright/test';
import { launchOptions } from '../../dev/browser';

export default defineConfig({
  outputDir: '../../.cache/e2e',
  // The tests share the emulators' one clock.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { launchOptions: launchOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
