import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { Reminders } from '../../../helpers/reminders/reminders';
import { RoutineEdits } from '../../../helpers/routines/routine-edits';
import { TapGuardedSave } from '../../../helpers/saves/tap-guarded-save';
import { t } from '../../../models/words';
import { mendingOf } from './reminder-mending';

/** For Grown-up Home. After a restore, or once permission is withdrawn, nobody would think to look at the switch. */
@Component({
  selector: 'app-reminders-notice',
  imports: [IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (reminders.problem(); as problem) {
      @let mending = mendingOf(problem);
      <aside class="card" [attr.aria-label]="t('Reminders')">
        <p role="status">
          <strong>{{ t('Reminders cannot come.') }}</strong> {{ mending.how }}
        </p>
        <div class="actions">
          <ion-button fill="clear" (click)="switchOff()">{{ t('Switch reminders off') }}</ion-button>
          @if (mending.action) {
            <ion-button fill="clear" (click)="reminders.ask()">{{ mending.action }}</ion-button>
          }
        </div>
      </aside>
      <p class="problem" role="alert">{{ saving.problem() }}</p>
    }
  `,
})
export class RemindersNotice {
  private readonly edits = inject(RoutineEdits);
  protected readonly t = t;
  protected readonly mendingOf = mendingOf;
  protected readonly reminders = inject(Reminders);
  protected readonly saving = new TapGuardedSave();

  protected switchOff(): void {
    void this.saving.run(this.edits.switchRemindersOff());
  }
}
