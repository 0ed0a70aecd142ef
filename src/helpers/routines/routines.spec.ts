import { launch } from '../launch.fixture';
import { expect, it } from 'vitest';
import { at, routine, task } from '../../models/examples.fixture';
import { describeRoutineFigures } from '../../models/insights/insight-words';
import { insightsOf } from '../../models/insights/insights';
import { History } from '../insights/history';
import { Copies } from './copies';

it('a fourth routine is only data: it is stored, leads, pays, is copied and shows in Today and Insights', async () => {
  const first = await launch(undefined, at('2027-01-11 05:00'));
  const [kit, sam] = [await first.addChild('Kit', { title: 'Dress' }), await first.addChild('Sam')];
  const homework = {
    ...routine('afterSchool', { startTime: '07:00', endTime: '08:00' }, [task('Sums')]),
    childId: kit.childId,
    routineId: 'x1',
    name: 'Homework',
    nameKey: null,
    picture: 'pencil',
    tint: 'bedtime',
    position: -1,
  };
  await first.edits.editAll(() => [homework]);

  const app = await launch(first.sqlite, at('2027-01-11 07:30'));
  const { lead, tint } = app.agendas.of(kit.childId);
  expect([lead.offer.routine, tint]).toEqual([homework, 'bedtime']);
  await app.agendas.start(lead.offer);
  await app.runs.finishTask(lead.offer, 'Sums');
  expect(app.runs.earningsOf(kit.childId)).toEqual({ stars: 1, gardenRuns: 1 });
  expect(app.today.of(kit.childId).map(({ routine }) => routine.name)).toEqual(['Homework', 'Morning']);

  const week = await app.get(History).between(kit.childId, '2027-01-11', '2027-01-17');
  const { routines } = insightsOf(
    '2027-01-11',
    app.routines.of(kit.childId),
    week,
    app.agendas.of(kit.childId),
  );
  expect(routines.map(describeRoutineFigures)).toEqual(['Homework: 1 of 1 routine finished']);

  await app.get(Copies).copyRoutine(homework, sam.childId, 'add');
  expect(app.routines.of(sam.childId).map(({ name }) => name)).toEqual([
    'Homework',
    'Morning',
    'After school',
    'Bedtime',
  ]);
});
