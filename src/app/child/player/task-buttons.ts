import { ChangeDetectionStrategy, Component, computed, input, output } from '@angular/core';
import { forwardAction } from '../../../models/runs/run';
import type { QueuedTask } from '../../../models/runs/run-record';
import { msg, t } from '../../../models/words';
import { Icon } from '../../icon';

const FORWARD_BUTTONS = {
  next: { icon: 'next', label: msg('Next') },
  done: { icon: 'done', label: msg('Done') },
  askGrownUp: { icon: 'lock', label: msg('Done') },
} as const;

/** Next or Done, and Skip. What is projected lies over the big button. */
@Component({
  selector: 'app-task-buttons',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  styleUrl: './task-buttons.css',
  template: `
    <div class="forward">
      <button type="button" class="big" [class]="look().icon" (click)="this[action()].emit()">
        <app-icon [name]="look().icon" />{{ t(look().label) }}
        @if (action() === 'askGrownUp') {
          <small>{{ isOlder() ? t('with an adult') : t('with a grown-up') }}</small>
        }
      </button>
      <ng-content />
    </div>
    @if (canSkip()) {
      <button type="button" class="skip" (click)="skip.emit()">
        <app-icon name="skip" />{{ t('Skip for now') }}
      </button>
    } @else {
      <span class="skip">{{ t('Skip for now') }}</span>
    }
  `,
})
export class TaskButtons {
  readonly task = input.required<QueuedTask>();
  readonly canSkip = input.required<boolean>();
  readonly isOlder = input.required<boolean>();
  readonly next = output();
  readonly done = output();
  readonly askGrownUp = output();
  readonly skip = output();

  protected readonly t = t;
  protected readonly action = computed(() => forwardAction(this.task()));
  protected readonly look = computed(() => FORWARD_BUTTONS[this.action()]);
}
