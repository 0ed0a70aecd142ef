import {
  ChangeDetectionStrategy,
  Component,
  computed,
  input,
  type InputSignal,
  output,
  type OutputEmitterRef,
} from '@angular/core';
import { isOnLastStep, type QueuedTask } from '../../../models/runs/run';
import { Icon } from '../../icon';

/** Next or Done, and Skip. What is projected lies over the big button. */
@Component({
  selector: 'app-task-buttons',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  styleUrl: './task-buttons.css',
  template: `
    <div class="forward">
      <button
        type="button"
        class="big"
        [class]="way()"
        (click)="way() === 'next' ? next.emit() : done.emit()"
      >
        <app-icon [name]="way()" />{{ way() === 'next' ? 'Next' : 'Done' }}
        @if (way() === 'lock') {
          <small>with a grown-up</small>
        }
      </button>
      <ng-content />
    </div>
    @if (canSkip()) {
      <button type="button" class="skip" (click)="skip.emit()"><app-icon name="skip" />Skip for now</button>
    }
  `,
})
export class TaskButtons {
  readonly task = input.required<QueuedTask>();
  readonly canSkip: InputSignal<boolean> = input.required();
  readonly next: OutputEmitterRef<void> = output();
  readonly done: OutputEmitterRef<void> = output();
  readonly skip: OutputEmitterRef<void> = output();

  protected readonly way = computed(() => {
    if (!isOnLastStep(this.task())) return 'next';
    return this.task().withGrownUp ? 'lock' : 'done';
  });
}
