import { phoneWith } from '../backup/phone.fixture';
import { memoize } from 'es-toolkit/function';
import fc from 'fast-check';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { offersOn } from '../../models/agenda/offer';
import { dayOf, HOUR, MINUTE, minuteOfDay, SECOND, shiftDay, timeOf } from '../../models/day';
import { at } from '../../models/examples.fixture';
import { Refusal } from '../../models/refusal';
import { dueOn } from '../../models/routines/due';
import { BLANK_ROUTINE } from '../../models/routines/own-routines';
import { isOwn, STANDARD_IDS } from '../../models/routines/standard-routines';
import { wholeTask } from '../../models/routines/task.fixture';
import { finishTask, resumeRun } from '../../models/runs/run';
import { hasBegun } from '../../models/runs/run-record';
import { DaysOffEdits } from '../days-off/days-off-edits';
import { LocalNotifications } from '../device/phone-notifications.fixture';
import { familyFile } from '../family/family-file.fixture';
import { FreshStart } from '../family/fresh-start';
import { OwnRoutines } from '../routines/own-routines';
import { WeDidThis } from '../today/we-did-this';
import { Reminders } from './reminders';

const device = vi.hoisted(() => ({ system: null, calls: [], fails: false }));

vi.mock('@capacitor/local-notifications', () => ({
  LocalNotifications: new Proxy(
    {},
    {
      get: (_, method) => async (options) => {
        device.calls.push(method);
        if (device.fails) throw new Error('The plugin failed.');
        if (method !== 'addListener') return device.system[method](JSON.parse(JSON.stringify(options ?? {})));
      },
    },
  ),
}));

const MONDAY = '2027-01-11';
const LAST = 'This is the last reminder until you open the app again.';
const FAMILY = familyFile({ name: 'Kit' }, { name: 'Sam' });
const keyOf = (child, routineId) => ({ childId: `child-0${child}`, routineId });
const BEDTIME = keyOf(0, 'bedtime');
const clockOf = (instant) => `${dayOf(instant)} ${timeOf(minuteOfDay(instant))}`;

beforeEach(() => void vi.stubEnv('TZ', 'America/New_York'));

/** A new phone with Kit and Sam on it, in grown-up mode. */
async function newPhone(platform, settings = {}, time = at(`${MONDAY} 12:00`)) {
  const stored = new Map();
  vi.stubGlobal('localStorage', {
    getItem: (name) => stored.get(name) ?? null,
    setItem: (name, value) => stored.set(name, value),
    removeItem: (name) => stored.delete(name),
  });
  const system = Object.assign(new LocalNotifications({ platform }), settings);
  Object.assign(device, { system, calls: [], fails: false });
  const phone = {
    system,
    app: await phoneWith({ file: FAMILY, platform }, time),
    reminders: () => phone.app.get(Reminders),
    times: () => system.coming().map(({ at }) => clockOf(at)),
    /** Lets a second pass. */
    async tick() {
      phone.reminders();
      system.fire(Date.now() + SECOND);
      vi.advanceTimersByTime(SECOND);
      await phone.reminders().settled();
      expect(system.blunders).toEqual([]);
    },
    async goTo(instant) {
      vi.setSystemTime(instant);
      await phone.tick();
      await phone.tick();
    },
    async resume() {
      phone.app.appState.left.next(null);
      phone.app.appState.returned.next(null);
      phone.app.access.unlock();
      await phone.tick();
    },
    async restart() {
      phone.app = await phoneWith({ sqlite: phone.app.sqlite, platform }, Date.now());
      await phone.tick();
    },
    async edit(key, change) {
      await phone.app.edits.saveSchedule(key, { ...phone.app.routines.get(key).schedule, ...change });
      await phone.tick();
    },
    play(key, tasks) {
      const { runs, routines } = phone.app;
      return runs.change(routines.get(key), routines.todayOf(key.childId), (run, now) =>
        run.queue
          .slice(0, tasks)
          .reduce(
            (before, { id, steps }) =>
              finishTask(
                { ...before, queue: before.queue.map((task) => ({ ...task, step: steps.length })) },
                id,
                now,
                'grownUp',
              ),
            resumeRun(run, now),
          ),
      );
    },
  };
  await phone.tick();
  return phone;
}

