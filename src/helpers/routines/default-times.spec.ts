import { launch } from '../launch.fixture';
import { expect, it } from 'vitest';
import { DefaultTimes } from './default-times';

const EARLY = { startTime: '06:30', endTime: '08:10' };
const ends = (app, ...keys) => keys.map((key) => app.routines.get(key).schedule.endTime);

it('default times fill new routines, and change existing ones only when asked to', async () => {
  const app = await launch();
  const kit = await app.addChild('Kit', { title: 'A' });
  await app.get(DefaultTimes).save('morning', EARLY);
  const sam = await app.addChild('Sam', { title: 'A' });
  expect(ends(app, kit, sam)).toEqual(['09:00', '08:10']);
  await app.get(DefaultTimes).apply('morning');
  expect(ends(app, kit, sam)).toEqual(['08:10', '08:10']);
});

it('an emptied routine follows them, and one with times of its own when asked to', async () => {
  const app = await launch();
  const [kit, sam] = [await app.addChild('Kit', { title: 'A' }), await app.addChild('Sam')];
  await app.edits.deleteTask(kit, 'Kit-A');
  await app.edits.saveSchedule(sam, { ...app.routines.get(sam).schedule, endTime: '10:00' });
  await app.get(DefaultTimes).save('morning', EARLY);
  const again = await launch(app.sqlite);
  expect(ends(again, kit, sam)).toEqual(['08:10', '10:00']);
  await again.get(DefaultTimes).apply('morning');
  expect(ends(again, kit, sam)).toEqual(['08:10', '08:10']);
});
