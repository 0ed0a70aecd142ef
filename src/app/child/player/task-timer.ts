import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { Clock } from '../../../helpers/clock';
import { type TimerChange, timerLength } from '../../../models/runs/run';
import type { QueuedTask } from '../../../models/runs/run-record';
import {
  describeTimeLeft,
  pauseTimer,
  startTimer,
  timeLeft,
  timerPhase,
  type TimerPhase,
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
  selector: 'app-task-timer',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[class.cornered]': 'cornered()' },
  templateUrl: './task-timer.html',
  styleUrl: './task-timer.css',
})
export class TaskTimer {
  readonly task = input.required<QueuedTask>();
  /** The picture has another job, so only the ring and the corner work the timer. */
  readonly cornered = input(false);
  readonly changed = output<TimerChange>();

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

  /** What it showed when the finger landed. A press meant to pause it must not start it again as it ends. */
  protected aimedAt: TimerPhase | null = null;

  protected toggle({ detail }: MouseEvent): void {
    const phase = (detail > 0 ? this.aimedAt : null) ?? this.phase();
    this.aimedAt = null;
    this.changed.emit(phase === 'running' ? pauseTimer : startTimer);
  }
}
