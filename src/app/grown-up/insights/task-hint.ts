import { ChangeDetectionStrategy, Component, computed, inject, input, type InputSignal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { Routines } from '../../../helpers/routines/routines';
import { suggestionFor } from '../../../models/insights/insight-words';
import type { TaskFigure } from '../../../models/insights/insights';
import { ROUTINE_NAMES } from '../../../models/routines/routine';
import { PictureView } from '../../picture';
import { taskUrl } from '../links';
import { Opens } from '../opens';

/** A task that stands out in a week. While it still exists, it comes with an idea and the way to its editor. */
@Component({
  selector: 'app-task-hint',
  imports: [IonButton, Opens, PictureView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <section class="card" [attr.aria-label]="heading()">
      <h3>{{ heading() }}</h3>
      <div class="task">
        @if (task(); as task) {
          <app-picture class="thumb" [look]="task" />
        }
        <p>
          <bdi>{{ figure().title }}</bdi>&ngsp;
          <small>{{ names[figure().kind] }} · <ng-content /></small>
        </p>
      </div>
      @if (task(); as task) {
        <p class="idea">{{ suggestionFor(task, why()) }}</p>
        <div class="actions">
          <ion-button fill="clear" [appOpens]="taskUrl(routineKey(), task.id)">Edit task</ion-button>
        </div>
      }
    </section>
  `,
  styles: `
    .card {
      margin-block: 12px;
    }

    h3,
    small {
      display: block;
      margin: 0;
      color: var(--soft);
      font-size: 0.8125rem;
    }

    h3 {
      font-size: 0.875rem;
      font-weight: 600;
    }

    .task {
      display: flex;
      align-items: center;
      margin-top: 8px;
    }

    .card .idea {
      margin-top: 8px;
      font-size: 0.9375rem;
    }
  `,
})
export class TaskHint {
  readonly heading = input.required<string>();
  readonly why: InputSignal<'skipped' | 'slow'> = input.required();
  readonly childId: InputSignal<string> = input.required();
  readonly figure: InputSignal<TaskFigure> = input.required();
  private readonly routines = inject(Routines);

  protected readonly routineKey = computed(() => ({ childId: this.childId(), kind: this.figure().kind }));
  protected readonly task = computed(() =>
    this.routines.get(this.routineKey()).tasks.find(({ id }) => id === this.figure().id),
  );
  protected readonly view = { names: ROUTINE_NAMES, suggestionFor, taskUrl };
}
