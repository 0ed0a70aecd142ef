import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { familyFile } from '../src/helpers/family/family-file.fixture';
import { type App, at, expect, test } from './support/app';
import { chooseFile } from './support/backups';
import { listenForRecordings, webMedia } from './support/media';
import { familyWithTwelveRoutines } from './support/own-routines';
import { Phone } from './support/phone';
import { downloadRoutine, openAddFromFile, previewRoutine } from './support/routine-files';

async function openRoutines(app: App, family) {
  await app.open(family);
  await app.enterGrownUpMode();
  await app.tap('Routines');
}

const mediaCount = async (app: App) => Object.keys(await webMedia(app.page)).length;

test('a routine is previewed, added, undone, sent on, and played with its photo and voice in another home', async ({
  app,
  page,
}) => {
  const played = await listenForRecordings(page);
  await openRoutines(app, [{ name: 'Kit' }]);
  await openAddFromFile(app);
  await previewRoutine(app);
  await expect(app.text('With 2 photos and 2 voice-overs.')).toBeVisible();
  await expect(page.locator('app-file-preview img.photo').first()).toHaveJSProperty('naturalWidth', 1280);
  await expect(app.text('Morning has 5 tasks, which Replace removes')).toBeVisible();
  expect(await mediaCount(app)).toBe(0);
  await app.tap('Add');
  await app.keepToast();
  await expect(app.button(/^Morning 9 tasks/)).toBeVisible();
  await app.tap('Undo');
  await expect(app.button(/^Morning 5 tasks/)).toBeVisible();
  await expect.poll(() => mediaCount(app)).toBe(0);

  await openAddFromFile(app);
  await previewRoutine(app);
  await app.tap('Replace', /^Morning 4 tasks/, 'More options', 'Send this routine');
  await app.wake();
  await page.getByRole('switch', { name: 'Include photos and voice-overs' }).tap();
  const { name, buffer } = await downloadRoutine(app);
  expect(name).toBe('children-routine-morning.zip');

  await app.replaceData([{ name: 'Sam', tasks: [{ title: 'Mine' }] }]);
  await app.launch();
  await app.enterGrownUpMode();
  await app.tap('Routines');
  await openAddFromFile(app);
  await previewRoutine(app, buffer);
  await app.tap('Replace');
  await app.expectHeading('Routines');
  await app.launch();
  await app.tap('Start', 'Done', 'Next');
  await expect(page.locator('app-cue .photo img')).toHaveJSProperty('naturalWidth', 160);
  await expect.poll(played).not.toHaveLength(0);
});

test('a refusal goes with its routine, and an undo leaves no page of the file’s routine open @slow', async ({
  app,
  page,
}) => {
  await openRoutines(app, [
    { name: 'Kit', tasks: Array.from({ length: 50 }, (_, at) => ({ title: `Task ${at}` })) },
  ]);
  await openAddFromFile(app);
  await previewRoutine(app);
  await app.tap('Add');
  await expect(app.text('would make 54')).toBeVisible();
  await page.getByRole('combobox', { name: 'Routine' }).selectOption({ index: 0 });
  await expect(app.text('would make 54')).toHaveCount(0);

  await app.tap('Add');
  await app.keepToast();
  await app.tap(/ 4 tasks/, 'More options', 'Send this routine');
  await app.expectHeading('Send this routine');
  await app.tap('Undo');
  await app.expectHeading('Routines');
  await app.tap('Back');
  await app.expectHeading('Grown-ups');
});

