import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { Children } from '../../../helpers/children/children';
import { OwnRoutines } from '../../../helpers/routines/own-routines';
import { Routines } from '../../../helpers/routines/routines';
import { describeWhose, type NameAndLook, rivalsOf } from '../../../models/routines/own-routines';
import { t } from '../../../models/words';
import { Edit, EDIT } from '../editing/edit';
import type { FormOf } from '../editing/form-rules';
import { ROUTINES_URL, routineUrl } from '../links';
import { PageHeader } from '../page-header';
import { injectRoutineInUrl } from '../routine-in-url';
import { NameAndPicture, nameAndPictureControls } from './name-and-picture';

@Component({
  selector: 'app-routine-name-page',
  imports: [IonButton, IonContent, NameAndPicture, PageHeader],
  providers: [EDIT],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page-header
      [heading]="t('Name and picture')"
      [about]="about()"
      [backTo]="editorUrl"
      [problem]="edit.saving.problem()"
    >
      <ion-button color="primary" (click)="save()">{{ t('Save') }}</ion-button>
    </app-page-header>
    <ion-content><app-name-and-picture [controls]="edit.form.controls" /></ion-content>
  `,
})
export class RoutineNamePage {
  private readonly forms = inject(NonNullableFormBuilder);
  private readonly own = inject(OwnRoutines);
  private readonly routines = inject(Routines);
  private readonly routine = this.routines.get(injectRoutineInUrl());

  protected readonly t = t;
  protected readonly editorUrl = routineUrl(this.routine);
  private readonly child = inject(Children).find(this.routine.childId);
  protected readonly about = computed(() => describeWhose(this.child?.name, this.routine));

  readonly edit: Edit<NameAndLook, FormOf<NameAndLook>> = new Edit<NameAndLook, FormOf<NameAndLook>>(
    () => this.routine,
    (typed) =>
      this.forms.group(
        nameAndPictureControls(this.forms, typed, () =>
          rivalsOf(this.routine, this.routines.of(this.routine.childId)),
        ),
      ),
  );

  constructor() {
    this.edit.leaveOnceStale(
      computed(() => this.routines.get(this.routine).deleted),
      ROUTINES_URL,
    );
  }

  protected save(): void {
    void this.edit.submit(() => this.own.rename(this.routine, this.edit.form.getRawValue()), this.editorUrl);
  }
}
