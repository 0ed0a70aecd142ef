<app-page-header [heading]="t('Insights')" [backTo]="homeUrl" [problem]="saving.problem()" />

<ion-content>
  <app-child-tabs [chosen]="chosen()" (chosenChange)="choice.childId.set($event?.id ?? null)" />

  <div class="weeks">
    <button
      type="button"
      class="icon-button earlier"
      [attr.aria-label]="t('Earlier week')"
      [attr.aria-disabled]="!week()?.hasEarlier"
      (click)="stepBack()"
    >
      <app-icon name="onward" />
    </button>
    <div class="week">
      <h2 #weekName aria-live="polite" tabindex="-1">
        {{ nameOfWeek(monday(), today()) }} <small>{{ dates() }} <app-icon name="calendar" /></small>
      </h2>
      <input
        #date
        type="date"
        [attr.aria-label]="t('Go to the week of')"
        [value]="monday()"
        [max]="today()"
        (change)="showWeekOf(date.value)"
      />
    </div>
    <button
      type="button"
      class="icon-button"
      [attr.aria-label]="t('Later week')"
      [attr.aria-disabled]="isThisWeek()"
      (click)="stepForward()"
    >
      <app-icon name="onward" />
    </button>
  </div>

  @let figures = insights();
  @let child = chosen();
  @if (reading.error()) {
    <p class="problem" role="alert">
      {{ t('This week could not be read. Go back and open Insights again.') }}
    </p>
  } @else if (figures && child) {
    @if (isQuiet(figures)) {
      <section class="card quiet">
        @if (buddyOf(child); as buddy) {
          <app-buddy [buddy]="buddy" [pose]="isThisWeek() ? 'wait' : 'rest'" />
        }
        <p>
          {{
            !isThisWeek()
              ? t('This was a quiet week.')
              : week()?.hasEarlier
                ? t('Nothing to show yet this week.')
                : t('Insights appear after the first routine.')
          }}
        </p>
      </section>
    } @else {
      <section class="card" [attr.aria-label]="t('Routines')">
        <h3>{{ t('Routines finished') }}</h3>
        <app-week-chart [days]="figures.days" [today]="today()" />
        @for (each of figures.routines; track each.routine.routineId) {
          <div class="routine">
            <app-picture class="thumb" [look]="each.routine" />
            <div>
              @if (headingOf(each.routine); as name) {
                <p>
                  <bdi>{{ name }}</bdi>&ngsp;<small>{{ describeRoutineFigures(each) }}</small>
                </p>
              } @else {
                <p>{{ describeRoutineFigures(each) }}</p>
              }
              @if (each.usualTime; as time) {
                <small>{{ t('Usually takes {time}', { time: describeDuration(time) }) }}</small>
              }
            </div>
          </div>
        }
      </section>

      <div class="figures">
        @let tasks = figures.tasks;
        @if (tasks.due + tasks.besides > 0) {
          <section class="card" [attr.aria-label]="t('Tasks')">
            <h3>{{ t('Tasks') }}</h3>
            @if (percentOf(tasks); as percent) {
              <strong>{{ t('{percent}%', { percent }) }}</strong>
            }
            <p>{{ describeTaskTally(tasks) }}</p>
          </section>
        }
        <section class="card" [attr.aria-label]="t('Calm Corner')">
          <h3>{{ t('Calm Corner') }}</h3>
          @if (figures.calmVisits > 0) {
            <strong>{{
              t('{count, plural, one {# visit} other {# visits}}', { count: figures.calmVisits })
            }}</strong>
            <p>{{ t('Taking a break is a skill too.') }}</p>
          } @else {
            <p>{{ t('There whenever it is wanted.') }}</p>
          }
        </section>
      </div>

      @if (figures.mostSkipped; as task) {
        <app-task-hint
          [heading]="t('Most often skipped')"
          why="skipped"
          [childId]="child.id"
          [figure]="task"
          >{{
            t('{count, plural, one {Left for later once} other {Left for later # times}}', {
              count: task.amount,
            })
          }}</app-task-hint
        >
      }
      @if (figures.slowest; as task) {
        <app-task-hint [heading]="t('Takes the longest')" why="slow" [childId]="child.id" [figure]="task">{{
          t('Usually {time}', { time: describeDuration(task.amount) })
        }}</app-task-hint>
      }
      <p class="note">
        {{ t('Days off, tasks that you let go and routines still to come or open count neither way.') }}
      </p>
    }
  }
  @if (trend.error() && !reading.error()) {
    <p class="problem" role="alert">
      {{ t('The last weeks could not be read. Go back and open Insights again.') }}
    </p>
  }
  @let suggested = suggestion();
  @if (child && (recentWeeks().length > 0 || suggested)) {
    <h2 #overTime class="over-time" tabindex="-1">{{ t('Over the weeks') }}</h2>
    @if (recentWeeks().length > 0) {
      <app-weeks-chart [weeks]="recentWeeks()" [known]="describeKnown(child.name, agenda().routines)" />
    }
    @if (suggested) {
      <app-knows-suggestion
        [suggestion]="suggested"
        (accepted)="accept(suggested)"
        (putOff)="putOff(suggested)"
      />
    }
  }
</ion-content>
