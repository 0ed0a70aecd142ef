import { launch } from '../launch.fixture';
import { isEqual } from 'es-toolkit/predicate';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isPast } from '../../models/agenda/offer';
import { MINUTE } from '../../models/day';
import { at } from '../../models/examples.fixture';
import { insightsOf } from '../../models/insights/insights';
import { readyRoutines } from '../../models/routines/ready-routines';
import { SCHOOL_DAYS } from '../../models/routines/schedule';
import { isOwn } from '../../models/routines/standard-routines';
import { wholeTask } from '../../models/routines/task.fixture';
import { isOnLastStep } from '../../models/runs/run';
import { closedAs, hasBegun } from '../../models/runs/run-record';
import { startTimer } from '../../models/runs/timer';
import { suppliedTitle } from '../../models/supplied-title';
import { DaysOffEdits } from '../days-off/days-off-edits';
import { FirstThenEdits } from '../first-then/first-then-edits';
import { History } from '../insights/history';
import { RewardEdits } from '../rewards/reward-edits';
import { Rewards } from '../rewards/rewards';
import { Copies } from '../routines/copies';
import { OwnRoutines } from '../routines/own-routines';
import { WeDidThis } from './we-did-this';
import { Yesterdays } from './yesterdays';

const [MONDAY, DAY] = ['2027-01-11', '2027-01-12'];
const pickFrom = (items, pick) => items[pick % items.length];
const action = (...types) => fc.record({ type: fc.constantFrom(...types), pick: fc.noBias(fc.nat(59)) });
const history = fc.array(
  action(
    'done',
    'done',
    'done',
    'done',
    'done',
    'skip',
    'timer',
    'cheer',
    'wait',
    'letGo',
    'doAgain',
    'delete',
    'dayOff',
    'rename',
    'mark',
    'see',
    'firstThen',
  ),
  { maxLength: 14, size: 'max' },
);

const kinds = fc.constantFrom('morning', 'morning', 'own', 'byHand');

/**
 * Kit has the starter routines and a task with a grown-up, and has lived through `actions` since Tuesday at 07:00.
 * They go to Morning, or to a copy of it that is of the family's own.
 */
async function familyAfter(actions, kind = 'morning') {
  const app = await launch(undefined, at('2027-01-10 22:00'));
  const [kit, sam] = [
    await app.addChild('Kit'),
    await app.addChild('Sam', { title: 'Eat breakfast' }, { title: 'Hop' }),
  ];
  await app.edits.addStarters(kit.childId);
  await app.edits.saveTask(kit, wholeTask({ title: 'Pill', withGrownUp: true, weekdays: SCHOOL_DAYS }));
  await app
    .get(RewardEdits)
    .save({ ...suppliedTitle('park'), picture: 'park', photo: null, cost: 4, childIds: null });
  const inUse = (key) => {
    const morning = app.routines.get(key);
    const schedule = { ...morning.schedule, byHand: kind === 'byHand' };
    return kind === 'morning'
      ? key
      : app.get(OwnRoutines).add(key.childId, { ...morning, name: 'Own', schedule });
  };
  const family = { app, kit: { ...(await inUse(kit)), day: DAY }, sam: await inUse(sam) };
  await app.setClock(at(`${DAY} 07:00`));
  for (const each of actions) await act(family, each);
  return family;
}

