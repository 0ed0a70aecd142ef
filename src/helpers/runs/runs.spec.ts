import { launch } from '../launch.fixture';
import { describe, expect, it } from 'vitest';
import { SECOND } from '../../models/day';
import { at, inZone } from '../../models/examples.fixture';
import { gardenAfter } from '../../models/garden/garden';
import { NEW_TASK } from '../../models/routines/task';
import { canSkip } from '../../models/runs/run';
import { startTimer, timeLeft } from '../../models/runs/timer';
import { Rewards } from '../rewards/rewards';

const MONDAY = '2027-01-11';
const MORNING = at(`${MONDAY} 07:30`);

async function started(...tasks) {
  const app = await launch(undefined, MORNING);
  const routineKey = await app.addChild('Kit', ...tasks);
  await app.runs.start(app.routines.get(routineKey), MONDAY);
  return { app, routineKey, key: { ...routineKey, day: MONDAY }, childId: routineKey.childId };
}

describe('a stored run', () => {
  it('comes back after a kill with its order and skips', async () => {
    const { app, key } = await started({ title: 'A' }, { title: 'B' }, { title: 'C' });
    await app.runs.skipTask(key, 'Kit-A');
    await app.runs.finishTask(key, 'Kit-B');

    const { runs } = await launch(app.sqlite);
    expect(runs.find(key)).toEqual(app.runs.find(key));
    expect(runs.find(key).queue.map(({ title }) => title)).toEqual(['C', 'A']);
    await runs.finishTask(key, 'Kit-C');
    expect(canSkip(runs.find(key))).toBe(false);
  });

  it('pays the stars of its own copy after the first Done, and the edited stars tomorrow', async () => {
    const { app, routineKey, key, childId } = await started({ title: 'First' }, { title: 'A', stars: 1 });
    await app.runs.finishTask(key, 'Kit-First');
    await app.edits.deleteTask(routineKey, 'Kit-First');
    await app.edits.saveTask(routineKey, { ...NEW_TASK, title: 'A', stars: 3 }, 'Kit-A');
    await app.runs.finishTask(key, 'Kit-A');
    expect(app.runs.earningsOf(childId).stars).toBe(2);

    await app.setClock(at('2027-01-12 07:30'));
    await app.runs.start(app.routines.get(routineKey), '2027-01-12');
    await app.runs.finishTask({ ...routineKey, day: '2027-01-12' }, 'Kit-A');
    expect(app.runs.earningsOf(childId).stars).toBe(5);
  });

  it('check 3: Done on a 2-star task adds 2 to the total and 2 to spend, and brings the next task', async () => {
    const { app, key, childId } = await started({ title: 'A', stars: 2 }, { title: 'B' });
    const state = () => [
      app.runs.earningsOf(childId).stars,
      app.get(Rewards).balanceOf(childId),
      app.runs.find(key).queue[0].title,
    ];
    expect(state()).toEqual([0, 0, 'A']);
    await app.runs.finishTask(key, 'Kit-A');
    expect(state()).toEqual([2, 2, 'B']);
  });

  it('pays once for five taps at once', async () => {
    const { app, key, childId } = await started({ title: 'A', stars: 2 }, { title: 'B' });
    await Promise.all(Array.from({ length: 5 }, () => app.runs.finishTask(key, 'Kit-A')));
    expect((await launch(app.sqlite)).runs.earningsOf(childId)).toEqual({ stars: 2, gardenRuns: 0 });
  });

  it('completes, and counts once, when its last open task is deleted', async () => {
    const { app, routineKey, key, childId } = await started({ title: 'A' }, { title: 'B' });
    await app.runs.finishTask(key, 'Kit-A');
    await app.edits.deleteTask(routineKey, 'Kit-B');
    await app.edits.deleteTask(routineKey, 'Kit-A');
    for (const { runs } of [app, await launch(app.sqlite)]) {
      expect(runs.earningsOf(childId)).toEqual({ stars: 1, gardenRuns: 1 });
    }
  });

  it('keeps titles, kind, skips and day in history after the tasks are gone', async () => {
    const { app, routineKey, key } = await started({ title: 'A', stars: 2 }, { title: 'B' });
    await app.runs.skipTask(key, 'Kit-A');
    for (const id of ['Kit-B', 'Kit-A']) {
      await app.runs.finishTask(key, id);
      await app.edits.deleteTask(routineKey, id);
    }
    expect(
      app.sqlite.rows(
        'SELECT day, kind, title, c.stars, skipped FROM closed_tasks c JOIN runs r ON r.id = run_id ORDER BY position;',
      ),
    ).toEqual([
      { day: MONDAY, kind: 'morning', title: 'B', stars: 1, skipped: 0 },
      { day: MONDAY, kind: 'morning', title: 'A', stars: 2, skipped: 1 },
    ]);
  });

  it('keeps a timer running through a kill, until Calm Corner pauses it', async () => {
    const { app, key, childId } = await started({ title: 'A', timerSeconds: 120 });
    await app.runs.changeTimer(key, 'Kit-A', startTimer);

    const { runs } = await launch(app.sqlite, MORNING + 90 * SECOND);
    expect(timeLeft(runs.find(key).queue[0].timer, 120 * SECOND, Date.now())).toBe(30 * SECOND);
    await runs.pauseTimersOf(childId);
    expect(runs.find(key).queue[0].timer).toEqual({ state: 'paused', leftMs: 30 * SECOND });
  });

  it('keeps its timer running while a sibling is in Calm Corner', async () => {
    const { app, key } = await started({ title: 'A', timerSeconds: 120 });
    await app.runs.changeTimer(key, 'Kit-A', startTimer);
    await app.runs.pauseTimersOf((await app.addChild('Sam')).childId);
    expect(app.runs.find(key).queue[0].timer.state).toBe('running');
  });

  it('keeps the skip of a task that was never finished', async () => {
    const { app, key, routineKey } = await started({ title: 'A' }, { title: 'B' });
    await app.runs.skipTask(key, 'Kit-A');
    await app.setClock(at('2027-01-12 12:00'));
    await app.edits.deleteTask(routineKey, 'Kit-A');
    const { runs } = await launch(app.sqlite);
    expect(runs.find(key).tasks.find(({ id }) => id === 'Kit-A')).toMatchObject({
      title: 'A',
      skipped: true,
      skippedAt: MORNING,
    });
  });

  it('takes a deleted task back in its place when that is undone', async () => {
    const { app, key, routineKey } = await started({ title: 'A' }, { title: 'B' }, { title: 'C' });
    await (
      await app.edits.deleteTask(routineKey, 'Kit-B')
    )();
    const { runs, routines } = await launch(app.sqlite);
    for (const tasks of [routines.get(routineKey).tasks, runs.find(key).queue])
      expect(tasks.map(({ title }) => title)).toEqual(['A', 'B', 'C']);
    expect(runs.find(key).closed).toEqual([]);
  });

  it('has had its cheer even if that cannot be saved', async () => {
    const { app, key } = await started({ title: 'A' });
    await app.runs.finishTask(key, 'Kit-A');
    app.sqlite.diskFull = true;
    await app.runs.markCheered(key);
    expect(app.runs.find(key).cheerDue).toBe(false);
  });

  it('cannot be run again when the clock returns to its day', async () => {
    const { app, routineKey, key, childId } = await started({ title: 'A' });
    await app.runs.finishTask(key, 'Kit-A');
    await app.setClock(at('2027-03-01 07:30'));
    await app.setClock(MORNING);
    expect(app.agendas.of(childId).lead.state).toBe('done');
    await app.runs.start(app.routines.get(routineKey), MONDAY);
    await app.runs.finishTask(key, 'Kit-A');
    expect(app.runs.earningsOf(childId)).toEqual({ stars: 1, gardenRuns: 1 });
  });

  it('grows a garden in three runs, which no edit shrinks', async () => {
    const { app, routineKey, childId } = await started({ title: 'A' });
    for (const day of [MONDAY, '2027-01-12', '2027-01-13']) {
      await app.setClock(at(`${day} 07:30`));
      await app.runs.start(app.routines.get(routineKey), day);
      await app.runs.finishTask({ ...routineKey, day }, 'Kit-A');
    }
    await app.edits.deleteTask(routineKey, 'Kit-A');
    const { stars, gardenRuns } = (await launch(app.sqlite)).runs.earningsOf(childId);
    expect({ stars, ...gardenAfter(gardenRuns) }).toMatchObject({ stars: 3, stage: 1, plantCount: 2 });
  });

  it('stays as it was when the disk is full, and pays once there is room', async () => {
    const { app, key, childId } = await started({ title: 'A' });
    const before = app.sqlite.file();
    app.sqlite.diskFull = true;
    await expect(app.runs.finishTask(key, 'Kit-A')).rejects.toThrow('disk is full');
    expect(app.runs.earningsOf(childId).stars).toBe(0);
    expect(app.sqlite.file().equals(before)).toBe(true);
    app.sqlite.diskFull = false;
    await app.runs.finishTask(key, 'Kit-A');
    expect(app.runs.earningsOf(childId)).toEqual({ stars: 1, gardenRuns: 1 });
  });
});

