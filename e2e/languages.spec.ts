import { readFileSync } from 'node:fs';
import { languageOf, LANGUAGES } from '../src/models/languages';
import { parseWholeNumber } from '../src/models/text';
import { App, at, expect, test } from './support/app';
import { chooseFile, downloadBackup } from './support/backups';
import { browserSpeech } from './support/browser-speech';
import {
  answerGateIn,
  DEVICES,
  enterGrownUpModeIn,
  setDeviceLanguage,
  withholdWords,
  wordsFor,
} from './support/languages';
import { deploy, waitForCopy } from './support/offline';
import { voice } from './support/plugins/text-to-speech';
import { phoneWithReminders } from './support/reminders';

const [de, ar, fr] = ['de-DE', 'ar', 'fr-FR'].map(wordsFor);
const choose = (page, from, name) =>
  page.getByRole('combobox', { name: from('Language') }).selectOption(name);

for (const device of DEVICES)
  test.describe(device === 'ar-EG' ? device : `${device} @slow`, () => {
    test.use({ locale: device });
    const say = wordsFor(device);
    const { tag } = languageOf(device);

    test('set-up is six taps, and a morning is read by a voice of the language', async ({ app, page }) => {
      const speech = await browserSpeech(page, ...['en-GB', ...DEVICES].map((lang) => voice(lang, lang)));
      const fetched = [];
      page.on('request', (request) => fetched.push(new URL(request.url()).pathname));
      await app.open();
      await expect(page.locator('html')).toHaveAttribute('lang', tag);
      await expect(page.locator('html')).toHaveCSS('direction', tag === 'ar' ? 'rtl' : 'ltr');
      await page.evaluate(() =>
        addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true),
      );
      await app.tap(say('Set up'));
      await answerGateIn(app, device);
      await expect(app.field(say('Name'))).toBeFocused();
      await page.keyboard.type('Kit');
      await app.tap(
        ...['Save', 'Add starter routines', 'Back to child mode', 'Start'].map((words) => say(words)),
      );
      await app.expectHeading(say('Go to the toilet'));
      expect(await page.evaluate(() => window.taps)).toBe(6);

      // The starter morning's tasks and steps.
      for (let place = 0; place < 7; place++) {
        const showing = await page.locator('app-task-words').textContent();
        await app.tap(new RegExp(`^(${say('Next')}|${say('Done')})$`));
        await expect(page.locator('app-task-words', { hasText: new RegExp(`^${showing}$`) })).toHaveCount(0);
      }
      await expect.poll(async () => (await speech.heard()).join()).toContain(say('All done!'));
      const heard = await speech.heard();
      expect(heard.join()).toContain(say('Brush your teeth'));
      expect(heard.filter((line) => !line.startsWith(`${device}: `))).toEqual([]);
      const loaded = fetched
        .filter((path) => path.endsWith('.js'))
        .map((path) => readFileSync(`www${path}`, 'utf8'));
      const others = DEVICES.filter((other) => other !== device).map((other) =>
        wordsFor(other)('Brush your teeth'),
      );
      expect(others.filter((title) => loaded.some((code) => code.includes(title)))).toEqual([]);
    });
  });

test('a language chosen on Welcome is there after a restart, until the device’s own is chosen', async ({
  app,
  page,
}) => {
  await app.open();
  await choose(page, String, 'Deutsch');
  await app.expectHeading(de('Welcome'));
  await app.launch();
  await app.expectHeading(de('Welcome'));
  await choose(page, de, 'English');
  await app.expectHeading('Welcome');
  await expect(async () => {
    await setDeviceLanguage(app, 'fr-FR');
    await expect(page.locator('h1')).toHaveText(fr('Welcome'), { timeout: 500 });
  }).toPass();
});

test('changing the language mid-routine keeps the run, its timer and every typed word @slow', async ({
  app,
  page,
}) => {
  await app.play([
    { title: 'Put on shoes', picture: 'shoes' },
    { title: 'Brush your teeth', titleKey: 'toothbrush', picture: 'toothbrush', timerSeconds: 600 },
    { title: 'Get dressed', titleKey: null },
  ]);
  await app.tap('Done', 'Start timer', 'Back');
  const runs = await app.rows('SELECT * FROM runs;');
  await app.enterGrownUpMode();
  await app.tap('Settings');
  await choose(page, String, 'العربية');
  await app.expectHeading(ar('Settings'));
  await expect(page.getByRole('switch', { name: ar('Sound') })).toHaveClass(/toggle-rtl/);
  await app.tap(ar('Back'));
  await app.expectHeading(ar('Grown-ups'));
  expect(await app.rows('SELECT * FROM runs;')).toEqual(runs);
  await app.tap(ar('Back to child mode'), ar('Start'));
  await app.expectHeading(ar('Brush your teeth'));
  await expect(app.button(new RegExp(`^${ar('Pause timer')}`))).toBeVisible();
  await app.tap(ar('Done'));
  await app.expectHeading('Get dressed');
});

