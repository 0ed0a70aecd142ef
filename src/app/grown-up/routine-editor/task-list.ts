import { ChangeDetectionStrategy, Component, input, output, signal } from '@angular/core';
import { IonReorder } from '@ionic/angular/ion-reorder';
import { IonReorderGroup } from '@ionic/angular/ion-reorder-group';
import type { ReorderEndEventDetail } from '@ionic/core/components';
import type { Task } from '../../../models/routines/task';
import { describeTask } from '../../../models/routines/task-form';
import { t } from '../../../models/words';
import { Icon } from '../../icon';
import { PictureView } from '../../picture';
import { MoveButtons } from '../move-buttons';

export interface Move {
  readonly taskId: string;
  readonly position: number;
}

/** A routine's tasks, reordered by dragging or with buttons that a keyboard can reach. */
@Component({
  selector: 'app-task-list',
  imports: [IonReorder, IonReorderGroup, Icon, MoveButtons, PictureView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './task-list.html',
  styleUrl: './task-list.css',
})
export class TaskList {
  readonly tasks = input.required<readonly Task[]>();
  /** The routine's. */
  readonly weekdays = input.required<number>();
  readonly opened = output<string>();
  readonly moved = output<Move>();

  protected readonly t = t;
  protected readonly announcement = signal('');
  protected readonly describeTask = describeTask;

  protected drop({ from, to, complete }: ReorderEndEventDetail): void {
    // Angular moves the rows, not Ionic.
    complete(false);
    this.move(from, to);
  }

  protected move(from: number, to: number): void {
    const tasks = this.tasks();
    const task = tasks[from];
    if (!task || from === to || !tasks[to]) return;
    this.announcement.set(
      t('{title} is now {number} of {total}', { title: task.title, number: to + 1, total: tasks.length }),
    );
    this.moved.emit({ taskId: task.id, position: to });
  }
}
