import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { buddyOf } from '../../../models/children/buddy';
import type { Child } from '../../../models/children/child';
import type { Tint } from '../../../models/routines/routine';
import { lookOf, type TaskDetails } from '../../../models/routines/task';
import { t } from '../../../models/words';
import { BuddyFigure } from '../../buddy-figure';
import { PictureView } from '../../picture';

/** The task, or one of its steps, as the player will show it. */
@Component({
  selector: 'app-task-preview',
  imports: [BuddyFigure, PictureView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: {
    role: 'img',
    '[attr.aria-label]': 'label()',
    '[attr.data-tint]': 'tint()',
    '[class.older]': 'child()?.isOlder',
  },
  styleUrl: './task-preview.css',
  template: `
    <div class="plate">
      <app-picture [look]="look()" />
      @if (buddy(); as buddy) {
        <app-buddy [buddy]="buddy" pose="wait" />
      }
    </div>
    <span class="title" dir="auto">{{ task().title }}</span>
    <span dir="auto">{{ task().steps[step()]?.text }}</span>
  `,
})
export class TaskPreview {
  readonly task = input.required<Pick<TaskDetails, 'title' | 'picture' | 'photo' | 'steps'>>();
  /** Left out for the task itself. */
  readonly step = input(-1);
  readonly tint = input.required<Tint>();
  readonly child = input.required<Child | undefined>();
  protected readonly buddy = computed(() => {
    const child = this.child();
    return child && buddyOf(child);
  });
  protected readonly label = computed(() => t('What your child will see'));
  protected readonly look = computed(() => lookOf(this.task(), this.step()));
}
