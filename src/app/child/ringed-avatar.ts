import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { Child } from '../../models/children/child';
import { AvatarView } from '../avatar';
import { TimerRing } from './timer-ring';

/** An avatar that wears its child's running timer as a ring, and an hourglass once that is up. */
@Component({
  selector: 'app-ringed-avatar',
  imports: [AvatarView, TimerRing],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-avatar [child]="child()" />
    @let left = timerLeft();
    @if (left !== null) {
      <app-timer-ring [left]="left" />
    }
  `,
  styles: `
    :host {
      position: relative;
      display: grid;
      place-items: center;
      aspect-ratio: 1;
    }

    app-avatar {
      width: 72%;
    }
  `,
})
export class RingedAvatar {
  readonly child = input.required<Child>();
  readonly timerLeft = input.required<number | null>();
}
