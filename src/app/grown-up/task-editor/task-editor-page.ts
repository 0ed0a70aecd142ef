import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import {
  type FormArray,
  type FormControl,
  type FormGroup,
  NonNullableFormBuilder,
  ReactiveFormsModule,
} from '@angular/forms';
import { ActivatedRoute } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonInput } from '@ionic/angular/ion-input';
import { IonItem } from '@ionic/angular/ion-item';
import { IonList } from '@ionic/angular/ion-list';
import { Children } from '../../../helpers/children';
import { RoutineEdits } from '../../../helpers/routine-edits';
import { Routines } from '../../../helpers/routines';
import type { Look } from '../../../models/media';
import { PICTURE_TITLES, titleAfterChoosing } from '../../../models/picture-catalogue';
import { ROUTINE_NAMES } from '../../../models/routine';
import { weekdaysProblem } from '../../../models/schedule';
import {
  needsGrownUp,
  NEW_TASK,
  STAR_CHOICES,
  stepCountProblem,
  stepProblem,
  type Task,
  type TaskDetails,
  timerProblem,
  timerSecondsOf,
  titleProblem,
  wholeTask,
} from '../../../models/task';
import { countOf } from '../../../models/text';
import { Icon } from '../../icon';
import { Autofocus } from '../autofocus';
import { CopyButton } from '../copy/copy-button';
import { Edit } from '../edit';
import { type ControlsOf, obeys, problemOf } from '../form-rules';
import { routineUrl } from '../links';
import { LookField } from '../look/look-field';
import { PageHeader } from '../page-header';
import { injectSlot } from '../route-slot';
import { injectUndoToast } from '../undo-toast';
import { TaskOptions } from './task-options';

type TypedTask = Omit<TaskDetails, 'timerSeconds' | 'steps'> & {
  readonly minutes: string;
  readonly steps: readonly string[];
};
type TaskForm = FormGroup<ControlsOf<Omit<TypedTask, 'steps'>> & { steps: FormArray<FormControl<string>> }>;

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
    TaskOptions,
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
  protected readonly slot = injectSlot();
  private readonly taskId = inject(ActivatedRoute).snapshot.paramMap.get('taskId');
  private filledInTitle: string | null = null;

  protected readonly task = this.routines.in(this.slot).tasks.find(({ id }) => id === this.taskId);
  protected readonly about = `${inject(Children).find(this.slot.childId)?.name} · ${ROUTINE_NAMES[this.slot.kind]}`;
  protected readonly backUrl = routineUrl(this.slot);
  protected readonly limitProblem = signal<string | null>(null);
  protected readonly addedStep = signal<FormControl<string> | null>(null);
  protected readonly view = { starChoices: STAR_CHOICES, countOf, problemOf };

  readonly edit: Edit<TypedTask, TaskForm> = new Edit(
    () => asTyped(this.task ?? NEW_TASK),
    ({ title, picture, photo, voice, steps, minutes, stars, weekdays, withGrownUp }): TaskForm =>
      this.forms.group({
        title: this.forms.control(title, obeys(titleProblem)),
        picture: this.forms.control(picture),
        steps: this.forms.array(steps.map((step) => this.stepControl(step))),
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

  protected chooseLook({ picture, photo }: Look): void {
    const title = titleAfterChoosing(picture, this.edit.form.controls.title.value, this.filledInTitle);
    this.filledInTitle = PICTURE_TITLES[picture];
    this.edit.form.patchValue({ picture, photo, title });
    if (needsGrownUp(picture)) this.edit.form.patchValue({ withGrownUp: true });
  }

  protected addStep(): void {
    const { steps } = this.edit.form.controls;
    this.limitProblem.set(stepCountProblem(steps.length + 1));
    if (this.limitProblem()) return;
    const step = this.stepControl('');
    steps.push(step);
    this.addedStep.set(step);
  }

  protected removeStep(index: number): void {
    this.edit.form.controls.steps.removeAt(index);
    this.limitProblem.set(null);
  }

  protected save(): void {
    const { minutes, ...typed } = this.edit.form.getRawValue();
    const details = wholeTask({ ...typed, timerSeconds: timerSecondsOf(minutes) });
    void this.edit.submit(() => this.edits.saveTask(this.slot, details, this.task?.id), this.backUrl);
  }

  protected delete({ id }: Task): void {
    void this.edit.finish(async () => {
      void this.offerUndo('Task deleted. Its stars are kept.', await this.edits.deleteTask(this.slot, id));
    }, this.backUrl);
  }

  private stepControl(text: string): FormControl<string> {
    return this.forms.control(text, obeys(stepProblem));
  }
}

function asTyped({ steps, timerSeconds, ...task }: TaskDetails): TypedTask {
  return {
    ...task,
    steps: steps.map(({ text }) => text),
    minutes: timerSeconds === 0 ? '' : String(timerSeconds / 60),
  };
}
