import { launch } from '../launch.fixture';
import { expect, it } from 'vitest';
import { othersOf } from '../../models/agenda/agenda';
import { at } from '../../models/examples.fixture';
import { insightsOf } from '../../models/insights/insights';
import { BLANK_ROUTINE, copyToName } from '../../models/routines/own-routines';
import { readyRoutines } from '../../models/routines/ready-routines';
import { pictureAfterRenaming } from '../../models/routines/routine-picture';
import { wholeTask } from '../../models/routines/task.fixture';
import { startTimer } from '../../models/runs/timer';
import { suppliedTitle } from '../../models/supplied-title';
import { nearestOf } from '../../models/today/today';
import { speak } from '../../models/words.fixture';
import { DaysOffEdits } from '../days-off/days-off-edits';
import { History } from '../insights/history';
import { Yesterdays } from '../today/yesterdays';
import { Copies } from './copies';
import { OwnRoutines } from './own-routines';

const MONDAY = '2027-01-11';
const ready = (name) => readyRoutines(false).find((routine) => routine.name === name);
const timed = (name, startTime, endTime) => ({
  ...BLANK_ROUTINE,
  name,
  schedule: { ...BLANK_ROUTINE.schedule, startTime, endTime },
  tasks: [wholeTask({ title: 'Go' })],
});

/** Kit has the starters and these routines, from Monday at 05:00. */
async function kitWith(...routines) {
  const app = await launch(undefined, at(`${MONDAY} 05:00`));
  const { childId } = await app.addChild('Kit');
  await app.edits.addStarters(childId);
  const own = app.get(OwnRoutines);
  const keys = [];
  for (const routine of routines) keys.push(await own.add(childId, routine));
  const agenda = () => app.agendas.of(childId);
  return {
    app,
    own,
    childId,
    keys,
    to: (time, day = MONDAY) => app.setClock(at(`${day} ${time}`)),
    lead: () => `${agenda().lead.state} ${agenda().lead.offer.routine.name}`,
    others: () => othersOf(agenda()).map(({ routine, state }) => `${state} ${routine.name}`),
    entry: (name) => app.today.of(childId).find(({ routine }) => routine.name === name),
    earned: () => app.runs.earningsOf(childId),
    /** Does up to `count` tasks of the routine that leads. */
    async play(count = Infinity) {
      const { offer } = agenda().lead;
      await app.agendas.start(offer);
      for (const { id } of offer.run.queue.slice(0, count)) await app.runs.finishTask(offer, id);
      await app.runs.markCheered(offer);
    },
    async figures(name) {
      const week = await app.get(History).week(childId, MONDAY);
      const { routines } = insightsOf(MONDAY, app.routines.withDeletedOf(childId), week, agenda());
      const found = routines.find(({ routine }) => routine.name === name);
      return found && [found.finished, found.due, found.besides];
    },
  };
}

it('Homework leads at 16:35, and After school again once it is finished', async () => {
  const { app, childId, to, lead, play, earned, figures } = await kitWith(ready('Homework'));
  expect(ready('Homework').schedule).toMatchObject({ startTime: '16:30', endTime: '17:00' });
  await to('16:29');
  expect(lead()).toBe('start After school');
  await to('16:35');
  expect(lead()).toBe('start Homework');
  await play();
  expect([lead(), earned(), await figures('Homework')]).toEqual([
    'start After school',
    { stars: 4, gardenRuns: 1 },
    [1, 1, 0],
  ]);
  await to('18:30');
  expect(lead(), 'a routine inside its window does not cut its late hour').toBe('start After school');
  expect((await launch(app.sqlite)).routines.of(childId)).toEqual(app.routines.of(childId));
});

it('the latest to begin leads, unless the child is at another', async () => {
  const { to, lead, play } = await kitWith(timed('Piano', '16:45', '17:30'), ready('Homework'));
  await to('16:20');
  await play(1);
  await to('16:49');
  expect(lead()).toBe('start After school');
  await to('16:51');
  expect(lead()).toBe('start Piano');
  await play();
  expect(lead()).toBe('start Homework');
});

it('Routine Home and Grown-up Home show the nearest in time', async () => {
  const hours = ['09', '10', '11', '12', '13', '14', '16', '17', '18'];
  const { app, childId, to, lead, others } = await kitWith(
    ...hours.map((hour) => timed(hour, `${hour}:30`, `${hour}:40`)),
  );
  await to('12:35');
  expect([lead(), ...others()]).toEqual(['start 12', 'over 10', 'over 11', 'open 13']);
  expect(nearestOf(app.today.of(childId), 3).map(({ routine }) => routine.name)).toEqual(['11', '12', '13']);
});

