import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { Buddy } from '../models/children/child';

export type Pose = 'wait' | 'cheer' | 'rest';

@Component({
  selector: 'app-buddy',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[attr.data-buddy]': 'buddy()', '[attr.data-pose]': 'pose()' },
  templateUrl: './buddy-figure.html',
  styleUrl: './buddy-figure.css',
})
export class BuddyFigure {
  readonly buddy = input.required<Buddy>();
  readonly pose = input<Pose>('wait');
}
