import { roomWith } from './room.fixture';
import { expect, it, vi } from 'vitest';
import { HOUR, MINUTE, SECOND, shiftDay } from '../../models/day';
import { finishTask } from '../../models/runs/run';
import { startTimer } from '../../models/runs/timer';
import { Database } from '../database/database';
import { writeRun } from '../database/run-rows';
import { startRun } from '../../models/examples.fixture';

/** Kit at "Get dressed", which took the given seconds on earlier days. */
async function atTask(details = {}, pastSeconds = [], nudge = true) {
  const tasks = [
    { id: 'dress', title: 'Get dressed', ...details },
    { id: 'eat', title: 'Eat' },
  ];
  const home = await roomWith('07:00', { name: 'Kit', nudge, tasks });
  const key = home.keyOf(0, 'morning');
  const statements = pastSeconds.flatMap((seconds, index) => {
    const began = Date.now() - (index + 3) * 24 * HOUR;
    const run = startRun(home.app.routines.get(key), shiftDay(key.day, -index - 3), began);
    return writeRun(undefined, finishTask(run, 'dress', began + seconds * SECOND));
  });
  if (statements.length > 0)
    await home.app.get(Database).commit(() => [{ statements, show: () => undefined }]);
  await home.start(key);
  return Object.assign(home, { key });
}

it.each([
  [[], 300],
  [[200, 200], 300],
  [[20, 30, 40], 120],
  [[100, 90, 900], 200],
  [[400, 400, 400], 800],
])('says a task that took %j seconds before once more after %i', async (past, seconds) => {
  const home = await atTask({}, past);
  await home.wait(seconds - 1);
  expect(home.heard()).toEqual([]);
  await home.wait(3);
  expect(home.heard()).toEqual(['Get dressed']);
});

it('is off unless asked for', async () => {
  const home = await atTask({}, [], false);
  await home.wait(900);
  expect(home.heard()).toEqual([]);
});

it('never comes twice, even after a restart, and the next task gets its own', async () => {
  const home = await atTask();
  const { touchedAt } = home.app.runs.find(home.key);
  await home.wait(310);
  await home.wait(400);
  await home.restart();
  home.show('task', home.key);
  await home.wait(400);
  expect([home.heard(), home.app.runs.find(home.key).touchedAt]).toEqual([['Get dressed'], touchedAt]);
  await home.app.runs.finishTask(home.key, 'dress');
  home.show('task', home.key);
  await home.wait(295);
  expect(home.heard()).toEqual([]);
  await home.wait(6);
  expect(home.heard()).toEqual(['Eat']);
});

it('comes once on a full disk', async () => {
  const home = await atTask();
  home.app.sqlite.diskFull = true;
  await home.wait(310);
  await home.wait(400);
  expect(home.heard()).toEqual(['Get dressed']);
});

it.each(['calm', 'other', 'background'])('does not count the minutes at "%s"', async (place) => {
  const home = await atTask();
  await home.wait(100);
  if (place === 'background') await home.away(600);
  else {
    home.show(place);
    await home.wait(600);
    home.show('task', home.key);
  }
  await home.wait(195);
  expect(home.heard()).toEqual([]);
  await home.wait(6);
  expect(home.heard()).toEqual(['Get dressed']);
});

it('leaves a child a minute after they come back, however nearly due it was', async () => {
  const home = await atTask();
  await home.wait(298);
  await home.away(30);
  await home.wait(59);
  expect(home.heard()).toEqual([]);
  await home.wait(2);
  expect(home.heard()).toEqual(['Get dressed']);
});

it('never comes while a timer is paused', async () => {
  const home = await atTask({ timerSeconds: 600 });
  await home.app.runs.changeTimer(home.key, 'dress', startTimer);
  await home.app.runs.pauseTimersOf(home.key.childId);
  await home.wait(900);
  expect(home.heard()).toEqual([]);
});

it('never comes during a timer, or on the heels of its end', async () => {
  const home = await atTask({ timerSeconds: 600 });
  await home.app.runs.changeTimer(home.key, 'dress', startTimer);
  await home.wait(599);
  expect(home.heard()).toEqual([]);
  await home.wait(59);
  expect(home.heard()).not.toContain('Get dressed');
  await home.wait(3);
  expect(home.heard()).toEqual(['Get dressed']);
});

it('still comes after the clock is set back', async () => {
  const home = await atTask();
  await home.wait(200);
  vi.setSystemTime(Date.now() - 10 * MINUTE);
  await home.wait(1);
  await home.wait(101);
  expect(home.heard()).toEqual(['Get dressed']);
});

it('is a chime on a task that the child knows, and with read-aloud off', async () => {
  const knows = await atTask({ known: true });
  await knows.wait(310);
  expect(knows.heard()).toEqual(['chime']);
  const reads = await atTask();
  await reads.app.childEdits.update('child-00', { ...reads.app.children.find('child-00'), readAloud: false });
  await reads.wait(310);
  expect(reads.heard()).toEqual(['chime']);
});
