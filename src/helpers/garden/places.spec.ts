import { phoneWith } from '../backup/phone.fixture';
import { expect, it } from 'vitest';
import { gardenRunsAt } from '../../models/runs/earnings';
import { familyFile, TODAY } from '../family/family-file.fixture';
import { launch } from '../launch.fixture';
import { Places } from './places';
import { StoredChoices } from './stored-choices';

const [KIT, SAM] = ['child-00', 'child-01'];
const MORNING = new Date(`${TODAY}T07:30`).getTime();

async function familyWith(runs: number) {
  const plan = { tasks: [{ title: 'Socks' }, { title: 'Shoes' }], starters: runs < 100, runs };
  const app = await phoneWith(
    { file: familyFile({ name: 'Kit', ...plan }, { name: 'Sam', ...plan, runs: 33 }) },
    MORNING,
  );
  const places = app.get(Places);
  /** Does all but the last `left` tasks of Kit's routine. */
  const play = async (routineId: string, left = 0) => {
    const key = { childId: KIT, routineId, day: TODAY };
    await app.runs.start(app.routines.get(key), TODAY);
    while (app.runs.find(key).queue.length > left) {
      const [{ id, step, steps }] = app.runs.find(key).queue;
      await (step < steps.length - 1
        ? app.runs.nextStep(key, id, step)
        : app.runs.finishTask(key, id, 'grownUp'));
    }
    return key;
  };
  return { app, places, play, placeOf: (childId = KIT) => places.journeyOf(childId).current };
}

it('has nothing to choose until the first garden is full', async () => {
  const { app, places, play } = await familyWith(29);
  await places.choosePlace(KIT, 0, 'farm');
  expect([places.journeyOf(KIT), app.sqlite.rows('SELECT * FROM chosen_places;')]).toEqual([null, []]);
  await play('morning');
  expect(places.journeyOf(KIT).onOffer).toHaveLength(6);
});

it('keeps the first of two places, and the last of two things, for that child alone', async () => {
  const { app, places, placeOf } = await familyWith(33);
  await Promise.all([places.choosePlace(KIT, 0, 'farm'), places.choosePlace(KIT, 0, 'space')]);
  await Promise.all([places.chooseThing(KIT, 0, 'cow'), places.chooseThing(KIT, 0, 'horse')]);
  expect([placeOf(), placeOf(SAM)]).toMatchObject([{ place: 'farm', chosen: 'horse' }, null]);
  expect((await launch(app.sqlite)).get(Places).journeyOf(KIT)).toEqual(places.journeyOf(KIT));
});

it('stores no choice that comes after the parcel has opened', async () => {
  const { app, places, play, placeOf } = await familyWith(35);
  await play('morning');
  const before = app.stored();
  await places.choosePlace(KIT, 0, 'farm');
  await places.chooseThing(KIT, 0, 'motor-boat');
  expect(app.stored()).toEqual(before);
  expect(placeOf()).toMatchObject({ place: 'seaside', things: ['sailing-boat'] });
});

it('shows nothing of growth that an undo can take back, even in the cheer of another run', async () => {
  const { app, places, play, placeOf } = await familyWith(34);
  const cheered = (key) =>
    gardenRunsAt(app.runs.find(key), app.runs.earningsOf(KIT), app.runs.of(KIT), app.runs.shownRunsOf(KIT));
  const entry = () => app.today.of(KIT).find(({ routine }) => routine.routineId === 'morning');
  const morning = await play('morning', 1);
  const [{ id }] = app.runs.find(morning).queue;
  await app.today.letGo(entry(), id);
  await app.setClock(new Date(`${TODAY}T19:30`).getTime());
  const bedtime = await play('bedtime');
  expect([app.runs.earningsOf(KIT).gardenRuns, cheered(bedtime), cheered(morning), placeOf()]).toEqual([
    36,
    35,
    36,
    null,
  ]);

  await places.choosePlace(KIT, 0, 'farm');
  await app.today.putBack(entry(), id);
  expect([app.runs.earningsOf(KIT).gardenRuns, placeOf()]).toMatchObject([35, { place: 'farm', things: [] }]);
});

it('gives the same places after a restore of 1,000 runs, and forgets them with the child', async () => {
  const { app, places, placeOf } = await familyWith(30 + 14 * 72 + 5);
  const unchosen = await app.backUp();
  await places.choosePlace(KIT, 14, 'space');
  await places.chooseThing(KIT, 14 * 12, 'space-shuttle');
  const [journey, zip] = [places.journeyOf(KIT), await app.backUp()];
  expect([journey.album.length, placeOf()]).toMatchObject([14, { place: 'space', chosen: 'space-shuttle' }]);

  await app.restore(unchosen);
  expect(placeOf()).toBeNull();
  await app.restore(zip);
  expect(places.journeyOf(KIT)).toEqual(journey);

  await app.family.deleteChild(KIT);
  await places.chooseThing(KIT, 14 * 12, 'rocket');
  expect([places.journeyOf(KIT), app.get(StoredChoices).of(KIT)]).toEqual([null, { places: {}, things: {} }]);
  expect(app.sqlite.rows('SELECT * FROM chosen_places UNION ALL SELECT * FROM chosen_things;')).toEqual([]);
});
