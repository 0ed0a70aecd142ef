import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  type InputSignal,
  signal,
} from '@angular/core';
import { Children } from '../../../helpers/children';
import { Copies } from '../../../helpers/copies';
import { Routines } from '../../../helpers/routines';
import type { Child } from '../../../models/child';
import type { CopyMode } from '../../../models/copy';
import { isEmpty, ROUTINE_NAMES, type Slot } from '../../../models/routine';
import { countOf } from '../../../models/text';
import { AvatarView } from '../../avatar';
import { ShiftingSave } from '../../../helpers/shifting-save';
import { injectUndoToast } from '../undo-toast';

/** Copies to a sibling's routine of the same kind. An only child has no such button. */
@Component({
  selector: 'app-copy-button',
  imports: [AvatarView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './copy-button.html',
  styleUrl: './copy-button.css',
})
export class CopyButton {
  readonly slot: InputSignal<Slot> = input.required();
  /** Without it, the whole routine is copied. */
  readonly taskId: InputSignal<string | undefined> = input();
  private readonly children = inject(Children);
  private readonly copies = inject(Copies);
  private readonly routines = inject(Routines);
  private readonly offerUndo = injectUndoToast();

  protected readonly open = signal(false);
  protected readonly saving = new ShiftingSave();
  protected readonly name = computed(() => ROUTINE_NAMES[this.slot().kind]);
  protected readonly targets = computed(() =>
    isEmpty(this.routines.in(this.slot()))
      ? []
      : this.children
          .all()
          .filter(({ id }) => id !== this.slot().childId)
          .map((child) => ({
            child,
            count: this.routines.in({ ...this.slot(), childId: child.id }).tasks.length,
          })),
  );
  protected readonly countOf = countOf;

  protected toggle(): void {
    this.saving.dismiss();
    this.open.update((open) => !open);
  }

  protected async copy({ id, name }: Child, mode: CopyMode): Promise<void> {
    if (this.saving.busy()) return;
    const copying = this.copies.copy(this.slot(), this.taskId(), id, mode);
    if (!(await this.saving.run(copying))) return;
    this.open.set(false);
    await this.offerUndo(`Copied to ${name}’s ${this.name()}.`, await copying);
  }
}