const GRANTED = { display: 'granted' };

describe.each(['android', 'ios'])('on %s', (platform) => {
  it('leaves the plugin alone until a reminder is switched on, and again once the last is off', async () => {
    const phone = await newPhone(platform, GRANTED);
    await phone.play(keyOf(0, 'morning'), 1);
    await phone.resume();
    expect(device.calls).toEqual([]);
    await phone.edit(BEDTIME, { remind: true });
    expect(phone.times()).toHaveLength(64);
    await phone.edit(BEDTIME, { remind: false });
    device.calls = [];
    await phone.restart();
    expect([phone.times(), device.calls]).toEqual([[], []]);
  });

  it('asks for no permission after a restore on a new device, until a grown-up taps', async () => {
    const old = await newPhone(platform, GRANTED);
    await old.edit(BEDTIME, { remind: true });
    const backup = await old.app.backUp();
    const phone = await newPhone(platform);
    await phone.app.restore(backup);
    await phone.resume();
    await phone.restart();
    phone.app.access.close();
    await phone.reminders().ask();
    expect([phone.system.prompts, phone.times(), phone.reminders().problem()]).toEqual([0, [], 'unasked']);
    expect(phone.reminders().areMissed()).toBe(true);
    phone.app.access.ask();
    phone.app.access.unlock();
    await phone.reminders().ask();
    expect([phone.system.prompts, phone.times()[0], phone.reminders().problem()]).toEqual([
      1,
      `${MONDAY} 19:00`,
      null,
    ]);
  });

  it.each(['at once', 'at the next start'])(
    'leaves none pending or shown after Delete all data, %s',
    async (when) => {
      const phone = await newPhone(platform, GRANTED);
      await phone.edit(BEDTIME, { remind: true });
      await phone.goTo(at(`${MONDAY} 19:01`));
      expect(phone.system.shown.size).toBe(1);
      await phone.app.get(FreshStart).eraseEverything();
      await (when === 'at once' ? phone.tick() : phone.restart());
      const { alarms, shown, records } = phone.system;
      expect([alarms.size, shown.size, records.size]).toEqual([0, 0, 0]);
    },
  );

  it('leaves a reminder showing until its routine begins, whatever else changes', async () => {
    const phone = await newPhone(platform, GRANTED);
    await phone.edit(BEDTIME, { remind: true });
    await phone.goTo(at(`${MONDAY} 19:01`));
    await phone.play(keyOf(1, 'bedtime'), 1);
    await phone.resume();
    expect(phone.system.shown.size).toBe(1);
    await phone.play(BEDTIME, 1);
    await phone.tick();
    expect(phone.system.shown.size).toBe(0);
  });

  it('cancels the reminder of a routine begun just before the app is left, with no tick between', async () => {
    const phone = await newPhone(platform, GRANTED, at(`${MONDAY} 18:10`));
    await phone.edit(BEDTIME, { remind: true });
    await phone.play(BEDTIME, 1);
    phone.app.appState.left.next(null);
    await phone.reminders().settled();
    expect(phone.times()[0]).toBe('2027-01-12 19:00');
  });

  it('says when permission is withdrawn or the plugin fails, and carries on once that is mended', async () => {
    const phone = await newPhone(platform, GRANTED);
    await phone.edit(BEDTIME, { remind: true });
    const after = async (change) => {
      change();
      await phone.resume();
      return [phone.reminders().problem(), phone.times().length];
    };
    expect(await after(() => (phone.system.display = 'denied'))).toEqual(['refused', 0]);
    expect(await after(() => (phone.system.display = 'granted'))).toEqual([null, 64]);
    expect(await after(() => (device.fails = true))).toEqual(['failed', 64]);
    expect(await after(() => (device.fails = false))).toEqual([null, 64]);
  });

  it('keeps exactly the reminders that the rules give, through any changes @slow', async () => {
    const key = fc.tuple(fc.nat(1), fc.constantFrom(...STANDARD_IDS)).map((each) => keyOf(...each));
    const times = fc
      .tuple(fc.constantFrom(0, 150, 210, 360, 900, 1140, 1141, 1430), fc.constantFrom(20, 120))
      .map(([start, length]) => ({ startTime: timeOf(start), endTime: timeOf(start + length) }));
    const weekdays = fc.integer({ min: 1, max: 127 });
    const mostly = fc.constantFrom(true, true, true, false);
    const change = fc.oneof(
      times,
      fc.record({ weekdays }),
      fc.record({ enabled: mostly }),
      fc.record({ remind: mostly }),
      fc.record({
        otherTimes: fc.tuple(times, weekdays).map(([each, days]) => ({ ...each, weekdays: days })),
      }),
    );
    const step = (name, ...values) => fc.tuple(fc.constant(name), ...values);
    const steps = fc.array(
      fc.oneof(
        { arbitrary: step('edit', key, change), weight: 5 },
        { arbitrary: step('play', key, fc.constantFrom(0, 1, 50)), weight: 2 },
        { arbitrary: step('finishAll', fc.constantFrom('afterSchool', 'bedtime')), weight: 2 },
        { arbitrary: step('wait', fc.constantFrom(25, 70, 400, 1500, -90)), weight: 4 },
        {
          arbitrary: step('daysOff', fc.nat(2), fc.nat(9), fc.constantFrom(null, 5), fc.boolean()),
          weight: 2,
        },
        step('removeDaysOff'),
        step('emptyRoutine', key),
        step('addTask', key),
        step('deleteChild'),
        step('addOwn', key, times, fc.boolean()),
        step('deleteOwn'),
        step('weDidThis', key),
        step('restore'),
        step(
          'zone',
          fc.constantFrom('Europe/London', 'Asia/Kolkata', 'Pacific/Auckland', 'America/Santiago'),
        ),
        step('restart'),
      ),
      { minLength: 12, maxLength: 20 },
    );
    const changedBy = new Set();

    const property = fc.asyncProperty(steps, fc.constantFrom('03-12', '11-05'), async (all, date) => {
      vi.stubEnv('TZ', 'America/New_York');
      const phone = await newPhone(platform, GRANTED, at(`2027-${date} 17:40`));
      for (const each of [BEDTIME, keyOf(1, 'bedtime'), keyOf(1, 'afterSchool'), keyOf(0, 'morning')])
        await phone.edit(each, { remind: true });
      const backup = await phone.app.backUp();
      const daysOff = () => phone.app.get(DaysOffEdits);
      const actions = {
        edit: phone.edit,
        play: phone.play,
        async finishAll(routineId) {
          for (const { id } of phone.app.children.all()) await phone.play({ childId: id, routineId }, 50);
        },
        wait: (minutes) =>
          phone.goTo(Date.now() + minutes * MINUTE).then(() => minutes < 0 && phone.resume()),
        daysOff(from, length, runsLike, isForOne) {
          const firstDay = shiftDay(dayOf(Date.now()), from);
          const childId = isForOne ? BEDTIME.childId : null;
          return daysOff().add({ childId, firstDay, lastDay: shiftDay(firstDay, length), runsLike });
        },
        removeDaysOff: () => Promise.all(phone.app.routines.daysOff().map(({ id }) => daysOff().remove(id))),
        async emptyRoutine(of) {
          for (const { id } of phone.app.routines.get(of).tasks) await phone.app.edits.deleteTask(of, id);
        },
        addTask: (to) => phone.app.edits.saveTask(to, wholeTask({ title: 'Pill', withGrownUp: true })),
        addOwn: (like, when, byHand) =>
          phone.app.get(OwnRoutines).add(like.childId, {
            ...phone.app.routines.get(like),
            name: `Kit at ${when.startTime}`,
            schedule: { ...BLANK_ROUTINE.schedule, ...when, byHand, remind: true },
          }),
        async deleteOwn() {
          for (const each of phone.reminders().switchedOn().filter(isOwn))
            await phone.app.get(OwnRoutines).delete(each);
        },
        weDidThis: (of) =>
          phone.app.get(WeDidThis).mark(
            { ...of, day: phone.app.routines.todayOf(of.childId) },
            phone.app.routines.get(of).tasks.map(({ id }) => id),
          ),
        deleteChild: () => phone.app.family.deleteChild('child-01'),
        restore: () => phone.app.restore(backup),
        zone: (zone) => void vi.stubEnv('TZ', zone),
        restart() {
          phone.system.forceStop();
          return phone.restart();
        },
      };
      for (const [name, ...values] of all) {
        if (values[0]?.childId && !phone.app.children.find(values[0].childId)) continue;
        const before = phone.system.coming().map(({ at }) => at);
        try {
          await actions[name](...values);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
        await phone.tick();
        const coming = phone.system.coming();
        const wanted = byTheAgenda(phone.app, Date.now());
        expect(coming.map(({ at }) => at)).toEqual(wanted);
        expect(coming.map(({ body }) => body === LAST)).toEqual(
          wanted.map((_, index) => index === wanted.length - 1),
        );
        expect(JSON.stringify(coming)).not.toMatch(/Kit|Sam|Pill|teeth/);
        if (`${before}` !== `${wanted}`) changedBy.add(name);
      }
      expect(phone.system.prompts).toBe(0);
    });
    await fc.assert(property, { seed: platform === 'ios' ? 21 : 52, numRuns: 14 });
    expect([...changedBy]).toEqual(
      expect.arrayContaining([
        'edit',
        'finishAll',
        'wait',
        'daysOff',
        'deleteChild',
        'restore',
        'zone',
        'addOwn',
      ]),
    );
  });
});

/** The first 64 moments at which the agenda's window opens on a routine that is waiting. */
function byTheAgenda({ children, routines, runs }, now) {
  const found = new Set();
  const family = children
    .all()
    .map(({ id }) => [routines.of(id).filter(({ schedule }) => schedule.remind), runs.of(id)]);
  for (let ahead = -1, spare = 2; ahead <= 400 && spare > 0; ahead++, spare -= Number(found.size >= 64)) {
    const day = shiftDay(dayOf(now), ahead);
    for (const [own, stored] of family)
      for (const { routine, run } of offersOn(day, own, stored, day, now)) {
        const { expected, window } = dueOn(routine, day);
        const opens = firstReading([process.env.TZ, day, window.start]);
        if (expected && opens > now && !hasBegun(run) && run.touchedAt <= opens - 10 * MINUTE)
          found.add(opens);
      }
  }
  return [...found].sort((a, b) => a - b).slice(0, 64);
}

const firstReading = memoize(
  ([, day, minute]) => {
    const reading = `${shiftDay(day, Math.floor(minute / 1440))} ${timeOf(minute)}`;
    let instant = at(reading) - HOUR - 2 * MINUTE;
    for (const stride of [29 * MINUTE, MINUTE]) while (clockOf(instant + stride) < reading) instant += stride;
    return instant + MINUTE;
  },
  { getCacheKey: String },
);

describe('only on Android', () => {
  it.each([
    [7, false, true],
    [12, true, true],
    [14, false, false],
  ])(
    'version %i gets exact alarms only where they are allowed',
    async (androidVersion, exactAlarms, isExact) => {
      const phone = await newPhone('android', { ...GRANTED, androidVersion, exactAlarms });
      await phone.edit(BEDTIME, { remind: true });
      expect([phone.system.coming()[0].isExactNotification, phone.reminders().arePunctual()]).toEqual([
        isExact,
        isExact,
      ]);
    },
  );

  it('counts a channel that is switched off as a refusal', async () => {
    const phone = await newPhone('android', GRANTED);
    await phone.edit(BEDTIME, { remind: true });
    phone.system.channels.get('reminders').importance = 0;
    await phone.resume();
    expect(phone.reminders().problem()).toBe('refused');
  });

  it('lets a late reminder come, unless its routine has begun meanwhile', async () => {
    const phone = await newPhone('android', { ...GRANTED, fire: () => undefined });
    await phone.edit(BEDTIME, { remind: true });
    await phone.goTo(at(`${MONDAY} 19:05`));
    await phone.resume();
    expect(phone.times()[0]).toBe(`${MONDAY} 19:00`);

    await phone.play(BEDTIME, 1);
    await phone.tick();
    expect(phone.times()[0]).toBe('2027-01-12 19:00');
  });
});
