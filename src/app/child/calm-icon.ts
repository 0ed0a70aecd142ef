import { ChangeDetectionStrategy, Component } from '@angular/core';

/** Calm Corner's breathing circle, small and asleep. */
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
