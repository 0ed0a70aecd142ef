import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { Clock } from '../../../helpers/clock';
import { isTimeUp } from '../../../models/runs/run';
import type { QueuedTask } from '../../../models/runs/run-record';
import { TIMES_UP } from '../../../models/runs/timer';
import { t } from '../../../models/words';
import { ART } from '../../art';
import { Dots } from '../dots';
import { FittedText } from '../fitted-text';

@Component({
  selector: 'app-task-words',
  imports: [Dots, FittedText],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { 'aria-live': 'polite' },
  styleUrl: './task-words.css',
  template: `
    <!-- First, since with enlarged text the last lines lie under the big button. -->
    @if (timeIsUp()) {
      <p class="times-up raised"><img [src]="art.timesUp" alt="" />{{ t(timesUp) }}</p>
    }
    <h1 [appFittedText]="task().title">{{ task().title }}</h1>
    @if (task().steps[task().step]; as step) {
      <div class="step raised">
        <p [appFittedText]="step.text">{{ step.text }}</p>
        <app-dots counts="steps" [done]="task().step" [total]="task().steps.length" />
      </div>
    }
    <ng-content />
  `,
})
export class TaskWords {
  readonly task = input.required<QueuedTask>();
  private readonly clock = inject(Clock);
  protected readonly t = t;
  protected readonly timeIsUp = computed(() => isTimeUp(this.task(), this.clock.now()));
  protected readonly art = ART;
  protected readonly timesUp = TIMES_UP;
}
