import { computed, DestroyRef, inject, Injectable, signal } from '@angular/core';
import {
  type Audience,
  isAtTaskOf,
  isCueDue,
  phrasesOfCue,
  phrasesOfEnd,
  type Showing,
  type StartedTimer,
  startedTimersOf,
  toTell,
  walkPhaseOf,
} from '../../models/agenda/announcements';
import type { Walk } from '../../models/agenda/time-left';
import { type Instant, SECOND } from '../../models/day';
import { timerLength } from '../../models/runs/run';
import { isStalled, type Told, withEndTold } from '../../models/runs/timer';
import type { Phrase } from '../../models/speech/phrase';
import { Children } from '../children/children';
import { Clock } from '../clock';
import { AppState } from '../device/app-state';
import { Sound } from '../device/sound';
import { noteError } from '../errors';
import { Runs } from '../runs/runs';
import { Speech } from '../speech/speech';
import { Agendas } from './agendas';

const NOTICE_MS = 10 * SECOND;
const ELSEWHERE: Showing = { name: 'other' };

/** Watches every child's timers and time left, and announces them on whichever child screen is showing. */
@Injectable({ providedIn: 'root' })
export class Announcements {
  private readonly agendas = inject(Agendas);
  private readonly children = inject(Children).all;
  private readonly clock = inject(Clock);
  private readonly runs = inject(Runs);
  private readonly sound = inject(Sound);
  private readonly speech = inject(Speech);

  private inChildMode = false;
  private inFront = true;
  private readonly since = signal<Instant | null>(null);
  private readonly entered = signal(ELSEWHERE);
  /** The child screen that is, or was last, in front. */
  readonly place = this.entered.asReadonly();
  private enteredAt = 0;
  /** Ahead of what is stored, so that neither a slow save nor a full disk has an end told twice. */
  private readonly told = signal<ReadonlyMap<string, { told: Told; at: Instant }>>(new Map());
  private readonly waitingToSpeak = new Set<string>();
  private readonly restarted = new Set<string>();
  private walks = new Map<string, Walk['phase'] | undefined>();

  private readonly timers = computed(() =>
    this.children()
      .flatMap((child) => startedTimersOf(child, this.agendas.of(child.id)))
      .map((timer) => ({ ...timer, told: this.told().get(timer.id)?.told ?? timer.told })),
  );

  readonly timerRuns = computed(() => this.timers().some(({ endsAt }) => endsAt > this.clock.now()));

  /** The children whose timers have just ended. A task shows its own timer's end. */
  readonly ended = computed(() =>
    this.timers()
      .filter((timer) => {
        const age = Math.abs(this.clock.now() - (this.told().get(timer.id)?.at ?? -Infinity));
        const isRecent = age < NOTICE_MS || (timer.told === 'shown' && this.place().name === 'calm');
        return isRecent && this.since() !== null && !isAtTaskOf(timer, this.place());
      })
      .map(({ child }) => child),
  );

  constructor() {
    const { left, returned } = inject(AppState);
    const watching = this.clock.ticks.subscribe(() => this.check());
    watching.add(left.subscribe(() => this.setInFront(false)));
    watching.add(returned.subscribe(() => this.setInFront(true)));
    inject(DestroyRef).onDestroy(() => {
      watching.unsubscribe();
      this.since.set(null);
    });
  }

  setChildMode(inChildMode: boolean): void {
    this.inChildMode = inChildMode;
    this.check();
  }

  /** Says which place is showing, until the returned function is called. */
  enter(place: Showing): () => void {
    this.entered.set(place);
    this.enteredAt = this.clock.now();
    this.check();
    // The next tick does the check, by when the screen that follows has had its say.
    return () => this.entered.update((current) => (current === place ? ELSEWHERE : current));
  }

  /** Since when the screen has shown what it does now. */
  shownSince(): Instant {
    return Math.max(this.enteredAt, this.since() ?? 0);
  }

  /** Null in the background, at the gate and in grown-up mode. */
  audience(): Audience | null {
    const since = this.since();
    return since === null ? null : { place: this.place(), since };
  }

  private setInFront(inFront: boolean): void {
    this.inFront = inFront;
    this.check();
  }

  private check(): void {
    const now = this.clock.now();
    // The earlier of the two, since the clock may be set back.
    this.since.update((since) => (this.inChildMode && this.inFront ? Math.min(since ?? now, now) : null));
    this.enteredAt = Math.min(this.enteredAt, now);
    if (!this.audience()) return;
    this.restartStalledTimers(now);
    this.tellEnds(now);
    if (this.place().name !== 'calm') this.giveCue();
  }

  /** No tap asked for this, so it is tried once and a failure is not the child's concern. */
  private restartStalledTimers(now: Instant): void {
    for (const { id, key, task } of this.timers()) {
      if (!isStalled(task.timer, timerLength(task), now) || this.restarted.has(id)) continue;
      this.restarted.add(id);
      this.runs.restartStalledTimer(key).catch(noteError);
    }
  }

  private tellEnds(now: Instant): void {
    const due = (step: Told): StartedTimer[] =>
      this.timers().filter((timer) => toTell(timer, this.audience(), now) === step);
    for (const timer of due('shown')) this.note(timer, 'shown');
    const chiming = due('chimed');
    // Ends that come together share a chime, which would otherwise be twice as loud.
    if (chiming[0]) this.sound.play('chime', this.agendas.of(chiming[0].child.id).tint);
    for (const timer of chiming) this.note(timer, 'chimed');
    for (const { id, child } of due('spoken')) {
      if (this.waitingToSpeak.has(id)) continue;
      this.waitingToSpeak.add(id);
      this.speech.interject(child, () => this.takeWordsOf(id));
    }
  }

  /** By the time that the voice is free, the task may be done or the app in the background. */
  private takeWordsOf(id: string): Phrase[] {
    this.waitingToSpeak.delete(id);
    const timer = this.timers().find((each) => each.id === id);
    if (!timer || toTell(timer, this.audience(), this.clock.now()) !== 'spoken') return [];
    this.note(timer, 'spoken');
    return phrasesOfEnd(timer.child, this.children());
  }

  private note({ id, key, task, endsAt }: StartedTimer, told: Told): void {
    const current = new Set(this.timers().map((timer) => timer.id));
    const kept = [...this.told()].filter(([each]) => current.has(each));
    this.told.set(new Map(kept).set(id, { told, at: this.clock.now() }));
    this.runs.noteOnTimer(key, task.id, (timer) => withEndTold(timer, endsAt, told)).catch(noteError);
  }

  private giveCue(): void {
    const before = this.walks;
    this.walks = new Map(this.children().map(({ id }) => [id, walkPhaseOf(this.agendas.of(id))]));
    const due = this.children().filter(
      ({ id, readAloud }) => readAloud && isCueDue(before.get(id), this.walks.get(id)),
    );
    if (due[0])
      this.speech.interject(due[0], () => (this.audience() ? phrasesOfCue(due, this.children()) : []));
  }
}
