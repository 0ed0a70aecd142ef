import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  linkedSignal,
  signal,
  viewChild,
} from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonItem } from '@ionic/angular/ion-item';
import { IonToggle } from '@ionic/angular/ion-toggle';
import { NavController } from '@ionic/angular/nav-controller';
import { isEqual } from 'es-toolkit/predicate';
import { Children } from '../../../helpers/children/children';
import { GrownUpAccess } from '../../../helpers/gate/grown-up-access';
import { OwnRoutines } from '../../../helpers/routines/own-routines';
import { RoutineEdits } from '../../../helpers/routines/routine-edits';
import { Routines } from '../../../helpers/routines/routines';
import { Today } from '../../../helpers/today/today';
import { roomForTaskProblem, withTaskMoved } from '../../../models/routines/routine-edits';
import type { Schedule } from '../../../models/routines/schedule';
import {
  describeSchedule,
  possibleWeekdays,
  scheduleProblem,
  withByHand,
  withDaysAndTimesOf,
} from '../../../models/routines/schedule-form';
import { isOwn } from '../../../models/routines/standard-routines';
import { isFinished } from '../../../models/runs/run';
import type { RoutineToday } from '../../../models/today/today';
import { listOf, t } from '../../../models/words';
import { Icon } from '../../icon';
import { injectLeaveFor } from '../../leave-for';
import { trialUrl } from '../../links';
import { PictureView } from '../../picture';
import { PrintButton } from '../chart/print-button';
import { CopyButton } from '../copy/copy-button';
import { Edit, EDIT } from '../editing/edit';
import { type FormOf, obeys } from '../editing/form-rules';
import { injectHasEntered } from '../has-entered';
import { newRoutineUrl, routineNameUrl, ROUTINES_URL, routineUrl, sendRoutineUrl, taskUrl } from '../links';
import { Opens } from '../opens';
import { PageHeader } from '../page-header';
import { injectRoutineInUrl } from '../routine-in-url';
import { WhenFields } from '../routines/when-fields';
import { UndoToast } from '../undo-toast';
import { ScheduleOptions } from './schedule-options';
import { type Move, TaskList } from './task-list';

/** Has no Save button: each valid change is stored as it is made. */
@Component({
  selector: 'app-routine-editor-page',
  imports: [
    ReactiveFormsModule,
    IonButton,
    IonContent,
    IonItem,
    IonToggle,
    CopyButton,
    Icon,
    Opens,
    PageHeader,
    PictureView,
    PrintButton,
    ScheduleOptions,
    TaskList,
    WhenFields,
  ],
  providers: [EDIT],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './routine-editor-page.html',
})
export class RoutineEditorPage {
  private readonly access = inject(GrownUpAccess);
  private readonly edits = inject(RoutineEdits);
  private readonly routines = inject(Routines);
  private readonly today = inject(Today);
  private readonly own = inject(OwnRoutines);
  private readonly undoToast = inject(UndoToast);
  private readonly navigation = inject(NavController);
  private readonly leaveFor = injectLeaveFor();
  private readonly forms = inject(NonNullableFormBuilder);
  private readonly content = viewChild.required(IonContent);
  protected readonly t = t;
  protected readonly hasEntered = injectHasEntered();
  protected readonly routineKey = injectRoutineInUrl();

  protected readonly child = inject(Children).find(this.routineKey.childId);
  protected readonly routine = computed(() => this.routines.get(this.routineKey));
  /** Moves at once, so that a dropped row does not jump back while it is being saved. */
  protected readonly shown = linkedSignal(this.routine);
  protected readonly begun = computed(() => this.today.begun(this.routineKey));
  private readonly hasChangesToUse = computed(() => !!this.begun()?.hasChanges && !this.begun()?.isOver);
  private hadChangesToUse = false;
  protected readonly isFinished = isFinished;
  protected readonly limitProblem = signal<string | null>(null);
  protected readonly routinesUrl = ROUTINES_URL;
  protected readonly isOwn = isOwn(this.routineKey);
  protected readonly nameUrl = routineNameUrl(this.routineKey);
  protected readonly copyUrl = newRoutineUrl(this.routineKey.childId, this.routineKey.routineId);
  protected readonly sendUrl = sendRoutineUrl(this.routineKey);
  protected readonly possibleWeekdays = possibleWeekdays;
  /** What discarding goes back to. */
  private original = this.routine().schedule;
  private readonly savedHere = new WeakSet<Schedule>([this.original]);

  readonly edit: Edit<Schedule, FormOf<Schedule>> = new Edit(
    () => this.routine().schedule,
    (schedule) => this.forms.group({ ...schedule }, { validators: obeys(scheduleProblem) }),
    {
      message: () =>
        t('The days and times go back to what they were: {schedule}.', {
          schedule: listOf(describeSchedule({ ...this.original, enabled: true })),
        }),
      revert: async () => {
        const { schedule } = this.routine();
        const reverted = withDaysAndTimesOf(this.original, schedule);
        if (!isEqual(reverted, schedule)) await this.edits.saveSchedule(this.routineKey, reverted);
      },
    },
  );

  constructor() {
    this.edit.form.valueChanges.pipe(takeUntilDestroyed()).subscribe(() => this.saveSchedule());
    this.edit.leaveOnceStale(
      computed(() => this.routine().deleted),
      ROUTINES_URL,
    );
    // Undoing a copy can change the times under the open page.
    const stored = computed(() => this.routine().schedule, { equal: isEqual });
    effect(() => {
      if (this.savedHere.has(stored())) return;
      this.original = stored();
      this.savedHere.add(this.original);
      this.edit.form.reset(this.original, { emitEvent: false });
    });
  }

  ionViewWillEnter(): void {
    this.limitProblem.set(null);
    // The notice that a task just saved waits until next time would be above the edge.
    if (this.hasChangesToUse() && !this.hadChangesToUse) void this.content().scrollToTop();
  }

  ionViewWillLeave(): void {
    this.hadChangesToUse = this.hasChangesToUse();
  }

  protected saveSchedule(): void {
    const { form, saving } = this.edit;
    if (!form.valid) return;
    const schedule = form.getRawValue();
    this.savedHere.add(schedule);
    void saving.run(this.edits.saveSchedule(this.routineKey, schedule));
  }

  protected setByHand(byHand: boolean): void {
    this.edit.form.setValue(withByHand(this.edit.form.getRawValue(), byHand, this.routine().schedule));
  }

  protected delete(): void {
    const { name } = this.routine();
    void this.edit.finish(async () => {
      void this.undoToast.offer(
        t('{name} was deleted. Its stars and history are kept.', { name }),
        await this.own.delete(this.routineKey),
      );
    }, ROUTINES_URL);
  }

  protected async moveTask({ taskId, position }: Move): Promise<void> {
    this.shown.update((routine) => withTaskMoved(routine, taskId, position));
    if (!(await this.edit.saving.run(this.edits.moveTask(this.routineKey, taskId, position))))
      this.shown.set(this.routine());
  }

  protected useChanges(entry: RoutineToday): void {
    void this.edit.saving.run(this.today.useChanges(entry));
  }

  protected tryIt(): void {
    this.access.beginTrial();
    this.leaveFor(
      trialUrl(
        { ...this.routineKey, day: this.routines.todayOf(this.routineKey.childId) },
        routineUrl(this.routineKey),
      ),
    );
  }

  protected openTask(taskId?: string): void {
    void this.navigation.navigateForward(taskUrl(this.routineKey, taskId));
  }

  protected addTask(): void {
    this.limitProblem.set(roomForTaskProblem(this.routine()));
    if (!this.limitProblem()) this.openTask();
  }
}
