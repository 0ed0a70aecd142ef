import {
  ChangeDetectionStrategy,
  Component,
  inject,
  linkedSignal,
  model,
  type WritableSignal,
} from '@angular/core';
import { Children } from '../../helpers/children/children';
import type { Child } from '../../models/children/child';
import { t } from '../../models/words';
import { AvatarView } from '../avatar';
import { GateOrigin } from '../gate/gate-opener';
import { childUrl } from '../links';

/** The child whom a page is about: the one whose screen the grown-up came from, or else the first. */
export function injectChosenChild(): WritableSignal<Child | undefined> {
  const children = inject(Children);
  const { url } = inject(GateOrigin);
  return linkedSignal(
    () => children.all().find(({ id }) => url.startsWith(childUrl(id))) ?? children.all()[0],
  );
}

/** Chooses whose page it is. With one child there is nothing to choose. */
@Component({
  selector: 'app-child-tabs',
  imports: [AvatarView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (children().length > 1) {
      <div class="choices" role="radiogroup" [attr.aria-label]="t('Child')">
        @for (child of children(); track child.id) {
          <label>
            <app-avatar [child]="child" /><bdi>{{ child.name }}</bdi>
            <input
              type="radio"
              [checked]="child.id === chosen()?.id"
              name="child"
              (change)="chosen.set(child)"
            />
          </label>
        }
      </div>
    }
  `,
  styleUrl: './child-tiles.css',
})
export class ChildTabs {
  readonly chosen = model.required<Child | undefined>();
  protected readonly t = t;
  protected readonly children = inject(Children).all;
}
