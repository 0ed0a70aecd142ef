/** Controls sleep this long after a change. Fingers that come down closer together than this are a run of taps. */
export const QUIET_MS = 500;

/** A new task or step is left alone for at least this long, so that it is seen. */
export const LOOK_MS = 700;

/** How far outside a control, in CSS pixels, a finger may lift and still press it. */
const SLACK = 32;

export interface Box {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

export function liftsNear({ left, top, right, bottom }: Box, x: number, y: number): boolean {
  return x >= left - SLACK && x <= right + SLACK && y >= top - SLACK && y <= bottom + SLACK;
}
