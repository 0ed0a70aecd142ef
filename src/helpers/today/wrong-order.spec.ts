import { launch } from '../launch.fixture';
import { describe, expect, it } from 'vitest';
import { nextScreen } from '../../models/agenda/next-screen';
import { BackupAudit } from '../../models/backup/backup-audit';
import { TABLES } from '../../models/backup/backup-rows';
import { describeTime } from '../../models/day';
import { at } from '../../models/examples.fixture';
import { readyRoutines } from '../../models/routines/ready-routines';
import { wholeTask } from '../../models/routines/task.fixture';
import { startTimer } from '../../models/runs/timer';
import { foldedAmong } from '../../models/today/today';
import { DaysOffEdits } from '../days-off/days-off-edits';
import { FirstThenEdits } from '../first-then/first-then-edits';
import { FirstThens } from '../first-then/first-thens';
import { OwnRoutines } from '../routines/own-routines';
import { WeDidThis } from './we-did-this';
import { Yesterdays } from './yesterdays';

const [MONDAY, TUESDAY] = ['2027-01-11', '2027-01-12'];
const [A, B, C] = ['Kit-A', 'Kit-B', 'Kit-C'];
const halfPastSeven = () => describeTime(7 * 60 + 30);
const PILL = wholeTask({ title: 'Pill', withGrownUp: true });

/** Monday at 07:30. Morning is A, B with a timer, and C. The other two are the starter routines. */
async function morning(...done: string[]) {
  const app = await launch(undefined, at(`${MONDAY} 07:30`));
  const tasks = [{ title: 'A', stars: 2 }, { title: 'B', timerSeconds: 300 }, { title: 'C' }];
  const key = { ...(await app.addChild('Kit', ...tasks)), day: MONDAY };
  const { childId } = key;
  await app.edits.addStarters(childId);
  const play = async (run, ...ids) => {
    await app.runs.start(run, MONDAY);
    for (const id of ids) await app.runs.finishTask(run, id);
  };
  if (done.length > 0) await play(key, ...done);
  return {
    app,
    key,
    childId,
    play,
    entry: (id = 'morning') => app.today.of(childId).find(({ routine }) => routine.routineId === id),
    agenda: () => app.agendas.exactlyNow(childId),
    only: (id) => app.routines.get(key).tasks.filter((task) => task.id === id),
    clock: (time, day = MONDAY) => app.setClock(at(`${day} ${time}`)),
  };
}

describe('Do again', () => {
  it('called off at bedtime leaves Bedtime leading', async () => {
    const { app, entry, agenda, only, clock } = await morning(A);
    await clock('19:20');
    await app.today.doAgain(entry(), only(A));
    expect(agenda().lead.offer.routineId).toBe('morning');
    await app.today.letGo(entry(), A);
    expect(agenda().lead.offer.routineId).toBe('bedtime');
  });

  it('leaves a finished routine finished, while it is under way and after nobody took it up', async () => {
    const { app, entry, agenda, clock } = await morning(A, B, C);
    await app.today.doAgain(entry());
    expect(entry()).toMatchObject({ summary: 'Finished, and under way again', done: 3, total: 3 });
    await clock('08:05');
    expect(entry().summary).toBe(`Finished at ${halfPastSeven()}`);
    await clock('16:00');
    expect([entry().summary, agenda().offers[0].state]).toEqual([`Finished at ${halfPastSeven()}`, 'done']);
  });

  it('leaves a "First, then" that was promised', async () => {
    const { app, childId, entry, only } = await morning(A);
    const look = { picture: 'shoes', photo: null } as const;
    await app.get(FirstThenEdits).begin(childId, look, look);
    await app.today.doAgain(entry(), only(A));
    expect(app.get(FirstThens).of(childId)).toMatchObject({ second: look });
  });

  it('pauses the timer of another routine', async () => {
    const { app, key, childId, entry } = await morning(A);
    await app.runs.changeTimer(key, B, startTimer);
    const [first] = entry('afterSchool').routine.tasks;
    await app.get(WeDidThis).mark({ childId, routineId: 'afterSchool', day: MONDAY }, [first.id]);
    await app.today.doAgain(entry('afterSchool'));
    expect(app.runs.find(key).queue[0].timer.state).toBe('paused');
  });

  it('brings no second news of growth that "We did this" has shown', async () => {
    const { app, key, entry, only } = await morning(A);
    await app.today.doAgain(entry(), only(A));
    await app.get(WeDidThis).mark(key, [B, C]);
    expect(entry().summary).toBe('Finished, and under way again');
    await app.runs.markStarsShown([key]);
    await app.runs.finishTask(key, A);
    expect(app.runs.find(key)).toMatchObject({ cheerDue: true, repeated: true });
  });

  it('on a run that a rest day cut short keeps the child for the burst of stars', async () => {
    const { app, key, entry, agenda, only } = await morning(A);
    await app.get(DaysOffEdits).add({ childId: null, firstDay: MONDAY, lastDay: MONDAY, runsLike: null });
    await app.today.doAgain(entry(), only(A));
    await app.runs.finishTask(key, A);
    const goesTo = (cheering) =>
      nextScreen({ name: 'player', run: app.runs.find(key), cheering }, { agenda: agenda() }, Date.now());
    expect([goesTo(true), goesTo(false)]).toEqual([null, { name: 'home' }]);
  });

  it('of yesterday’s routine says whose day it is after the night has ended', async () => {
    const { app, entry, only, clock } = await morning(A);
    await clock('03:50', TUESDAY);
    await app.today.doAgain(entry(), only(A));
    await clock('04:05', TUESDAY);
    expect(entry().summary).toBe('Yesterday · 1 of 3 done');
  });
});

