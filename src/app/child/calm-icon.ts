import { ChangeDetectionStrategy, Component } from '@angular/core';

/** Calm Corner's breathing circle, small and asleep. The Older look shows only the waves, and the Younger gives them no colour. */
@Component({
  selector: 'app-calm-icon',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <svg viewBox="0 0 48 48" aria-hidden="true">
      <circle cx="24" cy="24" r="24" fill="#9fd3e066" />
      <circle cx="24" cy="24" r="18" fill="#9fd3e0" />
      <path
        d="M14 22q3 4 6 0m8 0q3 4 6 0M21 30q3 2.5 6 0"
        fill="none"
        stroke="#27485a"
        stroke-width="2"
        stroke-linecap="round"
      />
      <path
        class="waves"
        d="M9 16q7.500-6 15 0t15 0M9 24q7.500-6 15 0t15 0M9 32q7.500-6 15 0t15 0"
        fill="none"
        stroke-width="3"
        stroke-linecap="round"
      />
    </svg>
  `,
  styles: `
    :host,
    svg {
      display: block;
      width: calc(var(--control) * 0.72);
    }
  `,
})
export class CalmIcon {}
