@let schedule = edit.form.getRawValue();
<app-page-header
  [heading]="routine().name"
  [about]="child?.name"
  [backTo]="routinesUrl"
  [problem]="edit.saving.problem()"
>
  @if (edit.form.valid && !edit.saving.busy() && edit.hasUnsaved()) {
    <ion-button color="primary" (click)="saveSchedule()">{{ t('Try again') }}</ion-button>
  } @else if (routine().tasks.length > 0) {
    <ion-button color="primary" (click)="tryIt()">{{ t('Try it') }}</ion-button>
  }
</app-page-header>

<ion-content>
  @if (begun(); as entry) {
    <aside class="card" [attr.aria-label]="t('Today')">
      <p>
        {{
          isFinished(entry.run)
            ? t("Today's routine is finished, so changes to its tasks apply from next time.")
            : entry.isOver
              ? t('Its time has passed today, so changes to its tasks apply from next time.')
              : t(
                  "Today's routine has begun, so changes to its tasks apply from next time. A deleted task goes at once."
                )
        }}
      </p>
      @if (!entry.isOver && (entry.hasChanges || !isFinished(entry.run))) {
        <div class="actions">
          <ion-button fill="clear" [disabled]="!entry.hasChanges" (click)="useChanges(entry)">{{
            t('Use changes today')
          }}</ion-button>
        </div>
      }
    </aside>
  }

  <h2 class="section">{{ t('Tasks') }}</h2>
  @if (routine().tasks.length > 0) {
    <app-task-list
      [tasks]="shown().tasks"
      [weekdays]="possibleWeekdays(routine().schedule)"
      (opened)="openTask($event)"
      (moved)="moveTask($event)"
    />
  } @else {
    <p class="note">
      {{
        schedule.byHand
          ? t('No tasks yet. Add one, and you can start this routine from Today.')
          : t('No tasks yet. Add one, and this routine appears in child mode.')
      }}
    </p>
  }
  <p class="problem" role="alert">{{ limitProblem() }}</p>
  <ion-button expand="block" (click)="addTask()"><app-icon name="plus" />{{ t('Add task') }}</ion-button>
  <app-copy-button [routineKey]="routineKey" [form]="edit" />

  @if (hasEntered()) {
    <app-when-fields
      [schedule]="schedule"
      [startsDay]="routine().startsDay"
      [isOwn]="isOwn"
      (changed)="edit.form.patchValue($event)"
      (byHand)="setByHand($event)"
    >
      <ion-item
        ><ion-toggle [formControl]="edit.form.controls.enabled">{{ t('Enabled') }}</ion-toggle></ion-item
      >
    </app-when-fields>
    @if (!schedule.byHand) {
      <p class="note">
        {{
          t(
            'Your child can start this from an hour before its start time until the next routine begins. Changes save as you make them.'
          )
        }}
      </p>
    }
    @if (!schedule.byHand || routine().tasks.length > 0) {
      <app-schedule-options
        [schedule]="schedule"
        [startsDay]="routine().startsDay"
        (changed)="edit.form.patchValue($event)"
      >
        @if (routine().tasks.length > 0) {
          <app-print-button [routineKey]="routineKey" [form]="edit">
            <button type="button" [appOpens]="sendUrl">
              <span>{{ t('Send this routine') }}</span><app-icon name="onward" />
            </button>
          </app-print-button>
        }
      </app-schedule-options>
    }
    @if (isOwn) {
      <h2 class="section">{{ t('This routine') }}</h2>
      <div class="rows">
        <button type="button" [appOpens]="nameUrl">
          <app-picture class="thumb" [look]="routine()" /><span>{{ t('Name and picture') }}</span
          ><app-icon name="onward" />
        </button>
        <button type="button" [appOpens]="copyUrl">
          <span>{{ t('Make a copy') }}</span><app-icon name="onward" />
        </button>
      </div>
      <ion-button expand="block" fill="clear" color="danger" (click)="delete()">{{
        t('Delete routine')
      }}</ion-button>
    }
  }
</ion-content>
