import { launch } from '../launch.fixture';
import { readdirSync, readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';
import { travellingRows } from '../../models/backup/backup';
import { BackupAudit } from '../../models/backup/backup-audit';
import { TABLES } from '../../models/backup/backup-rows';
import { FORMAT } from '../../models/formats/format';
import { wholePictureIn } from '../../models/media/photo';
import { dueThen, pastPlanOn } from '../../models/routines/plan-history';
import { putBack } from '../../models/runs/run-corrections';
import { timeLeft } from '../../models/runs/timer';
import { FirstThens } from '../first-then/first-thens';
import { Places } from '../garden/places';
import { History } from '../insights/history';
import { Media } from '../media/media';
import { Rewards } from '../rewards/rewards';
import { MIGRATIONS } from './migrations';
import { PhoneSqlite } from './phone-sqlite.fixture';
import { sql } from './sql';

const FOLDER = `${import.meta.dirname}/released`;

it('has a database from every released format', () => {
  expect(readdirSync(FOLDER)).toEqual(expect.arrayContaining(['format-1.db', 'format-2.db', 'format-3.db']));
});

// A device that already has a format never runs its migration again, so a change there would not reach it.
it.each([1, 2, 3])('still migrates to the very schema that was released as format %i', (format) => {
  const migrated = new PhoneSqlite();
  migrated.open();
  migrated.executeSet({
    set: MIGRATIONS.slice(0, format)
      .flat()
      .map((statement) => (statement.includes('?') ? sql(statement, '2027-01-11') : sql(statement))),
  });
  const released = new PhoneSqlite(readFileSync(`${FOLDER}/format-${format}.db`));
  const schema = 'SELECT name, sql FROM sqlite_master ORDER BY name;';
  expect(released.rows('PRAGMA user_version;')).toEqual([{ user_version: format }]);
  expect(migrated.rows(schema)).toEqual(released.rows(schema));
});

it('has one migration for each format', () => {
  expect(MIGRATIONS).toHaveLength(FORMAT);
});

// Release 0.1.0 wrote this file through its screens, in New York time. It must never be regenerated.
it('opens the database of release 0.1.0 whole, with foreign keys on', async () => {
  const sqlite = new PhoneSqlite(readFileSync(`${FOLDER}/format-1.db`));
  const { problem, children, routines, runs, settings, gate, agendas } = await launch(
    sqlite,
    Date.parse('2027-01-14T07:35:30-05:00'),
  );
  expect(problem).toBeNull();
  expect(sqlite.rows('PRAGMA foreign_keys;')).toEqual([{ foreign_keys: 1 }]);
  expect(sqlite.rows('PRAGMA foreign_key_check;')).toEqual([]);

  expect(children.all()).toMatchObject([
    { name: 'Štěpán 🦄', avatar: 'lion', buddy: 'bunny', readAloud: true },
    { name: 'Sam', avatar: 'panda', buddy: 'fox', readAloud: false },
  ]);
  const [first, second] = children.all().map(({ id }) => id);
  expect(routines.of(first).map(({ tasks }) => tasks.length)).toEqual([5, 4, 5]);
  expect(routines.of(first)[0].tasks[1].steps.map(({ text }) => text)).toEqual([
    'Underwear and socks',
    'Your top',
    'Trousers or skirt',
  ]);
  expect(routines.of(second)[2]).toMatchObject({
    schedule: { enabled: true, startTime: '19:00', endTime: '00:30', weekdays: 0b0111111 },
    tasks: [{ title: 'Say "good night"', picture: 'star', stars: 3 }],
  });
  expect([settings.get('soundOn'), gate.challenge()]).toEqual([false, 'type']);
  expect(sqlite.rows('SELECT DISTINCT plans_known_from AS day FROM children;')).toEqual([
    { day: '2027-01-14' },
  ]);
  expect([first, second].map((id) => runs.earningsOf(id))).toEqual([
    { stars: 3, gardenRuns: 0 },
    { stars: 9, gardenRuns: 3 },
  ]);
  expect(sqlite.rows('SELECT day, cycles FROM calm_sessions;')).toEqual([{ day: '2027-01-14', cycles: 5 }]);

  const [run] = runs.of(first);
  expect(run.closed.map(({ title }) => title)).toEqual(['Get dressed', 'Eat breakfast']);
  expect(run.queue).toMatchObject([
    { title: 'Brush your teeth', skipped: false },
    { title: 'Put on shoes', skipped: false },
    { title: 'Go to the toilet', skipped: true },
  ]);
  expect(agendas.of(first).lead).toMatchObject({ state: 'start', offer: { run } });
  expect(timeLeft(run.queue[0].timer, 120_000, Date.now())).toBe(90_000);
  for (const { id } of run.queue) await runs.finishTask(run, id);
  expect(runs.earningsOf(first)).toEqual({ stars: 6, gardenRuns: 1 });
});

// Release 0.2.0 wrote this file through its screens, after restoring the pinned backup, which holds its
// photos and voice-over. It must never be regenerated.
it('opens the database of release 0.2.0 whole', async () => {
  const sqlite = new PhoneSqlite(readFileSync(`${FOLDER}/format-2.db`));
  const app = await launch(sqlite, Date.parse('2027-01-18T07:35-05:00'));
  expect([app.problem, sqlite.rows('PRAGMA foreign_key_check;')]).toEqual([null, []]);
  const [first, second] = app.children.all().map(({ id }) => id);

  const [morning] = app.routines.of(first);
  expect(morning).toMatchObject({
    schedule: {
      showTimeLeft: true,
      otherTimes: { startTime: '08:00', endTime: '09:00', weekdays: 0b1100000 },
    },
    daysOff: [{ childId: null, firstDay: '2027-02-15', lastDay: '2027-02-19', runsLike: 5 }],
  });
  expect(morning.tasks[4]).toMatchObject({ title: 'Put on shoes', weekdays: 0b0111111, withGrownUp: true });
  const { plans } = await app.get(History).between(first, '2027-01-11', '2027-01-17');
  expect(['2027-01-13', '2027-01-17'].map((day) => dueThen(morning, plans, day)?.tasks.length)).toEqual([
    undefined,
    5,
  ]);

  const files = Object.keys(unzipSync(readFileSync(`${FOLDER}/../../backup/released/format-2.zip`)));
  const named = (await app.get(Media).named()).map((name) => `media/${name}`);
  expect(named).toHaveLength(3);
  expect(files).toEqual(expect.arrayContaining(named));

  const rewards = app.get(Rewards);
  expect([rewards.balanceOf(second), rewards.jarOf(second).goal.title]).toEqual([3, 'Trip to the zoo']);
  expect(app.gate.answer('0420')).toBe(true);

  const key = { childId: first, routineId: 'morning', day: '2027-01-18' };
  const run = app.runs.find(key);
  expect(putBack(run, morning, run.closed[1].id, Date.now()).queue.map(({ title }) => title)).toContain(
    'Eat breakfast',
  );
  expect(run.closed.map(({ title, outcome }) => `${title} ${outcome}`)).toEqual([
    'Go to the toilet done',
    'Eat breakfast letGo',
  ]);
  expect(run.queue).toMatchObject([
    { title: 'Go to the toilet' },
    { title: 'Brush your teeth' },
    { title: 'Put on shoes' },
    { title: 'Get dressed', step: 1, skipped: true },
  ]);
  for (const { id } of run.queue.slice(0, 3)) await app.runs.finishTask(key, id, 'grownUp');
  expect(app.runs.earningsOf(first)).toEqual({ stars: 6, gardenRuns: 0 });
});

it.each([1, 2])('leaves nothing of format %i that a backup would refuse', async (format) => {
  const { sqlite } = await launch(new PhoneSqlite(readFileSync(`${FOLDER}/format-${format}.db`)));
  const audit = new BackupAudit(Date.now());
  for (const table of TABLES)
    audit.check(table, travellingRows(table, sqlite.rows(`SELECT * FROM ${table};`)));
  expect(audit.summary()).toHaveLength(2);
  expect(sqlite.rows('SELECT DISTINCT title, title_key AS key FROM tasks;')).toEqual(
    expect.arrayContaining([
      { title: 'Get dressed', key: 'shirt' },
      { title: 'Say "good night"', key: null },
    ]),
  );
  expect(
    sqlite.rows("SELECT DISTINCT title_key AS key FROM closed_tasks WHERE title = 'Eat breakfast';"),
  ).toEqual([{ key: 'breakfast' }]);
});

// Release 0.2.0 wrote this file, from random taps and corrections of 20 children, and what it then made of each.
it('carries on the runs of release 0.2.0 with the same tasks, stars and garden', async () => {
  vi.stubEnv('TZ', 'UTC');
  const app = await launch(
    new PhoneSqlite(readFileSync(`${FOLDER}/format-2-runs.db`)),
    Date.parse('2027-01-11T07:30Z'),
  );
  const runs = app.children.all().map(({ id }) => app.today.of(id)[0].run);
  expect(
    runs.map((run) => ({
      left: run.queue.map(({ title, step }) => `${title} ${step}`).join(', '),
      cheerDue: run.cheerDue,
      ...app.runs.earningsOf(run.childId),
    })),
  ).toEqual(JSON.parse(readFileSync(`${FOLDER}/format-2-runs.json`, 'utf8')));
  expect(
    runs.filter(({ closed }) => closed.some(({ outcome }) => outcome === 'letGo')).length,
  ).toBeGreaterThan(5);
});

// Release 0.3.0 wrote this file through its screens, in New York time, on top of 35 generated mornings in
// format 2. The pinned backup holds its photos and voice-over. It must never be regenerated.
describe('the database of release 0.3.0', () => {
  const [MONDAY, TUESDAY] = ['2027-01-11', '2027-01-12'];
  const PHOTO = expect.stringMatching(/\.jpg$/);

  async function open() {
    vi.stubEnv('TZ', 'America/New_York');
    const sqlite = new PhoneSqlite(readFileSync(`${FOLDER}/format-3.db`));
    const app = await launch(sqlite, Date.parse(`${TUESDAY}T09:20-05:00`));
    expect([app.problem, sqlite.rows('PRAGMA foreign_key_check;')]).toEqual([null, []]);
    const [kit, sam] = app.children.all().map(({ id }) => id);
    const run = (childId, routineId, day) => app.runs.find({ childId, routineId, day });
    return { ...app, kit, sam, run };
  }

  it('has its children, settings, draft and media', async () => {
    const app = await open();
    expect(app.children.all()).toMatchObject([
      { name: 'Kit', photo: PHOTO, nudge: true, isOlder: false },
      { name: 'Sam', photo: null, nudge: false, isOlder: true },
    ]);
    expect(app.sqlite.rows('SELECT misses_seen AS day FROM children ORDER BY position;')).toEqual([
      { day: MONDAY },
      { day: null },
    ]);
    expect(Object.keys(app.settings.get('knowsCountedFrom'))).toEqual([
      app.routines.of(app.kit)[0].tasks[1].id,
    ]);
    expect(app.settings.get('draft').edit).toMatchObject({ title: 'Half typed' });

    const files = Object.keys(unzipSync(readFileSync(`${FOLDER}/../../backup/released/format-3.zip`)));
    const named = (await app.get(Media).named()).map((name) => `media/${name}`);
    expect(named).toHaveLength(6);
    expect(files).toEqual(expect.arrayContaining(named));
  });

  it('has its routines, with supplied titles in the language of the app', async () => {
    const app = await open();
    expect(app.routines.of(app.kit)).toMatchObject([
      { name: 'Morning', tint: 'morning', startsDay: true, schedule: { endTime: '10:00', remind: true } },
      { name: 'After school', tint: 'afterSchool', startsDay: false, schedule: { remind: false } },
      { name: 'Bedtime', picture: 'moon' },
      {
        name: 'Piano',
        nameKey: null,
        picture: 'keyboard',
        photo: PHOTO,
        tint: null,
        schedule: { startTime: '18:15', endTime: '18:45', weekdays: 0b0011111, byHand: false },
        tasks: [{ title: 'Scales' }],
      },
      {
        name: 'Getting ready to go out',
        schedule: { byHand: true },
        tasks: [{ title: 'Go to the toilet' }, { title: 'Put on shoes' }, { titleKey: 'coat' }],
      },
    ]);
    expect(app.sqlite.rows('SELECT name FROM routines WHERE by_hand;')).toEqual([
      { name: 'Prepararse para salir' },
    ]);
    expect(app.routines.withDeletedOf(app.kit).map(({ name }) => name)).toContain('Weekend chores');

    const { tasks } = app.routines.of(app.kit)[0];
    expect(tasks).toMatchObject([
      { title: 'Go to the toilet', titleKey: 'toilet', known: false },
      {
        title: 'Get dressed',
        known: true,
        voice: { file: expect.stringMatching(/\.webm$/) },
        steps: [
          { text: 'Socks', textKey: null },
          { text: 'Your top', textKey: 'step-top' },
        ],
      },
      { title: 'Red boots', titleKey: null, picture: 'shoes' },
    ]);
    expect(wholePictureIn(tasks[1].photo)).toEqual({ width: 60, height: 80 });
    expect(app.routines.of(app.sam)[0].tasks.map(({ title }) => title)).toEqual([
      'Make your bed',
      'Get dressed',
      'Eat breakfast',
      'Brush your teeth',
      'Pack your bag',
      'Vitamin',
    ]);
  });

  it('has its stars, place, rewards and "First, then"', async () => {
    const app = await open();
    expect([app.runs.earningsOf(app.kit), app.runs.shownOf(app.kit), app.runs.earningsOf(app.sam)]).toEqual([
      { stars: 186, gardenRuns: 37 },
      { stars: 184, gardenRuns: 36 },
      { stars: 2, gardenRuns: 2 },
    ]);
    expect(app.get(Places).journeyOf(app.kit)).toMatchObject({
      album: [],
      current: { place: 'farm', things: ['horse'] },
    });

    const rewards = app.get(Rewards);
    expect(rewards.of(app.kit)).toMatchObject([
      { title: 'Ice cream', titleKey: 'ice-cream', cost: 25 },
      { title: 'Kite', titleKey: null, cost: 300 },
    ]);
    expect([rewards.balanceOf(app.kit), rewards.of(app.sam).length]).toEqual([161, 1]);
    expect(app.sqlite.rows('SELECT title_key, cost, ends_goal FROM redemptions;')).toEqual([
      { title_key: 'ice-cream', cost: 25, ends_goal: 1 },
    ]);

    expect(app.get(FirstThens).of(app.sam)).toMatchObject({
      day: TUESDAY,
      first: { photo: PHOTO },
      second: { photo: PHOTO },
      firstDoneAt: expect.any(Number),
    });
  });

  it('has its history, and the rest days that were ended early', async () => {
    const app = await open();
    const [morning, afterSchool] = app.routines.of(app.kit);
    const { plans } = await app.get(History).between(app.kit, '2027-01-10', TUESDAY);
    expect(['2027-01-10', MONDAY].map((day) => dueThen(morning, plans, day).tasks[3])).toMatchObject([
      { title: 'Put on shoes', titleKey: 'shoes', stars: 1 },
      { title: 'Red boots', titleKey: null, stars: 1 },
    ]);
    expect(pastPlanOn(afterSchool, plans, MONDAY).closes).toBe(18 * 60 + 15);
    expect(app.run(app.kit, 'morning', MONDAY).closed.filter(({ repeatedAt }) => repeatedAt)).toMatchObject([
      { title: 'Eat breakfast', titleKey: 'breakfast' },
    ]);
    expect(app.run(app.kit, 'afterSchool', MONDAY).queue).toMatchObject([
      { title: 'Have a snack', deletedLate: true },
      { title: 'Practise reading' },
      { title: 'Wash your hands', skipped: true },
    ]);
    expect(app.run(app.kit, 'bedtime', MONDAY)).toMatchObject({ closed: [], keptStars: [{ stars: 2 }] });
    expect(app.sqlite.rows('SELECT day FROM calm_sessions WHERE ended_at > started_at;')).toEqual([
      { day: MONDAY },
    ]);

    const [samsMorning] = app.routines.of(app.sam);
    const excused = samsMorning.tasks.slice(0, 5).map(({ id }) => id);
    expect(samsMorning.daysOff).toMatchObject([
      {
        firstDay: MONDAY,
        lastDay: TUESDAY,
        runsLike: null,
        lastDayOnly: [{ childId: app.sam, routineId: 'morning' }],
      },
    ]);
    expect([MONDAY, TUESDAY].map((day) => app.run(app.sam, 'morning', day))).toMatchObject([
      { queue: [], closed: [{ title: 'Vitamin', away: { seen: true, excused } }] },
      { queue: [], closed: [{ title: 'Vitamin', away: null }], excused },
    ]);
  });

  it('carries on the morning that was under way', async () => {
    const app = await open();
    const run = app.run(app.kit, 'morning', TUESDAY);
    expect(run).toMatchObject({
      window: { start: 6 * 60, end: 10 * 60 },
      closed: [
        { title: 'Go to the toilet', away: null },
        { title: 'Red boots', away: { seen: false } },
      ],
      tasks: [
        { title: 'Get dressed', step: 1, stepsShown: true, nudged: true, timer: { told: 'spoken' } },
        { title: 'Eat breakfast', deleted: true },
        { title: 'Red boots', setAside: true },
      ],
      queue: [{ title: 'Get dressed' }],
    });
    expect(
      app.runs
        .withUnseenStars(app.kit)
        .map(({ growthUnseen }) => growthUnseen)
        .sort(),
    ).toEqual([false, true]);
    await app.runs.finishTask(run, run.queue[0].id);
    expect(app.runs.earningsOf(app.kit)).toEqual({ stars: 188, gardenRuns: 38 });
  });
});
