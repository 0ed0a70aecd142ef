import { launch } from '../launch.fixture';
import { expect, it } from 'vitest';
import { Copies } from './copies';
import { DefaultTimes } from './default-times';

const MEDIA = { photo: 'a.jpg', voice: { file: 'a.aac', mimeType: 'audio/aac' } };
const titles = (app, routineKey) => app.routines.get(routineKey).tasks.map(({ title }) => title);

it('a copy survives the deletion of its original, and still names its photo and voice', async () => {
  const app = await launch();
  const [kit, sam] = [
    await app.addChild('Kit', { title: 'A', ...MEDIA }, { title: 'B' }),
    await app.addChild('Sam'),
  ];
  await app.get(Copies).copy(kit, 'Kit-A', sam.childId, 'add');
  await app.family.deleteChild(kit.childId);
  expect((await launch(app.sqlite)).routines.get(sam).tasks).toMatchObject([{ title: 'A', ...MEDIA }]);
});

it('copying past 50 tasks is refused whole, while replacing fits and can be undone', async () => {
  const app = await launch();
  const kit = await app.addChild('Kit', { title: 'A' }, { title: 'B' });
  const sam = await app.addChild(
    'Sam',
    ...Array.from({ length: 49 }, (_, index) => ({ title: `T${index}` })),
  );
  const before = titles(app, sam);
  await expect(app.get(Copies).copy(kit, undefined, sam.childId, 'add')).rejects.toThrow('would make 51');
  expect(titles(app, sam)).toEqual(before);
  const undo = await app.get(Copies).copy(kit, undefined, sam.childId, 'replace');
  expect(titles(app, sam)).toEqual(['A', 'B']);
  await undo();
  expect(titles(app, sam)).toEqual(before);
});

it('default times fill new routines, and change existing ones only when asked to', async () => {
  const app = await launch();
  const kit = await app.addChild('Kit', { title: 'A' });
  await app.get(DefaultTimes).save('morning', { startTime: '06:30', endTime: '08:10' });
  const sam = await app.addChild('Sam', { title: 'A' });
  const ends = () => [kit, sam].map((routineKey) => app.routines.get(routineKey).schedule.endTime);
  expect(ends()).toEqual(['09:00', '08:10']);
  await app.get(DefaultTimes).apply('morning');
  expect(ends()).toEqual(['08:10', '08:10']);
});
