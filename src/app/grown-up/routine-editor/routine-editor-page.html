@let controls = edit.form.controls;
@let schedule = edit.form.getRawValue();
<app-page-header
  [heading]="view.names[routine().kind]"
  [backTo]="view.home"
  [problem]="edit.saving.problem()"
>
  @if (edit.form.valid && !edit.saving.busy() && edit.hasUnsaved()) {
    <ion-button color="primary" (click)="saveSchedule()">Try again</ion-button>
  }
</app-page-header>

<ion-content>
  <h2 class="section">
    <bdi>{{ child?.name }}</bdi>’s tasks
  </h2>
  @if (routine().tasks.length > 0) {
    <app-task-list [routine]="routine()" [saving]="edit.saving" (opened)="openTask($event)" />
  } @else {
    <p class="note">No tasks yet. Add one, and this routine appears in child mode.</p>
  }
  <p class="problem" role="alert">{{ limitProblem() }}</p>
  <ion-button expand="block" (click)="addTask()"><app-icon name="plus" />Add task</ion-button>

  <h2 class="section">When</h2>
  <ion-list inset lines="full">
    <ion-item><ion-toggle [formControl]="controls.enabled">Enabled</ion-toggle></ion-item>
    <ion-item><ion-input type="time" label="Start time" [formControl]="controls.startTime" /></ion-item>
    <ion-item><ion-input type="time" label="End time" [formControl]="controls.endTime" /></ion-item>
  </ion-list>
  <p class="problem" role="alert">{{ view.timesProblem(schedule) }}</p>

  <div class="choices" role="group" aria-label="Days">
    @for (name of view.weekdays; track name) {
      <label>
        {{ name.slice(0, 3) }}
        <input
          type="checkbox"
          [attr.aria-label]="name"
          [checked]="view.hasWeekday(schedule.weekdays, $index)"
          (change)="toggleWeekday($index)"
        />
      </label>
    }
  </div>
  <p class="problem" role="alert">{{ view.weekdaysProblem(schedule) }}</p>
  <p class="note">
    The times decide which routine your child sees first; they never lock one. Changes save as you make them,
    and a routine already started today keeps its tasks.
  </p>
</ion-content>
