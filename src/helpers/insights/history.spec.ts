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
  await app.today.letGo(entry, entry.run.queue[0]);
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
