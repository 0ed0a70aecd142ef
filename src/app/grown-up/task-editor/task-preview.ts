import { ChangeDetectionStrategy, Component, computed, input, type InputSignal } from '@angular/core';
import type { Buddy } from '../../../models/children/child';
import type { Tint } from '../../../models/routines/routine';
import { lookOf, type TaskDetails } from '../../../models/routines/task';
import { BuddyFigure } from '../../buddy-figure';
import { PictureView } from '../../picture';

/** The task, or one of its steps, as the player will show it. */
@Component({
  selector: 'app-task-preview',
  imports: [BuddyFigure, PictureView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'img', 'aria-label': 'What your child will see', '[attr.data-kind]': 'kind()' },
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
  readonly step: InputSignal<number> = input(-1);
  readonly kind: InputSignal<Tint> = input.required();
  readonly buddy: InputSignal<Buddy | undefined> = input.required();
  protected readonly look = computed(() => lookOf(this.task(), this.step()));
}
