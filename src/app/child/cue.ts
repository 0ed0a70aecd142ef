import { ChangeDetectionStrategy, Component, input, type InputSignal } from '@angular/core';
import type { Buddy } from '../../models/child';
import { BuddyFigure, type Pose } from '../buddy-figure';

/** A picture on its plate, with the buddy beside it. Projected controls sit in the free corners. */
@Component({
  selector: 'app-cue',
  imports: [BuddyFigure],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stage' },
  styleUrl: './cue.css',
  template: `
    <div class="frame">
      <div class="plate">
        <!-- A new element for each picture, so that it eases in. -->
        @for (src of [picture()]; track src) {
          <img [src]="src" alt="" />
        }
      </div>
      <ng-content />
      <app-buddy [buddy]="buddy()" [pose]="pose()" />
    </div>
  `,
})
export class Cue {
  readonly picture: InputSignal<string> = input.required();
  readonly buddy: InputSignal<Buddy> = input.required();
  readonly pose: InputSignal<Pose> = input.required();
}
