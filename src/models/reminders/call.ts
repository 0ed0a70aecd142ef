import type { Agenda } from '../agenda/agenda';
import { type Audience, namesOf, type Showing } from '../agenda/announcements';
import { isInWindow, type Offer } from '../agenda/offer';
import type { Child } from '../children/child';
import { type Instant, MINUTE } from '../day';
import { ATTENTION_SPAN, isAtIt, type Run } from '../runs/run';
import { sameRun } from '../runs/run-record';
import { appPhrases, type Phrase } from '../speech/phrase';
import { msg, t } from '../words';
import { isUnderWay, startOf } from './start';

export const TIME_TO_START = msg("It's time to start.");

/** A computer that slept can wake with no word of having been away. */
export const LATEST_CALL = 5 * MINUTE;

/** A routine whose window has begun, and that its child is not in the middle of. */
export interface Call {
  readonly child: Child;
  readonly offer: Offer;
  readonly at: Instant;
}

/** The child's call, if the window that they are in began while a child screen was showing. Of two, the one that leads. */
export function callOf(child: Child, { offers, lead, now }: Agenda, { since }: Audience): Call | undefined {
  const calls = offers.flatMap((offer) => {
    const isWaiting = offer.state === 'open' && isInWindow(offer) && !isUnderWay(offer.run, now);
    const at = isWaiting ? startOf(offer.routine, offer.day) : null;
    return at !== null && at > since && at <= now ? { child, offer, at } : [];
  });
  const latest = calls.filter(({ at }) => calls.every((other) => other.at <= at));
  return latest.find(({ offer }) => offer === lead.offer) ?? latest[0];
}

/** Start would open the other routine that the child is at, so the call waits until they are through with that. */
export function isAtAnother({ offer }: Call, { lead, now }: Agenda): boolean {
  return lead.state === 'start' && !sameRun(lead.offer, offer) && isAtIt(lead.offer.run, now);
}

/** Whether whoever has the device is to be left in peace. A task or question that was left long ago has nobody at it. */
export function isBusy(place: Showing, shownSince: Instant, runs: readonly Run[], now: Instant): boolean {
  if (place.name === 'task') return runs.some((run) => sameRun(run, place.key) && isAtIt(run, now));
  return place.name === 'calm' || (place.name !== 'other' && now < shownSince + ATTENTION_SPAN);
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
