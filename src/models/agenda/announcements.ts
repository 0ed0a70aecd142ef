import type { Child } from '../children/child';
import type { Instant } from '../day';
import { ATTENTION_SPAN } from '../runs/run';
import { type QueuedTask, type RunKey, sameRun } from '../runs/run-record';
import { TIMES_UP, type Told } from '../runs/timer';
import { appPhrases, type Phrase } from '../speech/phrase';
import { t } from '../words';
import type { Agenda } from './agenda';
import { type Walk, walkOf } from './time-left';

/** A child screen, as far as announcements care. `question` is the gate's, over a task with a grown-up. */
export type Showing =
  | { readonly name: 'calm' | 'firstThen' | 'question' | 'other' }
  | { readonly name: 'task'; readonly key: RunKey };

/** The child screen that is showing, and since when there has been one in front without a break. */
export interface Audience {
  readonly place: Showing;
  readonly since: Instant;
}

/** A timer that has been started and not paused. It may be up. */
export interface StartedTimer {
  /** A timer that is started again is another one. */
  readonly id: string;
  readonly child: Child;
  readonly key: RunKey;
  readonly task: QueuedTask;
  readonly endsAt: Instant;
  readonly told: Told | undefined;
}

export function startedTimersOf(child: Child, { offers }: Agenda): StartedTimer[] {
  return offers.flatMap(
    ({
      childId,
      routineId,
      day,
      state,
      run: {
        queue: [task],
      },
    }) => {
      if (state !== 'open' || task?.timer.state !== 'running') return [];
      const { endsAt, told } = task.timer;
      return {
        id: `${childId} ${task.id} ${endsAt}`,
        child,
        key: { childId, routineId, day },
        task,
        endsAt,
        told,
      };
    },
  );
}

export function isAtTaskOf({ key }: StartedTimer, place: Showing): boolean {
  return place.name === 'task' && sameRun(place.key, key);
}

/**
 * What is to be done now about a timer's end, if anything. It is told on whichever child screen is showing.
 * One that nobody was there for waits for its own task, and Calm Corner is not disturbed by a sound.
 */
export function toTell(timer: StartedTimer, audience: Audience | null, now: Instant): Told | null {
  const { endsAt, told } = timer;
  if (!audience || now < endsAt || told === 'spoken') return null;
  const isNews = (told !== undefined || endsAt >= audience.since) && now < endsAt + ATTENTION_SPAN;
  if (!isNews && !isAtTaskOf(timer, audience.place)) return null;
  if (audience.place.name === 'calm') return told ? null : 'shown';
  return told === 'chimed' ? 'spoken' : 'chimed';
}

export function phrasesOfEnd(child: Child, family: readonly Child[]): Phrase[] {
  return [...namesOf([child], family), ...appPhrases(t(TIMES_UP))];
}

/** How far the buddy has got, if the routine that leads shows the time left. */
export function walkPhaseOf({ lead: { state, offer } }: Agenda): Walk['phase'] | undefined {
  return state === 'start' && offer.routine.schedule.showTimeLeft ? walkOf(offer)?.phase : undefined;
}

/** The cue comes once, as the walk reaches its last minutes. Opening the app within them brings none. */
export function isCueDue(before: Walk['phase'] | undefined, now: Walk['phase'] | undefined): boolean {
  return before === 'walking' && now === 'nearly';
}

/** It names no number, so that nobody feels counted down, and it does not praise, since nothing may be done yet. */
export function phrasesOfCue(children: readonly Child[], family: readonly Child[]): Phrase[] {
  return [...namesOf(children, family), ...appPhrases(t("It's nearly time."))];
}

export function namesOf(children: readonly Child[], family: readonly Child[]): Phrase[] {
  return family.length > 1 ? children.map(({ name }) => ({ text: name, typed: true })) : [];
}
