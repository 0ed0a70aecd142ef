import { expect, it } from 'vitest';
import { shiftDay } from '../day';
import { at, routine, startRun, task } from '../examples.fixture';
import { finishTask, skipTask } from '../runs/run';
import { doAgain, letGo } from '../runs/run-corrections';
import { withMarks } from '../runs/we-did-this';
import { asksForMoreHelp, countingAfresh, suggestionOf } from './mastery';

const TODAY = '2027-01-11';
const DRESS = task('Dress', { steps: ['Top'] });
const MORNING = routine('morning', {}, [task('Wake'), DRESS, task('Eat')]);

const finish = (id) => (run, now) => finishTask(run, id, now);
const skip = (run, now) => skipTask(run, 'Dress', now);
const [wake, dress, eat] = ['Wake', 'Dress', 'Eat'].map(finish);
const notToday = (run, now) => letGo(run, 'Dress', now);
const away = (id) => (run, now) => withMarks(run, [id], now);
const again = (run, now) => doAgain(run, MORNING, [DRESS], now);
const DONE = [wake, dress, eat];

/** `days` are oldest first, `apart` days from each other, and the last is `ago` days back. Null is no run. */
function suggested(days, { of = MORNING, apart = 1, ago = 1, time = '07:30', countedFrom = {} } = {}) {
  const runs = days.flatMap((taps, index) => {
    const day = shiftDay(TODAY, -ago - apart * (days.length - 1 - index));
    const now = at(`${day} 07:00`);
    return taps ? taps.reduce((run, tap) => tap(run, now), startRun(MORNING, day, now)) : [];
  });
  return suggestionOf(runs, countedFrom, { routines: [of], today: TODAY, now: at(`${TODAY} ${time}`) })?.task
    .id;
}

const times = (count) => Array(count).fill(DONE);

it('suggests a task with steps at its tenth time running, whatever came before', () => {
  expect([times(9), times(10), [[wake, skip], ...times(10)]].map((days) => suggested(days))).toEqual([
    undefined,
    'Dress',
    'Dress',
  ]);
});

it.each([
  ['a day when the routine was not opened', null],
  ['a run that ended before the task', []],
  ['"Not today"', [wake, notToday, eat]],
  ['a skip that a grown-up then let go', [wake, skip, notToday, eat]],
  ['"We did this"', [wake, away('Dress'), eat]],
  ['"We did this" for the task before, which the child never got past', [away('Wake')]],
])('%s neither counts nor breaks the run of ten', (_, day) => {
  expect(suggested([...times(5), day, ...times(5)])).toBe('Dress');
  expect(suggested([...times(5), day, ...times(4)])).toBeUndefined();
});

it.each([
  ['a skip that was done later', [wake, skip, eat, dress]],
  ['a skip that was never done', [wake, skip]],
  ['a skip that a grown-up then marked', [wake, skip, away('Dress')]],
  ['a run that ended on the task', [wake]],
])('%s starts the count again, except on a day off', (_, day) => {
  const days = [...times(10), day, ...times(9)];
  const holiday = { firstDay: shiftDay(TODAY, -10), lastDay: shiftDay(TODAY, -1), runsLike: 5 };
  expect(suggested(days)).toBeUndefined();
  expect(suggested([...days, DONE])).toBe('Dress');
  expect(suggested(days, { of: { ...MORNING, daysOff: [holiday] } })).toBe('Dress');
});

it('"Do again" counts no second time, and breaks nothing even if it is left', () => {
  expect(suggested([...times(8), [...DONE, again, dress]])).toBeUndefined();
  expect(suggested([...times(9), [...DONE, again]])).toBe('Dress');
});

it('a task that is waiting today breaks nothing until its routine has closed', () => {
  expect(suggested([...times(10), [wake]], { ago: 0, time: '12:00' })).toBe('Dress');
  expect(suggested([...times(10), [wake]], { ago: 1 })).toBeUndefined();
});

it('a weekly task gets there, but not on goes from over a year ago or from the future', () => {
  expect([7, 40, 41].map((apart) => suggested(times(10), { apart }))).toEqual(['Dress', 'Dress', undefined]);
  expect(suggested(times(10), { ago: -1 })).toBeUndefined();
});

it.each([
  ['known', { tasks: [{ ...DRESS, known: true }] }],
  ['without steps', { tasks: [{ ...DRESS, steps: [] }] }],

  ['with a grown-up', { tasks: [{ ...DRESS, withGrownUp: true }] }],
  ['deleted', { tasks: [] }],
  ['in a routine that is switched off', { schedule: { ...MORNING.schedule, enabled: false } }],
])('never suggests a task that is now %s', (_, change) => {
  expect(suggested(times(10), { of: { ...MORNING, ...change } })).toBeUndefined();
});

it('"Not yet" asks for ten more, and is forgotten after a year', () => {
  const since = (ago) => countingAfresh({}, 'Dress', at(`${shiftDay(TODAY, -ago)} 12:00`));
  expect([10, 11].map((ago) => suggested(times(20), { countedFrom: since(ago) }))).toEqual([
    undefined,
    'Dress',
  ]);
  const keptAfter = (ago) => Object.keys(countingAfresh(since(ago), 'Eat', at(`${TODAY} 12:00`)));
  expect([365, 366].map(keptAfter)).toEqual([['Dress', 'Eat'], ['Eat']]);
});

it('adding steps or taking "Knows this" off asks for more help, and no other edit does', () => {
  const known = { ...DRESS, known: true };
  const edits = [
    [task('Dress'), DRESS],
    [known, DRESS],
    [DRESS, known],
    [DRESS, { ...DRESS, title: 'Clothes' }],
  ];
  expect(edits.map(([before, after]) => asksForMoreHelp(before, after))).toEqual([true, true, false, false]);
});
