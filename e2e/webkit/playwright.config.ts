import { defineConfig } from '@playwright/test';

/** Playwright is only the test runner here: it cannot drive Debian's WebKit. */
export default defineConfig({
  testMatch: 'smoke.ts',
  outputDir: '../../test-results/webkit',
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
});
