@let controls = edit.form.controls;
@let typed = edit.form.getRawValue();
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
        [errorText]="problemOf(controls.title)"
      />
    </ion-item>
  </ion-list>

  <app-look-field
    [look]="typed"
    (changed)="controls.photo.setValue($event.photo)"
    (pictureChosen)="choosePicture($event)"
  >
    <app-task-preview [task]="typed" [kind]="routineKey.kind" [buddy]="child?.buddy" />
  </app-look-field>
  @if (isHiddenBySteps(typed)) {
    <p class="note">Each step has its own picture, which your child sees in place of this one.</p>
  }

  <app-voice-field [voice]="typed.voice" (changed)="controls.voice.setValue($event)" />

  <h2 class="section">Steps</h2>
  @if (controls.steps.length > 0) {
    <div class="card steps">
      @for (step of controls.steps.controls; track step) {
        @let name = 'step ' + ($index + 1);
        @let open = step === openStep();
        @let look = lookOf(typed, $index);
        @let own = step.getRawValue();
        <div class="step">
          <button
            type="button"
            class="step-picture"
            [attr.aria-label]="'Picture and voice for ' + name"
            [attr.aria-expanded]="open"
            (click)="openStep.set(open ? null : step)"
          >
            <app-picture [look]="look" />
            <app-icon [name]="open ? 'up' : own.voice ? 'speaker' : 'down'" />
          </button>
          <ion-input
            labelPlacement="stacked"
            autocapitalize="sentences"
            autocomplete="off"
            [label]="'Step ' + ($index + 1)"
            [appAutofocus]="step === addedStep()"
            [formControl]="step.controls.text"
            [errorText]="problemOf(step.controls.text)"
          />
          <button
            type="button"
            class="icon-button"
            [attr.aria-label]="'Remove ' + name"
            (click)="removeStep($index)"
          >
            <app-icon name="close" />
          </button>
        </div>
        @if (open) {
          <div class="step-media">
            <app-look-field
              [owner]="name"
              [field]="'steps.' + $index + '.photo'"
              [look]="{ picture: look.picture, photo: own.photo }"
              (changed)="step.controls.photo.setValue($event.photo)"
              (pictureChosen)="chooseStepPicture(step, $event)"
            >
              <app-task-preview
                [task]="typed"
                [step]="$index"
                [kind]="routineKey.kind"
                [buddy]="child?.buddy"
              />
            </app-look-field>
            @if (own.picture && !own.photo) {
              <button type="button" class="text-button" (click)="step.controls.picture.setValue(null)">
                Use the task’s picture
              </button>
            }
            <app-voice-field
              [owner]="name"
              [field]="'steps.' + $index + '.voice'"
              [voice]="own.voice"
              (changed)="step.controls.voice.setValue($event)"
            />
          </div>
        }
      }
    </div>
    <p class="note">Tap a step’s picture to give it its own picture, photo or voice.</p>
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
        [errorText]="problemOf(controls.minutes)"
      />
    </ion-item>
  </ion-list>

  <h2 class="section">Stars</h2>
  <div class="choices stars" role="radiogroup" aria-label="Stars">
    @for (stars of starChoices; track stars) {
      <label>
        @for (star of starChoices.slice(0, stars); track star) {
          <app-icon name="star" />
        }
        <input
          type="radio"
          name="stars"
          [attr.aria-label]="countOf(stars, 'star')"
          [value]="stars"
          [formControl]="controls.stars"
        />
      </label>
    }
  </div>

  <app-task-options [options]="typed" (changed)="edit.form.patchValue($event)" />

  @if (task) {
    <app-copy-button [routineKey]="routineKey" [taskId]="task.id" />
    <ion-button expand="block" fill="clear" color="danger" (click)="delete(task)">Delete task</ion-button>
  }
</ion-content>
