import { ChangeDetectionStrategy, Component, DestroyRef, effect, inject, input } from '@angular/core';
import { GrownUpAccess } from '../../helpers/gate/grown-up-access';
import { Draft } from '../../helpers/saves/draft';
import { t } from '../../models/words';
import { BackArrow } from '../back-arrow';
import { injectLeaveFor } from '../leave-for';
import { RESTORE_URL } from '../links';
import { GateQuestion } from './gate-question';

@Component({
  selector: 'app-gate-page',
  imports: [BackArrow, GateQuestion],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '(keydown)': 'access.noteActivity()' },
  template: `
    <main class="screen" data-tint="afterSchool">
      <div class="bar"><app-back-arrow (back)="access.close()" /></div>
      <app-gate-question (passed)="unlock()">{{ t('Grown-ups only') }}</app-gate-question>
    </main>
  `,
})
export class GatePage {
  readonly next = input.required<string>();
  protected readonly t = t;
  protected readonly access = inject(GrownUpAccess);
  private readonly draft = inject(Draft);
  private readonly leaveFor = injectLeaveFor();

  constructor() {
    effect(() => {
      if (this.access.state() === 'closed') this.leaveFor('/');
    });
    inject(DestroyRef).onDestroy(() => this.access.leave('asking'));
  }

  protected unlock(): void {
    this.access.unlock();
    const unsaved = this.next() === RESTORE_URL ? null : this.draft.kept?.url;
    this.leaveFor(unsaved ?? this.next());
  }
}
