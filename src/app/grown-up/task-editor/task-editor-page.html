@let controls = edit.form.controls;
<app-page-header
  [heading]="task ? 'Edit task' : 'New task'"
  [about]="about"
  [backTo]="backUrl"
  [problem]="edit.saving.problem()"
>
  <ion-button color="primary" (click)="save()">Save</ion-button>
</app-page-header>

<ion-content>
  <ion-list inset lines="none" class="apart">
    <ion-item>
      <ion-input
        label="Title"
        labelPlacement="stacked"
        placeholder="Type one, or choose a picture"
        autocapitalize="sentences"
        autocomplete="off"
        [formControl]="controls.title"
        [errorText]="view.problemOf(controls.title)"
      />
    </ion-item>
  </ion-list>

  <h2 class="section">Picture</h2>
  <app-look-field [look]="edit.form.getRawValue()" (changed)="chooseLook($event)" />

  <h2 class="section">Steps</h2>
  @if (controls.steps.length > 0) {
    <ion-list inset lines="full">
      @for (step of controls.steps.controls; track step) {
        <ion-item class="step">
          <ion-input
            labelPlacement="stacked"
            autocapitalize="sentences"
            autocomplete="off"
            [label]="'Step ' + ($index + 1)"
            [appAutofocus]="step === addedStep()"
            [formControl]="step"
            [errorText]="view.problemOf(step)"
          />
          <button
            type="button"
            class="icon-button"
            [attr.aria-label]="'Remove step ' + ($index + 1)"
            (click)="removeStep($index)"
          >
            <app-icon name="close" />
          </button>
        </ion-item>
      }
    </ion-list>
  } @else {
    <p class="note">Optional. Steps break a big task into small ones, shown one at a time.</p>
  }
  <p class="problem" role="alert">{{ limitProblem() }}</p>
  <ion-button expand="block" fill="outline" (click)="addStep()"><app-icon name="plus" />Add step</ion-button>

  <ion-list inset lines="none" class="apart">
    <ion-item>
      <ion-input
        label="Timer minutes"
        labelPlacement="stacked"
        placeholder="No timer"
        inputmode="numeric"
        autocomplete="off"
        [formControl]="controls.minutes"
        [errorText]="view.problemOf(controls.minutes)"
      />
    </ion-item>
  </ion-list>

  <h2 class="section">Stars</h2>
  <div class="choices stars" role="radiogroup" aria-label="Stars">
    @for (stars of view.starChoices; track stars) {
      <label>
        @for (star of view.starChoices.slice(0, stars); track star) {
          <app-icon name="star" />
        }
        <input
          type="radio"
          name="stars"
          [attr.aria-label]="view.countOf(stars, 'star')"
          [value]="stars"
          [formControl]="controls.stars"
        />
      </label>
    }
  </div>

  <app-task-options [options]="edit.form.getRawValue()" (changed)="edit.form.patchValue($event)" />

  @if (task) {
    <app-copy-button [slot]="slot" [taskId]="task.id" />
    <ion-button expand="block" fill="clear" color="danger" (click)="delete(task)">Delete task</ion-button>
  }
</ion-content>
