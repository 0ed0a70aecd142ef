import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { Child } from '../../../models/children/child';
import { t } from '../../../models/words';
import { AvatarView } from '../../avatar';
import { LeadsTo } from '../leads-to';

/** The avatar and name of the child whose task this is. */
@Component({
  selector: 'app-whose-turn',
  imports: [LeadsTo, AvatarView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[style.--letters]': 'child().name.length' },
  styleUrl: './whose-turn.css',
  template: `
    @let name = child().name;
    @if (opensPicker()) {
      <button
        type="button"
        class="tag raised"
        appLeadsTo="/children"
        [attr.aria-label]="t('{name}’s turn. Change child', { name })"
      >
        <app-avatar [child]="child()" /><bdi>{{ name }}</bdi>
      </button>
    } @else {
      <div class="tag" role="img" [attr.aria-label]="t('{name}’s turn', { name })">
        <app-avatar [child]="child()" /><bdi>{{ name }}</bdi>
      </div>
    }
  `,
})
export class WhoseTurn {
  readonly child = input.required<Child>();
  readonly opensPicker = input.required<boolean>();
  protected readonly t = t;
}
