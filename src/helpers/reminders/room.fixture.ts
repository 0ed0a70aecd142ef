import { launch } from '../launch.fixture';
import { vi } from 'vitest';
import { SECOND } from '../../models/day';
import { at } from '../../models/examples.fixture';
import { Announcements } from '../agenda/announcements';
import { Database } from '../database/database';
import { PhoneSqlite } from '../database/phone-sqlite.fixture';
import { type ChildPlan, familyFile, TODAY } from '../family/family-file.fixture';
import { Calls } from './calls';
import { Nudges } from './nudges';

const room = vi.hoisted(() => ({ heard: [] }));

vi.mock('../speech/speech', async () => {
  const { Injectable } = await import('@angular/core');
  const say = ({ readAloud }, phrases) =>
    readAloud && phrases.length > 0 && room.heard.push(phrases.map(({ text }) => text).join(' | '));
  return {
    Speech: Injectable({ providedIn: 'root' })(
      class {
        canSay = () => true;
        announce = say;
        interject = (child, words) => queueMicrotask(() => say(child, words()));
      },
    ),
  };
});
vi.mock('../device/sound', async () => {
  const { Injectable } = await import('@angular/core');
  return {
    Sound: Injectable({ providedIn: 'root' })(
      class {
        play = (name) => room.heard.push(name);
      },
    ),
  };
});

/** A child screen left open on Monday, and what is heard from it. Import this before any helper. */
export async function roomWith(time: string, ...plans: ChildPlan[]) {
  let leave = () => undefined;
  const open = async (sqlite, now) => {
    const app = await launch(sqlite, now);
    app.get(Announcements).setChildMode(true);
    app.get(Calls);
    app.get(Nudges);
    return app;
  };
  room.heard = [];
  const home = {
    app: await open(new PhoneSqlite(familyFile(...plans)), at(`${TODAY} ${time}`)),
    keyOf: (child, routineId) => ({ childId: `child-0${child}`, routineId, day: TODAY }),
    /** What has been heard since this was last asked. */
    heard: () => room.heard.splice(0),
    show(name, key = undefined) {
      leave();
      leave = home.app.get(Announcements).enter({ name, key });
    },
    async start(key) {
      await home.app.runs.start(home.app.routines.get(key), TODAY);
      home.show('task', key);
    },
    /** The last three seconds tick by, one at a time. */
    async wait(seconds) {
      const ticks = Math.min(3, seconds);
      vi.setSystemTime(Date.now() + (seconds - ticks) * SECOND);
      for (let tick = 0; tick < ticks; tick++) {
        vi.advanceTimersByTime(SECOND);
        await home.app.get(Database).read(async () => undefined);
        await new Promise(setImmediate);
      }
    },
    async away(seconds) {
      home.app.appState.left.next(null);
      await home.wait(seconds);
      home.app.appState.returned.next(null);
    },
    restart: async () => void (home.app = await open(home.app.sqlite, Date.now())),
  };
  return home;
}
