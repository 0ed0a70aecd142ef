import { describe, expect, it } from 'vitest';
import { routine, task } from '../examples.fixture';
import { taskAfterChoosing } from './picture-choice';
import { withSchedule, withTask, withTaskMoved } from './routine-edits';
import { describeTimes, describeWeekdays, withStartTime } from './schedule-form';
import { emptyRoutine, STANDARD_IDS } from './standard-routines';
import { withStarterTasks } from './starter-routine';
import { NEW_TASK } from './task';
import { checkedTask, timerSecondsOf } from './task-form';
import { wholeTask } from './task.fixture';

describe('a routine', () => {
  it.each([
    [{ endTime: '06:00' }, 'The start and end times must be different.'],
    [{ startTime: '' }, 'Enter a start time.'],
    [{ endTime: '24:00' }, 'Enter an end time.'],
    [{ weekdays: 0 }, 'Choose at least one day.'],
  ])('refuses the schedule %j', (change, message) => {
    expect(() => withSchedule(routine('morning'), routine('morning', change).schedule)).toThrow(message);
  });

  it.each([
    ['21:15', '23:15'],
    ['21:00', '23:00'],
    ['00:30', '02:30'],
    ['20:59', '21:00'],
    ['17:00', '21:00'],
  ])('moving the start of 19:00–21:00 to %s makes the end %s', (startTime, endTime) => {
    expect(withStartTime(routine('bedtime').schedule, startTime, false)).toEqual({ startTime, endTime });
  });

  it.each([
    ['15:00', '18:00', '03:30', '15:30', '18:30', false],
    ['06:00', '09:00', '18:30', '06:30', '09:30', true],
  ])(
    '%s–%s keeps its length when a slip to %s is put right',
    (start, end, slip, startTime, endTime, startsDay) => {
      const slipped = withStartTime({ startTime: start, endTime: end }, slip, startsDay);
      expect(withStartTime(slipped, startTime, startsDay)).toEqual({ startTime, endTime });
    },
  );

  it('says when its end is on the next day', () => {
    const said = ['23:00', '00:30'].map((endTime) => describeTimes({ startTime: '19:00', endTime }));
    expect(said.map((words) => words.endsWith('next day'))).toEqual([false, true]);
  });

  it('holds 50 tasks, which can still be edited', () => {
    const full = routine(
      'morning',
      {},
      Array.from({ length: 50 }, (_, index) => task(`${index}`)),
    );
    expect(() => withTask(full, task('more'))).toThrow('A routine holds up to 50 tasks.');
    expect(withTask(full, task('7', { stars: 3 })).tasks[7].stars).toBe(3);
  });

  it.each([
    ['A', 2, 'BCA'],
    ['C', 0, 'CAB'],
    ['A', -1, 'ABC'],
    ['B', 9, 'ACB'],
    ['gone', 0, 'ABC'],
  ])('moves %s to %i', (id, position, order) => {
    const moved = withTaskMoved(routine('morning', {}, [task('A'), task('B'), task('C')]), id, position);
    expect(moved.tasks.map((each) => each.id).join('')).toBe(order);
  });

  it('gets four to six valid starter tasks at the usual times, but only when empty', () => {
    const starters = STANDARD_IDS.map((id) => withStarterTasks(emptyRoutine('c', id), () => 'id'));
    expect(
      starters.map(({ schedule: s }) => `${s.startTime}–${s.endTime} ${describeWeekdays(s.weekdays)}`),
    ).toEqual(['06:00–09:00 Every day', '15:00–18:00 Mon–Fri', '19:00–21:00 Every day']);
    for (const { tasks } of starters) {
      expect([4, 5, 6]).toContain(tasks.length);
      expect(tasks.map((each) => checkedTask(each.id, each))).toEqual(tasks);
    }
    expect(withStarterTasks(routine('morning'), () => 'id')).toEqual(routine('morning'));
  });
});

describe('a task', () => {
  it.each([
    [{ title: 'x'.repeat(61) }, 'at most 60 characters'],
    [{ steps: ['x'.repeat(81)] }, 'at most 80 characters'],
    [{ steps: [' '] }, 'Enter a step.'],
    [{ steps: Array(11).fill('x') }, 'up to 10 steps'],
    [{ timerSeconds: timerSecondsOf('61') }, 'from 0 to 60'],
    [{ timerSeconds: timerSecondsOf('1,5') }, 'from 0 to 60'],
    [{ stars: 0 }, '1, 2 or 3 stars'],
  ])('refuses %j', (change, message) => {
    expect(() => checkedTask('id', wholeTask({ title: 'Title', ...change }))).toThrow(message);
  });

  it('reads a blank timer as none', () => {
    expect([' ', '0', '60'].map(timerSecondsOf)).toEqual([0, 0, 3600]);
  });

  it('takes its title from the picture unless a grown-up typed one', () => {
    const titleAfter = (picture, title, previous) =>
      taskAfterChoosing(picture, { ...NEW_TASK, title }, previous);
    expect(titleAfter('socks', ' ', null)).toMatchObject({ title: 'Put on socks', titleKey: 'socks' });
    expect(titleAfter('shoes', 'Put on socks', 'socks')).toMatchObject({
      title: 'Put on shoes',
      titleKey: 'shoes',
    });
    expect(titleAfter('shoes', 'Wellies', 'socks')).toMatchObject({ title: 'Wellies', titleKey: null });
  });

  it('is done with a grown-up once it has the medicine picture', () => {
    expect(
      ['medicine', 'socks'].map((picture) => taskAfterChoosing(picture, NEW_TASK, null).withGrownUp),
    ).toEqual([true, false]);
  });
});
