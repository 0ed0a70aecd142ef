import { launch } from '../launch.fixture';
import { expect, it } from 'vitest';
import { MINUTE } from '../../models/day';

async function unlocked(sqlite?) {
  const app = await launch(sqlite);
  app.access.ask();
  app.access.unlock();
  return app;
}

it('ends on a restart and on going to the background', async () => {
  const app = await unlocked();
  app.appState.left.next(null);
  expect(app.access.state()).toBe('asking');
  app.access.unlock();
  expect((await launch(app.sqlite)).access.state()).toBe('closed');
});

it.each([
  [4, 'open'],
  [5, 'asking'],
])('after a trip of %i minutes that the app began, it is %s', async (minutes, state) => {
  const app = await unlocked();
  await app.access.during(async () => {
    app.appState.left.next(null);
    await app.setClock(Date.now() + minutes * MINUTE);
  });
  expect(app.access.state()).toBe(state);
  app.appState.left.next(null);
  expect(app.access.state()).toBe('asking');
});

it.each([
  ['a minute', (app) => app.setClock(Date.now() + MINUTE), 'open'],
  ['five minutes', (app) => app.setClock(Date.now() + 5 * MINUTE), 'asking'],
  ['the background', (app) => app.appState.left.next(null), 'asking'],
  ['half an hour', (app) => app.setClock(Date.now() + 30 * MINUTE), 'closed'],
])('"Try it" and then %s', async (_, meanwhile, state) => {
  const app = await unlocked();
  app.access.beginTrial();
  await meanwhile(app);
  app.access.endTrial();
  expect(app.access.state()).toBe(state);
});

it('asks again after five idle minutes, and closes an unattended gate after five more', async () => {
  const app = await unlocked();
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

it('a trip that never ends does not keep the next visit unlocked', async () => {
  const app = await unlocked();
  void app.access.during(() => new Promise(() => undefined));
  app.access.close();
  app.access.ask();
  app.access.unlock();
  app.appState.left.next(null);
  expect(app.access.state()).toBe('asking');
});
