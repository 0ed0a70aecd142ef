import { launch } from '../launch.fixture';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { at } from '../../models/examples.fixture';
import { warningsOnCopy } from '../../models/routines/copy';
import { wholeTask } from '../../models/routines/task.fixture';
import { Copies } from './copies';

const MEDIA = { photo: 'a.jpg', voice: { file: 'a.aac', mimeType: 'audio/aac' } };
const titles = (app, routineKey) => app.routines.get(routineKey).tasks.map(({ title }) => title);
const named = (...names) => names.map((title) => ({ title }));

async function siblings(kitsTasks, samsTasks) {
  const app = await launch();
  const [kit, sam] = [await app.addChild('Kit', ...kitsTasks), await app.addChild('Sam', ...samsTasks)];
  const copy = (task, mode = 'add') =>
    task
      ? app.get(Copies).copyTask(kit, task, sam.childId)
      : app.get(Copies).copyRoutine(kit, sam.childId, mode);
  const reschedule = (key, change) =>
    app.edits.saveSchedule(key, { ...app.routines.get(key).schedule, ...change });
  return { app, kit, sam, copy, reschedule };
}

it('a task is copied as it is on screen, and outlives its original', async () => {
  const { app, kit, sam, copy } = await siblings(named('A', 'B'), []);
  await copy(wholeTask({ title: ' A ', ...MEDIA }));
  expect(app.routines.get(kit).tasks[0].photo).toBeNull();
  await app.family.deleteChild(kit.childId);
  expect((await launch(app.sqlite)).routines.get(sam).tasks).toMatchObject([{ title: 'A', ...MEDIA }]);
});

it('a task replaces only the one with its title, which keeps its place, id and steps’ ids', async () => {
  const dress = { title: 'get DRESSED', steps: ['Top', 'Socks'] };
  const { app, sam, copy } = await siblings([], [{ title: 'A' }, dress, { title: 'B' }]);
  await copy(wholeTask({ title: 'Get dressed', stars: 3, steps: ['socks', 'Hat'] }));
  await copy(wholeTask({ title: 'C' }));
  expect(titles(app, sam)).toEqual(['A', 'Get dressed', 'B', 'C']);
  const { id, stars, steps } = app.routines.get(sam).tasks[1];
  expect([id, stars, steps[0].id]).toEqual(['Sam-get DRESSED', 3, 's1']);
  expect(steps[1].id).not.toMatch(/^s[01]$/);
});

it('a routine that the sibling has switched off stays off, and the grown-up is told beforehand', async () => {
  const { app, sam, copy, reschedule } = await siblings(named('A', 'B'), named('a'));
  await reschedule(sam, { enabled: false });
  expect(warningsOnCopy(app.routines.get(sam), ['A', 'B'], false)).toEqual([
    'With Add, these would come twice: A',
    'It is switched off, and stays so.',
  ]);
  await copy(undefined, 'replace');
  expect([titles(app, sam), app.routines.get(sam).schedule.enabled]).toEqual([['A', 'B'], false]);
});

it('replacing a routine hands each id on once', async () => {
  const { app, sam, copy } = await siblings(named('a', 'C', 'A'), named('B', 'A'));
  await copy(undefined, 'replace');
  const ids = app.routines.get(sam).tasks.map(({ id }) => id);
  expect([ids[0], new Set(ids).size, titles(app, sam)]).toEqual(['Sam-A', 3, ['a', 'C', 'A']]);
});

it.each([
  ['replace', named('B')],
  ['add', []],
])('a switched-off routine brings its times and switches nothing off (%s)', async (mode, tasks) => {
  const { app, kit, sam, copy, reschedule } = await siblings(named('A'), tasks);
  await reschedule(kit, { enabled: false, endTime: '08:00' });
  await copy(undefined, mode);
  expect(app.routines.get(sam).schedule).toMatchObject({ enabled: true, endTime: '08:00' });
});

it('copying past 50 tasks is refused whole, while replacing fits', async () => {
  const many = Array.from({ length: 49 }, (_, index) => `T${index}`);
  const { app, sam, copy } = await siblings(named('A', 'B'), named(...many));
  await expect(copy(undefined)).rejects.toThrow('would make 51');
  expect(titles(app, sam)).toEqual(many);
  await copy(undefined, 'replace');
  expect(titles(app, sam)).toEqual(['A', 'B']);
});

