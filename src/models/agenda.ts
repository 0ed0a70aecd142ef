import {
  type Day,
  dayOf,
  type Instant,
  minuteOfDay,
  MINUTES_IN_DAY,
  shiftDay,
  WEEKDAY_NAMES,
  weekdayOf,
} from './day';
import { isEmpty, type Routine, ROUTINE_KINDS, type RoutineKind } from './routine';
import { hasLapsed, isResumable, type Run, type RunKey, sameRun, wasTouchedRecently } from './run';
import { isScheduledOn, windowOf } from './schedule';
import type { Task } from './task';

const DAYS_AHEAD = 7;

/** A routine on one day, as Routine Home offers it. */
export interface Offer extends RunKey {
  /** The task that "Start" leads to; null once the run is finished. */
  readonly task: Task | null;
}

export type Lead =
  | { readonly state: 'start' | 'done'; readonly offer: Offer }
  | { readonly state: 'later'; readonly offer: Offer; readonly when: string }
  | { readonly state: 'none'; readonly offer: null };

export interface Agenda {
  readonly lead: Lead;
  /** The rest of today, and any earlier run that can still be resumed. */
  readonly others: readonly Offer[];
  /** The time of day that child mode is tinted for. */
  readonly tint: RoutineKind;
}

interface Occurrence {
  readonly offer: Offer;
  readonly inWindow: boolean;
  /** Wall-clock minutes until the window opens. */
  readonly startsIn: number;
  readonly daysAhead: number;
}

/** `routines` and `runs` are one child's. */
export function agendaOf(routines: readonly Routine[], runs: readonly Run[], now: Instant): Agenda {
  const occurrences = occurrencesAround(routines, runs, now);
  const resumable = runs.filter((run) => isResumable(run, now));
  const lead = leadOf(occurrences, resumable, now);
  const isNow = lead.state === 'start' || lead.state === 'done';
  const others = [
    ...occurrences.filter((each) => each.daysAhead === 0 || each.inWindow).map(({ offer }) => offer),
    ...resumable.map(offerOfRun),
  ]
    .filter((offer, index, all) => all.findIndex((each) => sameRun(each, offer)) === index)
    .filter((offer) => !(isNow && sameRun(offer, lead.offer)))
    .sort((a, b) => a.day.localeCompare(b.day) || byKind(a, b));
  return { lead, others, tint: isNow ? lead.offer.kind : timeOfDay(now) };
}

export function timeOfDay(now: Instant): RoutineKind {
  const hour = minuteOfDay(now) / 60;
  if (hour < 5 || hour >= 19) return 'bedtime';
  return hour < 12 ? 'morning' : 'afterSchool';
}

/** An open player sits out midnight. It gives way only when its run has lapsed and another routine is due. */
export function playerGivesWay(run: Run, agenda: Agenda, now: Instant): boolean {
  return hasLapsed(run, now) && agenda.lead.state === 'start';
}

function leadOf(occurrences: readonly Occurrence[], resumable: readonly Run[], now: Instant): Lead {
  const [recent] = resumable
    .filter((run) => wasTouchedRecently(run, now))
    .sort((a, b) => b.touchedAt - a.touchedAt);
  if (recent) return { state: 'start', offer: offerOfRun(recent) };

  const current = occurrences.filter(({ inWindow }) => inWindow).map(({ offer }) => offer);
  const unfinished = current.find(({ task }) => task);
  if (unfinished) return { state: 'start', offer: unfinished };
  const finished = current.at(-1);
  if (finished) return { state: 'done', offer: finished };

  const [next] = occurrences
    .filter(({ offer, startsIn }) => startsIn > 0 && offer.task)
    .sort((a, b) => a.startsIn - b.startsIn);
  return next
    ? { state: 'later', offer: next.offer, when: describeDay(next) }
    : { state: 'none', offer: null };
}

/** From yesterday, whose window may cross midnight, to a week ahead; in order of precedence. */
function occurrencesAround(routines: readonly Routine[], runs: readonly Run[], now: Instant): Occurrence[] {
  const offered = routines.filter((routine) => !isEmpty(routine)).sort(byKind);
  const today = dayOf(now);
  const days: Day[] = Array.from({ length: DAYS_AHEAD + 2 }, (_, index) => shiftDay(today, index - 1));
  return offered.flatMap(({ childId, kind, schedule, tasks }) =>
    days.flatMap((day, index) => {
      if (!isScheduledOn(schedule, day)) return [];
      const daysAhead = index - 1;
      const key = { childId, kind, day };
      const run = daysAhead <= 0 ? runs.find((each) => sameRun(each, key)) : undefined;
      const { start, end } = windowOf(schedule);
      const minute = minuteOfDay(now) - daysAhead * MINUTES_IN_DAY;
      const lapsed = run !== undefined && hasLapsed(run, now);
      return {
        offer: run ? offerOfRun(run) : { ...key, task: tasks[0] ?? null },
        inWindow: minute >= start && minute < end && !lapsed,
        startsIn: start - minute,
        daysAhead,
      };
    }),
  );
}

function offerOfRun({ childId, kind, day, queue }: Run): Offer {
  return { childId, kind, day, task: queue[0] ?? null };
}

function byKind(a: { kind: RoutineKind }, b: { kind: RoutineKind }): number {
  return ROUTINE_KINDS.indexOf(a.kind) - ROUTINE_KINDS.indexOf(b.kind);
}

function describeDay({ daysAhead, offer }: Occurrence): string {
  return ['today', 'tomorrow'][daysAhead] ?? `on ${WEEKDAY_NAMES[weekdayOf(offer.day)] ?? ''}`;
}
