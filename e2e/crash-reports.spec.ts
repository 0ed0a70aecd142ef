import { cpSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import manifest from '../package.json' with { type: 'json' };
import { familyFile } from '../src/helpers/family/family-file.fixture';
import { App, expect, test as base } from './support/app';
import { keyedPage } from './support/keyed';
import { Phone } from './support/phone';
import { serve } from './support/server';

const FAMILY = [{ name: 'Štěpán', tasks: [{ title: 'Take the blue inhaler' }, { title: 'Shoes' }] }];
const QUOTE = 'Štěpán: Take the blue inhaler\n    at Štěpán (Take the blue inhaler:1:2)';

const test = base.extend({
  // These tests cause errors and outside requests on purpose.
  // Chromium lets a page reach 127.0.0.1 only if it was really served from there, hence the copy.
  app: async ({ page, sentry }, use, info) => {
    const folder = info.outputPath('www');
    cpSync('www', folder, { recursive: true });
    writeFileSync(`${folder}/index.html`, keyedPage(sentry.keys));
    const server = await serve(folder);
    await use(new App(page, server.origin));
    server.close();
    rmSync(folder, { recursive: true });
  },
  /** Takes the place of Sentry's server, for the real SDK. */
  sentry: async ({ browserName: _ }, use) => {
    const sentry = { posts: [], keys: '', answer: (response) => response.end('{}') };
    const server = createServer(async (request, response) => {
      sentry.posts.push({ url: request.url, headers: request.headers, body: await text(request) });
      sentry.answer(response.setHeader('Access-Control-Allow-Origin', '*'));
    });
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    sentry.keys = `SENTRY_DSN=http://public@127.0.0.1:${server.address().port}/1`;
    await use(sentry);
    server.closeAllConnections();
    server.close();
  },
});

const toggle = (app: App) => app.page.getByRole('switch', { name: 'Send crash reports' });
const eventOf = ({ body }) => JSON.parse(body.split('\n')[2]);
const typesIn = ({ posts }) => posts.map((post) => eventOf(post).exception.values[0].type);
const sdkRuns = (app: App) => app.page.evaluate(() => '__SENTRY__' in window);

/** An uncaught error of this type, which quotes the family. */
const crash = (app: App, name: string) =>
  app.page.evaluate((error) => reportError(Object.assign(new Error(error.message), error)), {
    name,
    message: QUOTE,
  });

async function openSettings(app: App) {
  await app.enterGrownUpMode();
  await app.tap('Settings');
  await app.expectHeading('Settings');
}

async function switchOn(app: App) {
  await app.wake();
  await toggle(app).click();
  await app.passCheck();
  await expect(app.page.locator('ion-modal')).toHaveCount(0);
  await expect.poll(() => sdkRuns(app)).toBe(true);
}

test('a report holds a stack trace and the version, and no name, task or id @slow', async ({
  app,
  page,
  sentry,
}) => {
  const phone = await Phone.around(page, familyFile(...FAMILY));
  await app.open();
  await openSettings(app);
  await switchOn(app);
  await app.launch();
  await app.tap('Start');
  await app.expectHeading('Take the blue inhaler');
  const [{ id }] = phone.sqlite.rows('SELECT id FROM children;');
  expect(page.url()).toContain(id);

  // The error is made under the app's own calls, and its message quotes the family and the URL.
  await page.evaluate((quote) => {
    const { nativePromise } = window.Capacitor;
    window.Capacitor.nativePromise = (plugin, ...call) =>
      plugin === 'CapacitorSQLite'
        ? Promise.reject(new RangeError(`${quote}\n    at ${location.href}:1:1`))
        : nativePromise(plugin, ...call);
  }, QUOTE);
  await app.tap('Done');
  await expect.poll(() => sentry.posts.length).toBeGreaterThan(0);

  const event = eventOf(sentry.posts[0]);
  expect(event).toEqual({
    event_id: expect.any(String),
    timestamp: expect.any(Number),
    platform: 'javascript',
    release: `children-routine@${manifest.version}`,
    exception: { values: [{ type: 'RangeError', stacktrace: { frames: expect.any(Array) } }] },
    sdk: expect.objectContaining({ settings: { infer_ip: 'never' } }),
  });
  expect(event.exception.values[0].stacktrace.frames[0].filename).toMatch(/^app:\/\/\/(main|chunk)-/);
  for (const secret of ['Štěpán', 'inhaler', id, '#/'])
    expect(JSON.stringify(sentry.posts)).not.toContain(secret);
  expect(phone.calls.filter(({ plugin }) => /sentry/i.test(plugin))).toEqual([]);
});

test('nothing loads or arrives while reports are off, before or after @slow', async ({
  app,
  page,
  sentry,
}) => {
  await app.open(FAMILY);
  await openSettings(app);
  await expect(toggle(app)).not.toBeChecked();
  await toggle(app).click();
  await expect(app.field('Answer')).toBeFocused();
  await crash(app, 'BeforeError');
  await app.wake();
  await page.locator('ion-modal').getByRole('button', { name: 'Back' }).tap();
  await expect(toggle(app)).not.toBeChecked();
  expect(await sdkRuns(app)).toBe(false);

  await switchOn(app);
  for (let again = 0; again < 3; again++) await crash(app, 'OnError');
  await expect.poll(() => typesIn(sentry)).toEqual(['OnError']);

  const stored = () => app.rows(`SELECT value FROM settings WHERE name = 'crashReports';`);
  await toggle(app).click();
  await expect.poll(stored).toEqual([{ value: 'false' }]);
  await crash(app, 'OffError');

  await switchOn(app);
  await expect.poll(stored).toEqual([{ value: 'true' }]);
  await page.evaluate(() => void Promise.reject(new TypeError('Unhandled')));
  await expect.poll(() => typesIn(sentry)).toEqual(['OnError', 'TypeError']);

  await app.tap('Delete all data');
  await app.field('Type DELETE').fill('delete');
  await app.tap('Delete all data');
  await app.expectHeading('Welcome');
  await crash(app, 'DeletedError');
  await page.waitForTimeout(500);
  expect(typesIn(sentry)).toEqual(['OnError', 'TypeError']);
});

test('a server that refuses, fails, hangs or answers late never shows to the family @slow', async ({
  app,
  sentry,
}) => {
  await Phone.around(app.page, familyFile(...FAMILY), 'ios');
  await app.open();
  await openSettings(app);
  await switchOn(app);
  await app.backToChildMode();
  const waiting = [];
  for (const [name, answer] of Object.entries({
    RefusedError: (response) => response.writeHead(403).end(),
    FailedError: (response) => response.writeHead(500).end(),
    CutError: (response) => response.destroy(),
    HangingError: (response) => waiting.push(response),
  })) {
    sentry.answer = answer;
    await crash(app, name);
    await expect.poll(() => typesIn(sentry)).toContain(name);
  }
  await app.tap('Start', 'Done');
  await app.expectHeading('Shoes');
  for (const response of waiting) response.end('{}');
  await app.tap('Done');
  await app.expectHeading('All done!');
  await expect(app.page.getByRole('alert')).toHaveCount(0);
  // A report that could not be sent is not itself reported.
  expect(new Set(typesIn(sentry)).size).toBe(4);
});
