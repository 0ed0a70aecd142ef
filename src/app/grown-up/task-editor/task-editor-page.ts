import {
  ChangeDetectionStrategy,
  Component,
  computed,
  ElementRef,
  inject,
  signal,
  viewChild,
} from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { ActivatedRoute } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonInput } from '@ionic/angular/ion-input';
import { IonItem } from '@ionic/angular/ion-item';
import { IonList } from '@ionic/angular/ion-list';
import { isEqual } from 'es-toolkit/predicate';
import { map, merge } from 'rxjs';
import { Children } from '../../../helpers/children/children';
import { Mastery } from '../../../helpers/insights/mastery';
import { RoutineEdits } from '../../../helpers/routines/routine-edits';
import { Routines } from '../../../helpers/routines/routines';
import { TapGuard } from '../../../helpers/taps/tap-guard';
import { languageChanges } from '../../../helpers/words';
import type { Picture } from '../../../models/pictures/picture';
import { describeWhose } from '../../../models/routines/own-routines';
import {
  stepAfterChoosing,
  switchAfterChoosing,
  taskAfterChoosing,
} from '../../../models/routines/picture-choice';
import { possibleWeekdays } from '../../../models/routines/schedule-form';
import {
  lookOf,
  NEW_STEP,
  NEW_TASK,
  STAR_CHOICES,
  type Step,
  type Task,
  withCurrentWords,
} from '../../../models/routines/task';
import {
  asTyped,
  fromTyped,
  isHiddenBySteps,
  stepCountProblem,
  type TypedTask,
} from '../../../models/routines/task-form';
import { describeStars } from '../../../models/stars';
import { t } from '../../../models/words';
import { Icon } from '../../icon';
import { PictureView } from '../../picture';
import { Autofocus } from '../autofocus';
import { PrintButton } from '../chart/print-button';
import { CopyButton, type TaskOnScreen } from '../copy/copy-button';
import { Edit, EDIT } from '../editing/edit';
import { type FormOf, problemOf } from '../editing/form-rules';
import { injectFocusMover } from '../focus-mover';
import { injectHasEntered } from '../has-entered';
import { FROM_INSIGHTS, INSIGHTS_URL, routineUrl } from '../links';
import { LookField } from '../look/look-field';
import { MoveButtons } from '../move-buttons';
import { PageHeader } from '../page-header';
import { injectRoutineInUrl } from '../routine-in-url';
import { UndoToast } from '../undo-toast';
import { stepForm, type TaskForm, taskForm } from './task-controls';
import { TaskOptions } from './task-options';
import { TaskPreview } from './task-preview';
import { VoiceField } from './voice-field';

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
    MoveButtons,
    PictureView,
    PrintButton,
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
  private readonly mastery = inject(Mastery);
  private readonly undoToast = inject(UndoToast);
  private readonly guard = inject(TapGuard);
  private readonly moveFocus = injectFocusMover();
  private readonly addButton = viewChild.required<IonButton, ElementRef<HTMLElement>>('add', {
    read: ElementRef,
  });
  private readonly taskId = inject(ActivatedRoute).snapshot.paramMap.get('taskId');

  protected readonly t = t;
  protected readonly hasEntered = injectHasEntered();
  protected readonly routineKey = injectRoutineInUrl();
  protected readonly routine = this.routines.get(this.routineKey);
  protected readonly routineWeekdays = possibleWeekdays(this.routine.schedule);
  protected readonly tint = this.routines.tintOf(this.routineKey);
  protected readonly task = this.routine.tasks.find(({ id }) => id === this.taskId);
  protected readonly child = inject(Children).find(this.routineKey.childId);
  protected readonly about = computed(() => describeWhose(this.child?.name, this.routine));
  protected readonly backUrl = inject(ActivatedRoute).snapshot.queryParamMap.has(FROM_INSIGHTS)
    ? INSIGHTS_URL
    : routineUrl(this.routineKey);
  protected readonly limitProblem = signal<string | null>(null);
  protected readonly announcement = signal('');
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
    (typed) => taskForm(this.forms, typed),
  );

  protected readonly onScreen: TaskOnScreen = {
    // Another language rewords a supplied title without an event from the form.
    title: toSignal(
      merge(this.edit.form.controls.title.valueChanges, languageChanges).pipe(
        map(() => this.edit.form.controls.title.value),
      ),
      { initialValue: this.edit.form.controls.title.value },
    ),
    details: () => fromTyped(this.edit.form.getRawValue()),
  };

  constructor() {
    const stored = computed(() =>
      this.routines.find(this.routineKey)?.tasks.find(({ id }) => id === this.taskId),
    );
    this.edit.leaveOnceStale(
      // Another language rewords a supplied title, which is no change to the task.
      computed(() => {
        const [now, opened] = [stored(), this.task].map((task) => task && withCurrentWords(task));
        return !isEqual(now, opened);
      }),
      this.backUrl,
    );
  }

  protected choosePicture(picture: Picture): void {
    const typed = this.edit.form.getRawValue();
    this.edit.form.patchValue(taskAfterChoosing(picture, typed, typed.picture));
  }

  /** Null gives the step its task's picture again. */
  protected chooseStepPicture(step: FormOf<Step>, picture: Picture | null): void {
    step.patchValue(picture ? stepAfterChoosing(picture, step.getRawValue()) : { picture });
    this.followPictures(picture);
  }

  protected addStep(): void {
    const { steps } = this.edit.form.controls;
    this.limitProblem.set(stepCountProblem(steps.length + 1));
    if (this.limitProblem()) return;
    const step = stepForm(this.forms, NEW_STEP);
    steps.push(step);
    this.addedStep.set(step);
  }

  protected moveStep(from: number, to: number): void {
    const { steps } = this.edit.form.controls;
    const step = steps.at(from);
    steps.removeAt(from, { emitEvent: false });
    steps.insert(to, step);
    this.announcement.set(t('Step {from} is now step {to}', { from: from + 1, to: to + 1 }));
  }

  protected removeStep(index: number, click: MouseEvent, list: HTMLElement): void {
    // The second half of a double tap can land before the guard is drawn. A keyboard has no click count.
    if (this.guard.asleep() && click.detail > 0) return;
    this.guard.sleep();
    this.edit.form.controls.steps.removeAt(index);
    this.followPictures(null);
    this.limitProblem.set(null);
    this.announcement.set(t('Step {number} removed', { number: index + 1 }));
    void this.moveFocus(() => {
      const next = list.isConnected ? list.querySelectorAll('.step-picture')[index] : undefined;
      return next ?? this.addButton().nativeElement;
    });
  }

  protected save(): void {
    void this.edit.submit(async () => {
      const details = fromTyped(this.edit.form.getRawValue());
      await this.edits.saveTask(this.routineKey, details, this.task?.id);
      if (this.task) await this.mastery.noteEdit(this.task, details);
    }, this.backUrl);
  }

  protected delete({ id }: Task): void {
    void this.edit.finish(async () => {
      const message = this.edits.deletingFinishes(this.routineKey, id)
        ? t('Task deleted. That finishes today’s routine.')
        : t('Task deleted. Its stars are kept.');
      void this.undoToast.offer(message, await this.edits.deleteTask(this.routineKey, id));
    }, this.backUrl);
  }

  private followPictures(chosen: Picture | null): void {
    const { form } = this.edit;
    form.patchValue(switchAfterChoosing(chosen, form.getRawValue()));
  }
}
