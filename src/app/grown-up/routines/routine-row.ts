import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { NewRoutine } from '../../../models/routines/own-routines';
import { describeRoutine } from '../../../models/routines/routine-edits';
import { dot } from '../../../models/words';
import { PictureView } from '../../picture';

/** A routine's picture, name and times, as a button in a list. */
@Component({
  selector: 'button[appRoutineRow]',
  imports: [PictureView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-picture class="thumb" [look]="routine()" />
    <span>
      <bdi>{{ routine().name }}</bdi>&ngsp;
      <small>
        @for (fact of facts(); track fact) {
          <span>{{ $last ? fact : fact + ' ' + dot() }}</span>
        }
      </small>
    </span>
    <ng-content />
  `,
  styles: `
    /* Lines break between facts, never inside a time range. */
    :host small {
      display: flex;
      flex-wrap: wrap;
      column-gap: 0.3em;
    }
  `,
})
export class RoutineRow {
  protected readonly dot = dot;
  readonly routine = input.required<NewRoutine>();
  /** Shown in place of its times. */
  readonly note = input<string | null>(null);
  protected readonly facts = computed(() => {
    const note = this.note();
    return note ? [note] : describeRoutine(this.routine());
  });
}