it('an undo keeps what was edited since, can be tried again, and does nothing a second time', async () => {
  const { app, kit, sam, copy, reschedule } = await siblings(named('B', 'X'), named('A', 'B', 'C'));
  await reschedule(kit, { endTime: '08:00' });
  const undo = await copy(undefined, 'replace');
  await app.edits.saveTask(sam, wholeTask({ title: 'B2' }), 'Sam-B');
  await app.edits.saveTask(sam, wholeTask({ title: 'New' }));
  await reschedule(sam, { showTimeLeft: true });
  app.sqlite.diskFull = true;
  await expect(undo()).rejects.toThrow('full');
  app.sqlite.diskFull = false;
  await Promise.all([undo(), undo()]);
  expect(titles(app, sam)).toEqual(['A', 'B2', 'C', 'New']);
  expect(app.routines.get(sam).schedule).toMatchObject({ endTime: '09:00', showTimeLeft: true });
  await app.edits.deleteTask(sam, 'Sam-A');
  await undo();
  expect(titles(app, sam)).toEqual(['B2', 'C', 'New']);
});

it.each([false, true])(
  'an undo takes the copy out of a run that had taken it in, and finds the child’s step (edited since: %s)',
  async (isEdited) => {
    const { app, sam, copy } = await siblings(named('X', 'Y'), [
      { title: 'A' },
      { title: 'B', steps: ['1', '2'] },
      { title: 'C' },
    ]);
    const entry = () => app.today.of(sam.childId)[0];
    await app.today.startNow(entry());
    await app.runs.finishTask(entry().run, 'Sam-A');
    await app.runs.nextStep(entry().run, 'Sam-B', 0);
    const { queue } = entry().run;
    const undo = await copy(undefined, 'replace');
    expect(entry().tasks.map(({ title }) => title)).toEqual(['A', 'B', 'C']);
    await app.today.useChanges(entry());
    expect(entry().run.queue.map(({ title }) => title)).toEqual(['X', 'Y']);
    if (isEdited) await app.edits.moveTask(sam, entry().run.queue[1].id, 0);
    await undo();
    expect([entry().run.queue, entry().hasChanges]).toEqual([queue, false]);
  },
);

it('an undo lets no waiting edit into a run that never took the copy in', async () => {
  const { app, sam, copy } = await siblings(named('X'), named('A', 'B', 'C'));
  const entry = () => app.today.of(sam.childId)[0];
  await app.today.startNow(entry());
  await app.runs.finishTask(entry().run, 'Sam-A');
  await app.edits.saveTask(sam, wholeTask({ title: 'New' }));
  const undoCopy = await copy();
  await (
    await app.edits.deleteTask(sam, 'Sam-B')
  )();
  await undoCopy();
  expect(entry().run.queue.map(({ title }) => title)).toEqual(['B', 'C']);
});

it('any run of copies, undone from the last, leaves the sibling’s routine as it was', async () => {
  const tasks = fc.uniqueArray(fc.constantFrom('A', 'a', 'B', 'C', 'D'), { minLength: 1 });
  const copies = fc.array(fc.constantFrom('add', 'replace', 'A', 'b', 'E'), { minLength: 1, maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(tasks, tasks, copies, async (kits, sams, chosen) => {
      const { app, kit, sam, copy, reschedule } = await siblings(named(...kits), named(...sams));
      await reschedule(kit, { startTime: '07:00', weekdays: 31 });
      const done = [];
      for (const each of chosen) {
        const before = app.routines.get(sam);
        const undo = await (each.length > 1
          ? copy(undefined, each)
          : copy(wholeTask({ title: each, stars: 3 })));
        done.push({ before, undo });
      }
      expect(app.routines.get(sam)).not.toEqual(done[0].before);
      for (const { before, undo } of done.reverse()) {
        await undo();
        expect(app.routines.get(sam)).toEqual(before);
      }
    }),
    { seed: 45, numRuns: 30 },
  );
});

it('"Knows this" stays with the child who knows the task', async () => {
  const app = await launch(undefined, at('2027-01-11 07:00'));
  const ari = await app.addChild(
    'Ari',
    { title: 'A', known: true },
    { title: 'B' },
    { title: 'C', known: true },
  );
  const kit = await app.addChild('Kit', { title: 'A' }, { title: 'B', known: true });
  await app.get(Copies).copyRoutine(ari, kit.childId, 'replace');
  expect(app.routines.get(kit).tasks.map(({ known }) => known)).toEqual([false, true, false]);
});
