import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type LaunchOptions } from '@playwright/test';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
  'chrome.exe',
];

/** Chromium without its windows, which runs the tests in two thirds of the time. */
const SHELL = 'chromium-headless-shell';

/** Chrome or Chromium from PATH, or else the one that Playwright has downloaded. */
export function findBrowser(names = NAMES): string | undefined {
  const folders = (process.env['PATH'] ?? '').split(delimiter);
  const onPath = names.flatMap((name) => folders.map((folder) => join(folder, name)));
  return [...onPath, chromium.executablePath()].find((path) => existsSync(path));
}

export function launchOptions({ preferShell = false } = {}): LaunchOptions {
  return {
    executablePath: findBrowser(preferShell ? [SHELL, ...NAMES] : undefined),
    args: [
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      ...(preferShell ? ['--use-fake-ui-for-media-stream'] : []),
    ],
  };
}
