import { launch } from '../launch.fixture';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { SECOND } from '../../models/day';
import { at } from '../../models/examples.fixture';
import { startTimer, TIMES_UP } from '../../models/runs/timer';
import { Database } from '../database/database';
import { Announcements } from './announcements';

const room = vi.hoisted(() => ({ chimes: 0, voice: [] }));

// A voice that is busy until the test frees it, as it is while a screen's own words are being read.
vi.mock('../speech/speech', async () => {
  const { Injectable } = await import('@angular/core');
  return {
    Speech: Injectable({ providedIn: 'root' })(
      class {
        interject = (_, words) => room.voice.push(words);
      },
    ),
  };
});
vi.mock('../device/sound', async () => {
  const { Injectable } = await import('@angular/core');
  return {
    Sound: Injectable({ providedIn: 'root' })(
      class {
        play = () => room.chimes++;
      },
    ),
  };
});

const NAMES = ['Kit', 'Sam', 'Max'];
const DAY = '2027-01-11';
const lengthOf = (child) => 30 + 20 * child;

/** Three children with a timed task each, and a record of what is heard. */
async function family() {
  let app = await launch(undefined, at(`${DAY} 06:30`));
  const keys = [];
  for (const [child, name] of NAMES.entries()) {
    const key = {
      ...(await app.addChild(name, { title: 'Brush', timerSeconds: lengthOf(child) })),
      day: DAY,
    };
    await app.runs.start(app.routines.get(key), DAY);
    keys.push(key);
  }
  Object.assign(room, { chimes: 0, voice: [] });
  const said = [];
  let leave = () => undefined;
  const watcher = () => app.get(Announcements);
  const saved = () => app.get(Database).read(async () => undefined);
  watcher().setChildMode(true);
  return {
    said,
    shown: () =>
      watcher()
        .ended()
        .map(({ name }) => name),
    setChildMode: (on) => watcher().setChildMode(on),
    setInFront: (on) => app.appState[on ? 'returned' : 'left'].next(null),
    setDiskFull: (full) => (app.sqlite.diskFull = full),
    start: (child) => app.runs.changeTimer(keys[child], `${NAMES[child]}-Brush`, startTimer),
    show(name, child = 0) {
      leave();
      leave = watcher().enter({ name, key: keys[child] });
    },
    async wait(seconds) {
      vi.setSystemTime(Date.now() + (seconds - 1) * SECOND);
      vi.advanceTimersByTime(SECOND);
      await saved();
    },
    async freeVoice() {
      for (const words of room.voice.splice(0)) {
        const texts = words().map(({ text }) => text);
        if (texts.length > 0) said.push(texts.join('. '));
      }
      await saved();
    },
    async restart() {
      await saved();
      room.voice = [];
      app = await launch(app.sqlite);
      watcher().setChildMode(true);
    },
  };
}

const endOf = (name) => `${name}. ${TIMES_UP}`;

it('shows an end in Calm Corner for as long as it takes, and sounds it on leaving', async () => {
  const home = await family();
  await home.start(1);
  home.show('calm');
  await home.wait(60);
  await home.wait(60);
  await home.freeVoice();
  expect([home.shown(), room.chimes, home.said]).toEqual([['Sam'], 0, []]);
  home.show('task', 0);
  await home.freeVoice();
  expect([home.shown(), room.chimes, home.said]).toEqual([['Sam'], 1, [endOf('Sam')]]);
  await home.wait(10);
  expect(home.shown()).toEqual([]);
});

it('tells an end once on a full disk', async () => {
  const home = await family();
  await home.start(0);
  home.setDiskFull(true);
  for (const seconds of [30, 1, 1]) {
    await home.wait(seconds);
    await home.freeVoice();
  }
  expect([room.chimes, home.said]).toEqual([1, [endOf('Kit')]]);
});

it('announces each end exactly once, over any screens, restarts and spells in the background', async () => {
  const types = [
    'start',
    'start',
    'start',
    'wait',
    'wait',
    'wait',
    'voice',
    'voice',
    'task',
    'calm',
    'other',
    'background',
    'grownUp',
    'restart',
  ];
  const action = fc.record({
    type: fc.constantFrom(...types),
    child: fc.nat(2),
    seconds: fc.integer({ min: 1, max: 60 }),
  });
  const seen = { atOnce: 0, later: 0 };
  await fc.assert(
    fc.asyncProperty(fc.array(action, { minLength: 30, maxLength: 50 }), async (actions) => {
      const home = await family();
      const [starts, ends] = [
        [0, 0, 0],
        [0, 0, 0],
      ];
      let state = { inFront: true, childMode: true, calm: false };
      const heard = (child) => home.said.filter((words) => words === endOf(NAMES[child])).length;
      const hasEnded = (child) => Date.now() >= ends[child];
      const canHear = () => state.inFront && state.childMode && !state.calm;
      const reachTask = async (child) => {
        state = { inFront: true, childMode: true, calm: false };
        home.show('task', child);
        home.setChildMode(true);
        home.setInFront(true);
        await home.freeVoice();
        expect(heard(child)).toBe(starts[child] - Number(!hasEnded(child)));
      };
      for (const { type, child, seconds } of actions) {
        const before = [room.chimes, home.said.length];
        if (type === 'start' || type === 'task') {
          const heardBefore = heard(child);
          await reachTask(child);
          seen.later += heard(child) - heardBefore;
          if (type === 'start' && hasEnded(child)) {
            await home.start(child);
            starts[child]++;
            ends[child] = Date.now() + lengthOf(child) * SECOND;
          }
        } else if (type === 'wait') {
          const running = [0, 1, 2].filter((each) => !hasEnded(each));
          await home.wait(seconds);
          const ended = running.filter(hasEnded);
          if (canHear() && ended.length > 0) {
            expect(room.chimes).toBe(before[0] + 1);
            expect(room.voice.length).toBeGreaterThanOrEqual(ended.length);
            seen.atOnce += ended.length;
          }
        } else if (type === 'voice') await home.freeVoice();
        else if (type === 'background') home.setInFront((state.inFront = !state.inFront));
        else if (type === 'grownUp') home.setChildMode((state.childMode = !state.childMode));
        else if (type === 'restart') {
          await home.restart();
          state = { inFront: true, childMode: true, calm: false };
        } else {
          home.show(type);
          state.calm = type === 'calm';
        }
        if (!canHear()) expect([room.chimes, home.said.length]).toEqual(before);
      }
      await home.wait(100);
      for (const child of [0, 1, 2, 0, 1, 2]) await reachTask(child);
      expect(room.chimes).toBeLessThanOrEqual(home.said.length);
    }),
    { seed: 16, numRuns: 25 },
  );
  expect(Math.min(seen.atOnce, seen.later)).toBeGreaterThan(10);
});
