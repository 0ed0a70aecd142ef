import type { Agenda } from '../agenda/agenda';
import { type Audience, namesOf, type Place } from '../agenda/announcements';
import type { Offer } from '../agenda/offer';
import type { Child } from '../children/child';
import { type Instant, MINUTE } from '../day';
import { isAtIt, type Run } from '../runs/run';
import { sameRun } from '../runs/run-record';
import { appPhrases, type Phrase } from '../speech/phrase';
import { msg, t } from '../words';
import { startOf } from './start';

export const TIME_TO_START = msg("It's time to start.");

/** A computer that slept can wake with no word of having been away. */
const LATEST_CALL = 5 * MINUTE;

/** A routine whose window has begun, and that its child has not. */
export interface Call {
  readonly child: Child;
  readonly offer: Offer;
  readonly at: Instant;
}

/** The child's call, if a window has just begun while a child screen was showing. Of two, the one that leads. */
export function callOf(child: Child, { offers, lead, now }: Agenda, { since }: Audience): Call | undefined {
  const calls = offers.flatMap((offer) => {
    const at = offer.state === 'open' ? startOf(offer.routine, offer.day, [offer.run]) : null;
    return at !== null && at > since && at <= now && now < at + LATEST_CALL ? { child, offer, at } : [];
  });
  const latest = calls.filter(({ at }) => calls.every((other) => other.at <= at));
  return latest.find(({ offer }) => offer === lead.offer) ?? latest[0];
}

/** Whether whoever has the device is to be left in peace. A task that was left long ago has nobody at it. */
export function isBusy(place: Place, runs: readonly Run[], now: Instant): boolean {
  if (place.name !== 'task') return place.name !== 'other';
  return runs.some((run) => sameRun(run, place.key) && isAtIt(run, now));
}

/** Like "Kit. Sam. Bedtime. It's time to start." */
export function phrasesOfCalls(calls: readonly Call[], family: readonly Child[]): Phrase[] {
  const names = calls.map(({ offer }) => offer.routine.name);
  const called = calls.flatMap(({ offer: { routine } }, index) => {
    if (names.indexOf(routine.name) < index) return [];
    const children = calls.filter((_, each) => names[each] === routine.name).map(({ child }) => child);
    return [...namesOf(children, family), { text: routine.name, typed: routine.nameKey === null }];
  });
  return called.length > 0 ? [...called, ...appPhrases(t(TIME_TO_START))] : [];
}
