import { launch } from '../launch.fixture';
import { expect, it } from 'vitest';
import { MINUTE, shiftDay } from '../../models/day';
import { at, startRun } from '../../models/examples.fixture';
import { describeRoutineFigures, headingOf } from '../../models/insights/insight-words';
import { insightsOf } from '../../models/insights/insights';
import {
  captionOf,
  comparedWeeks,
  describeQuicker,
  describeWeek,
  shortDateOf,
} from '../../models/insights/recent-weeks';
import { BLANK_ROUTINE } from '../../models/routines/own-routines';
import { wholeTask } from '../../models/routines/task.fixture';
import { finishTask, skipTask } from '../../models/runs/run';
import { withMarks } from '../../models/runs/we-did-this';
import { PhoneSqlite } from '../database/phone-sqlite.fixture';
import { writeRun } from '../database/run-rows';
import { DaysOffEdits } from '../days-off/days-off-edits';
import { familyFile, TODAY } from '../family/family-file.fixture';
import { OwnRoutines } from '../routines/own-routines';
import { History } from './history';
import { RecentHistory } from './recent-history';

const mondayBack = (weeks) => shiftDay(TODAY, -7 * weeks);

async function compared(app, childId) {
  const weeks = await app.get(RecentHistory).recentWeeks(childId, TODAY);
  return comparedWeeks(weeks, app.routines.withDeletedOf(childId), app.agendas.of(childId));
}

async function weekOf(app, childId, monday) {
  const week = await app.get(History).week(childId, monday);
  return insightsOf(monday, app.routines.withDeletedOf(childId), week, app.agendas.of(childId));
}

const taking = (minutes) => (run) =>
  run.queue.reduce((each, { id }) => finishTask(each, id, each.touchedAt + minutes * MINUTE), run);
const skipping = (run) => taking(1)(skipTask(run, run.queue[0].id, run.touchedAt));
const away = (count) => (run) =>
  taking(1)(
    withMarks(
      run,
      run.queue.slice(0, count).map(({ id }) => id),
      run.touchedAt,
    ),
  );

/** Kit, set up so many weeks ago. `play` stores a run for each day from a Monday on. */
async function kit(weeksAgo) {
  const app = await launch(undefined, at(`${mondayBack(weeksAgo)} 05:00`));
  const key = await app.addChild('Kit', { title: 'A' }, { title: 'B' });
  const play = (monday, goes, of = key) =>
    app.sqlite.executeSet({
      set: goes.flatMap((go, index) => {
        const day = shiftDay(monday, index);
        return writeRun(undefined, go(startRun(app.routines.get(of), day, at(`${day} 07:00`))));
      }),
    });
  return { app, key, childId: key.childId, play };
}

const allWeek = (go) => Array(7).fill(go);

it('sets eight weeks side by side, each with exactly its own figures, and none of a sibling’s', async () => {
  const file = familyFile({ name: 'Kit', days: 80 }, { name: 'Sam', days: 20 });
  const app = await launch(new PhoneSqlite(file), at(`${TODAY} 07:00`));
  for (const [childId, count] of [
    ['child-00', 8],
    ['child-01', 3],
  ]) {
    const weeks = await compared(app, childId);
    expect(weeks.map(({ monday }) => monday)).toEqual(
      Array.from({ length: count }, (_, index) => mondayBack(count - index)),
    );
    for (const week of weeks) expect(week).toMatchObject(await weekOf(app, childId, week.monday));
  }
});

it('shows nothing until two weeks are over, and this week once it has something in it', async () => {
  const { app, childId, play } = await kit(2);
  play(mondayBack(1), allWeek(taking(1)));
  play(TODAY, [taking(1)]);
  await app.setClock(at(`${TODAY} 12:00`));
  expect(await compared(app, childId)).toEqual([]);
  play(mondayBack(2), [taking(1)]);
  expect((await compared(app, childId)).map(describeWeek).slice(1)).toEqual([
    `Week of ${shortDateOf(mondayBack(1))}: 100%; 14 of 14 tasks finished; 14 at the first go`,
    'This week so far: 100%; 2 of 2 tasks finished; 2 at the first go',
  ]);
});

