import { launch } from '../launch.fixture';
import { expect, it } from 'vitest';
import { at, inZone } from '../../models/examples.fixture';
import { insightsOf } from '../../models/insights/insights';
import { starsOn } from '../../models/runs/earnings';
import { starsFor } from '../../models/runs/run';
import { suppliedTitle } from '../../models/supplied-title';
import { repeatWarning } from '../../models/today/today';
import { History } from '../insights/history';
import { RewardEdits } from '../rewards/reward-edits';
import { Rewards } from '../rewards/rewards';
import { WeDidThis } from './we-did-this';
import { Yesterdays } from './yesterdays';

const MONDAY = '2027-01-11';
const [A, B] = ['Kit-A', 'Kit-B'];

async function morning(day = MONDAY) {
  const app = await launch(undefined, at(`${day} 07:00`));
  const key = { ...(await app.addChild('Kit', { title: 'A', stars: 2 }, { title: 'B' })), day };
  const { childId } = key;
  return {
    app,
    key,
    childId,
    marks: app.get(WeDidThis),
    /** Stars and growth: as stored, and as the child sees them. */
    totals: (of = app) => [
      ...Object.values(of.runs.earningsOf(childId)),
      of.runs.shownStarsOf(childId),
      of.runs.shownRunsOf(childId),
    ],
    see: () => app.runs.markStarsShown(app.runs.withUnseenStars(childId)),
  };
}

it('pays once, whichever of child and grown-up comes first', async () => {
  const { app, key, marks, totals } = await morning();
  await app.runs.start(key, MONDAY);
  await Promise.all([
    app.runs.finishTask(key, A),
    marks.mark(key, [A]),
    marks.mark(key, [B]),
    marks.mark(key, [A, B]),
    app.runs.finishTask(key, B),
  ]);
  expect(totals()).toEqual([3, 1, 2, 0]);
  await marks.unmark(key, [A]);
  expect(totals(), 'the child’s own Done has no undo').toEqual([3, 1, 2, 0]);
  await app.runs.markCheered(key);
  expect(totals()).toEqual([3, 1, 3, 1]);
});

it('an undo takes back what the child has not seen, and keeps what they have', async () => {
  const { app, key, marks, totals, see } = await morning();
  await marks.mark(key, [A, B]);
  expect(totals()).toEqual([3, 1, 0, 0]);
  await marks.unmark(key, [A, B]);
  expect(totals()).toEqual([0, 0, 0, 0]);
  await marks.mark(key, [A, B]);
  await see();
  await marks.unmark(key, [A, B]);
  const run = app.runs.find(key);
  expect([totals(), run.complete, run.queue.map((task) => starsFor(run, task))]).toEqual([
    [3, 1, 3, 1],
    false,
    [0, 0],
  ]);
  await app.runs.finishTask(key, A);
  await marks.mark(key, [B]);
  expect([totals(), totals(await launch(app.sqlite))]).toEqual([
    [3, 1, 3, 1],
    [3, 1, 3, 1],
  ]);
});

it('stars that have been spent are kept', async () => {
  const { app, key, childId, marks } = await morning();
  await app
    .get(RewardEdits)
    .save({ ...suppliedTitle('park'), picture: 'park', photo: null, cost: 2, childIds: null }, 'park');
  await marks.mark(key, [A, B]);
  await app.get(RewardEdits).redeem(childId, 'park');
  await marks.unmark(key, [A, B]);
  expect([app.runs.earningsOf(childId), app.get(Rewards).balanceOf(childId)]).toEqual([
    { stars: 2, gardenRuns: 0 },
    0,
  ]);
});

it('a run that the child finishes after a mark has news of the garden, and one finished by Not today its cheer', async () => {
  const one = await morning();
  await one.marks.mark(one.key, [A]);
  await one.see();
  await one.app.runs.finishTask(one.key, B);
  expect(one.app.runs.find(one.key)).toMatchObject({ cheerDue: true, repeated: false });
  const { app, key, childId, marks, see } = await morning();
  await marks.mark(key, [A]);
  await see();
  await app.today.letGo(app.today.of(childId)[0], B);
  expect(app.runs.find(key).cheerDue).toBe(true);
});

