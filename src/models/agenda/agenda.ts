import {
  type Day,
  describeTime,
  type Instant,
  MINUTES_IN_DAY,
  nameOfWeekday,
  shiftDay,
  weekdayOf,
} from '../day';
import type { DaysOff } from '../days-off/days-off';
import { EARLY_MINUTES, todayOf } from '../routines/due';
import { type Routine, timeOfDay, type Tint } from '../routines/routine';
import { isOwn } from '../routines/standard-routines';
import { isAtIt } from '../runs/run';
import { type QueuedTask, type RunRecord, sameRun } from '../runs/run-record';
import { t } from '../words';
import { distanceOf, isInWindow, type Offer, offersOn } from './offer';

const DAYS_AHEAD = 7;

/** An unfinished routine still leads for this many minutes after its window. */
const LATE_MINUTES = 60;

const MAX_OTHERS = 3;

const LONGEST_WAIT_SHOWN = 8 * 60;

export type Lead =
  | { readonly state: 'start' | 'done' | 'later'; readonly offer: Offer }
  | { readonly state: 'none'; readonly offer: null };

export interface Agenda {
  readonly routines: readonly Routine[];
  readonly now: Instant;
  readonly today: Day;
  readonly lead: Lead;
  /** Today's routines, after any of yesterday's that is still going. */
  readonly offers: readonly Offer[];
  /** The time of day that child mode is tinted for. */
  readonly tint: Tint;
}

/** `routines` and `runs` are one child's, the routines in order of precedence. */
export function agendaOf(routines: readonly Routine[], runs: readonly RunRecord[], now: Instant): Agenda {
  const today = todayOf(routines, now);
  const on = (day: Day): Offer[] => offersOn(day, routines, runs, today, now);
  const offers = [
    ...on(shiftDay(today, -1)).filter((offer) => offer.state === 'open' || isInWindow(offer)),
    ...on(today),
  ];
  const lead = currentLead(offers, now) ?? nextLead(on, today, routines[0]?.daysOff ?? []);
  const tint = lead.state === 'start' || lead.state === 'done' ? lead.offer.tint : timeOfDay(now);
  return { routines, now, today, lead, offers, tint };
}

/** The routines that Routine Home shows small: the nearest in time, in the day's order. */
export function othersOf({ lead, offers, now }: Agenda): Offer[] {
  // The one that comes next is always among them, since that is where it can be started early.
  const distance = (offer: Offer): number =>
    lead.offer && sameRun(offer, lead.offer) ? -1 : distanceOf(offer, now);
  return offers
    .filter((offer) => lead.state === 'later' || offer !== lead.offer)
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, MAX_OTHERS)
    .sort(byStart);
}

function byStart(a: Offer, b: Offer): number {
  return a.window.start - a.minute - (b.window.start - b.minute);
}

/** The task in front of the child and the one after it, whose pictures are worth having ready. */
export function nextTasks({ lead }: Agenda): readonly QueuedTask[] {
  return lead.offer?.run.queue.slice(0, 2) ?? [];
}

/** Like "Morning tomorrow at 06:00", by the calendar. */
export function describeStart({ routine: { name }, day, window, minute }: Offer): string {
  const startDate = Math.floor(window.start / MINUTES_IN_DAY);
  const date = Math.floor(minute / MINUTES_IN_DAY);
  if (startDate - date > DAYS_AHEAD) return t('{name} after the days off', { name });
  const time = describeTime(window.start);
  if (startDate === date) return t('{name} today at {time}', { name, time });
  if (startDate === date + 1) return t('{name} tomorrow at {time}', { name, time });
  return t('{name} on {weekday} at {time}', {
    name,
    time,
    weekday: nameOfWeekday(weekdayOf(shiftDay(day, startDate))),
  });
}

/** How far the wait for a routine has got, from 0 to 1, and whether the child goes to sleep first. */
export function waitFor({ routine, window, minute }: Offer): { share: number; afterSleep: boolean } {
  const afterSleep = minute < (routine.startsDay ? window.start - EARLY_MINUTES : 0);
  return { share: Math.max(0, 1 - (window.start - minute) / LONGEST_WAIT_SHOWN), afterSleep };
}

function currentLead(offers: readonly Offer[], now: Instant): Lead | undefined {
  const open = offers.filter(({ state }) => state === 'open');
  const [atIt] = open.filter(({ run }) => isAtIt(run, now)).sort((a, b) => b.run.touchedAt - a.run.touchedAt);
  const toStart =
    atIt ??
    open.filter(isOwn).sort(byStart).findLast(isInWindow) ??
    open.find(isInWindow) ??
    open.find(({ window, minute }) => minute >= window.end && minute < window.end + LATE_MINUTES);
  if (toStart) return { state: 'start', offer: toStart };
  const finished = offers.findLast(isInWindow);
  return finished && { state: 'done', offer: finished };
}

/** Looks a week ahead, and a week past each stretch of days off. */
function nextLead(on: (day: Day) => Offer[], today: Day, daysOff: readonly DaysOff[]): Lead {
  const ends = daysOff.map(({ lastDay }) => lastDay).filter((day) => day > today);
  for (const from of [today, ...ends.sort()])
    for (let daysAhead = 0; daysAhead <= DAYS_AHEAD; daysAhead++) {
      const [offer] = on(shiftDay(from, daysAhead))
        .filter(({ state, window, minute }) => state !== 'done' && minute < window.start)
        .sort((a, b) => a.window.start - b.window.start);
      if (offer) return { state: 'later', offer };
    }
  return { state: 'none', offer: null };
}
