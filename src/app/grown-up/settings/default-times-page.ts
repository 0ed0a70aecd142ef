import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { isEqual } from 'es-toolkit/predicate';
import { Children } from '../../../helpers/children/children';
import { DefaultTimes } from '../../../helpers/routines/default-times';
import { SaveAttempt } from '../../../helpers/saves/save-attempt';
import type { Times } from '../../../models/routines/schedule';
import { describeTimes, timesProblem } from '../../../models/routines/schedule-form';
import { STANDARD_IDS, standardDetails, type StandardId } from '../../../models/routines/standard-routines';
import { listOf, t } from '../../../models/words';
import { injectConfirmation } from '../confirmation';
import { SETTINGS_URL } from '../links';
import { PageHeader } from '../page-header';
import { TimesFields } from '../times-fields';

/** Has no Save button: each valid change is stored as it is made. */
@Component({
  selector: 'app-default-times-page',
  imports: [IonButton, IonContent, PageHeader, TimesFields],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page-header [heading]="t('Default times')" [backTo]="settingsUrl" [problem]="saving.problem()" />
    <ion-content>
      <p class="note">
        {{ t('New routines get these times. The ones in use keep their own unless you ask.') }}
      </p>
      @for (id of ids; track id) {
        @let routine = standardDetails(id);
        <section [attr.aria-label]="routine.name">
          <h2 class="section">{{ routine.name }}</h2>
          <app-times-fields
            [startsDay]="routine.startsDay"
            [times]="typed()[id]"
            (changed)="change(id, $event)"
          />
          @if (!timesProblem(typed()[id]) && defaults.differing(id).length > 0) {
            <ion-button expand="block" fill="outline" (click)="apply(id)">{{
              t('Use for existing routines')
            }}</ion-button>
          }
        </section>
      }
    </ion-content>
  `,
  styles: `
    .note {
      margin-top: 16px;
    }

    ion-button {
      margin-inline: 16px;
    }
  `,
})
export class DefaultTimesPage {
  private readonly children = inject(Children);
  private readonly confirm = injectConfirmation();
  protected readonly t = t;
  protected readonly defaults = inject(DefaultTimes);

  protected readonly typed = signal(this.defaults.all());
  protected readonly saving = new SaveAttempt();
  protected readonly ids = STANDARD_IDS;
  protected readonly standardDetails = standardDetails;
  protected readonly settingsUrl = SETTINGS_URL;
  protected readonly timesProblem = timesProblem;

  protected change(id: StandardId, times: Times): void {
    this.typed.update((all) => ({ ...all, [id]: times }));
    if (timesProblem(times)) return;
    // Times that failed to save earlier go along, since this save takes their message away.
    const typed = this.typed();
    const unsaved = STANDARD_IDS.filter(
      (each) =>
        each === id || (!timesProblem(typed[each]) && !isEqual(typed[each], this.defaults.all()[each])),
    );
    void this.saving.run(Promise.all(unsaved.map((each) => this.defaults.save(each, typed[each]))));
  }

  protected async apply(id: StandardId): Promise<void> {
    const names = this.defaults
      .differing(id)
      .flatMap(({ childId }) => this.children.find(childId)?.name ?? []);
    const question = {
      header: t('Change {name}?', { name: standardDetails(id).name }),
      message: t('It becomes {times} for {names}. Days and second times stay as they are.', {
        times: describeTimes(this.defaults.all()[id]),
        names: listOf(names),
      }),
      no: t('Cancel'),
      yes: t('Change'),
    };
    if (await this.confirm(question)) await this.saving.run(this.defaults.apply(id));
  }
}