test('a phone that gives the app another language meanwhile keeps the draft, and tells its reminders @slow', async ({
  app,
  page,
}) => {
  const { phone } = await phoneWithReminders(page, 'granted');
  await app.open();
  await app.enterGrownUpMode();
  await app.openRoutine('Bedtime');
  await app.tap(/^Brush your teeth/, 'Add step');
  await page.getByRole('textbox', { name: /^Step/ }).last().fill('Spit, then rinse');
  await phone.setActive(false);
  phone.appLanguage = 'de';
  await phone.setActive(true);
  await app.expectHeading(de('Grown-ups only'));
  await answerGateIn(app, 'de-DE');
  await expect(app.field(de('Title'))).toHaveValue(de('Brush your teeth'));
  await app.tap(de('Save'));
  await app.expectHeading(de('Bedtime'));
  expect(phone.sqlite.rows("SELECT title_key FROM tasks WHERE steps LIKE '%Spit, then rinse%';")).toEqual([
    { title_key: 'toothbrush' },
  ]);
  await expect
    .poll(() => [
      ...new Set(
        phone.calls
          .findLast(({ method }) => method === 'schedule')
          .options.notifications.map(({ body }) => body),
      ),
    ])
    .toContain(de("It's time to start."));
});

test('a task that is open when the language changes still knows its namesake in a sibling’s routine @slow', async ({
  app,
}) => {
  await app.open([{ name: 'Kit' }, { name: 'Sam' }]);
  await app.enterGrownUpMode();
  await app.openRoutine('Morning', 'Kit');
  await app.tap(/^Get dressed/);
  await app.expectHeading('Edit task');
  await app.tap('Copy to another child');
  await setDeviceLanguage(app, 'de-DE');
  await expect(app.button(de('Replace {name}’s task', { name: 'Sam' }))).toBeVisible();
});

test('the keyboard can go down the list of languages in Settings @slow', async ({ app, page }) => {
  await app.open([{ name: 'Kit' }]);
  await app.enterGrownUpMode();
  await app.tap('Settings');
  await app.expectHeading('Settings');
  await page.getByRole('combobox').focus();
  for (const { tag } of LANGUAGES.slice(1, 3)) {
    await page.keyboard.press('ArrowDown');
    await app.expectHeading(wordsFor(tag)('Settings'));
    await expect(page.getByRole('combobox', { name: wordsFor(tag)('Language') })).toBeFocused();
  }
});

test('a language whose words cannot be fetched changes nothing, and Settings says why @slow', async ({
  app,
  page,
}) => {
  await app.open([{ name: 'Kit' }]);
  await app.enterGrownUpMode();
  await app.tap('Settings');
  await withholdWords(app, 'de-DE');
  await choose(page, String, 'Deutsch');
  await expect(app.text('A file of the app is missing')).toBeVisible();
  await expect(page.getByRole('combobox', { name: 'Language' })).toHaveValue('en');
  await page.unrouteAll();
  await app.launch();
  await expect(app.button('Start')).toBeVisible();
});

test('the page for unreadable data follows the system into another language @slow', async ({ app, page }) => {
  await app.open(Buffer.from('This is not a database.'));
  await app.expectHeading('Your data could not be read');
  await setDeviceLanguage(app, 'de-DE');
  await app.expectHeading(de('Your data could not be read'));
  await expect(page).toHaveTitle(de('Children Routine'));
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  test('a family from 0.2 chooses English again in one tap @slow', async ({ app, page }) => {
    await app.open(readFileSync('src/helpers/database/released/format-2.db'));
    await app.wake();
    await app.button(de('Grown-ups')).press('Enter');
    await page.getByLabel(de('PIN'), { exact: true }).fill('0420');
    await app.tap(de('Enter'), 'Keep English');
    await app.expectHeading('Grown-ups');
    await expect(app.button('Keep English')).toHaveCount(0);
    await app.launch();
    await expect(page.locator('html')).toHaveAttribute('lang', 'en');
    await expect(app.button('Grown-ups')).toBeVisible();
  });

  test('a backup made in German restores in French @slow', async ({ app, page }) => {
    await app.open();
    await app.tap(de('Set up'));
    await answerGateIn(app, 'de-DE');
    await app.field(de('Name')).fill('Jörg');
    await app.tap(de('Save'), de('Add starter routines'));
    await expect(app.button('Keep English')).toHaveCount(0);
    await app.tap(de('Settings'));
    await choose(page, de, 'English');
    await app.expectHeading('Settings');
    const backup = await downloadBackup(app);
    await app.tap('Delete all data');
    await page.getByRole('textbox', { name: 'Type DELETE' }).fill('delete');
    await app.tap('Delete all data');
    await choose(page, String, 'Français');
    await app.tap(fr('Restore from backup'));
    await answerGateIn(app, 'fr-FR');
    await chooseFile(app, backup.buffer, backup.name, fr('Choose file'));
    await app.tap(fr('Restore'), fr('Continue'));
    await app.tap(fr('Back to child mode'), fr('Start'));
    await app.expectHeading(fr('Go to the toilet'));
  });
});

