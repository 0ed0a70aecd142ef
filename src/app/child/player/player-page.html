@let run = shown();
@let task = run?.queue?.[0];
@if (run && task) {
  <main class="screen" [attr.data-tint]="run.kind">
    <div class="bar">
      <app-back-arrow [to]="view.homeUrl(child().id)" />
      @if (children().length > 1) {
        <app-turn-avatar [child]="child()" />
      }
      <app-dots
        class="progress"
        noun="Task"
        [done]="run.closed.length"
        [total]="run.closed.length + run.queue.length"
      />
      <app-star-total [childId]="child().id" />
      <button type="button" class="round raised" aria-label="Calm Corner" routerLink="calm">
        <app-calm-icon />
      </button>
    </div>

    <div class="spread">
      <app-cue
        [picture]="view.art.picture(task.picture)"
        [buddy]="child().buddy"
        [pose]="burst() ? 'cheer' : 'wait'"
      >
        @if (task.timerSeconds > 0) {
          <app-ring-timer [run]="run" [ready]="ready()" (changed)="changeTimer(task, $event)" />
        }
        <button
          type="button"
          class="speaker round raised"
          aria-label="Read aloud"
          (click)="readAloud(task, run.step)"
        >
          <app-icon name="speaker" />
        </button>
      </app-cue>

      <div class="panel">
        <div class="words" aria-live="polite">
          <h1 [appFittedText]="task.title">{{ task.title }}</h1>
          @if (task.steps[run.step]; as step) {
            <div class="step raised">
              <p [appFittedText]="step">{{ step }}</p>
              <app-dots noun="Step" [done]="run.step" [total]="task.steps.length" />
            </div>
          }
        </div>

        <div class="actions">
          @let last = view.isOnLastStep(run);
          <button
            type="button"
            class="big"
            [class.next]="!last"
            [attr.aria-disabled]="!ready()"
            (click)="last ? finish(task) : nextStep(task, run.step)"
          >
            <app-icon [name]="last ? 'done' : 'next'" />{{ last ? 'Done' : 'Next' }}
          </button>
          @if (view.canSkip(run)) {
            <button type="button" class="skip" [attr.aria-disabled]="!ready()" (click)="skip(task)">
              <app-icon name="skip" />Skip for now
            </button>
          }
          @if (burst(); as stars) {
            <app-star-burst [stars]="stars" (faded)="burst.set(null)" />
          }
        </div>
      </div>
    </div>

    @if (saving.problem()) {
      <app-save-notice />
    }
  </main>
}
