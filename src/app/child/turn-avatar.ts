import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { Children } from '../../helpers/children/children';
import type { Child } from '../../models/children/child';
import { t } from '../../models/words';
import { AvatarView } from '../avatar';
import { LeadsTo } from './leads-to';

/** Whose turn it is. With siblings, a tap hands the device over. */
@Component({
  selector: 'app-turn-avatar',
  imports: [LeadsTo, AvatarView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (children.all().length > 1) {
      <button
        type="button"
        class="round raised"
        appLeadsTo="/children"
        [attr.aria-label]="t('{name}’s turn. Change child', { name: child().name })"
      >
        <app-avatar [child]="child()" />
      </button>
    } @else {
      <div class="round"><app-avatar [child]="child()" /></div>
    }
  `,
  styles: `
    app-avatar {
      width: calc(var(--control) * 0.72);
    }
  `,
})
export class TurnAvatar {
  readonly child = input.required<Child>();
  protected readonly t = t;
  protected readonly children = inject(Children);
}