it('a known task has its steps back for one run only', async () => {
  const app = await launch(undefined, at('2027-01-11 07:00'));
  const key = {
    ...(await app.addChild('Kit', { title: 'A', steps: ['1', '2'], known: true })),
    day: '2027-01-11',
  };
  const stepsShown = (of) => of.agendas.of(key.childId).lead.offer.run.queue[0].steps.length;
  await app.runs.start(key, key.day);
  const before = stepsShown(app);
  await app.runs.showSteps(key, 'Kit-A');
  const [restarted, nextDay] = [
    stepsShown(await launch(app.sqlite)),
    stepsShown(await launch(app.sqlite, at('2027-01-12 07:00'))),
  ];
  expect([before, restarted, nextDay]).toEqual([0, 2, 0]);
});

inZone('America/New_York', () => {
  it('01:30 comes twice on 7 November 2027, and is stored as one run that pays once', async () => {
    const app = await launch(undefined, at('2027-11-06 12:00'));
    const key = await app.addChild('Kit', { title: 'A' });
    await app.edits.saveSchedule(key, {
      ...app.routines.get(key).schedule,
      startTime: '01:00',
      endTime: '02:00',
    });
    for (const offset of ['-04:00', '-05:00']) {
      await app.setClock(at(`2027-11-07 01:30${offset}`));
      const { offer } = app.agendas.of(key.childId).lead;
      await app.agendas.start(offer);
      await app.runs.finishTask(offer, 'Kit-A');
    }
    expect(app.sqlite.rows('SELECT day, stars FROM runs;')).toEqual([{ day: '2027-11-07', stars: 1 }]);
  });
});
