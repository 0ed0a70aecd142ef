import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { Buddy } from '../../models/children/child';
import type { Look } from '../../models/media/media';
import { BuddyFigure, type Pose } from '../buddy-figure';
import { PictureView } from '../picture';

/** A picture on its plate, with the buddy beside it. Projected controls sit in the free corners. */
@Component({
  selector: 'app-cue',
  imports: [BuddyFigure, PictureView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stage' },
  styleUrl: './cue.css',
  template: `
    <div class="frame">
      <div class="plate">
        <!-- A new element for each picture, so that it eases in. -->
        @for (each of [look()]; track each.picture + each.photo) {
          <app-picture [look]="each" />
        }
      </div>
      <ng-content />
      @if (buddy(); as buddy) {
        <app-buddy [buddy]="buddy" [pose]="pose()" />
      }
    </div>
  `,
})
export class Cue {
  readonly look = input.required<Look>();
  readonly buddy = input.required<Buddy | null>();
  readonly pose = input.required<Pose>();
}
