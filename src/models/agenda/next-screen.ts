import type { Day, Instant } from '../day';
import { ATTENTION_SPAN, isAtIt, isFinished, type Run, sameRun } from '../runs/run';
import type { Agenda } from './agenda';

/** A child screen other than Routine Home, which follows the agenda by itself. */
export type Whereabouts =
  | { readonly screen: 'player' | 'complete'; readonly run: Run | undefined }
  /** The garden or Calm Corner, with the day and time of the last tap there. */
  | { readonly screen: 'aside'; readonly day: Day; readonly touchedAt: Instant };

export type Way = 'stay' | 'home' | 'complete';

/** Whether a screen gives way, and to what. Midnight takes no task away, and an old screen hides nothing due. */
export function wayFrom(place: Whereabouts, agenda: Agenda, now: Instant): Way {
  if (place.screen === 'aside') return isStale(place.day, place.touchedAt, agenda, now) ? 'home' : 'stay';
  const { screen, run } = place;
  if (!run) return 'home';

  if (isFinished(run)) {
    if (screen === 'player') return run.cheerDue ? 'complete' : 'home';
    const awaited = run.cheerDue && run.day === agenda.today;
    return !awaited && isStale(run.day, run.touchedAt, agenda, now) ? 'home' : 'stay';
  }

  const offer = agenda.offers.find((each) => sameRun(each, run));
  const hidesAnother = agenda.lead.state === 'start' && agenda.lead.offer !== offer && !isAtIt(run, now);
  return screen === 'player' && offer?.state === 'open' && !hidesAnother ? 'stay' : 'home';
}

/** A run that finished today without the child seeing Routine Complete. */
export function missedCheer({ offers }: Agenda): Run | undefined {
  return offers.find(({ run }) => run.cheerDue)?.run;
}

function isStale(day: Day, touchedAt: Instant, { today, lead }: Agenda, now: Instant): boolean {
  return Math.abs(now - touchedAt) >= ATTENTION_SPAN && (day !== today || lead.state === 'start');
}
