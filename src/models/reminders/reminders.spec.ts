import { expect, it } from 'vitest';
import { dayOf, HOUR, minuteOfDay, timeOf } from '../day';
import { at, finishedRun, inEveryZone, inZone, routine, startRun, task } from '../examples.fixture';
import { finishTask } from '../runs/run';
import { comingReminders } from './reminders';

const MONDAY = '2027-01-11';
const clockOf = (instant) => `${dayOf(instant)} ${timeOf(minuteOfDay(instant))}`;
const reminded = (id, schedule = {}, tasks = undefined) => routine(id, { remind: true, ...schedule }, tasks);
const timesOf = (routines, time, runs = []) =>
  comingReminders(routines, runs, at(time)).map(({ at }) => clockOf(at));
const off = (firstDay, lastDay, runsLike = null) => [
  { id: 'off', childId: null, firstDay, lastDay, runsLike, lastDayOnly: null },
];

inEveryZone(() => {
  it.each(['2027-03-01', '2027-08-25', '2027-10-25'])('is at 19:00 on each of the 64 days from %s', (day) => {
    const times = timesOf([reminded('bedtime')], `${day} 12:00`);
    expect(times[0]).toBe(`${day} 19:00`);
    expect(new Set(times.map((time) => time.slice(11)))).toEqual(new Set(['19:00']));
    expect([times.length, new Set(times).size]).toEqual([64, 64]);
  });

  it('gives none for a time that has come', () => {
    expect(timesOf([reminded('bedtime')], `${MONDAY} 18:59:59`)[0]).toBe(`${MONDAY} 19:00`);
    expect(timesOf([reminded('bedtime')], `${MONDAY} 19:00`)[0]).toBe('2027-01-12 19:00');
  });
});

inZone('America/New_York', () => {
  it('has 23 hours between two evenings in March, and 25 in November', () => {
    const hoursFrom = (day) => {
      const [first, second] = comingReminders([reminded('bedtime')], [], at(`${day} 12:00`));
      return (second.at - first.at) / HOUR;
    };
    expect([hoursFrom('2027-03-13'), hoursFrom('2027-11-06')]).toEqual([23, 25]);
  });

  it('comes as the clocks jump past a time that they skip, and once for a time that they repeat', () => {
    expect(timesOf([reminded('morning', { startTime: '02:30' })], '2027-03-14 00:00')[0]).toBe(
      '2027-03-14 03:00',
    );
    const twice = [reminded('morning', { startTime: '01:30' })];
    expect(timesOf(twice, '2027-11-07 01:10-04:00')[0]).toBe('2027-11-07 01:30');
    expect(timesOf(twice, '2027-11-07 01:10-05:00')[0]).toBe('2027-11-08 01:30');
  });

  it("counts a Bedtime after midnight as the evening's before", () => {
    const fridays = reminded('bedtime', { startTime: '00:30', endTime: '01:30', weekdays: 0b0010000 });
    expect(timesOf([fridays], '2027-01-16 00:10')[0]).toBe('2027-01-16 00:30');
  });

  it.each([
    ['is not asked for', routine('bedtime')],
    ['is switched off', reminded('bedtime', { enabled: false })],
    ['is started by hand', reminded('bedtime', { byHand: true })],
    ['has no tasks', reminded('bedtime', {}, [])],
  ])('gives none for a routine that %s', (_, each) => expect(timesOf([each], `${MONDAY} 12:00`)).toEqual([]));

  it('follows weekdays, second times, holidays and rest days', () => {
    const otherTimes = { startTime: '08:00', endTime: '10:00', weekdays: 0b1100000 };
    const morning = { ...reminded('morning', { otherTimes }), daysOff: off('2027-01-12', '2027-01-12', 5) };
    expect(timesOf([morning], `${MONDAY} 12:00`).slice(0, 2)).toEqual([
      '2027-01-12 08:00',
      '2027-01-13 06:00',
    ]);
    expect(timesOf([reminded('afterSchool')], '2027-01-15 16:00')[0]).toBe('2027-01-18 15:00');
    const daysOff = off(MONDAY, '2027-12-31');
    expect(timesOf([{ ...reminded('bedtime'), daysOff }], `${MONDAY} 12:00`)[0]).toBe('2028-01-01 19:00');
    const withGrownUp = reminded('bedtime', {}, [task('A', { withGrownUp: true })]);
    expect(timesOf([{ ...withGrownUp, daysOff }], `${MONDAY} 12:00`)[0]).toBe(`${MONDAY} 19:00`);
  });

  it('gives none once the routine has begun, but one after a look at it long before', () => {
    const bedtime = reminded('bedtime');
    const early = at(`${MONDAY} 18:05`);
    const comesToday = (run) => timesOf([bedtime], `${MONDAY} 18:50`, [run])[0].startsWith(MONDAY);
    expect(
      [
        startRun(bedtime, MONDAY, at(`${MONDAY} 18:35`)),
        startRun(bedtime, MONDAY, at(`${MONDAY} 18:55`)),
        finishTask(startRun(bedtime, MONDAY, early), 'A', early),
        finishedRun(bedtime, MONDAY, early),
      ].map(comesToday),
    ).toEqual([true, false, false, false]);
  });

  it('gives siblings one between them, which stays while either has not begun', () => {
    const family = [reminded('bedtime'), { ...reminded('bedtime'), childId: 'sibling' }];
    const done = finishedRun(family[0], MONDAY, at(`${MONDAY} 18:05`));
    for (const runs of [[], [done]])
      expect(timesOf(family, `${MONDAY} 18:50`, runs).slice(0, 2)).toEqual([
        `${MONDAY} 19:00`,
        '2027-01-12 19:00',
      ]);
  });

  it('names a routine only in words that the app supplied, and says which is the last', () => {
    const coming = (...routines) => comingReminders(routines, [], at(`${MONDAY} 12:00`));
    const bedtime = reminded('bedtime');
    const typed = { ...bedtime, routineId: 'own', name: "Kit's tablets", nameKey: null };
    expect([coming(bedtime), coming(typed), coming(bedtime, typed)].map(([{ title }]) => title)).toEqual([
      'Bedtime',
      'Routine time',
      'Routine time',
    ]);
    expect(
      coming(bedtime)
        .slice(-2)
        .map(({ body }) => body),
    ).toEqual(["It's time to start.", 'This is the last reminder until you open the app again.']);
  });
});
