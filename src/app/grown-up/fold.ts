import { ChangeDetectionStrategy, Component, input, linkedSignal } from '@angular/core';
import { t } from '../../models/words';
import { Icon } from '../icon';

/**
 * Options that most families never need. They stay folded away unless one is in use. Angular makes content
 * that is not shown too, so put it under `@if (fold.open())`.
 */
@Component({
  selector: 'app-fold',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <button type="button" [attr.aria-expanded]="open()" (click)="open.set(hasProblem() || !open())">
      {{ t('More options') }}<app-icon [name]="open() ? 'up' : 'down'" />
    </button>
    <ng-content />
  `,
  styles: `
    button {
      display: flex;
      align-items: center;
      gap: 0.4em;
      min-height: 44px;
      margin: 8px 12px 0;
      padding: 0 8px;
      background: none;
      color: var(--accent);
      font-size: 0.9375rem;
      font-weight: 600;
    }
  `,
})
export class Fold {
  readonly inUse = input.required<boolean>();
  /** It then stays open, or the message would be folded away too. */
  readonly hasProblem = input.required<boolean>();
  protected readonly t = t;
  readonly open = linkedSignal<boolean, boolean>({
    source: this.inUse,
    computation: (inUse, previous) => inUse || (previous?.value ?? false),
  });
}
