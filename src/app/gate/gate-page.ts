import {
  ChangeDetectionStrategy,
  Component,
  DestroyRef,
  effect,
  inject,
  input,
  type InputSignal,
  signal,
  untracked,
} from '@angular/core';
import { Router } from '@angular/router';
import { Draft } from '../../helpers/draft';
import { GrownUpAccess } from '../../helpers/grown-up-access';
import { countOf } from '../../models/text';
import { BackArrow } from '../back-arrow';
import { Icon } from '../icon';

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
    const [router, draft] = [inject(Router), inject(Draft)];
    effect(() => {
      const state = this.access.state();
      if (state === 'asking') return;
      untracked(
        () =>
          void router.navigateByUrl(state === 'open' ? (draft.url ?? this.next()) : '/', {
            replaceUrl: true,
          }),
      );
    });
    inject(DestroyRef).onDestroy(() => this.access.leave('asking'));
  }

  protected answer(choice: number): void {
    if (this.access.state() === 'asking') this.missed.set(!this.access.answer(choice));
  }
}
