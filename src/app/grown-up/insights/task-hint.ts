import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { Routines } from '../../../helpers/routines/routines';
import { nameInHistory, suggestionFor } from '../../../models/insights/insight-words';
import type { TaskFigure } from '../../../models/insights/insights';
import { dot, t } from '../../../models/words';
import { PictureView } from '../../picture';
import { taskFromInsightsUrl } from '../links';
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
          <small
            ><bdi>{{ nameInHistory(routine()) }}</bdi> {{ dot() }} <ng-content
          /></small>
        </p>
      </div>
      @if (task(); as task) {
        <p class="idea">{{ suggestionFor(task, why()) }}</p>
        <div class="actions">
          <ion-button fill="clear" [appOpens]="taskFromInsightsUrl(routine(), task.id)">{{
            t('Edit task')
          }}</ion-button>
        </div>
      }
    </section>
  `,
  styleUrl: './task-card.css',
})
export class TaskHint {
  readonly heading = input.required<string>();
  readonly why = input.required<'skipped' | 'slow'>();
  readonly childId = input.required<string>();
  readonly figure = input.required<TaskFigure>();
  private readonly routines = inject(Routines);

  protected readonly t = t;
  protected readonly dot = dot;
  protected readonly routine = computed(() =>
    this.routines.get({ childId: this.childId(), routineId: this.figure().routineId }),
  );
  protected readonly task = computed(() => this.routine().tasks.find(({ id }) => id === this.figure().id));
  protected readonly nameInHistory = nameInHistory;
  protected readonly suggestionFor = suggestionFor;
  protected readonly taskFromInsightsUrl = taskFromInsightsUrl;
}
