import { defineConfig } from '@playwright/test';
import { BROWSER_OPTIONS } from './test/support/browserOptions';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.js',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: true,
  workers: '50%',
  reporter: 'list',
  use: BROWSER_OPTIONS,
});
