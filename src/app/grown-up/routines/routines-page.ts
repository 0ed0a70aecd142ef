import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { IonContent } from '@ionic/angular/ion-content';
import { Children } from '../../../helpers/children/children';
import { Routines } from '../../../helpers/routines/routines';
import { describeRoutine } from '../../../models/routines/routine-edits';
import { t } from '../../../models/words';
import { ART } from '../../art';
import { Icon } from '../../icon';
import { GROWN_UP_HOME } from '../../links';
import { routineUrl } from '../links';
import { Opens } from '../opens';
import { PageHeader } from '../page-header';

@Component({
  selector: 'app-routines-page',
  imports: [IonContent, Icon, Opens, PageHeader],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page-header [heading]="t('Routines')" [backTo]="homeUrl" />
    <ion-content>
      @for (child of children(); track child.id) {
        <section [attr.aria-label]="child.name">
          <h2 class="section">
            <bdi>{{ child.name }}</bdi>
          </h2>
          <div class="rows">
            @for (routine of routines.of(child.id); track routine.routineId) {
              <button type="button" [appOpens]="routineUrl(routine)">
                <img class="thumb" [src]="art.picture(routine.picture)" alt="" />
                <span>
                  {{ routine.name }}
                  <small>
                    @for (fact of describeRoutine(routine); track fact) {
                      <span>{{ $last ? fact : fact + ' ·' }}</span>
                    }
                  </small>
                </span>
                <app-icon name="onward" />
              </button>
            }
          </div>
        </section>
      }
    </ion-content>
  `,
  styles: `
    /* Lines break between facts, never inside a time range. */
    .rows small {
      display: flex;
      flex-wrap: wrap;
      column-gap: 0.3em;
    }
  `,
})
export class RoutinesPage {
  protected readonly t = t;
  protected readonly children = inject(Children).all;
  protected readonly routines = inject(Routines);
  protected readonly art = ART;
  protected readonly homeUrl = GROWN_UP_HOME;
  protected readonly describeRoutine = describeRoutine;
  protected readonly routineUrl = routineUrl;
}
