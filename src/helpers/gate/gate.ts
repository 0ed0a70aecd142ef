import { computed, inject, Injectable, linkedSignal, signal, type Signal } from '@angular/core';
import {
  afterForgetting,
  afterMiss,
  type Challenge,
  challengeOf,
  CLEAN_RECORD,
  type GateRecord,
  judge,
  newQuestion,
  pauseSecondsLeft,
  pinOf,
  pinProblem,
  settle,
  waitMinutesLeft,
} from '../../models/gate/gate';
import { refuseAny } from '../../models/refusal';
import { Clock } from '../clock';
import { noteError } from '../errors';
import { type Setting, Settings } from '../settings/settings';

/** Format 1 stored only the misses and the pause. */
const RECORD: Setting<Partial<GateRecord>> = { name: 'gate', fallback: CLEAN_RECORD };
const PIN: Setting<string | null> = { name: 'pin', fallback: null };
const PIN_OFFERED: Setting<boolean> = { name: 'pinOffered', fallback: false };

/** The question that tells a grown-up from a child, with its misses and its PIN. It unlocks nothing itself. */
@Injectable({ providedIn: 'root' })
export class Gate {
  private readonly clock = inject(Clock);
  private readonly settings = inject(Settings);
  private readonly asked = signal(newQuestion(Math.random));
  private readonly stored = computed(() => this.settings.get(RECORD));
  /** Runs ahead of the stored record, so that a full disk neither disarms the gate nor locks it. */
  private readonly record = linkedSignal((): GateRecord => {
    const record = { ...CLEAN_RECORD, ...this.stored() };
    return { ...record, mustType: record.mustType || record.misses > 0 };
  });
  private readonly pin = computed(() => this.settings.get(PIN));

  readonly question = this.asked.asReadonly();
  readonly challenge: Signal<Challenge> = computed(() =>
    challengeOf(this.record(), this.pin(), this.clock.now()),
  );
  readonly pauseSeconds: Signal<number> = computed(() => pauseSecondsLeft(this.record(), this.clock.now()));
  /** Until a forgotten PIN gives way to a sum. 0 if nobody is waiting. */
  readonly waitMinutes: Signal<number> = computed(() => waitMinutesLeft(this.record(), this.clock.now()));
  readonly hasPin: Signal<boolean> = computed(() => this.pin() !== null);
  readonly offersPin: Signal<boolean> = computed(() => !this.hasPin() && !this.settings.get(PIN_OFFERED));

  constructor() {
    this.clock.ticks.subscribe(() => this.keep(settle(this.record(), this.clock.now())));
  }

  nextQuestion(): void {
    this.asked.update((previous) => newQuestion(Math.random, previous));
  }

  /** True if it was right. */
  answer(typed: string): boolean {
    if (this.pauseSeconds() > 0) return false;
    const verdict = judge(typed, this.challenge(), this.asked(), this.pin());
    const record = this.record();
    if (verdict === 'wrong') this.keep(afterMiss(record, this.clock.now()));
    else if (record.mustType || record.sumFrom !== null) this.keep(CLEAN_RECORD);
    if (verdict === 'recovered') this.forgetPin().catch(noteError);
    this.nextQuestion();
    return verdict !== 'wrong';
  }

  startWaiting(): void {
    this.keep(afterForgetting(this.record(), this.clock.now()));
  }

  async setPin(typed: string): Promise<void> {
    refuseAny(pinProblem(typed));
    await this.settings.save(PIN, pinOf(typed));
    await this.declinePin();
  }

  removePin(): Promise<void> {
    return this.settings.save(PIN, null);
  }

  declinePin(): Promise<void> {
    return this.settings.save(PIN_OFFERED, true);
  }

  /** Grown-up Home then offers a new one. */
  private async forgetPin(): Promise<void> {
    await this.removePin();
    await this.settings.save(PIN_OFFERED, false);
  }

  private keep(record: GateRecord): void {
    if (record === this.record()) return;
    this.record.set(record);
    this.settings.save(RECORD, record).catch(noteError);
  }
}
