import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { ART } from '../art';

/** A running timer at a glance: a ring around whatever it is laid over, and an hourglass once time is up. */
@Component({
  selector: 'app-timer-ring',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (left(); as left) {
      <svg viewBox="0 0 100 100" aria-hidden="true">
        <circle cx="50" cy="50" r="46" pathLength="1" [style.stroke-dashoffset]="left - 1" />
      </svg>
    } @else {
      <img [src]="art.timesUp" alt="" />
    }
  `,
  styles: `
    :host,
    svg {
      position: absolute;
      inset: 0;
    }

    svg {
      fill: none;
      stroke: #4f8bc9;
      stroke-dasharray: 1 2;
      stroke-width: 8;
      rotate: -90deg;
    }

    img {
      position: absolute;
      inset-inline-end: 0;
      bottom: 0;
      width: min(46%, var(--control) * 1.2);
      padding: 4%;
      border-radius: 50%;
      background: #cfe0f3;
    }
  `,
})
export class TimerRing {
  /** The share of the time that is left. */
  readonly left = input.required<number>();
  protected readonly art = ART;
}
