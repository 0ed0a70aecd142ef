import { launch } from '../launch.fixture';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { at } from '../../models/examples.fixture';
import { PhoneSqlite } from '../database/phone-sqlite.fixture';
import { WeDidThis } from '../today/we-did-this';
import { StarterSwap } from './starter-swap';

it('asks for no task again that was done today under the younger starters', async () => {
  const app = await launch(undefined, at('2027-01-11 07:00'));
  const { childId } = await app.addChild('Kit');
  await app.edits.addStarters(childId);
  const entry = () => app.today.of(childId)[0];
  const done = entry().markable.slice(0, 4);
  await app.get(WeDidThis).mark(
    entry().run,
    done.map(({ id }) => id),
  );
  await app.get(StarterSwap).swap(childId);
  await app.today.useChanges(entry());
  expect(entry().routine.tasks.map(({ title }) => title)).toContain('Eat breakfast');
  expect(entry().run.queue.filter(({ title }) => done.some((task) => task.title === title))).toEqual([]);
});

it.each([
  ['format-1.db', ['morning', 'afterSchool', 'bedtime']],
  ['format-2.db', ['afterSchool', 'bedtime']],
])('knows the untouched starters in %s', async (name, untouched) => {
  const file = readFileSync(`${import.meta.dirname}/../database/released/${name}`);
  const app = await launch(new PhoneSqlite(file), at('2027-01-14 07:35'));
  const swappable = app.children.all().flatMap(({ id }) => app.get(StarterSwap).swappableOf(id));
  expect(new Set(swappable.map(({ routineId }) => routineId))).toEqual(new Set(untouched));
});
