import { ChangeDetectionStrategy, Component, input, type OnInit } from '@angular/core';
import { type NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { IonInput } from '@ionic/angular/ion-input';
import { IonItem } from '@ionic/angular/ion-item';
import { IonList } from '@ionic/angular/ion-list';
import type { Picture } from '../../../models/pictures/picture';
import { type NameAndLook, routineNameProblem } from '../../../models/routines/own-routines';
import type { Routine } from '../../../models/routines/routine';
import { pictureAfterRenaming } from '../../../models/routines/routine-picture';
import { t } from '../../../models/words';
import { type ControlsOf, obeys, problemOf } from '../editing/form-rules';
import { LookField } from '../look/look-field';

/** `others` are the child's other routines, whose names are taken. */
export function nameAndPictureControls(
  forms: NonNullableFormBuilder,
  { name, nameKey, picture, photo }: NameAndLook,
  others: () => readonly Routine[],
): ControlsOf<NameAndLook> {
  return {
    name: forms.control(
      name,
      obeys((typed: string) => routineNameProblem(typed, others())),
    ),
    nameKey: forms.control(nameKey),
    picture: forms.control(picture),
    photo: forms.control(photo),
  };
}

/** A routine's name and its picture or photo. Projected content goes between them. */
@Component({
  selector: 'app-name-and-picture',
  imports: [ReactiveFormsModule, IonInput, IonItem, IonList, LookField],
  // Its controls change without an event from here: a photo arrives, or Save finds a problem.
  changeDetection: ChangeDetectionStrategy.Eager,
  template: `
    <ion-list inset lines="full" class="apart">
      <ion-item>
        <ion-input
          [label]="t('Name')"
          labelPlacement="stacked"
          [placeholder]="t('Such as piano practice')"
          autocapitalize="sentences"
          autocomplete="off"
          [formControl]="controls().name"
          [errorText]="problemOf(controls().name)"
          (ionInput)="followName($event.detail.value ?? '')"
        />
      </ion-item>
    </ion-list>
    <ng-content />
    <h2 class="section">{{ t('Picture') }}</h2>
    <app-look-field
      [look]="{ picture: controls().picture.value, photo: controls().photo.value }"
      [photo]="controls().photo"
      (pictureChosen)="choose($event)"
    />
  `,
})
export class NameAndPicture implements OnInit {
  readonly controls = input.required<ControlsOf<NameAndLook>>();
  protected readonly t = t;
  protected readonly problemOf = problemOf;
  private typedBefore = '';
  private hasChosen = false;

  ngOnInit(): void {
    this.typedBefore = this.controls().name.value;
  }

  protected followName(typed: string): void {
    const { picture } = this.controls();
    if (!this.hasChosen) picture.setValue(pictureAfterRenaming(picture.value, this.typedBefore, typed));
    this.typedBefore = typed;
  }

  protected choose(picture: Picture): void {
    this.hasChosen = true;
    this.controls().picture.setValue(picture);
  }
}
