import '@angular/compiler';
import { createEnvironmentInjector, Injector, ɵINJECTOR_SCOPE } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { Subject } from 'rxjs';
import { vi } from 'vitest';
import { newChildDetails } from '../models/children/child';
import { wholeTask } from '../models/routines/task.fixture';
import { Agendas } from './agenda/agendas';
import { CalmSessions } from './calm-corner/calm-sessions';
import { ChildEdits } from './children/child-edits';
import { Children } from './children/children';
import { Database } from './database/database';
import { PhoneSqlite } from './database/phone-sqlite.fixture';
import { AppState } from './device/app-state';
import { Family } from './family/family';
import { Gate } from './gate/gate';
import { GrownUpAccess } from './gate/grown-up-access';
import { RoutineEdits } from './routines/routine-edits';
import { Routines } from './routines/routines';
import { Runs } from './runs/runs';
import { Draft } from './saves/draft';
import { Settings } from './settings/settings';
import { Today } from './today/today';

const device = vi.hoisted(() => ({ sqlite: null }));

vi.mock('@capacitor-community/sqlite', async (original) => ({
  ...(await original()),
  CapacitorSQLite: new Proxy({}, { get: (_, method) => (options) => device.sqlite.call(method, options) }),
}));

/** Starts the real helpers, as on a phone, on the given database. Launching again is a restart. */
export async function launch(sqlite = new PhoneSqlite(), time?: number) {
  vi.spyOn(Capacitor, 'isNativePlatform').mockReturnValue(true);
  vi.spyOn(console, 'warn').mockReturnValue();
  const now = time ?? Date.now();
  vi.useFakeTimers({ toFake: ['Date', 'setInterval', 'clearInterval'] })
    .clearAllTimers()
    .setSystemTime(now);
  device.sqlite = sqlite;
  const appState = { left: new Subject(), returned: new Subject() };
  // As the root injector, it makes any helper on demand.
  const injector = createEnvironmentInjector(
    [
      { provide: ɵINJECTOR_SCOPE, useValue: 'root' },
      { provide: AppState, useValue: appState },
    ],
    Injector.NULL,
  );
  const family = injector.get(Family);
  const [children, edits] = [injector.get(Children), injector.get(RoutineEdits)];
  return {
    problem: await family.loaded,
    sqlite,
    appState,
    family,
    children,
    edits,
    /** Any other helper. */
    get: (helper) => injector.get(helper),
    childEdits: injector.get(ChildEdits),
    routines: injector.get(Routines),
    today: injector.get(Today),
    gate: injector.get(Gate),
    draft: injector.get(Draft),
    runs: injector.get(Runs),
    agendas: injector.get(Agendas),
    calmSessions: injector.get(CalmSessions),
    settings: injector.get(Settings),
    access: injector.get(GrownUpAccess),

    /** Lets the app notice a new time, and waits for what that makes it read or write. */
    async setClock(to: number) {
      vi.setSystemTime(to);
      appState.returned.next(null);
      await injector.get(Database).read(async () => undefined);
    },

    /** Adds a child with a morning routine of the given tasks. */
    async addChild(name: string, ...tasks) {
      await injector.get(ChildEdits).add({ ...newChildDetails(children.all()), name });
      const routineKey = { childId: children.all().at(-1).id, routineId: 'morning' } as const;
      for (const task of tasks) await edits.saveTask(routineKey, wholeTask(task), `${name}-${task.title}`);
      return routineKey;
    },
  };
}
