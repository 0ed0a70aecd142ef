import { ChangeDetectionStrategy, Component, computed, effect, inject, input, output } from '@angular/core';
import { Clock } from '../../../helpers/clock';
import { sleepOnChange } from '../../../helpers/taps/tap-guard';
import { type QueuedTask, type TimerChange, timerLength } from '../../../models/runs/run';
import {
  describeTimeLeft,
  isStalled,
  pauseTimer,
  startTimer,
  timeLeft,
  timerPhase,
} from '../../../models/runs/timer';
import { msg, t } from '../../../models/words';
import { Icon } from '../../icon';

const CONTROLS = {
  ready: { label: msg('Start timer'), icon: 'play' },
  running: { label: msg('Pause timer'), icon: 'pause' },
  paused: { label: msg('Resume timer'), icon: 'play' },
  up: { label: msg('Start timer again'), icon: 'again' },
} as const;

/** A ring around the plate that shrinks as time passes. The whole plate is its button. */
@Component({
  selector: 'app-ring-timer',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './ring-timer.html',
  styleUrl: './ring-timer.css',
})
export class RingTimer {
  readonly task = input.required<QueuedTask>();
  readonly changed = output<TimerChange>();
  /** It reached zero while on screen. */
  readonly rang = output();
  /** The clock was set back, so it would stand still. */
  readonly stuck = output();
  private readonly clock = inject(Clock);

  private readonly reading = computed(
    () => [this.task().timer, timerLength(this.task()), this.clock.now()] as const,
  );
  private readonly left = computed(() => timeLeft(...this.reading()));
  protected readonly t = t;
  protected readonly phase = computed(() => timerPhase(...this.reading()));
  protected readonly spent = computed(() => 1 - this.left() / timerLength(this.task()));
  protected readonly digits = computed(() => describeTimeLeft(this.left()));
  protected readonly control = computed(() => CONTROLS[this.phase()]);

  constructor() {
    sleepOnChange(this.phase);
    let running: string | undefined;
    effect(() => {
      const { id } = this.task();
      const phase = this.phase();
      if (running === id && phase === 'up') this.rang.emit();
      running = phase === 'running' ? id : undefined;
    });
    const standsStill = computed(() => isStalled(...this.reading()));
    effect(() => {
      if (standsStill()) this.stuck.emit();
    });
  }

  protected toggle(): void {
    this.changed.emit(this.phase() === 'running' ? pauseTimer : startTimer);
  }
}