describe('a routine that is started by hand', () => {
  async function goingOut() {
    const family = await morning();
    const ready = readyRoutines(false).find(({ schedule }) => schedule.byHand);
    const key = { ...(await family.app.get(OwnRoutines).add(family.childId, ready)), day: MONDAY };
    const entry = () => family.entry(key.routineId);
    await family.app.today.startNow(entry());
    return { ...family, key, entry, ids: entry().routine.tasks.map(({ id }) => id) };
  }

  it('can be started whole after every task was let go', async () => {
    const { app, entry, ids } = await goingOut();
    for (const id of ids) await app.today.letGo(entry(), id);
    expect(entry().actions).toEqual(['another']);
    await app.today.startAgain(entry());
    expect(entry().run.queue.map(({ id }) => id)).toEqual(ids);
  });

  it('is offered no changes once finished, since those would start it', async () => {
    const { entry, key, ids, play } = await goingOut();
    await play(key, ids[0]);
    expect(entry().isOver).toBe(false);
    await play(key, ...ids);
    expect(entry().isOver).toBe(true);
  });
});

describe('an edit under a running timer', () => {
  it('pauses it if "Use changes today" puts another task in front', async () => {
    const { app, key, entry } = await morning(A);
    await app.runs.changeTimer(key, B, startTimer);
    await app.edits.moveTask(key, C, 0);
    await app.today.useChanges(entry());
    expect(entry().run.queue.map(({ id, timer }) => [id, timer.state])).toEqual([
      [C, 'ready'],
      [B, 'paused'],
    ]);
  });

  it('leaves its task in front before the first Done, and the rest follow the edit', async () => {
    const { app, key, entry, play } = await morning();
    await app.edits.moveTask(key, B, 0);
    await play(key);
    await app.runs.changeTimer(key, B, startTimer);
    await app.edits.moveTask(key, C, 0);
    expect(entry().run.queue.map(({ id }) => id)).toEqual([B, C, A]);
  });
});

describe('once a routine’s time has passed', () => {
  it('no changes are offered for today', async () => {
    const { app, key, entry, clock } = await morning(A, B, C);
    await clock('12:00');
    await app.edits.saveTask(key, PILL);
    expect(entry()).toMatchObject({ hasChanges: true, isOver: false });
    await clock('20:00');
    expect(entry().isOver).toBe(true);
  });

  it('a deleted task says so, needs nobody and pays nothing', async () => {
    const { app, key, childId, entry, clock } = await morning(A, B);
    await app.edits.saveTask(key, PILL, 'pill');
    await app.today.useChanges(entry());
    await clock('16:00');
    expect(entry().summary).toContain('“Pill” needs you');
    await app.edits.deleteTask(key, 'pill');
    expect([entry().summary, entry().tasks.at(-1).story]).toEqual([
      '2 of 4 done',
      'Not done · Deleted since · With a grown-up',
    ]);
    await app.get(WeDidThis).mark(key, [C, 'pill']);
    expect([app.runs.earningsOf(childId).stars, entry().run.complete]).toEqual([4, true]);
  });
});

