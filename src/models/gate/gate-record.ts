import { type Instant, MINUTE, SECOND } from '../day';

export const HOLD_TO_OPEN = 2 * SECOND;
export const IDLE_LIMIT = 5 * MINUTE;

export interface GateRecord {
  /** Since the last pause or right answer. */
  readonly misses: number;
  readonly pausedUntil: Instant | null;
  /** True from a miss until a right answer, through any pause. */
  readonly mustType: boolean;
  /** When a forgotten PIN gives way to a sum. */
  readonly sumFrom: Instant | null;
}

export const CLEAN_RECORD: GateRecord = { misses: 0, pausedUntil: null, mustType: false, sumFrom: null };
