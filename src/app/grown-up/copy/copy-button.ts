import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  type InputSignal,
  signal,
} from '@angular/core';
import { Children } from '../../../helpers/children/children';
import { Copies } from '../../../helpers/routines/copies';
import { Routines } from '../../../helpers/routines/routines';
import { TapGuardedSave } from '../../../helpers/saves/tap-guarded-save';
import type { Child } from '../../../models/children/child';
import type { CopyMode } from '../../../models/routines/copy';
import { isEmpty, ROUTINE_NAMES, type RoutineKey } from '../../../models/routines/routine';
import { countOf } from '../../../models/text';
import { AvatarView } from '../../avatar';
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
  readonly routineKey = input.required<RoutineKey>();
  /** Without it, the whole routine is copied. */
  readonly taskId = input<string>();
  private readonly children = inject(Children);
  private readonly copies = inject(Copies);
  private readonly routines = inject(Routines);
  private readonly offerUndo = injectUndoToast();

  protected readonly open = signal(false);
  protected readonly saving = new TapGuardedSave();
  protected readonly name = computed(() => ROUTINE_NAMES[this.routineKey().kind]);
  protected readonly targets = computed(() =>
    isEmpty(this.routines.get(this.routineKey()))
      ? []
      : this.children
          .all()
          .filter(({ id }) => id !== this.routineKey().childId)
          .map((child) => ({
            child,
            count: this.routines.get({ ...this.routineKey(), childId: child.id }).tasks.length,
          })),
  );
  protected readonly countOf = countOf;

  protected toggle(): void {
    this.saving.dismiss();
    this.open.update((open) => !open);
  }

  protected async copy({ id, name }: Child, mode: CopyMode): Promise<void> {
    if (this.saving.busy()) return;
    const copying = this.copies.copy(this.routineKey(), this.taskId(), id, mode);
    if (!(await this.saving.run(copying))) return;
    this.open.set(false);
    await this.offerUndo(`Copied to ${name}’s ${this.name()}.`, await copying);
  }
}
