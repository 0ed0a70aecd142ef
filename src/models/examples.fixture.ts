import { beforeEach, describe, vi } from 'vitest';
import type { Routine } from './routines/routine';
import type { Schedule } from './routines/schedule';
import { emptyRoutine, type StandardId } from './routines/standard-routines';
import type { Task } from './routines/task';
import { type PartialTask, wholeTask } from './routines/task.fixture';
import { finishTask, resumeRun, type Run } from './runs/run';
import { runOf } from './runs/run-tasks';

/** Both sides of the date line, half-hour offsets, and a zone whose clocks skip midnight. */
const ZONES = [
  'America/New_York',
  'UTC',
  'Asia/Kolkata',
  'Pacific/Auckland',
  'Pacific/Pago_Pago',
  'America/Santiago',
];

export function inZone(zone: string, tests: () => void) {
  describe(`in ${zone}`, () => {
    beforeEach(() => void vi.stubEnv('TZ', zone));
    tests();
  });
}

export function inEveryZone(tests: () => void) {
  for (const zone of ZONES) inZone(zone, tests);
}

/** A wall-clock time such as `2027-01-11 07:30`, in the zone under test unless it carries an offset. */
export const at = (time: string) => new Date(time.replace(' ', 'T')).getTime();

export const task = (id: string, details: PartialTask = {}): Task => wholeTask({ id, title: id, ...details });

export function routine(
  id: StandardId,
  schedule: Partial<Schedule> = {},
  tasks = [task('A'), task('B')],
): Routine {
  const empty = emptyRoutine('child', id);
  return { ...empty, schedule: { ...empty.schedule, ...schedule }, tasks };
}

export function startRun(of: Routine, day: string, now: number): Run {
  return resumeRun(runOf(of, day, [], now), now);
}

export function finishedRun(of: Routine, day: string, now: number): Run {
  const started = startRun(of, day, now);
  return started.queue.reduce((run, { id }) => finishTask(run, id, now, 'grownUp'), started);
}
