@let run = shown();
@let task = run?.queue?.[0];
@if (run && task) {
  @let progress = view.progressOf(run);
  <main class="screen" [attr.data-tint]="run.kind">
    <div class="bar">
      <app-back-arrow (back)="ways.toHome(child().id)" />
      @if (children().length > 1 && ways.takesTurns) {
        <app-turn-avatar [child]="child()" />
      }
      <app-dots class="progress" noun="Task" [done]="progress.done" [total]="progress.total" />
      <app-star-total [childId]="child().id" />
      <button type="button" class="round raised" aria-label="Calm Corner" routerLink="calm">
        <app-calm-icon />
      </button>
    </div>

    <div class="spread" [attr.data-saving]="saves.busy() || null">
      <app-cue
        [look]="view.lookOf(task, task.step)"
        [buddy]="child().buddy"
        [pose]="burst() ? 'cheer' : 'wait'"
      >
        @if (task.timerSeconds > 0) {
          <app-ring-timer
            [task]="task"
            (changed)="changeTimer(task, $event)"
            (rang)="ring()"
            (stuck)="restartTimer()"
          />
        }
        @if (canRead(task)) {
          <button
            type="button"
            class="speaker round raised"
            aria-label="Read aloud"
            (click)="readAloud(task)"
          >
            <app-icon name="speaker" />
          </button>
        }
      </app-cue>

      <div class="panel">
        <div class="words" aria-live="polite">
          <h1 [appFittedText]="task.title">{{ task.title }}</h1>
          @if (task.steps[task.step]; as step) {
            <div class="step raised">
              <p [appFittedText]="step.text">{{ step.text }}</p>
              <app-dots noun="Step" [done]="task.step" [total]="task.steps.length" />
            </div>
          }
          @if (timeIsUp()) {
            <p class="times-up raised"><img [src]="view.art.timesUp" alt="" />{{ view.timesUp }}</p>
          }
        </div>

        <div class="actions">
          @let last = view.isOnLastStep(task);
          <div class="forward">
            <button
              type="button"
              class="big"
              [class.next]="!last"
              (click)="last ? finish(run, task) : nextStep(task)"
            >
              <app-icon [name]="last ? 'done' : 'next'" />{{ last ? 'Done' : 'Next' }}
            </button>
            @if (burst(); as paid) {
              <app-star-burst [stars]="paid.stars" (faded)="burst.set(null)" />
            }
          </div>
          @if (view.canSkip(run)) {
            <button type="button" class="skip" (click)="skip(task)">
              <app-icon name="skip" />Skip for now
            </button>
          }
        </div>
      </div>
    </div>
  </main>
}
