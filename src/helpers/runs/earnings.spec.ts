import { launch } from '../launch.fixture';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { travellingRows } from '../../models/backup/backup';
import { BackupAudit } from '../../models/backup/backup-audit';
import { TABLES } from '../../models/backup/backup-rows';
import { HOUR, MINUTE } from '../../models/day';
import { at, inZone } from '../../models/examples.fixture';
import { readyRoutines } from '../../models/routines/ready-routines';
import { isOwn } from '../../models/routines/standard-routines';
import { NEW_TASK } from '../../models/routines/task';
import { closedAs } from '../../models/runs/run-record';
import { DaysOffEdits } from '../days-off/days-off-edits';
import { FirstThenEdits } from '../first-then/first-then-edits';
import { RewardEdits } from '../rewards/reward-edits';
import { Rewards } from '../rewards/rewards';
import { OwnRoutines } from '../routines/own-routines';
import { WeDidThis } from '../today/we-did-this';
import { Yesterdays } from '../today/yesterdays';

const action = fc.record({
  type: fc.oneof(
    { weight: 5, arbitrary: fc.constant('done') },
    {
      weight: 9,
      arbitrary: fc.constantFrom(
        'start',
        'start',
        'skip',
        'add',
        'edit',
        'delete',
        'restart',
        'clock',
        'full',
        'startNow',
        'correctRoutine',
        'correctTask',
        'correctTask',
        'useChanges',
        'undelete',
      ),
    },
    {
      weight: 3,
      arbitrary: fc.constantFrom(
        'redeem',
        'redeem',
        'redeem',
        'unredeem',
        'saveReward',
        'saveReward',
        'deleteReward',
      ),
    },
    { weight: 1, arbitrary: fc.constantFrom('secondTimes', 'dayOff') },
    { weight: 4, arbitrary: fc.constantFrom('mark', 'mark', 'unmark', 'unmark', 'see') },
    { weight: 2, arbitrary: fc.constantFrom('addRoutine', 'addRoutine', 'deleteRoutine', 'firstThen') },
  ),
  child: fc.nat(1),
  pick: fc.nat(11),
  jump: fc.oneof(
    fc.integer({ min: -180, max: 180 }).map((n) => n * MINUTE),
    fc.integer({ min: -120, max: 120 }).map((n) => n * HOUR),
  ),
});

const viewOf = (app, childId) => ({
  earnings: app.runs.earningsOf(childId),
  shown: app.runs.shownOf(childId),
  seenGrowth: app.sqlite.rows(
    'SELECT COUNT(completed_at) AS seen FROM runs WHERE child_id = ? AND NOT growth_unseen;',
    [childId],
  )[0].seen,
  routines: app.routines.of(childId),
  runs: app.runs
    .of(childId)
    .toSorted((a, b) => `${a.day}${a.routineId}`.localeCompare(`${b.day}${b.routineId}`)),
});

const pickFrom = (items, pick) => items[pick % items.length];

