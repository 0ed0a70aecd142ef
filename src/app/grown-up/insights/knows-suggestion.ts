import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { Suggestion } from '../../../models/insights/mastery';
import { dot, t } from '../../../models/words';
import { PictureView } from '../../picture';

/** Suggests "Knows this" for one task. It never says how many times that was done. */
@Component({
  selector: 'app-knows-suggestion',
  imports: [IonButton, PictureView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let task = suggestion().task;
    <section class="card" [attr.aria-label]="t('Ready to do without the steps?')">
      <h3>{{ t('Ready to do without the steps?') }}</h3>
      <div class="task">
        <app-picture class="thumb" [look]="task" />
        <p>
          <bdi>{{ task.title }}</bdi>&ngsp;
          <small
            ><bdi>{{ suggestion().routine.name }}</bdi> {{ dot() }} {{ t('Done time after time') }}</small
          >
        </p>
      </div>
      <p class="idea">
        {{ t('“Knows this” makes it one quiet Done. A tap on the picture brings the steps back.') }}
      </p>
      <div class="actions">
        <ion-button fill="clear" (click)="putOff.emit()">{{ t('Not yet') }}</ion-button>
        <ion-button fill="clear" [strong]="true" (click)="accepted.emit()">{{ t('Knows this') }}</ion-button>
      </div>
    </section>
  `,
  styleUrl: './task-card.css',
})
export class KnowsSuggestion {
  readonly suggestion = input.required<Suggestion>();
  readonly accepted = output();
  readonly putOff = output();
  protected readonly t = t;
  protected readonly dot = dot;
}
