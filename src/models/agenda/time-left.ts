import type { Tint } from '../routines/routine';
import { t } from '../words';
import type { Offer } from './offer';

const NEARLY_MINUTES = 5;

/** The buddy's walk towards the end of a routine's window. */
export interface Walk {
  /** `play` is the time that a child who finished early has to spare. */
  readonly phase: 'walking' | 'nearly' | 'arrived' | 'play';
  /** How far along the path, from 0 to 1. */
  readonly share: number;
  readonly minutesLeft: number;
  readonly tint: Tint;
}

/** Null once a finished routine's window is over, and for one started by hand, which has no end. */
export function walkOf({ tint, state, window, minute }: Offer): Walk | null {
  if (window.start === window.end) return null;
  const left = window.end - minute;
  const share = Math.min(1, Math.max(0, 1 - left / (window.end - window.start)));

  const walk = { share, minutesLeft: left, tint };
  if (state === 'done') return left > 0 ? { ...walk, phase: 'play' } : null;
  if (left <= 0) return { ...walk, phase: 'arrived' };
  return { ...walk, phase: left > NEARLY_MINUTES ? 'walking' : 'nearly' };
}

export function describeWalk({ phase, minutesLeft: left, tint }: Walk, isOlder = false): string {
  if (phase === 'arrived') return isOlder ? t('Finish when ready') : t('Waiting at the door');
  if (phase !== 'play') return t('{left, plural, one {# minute left} other {# minutes left}}', { left });
  if (isOlder) return t('Free time: {left, plural, one {# minute} other {# minutes}}', { left });
  return tint === 'bedtime'
    ? t('Quiet play time: {left, plural, one {# minute} other {# minutes}}', { left })
    : t('Play time: {left, plural, one {# minute} other {# minutes}}', { left });
}
