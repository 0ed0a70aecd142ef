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
import {
  stepAfterChoosing,
  taskAfterChoosing,
  withGrownUpAfterChoosing,
} from '../../../models/routines/picture-choice';
import { weekdaysProblem } from '../../../models/routines/schedule-form';
import {
  lookOf,
  NEW_STEP,
  NEW_TASK,
  STAR_CHOICES,
  type Step,
  type Task,
  type TaskDetails,
} from '../../../models/routines/task';
import {
  isHiddenBySteps,
  stepCountProblem,
  stepProblem,
  timerProblem,
  timerSecondsOf,
  titleProblem,
} from '../../../models/routines/task-form';
import { describeStars } from '../../../models/stars';
import { t } from '../../../models/words';
import { Icon } from '../../icon';
import { PictureView } from '../../picture';
import { Autofocus } from '../autofocus';
import { CopyButton } from '../copy/copy-button';
import { Edit, EDIT } from '../editing/edit';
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
  providers: [EDIT],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './task-editor-page.html',
  styleUrl: './task-editor-page.css',
})
export class TaskEditorPage {
  private readonly routines = inject(Routines);
  private readonly forms = inject(NonNullableFormBuilder);
  private readonly edits = inject(RoutineEdits);
  private readonly offerUndo = injectUndoToast();
  protected readonly t = t;
  protected readonly routineKey = injectRoutineInUrl();
  private readonly taskId = inject(ActivatedRoute).snapshot.paramMap.get('taskId');
  private lastPicture: Picture | null = null;
  protected readonly routine = this.routines.get(this.routineKey);

  protected readonly task = this.routine.tasks.find(({ id }) => id === this.taskId);
  protected readonly child = inject(Children).find(this.routineKey.childId);
  protected readonly about = `${this.child?.name} · ${this.routine.name}`;
  protected readonly backUrl = routineUrl(this.routineKey);
  protected readonly limitProblem = signal<string | null>(null);
  protected readonly addedStep = signal<FormOf<Step> | null>(null);
  /** The step whose picture and voice are unfolded. */
  protected readonly openStep = signal<FormOf<Step> | null>(null);
  protected readonly starChoices = STAR_CHOICES;
  protected readonly describeStars = describeStars;
  protected readonly isHiddenBySteps = isHiddenBySteps;
  protected readonly lookOf = lookOf;
  protected readonly problemOf = problemOf;

  readonly edit: Edit<TypedTask, TaskForm> = new Edit(
    () => asTyped(this.task ?? NEW_TASK),
    ({ title, titleKey, picture, photo, voice, steps, minutes, stars, weekdays, withGrownUp }): TaskForm =>
      this.forms.group({
        title: this.forms.control(title, obeys(titleProblem)),
        titleKey: this.forms.control(titleKey),
        picture: this.forms.control(picture),

        steps: this.forms.array(steps.map((step) => this.stepForm(step))),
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
    const { form } = this.edit;
    form.patchValue(taskAfterChoosing(picture, form.getRawValue(), this.lastPicture));
    this.lastPicture = picture;
  }

  protected chooseStepPicture(step: FormOf<Step>, picture: Picture): void {
    const { form } = this.edit;
    step.patchValue(stepAfterChoosing(picture, step.getRawValue()));
    form.patchValue({ withGrownUp: withGrownUpAfterChoosing(picture, form.getRawValue()) });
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
        t('Task deleted. Its stars are kept.'),
        await this.edits.deleteTask(this.routineKey, id),
      );
    }, this.backUrl);
  }

  private stepForm({ id, text, textKey, picture, photo, voice }: Step): FormOf<Step> {
    return this.forms.group({
      id: this.forms.control(id),
      text: this.forms.control(text, obeys(stepProblem)),
      textKey: this.forms.control(textKey),
      picture: this.forms.control(picture),
      photo: this.forms.control(photo),
      voice: this.forms.control(voice),
    });
  }
}

function asTyped({ timerSeconds, ...task }: TaskDetails): TypedTask {
  return { ...task, minutes: timerSeconds === 0 ? '' : String(timerSeconds / 60) };
}
