import { ChangeDetectionStrategy, Component, input } from '@angular/core';

/** Drawn on a 24-unit grid: `line` is stroked, and `solid` is filled as well. */
const ICONS = {
  back: { line: 'M19 12H5m6-6.500L4.5 12l6.5 6.5' },
  next: { line: 'M5 12h14m-6-6.5 6.5 6.5-6.5 6.5' },
  done: { line: 'm4.5 13 5 5 10-11.5' },
  play: { solid: 'M8 5.500v13L18.5 12z' },
  pause: { solid: 'M7.5 6h1.500v12H7.500zM15 6h1.500v12H15z' },
  skip: { line: 'M3.5 16C5 7 15 5.5 20 13m.5-6v6.500H14', solid: 'M11.5 18h.5v.5h-.5z' },
  again: { line: 'M19.5 12A7.5 7.5 0 1 1 17 6.400m.8-3.400v4.200h-4.2' },
  swap: { line: 'M4 8h15l-4-4m5 12H5l4 4' },
  speaker: {
    solid: 'M4 9.500h3.500L12 5.500v13l-4.5-4H4z',
    line: 'M16 9.500a3.5 3.5 0 0 1 0 5M19 6.500a8 8 0 0 1 0 11',
  },
  lock: { solid: 'M6.5 12h11v7.500h-11z', line: 'M8.5 11V8a3.5 3.5 0 0 1 7 0v3' },
  home: { solid: 'M12 4.5 4.5 11.500h2V19H9v-5.500h6V19h2.500v-7.500h2z' },
  star: { solid: 'm12 3.5 2.6 5.4 5.9.8-4.3 4.1 1.1 5.9-5.3-2.9-5.3 2.9 1.1-5.9-4.3-4.1 5.9-.8z' },
  sleep: { line: 'M4 11h7.500L4 20h7.500M14.5 4H20l-5.5 7H20' },
  clock: { line: 'M12 3a9 9 0 1 0 .01 0M12 7v5l3.5 2' },
  onward: { line: 'm9 6 6 6-6 6' },
  list: { line: 'M9.5 6H20M9.5 12H20M9.5 18H20M4.5 6h.1m-.1 6h.1m-.1 6h.1' },
  calendar: { line: 'M4.5 6.500h15v13h-15zM4.5 11h15M8.5 4v3m7-3v3' },
  gift: {
    line: 'M4 9h16v4H4zM6 13v7h12v-7M12 9v11M12 9C7 9 6.5 4 9.5 4 11 4 12 6.5 12 9c0-2.5 1-5 2.5-5 3 0 2.5 5-2.5 5',
  },
  chart: { line: 'M6 19v-6m6 6V5m6 14v-9' },
  camera: { line: 'M3.5 8h4L9 5.500h6L16.5 8h4v11h-17zM12 10.500a2.7 2.7 0 1 0 .01 0' },
  photo: { line: 'M4 5h16v14H4zM4.5 17l5-5 4 4 2.5-2 3.5 3M15.5 9.500h.1' },
  whole: { line: 'M12 2.500a9.5 9.5 0 1 0 .01 0M9 8h6v8H9z' },
  microphone: {
    solid: 'M10.5 6a1.5 1.5 0 0 1 3 0v5a1.5 1.5 0 0 1-3 0z',
    line: 'M6 11.500a6 6 0 0 0 12 0M12 18v3',
  },
  stop: { solid: 'M7.5 7.500h9v9h-9z' },
  grip: { line: 'M5 9.500h14M5 14.500h14' },
  plus: { line: 'M12 5v14M5 12h14' },
  minus: { line: 'M5 12h14' },
  close: { line: 'm6 6 12 12m0-12L6 18' },
  up: { line: 'm6 15 6-6 6 6' },
  down: { line: 'm6 9 6 6 6-6' },
} satisfies Record<string, Shape>;

interface Shape {
  readonly line?: string;
  readonly solid?: string;
}

export type IconName = keyof typeof ICONS;

@Component({
  selector: 'app-icon',
  changeDetection: ChangeDetectionStrategy.OnPush,
  // By which styles.css turns the arrows round.
  host: { '[attr.name]': 'name()' },
  template: `
    <svg viewBox="0 0 24 24" aria-hidden="true">
      <path [attr.d]="icons[name()].line" fill="none" />
      <path [attr.d]="icons[name()].solid" fill="currentColor" />
    </svg>
  `,
  styles: `
    :host {
      display: inline-flex;
      flex: none;
    }

    svg {
      width: 1em;
      height: 1em;
      stroke: currentColor;
      stroke-width: 2.6;
      stroke-linecap: round;
      stroke-linejoin: round;
    }
  `,
})
export class Icon {
  readonly name = input.required<IconName>();
  protected readonly icons: Record<IconName, Shape> = ICONS;
}
