import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  DestroyRef,
  ElementRef,
  inject,
  input,
  signal,
} from '@angular/core';
import { Router } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { Job } from '../../../helpers/backup/job';
import { Printing } from '../../../helpers/chart/printing';
import { Children } from '../../../helpers/children/children';
import { Routines } from '../../../helpers/routines/routines';
import { PAPERS } from '../../../models/chart/paper';
import type { RoutineKey } from '../../../models/routines/routine';
import { t } from '../../../models/words';
import { ART } from '../../art';
import { Icon } from '../../icon';
import { JobProgress } from '../backup/job-progress';
import type { TaskOnScreen } from '../copy/copy-button';
import type { ShownForm } from '../editing/edit';
import { injectGrownUpCheck } from '../grown-up-check';

/** A list's last row, which unfolds under the list. Rows that it is given go above it. */
@Component({
  selector: 'app-print-button',
  imports: [IonButton, Icon, JobProgress],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './print-button.html',
  styles: `
    :host {
      display: block;
      scroll-margin-block: 16px;
    }

    ion-button {
      margin-inline: 16px;
    }

    .choices {
      grid-template-columns: 1fr 1fr;
    }

    .note {
      overflow-wrap: anywhere;
    }

    .note:empty {
      margin: 0;
    }
  `,
})
export class PrintButton {
  readonly routineKey = input.required<RoutineKey>();
  readonly form = input.required<ShownForm>();
  /** Without it, the whole routine is printed. */
  readonly task = input<TaskOnScreen>();
  private readonly children = inject(Children);
  private readonly routines = inject(Routines);
  private readonly page = inject(DestroyRef);
  private readonly router = inject(Router);
  private readonly check = injectGrownUpCheck();

  protected readonly t = t;
  protected readonly papers = PAPERS;
  protected readonly printing = inject(Printing);
  protected readonly job = new Job();
  protected readonly open = signal(false);
  protected readonly downloaded = signal<string | null>(null);

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    // On a small screen, what unfolds and how it went would be below the edge.
    afterRenderEffect(() => {
      this.downloaded();
      this.job.cause();
      if (this.open()) host.scrollIntoView({ block: 'nearest' });
    });
  }

  protected toggle(): void {
    this.forgetOutcome();
    this.open.update((open) => !open);
    this.printing.prepare();
  }

  protected async print(): Promise<void> {
    if (this.job.busy()) return;
    this.forgetOutcome();
    if (!(await this.form().isReady())) return;
    const task = this.task()?.details();
    if (!(await this.check())) return;
    const child = this.children.find(this.routineKey().childId);
    if (!child) return;
    const order = { child, routine: this.routines.get(this.routineKey()), task, art: ART };
    // Ionic keeps this page alive behind one that it leads to.
    const { url } = this.router;
    const isWanted = (): boolean => !this.page.destroyed && this.router.url === url;
    this.downloaded.set(
      await this.job.start((onProgress) => this.printing.print(order, isWanted, onProgress)),
    );
  }

  private forgetOutcome(): void {
    this.job.dismiss();
    this.downloaded.set(null);
  }
}
