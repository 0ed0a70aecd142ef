<div class="rows">
  <ng-content />
  <button type="button" [attr.aria-expanded]="open()" (click)="toggle()">
    <span>{{ t('Print|a button') }}</span><app-icon [name]="open() ? 'up' : 'down'" />
  </button>
</div>
@if (open()) {
  <p class="note">
    {{
      task()
        ? t('Makes a chart of this task’s steps as they are on this page, saved or not.')
        : t('Makes a chart with large pictures, and a box to tick for each day.')
    }}
  </p>
  <div class="choices" role="radiogroup" [attr.aria-label]="t('Paper size')">
    @for (paper of papers; track paper) {
      <label>
        {{ paper === 'a4' ? t('A4|the paper size') : t('US Letter|the paper size') }}
        <!-- The Routine Editor stays in the page behind the Task Editor, and both have this group. -->
        <input
          type="radio"
          [name]="task() ? 'task-paper' : 'routine-paper'"
          [checked]="paper === printing.paper()"
          (change)="printing.paper.set(paper)"
        />
      </label>
    }
  </div>
  <ion-button expand="block" fill="outline" (click)="print()">{{ t('Make PDF') }}</ion-button>
  <app-job-progress [label]="t('Making the chart')" [job]="job" />
  <p class="problem" role="alert">
    @if (job.cause(); as cause) {
      <strong>{{ t('The chart could not be made.') }}</strong> {{ cause }}
    }
  </p>
  <p class="note" role="status">
    @if (downloaded(); as file) {
      {{ t('Look for {file} in your downloads, and print it from there.', { file }) }}
    }
  </p>
}
