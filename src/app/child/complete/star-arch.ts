import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { ART } from '../../art';

const MOST = 7;

/** Stars that come out one by one along an arch, twice as wide as it is tall. */
@Component({
  selector: 'app-star-arch',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @for (offset of offsets(); track $index) {
      <span [style.--offset]="offset" [style.--order]="$index"><img [src]="star" alt="" /></span>
    }
  `,
  styles: `
    :host {
      display: block;
      aspect-ratio: 2;
    }

    span {
      position: absolute;
      top: 4%;
      left: 43.75%;
      width: 12.5%;
      height: 116%;
      transform-origin: 50% 100%;
      rotate: calc(var(--offset) * var(--forward) * 17.5deg);
    }

    img {
      width: 100%;
      animation: come-out 0.5s calc(0.2s + var(--order) * 0.14s) ease-out backwards;
    }

    @keyframes come-out {
      from {
        scale: 0;
      }

      70% {
        scale: 1.2;
      }
    }
  `,
})
export class StarArch {
  readonly count = input.required<number>();
  protected readonly star = ART.picture('star');
  /** How many places each star is from the middle. */
  protected readonly offsets = computed(() => {
    const length = Math.min(MOST, this.count());
    return Array.from({ length }, (_, index) => index - (length - 1) / 2);
  });
}
