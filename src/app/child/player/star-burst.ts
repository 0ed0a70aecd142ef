import {
  ChangeDetectionStrategy,
  Component,
  DestroyRef,
  inject,
  input,
  type InputSignal,
  output,
  type OutputEmitterRef,
} from '@angular/core';
import { SETTLE_MS } from '../../../models/run';
import { Icon } from '../../icon';

@Component({
  selector: 'app-star-burst',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { 'aria-hidden': 'true', '[style.--length.ms]': 'lengthMs' },
  styleUrl: './star-burst.css',
  template: `
    @for (angle of angles; track angle) {
      <app-icon class="spark" name="star" [style.--angle.deg]="angle" />
    }
    <span class="prize"
      ><app-icon name="star" /><b>+{{ stars() }}</b></span
    >
  `,
})
export class StarBurst {
  readonly stars: InputSignal<number> = input.required();
  readonly faded: OutputEmitterRef<void> = output();
  protected readonly angles = [-75, -48, -20, 20, 48, 75];
  /** Over just as the next task starts taking taps. */
  protected readonly lengthMs = SETTLE_MS;

  constructor() {
    // Not `animationend`, which never comes with reduced motion.
    const timeout = setTimeout(() => this.faded.emit(), this.lengthMs);
    inject(DestroyRef).onDestroy(() => clearTimeout(timeout));
  }
}
