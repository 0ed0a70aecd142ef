@let controls = edit.form.controls;
@let typed = edit.form.getRawValue();
<app-page-header
  [heading]="task ? t('Edit task') : t('New task')"
  [about]="about()"
  [backTo]="backUrl"
  [problem]="edit.saving.problem()"
>
  <ion-button color="primary" (click)="save()">{{ t('Save') }}</ion-button>
</app-page-header>

<ion-content>
  <ion-list inset lines="none" class="apart">
    <ion-item>
      <ion-input
        [label]="t('Title')"
        labelPlacement="stacked"
        [placeholder]="t('Type one, or choose a picture')"
        autocapitalize="sentences"
        autocomplete="off"
        [formControl]="controls.title"
        [errorText]="problemOf(controls.title)"
      />
    </ion-item>
  </ion-list>

  <app-look-field [look]="typed" [photo]="controls.photo" (pictureChosen)="choosePicture($event)">
    <app-task-preview [task]="typed" [tint]="tint" [child]="child" />
  </app-look-field>
  @if (isHiddenBySteps(typed)) {
    <p class="note">{{ t('Each step has its own picture, which your child sees in place of this one.') }}</p>
  }

  <app-voice-field [formControl]="controls.voice" />

  <h2 class="section">{{ t('Steps') }}</h2>
  @if (controls.steps.length > 0) {
    <div #list class="card steps">
      @for (step of controls.steps.controls; track step) {
        @let number = $index + 1;
        @let open = step === openStep();
        @let look = lookOf(typed, $index);
        @let own = step.getRawValue();
        <div class="step" [class.open]="open">
          <button
            type="button"
            class="step-picture"
            [attr.aria-label]="t('Picture and voice for step {number}', { number })"
            [attr.aria-expanded]="open"
            (click)="openStep.set(open ? null : step)"
          >
            <app-picture [look]="look" />
            <app-icon [name]="open ? 'up' : own.voice ? 'speaker' : 'down'" />
          </button>
          <span class="step-name" aria-hidden="true">{{ t('Step {number}', { number }) }}</span>
          <ion-input
            class="named-outside"
            autocapitalize="sentences"
            autocomplete="off"
            [label]="t('Step {number}', { number })"
            [placeholder]="t('What to do')"
            [appAutofocus]="step === addedStep()"
            [formControl]="step.controls.text"
            [errorText]="problemOf(step.controls.text)"
          />
          <div class="step-actions">
            @if (open && $count > 1) {
              <app-move-buttons
                [position]="$index"
                [count]="$count"
                [upLabel]="t('Move step {number} up', { number })"
                [downLabel]="t('Move step {number} down', { number })"
                (moved)="moveStep($index, $event)"
              />
            }
            <button
              type="button"
              class="icon-button"
              [attr.aria-label]="t('Remove step {number}', { number })"
              (click)="removeStep($index, $event, list)"
            >
              <app-icon name="close" />
            </button>
          </div>
        </div>
        @if (open) {
          <div class="step-media">
            <app-look-field
              [step]="number"
              [look]="{ picture: look.picture, photo: own.photo }"
              [photo]="step.controls.photo"
              (pictureChosen)="chooseStepPicture(step, $event)"
            >
              <app-task-preview [task]="typed" [step]="$index" [tint]="tint" [child]="child" />
            </app-look-field>
            @if (own.picture && !own.photo) {
              <button type="button" class="text-button" (click)="chooseStepPicture(step, null)">
                {{ t('Use the task’s picture') }}
              </button>
            }
            <app-voice-field [step]="number" [formControl]="step.controls.voice" />
          </div>
        }
      }
    </div>
    <p class="note">
      {{ t('Tap a step’s picture to move it, or to give it its own picture, photo or voice.') }}
    </p>
    @if (typed.known) {
      <p class="note">
        {{ t('“Knows this” is on, so your child sees these steps only after tapping the picture.') }}
      </p>
    }
  } @else {
    <p class="note">{{ t('Optional. Steps break a big task into small ones, shown one at a time.') }}</p>
  }
  <p class="problem" role="alert">{{ limitProblem() }}</p>
  <p class="unseen" role="status">{{ announcement() }}</p>
  <ion-button #add expand="block" fill="outline" (click)="addStep()"
    ><app-icon name="plus" />{{ t('Add step') }}</ion-button
  >

  @if (hasEntered()) {
    <ion-list inset lines="none" class="apart">
      <ion-item>
        <ion-input
          [label]="t('Timer minutes')"
          labelPlacement="stacked"
          [placeholder]="t('No timer')"
          inputmode="numeric"
          autocomplete="off"
          [formControl]="controls.minutes"
          [errorText]="problemOf(controls.minutes)"
        />
      </ion-item>
    </ion-list>

    <h2 class="section">{{ t('Stars') }}</h2>
    <div class="choices stars" role="radiogroup" [attr.aria-label]="t('Stars')">
      @for (stars of starChoices; track stars) {
        <label>
          @for (star of starChoices.slice(0, stars); track star) {
            <app-icon name="star" />
          }
          <input
            type="radio"
            name="stars"
            [attr.aria-label]="describeStars(stars)"
            [value]="stars"
            [formControl]="controls.stars"
          />
        </label>
      }
    </div>

    <app-task-options
      [options]="typed"
      [routineWeekdays]="routineWeekdays"
      (changed)="edit.form.patchValue($event)"
    >
      <app-print-button [routineKey]="routineKey" [form]="edit" [task]="onScreen" />
    </app-task-options>

    @if (task) {
      <app-copy-button [routineKey]="routineKey" [form]="edit" [task]="onScreen" />
      <ion-button expand="block" fill="clear" color="danger" (click)="delete(task)">{{
        t('Delete task')
      }}</ion-button>
    }
  }
</ion-content>