/** Does what a screen would. Settles with its undo, if it has one and was possible. */
async function act({ app, kit, sam }, { type, pick }) {
  const entry = () => app.today.of(kit.childId).find(({ routine }) => routine.routineId === kit.routineId);
  const routine = app.routines.get(kit);
  const [next, left, task] = [
    entry()?.run.queue[0],
    pickFrom(entry()?.run.queue ?? [], pick),
    pickFrom(routine.tasks, pick),
  ];
  if (next && ['done', 'skip', 'timer'].includes(type)) await app.runs.start(routine, DAY);
  switch (type) {
    case 'done':
      if (next)
        await (isOnLastStep(next)
          ? app.runs.finishTask(kit, next.id, 'grownUp')
          : app.runs.nextStep(kit, next.id, next.step));
      return app.setClock(Date.now() + MINUTE);
    case 'skip':
      return next && app.runs.skipTask(kit, next.id);
    case 'timer':
      return next && app.runs.changeTimer(kit, next.id, startTimer);
    case 'cheer':
      return app.runs.markCheered(kit);
    case 'see':
      return app.runs.markStarsShown(app.runs.withUnseenStars(kit.childId));
    case 'mark':
    case 'markYesterday': {
      const entries = type === 'mark' ? app.today.of(kit.childId) : await app.get(Yesterdays).of(kit.childId);
      const { run, markable = [] } = entries.find((each) => each.routine.routineId === kit.routineId) ?? {};
      const ids = (pick % 3 ? markable.filter((each) => each === pickFrom(markable, pick)) : markable).map(
        ({ id }) => id,
      );
      if (ids.length === 0) return;
      await app.get(WeDidThis).mark(run, ids);
      return () => app.get(WeDidThis).unmark(run, ids);
    }
    case 'firstThen':
      // A running timer would be left paused.
      if (next?.timer.state === 'running') return;
      await app.get(FirstThenEdits).begin(kit.childId, routine, routine);
      return () => app.get(FirstThenEdits).end(kit.childId);
    case 'addRoutine': {
      const key = await app.get(OwnRoutines).add(kit.childId, {
        ...pickFrom(readyRoutines(false), pick),
        name: `Added ${app.routines.of(kit.childId).length}`,
      });
      return () => app.get(OwnRoutines).delete(key);
    }
    case 'deleteRoutine':
      return isOwn(kit) && app.get(OwnRoutines).delete(kit);
    case 'wait':
      return app.setClock(Math.min(Date.now() + pick * 12 * MINUTE, at(`${DAY} 23:00`)));
    case 'doAgain':
      return task && entry() && app.today.doAgain(entry(), [task]);
    case 'rename':
      return (
        task && app.edits.saveTask(kit, { ...task, title: `Task ${pick}`, weekdays: 1 + pick * 2 }, task.id)
      );
    case 'add':
      return app.edits.saveTask(kit, wholeTask({ title: 'New' }));
    case 'schedule': {
      const edited = pickFrom(app.routines.of(kit.childId), pick);
      const change = pickFrom(
        [
          { enabled: false },
          { weekdays: 1 },
          { endTime: '05:00' },
          { endTime: '23:30' },
          { startTime: '09:30' },
        ],
        pick,
      );
      return app.edits.saveSchedule(edited, { ...edited.schedule, ...change });
    }
    case 'letGo':
      if (!left || closedAs(entry().run, left.id)) return;
      await app.today.letGo(entry(), left.id);
      return () => app.today.putBack(entry(), left.id);
    case 'delete':
      return (
        task &&
        app.edits.deleteTask(kit, (routine.tasks.find(({ id }) => pick % 2 && id === left?.id) ?? task).id)
      );
    case 'copy':
      return pick % 3
        ? app.get(Copies).copyRoutine(sam, kit.childId, pick % 2 ? 'add' : 'replace')
        : app.get(Copies).copyTask(sam, app.routines.get(sam).tasks[0], kit.childId);
    default: {
      const [firstDay, lastDay] =
        type === 'otherDaysOff' ? ['2027-01-13', '2027-01-20'] : [pick % 4 ? DAY : MONDAY, DAY];
      const details = {
        childId: pick % 5 ? kit.childId : null,
        firstDay,
        lastDay,
        runsLike: pick % 3 ? null : pick % 7,
      };
      if (app.routines.daysOff().some((each) => isEqual({ ...each, ...details }, each))) return;
      const id = await app.get(DaysOffEdits).add(details);
      return () => app.get(DaysOffEdits).remove(id);
    }
  }
}

async function insightsFor(app, childId, routines = app.routines.withDeletedOf(childId)) {
  const week = insightsOf(
    MONDAY,
    routines,
    await app.get(History).week(childId, MONDAY),
    app.agendas.of(childId),
  );
  return {
    ...week,
    routines: week.routines.map(({ routine, ...figures }) => ({ id: routine.routineId, ...figures })),
  };
}

/** Everything that an undo must bring back. */
async function everything(app, childId) {
  const { lead, offers } = app.agendas.of(childId);
  const all = {
    lead: [lead.state, lead.offer?.routineId],
    offers: offers.map(({ routineId, state, run }) => [routineId, state, run.queue, run.cheerDue]),
    today: app.today
      .of(childId)
      .map(({ routine, run: _, ...shown }) => [routine.tasks, routine.schedule, shown]),
    insights: await insightsFor(app, childId),
    earnings: app.runs.earningsOf(childId),
    garden: app.runs.gardenOf(childId),
    shownStars: app.runs.shownStarsOf(childId),
    yesterday: (await app.get(Yesterdays).of(childId)).map(({ summary, tasks }) => [summary, tasks]),
    jar: app.get(Rewards).jarOf(childId),
  };
  // A missed task that went and came back remembers that it was missed, which shows no differently.
  return JSON.parse(
    JSON.stringify(all, (key, value) => (key === 'dueSince' && value === 0 ? undefined : value)),
  );
}

it('any change that has an undo, once undone, is as if it had never been made @slow', async ({
  annotate,
}) => {
  const reached = { all: 0, begun: 0, skipped: 0, onLastTask: 0, finishedByTheChange: 0 };
  await fc.assert(
    fc.asyncProperty(
      history,
      action(
        'letGo',
        'letGo',
        'delete',
        'delete',
        'dayOff',
        'copy',
        'mark',
        'mark',
        'markYesterday',
        'firstThen',
        'addRoutine',
        'deleteRoutine',
      ),
      fc.boolean(),
      kinds,
      async (actions, change, twice, kind) => {
        const family = await familyAfter(actions, kind);
        const { app, kit } = family;
        const [before, run] = [await everything(app, kit.childId), app.runs.find(kit)];
        const undo = await act(family, change);
        fc.pre(typeof undo === 'function');
        reached.all++;
        reached.begun += Number(!!run && hasBegun(run));
        reached.skipped += Number(!!run?.queue.some(({ skipped }) => skipped));
        reached.onLastTask += Number(run?.queue.length === 1);
        reached.finishedByTheChange += Number(!run?.complete && !!app.runs.find(kit)?.complete);
        await undo();
        if (twice) await undo();
        expect(await everything(app, kit.childId)).toEqual(before);
        expect(await everything(await launch(app.sqlite), kit.childId)).toEqual(before);
      },
    ),
    { seed: 48, numRuns: 400 },
  );
  await annotate(`Reached: ${JSON.stringify(reached)}`);
  expect(Math.min(...Object.values(reached))).toBeGreaterThanOrEqual(5);
});

