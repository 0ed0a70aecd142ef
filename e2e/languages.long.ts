// Screens are reached by address, so that one walk serves every language.
import { TODAY } from '../src/helpers/family/family-file.fixture';
import { languageOf } from '../src/models/languages';
import { expect, test } from './support/app';
import { overflowing } from './support/checks';
import { answerGateIn, CATALOGUES, DEVICES, productIn } from './support/languages';
import { familyLeavingAt0810 } from './support/week-family';

const CHILD = '/child/child-00';
const RUN = `${CHILD}/run/morning/${TODAY}`;
const PAGE = '.ion-page:not(.ion-page-hidden)';

test.use({ reducedMotion: 'reduce' });

/** Every piece of text that can be seen or heard, apart from the languages' own names. */
function shownWords() {
  const wordsIn = (node) => [
    node.nodeType === Node.TEXT_NODE ? node.data : '',
    ...['aria-label', 'alt', 'placeholder', 'title'].map((name) => node.getAttribute?.(name)),
    ...[...node.childNodes, ...(node.shadowRoot?.childNodes ?? [])]
      .filter((child) => !child.matches?.('style, script, option, jeep-sqlite'))
      .flatMap(wordsIn),
  ];
  return [document.title, ...wordsIn(document.body)].flatMap((words) => words?.trim() || []);
}

/** Arabic shows any word or digit that was missed. The others show a message that has a translation of its own. */
function englishIn(words: string[], tag: string) {
  const translations = CATALOGUES[tag];
  if (tag !== 'ar')
    return words.filter((each) => each in translations && !Object.values(translations).includes(each));
  const names = new Set(
    Object.values(translations)
      .join(' ')
      .match(/[a-z]+/gi),
  );
  return words
    .map((each) => each.replace('Baloo 2 Project Authors', ''))
    .filter((each) => /(?<![A-Z])\d/.test(each) || each.match(/[a-z]+/gi)?.some((word) => !names.has(word)));
}

for (const device of DEVICES)
  test.describe(device, () => {
    test.use({ locale: device });
    test('every screen opens, with no English left', ({ app, page }) => walk(app, page, device));
  });

async function walk(app, page, device) {
  test.slow();
  const { tag } = languageOf(device);
  const look = async (name, part = 'main') => {
    await expect(page.locator(part).last()).toBeVisible();
    await app.wake();
    await app.settle();
    await page.screenshot({ path: `screenshots/walk-${tag}/${name}.png` });
    expect.soft(englishIn(await page.evaluate(shownWords), tag), name).toEqual([]);
  };
  const go = (path) => page.evaluate((path) => (location.hash = path), path);
  const press = async (selector) => {
    await app.wake();
    await page.locator(selector).filter({ visible: true }).first().click();
  };

  await app.open();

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
  await answerGateIn(app, device);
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
    'send-routine': 'routines/child-00/send/morning',
    'add-from-file': 'routines/child-00/file',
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
      await page.locator('ion-modal input').fill(String(await productIn(app, device)));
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
}
