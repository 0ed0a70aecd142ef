import { type Day, type Instant, minutesInto } from '../day';
import type { TimeWindow } from '../routines/schedule';
import { type Progress, progressOf, timerLength } from '../runs/run';
import { closedAs, type QueuedTask } from '../runs/run-record';
import { timeLeft } from '../runs/timer';
import type { Agenda } from './agenda';
import type { Offer } from './offer';

/** How a child is getting on, for a glance while it is somebody else's turn. */
export interface Glance {
  /** Of the routine that leads, if it is under way or just finished. */
  readonly progress: Progress | null;
  /** The share of a running timer that is left, 0 once it is up. */
  readonly timerLeft: number | null;
  readonly waitsForGrownUp: boolean;
}

export function glanceAt({ lead, offers }: Agenda, now: Instant): Glance {
  const run = lead.state === 'start' || lead.state === 'done' ? lead.offer.run : undefined;
  const task = run?.queue[0];
  return {
    progress: run ? progressOf(run) : null,
    timerLeft:
      task?.timer.state === 'running'
        ? timeLeft(task.timer, timerLength(task), now) / timerLength(task)
        : null,
    waitsForGrownUp: offers.some((offer) => waitingForGrownUp(offer).length > 0),
  };
}

/** The tasks marked "With a grown-up" that were skipped, or are still undone after the window. */
export function waitingForGrownUp({ routine, run, window, minute }: Offer): QueuedTask[] {
  return run.queue.filter(
    (task) =>
      task.withGrownUp &&
      !task.deletedLate &&
      !closedAs(run, task.id) &&
      (task.skipped || (!routine.schedule.byHand && isOverdue(task, run.day, window, minute))),
  );
}

/** A task that joined the day after the window's end never is. */
export function isOverdue({ dueSince }: QueuedTask, day: Day, { end }: TimeWindow, minute: number): boolean {
  return minute >= end && (!dueSince || minutesInto(day, dueSince) < end);
}
