import { ChangeDetectionStrategy, Component, computed, input, type InputSignal } from '@angular/core';
import type { Job } from './job';

@Component({
  selector: 'app-job-progress',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (job().busy()) {
      <div role="progressbar" [attr.aria-label]="label()" [attr.aria-valuenow]="percent()">
        {{ label() }}… {{ percent() }}%
        <span class="meter" [style.--share]="job().share()"></span>
      </div>
    }
  `,
  styles: `
    div {
      display: grid;
      gap: 6px;
      margin: 12px 20px;
      font-size: 0.875rem;
    }
  `,
})
export class JobProgress {
  readonly job = input.required<Job>();
  readonly label: InputSignal<string> = input.required();
  protected readonly percent = computed(() => Math.floor(this.job().share() * 100));
}
