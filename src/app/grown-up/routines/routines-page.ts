import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { NavController } from '@ionic/angular/nav-controller';
import { Children } from '../../../helpers/children/children';
import { Routines } from '../../../helpers/routines/routines';
import { inDayOrder, roomForRoutineProblem } from '../../../models/routines/own-routines';
import { t } from '../../../models/words';
import { Icon } from '../../icon';
import { GROWN_UP_HOME } from '../../links';
import { addFromFileUrl, newRoutineUrl, routineUrl } from '../links';
import { Opens } from '../opens';
import { PageHeader } from '../page-header';
import { RoutineRow } from './routine-row';

@Component({
  selector: 'app-routines-page',
  imports: [IonButton, IonContent, Icon, Opens, PageHeader, RoutineRow],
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
            @for (routine of inDayOrder(routines.of(child.id)); track routine.routineId) {
              <button type="button" appRoutineRow [routine]="routine" [appOpens]="routineUrl(routine)">
                <app-icon name="onward" />
              </button>
            }
          </div>
          <p class="problem" role="alert">
            {{ refused() === child.id ? roomForRoutineProblem(routines.of(child.id)) : '' }}
          </p>
          <ion-button expand="block" fill="clear" (click)="addRoutine(child.id)"
            ><app-icon name="plus" />{{ t('Add routine') }}</ion-button
          >
          @if (refused() === child.id) {
            <!-- A file's tasks can still go into one of the twelve. -->
            <ion-button expand="block" fill="clear" [appOpens]="addFromFileUrl(child.id)">{{
              t('Add from file')
            }}</ion-button>
          }
        </section>
      }
    </ion-content>
  `,
})
export class RoutinesPage {
  private readonly navigation = inject(NavController);
  protected readonly t = t;
  protected readonly children = inject(Children).all;
  protected readonly routines = inject(Routines);
  /** The child for whom there was no room. */
  protected readonly refused = signal<string | null>(null);
  protected readonly homeUrl = GROWN_UP_HOME;

  protected readonly routineUrl = routineUrl;
  protected readonly addFromFileUrl = addFromFileUrl;
  protected readonly inDayOrder = inDayOrder;
  protected readonly roomForRoutineProblem = roomForRoutineProblem;

  protected addRoutine(childId: string): void {
    const isFull = roomForRoutineProblem(this.routines.of(childId)) !== null;
    this.refused.set(isFull ? childId : null);
    if (!isFull) void this.navigation.navigateForward(newRoutineUrl(childId));
  }
}
