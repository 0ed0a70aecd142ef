import { type Instant, instantOf, MINUTE, MINUTES_IN_DAY } from '../day';
import { appPhrases, type Phrase, phrasesOf } from '../speech/phrase';
import { t } from '../words';
import { describeStart, type Lead } from './agenda';
import type { Offer } from './offer';

// What Routine Home writes and says, in either look.

export function describeNoRoutine(isOlder: boolean): string {
  return isOlder ? t('No routines set up yet') : t('No routine yet — ask a grown-up');
}

/** The large line under the routine's name. */
export function titleOfLead({ state, offer }: Lead, isOlder: boolean, now: Instant): string {
  if (state === 'later') return isOlder ? describeWait(offer, now) : t('Later');
  return offer?.run.queue[0]?.title ?? (isOlder ? t('Finished') : t('All done'));
}

/** What is said unasked, which is nothing ahead of a task that the child knows. */
export function phrasesOfLead({ state, offer }: Lead, isOlder: boolean): Phrase[] {
  if (!offer) return appPhrases(describeNoRoutine(isOlder));
  const { name, nameKey } = offer.routine;
  const routine = { text: name, typed: nameKey === null };
  const [task] = offer.run.queue;
  if (state === 'later') return appPhrases(t('{name} is later', { name }));
  if (task) return task.known ? [] : [routine, ...phrasesOf(task, task.step).slice(0, 1)];
  return isOlder ? [routine, ...appPhrases(t('Finished'))] : appPhrases(t('{name}: all done!', { name }));
}

/** The accessible name of a small routine that is not finished. */
export function labelOfOther({ routine: { name }, state }: Offer, isOlder: boolean): string {
  if (state === 'open') return t('Start {name}', { name });
  return isOlder ? t('{name}: not now', { name }) : t('{name} is resting', { name });
}

/** The answer to a tap on a routine that cannot be started. */
export function kindWordFor(offer: Offer, isOlder: boolean): string {
  const { name } = offer.routine;
  if (offer.state === 'early')
    return isOlder ? describeStart(offer) : t('{name} is resting. It wakes up later!', { name });
  return isOlder
    ? t('{name} is over for today', { name })
    : t('{name} is resting. See you next time!', { name });
}

/** Counts the minutes that will really pass, which the wall clock does not on the night that it changes. */
function describeWait({ day, window }: Offer, now: Instant): string {
  const left = Math.max(1, Math.ceil((instantOf(day, window.start) - now) / MINUTE));
  if (left >= MINUTES_IN_DAY) return t('Later');
  const [hours, minutes] = [Math.floor(left / 60), left % 60];
  return hours ? t('In {hours} h {minutes} min', { hours, minutes }) : t('In {minutes} min', { minutes });
}
