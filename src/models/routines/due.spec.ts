import { describe, expect, it } from 'vitest';
import { agendaOf, describeStart, waitFor } from '../agenda/agenda';
import { glanceAt } from '../agenda/glance';
import { describeWalk, walkOf } from '../agenda/time-left';
import { shiftDay, timeOf } from '../day';
import { endedNow, lastDayProblem, usualRanges } from '../days-off/days-off-form';
import { at, finishedRun, inEveryZone, routine, startRun, task } from '../examples.fixture';
import { finishTask, isFinished, skipTask } from '../runs/run';
import { doAgain } from '../runs/run-corrections';
import { repeatWarning } from '../today/today';
import { dueOn } from './due';
import { SCHOOL_DAYS, WEEKEND } from './schedule';
import { newOtherTimes, unusedTimesNote } from './schedule-form';

const [MON, TUE, SAT] = ['2027-01-11', '2027-01-12', '2027-01-16'];
const TASKS = [task('Dress'), task('Swim', { weekdays: 1 << 1 }), task('Medicine', { withGrownUp: true })];
const otherTimes = { startTime: '08:00', endTime: '10:00', weekdays: WEEKEND };
const morning = routine('morning', { startTime: '06:30', endTime: '08:10', otherTimes }, TASKS);

const off = (firstDay, lastDay, runsLike) => ({
  id: firstDay,
  childId: null,
  firstDay,
  lastDay,
  runsLike,
  lastDayOnly: null,
});
const during = (of, ...daysOff) => ({ ...of, daysOff });
const agenda = (of, time, runs = []) => agendaOf([of], runs, at(time));

function due(of, day) {
  const { expected, window, tasks } = dueOn(of, day);
  return expected ? `${window.start / 60} ${tasks.map(({ id }) => id)}` : 'nothing';
}