/** Does what a screen would. Returns the tasks that were finished, or whose marks were undone. */
async function perform(app, childId, { type, pick }) {
  const offer = pickFrom(
    app.agendas.of(childId).offers.filter(({ state }) => state === 'open'),
    pick,
  );
  const entry = pickFrom(app.today.of(childId), pick);
  const row = pickFrom(entry?.tasks.filter(({ action }) => action) ?? [], pick);
  const run = pickFrom(
    app.runs.of(childId).filter(({ queue }) => queue.length > 0),
    pick,
  );
  const routine = pickFrom(app.routines.of(childId), pick);
  const task = pickFrom(routine.tasks, pick);
  const details = {
    ...NEW_TASK,
    title: `Task ${pick}`,
    stars: 1 + (pick % 3),
    weekdays: pick % 4 === 0 ? 1 + pick * 11 : 127,
    withGrownUp: pick % 5 === 0,
  };

  if (type === 'start' && offer) await app.runs.start(app.routines.get(offer), offer.day);
  if (type === 'skip' && run) await app.runs.skipTask(run, run.queue[0].id);
  if (type === 'add') await app.edits.saveTask(routine, details);
  if (type === 'edit' && task) await app.edits.saveTask(routine, details, task.id);
  if (type === 'delete' && task) await app.edits.deleteTask(routine, task.id);
  if (type === 'undelete' && task) await (await app.edits.deleteTask(routine, task.id))();
  if (type === 'startNow' && entry?.run.queue.length > 0 && entry.actions.length > 0)
    await app.today.startNow(entry);
  if (type === 'correctRoutine' && entry?.actions[0])
    await app.today[entry.actions[0].replace('another', 'startAgain')](entry);
  if (type === 'correctTask' && row)
    await app.today[row.action](
      entry,
      row.action === 'doAgain' ? entry.routine.tasks.filter(({ id }) => id === row.id) : row.id,
    );
  if (type === 'useChanges' && entry?.run.queue.length > 0) await app.today.useChanges(entry);
  if (type === 'secondTimes') {
    const otherTimes = { weekdays: 127 - pick * 10, startTime: '08:00', endTime: '10:00' };
    await app.edits.saveSchedule(routine, { ...routine.schedule, otherTimes });
  }
  if (type === 'dayOff') {
    const day = app.routines.todayOf(childId);
    await app
      .get(DaysOffEdits)
      .add({ childId, firstDay: day, lastDay: day, runsLike: pick < 7 ? pick : null })
      .catch((error) => expect(error.message).toContain('already in the list'));
  }
  if (type === 'full' && run) {
    app.sqlite.diskFull = true;
    await expect(app.runs.finishTask(run, run.queue[0].id, 'grownUp')).rejects.toThrow('full');
    app.sqlite.diskFull = false;
  }
  if (type === 'done' && run) {
    const [{ id, stars }] = run.queue;
    await Promise.all([app.runs.finishTask(run, id, 'grownUp'), app.runs.finishTask(run, id, 'grownUp')]);
    return [{ what: `${run.day} ${id}`, stars }];
  }
  await changeRoutines(app, routine, { type, pick });
  return markOrUnmark(app, childId, { type, pick });
}

async function changeRoutines(app, routine, { type, pick }) {
  const { childId } = routine;
  const ready = {
    ...pickFrom(readyRoutines(false), pick),
    name: `Own ${app.routines.withDeletedOf(childId).length}`,
  };
  const schedule = { ...ready.schedule, weekdays: 127, startTime: '07:00' };
  if (type === 'addRoutine' && app.routines.of(childId).length < 6)
    await app.get(OwnRoutines).add(childId, { ...ready, schedule, tasks: ready.tasks.slice(0, 2) });
  if (type === 'deleteRoutine' && isOwn(routine)) await app.get(OwnRoutines).delete(routine);
  if (type === 'firstThen') await app.get(FirstThenEdits).begin(childId, ready, ready);
}

async function markOrUnmark(app, childId, { type, pick }) {
  if (type === 'see') await app.runs.markStarsShown(app.runs.withUnseenStars(childId));
  if (type !== 'mark' && type !== 'unmark') return [];
  const tasksOf = ({ run, markable, tasks }) =>
    type === 'mark'
      ? markable.slice(pick % 2)
      : tasks
          .filter(({ tick }) => tick === 'unmark')
          .map(({ id }) => closedAs(run, id))
          .slice(0, 1);
  const entries = [...app.today.of(childId), ...(await app.get(Yesterdays).of(childId))];
  const entry = pickFrom(
    entries.filter((each) => tasksOf(each).length > 0),
    pick,
  );
  if (!entry) return [];
  const ids = tasksOf(entry).map(({ id }) => id);
  await Promise.all([app.get(WeDidThis)[type](entry.run, ids), app.get(WeDidThis)[type](entry.run, ids)]);
  return tasksOf(entry).map(({ id, stars }) => ({ what: `${entry.run.day} ${id}`, stars }));
}

/** Does what Rewards would. Returns by how many stars the child's spending must have changed. */
async function spend(app, childId, { type, pick }) {
  const [rewards, edits] = [app.get(Rewards), app.get(RewardEdits)];
  const reward = pickFrom(rewards.of(childId), pick);
  const details = {
    title: 'Treat',
    titleKey: null,
    picture: 'pizza',
    photo: null,
    cost: 1 + (pick % 4),
    childIds: null,
  };
  if (type === 'saveReward') await edits.save(details, `reward-${pick % 3}`);
  if (type === 'deleteReward' && reward) await edits.delete(reward.id);
  if (type === 'redeem' && reward) {
    const affordable = Math.min(2, Math.floor(rewards.balanceOf(childId) / reward.cost));
    await Promise.allSettled([edits.redeem(childId, reward.id), edits.redeem(childId, reward.id)]);
    return affordable * reward.cost;
  }
  const entry = type === 'unredeem' && pickFrom(await edits.logOf(childId, 99), pick);
  if (entry) await Promise.all([edits.undoRedemption(entry.id), edits.undoRedemption(entry.id)]);
  return entry ? -entry.cost : 0;
}

