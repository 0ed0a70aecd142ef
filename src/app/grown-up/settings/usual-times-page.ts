import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { Children } from '../../../helpers/children';
import { SaveAttempt } from '../../../helpers/save-attempt';
import { UsualWindows } from '../../../helpers/usual-windows';
import { ROUTINE_KINDS, ROUTINE_NAMES, type RoutineKind } from '../../../models/routine';
import { describeTimes, type Times, timesProblem } from '../../../models/schedule';
import { injectConfirmation } from '../confirmation';
import { SETTINGS_URL } from '../links';
import { PageHeader } from '../page-header';
import { TimesFields } from '../times-fields';

/** Has no Save button: each valid change is stored as it is made. */
@Component({
  selector: 'app-usual-times-page',
  imports: [IonButton, IonContent, PageHeader, TimesFields],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page-header heading="Default times" [backTo]="view.settings" [problem]="saving.problem()" />
    <ion-content>
      <p class="note">New routines get these times. The ones in use keep their own unless you ask.</p>
      @for (kind of view.kinds; track kind) {
        <section [attr.aria-label]="view.names[kind]">
          <h2 class="section">{{ view.names[kind] }}</h2>
          <app-times-fields [kind]="kind" [times]="typed()[kind]" (changed)="change(kind, $event)" />
          @if (!view.timesProblem(typed()[kind]) && windows.differing(kind).length > 0) {
            <ion-button expand="block" fill="outline" (click)="apply(kind)"
              >Use for existing routines</ion-button
            >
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
export class UsualTimesPage {
  private readonly children = inject(Children);
  private readonly confirm = injectConfirmation();
  protected readonly windows = inject(UsualWindows);

  protected readonly typed = signal(this.windows.all());
  protected readonly saving = new SaveAttempt();
  protected readonly view = {
    kinds: ROUTINE_KINDS,
    names: ROUTINE_NAMES,
    settings: SETTINGS_URL,
    timesProblem,
  };

  protected change(kind: RoutineKind, times: Times): void {
    this.typed.update((all) => ({ ...all, [kind]: times }));
    if (!timesProblem(times)) void this.saving.run(this.windows.save(kind, times));
  }

  protected async apply(kind: RoutineKind): Promise<void> {
    const names = this.windows.differing(kind).map(({ childId }) => this.children.find(childId)?.name);
    const question = {
      header: `Change ${ROUTINE_NAMES[kind]}?`,
      message: `It becomes ${describeTimes(this.windows.all()[kind])} for ${names.join(', ')}. Days and second times stay as they are.`,
      no: 'Cancel',
      yes: 'Change',
    };
    if (await this.confirm(question)) await this.saving.run(this.windows.apply(kind));
  }
}
