import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { Child } from '../../models/children/child';
import { ART } from '../art';
import { AvatarView } from '../avatar';

/** An avatar that wears its child's running timer as a ring, and an hourglass once that is up. */
@Component({
  selector: 'app-ringed-avatar',
  imports: [AvatarView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-avatar [child]="child()" />
    @if (timerLeft() === 0) {
      <img [src]="art.timesUp" alt="" />
    } @else if (timerLeft(); as left) {
      <svg viewBox="0 0 100 100" aria-hidden="true">
        <circle cx="50" cy="50" r="46" pathLength="1" [style.stroke-dashoffset]="left - 1" />
      </svg>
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

    svg {
      position: absolute;
      inset: 0;
      fill: none;
      stroke: #4f8bc9;
      stroke-dasharray: 1 2;
      stroke-width: 8;
      rotate: -90deg;
    }

    img {
      position: absolute;
      inset-inline-end: -6%;
      bottom: -6%;
      width: 46%;
      padding: 5%;
      border-radius: 50%;
      background: #cfe0f3;
    }
  `,
})
export class RingedAvatar {
  readonly child = input.required<Child>();
  readonly timerLeft = input.required<number | null>();
  protected readonly art = ART;
}