for (const [zone, tag] of [
  ['America/New_York', ''],
  ['Pacific/Auckland', ' @slow'],
]) {
  inZone(zone, () => {
    it(`stars never fall, no task pays twice, no balance is overspent, and one child never affects another${tag}`, async () => {
      let [payments, repeats, redemptions, undoings] = [0, 0, 0, 0];
      const marks = { paid: 0, takenBack: 0, kept: 0 };
      await fc.assert(
        fc.asyncProperty(fc.array(action, { minLength: 45, maxLength: 100 }), async (actions) => {
          let app = await launch(undefined, at('2027-11-06 07:30'));
          const first = [{ title: 'A', stars: 2 }, { title: 'B' }];
          const ids = [
            (await app.addChild('Kit', ...first)).childId,
            (await app.addChild('Sam', ...first)).childId,
          ];
          const paid = new Set();
          const spent = [0, 0];
          const unseen = [new Set(), new Set()];

          for (const step of actions) {
            const before = ids.map((id) => viewOf(app, id));
            if (step.type === 'restart') app = await launch(app.sqlite);
            if (step.type === 'clock') await app.setClock(Date.now() + step.jump);
            const tasks = await perform(app, ids[step.child], step);
            const spending = await spend(app, ids[step.child], step);
            spent[step.child] += spending;
            redemptions += Number(spending > 0);
            undoings += Number(spending < 0);
            const after = ids.map((id) => viewOf(app, id));

            let owed = 0;
            if (step.type === 'see') unseen[step.child].clear();
            for (const { what, stars } of tasks)
              if (step.type === 'unmark') {
                const canGo =
                  unseen[step.child].delete(what) &&
                  stars <= before[step.child].earnings.stars - spent[step.child];
                if (canGo && paid.delete(what)) owed -= stars;
                marks[canGo ? 'takenBack' : 'kept']++;
              } else if (paid.has(what)) repeats++;
              else {
                paid.add(what);
                owed += stars;
                payments++;
                if (step.type === 'mark' && unseen[step.child].add(what)) marks.paid++;
              }
            for (const child of [0, 1]) {
              const due = child === step.child ? owed : 0;
              expect(after[child].earnings.stars).toBe(before[child].earnings.stars + due);
              // Only what the child has not been shown can be taken back. A clock set back can hide a day's growth again.
              for (const part of step.type === 'clock' ? ['stars'] : ['stars', 'gardenRuns'])
                expect(after[child].shown[part]).toBeGreaterThanOrEqual(before[child].shown[part]);
              expect(after[child].seenGrowth).toBeGreaterThanOrEqual(before[child].seenGrowth);
              if (step.type !== 'see')
                expect(after[child].seenGrowth - before[child].seenGrowth).toBeLessThan(2);
              const balance = app.get(Rewards).balanceOf(ids[child]);
              expect(balance).toBe(after[child].earnings.stars - spent[child]);
              expect(balance).toBeGreaterThanOrEqual(0);
              const untouched = step.type === 'restart' || (child !== step.child && step.type !== 'clock');
              if (untouched) expect(after[child]).toEqual(before[child]);
            }
          }
          // Whatever a family has done, its backup must pass the checks of a restore.
          const audit = new BackupAudit(Date.now());
          for (const table of TABLES)
            audit.check(table, travellingRows(table, app.sqlite.rows(`SELECT * FROM ${table};`)));
          const [{ fed }] = app.sqlite.rows(
            'SELECT COUNT(*) AS fed FROM runs WHERE completed_at AND stars > 0;',
          );
          expect(fed).toBe(app.runs.earningsOf(ids[0]).gardenRuns + app.runs.earningsOf(ids[1]).gardenRuns);
          const [{ stars }] = app.sqlite.rows('SELECT TOTAL(stars) AS stars FROM runs;');
          expect(stars).toBe(app.runs.earningsOf(ids[0]).stars + app.runs.earningsOf(ids[1]).stars);
        }),
        { seed: 2027, numRuns: 80 },
      );
      expect(payments).toBeGreaterThan(200);
      expect(repeats).toBeGreaterThan(20);
      expect(redemptions).toBeGreaterThan(20);
      expect(undoings).toBeGreaterThan(3);
      expect(Math.min(...Object.values(marks))).toBeGreaterThan(10);
    });
  });
}