it('no edit, copy or other day off changes Insights for a routine that has begun or passed @slow', async ({
  annotate,
}) => {
  const reached = { begun: 0, passed: 0, finished: 0 };
  const changes = fc.array(
    action(
      'rename',
      'add',
      'delete',
      'schedule',
      'schedule',
      'copy',
      'otherDaysOff',
      'addRoutine',
      'firstThen',
    ),
    { minLength: 1, maxLength: 3 },
  );
  await fc.assert(
    fc.asyncProperty(
      history,
      action('wait', 'cheer'),
      changes,
      kinds,
      async (actions, last, changes, kind) => {
        // The same family twice, with and without the changes, now and once the day is over.
        const lived = async (made) => {
          const family = await familyAfter([...actions, last], kind);
          const { app, kit } = family;
          const run = app.runs.find(kit);
          const state = {
            begun: !!run && hasBegun(run),
            passed: kind !== 'byHand' && Date.now() >= at(`${DAY} 09:00`),
            finished: !!run?.complete,
          };
          // A task that is deleted from a run still under way leaves it, and counts neither way.
          const isUnderWay =
            state.begun && !state.finished && !isPast(run, app.routines.of(kit.childId), Date.now());
          for (const change of made) if (change.type !== 'delete' || !isUnderWay) await act(family, change);
          const morning = async () =>
            JSON.parse(
              JSON.stringify(await insightsFor(app, kit.childId, [app.routines.get(kit)]), (key, value) =>
                ['id', 'routineId', 'off'].includes(key) ? undefined : value,
              ),
            );
          const now = await morning();
          await app.setClock(at('2027-01-13 04:30'));
          return { state, figures: [now, await morning()] };
        };
        const { state, figures } = await lived([]);
        fc.pre(state.begun || state.passed);
        for (const name of Object.keys(reached)) reached[name] += Number(state[name]);
        expect((await lived(changes)).figures).toEqual(figures);
      },
    ),
    { seed: 39, numRuns: 150 },
  );
  await annotate(`Reached: ${JSON.stringify(reached)}`);
  expect(Math.min(...Object.values(reached))).toBeGreaterThanOrEqual(5);
});

it('with the toilet done, Get dressed is next again once it is let go and put back', async () => {
  const { app, kit } = await familyAfter([{ type: 'done', pick: 0 }]);
  const entry = () => app.today.of(kit.childId)[0];
  const next = () => app.agendas.of(kit.childId).lead.offer.run.queue[0];
  const { id, title } = next();
  expect([entry().run.closed.map(({ title }) => title), title]).toEqual([
    ['Go to the toilet'],
    'Get dressed',
  ]);
  await app.today.letGo(entry(), id);
  expect(next().title).toBe('Eat breakfast');
  await app.today.putBack(entry(), id);
  expect(next().title).toBe('Get dressed');
});

it("replacing a sibling's routine leaves their run, and its task with a grown-up, as they were", async () => {
  const family = await familyAfter([{ type: 'done', pick: 0 }]);
  const before = family.app.runs.find(family.kit);
  await act(family, { type: 'copy', pick: 2 });
  expect(family.app.routines.get(family.kit).tasks).toHaveLength(2);
  expect(family.app.runs.find(family.kit)).toEqual(before);
});

it('Today counts nothing against a routine whose time was over before it was set up', async () => {
  const app = await launch(undefined, at(`${DAY} 19:10`));
  const { childId } = await app.addChild('Kit');
  await app.edits.addStarters(childId);
  expect(app.today.of(childId).map(({ summary }) => summary)).toEqual([
    'Its time has passed',
    'Its time has passed',
    '0 of 5 done',
  ]);
});

it('Today lists a begun run in the order that the child will get', async () => {
  const app = await launch(undefined, at(`${DAY} 07:00`));
  const kit = await app.addChild('Kit', { title: 'A' }, { title: 'B' }, { title: 'C' });
  const entry = () => app.today.of(kit.childId)[0];
  const listed = () =>
    entry()
      .tasks.map(({ title }) => title)
      .join('');
  await app.today.startNow(entry());
  await app.runs.finishTask(entry().run, 'Kit-A');
  await app.edits.moveTask(kit, 'Kit-C', 1);
  expect(listed()).toBe('ABC');
  await app.today.useChanges(entry());
  expect(listed()).toBe('ACB');
});