it('gives no share to a week from 0.1, a holiday, rest days or a quiet week', async () => {
  const { app, childId, play } = await kit(5);
  const off = (weeks, runsLike) =>
    app
      .get(DaysOffEdits)
      .add({ childId, firstDay: mondayBack(weeks), lastDay: shiftDay(mondayBack(weeks), 6), runsLike });
  app.sqlite.rows(`UPDATE children SET plans_known_from = '${shiftDay(mondayBack(5), 3)}';`);
  await off(4, 5);
  await off(3, null);
  play(mondayBack(5), allWeek(taking(1)));
  play(mondayBack(4), [taking(1)]);
  play(mondayBack(1), [taking(1), skipping, away(1), away(2)]);
  await app.setClock(at(`${TODAY} 07:00`));
  const weeks = await compared(app, childId);
  expect(weeks.map(captionOf)).toEqual(['14 done', '2 done', 'off', '–', '57%']);
  expect(weeks.map((week) => describeWeek(week).split(': ')[1])).toEqual([
    '14 tasks finished',
    '2 tasks finished; 7 days off',
    '7 days off',
    'a quiet week',
    '57%; 8 of 14 tasks finished; 4 at the first go',
  ]);
});

it.each([
  [
    10,
    6,
    `Morning now takes about 12 minutes, down from 20 minutes in the week of ${shortDateOf(mondayBack(2))}.`,
  ],
  [10, 9.5, null],
  [6, 10, null],
])(
  'says so only when a routine has become clearly quicker (%d to %d minutes a task)',
  async (before, after, words) => {
    const { app, childId, play } = await kit(3);
    play(mondayBack(3), [taking(50), taking(50)]);
    play(mondayBack(2), allWeek(taking(before)));
    play(mondayBack(1), allWeek(taking(after)));
    await app.setClock(at(`${TODAY} 07:00`));
    const weeks = await compared(app, childId);
    const untimed = [0, -1].map((back) => ({ ...weeks[0], monday: mondayBack(back) }));
    expect([describeQuicker(weeks), describeQuicker([...weeks, ...untimed])]).toEqual([words, null]);
  },
);

it('"We did this" counts as finished, and never towards how long a routine takes', async () => {
  const { app, childId, play } = await kit(1);
  play(mondayBack(1), [taking(5), away(1), away(1), away(2)]);
  await app.setClock(at(`${TODAY} 07:00`));
  expect((await weekOf(app, childId, mondayBack(1))).routines).toMatchObject([
    { finished: 4, due: 7, usualTime: 10 * MINUTE },
  ]);
});

it('lists own routines in the day’s order, never misses one started by hand, and keeps a deleted one', async () => {
  const { app, childId, play } = await kit(1);
  const add = async (name, schedule, goes) => {
    const tasks = [wholeTask({ title: 'Task' })];
    const key = await app
      .get(OwnRoutines)
      .add(childId, { ...BLANK_ROUTINE, name, tasks, schedule: { ...BLANK_ROUTINE.schedule, ...schedule } });
    play(mondayBack(1), goes, key);
    return key;
  };
  const piano = await add('Piano', {}, [taking(1)]);
  await add('Toilet', { byHand: true }, [taking(1), (run) => run, taking(1)]);
  await add('Dentist', { byHand: true }, [(run) => run]);
  await add('Homework', {}, [taking(1), taking(1), taking(1)]);
  await app.setClock(at(`${TODAY} 07:00`));
  await app.get(OwnRoutines).delete(piano);
  const { routines } = await weekOf(app, childId, mondayBack(1));
  expect(routines.map((each) => [headingOf(each.routine), describeRoutineFigures(each)])).toEqual([
    [null, '7 mornings planned'],
    ['Homework', 'Finished on 3 of 5 days'],
    ['Toilet', 'Finished on 2 days'],
    ['Piano (deleted)', 'Finished on 1 of 5 days'],
  ]);
});
