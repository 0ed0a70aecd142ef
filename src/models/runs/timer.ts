import { type Instant, SECOND } from '../day';
import { digits, msg } from '../words';

/** How far the news of a timer's end has got. In Calm Corner it is only shown. */
export type Told = 'shown' | 'chimed' | 'spoken';

/** Storing the end, not a countdown, lets a timer outlive the app being closed. */
export type Timer =
  | { readonly state: 'ready' }
  | { readonly state: 'running'; readonly endsAt: Instant; readonly told?: Told }
  | { readonly state: 'paused'; readonly leftMs: number };

export type TimerPhase = Timer['state'] | 'up';

export const READY_TIMER: Timer = { state: 'ready' };

export function timeLeft(timer: Timer, lengthMs: number, now: Instant): number {
  if (timer.state === 'ready') return lengthMs;
  const left = timer.state === 'running' ? timer.endsAt - now : timer.leftMs;
  return Math.min(lengthMs, Math.max(0, left));
}

export function timerPhase(timer: Timer, lengthMs: number, now: Instant): TimerPhase {
  return timeLeft(timer, lengthMs, now) === 0 ? 'up' : timer.state;
}

/** Once time is up it starts again from the top. */
export function startTimer(timer: Timer, lengthMs: number, now: Instant): Timer {
  return { state: 'running', endsAt: now + (timeLeft(timer, lengthMs, now) || lengthMs) };
}

/** A tap that comes just too late leaves the timer to end. */
export function pauseTimer(timer: Timer, lengthMs: number, now: Instant): Timer {
  return timerPhase(timer, lengthMs, now) === 'running'
    ? { state: 'paused', leftMs: timeLeft(timer, lengthMs, now) }
    : timer;
}

/** Notes how far an end has been told, unless the timer was started again meanwhile. */
export function withEndTold(timer: Timer, endsAt: Instant, told: Told): Timer {
  return timer.state === 'running' && timer.endsAt === endsAt ? { ...timer, told } : timer;
}

/** True once the clock has been set back so far that the ring would stand still. Starting it again cures that. */
export function isStalled(timer: Timer, lengthMs: number, now: Instant): boolean {
  return timer.state === 'running' && timer.endsAt - now > lengthMs;
}

/** Like `1:05`. It rounds up, so it reads `0:00` only once time is up. */
export function describeTimeLeft(leftMs: number): string {
  const seconds = Math.ceil(leftMs / SECOND);
  return digits(`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`);
}

export const TIMES_UP = msg("Time's up — finish when ready");