/** The words of an element in the order that they are drawn, from the left. */
function drawnOrder(element: Element) {
  const text = document.createTreeWalker(element, NodeFilter.SHOW_TEXT).nextNode() as Text;
  const words = Array.from(text.data.matchAll(/[\p{L}\p{N}]+/gu), ({ 0: word, index }) => {
    const range = new Range();
    range.setStart(text, index);
    range.setEnd(text, index + word.length);
    const { x, y } = range.getBoundingClientRect();
    return { word, x, line: Math.round(y / 12) };
  });
  return words.sort((a, b) => a.line - b.line || a.x - b.x).map(({ word }) => word);
}

test('a Hebrew name keeps its place in an English sentence @slow', async ({ app, page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await app.open([
    {
      name: 'נועה',
      tasks: [{ title: 'A' }],
      days: 1,
      rewards: [{ title: 'Park', picture: 'park', cost: 1 }],
    },
  ]);
  await app.enterGrownUpMode();
  await app.tap('Rewards', /^Redeem/);
  expect((await app.text(/^This uses/).evaluate(drawnOrder)).join(' ')).toMatch(
    /leaves נועה \d+ stars? to spend/,
  );
});

for (const [locale, week, today] of [
  ['he-IL', ['2027', 'בינו', '17', '11'], '11 בינו'],
  ['fa-IR', ['۲۰۲۷', 'ژانویه', '۱۷', 'تا', '۱۱'], '۱۱ ژانویه'],
])
  test.describe(`on a device in ${locale}`, () => {
    test.use({ locale });

    test('the gate’s sum is in digits, and dates are in order and in one calendar @slow', async ({
      app,
      page,
    }) => {
      await app.open([{ name: 'Kit', days: 3 }], at('22:00'));
      await app.holdLock();
      const [a, b] = (await app.text(/^What is \p{Nd}+ × \p{Nd}+\?$/u).textContent())
        .match(/\p{Nd}+/gu)
        .map(parseWholeNumber);
      await app.tap(new Intl.NumberFormat(locale).format(a * b), 'Insights');
      await app.tap('Later week');
      expect(await app.text(week[0]).evaluate(drawnOrder)).toEqual(week);
      await app.tap('Back', 'Days off');
      await page.getByRole('radio', { name: 'Today' }).check();
      await app.tap('Save');
      await app.expectHeading('Grown-ups');
      await app.tap('Days off');
      await expect(page.locator('app-days-off-list')).toContainText(today);
    });
  });

test('Arabic digits stay in order in English dates and times @slow', async ({ browser, origin }) => {
  const context = await browser.newContext({ locale: 'ar-SA' });
  await context.addInitScript(() => localStorage.setItem('language', 'en'));
  const app = new App(await context.newPage(), origin);
  await app.open([{ name: 'Kit', days: 9 }]);
  await enterGrownUpModeIn(app, 'en');
  await app.tap('Insights');
  expect(await app.text('٢٠٢٧').evaluate(drawnOrder)).toEqual(['٤', '١٠', 'Jan', '٢٠٢٧']);
  await app.tap('Back', 'Routines');
  expect(await app.text(/^\W*٦/).evaluate(drawnOrder)).toEqual(['٦', '٠٠', 'am', '٩', '٠٠', 'am']);
  await context.close();
});

test('an editor that is open when the system changes the language keeps its supplied title supplied @slow', async ({
  app,
}) => {
  await app.open([{ name: 'Kit' }]);
  await app.enterGrownUpMode();
  await app.openRoutine('Morning');
  await app.tap(/^Get dressed/);
  await app.page.getByRole('textbox', { name: 'Step 2' }).fill('Blue top');
  await setDeviceLanguage(app, 'de-DE');
  await expect(app.field(de('Title'))).toHaveValue(de('Get dressed'));
  await app.tap(de('Save'));
  await app.expectHeading(de('Morning'));
  const [{ title_key, steps }] = await app.rows(
    "SELECT title_key, steps FROM tasks WHERE steps LIKE '%Blue top%';",
  );
  expect([title_key, ...JSON.parse(steps).map(({ textKey }) => textKey !== null)]).toEqual([
    'shirt',
    true,
    false,
    true,
  ]);
});

test.describe('@slow', () => {
  test.use({ serviceWorkers: 'allow' });

  test('all six languages work offline after one visit', async ({ page }) => {
    const { app, server, folder } = await deploy(page);
    await app.open([{ name: 'Kit' }]);
    await waitForCopy(page, folder);
    server.close();
    let from = 'en';
    for (const { tag, name } of LANGUAGES.toReversed()) {
      await enterGrownUpModeIn(app, from);
      await app.tap(wordsFor(from)('Settings'));
      await choose(page, wordsFor(from), name);
      await app.expectHeading(wordsFor(tag)('Settings'));
      await app.launch();
      await expect(app.button(wordsFor(tag)('Start'))).toBeVisible();
      from = tag;
    }
  });
});
