import { launch } from '../launch.fixture';
import { expect, it } from 'vitest';
import { nextScreen } from '../../models/agenda/next-screen';
import { at } from '../../models/examples.fixture';
import { phrasesOfFirstThen } from '../../models/first-then/first-then-words';
import { startTimer } from '../../models/runs/timer';
import { Database } from '../database/database';
import { readMediaNames } from '../database/media-rows';
import { FirstThenEdits } from './first-then-edits';
import { FirstThens } from './first-thens';

const MONDAY = '2027-01-11';
const [DENTIST, PHOTO] = [
  { picture: 'dentist', photo: null },
  { picture: null, photo: 'a.jpg' },
];

async function handedOver() {
  const app = await launch(undefined, at(`${MONDAY} 07:00`));
  const key = {
    ...(await app.addChild('Kit', { title: 'A', timerSeconds: 60, steps: ['1', '2'] })),
    day: MONDAY,
  };
  await app.runs.start(key, MONDAY);
  await app.runs.nextStep(key, 'Kit-A', 0);
  await app.runs.changeTimer(key, 'Kit-A', startTimer);
  await app.get(FirstThenEdits).begin(key.childId, DENTIST, PHOTO);
  return { app, key, childId: key.childId };
}

function destinationFrom(app, childId, name) {
  const lastTap = { day: MONDAY, touchedAt: Date.now() };
  const hasFirstThen = !!app.get(FirstThens).of(childId);
  return nextScreen({ name }, { agenda: app.agendas.of(childId), lastTap, hasFirstThen }, Date.now())?.name;
}

it('survives a restart, pays nothing, and returns the child to their step and timer', async () => {
  const { app: first, key, childId } = await handedOver();
  const words = (app) => phrasesOfFirstThen(app.get(FirstThens).of(childId)).map(({ text }) => text);
  expect(words(first)).toEqual(['First: Visit the dentist', 'Then this']);
  await first.get(FirstThenEdits).finishFirst(childId);
  const app = await launch(first.sqlite, at(`${MONDAY} 07:20`));
  expect(words(app)).toEqual(['Now this']);
  expect(['home', 'player', 'calm', 'firstThen'].map((name) => destinationFrom(app, childId, name))).toEqual([
    'firstThen',
    'firstThen',
    undefined,
    undefined,
  ]);
  await app.get(FirstThenEdits).end(childId);
  expect([destinationFrom(app, childId, 'firstThen'), app.runs.earningsOf(childId).stars]).toEqual([
    'player',
    0,
  ]);
  expect(app.runs.find(key).queue).toMatchObject([{ step: 1, timer: { state: 'paused', leftMs: 60_000 } }]);
});

it('lasts through the night, and ends with the day, letting go of its photo', async () => {
  const { app, childId } = await handedOver();
  const stateAt = async (time) => {
    await app.setClock(at(`2027-01-12 ${time}`));
    return [
      destinationFrom(app, childId, 'firstThen'),
      await app.get(Database).read((query) => readMediaNames(query, Date.now())),
    ];
  };
  expect(await stateAt('03:59')).toEqual([undefined, ['a.jpg']]);
  expect(await stateAt('04:00')).toEqual(['home', []]);
});

it('gives way to Start now, and once its second picture has stood into a routine’s time', async () => {
  const { app, childId } = await handedOver();
  const isShowing = () => !!app.get(FirstThens).of(childId);
  await app.today.startNow(app.today.of(childId)[0]);
  expect(isShowing()).toBe(false);
  await app.edits.addStarters(childId);
  await app.get(FirstThenEdits).begin(childId, DENTIST, PHOTO);
  const showings = [];
  for (const time of ['19:02', '19:31', '19:32']) {
    await app.setClock(at(`${MONDAY} ${time}`));
    showings.push(isShowing());
    if (time === '19:02') await app.get(FirstThenEdits).finishFirst(childId);
  }
  expect(showings).toEqual([true, true, false]);
});

it('needs both pictures, and is one child’s alone', async () => {
  const { app, childId } = await handedOver();
  const sam = (await app.addChild('Sam')).childId;
  await expect(app.get(FirstThenEdits).begin(sam, DENTIST, { picture: null, photo: null })).rejects.toThrow(
    'for Then',
  );
  expect(app.get(FirstThens).of(sam)).toBeUndefined();
  await app.family.deleteChild(childId);
  expect(app.get(FirstThens).all()).toEqual([]);
});
