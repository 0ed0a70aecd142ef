@let run = shown();
@let task = run?.queue?.[0];
@if (run && task) {
  @let progress = progressOf(run);
  <main class="screen" [attr.data-tint]="tint()">
    @if (askingGrownUp()) {
      <div class="bar">
        <app-back-arrow (back)="backToTask()" />
        <div class="asked-about"><app-picture [look]="task" /></div>
      </div>
      <app-gate-question strict (passed)="finish(run, task, 'grownUp')">{{
        child().isOlder
          ? t('An adult confirms “{title}”', { title: task.title })
          : t('A grown-up says when “{title}” is done', { title: task.title })
      }}</app-gate-question>
    } @else {
      <div class="bar">
        <app-back-arrow (back)="navigation.toHome(child().id)" />
        @if (children().length > 1) {
          <app-whose-turn [child]="child()" [opensPicker]="navigation.handover() === 'picker'" />
        }
        <div class="progress">
          <app-dots counts="tasks" [done]="progress.done" [total]="progress.total" />
          <app-star-total [childId]="child().id" />
        </div>
        <button type="button" class="round raised" [attr.aria-label]="t('Calm Corner')" appLeadsTo="calm">
          <app-calm-icon />
        </button>
      </div>

      <div class="spread" [attr.data-saving]="saves.busy() || null">
        <div class="scene">
          <app-cue [look]="lookOf(task, task.step)" [buddy]="buddy()" [pose]="burst() ? 'cheer' : 'wait'">
            @if (task.timerSeconds > 0) {
              <app-task-timer
                [cornered]="hasHiddenSteps(run)"
                [task]="task"
                (changed)="changeTimer(task, $event)"
              />
            }
            @if (hasHiddenSteps(run)) {
              <app-steps-button [class.in-ring]="task.timerSeconds > 0" (pressed)="showSteps(task)" />
            }
            @if (navigation.handover() === 'swap') {
              <app-sibling-swap [child]="child()" />
            }
            @if (canRead(task)) {
              <button
                type="button"
                class="speaker round raised"
                [attr.aria-label]="t('Read aloud')"
                (click)="readAloud(task)"
              >
                <app-icon name="speaker" />
              </button>
            }
          </app-cue>
          <app-time-path [child]="child()" [key]="key()" [cheering]="burst() !== null" />
        </div>

        <div class="panel">
          <app-task-words [task]="task">
            @if (child().isOlder) {
              @let next = task.steps[task.step + 1]?.text ?? run.queue[1]?.title;
              <p class="coming">{{ next ? t('Next: {title}', { title: next }) : t('Last task') }}</p>
            }
          </app-task-words>
          <app-task-buttons
            [isOlder]="child().isOlder"
            [task]="task"
            [canSkip]="canSkip(run)"
            (next)="nextStep(task)"
            (done)="finish(run, task, 'child')"
            (askGrownUp)="askGrownUp(task)"
            (skip)="skip(task)"
          >
            @if (burst(); as paid) {
              <app-star-burst [look]="paid.look" [stars]="paid.stars" (faded)="burst.set(null)" />
            }
          </app-task-buttons>
        </div>
      </div>
    }
  </main>
}
