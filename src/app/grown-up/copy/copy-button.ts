import {
  ChangeDetectionStrategy,
  Component,
  computed,
  type ElementRef,
  inject,
  input,
  signal,
  viewChild,
} from '@angular/core';
import { Children } from '../../../helpers/children/children';
import { Copies } from '../../../helpers/routines/copies';
import { Routines } from '../../../helpers/routines/routines';
import { TapGuardedSave } from '../../../helpers/saves/tap-guarded-save';
import { Today } from '../../../helpers/today/today';
import type { Child } from '../../../models/children/child';
import {
  type CopyMode,
  counterpartIn,
  describeCopy,
  describeTarget,
  namesakeIn,
  warningsOnCopy,
} from '../../../models/routines/copy';
import { isEmpty, type RoutineKey } from '../../../models/routines/routine';
import type { TaskDetails } from '../../../models/routines/task';
import { t } from '../../../models/words';
import { AvatarView } from '../../avatar';
import type { ShownForm } from '../editing/edit';
import { UndoToast } from '../undo-toast';

/** The task of an open editor, saved or not. */
export interface TaskOnScreen {
  readonly title: () => string;
  readonly details: () => TaskDetails;
}

/** Copies to a sibling's routine. An only child has no such button. */
@Component({
  selector: 'app-copy-button',
  imports: [AvatarView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './copy-button.html',
  styleUrl: './copy-button.css',
})
export class CopyButton {
  readonly routineKey = input.required<RoutineKey>();
  readonly form = input.required<ShownForm>();
  /** Without it, the whole routine is copied. */
  readonly task = input<TaskOnScreen>();
  private readonly opener = viewChild<ElementRef<HTMLElement>>('opener');
  private copying = false;
  private readonly children = inject(Children);
  private readonly copies = inject(Copies);
  private readonly routines = inject(Routines);
  private readonly today = inject(Today);
  private readonly undoToast = inject(UndoToast);

  protected readonly t = t;
  protected readonly describeTarget = describeTarget;
  protected readonly open = signal(false);
  /** The Routine Editor stays in the page behind the Task Editor, and both have this list. */
  protected readonly idPrefix = computed(() => (this.task() ? 'copy-task-' : 'copy-routine-'));
  protected readonly saving = new TapGuardedSave();
  protected readonly name = computed(() => this.routines.get(this.routineKey()).name);
  protected readonly targets = computed(() =>
    isEmpty(this.routines.get(this.routineKey()))
      ? []
      : this.children
          .all()
          .filter(({ id }) => id !== this.routineKey().childId)
          .map((child) => {
            const source = this.routines.get(this.routineKey());
            const target = counterpartIn(this.routines.of(child.id), source);
            const task = this.task();
            // One task takes its namesake's place, and so never comes twice.
            const titles = task ? [] : source.tasks.map(({ title }) => title);
            return {
              child,
              isNew: !target,
              count: target?.tasks.length ?? 0,
              namesake: task && namesakeIn(target?.tasks ?? [], task.title()),
              // They follow the clock, so they are worked out only while they show.
              warnings:
                target && this.open() ? warningsOnCopy(target, titles, this.today.isUnderWay(target)) : [],
            };
          }),
  );

  protected toggle(): void {
    this.saving.dismiss();
    this.open.update((open) => !open);
  }

  /** `going` is how many of the sibling's tasks make way. */
  protected async copy(child: Child, mode: CopyMode, going = 0): Promise<void> {
    if (this.copying) return;
    this.copying = true;
    const task = this.task();
    const copying =
      (await this.form().isReady()) &&
      (task
        ? this.copies.copyTask(this.routineKey(), task.details(), child.id)
        : this.copies.copyRoutine(this.routineKey(), child.id, mode));
    const copied = copying && (await this.saving.run(copying));
    this.copying = false;
    if (!copied) return;
    this.open.set(false);
    this.opener()?.nativeElement.focus({ preventScroll: true });
    await this.undoToast.offer(describeCopy(child.name, this.name(), going), await copying);
  }
}
