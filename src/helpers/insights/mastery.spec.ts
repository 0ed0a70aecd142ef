import { launch } from '../launch.fixture';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { shiftDay } from '../../models/day';
import { at, startRun } from '../../models/examples.fixture';
import { suggestionOf } from '../../models/insights/mastery';
import { finishTask, skipTask } from '../../models/runs/run';
import { letGo } from '../../models/runs/run-corrections';
import { withMarks } from '../../models/runs/we-did-this';
import { writeRun } from '../database/run-rows';
import { Mastery } from './mastery';
import { RecentHistory } from './recent-history';

const TODAY = '2027-01-11';

const finish = (run, now) => run.queue.reduce((each, { id }) => finishTask(each, id, now), run);
const GOES = {
  done: finish,
  skipped: (run, now) => finish(skipTask(run, 'Kit-A', now), now),
  stopped: (run) => run,
  letGo: (run, now) => finish(letGo(run, 'Kit-A', now), now),
  away: (run, now) => finish(withMarks(run, ['Kit-A'], now), now),
  notDue: (run, now) => finish({ ...run, tasks: run.tasks.slice(1), queue: run.queue.slice(1) }, now),
};

/** `goes` are at Kit's task A, newest first, from yesterday back. */
async function family(goes, others = [{ title: 'B' }]) {
  const app = await launch(undefined, at(`${TODAY} 07:00`));
  const key = await app.addChild('Kit', { title: 'A', steps: ['One'] }, ...others);
  const set = goes.flatMap((go, back) => {
    const day = shiftDay(TODAY, -1 - back);
    const now = at(`${day} 07:00`);
    return writeRun(undefined, GOES[go](startRun(app.routines.get(key), day, now), now));
  });
  app.sqlite.executeSet({ set });
  const mastery = app.get(Mastery);
  const suggestion = async (of = app) =>
    suggestionOf(
      await of.get(RecentHistory).runsForMastery(key.childId),
      of.get(Mastery).countedFrom(),
      of.agendas.exactlyNow(key.childId),
    );
  return { app, key, mastery, suggestion };
}

const TEN = Array(10).fill('done');

it('agrees with a separate count, however many pages back the tenth time lies', async () => {
  const go = fc.oneof(
    { weight: 10, arbitrary: fc.constant('done') },
    { weight: 25, arbitrary: fc.constantFrom('letGo', 'away', 'notDue') },
    { weight: 1, arbitrary: fc.constantFrom('skipped', 'stopped') },
  );
  const answers = [];
  await fc.assert(
    fc.asyncProperty(fc.array(go, { minLength: 30, maxLength: 60 }), async (goes) => {
      const telling = goes.filter((each) => ['done', 'skipped', 'stopped'].includes(each));
      const isReady = telling.slice(0, 10).join() === TEN.join();
      answers.push(isReady);
      expect((await (await family(goes)).suggestion())?.task.id).toBe(isReady ? 'Kit-A' : undefined);
    }),
    { seed: 22, numRuns: 25 },
  );
  expect(new Set(answers)).toEqual(new Set([true, false]));
});

it('reads one page by index for a daily task, and passes over the days when a weekly one was not due', async () => {
  const weekly = Array.from({ length: 140 }, (_, back) => (back % 7 === 0 ? 'done' : 'notDue'));
  for (const goes of [Array(140).fill('done'), weekly]) {
    const { app, key, suggestion } = await family(goes);
    const call = vi.spyOn(app.sqlite, 'call');
    expect(await app.get(RecentHistory).runsForMastery(key.childId)).toHaveLength(16);
    const plans = call.mock.calls
      .flatMap(([, { statement }]) =>
        app.sqlite.rows(`EXPLAIN QUERY PLAN ${statement.replaceAll('?', "''")}`),
      )
      .map(({ detail }) => detail)
      .filter((detail) => /\b(runs|closed_tasks)\b/.test(detail));
    expect([call.mock.calls.length, plans.length > 0]).toEqual([2, true]);
    for (const plan of plans) expect(plan).toMatch(/^SEARCH .*\b(day>|run_id=|rowid=)/);
    expect((await suggestion()).task.id).toBe('Kit-A');
  }
});

it('accepting keeps the steps and moves on to the next task, and Undo is exact', async () => {
  const { app, key, mastery, suggestion } = await family(TEN, [{ title: 'B', steps: ['One'] }]);
  const before = app.routines.get(key);
  const undo = await mastery.accept(await suggestion());
  expect(app.routines.get(key).tasks).toEqual([{ ...before.tasks[0], known: true }, before.tasks[1]]);
  expect((await suggestion()).task.id).toBe('Kit-B');
  await Promise.all([undo(), undo()]);
  expect([app.routines.get(key), (await suggestion()).task.id]).toEqual([before, 'Kit-A']);
});

it('Undo brings back neither a task nor a child that was deleted meanwhile', async () => {
  for (const remove of [
    (app, key) => app.edits.deleteTask(key, 'Kit-A'),
    (app, key) => app.family.deleteChild(key.childId),
  ]) {
    const { app, key, mastery, suggestion } = await family(TEN);
    const undo = await mastery.accept(await suggestion());
    await remove(app, key);
    await undo();
    expect(app.sqlite.rows("SELECT id FROM tasks WHERE id = 'Kit-A';")).toEqual([]);
  }
});

it.each([
  [false, true],
  [true, false],
])('accepting is an edit (the run has begun: %s, so it reaches it: %s)', async (hasBegun, reaches) => {
  const { app, key, mastery, suggestion } = await family(TEN);
  const run = { ...key, day: TODAY };
  await app.edits.moveTask(key, 'Kit-B', 0);
  await app.runs.start(key, TODAY);
  if (hasBegun) await app.runs.finishTask(run, 'Kit-B');
  const suggested = await suggestion();
  await mastery.accept(suggested);
  expect(app.runs.find(run).queue.at(-1).known).toBe(reaches);
  expect(mastery.waitsForNextRun(suggested)).toBe(!reaches);
});

it('"Not yet" outlasts a restart, and so does taking "Knows this" off', async () => {
  const { app, key, mastery, suggestion } = await family(TEN, [{ title: 'B', steps: ['One'] }]);
  await mastery.putOff('Kit-A');
  expect((await suggestion()).task.id).toBe('Kit-B');
  const [, task] = app.routines.get(key).tasks;
  await mastery.noteEdit({ ...task, known: true }, task);
  expect(await suggestion(await launch(app.sqlite))).toBeUndefined();
});
