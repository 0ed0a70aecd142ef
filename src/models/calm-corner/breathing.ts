export const MIN_CYCLES = 3;
export const MAX_CYCLES = 10;
export const DEFAULT_CYCLES = 5;

export const PHASE_SECONDS = { in: 4, hold: 2, out: 6 } as const;
const CYCLE_SECONDS = PHASE_SECONDS.in + PHASE_SECONDS.hold + PHASE_SECONDS.out;

export type BreathPhase = keyof typeof PHASE_SECONDS | 'finished';

export interface Breath {
  readonly phase: BreathPhase;
  readonly cyclesDone: number;
  /** How full the lungs are, from 0 to 1, when this second ends. */
  readonly fullness: number;
  /** The seconds left of this phase, counting this one. */
  readonly count: number;
}

export function clampCycles(cycles: number): number {
  return Math.min(MAX_CYCLES, Math.max(MIN_CYCLES, cycles));
}

/** `second` counts whole seconds from 0. */
export function breathAt(second: number, cycles: number): Breath {
  const cyclesDone = Math.floor(second / CYCLE_SECONDS);
  if (cyclesDone >= cycles) return { phase: 'finished', cyclesDone: cycles, fullness: 0, count: 0 };
  const into = second % CYCLE_SECONDS;
  const untilFull = PHASE_SECONDS.in - into;
  if (untilFull > 0)
    return { phase: 'in', cyclesDone, fullness: (into + 1) / PHASE_SECONDS.in, count: untilFull };
  if (untilFull + PHASE_SECONDS.hold > 0)
    return { phase: 'hold', cyclesDone, fullness: 1, count: untilFull + PHASE_SECONDS.hold };
  const count = CYCLE_SECONDS - into;
  return { phase: 'out', cyclesDone, fullness: (count - 1) / PHASE_SECONDS.out, count };
}
