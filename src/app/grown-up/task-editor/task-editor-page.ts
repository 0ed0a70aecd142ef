import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { type FormArray, type FormGroup, NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { ActivatedRoute } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonInput } from '@ionic/angular/ion-input';
import { IonItem } from '@ionic/angular/ion-item';
import { IonList } from '@ionic/angular/ion-list';
import { Children } from '../../../helpers/children/children';
import { RoutineEdits } from '../../../helpers/routines/routine-edits';
import { Routines } from '../../../helpers/routines/routines';
import type { Picture } from '../../../models/pictures/picture';
import { PICTURE_TITLES, titleAfterChoosing } from '../../../models/pictures/picture-catalogue';
import { ROUTINE_NAMES } from '../../../models/routines/routine';
import { weekdaysProblem } from '../../../models/routines/schedule';
import {
  isHiddenBySteps,
  lookOf,
  needsGrownUp,
  NEW_STEP,
  NEW_TASK,
  STAR_CHOICES,
  type Step,
  stepCountProblem,
  stepProblem,
  type Task,
  type TaskDetails,
  timerProblem,
  timerSecondsOf,
  titleProblem,
  wholeTask,
} from '../../../models/routines/task';
import { countOf } from '../../../models/text';
import { Icon } from '../../icon';
import { PictureView } from '../../picture';
import { Autofocus } from '../autofocus';
import { CopyButton } from '../copy/copy-button';
import { Edit } from '../editing/edit';
import { type ControlsOf, type FormOf, obeys, problemOf } from '../editing/form-rules';
import { routineUrl } from '../links';
import { LookField } from '../look/look-field';
import { PageHeader } from '../page-header';
import { injectRoutineInUrl } from '../routine-in-url';
import { injectUndoToast } from '../undo-toast';
import { TaskOptions } from './task-options';
import { TaskPreview } from './task-preview';
import { VoiceField } from './voice-field';

type TypedTask = Omit<TaskDetails, 'timerSeconds'> & { readonly minutes: string };
type TaskForm = FormGroup<ControlsOf<Omit<TypedTask, 'steps'>> & { steps: FormArray<FormOf<Step>> }>;

@Component({
  selector: 'app-task-editor-page',
  imports: [
    ReactiveFormsModule,
    IonButton,
    IonContent,
    IonInput,
    IonItem,
    IonList,
    Autofocus,
    Icon,
    PageHeader,
    CopyButton,
    LookField,
    PictureView,
    TaskOptions,
    TaskPreview,
    VoiceField,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './task-editor-page.html',
  styleUrl: './task-editor-page.css',
})
export class TaskEditorPage {
  private readonly routines = inject(Routines);
  private readonly forms = inject(NonNullableFormBuilder);
  private readonly edits = inject(RoutineEdits);
  private readonly offerUndo = injectUndoToast();
  protected readonly routineKey = injectRoutineInUrl();
  private readonly taskId = inject(ActivatedRoute).snapshot.paramMap.get('taskId');
  private filledInTitle: string | null = null;

  protected readonly task = this.routines.get(this.routineKey).tasks.find(({ id }) => id === this.taskId);
  protected readonly child = inject(Children).find(this.routineKey.childId);
  protected readonly about = `${this.child?.name} · ${ROUTINE_NAMES[this.routineKey.kind]}`;
  protected readonly backUrl = routineUrl(this.routineKey);
  protected readonly limitProblem = signal<string | null>(null);
  protected readonly addedStep = signal<FormOf<Step> | null>(null);
  /** The step whose picture and voice are unfolded. */
  protected readonly openStep = signal<FormOf<Step> | null>(null);
  protected readonly starChoices = STAR_CHOICES;
  protected readonly countOf = countOf;
  protected readonly isHiddenBySteps = isHiddenBySteps;
  protected readonly lookOf = lookOf;
  protected readonly problemOf = problemOf;

  readonly edit: Edit<TypedTask, TaskForm> = new Edit(
    () => asTyped(this.task ?? NEW_TASK),
    ({ title, picture, photo, voice, steps, minutes, stars, weekdays, withGrownUp }): TaskForm =>
      this.forms.group({
        title: this.forms.control(title, obeys(titleProblem)),
        picture: this.forms.control(picture),
        // A draft that 0.1 stored has its steps as bare text.
        steps: this.forms.array(wholeTask({ steps }).steps.map((step) => this.stepForm(step))),
        minutes: this.forms.control(
          minutes,
          obeys((typed: string) => timerProblem(timerSecondsOf(typed))),
        ),
        stars: this.forms.control(stars),
        photo: this.forms.control(photo),
        voice: this.forms.control(voice),
        weekdays: this.forms.control(weekdays, obeys(weekdaysProblem)),
        withGrownUp: this.forms.control(withGrownUp),
      }),
  );

  protected choosePicture(picture: Picture): void {
    const title = titleAfterChoosing(picture, this.edit.form.controls.title.value, this.filledInTitle);
    this.filledInTitle = PICTURE_TITLES[picture];
    this.edit.form.patchValue({ picture, title });
    this.followMedicine(picture);
  }

  protected chooseStepPicture(step: FormOf<Step>, picture: Picture): void {
    step.patchValue({ picture, text: titleAfterChoosing(picture, step.controls.text.value, null) });
    this.followMedicine(picture);
  }

  protected addStep(): void {
    const { steps } = this.edit.form.controls;
    this.limitProblem.set(stepCountProblem(steps.length + 1));
    if (this.limitProblem()) return;
    const step = this.stepForm(NEW_STEP);
    steps.push(step);
    this.addedStep.set(step);
  }

  protected removeStep(index: number): void {
    this.edit.form.controls.steps.removeAt(index);
    this.limitProblem.set(null);
  }

  protected save(): void {
    void this.edit.submit(() => {
      const { minutes, ...typed } = this.edit.form.getRawValue();
      return this.edits.saveTask(
        this.routineKey,
        { ...typed, timerSeconds: timerSecondsOf(minutes) },
        this.task?.id,
      );
    }, this.backUrl);
  }

  protected delete({ id }: Task): void {
    void this.edit.finish(async () => {
      void this.offerUndo(
        'Task deleted. Its stars are kept.',
        await this.edits.deleteTask(this.routineKey, id),
      );
    }, this.backUrl);
  }

  private followMedicine(picture: Picture): void {
    if (needsGrownUp(picture)) this.edit.form.patchValue({ withGrownUp: true });
  }

  private stepForm({ text, picture, photo, voice }: Step): FormOf<Step> {
    return this.forms.group({
      text: this.forms.control(text, obeys(stepProblem)),
      picture: this.forms.control(picture),
      photo: this.forms.control(photo),
      voice: this.forms.control(voice),
    });
  }
}

function asTyped({ timerSeconds, ...task }: TaskDetails): TypedTask {
  return { ...task, minutes: timerSeconds === 0 ? '' : String(timerSeconds / 60) };
}