it('an edit between a mark and its undo reaches today, as it would have without the mark', async () => {
  const { app, key, childId, marks } = await morning();
  await marks.mark(key, [A]);
  await app.edits.saveSchedule(key, { ...app.routines.get(key).schedule, enabled: false });
  await marks.unmark(key, [A]);
  await app.setClock(at('2027-01-12 07:00'));
  expect(await app.get(Yesterdays).of(childId)).toEqual([]);
});

it('stars that were shown on a full disk are kept once anything of their run is saved', async () => {
  const { app, key, marks, totals, see } = await morning();
  await marks.mark(key, [A]);
  app.sqlite.diskFull = true;
  await see();
  app.sqlite.diskFull = false;
  await app.runs.start(key, MONDAY);
  const later = await launch(app.sqlite);
  await later.get(WeDidThis).unmark(key, [A]);
  expect(totals(later)).toEqual([2, 0, 2, 0]);
});

it('another routine’s cheer does not count stars that the child has not been shown', async () => {
  const { app, key, childId, marks } = await morning();
  await marks.mark(key, [A]);
  const runs = app.runs.of(childId);
  expect([starsOn(key, runs), starsOn({ ...key, routineId: 'bedtime' }, runs)]).toEqual([2, 0]);
});

it('Do again, called off, leaves a mark that can still be undone', async () => {
  const { app, key, childId, marks } = await morning();
  const entry = () => app.today.of(childId)[0];
  await marks.mark(key, [A]);
  await app.today.doAgain(entry());
  await app.today.letGo(entry(), A);
  expect(entry().tasks.map(({ tick }) => tick)).toEqual(['unmark', 'mark']);
  await marks.unmark(key, [A]);
  expect(entry().run.queue.map(({ id }) => id)).toEqual([A, B]);
});

it('a marked task with a grown-up is not given the time of its mark', async () => {
  const { app, key, marks } = await morning();
  await marks.mark(key, [A]);
  const task = { ...app.routines.get(key).tasks[0], withGrownUp: true };
  expect(repeatWarning(app.runs.find(key), [task])).toMatch(
    /^“A” was done away from the app, and marked at 0?7:00/,
  );
});

it('yesterday is paid as it was planned, counts as finished with no time, and waits days to be shown', async () => {
  const { app, key, childId, marks, totals } = await morning();
  await app.setClock(at('2027-01-12 07:00'));
  await app.edits.deleteTask(key, A);
  await app.edits.saveTask(key, { ...app.routines.get(key).tasks[0], stars: 3 }, B);
  const [{ run, markable }] = await app.get(Yesterdays).of(childId);
  await marks.mark(
    run,
    markable.map(({ id }) => id),
  );
  expect((await app.get(Yesterdays).of(childId))[0].summary).toBe('Finished');
  const { routines, slowest } = insightsOf(
    MONDAY,
    app.routines.of(childId),
    await app.get(History).week(childId, MONDAY),
    app.agendas.of(childId),
  );
  expect([routines, slowest]).toMatchObject([[{ finished: 1, due: 1, usualTime: null }], undefined]);

  const later = await launch(app.sqlite, at('2027-01-20 07:00'));
  expect(totals(later)).toEqual([3, 1, 0, 0]);
  await later.runs.markStarsShown(later.runs.withUnseenStars(childId));
  expect([totals(later), totals(await launch(app.sqlite))]).toEqual([
    [3, 1, 3, 1],
    [3, 1, 3, 1],
  ]);
});

inZone('America/New_York', () => {
  it.each([
    ['2027-01-13T00:30-05:00', '2027-01-11'],
    ['2027-01-13T04:30-05:00', '2027-01-12'],
    ['2027-03-14T03:30-04:00', '2027-03-12'],
    ['2027-03-14T04:30-04:00', '2027-03-13'],
    ['2027-03-15T00:30-04:00', '2027-03-13'],
    ['2027-11-07T01:30-04:00', '2027-11-05'],
    ['2027-11-07T01:30-05:00', '2027-11-05'],
    ['2027-11-07T23:30-05:00', '2027-11-06'],
    ['2027-11-08T04:30-05:00', '2027-11-07'],
  ])('at %s, Yesterday marks %s', async (now, day) => {
    const { app, childId, marks } = await morning('2027-01-04');
    await app.setClock(Date.parse(now));
    const [{ run }] = await app.get(Yesterdays).of(childId);
    await marks.mark(run, [A, B]);
    await marks.mark(run, [A, B]);
    expect(app.sqlite.rows('SELECT day, stars FROM runs;')).toEqual([{ day, stars: 3 }]);
  });
});
