import { launch } from '../launch.fixture';
import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { MINUTE, shiftDay } from '../../models/day';
import { at, inEveryZone } from '../../models/examples.fixture';
import { describeRoutineFigures } from '../../models/insights/insight-words';
import { insightsOf, mondayOf } from '../../models/insights/insights';
import { SCHOOL_DAYS } from '../../models/routines/schedule';
import { wholeTask } from '../../models/routines/task.fixture';
import { PhoneSqlite } from '../database/phone-sqlite.fixture';
import { DaysOffEdits } from '../days-off/days-off-edits';
import { Rewards } from '../rewards/rewards';
import { History } from './history';
import { RecentHistory } from './recent-history';

async function weekOf(app, childId, monday) {
  const past = await app.get(History).between(childId, monday, shiftDay(monday, 6));
  return insightsOf(monday, app.routines.of(childId), past, app.agendas.of(childId));
}

/** Each move is a Done or a skip of the task in front, that many minutes after the last. */
async function play(app, routineKey, day, moves) {
  await app.setClock(at(`${day} 07:00`));
  await app.runs.start(app.routines.get(routineKey), day);
  for (const [move, minutes] of moves) {
    await app.setClock(Date.now() + minutes * MINUTE);
    await app.runs[move]({ ...routineKey, day }, app.runs.find({ ...routineKey, day }).queue[0].id);
  }
}

const done = (minutes) => ['finishTask', minutes];
const SKIP = ['skipTask', 1];
/** For tasks A and B, with what each day must add. */
const DAYS = {
  all: { moves: [done(2), done(5)], finished: 1, tasks: 2, skips: 0 },
  late: { moves: [SKIP, done(5), done(1)], finished: 1, tasks: 2, skips: 1 },
  never: { moves: [SKIP, done(5)], finished: 0, tasks: 1, skips: 1 },
  none: { finished: 0, tasks: 0, skips: 0 },
  off: { moves: [SKIP, done(9), done(9)], off: true },
};

inEveryZone(() => {
  // Between them, these weeks hold a clock change of each zone that has any.
  it.each(['2027-03-08', '2027-03-29', '2027-08-30', '2027-11-01'])(
    'the week of %s agrees with a separate count, whatever is edited afterwards',
    (monday) =>
      fc.assert(
        fc.asyncProperty(
          fc.array(fc.constantFrom(...Object.values(DAYS)), { minLength: 6, maxLength: 6 }),
          async (rest) => {
            const days = [DAYS.all, ...rest];
            const app = await launch(undefined, at(`${monday} 05:00`));
            const routineKey = await app.addChild('Kit', { title: 'A' }, { title: 'B' });
            for (const [index, { moves, off }] of days.entries()) {
              const day = shiftDay(monday, index);
              await app.setClock(at(`${day} 05:00`));
              if (off)
                await app.get(DaysOffEdits).add({ childId: null, firstDay: day, lastDay: day, runsLike: 5 });
              if (moves) await play(app, routineKey, day, moves);
              if (index % 3 === 0) await app.calmSessions.begin(routineKey.childId)(5);
            }
            await app.setClock(at(`${shiftDay(monday, 7)} 07:00`));
            const week = await weekOf(app, routineKey.childId, monday);

            const counted = days.filter(({ off }) => !off);
            const count = (part) => counted.reduce((sum, day) => sum + day[part], 0);
            expect(week.routines).toMatchObject([
              { finished: count('finished'), due: counted.length, usualTime: 7 * MINUTE },
            ]);
            expect(week.days.map(({ finished }) => finished)).toEqual(
              days.map(({ finished }) => finished ?? 0),
            );
            expect(week.tasks).toMatchObject({ finished: count('tasks'), due: 2 * counted.length });
            expect(week.mostSkipped?.amount ?? 0).toBe(count('skips'));
            expect(week).toMatchObject({ calmVisits: 3, slowest: { title: 'B', amount: 5 * MINUTE } });

            await app.edits.saveSchedule(routineKey, {
              ...app.routines.get(routineKey).schedule,
              weekdays: 1,
            });
            await app.edits.deleteTask(routineKey, 'Kit-A');
            const figures = ({ routines, ...rest }) => [
              rest,
              routines.map(({ routine: _, ...each }) => each),
            ];
            expect(figures(await weekOf(app, routineKey.childId, monday))).toEqual(figures(week));
          },
        ),
        { seed: Date.parse(monday), numRuns: 3 },
      ),
  );
});

