import { closedAt } from '../backup/phone.fixture';
import { intersection } from 'es-toolkit/array';
import { describe, expect, it } from 'vitest';
import { mediaIn } from '../../models/media/media';
import { firstChoice, notesOnArrival } from '../../models/routine-file/arrival';
import { BLANK_ROUTINE } from '../../models/routines/own-routines';
import { Media } from '../media/media';
import { OwnRoutines } from '../routines/own-routines';
import { Arrivals } from './arrivals';
import { check, edited, home, manifestOf, MORNING, ownFile, RELEASED } from './home.fixture';

const TITLES = manifestOf().routine.tasks.map(({ title }) => title);
const NEW = { routineId: null };
const LATER = edited(({ schedule }) => (schedule.endTime = '10:15'));

const kit = (...titles) => home([{ name: 'Kit', tasks: titles.map((title) => ({ title })) }]);
const theirs = (app) => app.routines.of(MORNING.childId);
const offered = async (app, bytes) => firstChoice((await check(bytes)).routine, theirs(app))?.name ?? null;

async function addOwn(app, ...names) {
  for (const name of names) await app.get(OwnRoutines).add(MORNING.childId, { ...BLANK_ROUTINE, name });
}

describe('a standard routine', () => {
  it('fills its empty slot, with its times, and keeps the slot’s reminder', async () => {
    const app = await kit();
    await app.edits.saveSchedule(MORNING, { ...app.routines.get(MORNING).schedule, remind: true });
    expect(await offered(app, LATER)).toBe('Morning');
    await app.add(LATER);
    expect([app.titles(), app.routines.get(MORNING).schedule]).toMatchObject([
      TITLES,
      { endTime: '10:15', remind: true },
    ]);
  });

  it.each([
    ['add', ['Mine', ...TITLES], '09:00'],
    ['replace', TITLES, '10:15'],
  ])('goes into a filled slot as the grown-up chose: %s', async (mode, titles, endTime) => {
    const app = await kit('Mine');
    await app.add(LATER, { mode });
    expect([app.titles(), app.routines.get(MORNING).schedule.endTime]).toEqual([titles, endTime]);
  });

  it('leaves the family’s switches as they are when it replaces', async () => {
    const app = await kit('Mine');
    const switches = { enabled: false, showTimeLeft: true };
    await app.edits.saveSchedule(MORNING, { ...app.routines.get(MORNING).schedule, ...switches });
    await app.add(
      edited(({ schedule }) => (schedule.showTimeLeft = false)),
      { mode: 'replace' },
    );
    expect([app.titles(), app.routines.get(MORNING).schedule]).toMatchObject([TITLES, switches]);
  });

  it('says first what would come twice, never, or not today', async () => {
    const app = await kit(TITLES[0].toUpperCase());
    const { routine } = await check(edited(({ tasks }) => (tasks[1].weekdays = 0b100000)));
    const [morning, afterSchool] = theirs(app);
    expect(notesOnArrival(routine, morning, true).slice(2)).toEqual([
      `With Add, these would come twice: ${TITLES[0]}`,
      expect.stringContaining('from next time'),
    ]);
    expect(notesOnArrival(routine, afterSchool, false).slice(1)).toEqual([
      'It keeps its own days and times.',
      expect.stringContaining(TITLES[1]),
    ]);
  });

  it('brings its photo to one that has none, until that is undone', async () => {
    const app = await kit();
    const file = edited((routine) => (routine.photo = routine.tasks.find(({ photo }) => photo).photo));
    const undo = await app.add(file);
    expect(app.routines.get(MORNING).photo).toMatch(/\.jpg$/);
    await undo();
    expect(app.routines.get(MORNING).photo).toBeNull();
  });

  it('can stand beside its slot instead', async () => {
    const app = await kit('Mine');
    await app.add(LATER, NEW);
    expect([app.titles(), theirs(app)[3]]).toMatchObject([
      ['Mine'],
      { name: 'Morning 2', nameKey: null, schedule: { endTime: '10:15' } },
    ]);
  });
});

it.each(['Piano', 'Bedtime'])('“%s”, started by hand, leaves another routine’s times alone', async (name) => {
  const app = await kit();
  const bedtime = { ...MORNING, routineId: 'bedtime' };
  const { schedule } = app.routines.get(bedtime);
  const file = ownFile(name, { byHand: true });
  expect(await offered(app, file)).toBeNull();
  await app.add(file, { ...bedtime, mode: 'replace' });
  expect([app.titles(bedtime), app.routines.get(bedtime).schedule]).toEqual([TITLES, schedule]);
});

it('supplied titles arrive in the app’s language, and typed ones as they were typed', async () => {
  const app = await kit();
  const file = edited((routine) => {
    Object.assign(routine, { standard: null, name: 'Deberes', nameKey: 'routine-homework' });
    routine.tasks[1].title = 'Vístete';
    routine.tasks[1].steps[1].text = 'La camiseta';
    Object.assign(routine.tasks[2], { title: '\0<b>{name}</b> ', titleKey: null });
  });
  await app.add(file, NEW);
  expect(theirs(await home(app))[3]).toMatchObject({
    name: 'Homework',
    nameKey: 'routine-homework',
    tasks: [
      {},
      { title: 'Get dressed', titleKey: 'shirt', steps: [{}, { text: 'Your top', textKey: 'step-top' }, {}] },
      { title: '<b>{name}</b>', titleKey: null },
      {},
    ],
  });
});

