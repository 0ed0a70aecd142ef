import fc from 'fast-check';
import { expect, it } from 'vitest';
import { shiftDay, WEEKDAYS } from '../day';
import { routine, task } from '../examples.fixture';
import { dueOn } from '../routines/due';
import { hasWeekday, SCHOOL_DAYS, WEEKEND } from '../routines/schedule';
import { NEW_STEP } from '../routines/task';
import { chartFileName, chartOf, chartWeekdays } from './chart';
import { KIT } from './chart.fixture';

const MONDAY = '2027-01-11';
const TUESDAYS = 0b10;

it('a task has a box on just the days that the child gets it', () => {
  const weekdays = fc.integer({ min: 1, max: 127 });
  const property = fc.property(weekdays, fc.array(weekdays, { maxLength: 6 }), (days, taskDays) => {
    const tasks = [task('daily'), ...taskDays.map((weekdays, at) => task(`T${at}`, { weekdays }))];
    const morning = routine('morning', { weekdays: days }, tasks);
    const chart = chartOf(KIT, morning);
    for (const weekday of WEEKDAYS) {
      const due = dueOn(morning, shiftDay(MONDAY, weekday));
      expect(chart.rows.filter((row) => hasWeekday(row.weekdays, weekday)).map(({ title }) => title)).toEqual(
        due.expected ? due.tasks.map(({ title }) => title) : [],
      );
      expect(chartWeekdays(chart).includes(weekday)).toBe(due.expected);
    }
  });
  fc.assert(property, { seed: 23 });
});

it('a task that is never due is left out, and a chart of nothing is refused', () => {
  const never = task('Lie in', { weekdays: WEEKEND });
  const morning = routine('morning', { weekdays: SCHOOL_DAYS }, [never, task('A')]);
  expect(chartOf(KIT, morning).rows.map(({ title }) => title)).toEqual(['A']);
  expect(() => chartOf(KIT, morning, never)).toThrow('Nothing here is due');
  expect(() => chartOf(KIT, { ...morning, tasks: [] })).toThrow('Nothing here is due');
});

it('a routine that is switched off keeps its days and times, and one started by hand has any day', () => {
  const off = chartOf(KIT, routine('morning', { enabled: false, weekdays: TUESDAYS }));
  expect([chartWeekdays(off), off.notes]).toEqual([[1], [expect.stringMatching(/6:00.*9:00/)]]);
  const byHand = chartOf(KIT, routine('morning', { byHand: true, weekdays: TUESDAYS }));
  expect([chartWeekdays(byHand), byHand.notes]).toEqual([WEEKDAYS, []]);
});

it('second times are named with their days, also where those are all of the routine’s', () => {
  const otherTimes = { weekdays: WEEKEND, startTime: '08:00', endTime: '10:00' };
  expect(chartOf(KIT, routine('morning', { weekdays: WEEKEND, otherTimes })).notes).toEqual([
    expect.stringMatching(/6:00.*9:00/),
    expect.stringMatching(/^Sat, Sun .*8:00.*10:00/),
  ]);
});

it('a task’s chart has its steps as the child sees them, on the task’s days, even if the child knows it', () => {
  const steps = [' Top\non ', { ...NEW_STEP, text: 'Socks', picture: 'socks' as const }];
  const details = { picture: 'shirt', photo: 'a.jpg', weekdays: TUESDAYS, timerSeconds: 120 } as const;
  const chart = chartOf(KIT, routine('morning'), task('Get dressed', { ...details, steps, known: true }));
  expect(chart).toMatchObject({ heading: 'Get dressed', notes: ['Morning', '2 min'] });
  expect(chart.rows).toEqual([
    { title: 'Top on', look: { picture: 'shirt', photo: 'a.jpg' }, note: '', weekdays: TUESDAYS },
    { title: 'Socks', look: { picture: 'socks', photo: null }, note: '', weekdays: TUESDAYS },
  ]);
});

it('a task without steps is one row', () => {
  const { rows } = chartOf(KIT, routine('morning'), task('Inhaler', { withGrownUp: true }));
  expect(rows).toMatchObject([{ title: 'Inhaler', note: 'With a grown-up' }]);
});

it.each([
  ['After school', 'chart-after-school.pdf'],
  ['Après l’école', 'chart-apres-l-ecole.pdf'],
  ['../../x: "y"?', 'chart-x-y.pdf'],
  ['الصباح 🦄', 'chart-star.pdf'],
  ['㎯'.repeat(60), `chart-${'rad-s2'.repeat(6)}rad.pdf`],
])('the file for %s is %s', (title, name) => {
  expect(chartFileName(chartOf(KIT, routine('morning'), task(title)))).toBe(name);
});
