import { computed, inject, Injectable, linkedSignal, signal } from '@angular/core';
import {
  afterForgetting,
  afterMiss,
  afterRightAnswer,
  challengeOf,
  judge,
  newQuestion,
  pauseSecondsLeft,
  pinOf,
  pinProblem,
  settle,
  waitMinutesLeft,
} from '../../models/gate/gate';
import type { GateRecord } from '../../models/gate/gate-record';
import { refuseAny } from '../../models/refusal';
import { Clock } from '../clock';
import { noteError } from '../errors';
import { Settings } from '../settings/settings';

/** The question that tells a grown-up from a child, with its misses and its PIN. It unlocks nothing itself. */
@Injectable({ providedIn: 'root' })
export class Gate {
  private readonly clock = inject(Clock);
  private readonly settings = inject(Settings);
  private readonly asked = signal(newQuestion(Math.random));
  private readonly stored = computed(() => this.settings.get('gate'));
  /** Runs ahead of the stored record, so that a full disk neither disarms the gate nor locks it. */
  private readonly record = linkedSignal(this.stored);
  private readonly pin = computed(() => this.settings.get('pin'));

  readonly question = this.asked.asReadonly();
  readonly challenge = computed(() => challengeOf(this.record(), this.pin(), this.clock.now()));
  readonly pauseSeconds = computed(() => pauseSecondsLeft(this.record(), this.clock.now()));
  /** Until a forgotten PIN gives way to a sum. 0 if nobody is waiting. */
  readonly waitMinutes = computed(() => waitMinutesLeft(this.record(), this.clock.now()));
  readonly hasPin = computed(() => this.pin() !== null);
  readonly offersPin = computed(() => !this.hasPin() && !this.settings.get('pinOffered'));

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
    this.keep(verdict === 'wrong' ? afterMiss(record, this.clock.now()) : afterRightAnswer(record));
    if (verdict === 'recovered') this.forgetPin().catch(noteError);
    this.nextQuestion();
    return verdict !== 'wrong';
  }

  startWaiting(): void {
    this.keep(afterForgetting(this.record(), this.clock.now()));
  }

  async setPin(typed: string): Promise<void> {
    refuseAny(pinProblem(typed));
    await this.settings.save('pin', pinOf(typed));
    await this.declinePin();
  }

  removePin(): Promise<void> {
    return this.settings.save('pin', null);
  }

  declinePin(): Promise<void> {
    return this.settings.save('pinOffered', true);
  }

  /** Grown-up Home then offers a new one. */
  private async forgetPin(): Promise<void> {
    await this.removePin();
    await this.settings.save('pinOffered', false);
  }

  private keep(record: GateRecord): void {
    if (record === this.record()) return;
    this.record.set(record);
    this.settings.save('gate', record).catch(noteError);
  }
}
