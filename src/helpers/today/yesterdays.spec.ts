import { launch } from '../launch.fixture';
import { expect, it } from 'vitest';
import { at } from '../../models/examples.fixture';
import { UnseenMisses } from './unseen-misses';
import { Yesterdays } from './yesterdays';

const MONDAY = '2027-01-11';

async function nextMorning(play = async (_app, _key) => undefined) {
  const app = await launch(undefined, at(`${MONDAY} 07:00`));
  const key = {
    ...(await app.addChild('Kit', { title: 'Pill', withGrownUp: true }, { title: 'B' })),
    day: MONDAY,
  };
  await play(app, key);
  await app.setClock(at('2027-01-12 07:00'));
  const marks = async (each = app) => {
    await each.get(Yesterdays).findMisses(key.childId);
    return each
      .get(UnseenMisses)
      .of(key.childId)
      .map(({ title }) => title);
  };
  return { app, key, marks };
}

it('a skipped task with a grown-up is marked next day until a grown-up has seen it, whatever is edited', async () => {
  const { app, key, marks } = await nextMorning(async (app, key) => {
    await app.runs.start(key, MONDAY);
    await app.runs.skipTask(key, 'Kit-Pill');
    await app.runs.finishTask(key, 'Kit-B');
  });
  await app.edits.deleteTask(key, 'Kit-Pill');
  expect(await marks()).toEqual(['Pill']);
  expect(app.today.of(key.childId)[0].summary).toContain('“Pill” was not done yesterday');
  const [{ summary, tasks }] = await app.get(Yesterdays).of(key.childId);
  expect([summary, ...tasks.map(({ story }) => story)]).toEqual([
    '1 of 2 done',
    expect.stringMatching(/^Skipped at .* · Not done · With a grown-up$/),
    expect.stringMatching(/^Done at/),
  ]);
  await app.get(Yesterdays).markSeen(key.childId);
  expect([await marks(), await marks(await launch(app.sqlite))]).toEqual([[], []]);
});

it('so is one in a routine that was never started, but not one that was let go or not yet set up', async () => {
  expect(await (await nextMorning()).marks()).toEqual(['Pill']);
  const letGo = await nextMorning((app, { childId }) =>
    app.today.letGo(app.today.of(childId)[0], 'Kit-Pill'),
  );
  expect(await letGo.marks()).toEqual([]);
  const { childId } = await letGo.app.addChild('Sam', { title: 'Pill', withGrownUp: true });
  expect(await letGo.app.get(Yesterdays).of(childId)).toEqual([]);
});
