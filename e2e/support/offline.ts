import { cpSync, readFileSync } from 'node:fs';
import { expect, type Page, test } from '@playwright/test';
import { App } from './app';
import { serve } from './server';

/** The app in a folder of a site of the test's own, which it can change, break or stop. */
export async function deploy(page: Page) {
  const site = test.info().outputPath('site');
  cpSync('www', `${site}/routine`, { recursive: true });
  const server = await serve(site, { live: true });
  return { server, folder: `${site}/routine`, app: new App(page, `${server.origin}/routine/`) };
}

export const filesOf = (folder: string): string[] =>
  JSON.parse(readFileSync(`${folder}/ngsw.json`, 'utf8')).assetGroups[0].urls;

/** Settles once a cache holds every file of the build in `folder`, and its worker has the page. */
export function waitForCopy(page: Page, folder: string, cachePrefix = 'children-routine:') {
  const isHeld = () =>
    page.evaluate(
      async ({ paths, cachePrefix }) => {
        const names = (await caches.keys()).filter((name) => name.startsWith(cachePrefix));
        const all = await Promise.all(names.map(async (name) => (await caches.open(name)).keys()));
        const worker = await navigator.serviceWorker.getRegistration();
        return (
          all
            .map((requests) => new Set(requests.map(({ url }) => url)))
            .some((held) => paths.every((path) => held.has(new URL(path, document.baseURI).href))) &&
          !worker.installing &&
          !worker.waiting &&
          navigator.serviceWorker.controller?.state === 'activated'
        );
      },
      { paths: filesOf(folder), cachePrefix },
    );
  return expect.poll(isHeld, { timeout: 60_000, intervals: [100] }).toBe(true);
}

/** Lowers the origin's real quota to below what it holds, for as long as `page` is open. */
export async function useUpQuota(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await devtools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  return { free: () => devtools.send('Storage.overrideQuotaForOrigin', { origin }) };
}