describe('a task with a grown-up', () => {
  const TUESDAYS = 0b10;
  const reschedule = ({ app, key }, change) =>
    app.edits.saveSchedule(key, { ...app.routines.get(key).schedule, ...change });
  const save = ({ app, key }, change = {}) => app.edits.saveTask(key, { ...PILL, ...change }, 'pill');
  /** Whether the lock has its mark, after a restart. */
  const isMarked = async ({ app, childId }) =>
    (await launch(app.sqlite)).agendas.glanceAt(childId).waitsForGrownUp;

  it.each([
    ['is added while its routine is still open', null, '10:30', save],
    ['is added once its routine has closed', null, '20:00', save],
    ['is given today', (home) => save(home, { weekdays: TUESDAYS }), '16:00', save],
    [
      'has its routine switched back on',
      (home) => save(home).then(() => reschedule(home, { enabled: false })),
      '16:00',
      (home) => reschedule(home, { enabled: true }),
    ],
    [
      'is added, and has its routine moved to a time gone by',
      (home) => reschedule(home, { startTime: '13:00', endTime: '14:00' }),
      '12:00',
      (home) => save(home).then(() => reschedule(home, { startTime: '07:00', endTime: '07:30' })),
    ],
  ])('that %s after the end time does not look missed, then or next day', async (_, early, time, late) => {
    const home = await morning();
    await early?.(home);
    await home.clock(time);
    await late(home);
    expect(await isMarked(home)).toBe(false);
    const audit = new BackupAudit(Date.now());
    for (const table of TABLES)
      expect(() => audit.check(table, home.app.sqlite.rows(`SELECT * FROM ${table};`))).not.toThrow();
    const next = await launch(home.app.sqlite, at(`${TUESDAY} 05:00`));
    expect((await next.get(Yesterdays).of(home.childId)).flatMap(({ misses }) => misses)).toEqual([]);
  });

  it('that is added late is missed once its routine has been moved later and has ended', async () => {
    const home = await morning();
    await home.clock('16:00');
    await save(home);
    await reschedule(home, { startTime: '17:00', endTime: '17:30' });
    await home.clock('17:30');
    expect(await isMarked(home)).toBe(true);
  });

  it.each([
    ['renamed', (home) => save(home, { title: 'Tablet' })],
    ['deleted and brought back', async ({ app, key }) => (await app.edits.deleteTask(key, 'pill'))()],
    ['switched off and on', (home) => save(home, { withGrownUp: false }).then(() => save(home))],
    ['moved to another day and back', (home) => save(home, { weekdays: TUESDAYS }).then(() => save(home))],
    [
      'in a routine that is switched off and on',
      (home) => reschedule(home, { enabled: false }).then(() => reschedule(home, { enabled: true })),
    ],
  ])('that was missed keeps its mark when it is %s', async (_, edit) => {
    const home = await morning();
    await save(home);
    await home.clock('20:00');
    await edit(home);
    expect(await isMarked(home)).toBe(true);
  });
});

it('Today says when a task with a grown-up was marked', async () => {
  const { app, key, entry } = await morning();
  await app.edits.saveTask(key, PILL, 'pill');
  await app.get(WeDidThis).mark(key, [A, 'pill']);
  expect(entry().tasks.map(({ story }) => story)).toEqual([
    'Done away from the app',
    'To do',
    'To do',
    `Done away from the app · Marked at ${halfPastSeven()}`,
  ]);
});

it.each([
  ['07:30', ['afterSchool', 'bedtime']],
  ['14:30', ['bedtime']],
  ['20:00', ['morning', 'afterSchool']],
])(
  'at %s, Today folds away the routines that the child cannot start and has not begun',
  async (time, ids) => {
    const { app, childId, clock } = await morning();
    await clock(time);
    expect(foldedAmong(app.today.of(childId)).map(({ routine }) => routine.routineId)).toEqual(ids);
  },
);

it('an undo puts days off back in their order, since the later of two decides', async () => {
  const { app, entry } = await morning();
  const edits = app.get(DaysOffEdits);
  const days = { childId: null, firstDay: MONDAY, lastDay: TUESDAY };
  const first = await edits.add({ ...days, runsLike: null });
  await edits.add({ ...days, runsLike: 5 });
  const before = [app.routines.daysOff(), entry().summary];
  const undo = edits.noteForUndo();
  await edits.remove(first);
  await undo();
  expect([(await launch(app.sqlite)).routines.daysOff(), entry().summary]).toEqual(before);
});

it('a full disk does not shut a child inside a "First, then"', async () => {
  const { app, childId } = await morning();
  const [edits, look] = [app.get(FirstThenEdits), { picture: 'shoes', photo: null } as const];
  await edits.begin(childId, look, look);
  app.sqlite.diskFull = true;
  await expect(edits.finishFirst(childId)).rejects.toThrow('full');
  expect(app.get(FirstThens).of(childId).firstDoneAt).toBe(Date.now());
  await expect(edits.leave(childId)).rejects.toThrow('full');
  expect(app.get(FirstThens).of(childId)).toBeUndefined();
});