it('the same file twice, and back in the family that sent it, gives copies that share nothing', async () => {
  const app = await kit();
  const long = `${'🐢'.repeat(27)}👨‍👩‍👧 👨‍👩‍👧`;
  await app.add(ownFile(long), NEW);
  const { bytes } = await app.send(theirs(app)[3]);
  expect(await offered(app, bytes)).toBeNull();
  await app.add(bytes, NEW);
  await app.add(bytes, NEW);
  const [first, second, third] = theirs(app).slice(3);
  expect([first.name, second.name, third.name]).toEqual([
    long,
    `${long.split(' ')[0]} 2`,
    `${long.split(' ')[0]} 3`,
  ]);
  const held = ({ tasks }) => [
    ...mediaIn(tasks),
    ...tasks.flatMap((task) => [task, ...task.steps].map(({ id }) => id)),
  ];
  expect([intersection(held(first), held(second)), intersection(held(second), held(third))]).toEqual([
    [],
    [],
  ]);
  for (const routine of [first, second]) await app.get(OwnRoutines).delete(routine);
  await app.get(Media).sweep();
  expect(app.disk.media.names().sort()).toEqual(mediaIn(third).sort());
  await app.restore(await app.backUp());
  expect(theirs(app)[3].tasks).toEqual(third.tasks);
});

describe('at a limit', () => {
  it('a thirteenth routine is refused before anything is written, and the tasks can join one of the twelve', async () => {
    const app = await kit();
    await addOwn(app, 'piano', ...'ABCDEFGH');
    await app.add(ownFile('Swim'), theirs(app)[3]);
    const before = app.stored();
    app.disk.freeBytes = 0;
    await expect(app.add(ownFile('Swim'), NEW)).rejects.toThrow('up to 12 routines');
    expect([app.stored(), app.titles(theirs(app)[3])]).toEqual([before, TITLES]);
    expect([await offered(app, ownFile('Piano')), await offered(app, ownFile('Swim'))]).toEqual([
      'piano',
      null,
    ]);
  });

  it('a 51st task is refused before anything is written, while replacing fits', async () => {
    const app = await kit(...Array.from({ length: 47 }, (_, at) => `Task ${at}`));
    const before = app.stored();
    app.disk.freeBytes = 0;
    await expect(app.add(RELEASED)).rejects.toThrow('would make 51');
    expect(app.stored()).toEqual(before);
    app.disk.freeBytes = Infinity;
    await app.add(RELEASED, { mode: 'replace' });
    expect(app.titles()).toEqual(TITLES);
  });
});

describe('Undo', () => {
  it.each([{ mode: 'add' }, { mode: 'replace' }, NEW])(
    'is exact, and takes the new files and no others: %o',
    async (placing) => {
      const app = await kit('Mine');
      await app.add(RELEASED);
      const before = [theirs(app), app.stored().files];
      let endOffer;
      let offer;
      // As the toast does, with a sweep falling due while the files are written.
      const write = app.disk.writeFile.bind(app.disk);
      app.disk.writeFile = (options) => (void app.get(Media).sweep(), write(options));
      const undo = await app.add(LATER, placing, () => {
        offer = app.get(Media).withoutSweeping(() => new Promise((resolve) => (endOffer = resolve)));
      });
      expect(app.disk.media.names()).toHaveLength(8);
      await undo();
      endOffer();
      await offer;
      expect([theirs(app), app.stored().files]).toEqual(before);
    },
  );

  it('a run under way carries on through a replacement and its undo', async () => {
    const app = await kit('A', 'B');
    const key = { ...MORNING, day: '2027-01-11' };
    await app.runs.start(app.routines.get(MORNING), key.day);
    await app.runs.finishTask(key, app.routines.get(MORNING).tasks[0].id);
    const state = () => [
      app.runs.find(key).queue.map(({ title }) => title),
      app.runs.earningsOf(key.childId).stars,
    ];
    const undo = await app.add(RELEASED, { mode: 'replace' });
    expect([app.titles(), state()]).toEqual([TITLES, [['B'], 1]]);
    await undo();
    expect([app.titles(), state()]).toEqual([
      ['A', 'B'],
      [['B'], 1],
    ]);
  });
});

it.each([
  ['the files', (app) => (app.disk.freeBytes = 30_000)],
  ['the routine', (app) => (app.sqlite.diskFull = true)],
])('a disk with no room for %s changes nothing, and keeps no file', async (_, fill) => {
  const app = await kit('Mine');
  const before = app.stored();
  fill(app);
  await expect(app.add(RELEASED, { mode: 'replace' })).rejects.toThrow(/space|full/);
  expect([app.stored(), app.titles()]).toEqual([before, ['Mine']]);
});

it('leaves what was there or the whole routine, wherever the app is closed', async () => {
  const file = await check(RELEASED);
  const outcomes = [];
  for (let moment = 0, finished = false; !finished; moment++) {
    const app = await kit('Mine');
    finished = await closedAt(app, moment, () =>
      app.get(Arrivals).add(
        file,
        { ...MORNING, mode: 'replace' },
        () => undefined,
        () => undefined,
      ),
    );
    const after = await home(app);
    await after.get(Media).sweep();
    const isNew = after.titles().length > 1;
    expect([after.titles(), after.disk.media.names().sort()]).toEqual([
      isNew ? TITLES : ['Mine'],
      mediaIn(after.routines.get(MORNING)).sort(),
    ]);
    outcomes.push(isNew);
  }
  expect(outcomes.length).toBeGreaterThan(8);
  expect([outcomes[0], outcomes.at(-1), outcomes]).toEqual([false, true, outcomes.toSorted()]);
});
