import { expect, it } from 'vitest';
import '../words.fixture';
import { emptyRoutine, STANDARD_IDS } from './standard-routines';
import { withOlderStarters, withStarterTasks } from './starter-routine';
import { lookOf } from './task';
import { checkedTask } from './task-form';

const newId = () => 'id';
const starters = (isOlder: boolean) =>
  STANDARD_IDS.map((id) => withStarterTasks(emptyRoutine('kit', id), newId, isOlder));

it('gives an older child four to six valid tasks a routine, with nothing from the nursery and no picture twice', () => {
  for (const { tasks } of starters(true)) {
    const shown = tasks.flatMap((task) =>
      Array.from({ length: task.steps.length || 1 }, (_, step) => lookOf(task, step).picture),
    );
    expect([4, 5, 6]).toContain(tasks.length);
    expect(tasks.map((each) => checkedTask(each.id, each))).toEqual(tasks);
    expect(new Set(shown).size).toBe(shown.length);
    expect(shown.join()).not.toMatch(/underwear|toilet|potty|teddy|toy|pyjamas|story/);
  }
});

it('swaps the younger starters for the older ones once, and keeps the times', () => {
  const later = (each) => ({ ...each, schedule: { ...each.schedule, endTime: '22:00' } });
  const swapped = withOlderStarters(starters(false).map(later), newId);
  expect(swapped).toEqual(starters(true).map(later));
  expect(withOlderStarters(swapped, newId)).toEqual([]);
});

it.each([
  ['renamed', ([first, ...rest]) => [{ ...first, title: 'Loo', titleKey: null }, ...rest]],
  ['given a photo', ([first, ...rest]) => [{ ...first, photo: 'a.jpg' }, ...rest]],
  ['marked as known', ([first, ...rest]) => [{ ...first, known: true }, ...rest]],
  ['moved', ([first, ...rest]) => [...rest, first]],
  ['added', (tasks) => [...tasks, tasks[0]]],
  ['deleted', (tasks) => tasks.slice(0, -1)],
])('leaves a routine alone once a task has been %s', (_, edit) => {
  const [morning, ...others] = starters(false);
  const swapped = withOlderStarters([{ ...morning, tasks: edit(morning.tasks) }, ...others], newId);
  expect(swapped.map(({ routineId }) => routineId)).toEqual(['afterSchool', 'bedtime']);
});
