import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { cpSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { type Page, test } from '@playwright/test';
import { addServiceWorker } from '../scripts/add-service-worker';
import { App, at, expect, THREE_TASKS } from './support/app';
import { deploy, filesOf, useUpQuota, waitForCopy } from './support/offline';

const KIT = [{ name: 'Kit', tasks: THREE_TASKS }];

/** As a new build does, it gives every script another name and removes the old ones. */
function deployAgain(folder: string) {
  const renamed = (text: string) => text.replaceAll(/\b(chunk|main)-(?=[\w-]{8}\.js)/g, '$1-2-');
  for (const name of readdirSync(folder).filter((name) => /^(chunk|main)-|^index/.test(name))) {
    const text = renamed(readFileSync(`${folder}/${name}`, 'utf8'));
    rmSync(`${folder}/${name}`);
    writeFileSync(`${folder}/${renamed(name)}`, text);
  }
  addServiceWorker(folder);
}

/** Gives the site Angular's worker, set up as release 0.2 had it. */
function useAngularsWorker(folder: string) {
  const angular = 'node_modules/@angular/service-worker';
  const resources = { files: ['/**', '!/ngsw*', '!/prerendered-routes.json'] };
  const config = { index: '/index.html', assetGroups: [{ name: 'app', installMode: 'prefetch', resources }] };
  writeFileSync(`${folder}/../config.json`, JSON.stringify(config));
  execFileSync(
    process.execPath,
    [`${process.cwd()}/${angular}/ngsw-config.js`, '.', '../config.json', './'],
    {
      cwd: folder,
    },
  );
  cpSync(`${angular}/ngsw-worker.js`, `${folder}/ngsw-worker.js`);
}

async function install(page: Page) {
  const site = await deploy(page);
  await site.app.open(KIT);
  await waitForCopy(page, site.folder);
  return site;
}

/** Starts with nothing in memory or in the browser's ordinary cache. */
async function startAfresh(app: App) {
  const devtools = await app.page.context().newCDPSession(app.page);
  await app.page.goto('about:blank');
  await devtools.send('Network.clearBrowserCache');
  await devtools.send('ServiceWorker.enable');
  await devtools.send('ServiceWorker.stopAllWorkers');
  await app.launch();
}

/** Looks for an update now, as the browser does soon after each start, and tells how that ended. */
const tryUpdate = (page: Page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    const worker = await registration.update().then(
      () => registration.installing,
      () => null,
    );
    while (worker && !['activated', 'redundant'].includes(worker.state))
      await new Promise((resolve) => (worker.onstatechange = resolve));
    return worker?.state ?? 'none found';
  });

