@let schedule = edit.form.getRawValue();
<app-page-header
  [heading]="names[routine().kind]"
  [about]="child?.name"
  [backTo]="routinesUrl"
  [problem]="edit.saving.problem()"
>
  @if (edit.form.valid && !edit.saving.busy() && edit.hasUnsaved()) {
    <ion-button color="primary" (click)="saveSchedule()">Try again</ion-button>
  } @else if (routine().tasks.length > 0) {
    <ion-button color="primary" (click)="tryIt()">Try it</ion-button>
  }
</app-page-header>

<ion-content>
  @if (begun(); as entry) {
    <aside class="card" aria-label="Today">
      @if (entry.run.queue.length > 0) {
        <p>Today's routine has begun, so changes to its tasks apply from next time.</p>
        <div class="actions">
          <ion-button fill="clear" [disabled]="!entry.hasChanges" (click)="useChanges(entry)"
            >Use changes today</ion-button
          >
        </div>
      } @else {
        <p>Today's routine is finished, so changes to its tasks apply from next time.</p>
      }
    </aside>
  }

  <h2 class="section">Tasks</h2>
  @if (routine().tasks.length > 0) {
    <app-task-list [tasks]="shown().tasks" (opened)="openTask($event)" (moved)="moveTask($event)" />
  } @else {
    <p class="note">No tasks yet. Add one, and this routine appears in child mode.</p>
  }
  <p class="problem" role="alert">{{ limitProblem() }}</p>
  <ion-button expand="block" (click)="addTask()"><app-icon name="plus" />Add task</ion-button>
  <app-copy-button [routineKey]="routineKey" />

  <h2 class="section">When</h2>
  <ion-list inset lines="none">
    <ion-item><ion-toggle [formControl]="edit.form.controls.enabled">Enabled</ion-toggle></ion-item>
  </ion-list>
  <app-times-fields [times]="schedule" [kind]="routine().kind" (changed)="edit.form.patchValue($event)" />
  <app-weekday-boxes
    label="Days"
    [weekdays]="schedule.weekdays"
    (changed)="edit.form.patchValue({ weekdays: $event })"
  />
  <p class="note">
    Your child can start this from an hour before its start time until the next routine begins. Changes save
    as you make them.
  </p>
  <app-schedule-options
    [schedule]="schedule"
    [kind]="routine().kind"
    (changed)="edit.form.patchValue($event)"
  />
</ion-content>
