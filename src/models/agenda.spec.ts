import fc from 'fast-check';
import { expect, it } from 'vitest';
import { agendaOf, playerGivesWay } from './agenda';
import { dayOf, MINUTE, shiftDay, weekdayOf } from './day';
import { at, finishedRun, inEveryZone, inZone, routine } from './examples.fixture';
import { finishTask, startRun } from './run';

const [morning, afterSchool, bedtime] = [routine('morning'), routine('afterSchool'), routine('bedtime')];
const all = [bedtime, afterSchool, morning];
const FRIDAY = 1 << 4;

function lead(routines, runs, time) {
  const { state, offer } = agendaOf(routines, runs, at(time)).lead;
  return offer ? `${state} ${offer.kind} ${offer.day}` : state;
}

const others = (routines, runs, time) =>
  agendaOf(routines, runs, at(time)).others.map(({ kind, task }) => `${kind} ${task?.id ?? 'done'}`);

const halfDone = (of, time) => finishTask(startRun(of, time.slice(0, 10), at(time)), 'A', at(time));

inEveryZone(() => {
  it('a day is the local date, and its week starts on Monday', () => {
    expect(['00:00', '19:30', '23:59'].map((time) => dayOf(at(`2027-01-11 ${time}`)))).toEqual(
      Array(3).fill('2027-01-11'),
    );
    expect(['2027-01-11', '2027-01-17'].map(weekdayOf)).toEqual([0, 6]);
  });

  it('shifting a day agrees with the calendar across clock changes', () => {
    for (let days = 0; days < 730; days++) {
      const utc = (offset) => new Date(Date.UTC(2027, 0, 1 + offset)).toISOString().slice(0, 10);
      expect(shiftDay(utc(days), 1)).toBe(utc(days + 1));
    }
  });

  it('a window includes its start and excludes its end', () => {
    expect(lead([morning], [], '2027-01-11 05:59')).toBe('later morning 2027-01-11');
    expect(lead([morning], [], '2027-01-11 06:00')).toBe('start morning 2027-01-11');
    expect(lead([morning], [], '2027-01-11 08:59')).toBe('start morning 2027-01-11');
    expect(lead([morning], [], '2027-01-11 09:00')).toBe('later morning 2027-01-12');
  });

  it('a window past midnight belongs to its start day', () => {
    const late = routine('bedtime', { startTime: '20:00', endTime: '00:30', weekdays: FRIDAY });
    expect(lead([late], [], '2027-01-09 00:10')).toBe('start bedtime 2027-01-08');
    expect(lead([late], [], '2027-01-08 00:10')).toBe('later bedtime 2027-01-08');
    expect(lead([late], [], '2027-01-09 00:30')).toBe('later bedtime 2027-01-15');
  });

  it('a routine stays startable outside its window, until it is finished', () => {
    expect(others(all, [], '2027-01-11 09:05')).toEqual(['morning A', 'afterSchool A', 'bedtime A']);
    const done = finishedRun(morning, '2027-01-11', at('2027-01-11 07:00'));
    expect(others([morning], [done], '2027-01-11 09:05')).toEqual(['morning done']);
    expect(lead(all, [done], '2027-01-11 07:05')).toBe('done morning 2027-01-11');
  });

  it('an empty or switched-off routine is never offered', () => {
    const routines = [routine('morning', {}, []), routine('bedtime', { enabled: false })];
    expect(agendaOf(routines, [], at('2027-01-11 07:30'))).toMatchObject({
      lead: { state: 'none' },
      others: [],
    });
  });

  it('an unfinished routine leads over a finished one in its window', () => {
    const long = routine('afterSchool', { endTime: '19:30' });
    const done = finishedRun(long, '2027-01-11', at('2027-01-11 16:00'));
    expect(lead([bedtime, long], [], '2027-01-11 19:10')).toBe('start afterSchool 2027-01-11');
    expect(lead([bedtime, long], [done], '2027-01-11 19:10')).toBe('start bedtime 2027-01-11');
  });

  it('a run touched in the last two hours leads over a window', () => {
    const run = halfDone(afterSchool, '2027-01-11 17:30');
    expect(lead(all, [run], '2027-01-11 19:29')).toBe('start afterSchool 2027-01-11');
    expect(lead(all, [run], '2027-01-11 19:30')).toBe('start bedtime 2027-01-11');
    expect(others(all, [run], '2027-01-11 19:30')).toEqual(['morning A', 'afterSchool B']);
  });

  it('a run in progress outlives its routine being switched off', () => {
    const run = halfDone(morning, '2027-01-11 07:30');
    expect(others([routine('morning', { enabled: false })], [run], '2027-01-11 12:00')).toEqual([
      'morning B',
    ]);
  });

  it('"Later" looks a full week ahead, and passes over what was finished early', () => {
    const weekly = routine('morning', { weekdays: FRIDAY });
    expect(agendaOf([weekly], [], at('2027-01-08 10:00')).lead).toMatchObject({
      when: 'on Friday',
      offer: { day: '2027-01-15' },
    });
    const early = finishedRun(afterSchool, '2027-01-11', at('2027-01-11 12:00'));
    expect(lead(all, [early], '2027-01-11 12:30')).toBe('later bedtime 2027-01-11');
  });

  it('midnight takes no task away, and the next evening starts afresh', () => {
    const run = halfDone(bedtime, '2027-01-11 23:58');
    expect(lead(all, [run], '2027-01-12 00:05')).toBe('start bedtime 2027-01-11');
    expect(agendaOf(all, [run], at('2027-01-12 19:30')).lead.offer).toMatchObject({
      day: '2027-01-12',
      task: { id: 'A' },
    });
  });

  it("an open player sits out midnight, and gives way to the next morning's routine", () => {
    const run = halfDone(bedtime, '2027-01-11 20:00');
    const givesWay = (time) => playerGivesWay(run, agendaOf(all, [run], at(time)), at(time));
    expect(['2027-01-11 23:00', '2027-01-12 00:05', '2027-01-12 07:10'].map(givesWay)).toEqual([
      false,
      false,
      true,
    ]);
    expect(lead(all, [run], '2027-01-12 07:10')).toBe('start morning 2027-01-12');
  });

  it('a run dated in the future does not block today', () => {
    const future = [
      halfDone(bedtime, '2027-01-12 00:20'),
      finishedRun(morning, '2027-01-12', at('2027-01-12 00:10')),
    ];
    expect(lead(all, future, '2027-01-11 07:30')).toBe('start morning 2027-01-11');
    expect(lead(all, future, '2027-01-11 23:30')).toBe('later morning 2027-01-12');
  });

  it("whatever the time, each of today's routines is offered exactly once", () => {
    const time = fc.nat(1439).map((minute) => new Date(minute * MINUTE).toISOString().slice(11, 16));
    fc.assert(
      fc.property(time, time, fc.nat(365 * 1440), (startTime, endTime, minutes) => {
        fc.pre(startTime !== endTime);
        const now = at('2027-01-01 00:00') + minutes * MINUTE;
        const agenda = agendaOf([morning, routine('bedtime', { startTime, endTime })], [], now);
        const startable = [...agenda.others, ...(agenda.lead.state === 'start' ? [agenda.lead.offer] : [])];
        const today = startable.filter(({ day }) => day === dayOf(now));
        expect(today.map(({ kind }) => kind).sort()).toEqual(['bedtime', 'morning']);
      }),
      { seed: 10 },
    );
  });
});

inZone('America/New_York', () => {
  it('19:30 is still today, although UTC has moved on', () => {
    expect(lead(all, [], '2027-01-12 00:30Z')).toBe('start bedtime 2027-01-11');
  });

  it('01:30 comes twice, and is one run', () => {
    const night = routine('morning', { startTime: '01:00', endTime: '02:00' });
    expect(lead([night], [], '2027-11-07 01:30-04:00')).toBe('start morning 2027-11-07');
    const done = finishedRun(night, '2027-11-07', at('2027-11-07 01:30-04:00'));
    expect(lead([night], [done], '2027-11-07 01:30-05:00')).toBe('done morning 2027-11-07');
  });
});
