import { expect, it } from 'vitest';
import { EVERY_DAY, SCHOOL_DAYS, WEEKEND } from './schedule';
import { describeTask, isHiddenBySteps, unusedDaysNote } from './task-form';
import { NEW_STEP } from './task';
import { wholeTask } from './task.fixture';

it('warns of a task’s days on which its routine does not run', () => {
  expect([EVERY_DAY, 0b10, 0, WEEKEND, 0b0110000].map((days) => unusedDaysNote(days, SCHOOL_DAYS))).toEqual([
    null,
    null,
    null,
    'The routine does not run on Sat, Sun, so your child will never get this task.',
    'The routine does not run on Sat, so the task is left out then too.',
  ]);
  expect(describeTask(wholeTask({ weekdays: WEEKEND }), SCHOOL_DAYS)).toBe(
    '1 star · Sat, Sun · Never on the routine’s days',
  );
});

it('a known task says so in its line, keeps its steps, and shows its own picture', () => {
  const task = wholeTask({ steps: [{ ...NEW_STEP, picture: 'shirt' }] });
  expect(describeTask({ ...task, known: true })).toBe('1 star · 1 step · Knows this');
  expect([task, { ...task, known: true }].map(isHiddenBySteps)).toEqual([true, false]);
});
