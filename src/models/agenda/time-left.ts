import type { Tint } from '../routines/routine';
import { countOf } from '../text';
import type { Offer } from './offer';

const NEARLY_MINUTES = 5;

/** The soft cue. It names no number, so that nobody feels counted down. */
export const NEARLY_TIME = "It's nearly time. You're doing well.";

/** The buddy's walk towards the end of a routine's window. */
export interface Walk {
  /** `play` is the time that a child who finished early has to spare. */
  readonly phase: 'walking' | 'nearly' | 'arrived' | 'play';
  /** How far along the path, from 0 to 1. */
  readonly share: number;
  readonly words: string;
}

/** Null once a finished routine's window is over, when there is nothing left to show. */
export function walkOf({ kind, state, window, minute }: Offer): Walk | null {
  const left = window.end - minute;
  const share = Math.min(1, Math.max(0, 1 - left / (window.end - window.start)));
  const minutes = countOf(left, 'minute');
  if (state === 'done')
    return left > 0 ? { phase: 'play', share, words: `${playName(kind)}: ${minutes}` } : null;
  if (left <= 0) return { phase: 'arrived', share, words: 'Waiting at the door' };
  return { phase: left > NEARLY_MINUTES ? 'walking' : 'nearly', share, words: `${minutes} left` };
}

function playName(kind: Tint): string {
  return kind === 'bedtime' ? 'Quiet play time' : 'Play time';
}
