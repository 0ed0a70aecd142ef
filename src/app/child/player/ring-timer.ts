import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  input,
  type InputSignal,
  output,
  type OutputEmitterRef,
  untracked,
} from '@angular/core';
import { Clock } from '../../../helpers/clock';
import { Runs } from '../../../helpers/runs';
import { Sound } from '../../../helpers/device/sound';
import { type Run, type TimerChange, timerLength } from '../../../models/run';
import {
  describeTimeLeft,
  isStalled,
  pauseTimer,
  startTimer,
  timeLeft,
  type TimerPhase,
  timerPhase,
} from '../../../models/timer';
import { Icon } from '../../icon';

/** A ring around the plate that shrinks as time passes. The whole plate is its button. */
@Component({
  selector: 'app-ring-timer',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './ring-timer.html',
  styleUrl: './ring-timer.css',
})
export class RingTimer {
  readonly run: InputSignal<Run> = input.required();
  readonly ready: InputSignal<boolean> = input.required();
  readonly changed: OutputEmitterRef<TimerChange> = output();
  private readonly clock = inject(Clock);

  private readonly length = computed(() => timerLength(this.run()));
  private readonly left = computed(() => timeLeft(this.run().timer, this.length(), this.clock.now()));
  private readonly stalled = computed(() => isStalled(this.run().timer, this.length(), this.clock.now()));
  protected readonly phase = computed(() => timerPhase(this.run().timer, this.length(), this.clock.now()));
  protected readonly spent = computed(() => 1 - this.left() / this.length());
  protected readonly digits = computed(() => describeTimeLeft(this.left()));
  protected readonly labels = { ready: 'Start timer', running: 'Pause timer', paused: 'Resume timer' };

  constructor() {
    const sound = inject(Sound);
    let previous: TimerPhase | undefined;
    effect(() => {
      const phase = this.phase();
      if (previous === 'running' && phase === 'up') untracked(() => sound.play('chime', this.run().kind));
      previous = phase;
    });
    // No tap asked for this, so it is tried once and a failure is not the child's concern.
    const runs = inject(Runs);
    effect(() => {
      if (this.stalled()) untracked(() => void runs.restartStalledTimer(this.run()).catch(console.warn));
    });
  }

  protected toggle(): void {
    this.changed.emit(this.phase() === 'running' ? pauseTimer : startTimer);
  }
}
