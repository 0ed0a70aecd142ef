import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { NewRoutine } from '../../../models/routines/own-routines';
import { describeRoutine } from '../../../models/routines/routine-edits';
import { PictureView } from '../../picture';
import { RoutineFacts } from './routine-facts';

/** A routine's picture, name and times, as a button in a list. */
@Component({
  selector: 'button[appRoutineRow]',
  imports: [PictureView, RoutineFacts],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-picture class="thumb" [look]="routine()" />
    <span>
      <bdi>{{ routine().name }}</bdi>&ngsp;
      <small><app-routine-facts [facts]="facts()" /></small>
    </span>
    <ng-content />
  `,
})
export class RoutineRow {
  readonly routine = input.required<NewRoutine>();
  /** Shown in place of its times. */
  readonly note = input<string | null>(null);
  protected readonly facts = computed(() => {
    const note = this.note();
    return note ? [note] : describeRoutine(this.routine());
  });
}
