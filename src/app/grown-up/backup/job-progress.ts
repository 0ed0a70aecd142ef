import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { Job } from '../../../helpers/backup/job';
import { t } from '../../../models/words';

@Component({
  selector: 'app-job-progress',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (job().busy()) {
      <div role="progressbar" [attr.aria-label]="label()" [attr.aria-valuenow]="percent()">
        {{ t('{job}… {percent}%', { job: label(), percent: percent() }) }}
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
  readonly label = input.required<string>();
  protected readonly t = t;
  protected readonly percent = computed(() => Math.floor(this.job().share() * 100));
}
