import { launch } from './launch.fixture';
import { expect, it } from 'vitest';
import { HOUR, MINUTE, SECOND } from '../models/day';

async function answer(app, right) {
  const { answer, choices } = app.access.question();
  app.access.answer(choices.find((choice) => (choice === answer) === right));
  await app.setClock(Date.now());
}

async function atGate(sqlite?) {
  const app = await launch(sqlite);
  app.access.ask();
  return app;
}

it('stores misses: two wrong, a restart and one wrong make a pause', async () => {
  const first = await atGate();
  await answer(first, false);
  await answer(first, false);
  const app = await atGate(first.sqlite);
  await answer(app, false);
  expect((await atGate(first.sqlite)).access.pauseSeconds()).toBe(30);
});

it('takes no answer during a pause, which a clock set back does not stretch', async () => {
  const app = await atGate();
  for (let miss = 0; miss < 3; miss++) await answer(app, false);
  await answer(app, true);
  expect(app.access.state()).toBe('asking');
  await app.setClock(Date.now() - HOUR);
  await app.setClock(Date.now() + 30 * SECOND);
  app.access.ask();
  await answer(app, true);
  expect(app.access.state()).toBe('open');
});

it('still pauses, and still opens, on a full disk', async () => {
  const app = await atGate();
  app.sqlite.diskFull = true;
  for (let miss = 0; miss < 3; miss++) await answer(app, false);
  expect(app.access.pauseSeconds()).toBe(30);
  await app.setClock(Date.now() + 30 * SECOND);
  await answer(app, true);
  expect(app.access.state()).toBe('open');
});

it('ends on a restart and on going to the background', async () => {
  const app = await atGate();
  await answer(app, true);
  app.appState.left.next(null);
  expect(app.access.state()).toBe('asking');
  await answer(app, true);
  expect((await launch(app.sqlite)).access.state()).toBe('closed');
});

it('asks again after five idle minutes, and closes an unattended gate after five more', async () => {
  const app = await atGate();
  await answer(app, true);
  const states = [];
  for (const [minutes, active] of [
    [4, true],
    [4, false],
    [1, false],
    [5, false],
  ]) {
    await app.setClock(Date.now() + minutes * MINUTE);
    if (active) app.access.noteActivity();
    states.push(app.access.state());
  }
  expect(states).toEqual(['open', 'open', 'asking', 'closed']);
});