it('one started by hand shows only while under way, pays once a day and is never missed', async () => {
  const { app, to, lead, others, entry, play, earned, figures } = await kitWith(ready('Using the toilet'));
  const isShown = () => [lead(), ...others()].some((words) => words.includes('toilet'));
  await to('10:00');
  expect([isShown(), entry('Using the toilet').summary]).toEqual([false, 'Only when I start it']);
  await app.today.startNow(entry('Using the toilet'));
  expect(lead()).toBe('start Using the toilet');
  await play();
  expect([isShown(), earned(), entry('Using the toilet').actions]).toEqual([
    false,
    { stars: 6, gardenRuns: 1 },
    ['another'],
  ]);

  await to('12:00');
  await app.today.startAgain(entry('Using the toilet'));
  await play(2);
  expect(entry('Using the toilet')).toMatchObject({
    summary: 'Finished, and under way again',
    actions: ['startNow', 'startAgain'],
  });
  await to('13:30');
  expect([others(), entry('Using the toilet').actions]).toEqual([
    expect.arrayContaining(['open Using the toilet']),
    ['another', 'carryOn'],
  ]);
  await to('14:00');
  expect(isShown()).toBe(false);
  await app.today.startAgain(entry('Using the toilet'));
  expect(entry('Using the toilet').run.queue).toHaveLength(6);
  await play();
  expect(earned()).toEqual({ stars: 6, gardenRuns: 1 });

  await to('10:00', '2027-01-12');
  await app.today.startNow(entry('Using the toilet'));
  await play(1);
  await to('10:00', '2027-01-14');
  expect([earned().stars, await figures('Using the toilet')]).toEqual([7, [0, 0, 1]]);
});

it('a second go takes changes, and a skipped task with a grown-up keeps its mark overnight', async () => {
  const tasks = [wholeTask({ title: 'Pill', withGrownUp: true }), wholeTask({ title: 'Water' })];
  const { app, childId, keys, to, entry } = await kitWith({
    ...ready('Using the toilet'),
    name: 'Meds',
    tasks,
  });
  const [pill, water] = app.routines.get(keys[0]).tasks;
  await app.today.startNow(entry('Meds'));
  await app.runs.skipTask(entry('Meds').run, pill.id);
  await app.runs.finishTask(entry('Meds').run, water.id);
  await app.today.doAgain(entry('Meds'), [water]);
  await app.edits.saveTask(keys[0], { ...water, title: 'Juice' }, water.id);
  await app.today.useChanges(entry('Meds'));
  expect(entry('Meds').run.queue.map(({ title }) => title)).toEqual(['Juice', 'Pill']);
  await to('07:00', '2027-01-12');
  expect((await app.get(Yesterdays).of(childId)).flatMap(({ misses }) => misses)).toMatchObject([
    { title: 'Pill' },
  ]);
});

it('Start now pauses the timer of the routine that the child is taken from', async () => {
  const { app, to, lead, entry, play } = await kitWith(ready('Homework'), ready('Using the toilet'));
  await to('16:35');
  await play(1);
  const { run } = entry('Homework');
  await app.runs.changeTimer(run, run.queue[0].id, startTimer);
  await to('16:36');
  await app.today.startNow(entry('Using the toilet'));
  expect([lead(), app.runs.find(run).queue[0].timer]).toEqual([
    'start Using the toilet',
    { state: 'paused', leftMs: 14 * 60_000 },
  ]);
});

it('a rest day excuses a routine with times, and one started by hand still works', async () => {
  const { app, childId, to, entry, play, earned } = await kitWith(
    ready('Homework'),
    ready('Using the toilet'),
  );
  await app.get(DaysOffEdits).add({ childId, firstDay: MONDAY, lastDay: MONDAY, runsLike: null });
  await to('16:35');
  expect(entry('Homework').summary).toBe('Day off');
  await app.today.startNow(entry('Using the toilet'));
  await play();
  expect(earned()).toEqual({ stars: 6, gardenRuns: 1 });
});

it('one that is added after its time counts from the next day', async () => {
  const { app, own, childId, to, figures } = await kitWith();
  await to('18:00');
  await own.add(childId, ready('Homework'));
  await to('05:00', '2027-01-12');
  expect(await figures('Homework')).toBeUndefined();
  expect((await app.get(Yesterdays).of(childId)).map(({ routine }) => routine.name)).not.toContain(
    'Homework',
  );
});

it('deleting keeps stars and history, counts no later day, and can be undone mid-routine', async () => {
  const { app, own, keys, childId, to, lead, entry, play, earned, figures } = await kitWith(
    ready('Homework'),
  );
  await to('16:35');
  await play();
  await to('16:35', '2027-01-12');
  await play(1);
  const before = entry('Homework');
  const undo = await own.delete(keys[0]);
  expect([lead(), entry('Homework').summary]).toEqual(['start After school', '1 of 3 done, then deleted']);
  await Promise.all([undo(), undo()]);
  expect([lead(), entry('Homework')]).toEqual(['start Homework', before]);
  await own.delete(keys[0]);
  await to('20:00', '2027-01-15');
  expect([earned().stars, await figures('Homework')]).toEqual([5, [1, 2, 0]]);
  expect((await launch(app.sqlite)).routines.of(childId)).toHaveLength(3);
});

