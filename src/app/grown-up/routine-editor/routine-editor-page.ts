import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonInput } from '@ionic/angular/ion-input';
import { IonItem } from '@ionic/angular/ion-item';
import { IonList } from '@ionic/angular/ion-list';
import { IonToggle } from '@ionic/angular/ion-toggle';
import { NavController } from '@ionic/angular/nav-controller';
import { Children } from '../../../helpers/children';
import { Routines } from '../../../helpers/routines';
import { WEEKDAY_NAMES } from '../../../models/day';
import { roomForTaskProblem, ROUTINE_NAMES } from '../../../models/routine';
import {
  hasWeekday,
  type Schedule,
  timesProblem,
  toggleWeekday,
  weekdaysProblem,
} from '../../../models/schedule';
import { Icon } from '../../icon';
import { Edit } from '../edit';
import { type FormOf, obeys } from '../form-rules';
import { GROWN_UP_HOME, routineUrl } from '../links';
import { PageHeader } from '../page-header';
import { injectSlot } from '../route-slot';
import { TaskList } from './task-list';

/** Has no Save button: each valid change is stored as it is made. */
@Component({
  selector: 'app-routine-editor-page',
  imports: [
    ReactiveFormsModule,
    IonButton,
    IonContent,
    IonInput,
    IonItem,
    IonList,
    IonToggle,
    Icon,
    PageHeader,
    TaskList,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './routine-editor-page.html',
  styleUrl: './routine-editor-page.css',
})
export class RoutineEditorPage {
  private readonly routines = inject(Routines);
  private readonly navigation = inject(NavController);
  private readonly forms = inject(NonNullableFormBuilder);
  private readonly slot = injectSlot();

  protected readonly child = inject(Children).find(this.slot.childId);
  protected readonly routine = computed(() => this.routines.in(this.slot));
  protected readonly limitProblem = signal<string | null>(null);
  protected readonly view = {
    names: ROUTINE_NAMES,
    weekdays: WEEKDAY_NAMES,
    home: GROWN_UP_HOME,
    hasWeekday,
    timesProblem,
    weekdaysProblem,
  };

  readonly edit: Edit<Schedule, FormOf<Schedule>> = new Edit(
    () => this.routine().schedule,
    (schedule) =>
      this.forms.group({ ...schedule }, { validators: [obeys(timesProblem), obeys(weekdaysProblem)] }),
  );

  constructor() {
    this.edit.form.valueChanges.pipe(takeUntilDestroyed()).subscribe(() => this.saveSchedule());
  }

  ionViewWillEnter(): void {
    this.limitProblem.set(null);
  }

  protected saveSchedule(): void {
    const { form, saving } = this.edit;
    if (form.valid) void saving.run(this.routines.saveSchedule(this.slot, form.getRawValue()));
  }

  protected toggleWeekday(weekday: number): void {
    const { weekdays } = this.edit.form.controls;
    weekdays.setValue(toggleWeekday(weekdays.value, weekday));
  }

  protected openTask(taskId: string): void {
    void this.navigation.navigateForward(`${routineUrl(this.slot)}/task/${taskId}`);
  }

  protected addTask(): void {
    this.limitProblem.set(roomForTaskProblem(this.routine()));
    if (!this.limitProblem()) void this.navigation.navigateForward(`${routineUrl(this.slot)}/task`);
  }
}
