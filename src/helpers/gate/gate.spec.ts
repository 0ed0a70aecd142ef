import { launch } from '../launch.fixture';
import { describe, expect, it } from 'vitest';
import { HOUR, MINUTE, SECOND } from '../../models/day';
import { describeSum } from '../../models/gate/gate';

async function type(app, typed) {
  const passed = app.gate.answer(String(typed));
  await app.setClock(Date.now());
  return passed;
}

const miss = (app) => type(app, 1);
const pass = (app) => type(app, app.gate.question().answer);

it('stores misses: two wrong, a restart and one wrong make a pause', async () => {
  const first = await launch();
  await miss(first);
  await miss(first);
  await miss(await launch(first.sqlite));
  expect((await launch(first.sqlite)).gate.pauseSeconds()).toBe(30);
});

it('forgets earlier misses after a right answer', async () => {
  const first = await launch();
  for (const answer of [miss, miss, pass]) await answer(first);
  const app = await launch(first.sqlite);
  expect(app.gate.challenge()).toBe('choose');
  await miss(app);
  await miss(app);
  expect(app.gate.pauseSeconds()).toBe(0);
});

it('has answers typed from the first miss, through a pause and a restart', async () => {
  const app = await launch();
  for (let count = 0; count < 3; count++) await miss(app);
  await app.setClock(Date.now() + HOUR);
  expect((await launch(app.sqlite)).gate.challenge()).toBe('type');
});

it('takes no answer during a pause, which a clock set back does not stretch', async () => {
  const app = await launch();
  for (let count = 0; count < 3; count++) await miss(app);
  expect(await pass(app)).toBe(false);
  await app.setClock(Date.now() - HOUR);
  await app.setClock(Date.now() + 30 * SECOND);
  expect(await pass(app)).toBe(true);
});

it('still pauses, and still opens, on a full disk', async () => {
  const app = await launch();
  app.sqlite.diskFull = true;
  for (let count = 0; count < 3; count++) await miss(app);
  expect(app.gate.pauseSeconds()).toBe(30);
  await app.setClock(Date.now() + 30 * SECOND);
  expect(await pass(app)).toBe(true);
});

describe('a PIN', () => {
  async function withPin() {
    const app = await launch();
    await app.gate.setPin(' ٠٤٢٠');
    return launch(app.sqlite);
  }

  it('takes the place of the sum, in digits of any script', async () => {
    const app = await withPin();
    expect([await pass(app), await type(app, '420'), await type(app, '0420')]).toEqual([false, false, true]);
    await expect(app.gate.setPin('12345')).rejects.toThrow('Enter four digits.');
  });

  it('that is forgotten gives way to a harder sum after an hour, and a new one is offered', async () => {
    const first = await withPin();
    first.gate.startWaiting();
    await first.setClock(Date.now() + 59 * MINUTE);
    const app = await launch(first.sqlite);
    expect([app.gate.waitMinutes(), await type(app, app.gate.question().harder.answer)]).toEqual([1, false]);
    await app.setClock(Date.now() + MINUTE);
    expect(describeSum(app.gate.question().harder)).toMatch(/^What is \d\d × \d\d\?$/);
    expect(await type(app, app.gate.question().harder.answer)).toBe(true);
    await expect.poll(() => app.gate.offersPin()).toBe(true);
  });

  it('cancels the wait', async () => {
    const app = await withPin();
    app.gate.startWaiting();
    await type(app, '0420');
    await app.setClock(Date.now() + 2 * HOUR);
    expect(app.gate.challenge()).toBe('pin');
  });
});
