import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: availableParallelism(),
  forbidOnly: true,

  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: launchOptions({ preferShell: true }),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'America/New_York',
    // It would fetch the whole app in every test. offline.spec.ts allows it.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts', grepInvert: /@long|@slow/, use: { reducedMotion: 'reduce' } },
    // `npm run test:long` runs the next two. Only `long` plays with animations.
    { name: 'slow', testMatch: '*.spec.ts', grep: /@slow/, use: { reducedMotion: 'reduce' } },
    { name: 'long', testMatch: ['*.spec.ts', '*.long.ts'], grep: /@long|\.long\.ts/ },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { launchOptions: launchOptions() } },
  ],
});
