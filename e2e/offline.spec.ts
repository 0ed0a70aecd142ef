import { createHash } from 'node:crypto';
import { cpSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { type Page, test } from '@playwright/test';
import { App, at, expect, THREE_TASKS } from './support/app';
import { serve } from './support/server';

/** The app in a folder of a site of the test's own, which it can change or stop. */
async function deploy(page: Page) {
  const site = test.info().outputPath('site');
  cpSync('www', `${site}/routine`, { recursive: true });
  const server = await serve(site, { live: true });
  return { server, folder: `${site}/routine`, app: new App(page, `${server.origin}/routine/`) };
}

const filesOf = (folder: string) => JSON.parse(readFileSync(`${folder}/ngsw.json`, 'utf8')).hashTable;

/** Settles once the worker holds every file of that many builds. */
function waitForCopies(page: Page, folder: string, builds = 1) {
  const held = () =>
    page.evaluate(
      async (count) => {
        const names = (await caches.keys()).filter((name) => name.endsWith(':app:cache'));
        const all = await Promise.all(names.map(async (name) => (await caches.open(name)).keys()));
        return all.filter(({ length }) => length === count).length;
      },
      Object.keys(filesOf(folder)).length,
    );
  return expect.poll(held, { timeout: 60_000 }).toBe(builds);
}

/** As a new build does, it gives every script another name and removes the old ones. */
function deployAgain(folder: string) {
  const renamed = (text: string) => text.replaceAll(/\b(chunk|main)-(?=[\w-]{8}\.js)/g, '$1-2-');
  const changed = readdirSync(folder).filter((name) => /^(chunk|main)-|^index|^ngsw\.json/.test(name));
  for (const name of changed) {
    const text = renamed(readFileSync(`${folder}/${name}`, 'utf8'));
    rmSync(`${folder}/${name}`);
    writeFileSync(`${folder}/${renamed(name)}`, text);
  }
  const list = JSON.parse(readFileSync(`${folder}/ngsw.json`, 'utf8'));
  for (const path in list.hashTable)
    list.hashTable[path] = createHash('sha1')
      .update(readFileSync(`${folder}/${path}`))
      .digest('hex');
  writeFileSync(`${folder}/ngsw.json`, JSON.stringify(list));
}

const isNewBuild = (page: Page) =>
  page.evaluate(() => document.querySelector('script[src^="main-2-"]') !== null);

test('the worker lists every file of the build, by its hash', () => {
  const files = readdirSync('www', { recursive: true }).filter(
    (path) => statSync(`www/${path}`).isFile() && !/^(ngsw|prerendered)/.test(path),
  );
  const hashOf = (path) =>
    createHash('sha1')
      .update(readFileSync(`www/${path}`))
      .digest('hex');
  expect(filesOf('www')).toEqual(Object.fromEntries(files.map((path) => [`./${path}`, hashOf(path)])));
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('check 1: with the server stopped, a fresh start runs set-up, a routine and the garden', async ({
    page,
    context,
  }) => {
    const { server, folder, app } = await deploy(page);
    await app.launch();
    const devtools = await context.newCDPSession(page);
    const { errors, data } = await devtools.send('Page.getAppManifest');
    expect([errors, JSON.parse(data).display]).toEqual([[], 'standalone']);
    await waitForCopies(page, folder);
    server.close();
    await devtools.send('Network.clearBrowserCache');
    await devtools.send('ServiceWorker.enable');
    await devtools.send('ServiceWorker.stopAllWorkers');
    await page.close();

    app.page = await context.newPage();
    const failed = [];
    app.page.on('requestfailed', (request) => failed.push(request.url()));
    app.page.on('response', (response) => response.ok() || failed.push(response.url()));
    await app.open([], at('19:30'));
    await app.expectHeading('Welcome');
    await app.tap('Set up');
    await app.answerGate();
    await app.field('Name').fill('Kit');
    await app.tap('Save');
    await app.expectHeading('Grown-ups');
    expect(await app.rows('SELECT name FROM children;')).toEqual([{ name: 'Kit' }]);
    expect(await app.rows('SELECT * FROM routines;')).toEqual([]);
    await app.tap('Add starter routines', 'Back to child mode', 'Start');
    await expect(async () => {
      await app.wake();
      await app
        .button(/^(Done|Next)$/)
        .tap({ timeout: 300 })
        .catch(() => undefined);
      await expect(app.button('Back home')).toBeVisible({ timeout: 100 });
    }).toPass({ intervals: [50] });
    await app.tap('Back home', 'Garden');
    await app.expectHeading('Kit’s garden: 1 plant');
    await app.page.evaluate(() => Promise.all([...document.images].map((image) => image.decode())));
    expect(
      await app.page.evaluate(async () => (await document.fonts.load('700 1em Andika', 'aěж')).length),
    ).toBe(3);
    expect(failed).toEqual([]);
  });

  test('a new build leaves an open tab alone, and arrives at a later start', async ({ page }) => {
    const { server, folder, app } = await deploy(page);
    await app.open([{ name: 'Kit', tasks: THREE_TASKS }]);
    await waitForCopies(page, folder);
    await app.launch();
    deployAgain(folder);
    await app.tap('Start');
    await waitForCopies(page, folder, 2);
    await app.tap('Done');
    await app.expectHeading('Eat breakfast');
    await app.tap('Back');
    await app.enterGrownUpMode();
    expect(await isNewBuild(page)).toBe(false);
    await app.launch();
    await app.expectStars('2 stars');
    expect(await isNewBuild(page)).toBe(true);
    server.close();
  });
});

test('without the worker, a new build makes the gate say why it does not open', async ({ page }) => {
  const { server, folder, app } = await deploy(page);
  await app.open([{ name: 'Kit', tasks: THREE_TASKS }]);
  await page.waitForLoadState('networkidle');
  deployAgain(folder);
  await app.holdLock();
  await app.answerGate();
  await expect(page.getByRole('alert')).toContainText('It may have been updated');
  await app.expectHeading('Morning');
  await Promise.all([page.waitForEvent('load'), app.tap('Reload')]);
  await app.enterGrownUpMode();
  server.close();
});

test('a browser that promises nothing gets advice to install, until it is dismissed', async ({ page }) => {
  const { server, app } = await deploy(page);
  const advice = app.text('unless the app is installed');
  await page.addInitScript(() => delete Navigator.prototype.storage);
  await app.open([{ name: 'Kit' }]);
  await app.enterGrownUpMode();
  await expect(advice).toBeVisible();
  await app.tap('Got it');
  await expect(advice).toHaveCount(0);
  await app.tap('Settings');
  await expect(advice).toBeVisible();

  await page.addInitScript(
    () => (navigator.storage = { persist: async () => true, persisted: async () => true }),
  );
  await app.launch();
  await app.enterGrownUpMode();
  await app.tap('Settings');
  await expect(app.text('No backup yet')).toBeVisible();
  await expect(advice).toHaveCount(0);
  server.close();
});

test('plain HTTP, a missing file, blocked storage and an old browser are not called damaged data', async ({
  browser,
}) => {
  const engine = readdirSync('www').find(
    (name) => name.endsWith('.js') && readFileSync(`www/${name}`).includes('GetDBFromStore'),
  );
  for (const { heading, scheme = 'https', missing = '', script = () => undefined } of [
    { heading: 'This address is not secure', scheme: 'http' },
    { heading: 'A file of the app is missing', missing: '/assets/sql-wasm.wasm' },
    { heading: 'A file of the app is missing', missing: `/${engine}` },
    { heading: 'The browser’s storage is not available', script: () => delete window.indexedDB },
    { heading: 'This browser cannot run the app', script: () => delete Navigator.prototype.locks },
  ]) {
    const page = await browser.newPage();
    // The test answers every request itself.
    await page.route('**', (route) => {
      const path = new URL(route.request().url()).pathname.replace(/\/$/, '/index.html');
      return route.fulfill(path === missing ? { status: 404, body: 'Not found' } : { path: `www${path}` });
    });
    await page.addInitScript(script);
    const app = new App(page, `${scheme}://routine.test`);
    await app.launch();
    await app.expectHeading(heading);
    await expect(app.button('Restore from backup')).toHaveCount(0);
    await page.close();
  }
});
