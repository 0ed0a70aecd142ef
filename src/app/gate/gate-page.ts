import {
  ChangeDetectionStrategy,
  Component,
  DestroyRef,
  effect,
  inject,
  input,
  type InputSignal,
  signal,
} from '@angular/core';
import { Draft } from '../../helpers/draft';
import { GrownUpAccess } from '../../helpers/grown-up-access';
import { countOf } from '../../models/text';
import { BackArrow } from '../back-arrow';
import { Icon } from '../icon';
import { injectLeaveFor } from '../leave-for';

@Component({
  selector: 'app-gate-page',
  imports: [BackArrow, Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './gate-page.html',
  styleUrl: './gate-page.css',
})
export class GatePage {
  readonly next: InputSignal<string> = input.required();
  protected readonly access = inject(GrownUpAccess);
  protected readonly missed = signal(false);
  protected readonly countOf = countOf;

  constructor() {
    const [leaveFor, draft] = [injectLeaveFor(), inject(Draft)];
    effect(() => {
      const state = this.access.state();
      if (state !== 'asking') leaveFor(state === 'open' ? (draft.url ?? this.next()) : '/');
    });
    inject(DestroyRef).onDestroy(() => this.access.leave('asking'));
  }

  protected answer(choice: number): void {
    if (this.access.state() === 'asking') this.missed.set(!this.access.answer(choice));
  }
}