const cacheNames = (page: Page) => page.evaluate(() => caches.keys());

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
  const worker = readFileSync('www/ngsw-worker.js', 'utf8');
  expect(files.filter((path) => !worker.includes(`"${path}":"${hashOf(path).slice(0, 10)}"`))).toEqual([]);
  expect(filesOf('www')).toEqual(files.map((path) => `./${path}`).sort());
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
    await waitForCopy(page, folder);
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

  test('a new build leaves an open tab alone, arrives at the next start, and drops the old one @slow', async ({
    page,
  }) => {
    const { server, folder, app } = await install(page);
    const asked = [];
    server.fault = ({ url }) => void asked.push(url);
    deployAgain(folder);
    expect(await tryUpdate(page)).toBe('activated');
    expect(asked.filter((url) => /\.(svg|wasm)$/.test(url))).toEqual([]);
    server.close();
    await app.tap('Start', 'Done');
    await app.expectHeading('Eat breakfast');
    await app.tap('Back');
    await app.enterGrownUpMode();
    expect(await isNewBuild(page)).toBe(false);
    await app.launch();
    await app.expectStars('2 stars');
    expect(await isNewBuild(page)).toBe(true);
    await expect.poll(() => cacheNames(page)).toHaveLength(1);
  });

  test('with the real quota used up, the app starts, also after an update that found no room @slow', async ({
    page,
  }) => {
    const { server, folder, app } = await install(page);
    const quota = await useUpQuota(page);
    const write = () => caches.open('more').then((cache) => cache.put('more', new Response('more')));
    await expect(page.evaluate(write)).rejects.toThrow(/quota/i);
    await startAfresh(app);
    await app.expectHeading('Morning');

    deployAgain(folder);
    expect(await tryUpdate(page)).not.toBe('activated');
    await startAfresh(app);
    await app.enterGrownUpMode();
    expect(await isNewBuild(page)).toBe(false);

    await quota.free();
    // The first look may join one that began with the last start, and found no room.
    await tryUpdate(page);
    await tryUpdate(page);
    await waitForCopy(page, folder);
    server.close();
  });

  test('an evicted cache is whole again after one visit @slow', async ({ page }) => {
    const { server, folder, app } = await install(page);
    await page.evaluate(async () => Promise.all((await caches.keys()).map((name) => caches.delete(name))));
    await startAfresh(app);
    await waitForCopy(page, folder);
    server.close();
    await startAfresh(app);
    await app.enterGrownUpMode();
  });

  test('so is one that was evicted while the site moved on to a new build @long', async ({ page }) => {
    const { server, folder, app } = await install(page);
    await page.evaluate(async () => Promise.all((await caches.keys()).map((name) => caches.delete(name))));
    deployAgain(folder);
    await startAfresh(app);
    await waitForCopy(page, folder);
    server.close();
    await startAfresh(app);
    await app.enterGrownUpMode();
    expect(await isNewBuild(page)).toBe(true);
  });

  test('a host that fails, wholly or in the middle of an update, leaves the cached build @long', async ({
    page,
  }) => {
    const { server, folder, app } = await install(page);
    deployAgain(folder);
    const answer = (status) => (_request, response) => response.writeHead(status).end('Sorry');
    const cut = (request) => request.socket.destroy();
    const midway = (fault) => (request, response) =>
      request.url.includes('main-2-') && fault(request, response);
    for (const [fault, outcome] of [
      [answer(502), 'none found'],
      [answer(404), 'none found'],
      [midway(cut), 'redundant'],
      [midway(answer(502)), 'redundant'],
      // A sign-in page of a hotel's network, or a host's fallback page.
      [midway(answer(200)), 'redundant'],
    ]) {
      server.fault = fault;
      await expect.poll(() => tryUpdate(page)).toBe(outcome);
      await startAfresh(app);
      await app.enterGrownUpMode();
      expect(await isNewBuild(page)).toBe(false);
    }

    // Some hosts answer for index.html with a redirect to its folder.
    server.fault = ({ url }, response) =>
      url.endsWith('/index.html') && response.writeHead(308, { location: './' }).end();
    await expect.poll(() => tryUpdate(page)).not.toBe('redundant');
    await waitForCopy(page, folder);
    server.close();
    await startAfresh(app);
    expect(await isNewBuild(page)).toBe(true);
  });

  test('a browser with the worker and data of 0.2 gets this build, keeps its family, and starts offline @long', async ({
    page,
  }) => {
    const { server, folder, app } = await deploy(page);
    useAngularsWorker(folder);
    await app.open(readFileSync('src/helpers/database/released/format-2.db'));
    await waitForCopy(page, folder, 'ngsw:');
    const family = () =>
      app.rows(
        'SELECT name, (SELECT sum(stars) FROM runs WHERE child_id = children.id) AS stars FROM children;',
      );
    const enterWithPin = async () => {
      await app.holdLock();
      await app.field('PIN').fill('0420');
      await app.tap('Enter');
      await app.expectHeading('Grown-ups');
    };
    const before = await family();
    expect(before[0].stars).toBeGreaterThan(0);

    deployAgain(folder);
    await startAfresh(app);
    expect(await isNewBuild(page)).toBe(false);
    await waitForCopy(page, folder);
    server.close();
    await enterWithPin();

    await startAfresh(app);
    expect(await isNewBuild(page)).toBe(true);
    await enterWithPin();
    await expect(app.text(before[0].name).first()).toBeVisible();
    expect(await family()).toEqual(before);
    await expect.poll(() => cacheNames(page)).toEqual([expect.stringMatching(/^children-routine:/)]);
  });
});

test('without the worker, a new build makes the gate say why it does not open @slow', async ({ page }) => {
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

test('a browser that promises nothing gets advice to install, until it is dismissed @slow', async ({
  page,
}) => {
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

test('plain HTTP, a missing file, blocked storage and an old browser are not called damaged data @slow', async ({
  browser,
}) => {
  const engine = readdirSync('www').find(
    (name) => name.endsWith('.js') && readFileSync(`www/${name}`).includes('GetDBFromStore'),
  );
  for (const { heading, scheme = 'https', missing = '', isCutOff = false, script = () => undefined } of [
    { heading: 'This address is not secure', scheme: 'http' },
    { heading: 'A file of the app is missing', missing: '/assets/sql-wasm.wasm' },
    { heading: 'A file of the app is missing', missing: '/assets/sql-wasm.wasm', isCutOff: true },
    { heading: 'A file of the app is missing', missing: `/${engine}` },
    { heading: 'The browser’s storage is not available', script: () => delete window.indexedDB },
    { heading: 'This browser cannot run the app', script: () => delete Navigator.prototype.locks },
  ]) {
    const page = await browser.newPage();
    // The test answers every request itself.
    await page.route('**', (route) => {
      const path = new URL(route.request().url()).pathname.replace(/\/$/, '/index.html');
      if (path === missing && isCutOff) return route.abort();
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
