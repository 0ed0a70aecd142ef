import type { Day, Instant } from '../day';
import { ATTENTION_SPAN, isAtIt, isFinished, type Run } from '../runs/run';
import { type RunKey, sameRun } from '../runs/run-record';
import type { Agenda } from './agenda';
import type { Offer } from './offer';

/** A child screen, with what it is showing. */
export type ChildScreen =
  | { readonly name: 'home' | 'garden' | 'calm' | 'firstThen' }
  /** `cheering` lasts while the stars of a Done burst. */
  | { readonly name: 'player'; readonly run: Run | undefined; readonly cheering: boolean }
  | { readonly name: 'complete'; readonly run: Run | undefined }
  | { readonly name: 'jar' | 'reward' | 'stars'; readonly isEmpty: boolean };

export type Destination =
  | { readonly name: 'home' | 'reward' | 'stars' | 'firstThen' }
  | { readonly name: 'player' | 'complete'; readonly key: RunKey };

/** The child's last tap on a screen, or their arrival there. */
export interface LastTap {
  readonly day: Day;
  readonly touchedAt: Instant;
}

export interface Situation {
  readonly agenda: Agenda;
  readonly lastTap: LastTap;
  /** A redeemed reward has not been celebrated yet. */
  readonly rewardDue: boolean;
  /** There are stars from "We did this" that the child has not been shown. */
  readonly starsDue: boolean;
  readonly hasFirstThen: boolean;
}

const HOME: Destination = { name: 'home' };

/**
 * Where a child is taken unasked, or null if they stay. Midnight takes no task away, an old screen hides
 * nothing that is due, "First, then" gives way only to Calm Corner, and what was earned comes before a reward.
 */
export function nextScreen(
  screen: ChildScreen,
  { agenda, lastTap, rewardDue, starsDue, hasFirstThen }: Situation,
  now: Instant,
): Destination | null {
  if (hasFirstThen && screen.name !== 'calm')
    return screen.name === 'firstThen' ? null : { name: 'firstThen' };
  switch (screen.name) {
    case 'firstThen': {
      const offer = runToReturnTo(agenda);
      return offer ? { name: 'player', key: offer } : HOME;
    }
    case 'home': {
      const missed = missedCheer(agenda);
      if (missed) return completeOf(missed);
      if (starsDue) return { name: 'stars' };
      return rewardDue ? { name: 'reward' } : null;
    }
    case 'player':
      if (screen.cheering && screen.run?.queue.length === 0) return null;
      if (!screen.run || !isFinished(screen.run))
        return screen.run && staysInPlayer(screen.run, agenda, now) ? null : HOME;
      return screen.run.cheerDue ? completeOf(screen.run) : HOME;
    case 'complete': {
      const { run } = screen;
      if (!run || !isFinished(run)) return HOME;
      const isAwaited = run.cheerDue && run.day === agenda.today;
      return !isAwaited && isStale(run, agenda, now) ? HOME : null;
    }
    default:
      return ('isEmpty' in screen && screen.isEmpty) || isStale(lastTap, agenda, now) ? HOME : null;
  }
}

/** How a child hands the device over: straight to the other of two children, or else by way of the picker. */
export function handoverAmong(children: number): 'none' | 'swap' | 'picker' {
  if (children < 2) return 'none';
  return children === 2 ? 'swap' : 'picker';
}

/** The run that a sibling who is handed the device goes straight into, or null for their Routine Home. */
export function runForHandover(agenda: Agenda, hasFirstThen = false): Offer | null {
  return agenda.lead.state === 'start' && !hasFirstThen && !missedCheer(agenda) ? agenda.lead.offer : null;
}

/** The run that a child was taken away from, while it still leads. */
export function runToReturnTo(agenda: Agenda): Offer | null {
  const offer = runForHandover(agenda);
  return offer && offer.run.touchedAt > 0 ? offer : null;
}

/** A run that finished today without the child seeing Routine Complete. */
function missedCheer({ offers }: Agenda): Run | undefined {
  return offers.find(({ run }) => run.cheerDue)?.run;
}

function completeOf({ childId, routineId, day }: RunKey): Destination {
  return { name: 'complete', key: { childId, routineId, day } };
}

function staysInPlayer(run: Run, { offers, lead }: Agenda, now: Instant): boolean {
  const offer = offers.find((each) => sameRun(each, run));
  const hidesAnother = lead.state === 'start' && lead.offer !== offer && !isAtIt(run, now);
  return offer?.state === 'open' && !hidesAnother;
}

function isStale({ day, touchedAt }: LastTap, { today, lead }: Agenda, now: Instant): boolean {
  return Math.abs(now - touchedAt) >= ATTENTION_SPAN && (day !== today || lead.state === 'start');
}