it('three weekday mornings by Wednesday night are "3 of 3", and an open Thursday changes nothing', async () => {
  const app = await launch(undefined, at('2027-01-11 05:00'));
  const routineKey = await app.addChild('Kit', { title: 'A' });
  await app.edits.saveSchedule(routineKey, {
    ...app.routines.get(routineKey).schedule,
    weekdays: SCHOOL_DAYS,
  });
  for (const day of ['11', '12', '13']) await play(app, routineKey, `2027-01-${day}`, [done(1)]);
  const wordsAt = async (time) => {
    await app.setClock(at(time));
    return (await weekOf(app, routineKey.childId, '2027-01-11')).routines.map(describeRoutineFigures);
  };
  expect(await wordsAt('2027-01-13 22:00')).toEqual(['3 of 3 mornings finished']);
  expect(await wordsAt('2027-01-14 08:00')).toEqual(['3 of 3 mornings finished']);
  expect(await wordsAt('2027-01-17 08:00')).toEqual(['3 of 5 mornings finished']);
});

it('a family from 0.1 has all its stars to spend, and its old weeks without an "of"', async () => {
  const file = readFileSync(`${import.meta.dirname}/../database/released/format-1.db`);
  const app = await launch(new PhoneSqlite(file), at('2027-06-01 12:00'));
  const [{ id, day }] = app.sqlite.rows(
    'SELECT child_id AS id, day FROM runs WHERE completed_at ORDER BY day;',
  );
  const [{ stars }] = app.sqlite.rows(`SELECT SUM(stars) AS stars FROM runs WHERE child_id = '${id}';`);
  expect(app.get(Rewards).balanceOf(id)).toBe(stars);
  const { routines } = await weekOf(app, id, mondayOf(day));
  expect(routines.length).toBeGreaterThan(0);
  for (const words of routines.map(describeRoutineFigures)) expect(words).toMatch(/^\d [a-z -]+ finished$/);
  expect(routines.filter(({ due }) => due > 0)).toEqual([]);
});

it('reads a week by index, however long the history', async () => {
  const app = await launch();
  const { childId } = await app.addChild('Kit');
  const call = vi.spyOn(app.sqlite, 'call');
  await app.get(History).between(childId, '2027-01-11', '2027-01-17');
  const plans = call.mock.calls
    .flatMap(([, { statement }]) => app.sqlite.rows(`EXPLAIN QUERY PLAN ${statement.replaceAll('?', "''")}`))
    .map(({ detail }) => detail)
    .filter((detail) => /\b(runs|closed_tasks|calm_sessions)\b/.test(detail));
  expect(plans.length).toBeGreaterThanOrEqual(6);
  for (const plan of plans) expect(plan).toMatch(/^SEARCH .*\b(day[<>]|run_id=)/);
});

it('days before set-up, and a task that was let go, count neither way', async () => {
  const app = await launch(undefined, at('2027-01-13 06:30'));
  const routineKey = await app.addChild('Kit', { title: 'A' }, { title: 'B' });
  await play(app, routineKey, '2027-01-13', [SKIP, done(1)]);
  const [entry] = app.today.of(routineKey.childId);
  await app.today.letGo(entry, entry.run.queue[0].id);
  const week = await weekOf(app, routineKey.childId, '2027-01-11');
  expect(week.routines.map(describeRoutineFigures)).toEqual(['1 of 1 morning finished']);
  expect(week).toMatchObject({ tasks: { finished: 1, due: 1 }, mostSkipped: undefined });
});

it('counts a begun run by its own tasks, and not by what the routine became', async () => {
  const app = await launch(undefined, at('2027-01-11 05:00'));
  const key = await app.addChild('Kit', { title: 'A' }, { title: 'B' });
  await play(app, key, '2027-01-11', [done(1)]);
  await app.edits.saveTask(key, wholeTask({ title: 'C' }));
  await app.setClock(at('2027-01-12 05:00'));
  expect((await weekOf(app, key.childId, '2027-01-11')).tasks).toEqual({ finished: 1, due: 2, besides: 0 });
});

/** Kit, with the starter routines since Sunday night. */
async function starters(time = '2027-01-10 22:00') {
  const app = await launch(undefined, at(time));
  const morning = await app.addChild('Kit');
  await app.edits.addStarters(morning.childId);
  const words = async (monday = '2027-01-11') =>
    (await weekOf(app, morning.childId, monday)).routines.map(describeRoutineFigures);
  const setSchedule = (routineId, change) => {
    const routine = app.routines.get({ ...morning, routineId });
    return app.edits.saveSchedule(routine, { ...routine.schedule, ...change });
  };
  return { app, morning, words, setSchedule };
}

it('counts a task that "Use changes today" brought into a run, and not one that was deleted from it', async () => {
  const app = await launch(undefined, at('2027-01-11 05:00'));
  const kit = await app.addChild('Kit', { title: 'A' }, { title: 'B' });
  await play(app, kit, '2027-01-11', [done(1)]);
  await app.edits.deleteTask(kit, 'Kit-B');
  for (const title of ['C', 'D']) await app.edits.saveTask(kit, wholeTask({ title }));
  await app.today.useChanges(app.today.of(kit.childId)[0]);
  await app.setClock(at('2027-01-12 05:00'));
  expect((await weekOf(app, kit.childId, '2027-01-11')).tasks).toMatchObject({ finished: 1, due: 3 });
});

