import { launch } from '../launch.fixture';
import { expect, it } from 'vitest';
import { at } from '../../models/examples.fixture';
import { dueThen } from '../../models/routines/plan-history';
import { WEEKEND } from '../../models/routines/schedule';
import { NEW_TASK } from '../../models/routines/task';
import { wholeTask } from '../../models/routines/task.fixture';
import { Database } from '../database/database';
import { readPlanHistory } from '../database/plan-rows';

/** The titles due on each morning of the week from Monday the 11th, after a restart. */
async function week({ sqlite }, routineKey) {
  const app = await launch(sqlite);
  const history = await app
    .get(Database)
    .read((query) => readPlanHistory(query, routineKey.childId, '2027-01-11'));
  return [11, 12, 13, 14, 15].map((date) => {
    const due = dueThen(app.routines.get(routineKey), history, `2027-01-${date}`);
    return due.expected ? due.tasks.map(({ title }) => title).join('') : '-';
  });
}

it('keeps what was due each day, including days when the app stayed shut', async () => {
  const app = await launch(undefined, at('2027-01-11 21:00'));
  const routineKey = await app.addChild('Kit', { title: 'A' });
  await app.setClock(at('2027-01-14 07:00'));
  await app.edits.saveTask(routineKey, { ...NEW_TASK, title: 'B' });
  await app.setClock(at('2027-01-14 20:00'));
  await app.edits.saveSchedule(routineKey, { ...app.routines.get(routineKey).schedule, enabled: false });
  expect(await week(app, routineKey)).toEqual(['-', 'A', 'A', 'AB', '-']);
});

it('lets no edit made under a clock set forward hide a later one', async () => {
  const app = await launch(undefined, at('2027-01-11 06:00'));
  const routineKey = await app.addChild('Kit', { title: 'A' });
  await app.setClock(at('2028-01-01 07:00'));
  await app.edits.saveTask(routineKey, { ...NEW_TASK, title: 'B' });
  await app.setClock(at('2027-01-13 07:00'));
  await app.edits.saveTask(routineKey, { ...NEW_TASK, title: 'C' });
  expect(await week(app, routineKey)).toEqual(['A', 'A', 'ABC', 'ABC', 'ABC']);
});

it('undoing a deletion does not bring back a task that today had done without', async () => {
  const app = await launch(undefined, at('2027-01-11 07:00'));
  const kit = await app.addChild('Kit', { title: 'A' }, { title: 'B' }, { title: 'C' });
  const entry = () => app.today.of(kit.childId)[0];
  await app.today.startNow(entry());
  await app.runs.finishTask(entry().run, 'Kit-A');
  await app.edits.saveTask(kit, wholeTask({ title: 'B', weekdays: WEEKEND }), 'Kit-B');
  await app.today.useChanges(entry());
  const undo = await app.edits.deleteTask(kit, 'Kit-B');
  await undo();
  expect(entry().run.queue.map(({ title }) => title)).toEqual(['C']);
});
