<app-page-header heading="Insights" [backTo]="homeUrl" />

<ion-content>
  <app-child-tabs [(chosen)]="chosen" />

  <div class="weeks">
    <button
      type="button"
      class="icon-button earlier"
      aria-label="Earlier week"
      [attr.aria-disabled]="!week()?.hasEarlier"
      (click)="stepBack()"
    >
      <app-icon name="onward" />
    </button>
    <div class="week">
      <h2 aria-live="polite">
        {{ nameOfWeek(monday(), today()) }} <small>{{ dates() }} <app-icon name="calendar" /></small>
      </h2>
      <input
        #date
        type="date"
        aria-label="Go to the week of"
        [value]="monday()"
        [max]="today()"
        (change)="showWeekOf(date.value)"
      />
    </div>
    <button
      type="button"
      class="icon-button"
      aria-label="Later week"
      [attr.aria-disabled]="isThisWeek()"
      (click)="stepForward()"
    >
      <app-icon name="onward" />
    </button>
  </div>

  @let figures = insights();
  @let child = chosen();
  @if (reading.error()) {
    <p class="problem" role="alert">This week could not be read. Go back and open Insights again.</p>
  } @else if (figures && child) {
    @if (isQuiet(figures)) {
      <section class="card quiet">
        <app-buddy [buddy]="child.buddy" [pose]="isThisWeek() ? 'wait' : 'rest'" />
        <p>{{ isThisWeek() ? 'Insights appear after the first routine.' : 'This was a quiet week.' }}</p>
      </section>
    } @else {
      <section class="card" aria-label="Routines">
        <h3>Routines finished</h3>
        <app-week-chart [days]="figures.days" [today]="today()" />
        @for (routine of figures.routines; track routine.kind) {
          <div class="routine">
            <img class="thumb" [src]="art.routine(routine.kind)" alt="" />
            <div>
              <p>{{ describeRoutineFigures(routine) }}</p>
              @if (routine.usualTime; as time) {
                <small>Usually takes {{ describeDuration(time) }}</small>
              }
            </div>
          </div>
        }
      </section>

      <div class="figures">
        @let tasks = figures.tasks;
        @if (tasks.due + tasks.besides > 0) {
          <section class="card" aria-label="Tasks">
            <h3>Tasks</h3>
            @if (percentOf(tasks); as percent) {
              <strong>{{ percent }}%</strong>
            }
            <p>{{ describeTally(tasks, 'task') }}</p>
          </section>
        }
        <section class="card" aria-label="Calm Corner">
          <h3>Calm Corner</h3>
          @if (figures.calmVisits > 0) {
            <strong>{{ countOf(figures.calmVisits, 'visit') }}</strong>
            <p>Taking a break is a skill too.</p>
          } @else {
            <p>There whenever it is wanted.</p>
          }
        </section>
      </div>

      @if (figures.mostSkipped; as task) {
        <app-task-hint heading="Most often skipped" why="skipped" [childId]="child.id" [figure]="task"
          >Left for later {{ task.amount === 1 ? 'once' : task.amount + ' times' }}</app-task-hint
        >
      }
      @if (figures.slowest; as task) {
        <app-task-hint heading="Takes the longest" why="slow" [childId]="child.id" [figure]="task"
          >Usually {{ describeDuration(task.amount) }}</app-task-hint
        >
      }
      <p class="note">
        Days off, tasks that you let go and routines still to come or open count neither way.
      </p>
    }
  }
</ion-content>