it('a finished Bedtime stays counted when its weekday is unticked', async () => {
  const { app, morning, words, setSchedule } = await starters();
  await app.setClock(at('2027-01-11 19:10'));
  const key = { ...morning, routineId: 'bedtime', day: '2027-01-11' };
  await app.runs.start(key, key.day);
  for (const { id } of app.runs.find(key).queue) await app.runs.finishTask(key, id);
  await setSchedule('bedtime', { weekdays: 0b1111110 });
  expect(await words()).toContain('1 of 1 bedtime finished');
});

it("no morning from before set-up is missed, wherever Morning's end is moved", async () => {
  const { app, words, setSchedule } = await starters('2027-01-11 19:10');
  for (const endTime of ['05:00', '09:00']) await setSchedule('morning', { endTime });
  await app.setClock(at('2027-01-12 05:00'));
  expect(await words()).toEqual(['1 bedtime planned']);
});

it('a time picker that passes through the past does not make a routine missed', async () => {
  const { app, words, setSchedule } = await starters();
  await app.setClock(at('2027-01-11 12:00'));
  await setSchedule('bedtime', { startTime: '07:00', endTime: '09:00' });
  await setSchedule('bedtime', { startTime: '19:30', endTime: '21:00' });
  await app.setClock(at('2027-01-11 20:00'));
  expect(await words()).toEqual(['1 morning planned', '1 after-school routine planned']);
});

it('"End now" at 20:00 on a sick day leaves the morning excused, and brings Bedtime back', async () => {
  const { app, morning, words } = await starters();
  await app.setClock(at('2027-01-11 06:30'));
  const id = await app
    .get(DaysOffEdits)
    .add({ childId: null, firstDay: '2027-01-11', lastDay: '2027-01-12', runsLike: null });
  await app.setClock(at('2027-01-11 20:00'));
  for (let tap = 0; tap < 2; tap++) await app.get(DaysOffEdits).end(id);
  expect([
    await words(),
    (await launch(app.sqlite)).agendas.of(morning.childId).lead.offer.routineId,
  ]).toEqual([[], 'bedtime']);
});

it('yesterday alone can be excused, and that can be removed', async () => {
  const { app, words } = await starters();
  await app.setClock(at('2027-01-12 05:00'));
  const before = await words();
  const id = await app
    .get(DaysOffEdits)
    .add({ childId: null, firstDay: '2027-01-11', lastDay: '2027-01-11', runsLike: null });
  expect([before.length, await words()]).toEqual([3, []]);
  await app.get(DaysOffEdits).remove(id);
  expect(await words()).toEqual(before);
});

it.each([
  [true, 3 * MINUTE],
  [false, undefined],
])("Calm Corner's ten minutes belong to no task (its end is known: %s)", async (ends, usual) => {
  const app = await launch(undefined, at('2027-01-11 05:00'));
  const key = await app.addChild('Kit', { title: 'A' });
  await play(app, key, '2027-01-11', []);
  await app.setClock(at('2027-01-11 07:01'));
  await app.calmSessions.begin(key.childId)(5);
  await app.setClock(at('2027-01-11 07:11'));
  if (ends) await app.calmSessions.end();
  await app.setClock(at('2027-01-11 07:13'));
  await app.runs.finishTask({ ...key, day: '2027-01-11' }, 'Kit-A');
  expect((await weekOf(app, key.childId, '2027-01-11')).slowest?.amount).toBe(usual);
});

it('opens on last week until this one has something in it', async () => {
  const app = await launch(undefined, at('2027-01-11 05:00'));
  const key = await app.addChild('Kit', { title: 'A' });
  const opening = async (monday) => (await app.get(RecentHistory).openingWeek(key.childId, monday)).monday;
  expect(await opening('2027-01-11')).toBe('2027-01-11');
  await play(app, key, '2027-01-17', [done(1)]);
  await app.setClock(at('2027-01-18 06:30'));
  expect(await opening('2027-01-18')).toBe('2027-01-11');
  await play(app, key, '2027-01-18', [done(1)]);
  expect(await opening('2027-01-18')).toBe('2027-01-18');
});

it('the week of an upgrade from 0.1 says what was finished, with no "of"', async () => {
  const app = await launch(undefined, at('2027-01-11 05:00'));
  const key = await app.addChild('Kit', { title: 'A' });
  app.sqlite.rows("UPDATE children SET plans_known_from = '2027-01-16';");
  for (const date of [11, 12, 13, 14, 15, 16]) await play(app, key, `2027-01-${date}`, [done(1)]);
  expect((await weekOf(app, key.childId, '2027-01-11')).routines.map(describeRoutineFigures)).toEqual([
    '6 mornings finished',
  ]);
});