test('undoing a file mid-routine keeps the child’s place, and Send gives way to the emptied routine @slow', async ({
  app,
  page,
}) => {
  await app.open([{ name: 'Kit', tasks: [{ title: 'One' }, { title: 'Two' }] }]);
  await app.tap('Start', 'Done');
  await app.expectHeading('Two');
  await app.tap('Back');
  await app.enterGrownUpMode();
  await app.tap('Routines');
  await app.saved();
  const runs = await app.rows('SELECT * FROM runs;');
  for (const [routine, mode, after] of [
    ['Morning', 'Replace', 'Send this routine'],
    ['Bedtime', 'Add', 'Bedtime'],
  ]) {
    await openAddFromFile(app);
    await previewRoutine(app);
    await page.getByRole('combobox', { name: 'Routine' }).selectOption(routine);
    await app.tap(mode);
    await app.keepToast();
    await app.tap(new RegExp(`^${routine} 4 tasks`), 'More options', 'Send this routine');
    await app.expectHeading('Send this routine');
    await app.tap('Undo');
    await app.saved();
    await app.expectHeading(after);
    await app.backToGrownUpHome();
    await app.tap('Routines');
  }
  expect(await app.rows('SELECT * FROM runs;')).toEqual(runs);
  await app.backToChildMode();
  await app.tap('Start');
  await app.expectHeading('Two');
});

test('@long titles from a file stay text, for a child with twelve routines and through the gate', async ({
  app,
  page,
}) => {
  const title = '<img src=x onerror=alert(1)> {name}';
  await openRoutines(app, [{ name: 'Kit', tasks: [{ title, steps: [title] }] }]);
  await app.tap(/^Morning/, 'More options', 'Send this routine');
  await expect(page.getByRole('switch')).toHaveCount(0);
  const files = unzipSync((await downloadRoutine(app)).buffer);
  const manifest = JSON.parse(strFromU8(files['routine.json']));
  Object.assign(manifest.routine, { standard: null, nameKey: null, name: '<b>Swim</b>' });
  manifest.checksum = createHash('sha256')
    .update(JSON.stringify([manifest.routine, []]))
    .digest('hex');
  const file = Buffer.from(zipSync({ 'swim/routine.json': strToU8(JSON.stringify(manifest)) }));

  await app.replaceData(familyWithTwelveRoutines({ name: 'Sam' }));
  await app.launch();
  await app.enterGrownUpMode();
  await app.tap('Routines', 'Add routine', 'Add from file');
  await previewRoutine(app, file);
  await expect(app.text(title)).toHaveCount(2);
  await expect(app.button('Add')).toBeDisabled();
  await app.leaveUntil(at('07:31'));
  await app.answerGate();
  await page.getByRole('combobox', { name: 'Routine' }).selectOption('Dinner');
  await app.tap('Replace', /^Dinner 1 task/);
  await expect(app.text(title)).toHaveCount(1);
  await app.tap('Delete routine');
  await openAddFromFile(app);
  await previewRoutine(app, file);
  await app.tap('Add');
  await expect(app.text('<b>Swim</b> was added.')).toBeVisible();
  await expect(page.locator('b, img[src=x]')).toHaveCount(0);
});

test('@long adding carries on when the gate closes, and says so afterwards', async ({ app, page }) => {
  const phone = await Phone.around(page, familyFile({ name: 'Kit' }, { name: 'Sam', starters: false }));
  const disk = phone.plugins.Filesystem;
  await openRoutines(app, []);
  await openAddFromFile(app);
  await chooseFile(app, readFileSync('src/helpers/backup/released/format-2.zip'));
  await expect(app.text('This is a backup, not a routine')).toBeVisible();
  await previewRoutine(app);
  await app.wake();
  await page.getByRole('radio', { name: 'Sam' }).tap();
  await phone.setActive(false);
  await phone.setActive(true);
  await app.answerGate();
  await expect(page.getByRole('radio', { name: 'Sam' })).toBeChecked();
  const write = disk.writeFile.bind(disk);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  disk.writeFile = (options) => released.then(() => write(options));
  await app.tap('Add');
  await expect(page.getByRole('progressbar', { name: 'Adding' })).toBeVisible();
  await phone.setActive(false);
  await phone.setActive(true);
  await app.expectHeading('Grown-ups only');
  release();
  await expect
    .poll(() => phone.sqlite.rows("SELECT id FROM tasks WHERE child_id = 'child-01';"))
    .toHaveLength(4);
  await app.answerGate();
  await expect(app.text('Copied to Sam’s Morning.')).toBeVisible();
  await expect(app.button('Add')).toHaveCount(0);
  expect(disk.media.names()).toHaveLength(4);
});
