// `npm run build -- --pseudo` makes the build that is used here. No word in it is English, so screens are reached by address.
import { readFileSync } from 'node:fs';
import { TODAY } from '../src/helpers/family/family-file.fixture';
import { App, expect, test } from './support/app';
import { overflowing } from './support/checks';
import { serve } from './support/server';
import { familyLeavingAt0810 } from './support/week-family';

const { messages } = JSON.parse(readFileSync('words/pseudo/child.json', 'utf8'));
const FACTORS = ['six', 'seven', 'eight', 'nine', 'ten', 'eleven', 'twelve'].map((word) => messages[word][0]);
const CHILD = '/child/child-00';
const RUN = `${CHILD}/run/morning/${TODAY}`;
const PAGE = '.ion-page:not(.ion-page-hidden)';

// Dates follow the device.
test.use({ locale: 'el-GR', reducedMotion: 'reduce' });

/** Every word in ASCII letters that can be seen or heard. Languages are named by the browser. */
function englishWords() {
  const wordsIn = (node) => [
    node.nodeType === Node.TEXT_NODE ? node.data : '',
    ...['aria-label', 'alt', 'placeholder', 'title'].map((name) => node.getAttribute?.(name)),
    ...[...node.childNodes, ...(node.shadowRoot?.childNodes ?? [])]
      .filter((child) => !child.matches?.('style, script, option, jeep-sqlite'))
      .flatMap(wordsIn),
  ];
  return [document.title, ...wordsIn(document.body)].filter((words) =>
    /[a-z]{2}/i.test(words?.replace('Greek', '') ?? ''),
  );
}

test('with every word lengthened and the page mirrored, no screen has English left', async ({ page }) => {
  test.slow();
  const server = await serve('www-pseudo');
  const app = new App(page, server.origin);
  const look = async (name, part = 'main') => {
    await expect(page.locator(part).last()).toBeVisible();
    await app.wake();
    await app.settle();
    await page.screenshot({ path: `screenshots/pseudo/${name}.png` });
    expect.soft(await page.evaluate(englishWords), name).toEqual([]);
  };
  const go = (path) => page.evaluate((path) => (location.hash = path), path);
  const press = async (selector) => {
    await app.wake();
    await page.locator(selector).filter({ visible: true }).first().click();
  };

  const product = async () => {
    const words = (await page.locator('#gate-prompt').textContent()).split(/[ ?]/);
    const [a, b] = words.map((word) => FACTORS.indexOf(word) + 6).filter((factor) => factor >= 6);
    return a * b;
  };

  await app.open();
  await expect(page.locator('html')).toHaveCSS('direction', 'rtl');
  await look('welcome');
  await app.replaceData(Buffer.from('This is not a database.'));
  await app.launch();
  await look('data-problem');
  const rewards = [
    { title: 'Πίτσα', picture: 'pizza', cost: 5, redeemed: true },
    { title: 'Πάρκο', picture: 'park', cost: 500 },
  ];
  await app.replaceData(
    familyLeavingAt0810({ name: 'Νίκη', days: 45, rewards }, { name: 'Άρης', isOlder: true }),
  );
  await app.launch();
  await look('picker');
  await go(CHILD);
  await look('reward', 'app-reward-page main');
  for (const [screen, path] of [
    ['garden', '/child/child-01/garden'],
    ['calm', '/child/child-01/calm'],
    ['home', '/child/child-01'],
    ['place', `${CHILD}/garden`],
    ['parcel', `${CHILD}/garden/parcel`],
    ['album', `${CHILD}/garden/album`],
    ['album-visit', `${CHILD}/garden/album/1`],
    ['jar', `${CHILD}/jar`],
    ['calm', `${CHILD}/calm`],
  ]) {
    await go(path);
    await look(path.replaceAll('/', '-'), `app-${screen}-page main`);
  }
  await go(CHILD);
  await look('home', 'app-home-page main');
  await press('.big');
  await expect(page).toHaveURL(new RegExp(RUN));
  for (let place = 0; place < 7; place++) {
    await look(`player-${place}`, 'app-player-page .spread:not([data-saving])');
    await press('.big');
  }
  await look('complete', 'app-complete-page main');
  await press('.big');
  await page.locator('app-grown-up-lock button').press('Enter');
  await look('gate', '.answers');
  await press(`.answers button:text-is("${await product()}")`);
  await look('grown-up-home', 'app-grown-up-home-page');

  const [{ id: taskId }] = await app.rows(
    "SELECT id FROM tasks WHERE child_id = 'child-00' AND title_key = 'shirt';",
  );
  for (const [name, path] of Object.entries({
    today: 'today/child-00',
    yesterday: 'yesterday/child-00',
    routines: 'routines',
    'add-routine': 'routines/child-00',
    'first-then-editor': 'first-then/child-00',
    insights: 'insights',
    rewards: 'rewards',
    'reward-editor': 'rewards/reward',
    restore: 'restore',
    'days-off': 'days-off',
    pin: 'pin',
    settings: 'settings',
    'default-times': 'settings/times',
    'child-editor': 'child/child-00',
    'routine-editor': 'child/child-00/morning',
    'task-editor': `child/child-00/morning/task/${taskId}`,
  })) {
    await go(`/grown-up/${path}`);
    if (name === 'pin') {
      await look('check', 'ion-modal input');
      await page.locator('ion-modal input').fill(String(await product()));
      await press('ion-modal .big');
      await expect(page.locator('ion-modal')).toHaveCount(0);
    }
    const shown = `app-${name}-page${PAGE}`;
    await look(name, `${shown} ion-content`);
    for (const fold of await page.locator(`${shown} [aria-expanded=false]`).elementHandles())
      await fold.click();
    await look(`${name}-unfolded`, shown);
    expect.soft(await page.evaluate(overflowing), name).toEqual([]);
  }
  await press('[aria-haspopup=dialog]');
  await look('picture-picker', 'dialog .tiles');
  await page.keyboard.press('Escape');
  await page.locator(`app-task-editor-page ion-input input`).first().fill('');
  await press('app-task-editor-page ion-buttons ion-button');
  await press('app-task-editor-page ion-back-button');
  await look('discard-question', 'ion-alert button');
  await press('ion-alert button:last-child');
  await go('/grown-up/yesterday/child-01');
  await press(`app-yesterday-page${PAGE} .more button`);
  await look('marked', 'ion-toast');
  await go('/grown-up/first-then/child-01');
  for (const chosen of [0, 1]) {
    await expect(page.locator('app-first-then-editor-page .plate app-picture')).toHaveCount(chosen);
    await press('app-first-then-editor-page .tiles button');
  }
  await press('app-first-then-editor-page ion-footer ion-button');
  await look('first-then', 'app-first-then-page main');
  await press('.big');
  await look('first-then-second', '.big.onward');
  await press('.big');
  await look('stars', 'app-stars-page main');
  server.close();
});
