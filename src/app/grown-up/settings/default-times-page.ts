import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { Children } from '../../../helpers/children/children';
import { DefaultTimes } from '../../../helpers/routines/default-times';
import { SaveAttempt } from '../../../helpers/saves/save-attempt';
import { ROUTINE_NAMES, STANDARD_IDS, type Tint } from '../../../models/routines/routine';
import { describeTimes, type Times, timesProblem } from '../../../models/routines/schedule';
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
    <app-page-header heading="Default times" [backTo]="settingsUrl" [problem]="saving.problem()" />
    <ion-content>
      <p class="note">New routines get these times. The ones in use keep their own unless you ask.</p>
      @for (kind of kinds; track kind) {
        <section [attr.aria-label]="names[kind]">
          <h2 class="section">{{ names[kind] }}</h2>
          <app-times-fields [kind]="kind" [times]="typed()[kind]" (changed)="change(kind, $event)" />
          @if (!timesProblem(typed()[kind]) && windows.differing(kind).length > 0) {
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
export class DefaultTimesPage {
  private readonly children = inject(Children);
  private readonly confirm = injectConfirmation();
  protected readonly windows = inject(DefaultTimes);

  protected readonly typed = signal(this.windows.all());
  protected readonly saving = new SaveAttempt();
  protected readonly kinds = STANDARD_IDS;
  protected readonly names = ROUTINE_NAMES;
  protected readonly settingsUrl = SETTINGS_URL;
  protected readonly timesProblem = timesProblem;

  protected change(kind: Tint, times: Times): void {
    this.typed.update((all) => ({ ...all, [kind]: times }));
    if (!timesProblem(times)) void this.saving.run(this.windows.save(kind, times));
  }

  protected async apply(kind: Tint): Promise<void> {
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
