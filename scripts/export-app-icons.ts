/** Renders `public/icon.svg` as the phones' icons and splash, and the web app's icons. The result is committed. */
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { launchOptions } from './browser';

const CREAM = '#fff4de';
const ANDROID = 'android/app/src/main/res/mipmap-xxxhdpi';
const IOS = 'ios/App/App/Assets.xcassets';

const IMAGES = [
  { path: `${ANDROID}/ic_launcher.png`, size: 192, share: 0.95, background: CREAM },
  // Launchers may crop everything outside the middle 61%.
  { path: `${ANDROID}/ic_launcher_foreground.png`, size: 432, share: 0.66, background: 'none' },
  { path: `${IOS}/AppIcon.appiconset/AppIcon-512@2x.png`, size: 1024, share: 0.95, background: CREAM },
  { path: `${IOS}/Splash.imageset/splash.png`, size: 2732, share: 0.165, background: CREAM },
  { path: 'public/icon-180.png', size: 180, share: 0.95, background: CREAM },
  { path: 'public/icon-192.png', size: 192, share: 0.95, background: CREAM },
  // Also the maskable icon, of which only the middle 80% is sure to show.
  { path: 'public/icon-512.png', size: 512, share: 0.8, background: CREAM },
];

const icon = readFileSync('public/icon.svg', 'utf8');
const browser = await chromium.launch(launchOptions());
const page = await browser.newPage();
for (const { path, size, share, background } of IMAGES) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<style>html { background: ${background} } svg { position: fixed; inset: 0; width: ${size * share}px; margin: auto }</style>${icon}`,
  );
  await page.screenshot({ path, omitBackground: background === 'none' });
}
await browser.close();
