import {
  ChangeDetectionStrategy,
  Component,
  DestroyRef,
  effect,
  inject,
  input,
  untracked,
} from '@angular/core';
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
      <app-gate-question (passed)="access.unlock()">{{ t('Grown-ups only') }}</app-gate-question>
    </main>
  `,
})
export class GatePage {
  readonly next = input.required<string>();
  protected readonly t = t;
  protected readonly access = inject(GrownUpAccess);

  constructor() {
    const leaveFor = injectLeaveFor();
    const draft = inject(Draft);
    effect(() => {
      const state = this.access.state();
      const unsaved = untracked(() => (this.next() === RESTORE_URL ? null : draft.kept?.url));
      if (state !== 'asking') leaveFor(state === 'open' ? (unsaved ?? this.next()) : '/');
    });
    inject(DestroyRef).onDestroy(() => this.access.leave('asking'));
  }
}
