import { computed, inject, Injectable, type Signal, signal } from '@angular/core';
import {
  afterMiss,
  CLEAN_RECORD,
  type GateRecord,
  IDLE_LIMIT,
  newQuestion,
  pauseSecondsLeft,
  type Question,
  settlePause,
} from '../models/gate';
import { AppState } from './device/app-state';
import { Clock } from './clock';
import { Settings } from './settings';

/** `asking` is the gate. Only the lock, "Set up" or an interrupted visit lead there, never a URL. */
export type AccessState = 'closed' | 'asking' | 'open';

@Injectable({ providedIn: 'root' })
export class GrownUpAccess {
  private readonly clock = inject(Clock);
  private readonly settings = inject(Settings);
  private readonly current = signal<AccessState>('closed');
  private readonly asked = signal(newQuestion(Math.random));
  /** Stands in for the stored record, so that a full disk neither disarms the gate nor locks it. */
  private readonly latestRecord = signal<GateRecord | null>(null);
  private readonly record = computed(() => this.latestRecord() ?? this.settings.values().gate);
  private lastActivity = 0;

  readonly state: Signal<AccessState> = this.current.asReadonly();
  readonly question: Signal<Question> = this.asked.asReadonly();
  readonly pauseSeconds: Signal<number> = computed(() => pauseSecondsLeft(this.record(), this.clock.now()));

  constructor() {
    inject(AppState).left.subscribe(() => {
      if (this.current() === 'open') this.ask();
    });
    this.clock.ticks.subscribe(() => this.checkTime());
  }

  ask(): void {
    this.asked.update((previous) => newQuestion(Math.random, previous));
    this.current.set('asking');
    this.noteActivity();
  }

  /** True if that opened the gate. */
  answer(choice: number): boolean {
    if (this.current() !== 'asking' || this.pauseSeconds() > 0) return false;
    const isRight = choice === this.asked().answer;
    this.keep(isRight ? CLEAN_RECORD : afterMiss(this.record(), this.clock.now()));
    this.ask();
    if (isRight) this.current.set('open');
    return isRight;
  }

  /** Ends `state`, unless access has already moved on from it. */
  leave(state: AccessState): void {
    if (this.current() === state) this.current.set('closed');
  }

  noteActivity(): void {
    this.lastActivity = this.clock.now();
  }

  private checkTime(): void {
    const now = this.clock.now();
    this.keep(settlePause(this.record(), now));
    if (Math.abs(now - this.lastActivity) < IDLE_LIMIT) return;
    // A gate left unattended closes too, or a child could reach its buttons without the hold.
    if (this.current() === 'open') this.ask();
    else this.leave('asking');
  }

  private keep(record: GateRecord): void {
    if (record.misses === this.record().misses && record.pausedUntil === this.record().pausedUntil) return;
    this.latestRecord.set(record);
    this.settings.save('gate', record).catch(console.warn);
  }
}
