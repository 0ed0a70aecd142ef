import { launch } from '../launch.fixture';
import { expect, it } from 'vitest';
import { at } from '../../models/examples.fixture';
import { dueThen } from '../../models/routines/plan-history';
import { EVERY_DAY, SCHOOL_DAYS, WEEKEND } from '../../models/routines/schedule';
import { wholeTask } from '../../models/routines/task.fixture';
import { History } from '../insights/history';
import { DaysOffEdits } from './days-off-edits';

const [MON, TUE, WED] = ['2027-01-11', '2027-01-12', '2027-01-13'];
const TASKS = [{ title: 'A' }, { title: 'B' }, { title: 'Pill', withGrownUp: true }];

async function family() {
  const app = await launch(undefined, at(`${MON} 07:00`));
  return { app, kit: await app.addChild('Kit', ...TASKS), sam: await app.addChild('Sam', ...TASKS) };
}

const toDo = (app, { childId }) =>
  app.agendas
    .of(childId)
    .offers[0].run.queue.map(({ title }) => title)
    .join();

it('spares one sick child the rest of a begun routine, and keeps their star', async () => {
  const { app, kit, sam } = await family();
  await app.runs.start(app.routines.get(kit), MON);
  await app.runs.finishTask({ ...kit, day: MON }, 'Kit-A');
  await app.get(DaysOffEdits).add({ childId: kit.childId, firstDay: MON, lastDay: MON, runsLike: null });
  const again = await launch(app.sqlite);
  expect([toDo(again, kit), toDo(again, sam), again.runs.earningsOf(kit.childId).stars]).toEqual([
    'Pill',
    'A,B,Pill',
    1,
  ]);
  await again.setClock(at(`${TUE} 07:00`));
  expect(toDo(again, kit)).toBe('A,B,Pill');
});

it('refuses the same days a second time, but not for another child or of another kind', async () => {
  const { app, kit } = await family();
  const edits = app.get(DaysOffEdits);
  const holiday = { childId: null, firstDay: MON, lastDay: WED, runsLike: 5 };
  await edits.add(holiday);
  await expect(edits.add(holiday)).rejects.toThrow('already in the list');
  await edits.add({ ...holiday, childId: kit.childId });
  await edits.add({ ...holiday, runsLike: null });
  expect(edits.current()).toHaveLength(3);
});

it('gives the day back when ended early, and leaves the days gone by as they were', async () => {
  const { app, kit } = await family();
  const edits = app.get(DaysOffEdits);
  await edits.add({ childId: null, firstDay: MON, lastDay: WED, runsLike: null });
  await app.setClock(at(`${TUE} 07:00`));
  await app.runs.start(app.routines.get(kit), TUE);
  await edits.end(edits.current()[0].id);
  for (const each of [app, await launch(app.sqlite)]) {
    expect([toDo(each, kit), each.get(DaysOffEdits).current()]).toEqual(['A,B,Pill', []]);
    const { plans } = await each.get(History).between(kit.childId, MON, MON);
    expect(dueThen(each.routines.get(kit), plans, MON).tasks).toHaveLength(1);
  }
});

it("never turns a deleted child's days off into everyone's", async () => {
  const { app, kit, sam } = await family();
  await app.get(DaysOffEdits).add({ childId: kit.childId, firstDay: MON, lastDay: WED, runsLike: null });
  await app.family.deleteChild(kit.childId);
  expect(toDo(app, sam)).toBe('A,B,Pill');
});

it('leaves a begun routine alone when the days off are still to come', async () => {
  const { app, kit } = await family();
  await app.runs.start(app.routines.get(kit), MON);
  await app.runs.finishTask({ ...kit, day: MON }, 'Kit-A');
  await app.edits.saveTask(kit, wholeTask({ title: 'B', weekdays: WEEKEND }), 'Kit-B');
  await app.get(DaysOffEdits).add({ childId: null, firstDay: TUE, lastDay: WED, runsLike: null });
  expect(toDo(app, kit)).toBe('B,Pill');
});

it('lets go of a begun routine that a holiday does without', async () => {
  const { app, kit } = await family();
  await app.edits.saveSchedule(kit, { ...app.routines.get(kit).schedule, weekdays: SCHOOL_DAYS });
  await app.runs.start(app.routines.get(kit), MON);
  await app.runs.finishTask({ ...kit, day: MON }, 'Kit-A');
  await app.get(DaysOffEdits).add({ childId: null, firstDay: MON, lastDay: WED, runsLike: 5 });
  expect(app.runs.find({ ...kit, day: MON }).queue).toEqual([]);
});

it('a rest day finishes no morning, and removing it leaves the rest to do', async () => {
  const app = await launch(undefined, at(`${MON} 07:00`));
  const kit = await app.addChild('Kit', ...[...'ABCDE'].map((title) => ({ title })));
  await app.runs.start(kit, MON);
  await app.runs.finishTask({ ...kit, day: MON }, 'Kit-A');
  const id = await app.get(DaysOffEdits).add({ childId: null, firstDay: MON, lastDay: MON, runsLike: null });
  expect(app.today.of(kit.childId)).toMatchObject([
    { summary: '1 done before the day off', run: { cheerDue: false, grownAt: null } },
  ]);
  await app.get(DaysOffEdits).remove(id);
  expect([toDo(app, kit), app.runs.earningsOf(kit.childId)]).toEqual([
    'B,C,D,E',
    { stars: 1, gardenRuns: 0 },
  ]);
});

it('a child who does what a rest day leaves has finished', async () => {
  const { app, kit } = await family();
  await app.get(DaysOffEdits).add({ childId: null, firstDay: MON, lastDay: MON, runsLike: null });
  await app.runs.start(kit, MON);
  await app.runs.finishTask({ ...kit, day: MON }, 'Kit-Pill', 'grownUp');
  expect(app.runs.find({ ...kit, day: MON }).cheerDue).toBe(true);
});

it.each(['00:00', '02:00'])('at %s, today is the day that is coming', async (time) => {
  const { app } = await family();
  await app.setClock(at(`${TUE} ${time}`));
  expect(app.get(DaysOffEdits).today()).toBe(TUE);
});

it.each([
  ['finishes a run that had only the holiday’s own task left', EVERY_DAY, WEEKEND, '', 1],
  ['lets a weekend routine that it began carry on', WEEKEND, EVERY_DAY, 'B', 0],
])('removing a holiday %s', async (_, weekdays, ofB, left, gardenRuns) => {
  const app = await launch(undefined, at(`${MON} 07:00`));
  const kit = await app.addChild('Kit', { title: 'A' }, { title: 'B', weekdays: ofB });
  await app.edits.saveSchedule(kit, { ...app.routines.get(kit).schedule, weekdays });
  const id = await app.get(DaysOffEdits).add({ childId: null, firstDay: MON, lastDay: MON, runsLike: 5 });
  await app.runs.start(kit, MON);
  await app.runs.finishTask({ ...kit, day: MON }, 'Kit-A');
  await app.get(DaysOffEdits).remove(id);
  for (const each of [app, await launch(app.sqlite)])
    expect([toDo(each, kit), each.runs.earningsOf(kit.childId).gardenRuns]).toEqual([left, gardenRuns]);
});
