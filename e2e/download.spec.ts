import { readdirSync, readFileSync, statSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { expect, test } from './support/app';
import { DEVICES } from './support/languages';
import { serve } from './support/server';

for (const locale of ['en-GB', ...DEVICES])
  test.describe(/^(en|ar)/.test(locale) ? locale : `${locale} @slow`, () => {
    test.use({ locale });
    test('at most 130 kB of gzipped JavaScript and words, besides the web SQLite engine, comes before the first screen', async ({
      app,
      page,
    }) => {
      // A first launch loads less, since Welcome does not wait for the database.
      await app.replaceData([{ name: 'Kit' }]);
      await page.addInitScript(() =>
        new MutationObserver(() => {
          if (document.querySelector('main')) window.firstScreenAt ??= performance.now();
        }).observe(document, { childList: true, subtree: true }),
      );
      await app.launch();
      const scripts = await page.evaluate(() =>
        performance
          .getEntriesByType('resource')
          .filter(({ name, startTime }) => name.endsWith('.js') && startTime < window.firstScreenAt)
          .map(({ name }) => new URL(name).pathname),
      );
      const files = [...new Set(scripts)].map((path) => readFileSync(`www${path}`));
      const counted = files.filter((file) => !file.includes('sqlite3_open'));
      expect(files.length - counted.length).toBe(1);
      expect(counted.reduce((bytes, file) => bytes + gzipSync(file).length, 0)).toBeLessThanOrEqual(130_000);
    });
  });

test('all of www/ is at most 5 MB', () => {
  const sizes = readdirSync('www', { recursive: true }).map((path) => statSync(`www/${path}`).size);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(5_000_000);
});

test('the content security policy keeps the app to its own origin', async ({ page, origin }) => {
  const other = await serve('public');
  const reached = [];
  page.on('response', (response) => response.url().startsWith(other.origin) && reached.push(response.url()));
  await page.goto(origin);
  const outcomes = await page.evaluate(
    (url) =>
      Promise.allSettled([
        fetch(url, { mode: 'no-cors' }),
        Object.assign(new Image(), { src: url }).decode(),
      ]).then((all) => all.map(({ status }) => status)),
    `${other.origin}/icon.svg`,
  );
  other.close();
  expect([outcomes, reached]).toEqual([['rejected', 'rejected'], []]);
});
