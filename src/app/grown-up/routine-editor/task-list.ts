import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  inject,
  Injector,
  input,
  type InputSignal,
  linkedSignal,
  output,
  type OutputEmitterRef,
  signal,
} from '@angular/core';
import { IonItem } from '@ionic/angular/ion-item';
import { IonList } from '@ionic/angular/ion-list';
import { IonReorder } from '@ionic/angular/ion-reorder';
import { IonReorderGroup } from '@ionic/angular/ion-reorder-group';
import type { ReorderEndEventDetail } from '@ionic/core/components';
import { Routines } from '../../../helpers/routines';
import type { SaveAttempt } from '../../../helpers/save-attempt';
import { type Routine, withTaskMoved } from '../../../models/routine';
import { describeTask } from '../../../models/task';
import { ART } from '../../art';
import { Icon } from '../../icon';

/** A routine's tasks, reordered by dragging or with buttons that a keyboard can reach. */
@Component({
  selector: 'app-task-list',
  imports: [IonItem, IonList, IonReorder, IonReorderGroup, Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './task-list.html',
  styleUrl: './task-list.css',
})
export class TaskList {
  readonly routine: InputSignal<Routine> = input.required();
  readonly saving: InputSignal<SaveAttempt> = input.required();
  readonly opened: OutputEmitterRef<string> = output();
  private readonly routines = inject(Routines);
  private readonly injector = inject(Injector);

  /** Moves at once, so that a dropped row does not jump back while it is being saved. */
  protected readonly shown = linkedSignal(this.routine);
  protected readonly announcement = signal('');
  protected readonly view = { art: ART, describeTask };

  protected drop({ from, to, complete }: ReorderEndEventDetail): void {
    // Angular moves the rows, not Ionic.
    complete(false);
    void this.move(from, to);
  }

  protected nudge(from: number, to: number, button: HTMLElement): void {
    void this.move(from, to);
    // A row that is moved in the page loses focus.
    afterNextRender(() => button.focus(), { injector: this.injector });
  }

  private async move(from: number, to: number): Promise<void> {
    const routine = this.shown();
    const task = routine.tasks[from];
    if (!task || from === to || !routine.tasks[to]) return;
    this.shown.set(withTaskMoved(routine, task.id, to));
    this.announcement.set(`${task.title} is now ${to + 1} of ${routine.tasks.length}`);
    if (!(await this.saving().run(this.routines.moveTask(routine, task.id, to))))
      this.shown.set(this.routine());
  }
}
