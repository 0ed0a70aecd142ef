import { launch } from '../launch.fixture';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { timeLeft } from '../../models/timer';
import { SOUND_ON } from '../settings';
import { MIGRATIONS } from './migrations';
import { PhoneSqlite } from './phone-sqlite.fixture';

const FOLDER = `${import.meta.dirname}/released`;

it('has a database from every format before the one in development', () => {
  expect(readdirSync(FOLDER)).toHaveLength(MIGRATIONS.length - 1);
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
  expect([settings.get(SOUND_ON), gate.challenge()]).toEqual([false, 'type']);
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