inEveryZone(() => {
  it("leaves Tuesday's swimming bag out on Monday, whose routine finishes without it", () => {
    expect([MON, TUE].map((day) => due(morning, day))).toEqual([
      '6.5 Dress,Medicine',
      '6.5 Dress,Swim,Medicine',
    ]);
    expect(isFinished(finishedRun(morning, MON, at(`${MON} 07:00`)))).toBe(true);
    expect(agenda(routine('morning', {}, [TASKS[1]]), `${MON} 07:00`).lead.offer.day).toBe(TUE);
  });

  it('uses second times on their days', () => {
    expect([`${SAT} 07:30`, `${SAT} 09:45`].map((time) => agenda(morning, time).lead.state)).toEqual([
      'later',
      'start',
    ]);
    expect(due(morning, SAT)).toBe('8 Dress,Medicine');
    const week = Array.from({ length: 7 }, (_, days) => dueOn(morning, shiftDay(MON, days)).window);
    expect(week.map(({ start, end }) => `${timeOf(start)}–${timeOf(end)}`)).toEqual([
      ...Array(5).fill('06:30–08:10'),
      ...Array(2).fill('08:00–10:00'),
    ]);
  });

  it('runs a holiday like its weekday, and ends it by itself', () => {
    const holiday = off(MON, TUE, 5);
    const days = [-3, 0, 1, 2].map((days) => due(during(morning, holiday), shiftDay(MON, days)));
    expect(days).toEqual([
      '6.5 Dress,Medicine',
      '8 Dress,Medicine',
      '8 Dress,Medicine',
      '6.5 Dress,Medicine',
    ]);
    expect(due(during(routine('afterSchool'), holiday), MON)).toBe('nothing');
  });

  it('keeps only tasks with a grown-up on a rest day, even in a holiday', () => {
    expect(due(during(morning, off(MON, MON, null), off(MON, TUE, 5)), MON)).toBe('8 Medicine');
    expect(due(during(routine('bedtime'), off(MON, MON, null)), MON)).toBe('nothing');
  });

  it('runs two holidays that overlap like the one added last', () => {
    expect(due(during(morning, off(MON, SAT, 5), off(MON, MON, 1)), MON)).toBe('6.5 Dress,Swim,Medicine');
  });

  it('still has a "Later" during weeks of rest', () => {
    const { lead } = agenda(during(routine('morning'), off(MON, '2027-02-01', null)), `${MON} 07:00`);
    expect([lead.offer.day, describeStart(lead.offer)]).toEqual(['2027-02-02', 'Morning after the days off']);
  });

  it('shows the wait for "Later" shrinking, by the moon if a sleep comes first', () => {
    const wait = (of, time) => waitFor(agenda(of, time).lead.offer);
    expect(wait(routine('afterSchool'), `${MON} 11:00`)).toEqual({ share: 0.5, afterSleep: false });
    expect(wait(routine('morning'), `${TUE} 04:00`)).toEqual({ share: 0.75, afterSleep: true });
  });

  it('walks the buddy to the door, and shows spare minutes as play time', () => {
    const walk = (time, runs?) => walkOf(agenda(morning, `${MON} ${time}`, runs).offers[0]);
    expect(['06:00', '07:20', '08:04', '08:05', '08:10', '09:00'].map((time) => walk(time))).toMatchObject([
      { phase: 'walking', share: 0 },
      { phase: 'walking', share: 0.5 },
      { phase: 'walking' },
      { phase: 'nearly' },
      { phase: 'arrived', share: 1 },
      { phase: 'arrived', share: 1 },
    ]);
    const done = [finishedRun(morning, MON, at(`${MON} 07:50`))];
    expect([describeWalk(walk('07:58', done)), walk('08:10', done)]).toEqual(['Play time: 12 minutes', null]);
  });

  it('marks a task with a grown-up while it is skipped or overdue, and asks before repeating it', () => {
    const now = at(`${MON} 07:00`);
    const pills = routine('morning', {}, [TASKS[2], TASKS[0]]);
    const marked = (run, time) => glanceAt(agenda(pills, `${MON} ${time}`, [run]), now).waitsForGrownUp;
    const run = startRun(pills, MON, now);
    const done = finishTask(run, 'Medicine', now, 'grownUp');
    expect(finishTask(run, 'Medicine', now, 'child')).toBe(run);
    expect(marked(doAgain(done, pills, [TASKS[2]], now), '09:00')).toBe(false);
    expect([marked(run, '08:59'), marked(run, '09:00'), marked(run, '20:00')]).toEqual([false, true, true]);
    expect([marked(skipTask(run, 'Medicine', now), '07:01'), marked(done, '09:00')]).toEqual([true, false]);
    expect(repeatWarning(done, pills.tasks)).toMatch(/^“Medicine” was done at 0?7:00/);
    expect(repeatWarning(finishedRun(pills, MON, now), [TASKS[0]])).toBeNull();
  });
});

describe('days off', () => {
  it.each([
    [TUE, MON, 'The last day is before the first day.'],
    ['2027-01-01', '2027-01-10', null],
    [MON, '', 'Choose the last day.'],
    [MON, '20270-01-11', 'Choose the last day.'],
    [MON, '2028-01-12', 'Days off can last up to a year.'],
    [MON, MON, null],
  ])('from %s to %s: %s', (firstDay, lastDay, problem) => {
    expect(lastDayProblem({ firstDay, lastDay })).toBe(problem);
  });

  it('that are called off keep the days gone by', () => {
    expect(
      [MON, '2027-01-13'].map(
        (today) => endedNow(off(MON, SAT, 5), [morning], at(`${today} 06:00`))?.lastDay,
      ),
    ).toEqual([undefined, TUE]);
  });

  it('for next week run from Monday to Sunday, also when asked on a Sunday', () => {
    for (const today of [TUE, '2027-01-17'])
      expect(usualRanges(today).at(-1)).toMatchObject({ firstDay: '2027-01-18', lastDay: '2027-01-24' });
  });
});

it('starts second times on days that the routine runs, and says when one does not', () => {
  const { schedule } = routine('afterSchool', { weekdays: SCHOOL_DAYS });
  expect([morning.schedule, schedule].map((each) => newOtherTimes(each).weekdays)).toEqual([WEEKEND, 1 << 4]);
  expect(unusedTimesNote({ ...schedule, otherTimes })).toContain('does not run on Sat, Sun');
});
