import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { Children } from '../../../helpers/children/children';
import { Copies } from '../../../helpers/routines/copies';
import { Routines } from '../../../helpers/routines/routines';
import { TapGuardedSave } from '../../../helpers/saves/tap-guarded-save';
import type { Child } from '../../../models/children/child';
import type { CopyMode } from '../../../models/routines/copy';
import { isEmpty, type RoutineKey } from '../../../models/routines/routine';
import { t } from '../../../models/words';
import { AvatarView } from '../../avatar';
import { injectUndoToast } from '../undo-toast';

/** Copies to a sibling's routine with the same id. An only child has no such button. */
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

  protected readonly t = t;
  protected readonly open = signal(false);
  protected readonly saving = new TapGuardedSave();
  protected readonly name = computed(() => this.routines.get(this.routineKey()).name);
  protected readonly targets = computed(() =>
    isEmpty(this.routines.get(this.routineKey()))
      ? []
      : this.children
          .all()
          .filter(({ id }) => id !== this.routineKey().childId)
          .map((child) => ({
            child,
            count: this.routines.find({ ...this.routineKey(), childId: child.id })?.tasks.length ?? 0,
          })),
  );

  protected toggle(): void {
    this.saving.dismiss();
    this.open.update((open) => !open);
  }

  protected async copy({ id, name }: Child, mode: CopyMode): Promise<void> {
    if (this.saving.busy()) return;
    const copying = this.copies.copy(this.routineKey(), this.taskId(), id, mode);
    if (!(await this.saving.run(copying))) return;
    this.open.set(false);
    await this.offerUndo(t('Copied to {name}’s {routine}.', { name, routine: this.name() }), await copying);
  }
}