it.each([
  [' \u200b ', 'Enter a name.'],
  ['x'.repeat(31), 'This name is too long. Use at most 30 characters.'],
  [' after  SCHOOL ', 'There is already a routine called “After school”.'],
  ['Ｈｏｍｅｗｏｒｋ', 'There is already a routine called “Homework”.'],
])('the name %j is refused, for a new routine and an old one', async (name, message) => {
  const { own, keys, childId } = await kitWith(ready('Homework'), ready('Weekend chores'));
  await expect(own.add(childId, { ...BLANK_ROUTINE, name })).rejects.toThrow(message);
  await expect(own.rename(keys[1], { ...BLANK_ROUTINE, name })).rejects.toThrow(message);
});

it('a name is kept as typed, and a ready one follows the language only until it is edited', async () => {
  const { app, own, keys } = await kitWith(ready('Homework'));
  const stored = () =>
    app.sqlite.rows('SELECT name, name_key FROM routines WHERE kind = ?;', [keys[0].routineId]);
  await own.rename(keys[0], { ...ready('Homework'), picture: 'books' });
  expect(stored()).toEqual([{ name: 'Homework', name_key: 'routine-homework' }]);
  const name = `${'é'.repeat(29)}🦄`;
  await own.rename(keys[0], { ...ready('Homework'), name: ` ${name} ` });
  expect(stored()).toEqual([{ name, name_key: null }]);
});

it('a thirteenth is refused, whether it is added, copied or brought back', async () => {
  const { app, own, keys, childId } = await kitWith(
    ...Array.from('abcdefghi', (name) => timed(name, '10:00', '11:00')),
  );
  const theirs = await own.add((await app.addChild('Sam')).childId, ready('Homework'));
  const undo = await own.delete(keys[0]);
  await own.add(childId, timed('j', '10:00', '11:00'));
  await own.rename(keys[1], { ...BLANK_ROUTINE, name: 'B' });
  for (const thirteenth of [
    () => own.add(childId, ready('Homework')),
    () => app.get(Copies).copyRoutine(theirs, childId, 'add'),
    undo,
  ])
    await expect(thirteenth()).rejects.toThrow('up to 12 routines');
  expect(app.routines.of(childId)).toHaveLength(12);
});

it('a copy makes the routine for a sibling who has none of its name, and Undo takes it away', async () => {
  const { app, own, keys, childId } = await kitWith(ready('Homework'));
  const sam = (await app.addChild('Sam')).childId;
  const theirs = () =>
    app.routines
      .of(sam)
      .slice(3)
      .map(({ name, tasks }) => [name, tasks.length]);
  const undo = await app.get(Copies).copyRoutine(keys[0], sam, 'add');
  expect(theirs()).toEqual([['Homework', 3]]);
  await undo();
  expect(theirs()).toEqual([]);
  await own.add(sam, timed('homework', '10:00', '11:00'));
  await app.get(Copies).copyRoutine(keys[0], sam, 'add');
  expect(theirs()).toEqual([['homework', 4]]);

  const source = app.routines.get(keys[0]);
  const copy = app.routines.get(await own.add(childId, copyToName(source, app.routines.of(childId))));
  expect([copy.name, new Set([...copy.tasks, ...source.tasks].map(({ id }) => id)).size]).toEqual([
    'Homework 2',
    6,
  ]);
});

it('a picture follows the name until one is chosen', () => {
  expect(pictureAfterRenaming('star', 'Pi', 'Piano')).toBe('keyboard');
  expect(pictureAfterRenaming('keyboard', 'Piano', 'Swimming')).toBe('swimming');
  expect(pictureAfterRenaming('dog', 'Piano', 'Swimming')).toBe('dog');
});

it('a copy never goes into a standard routine that another language has given the same name', async () => {
  await speak('es');
  const name = suppliedTitle('routine-morning').title;
  await speak('en');
  const { app, keys } = await kitWith(timed(name, '10:00', '11:00'));
  const sam = await app.addChild('Sam', { title: 'Socks' });
  await speak('es');
  const spanish = await launch(app.sqlite);
  const before = spanish.routines.of(sam.childId);
  expect(spanish.routines.get(sam).name).toBe(name);
  await expect(spanish.get(Copies).copyRoutine(keys[0], sam.childId, 'replace')).rejects.toThrow(name);
  expect(spanish.routines.of(sam.childId)).toEqual(before);
});
