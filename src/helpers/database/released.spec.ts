import { launch } from '../launch.fixture';
import { readdirSync, readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { expect, it, vi } from 'vitest';
import { travellingRows } from '../../models/backup/backup';
import { BackupAudit } from '../../models/backup/backup-audit';
import { TABLES } from '../../models/backup/backup-rows';
import { dueThen } from '../../models/routines/plan-history';
import { putBack } from '../../models/runs/run-corrections';
import { timeLeft } from '../../models/runs/timer';
import { History } from '../insights/history';
import { Media } from '../media/media';
import { Rewards } from '../rewards/rewards';
import { PhoneSqlite } from './phone-sqlite.fixture';

const FOLDER = `${import.meta.dirname}/released`;

it('has a database from every released format', () => {
  expect(readdirSync(FOLDER)).toEqual(expect.arrayContaining(['format-1.db', 'format-2.db']));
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
