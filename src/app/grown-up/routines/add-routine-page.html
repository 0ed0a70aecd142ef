<app-page-header
  [heading]="source ? t('Make a copy') : t('Add routine')"
  [about]="child?.name"
  [backTo]="backUrl"
  [problem]="edit.saving.problem() ?? adding.problem()"
>
  <ion-button color="primary" (click)="save()">{{ t('Save') }}</ion-button>
</app-page-header>

<ion-content>
  @if (source) {
    <p class="note">
      {{ t('The copy gets the tasks of {name}, with their photos and voice-overs.', source) }}
      @if (source.schedule.enabled && !source.schedule.byHand) {
        {{ t('Choose other days or times, or your child gets both.') }}
      }
    </p>
  } @else {
    <h2 class="section">{{ t('Ready in one tap') }}</h2>
    <div class="rows">
      @for (routine of ready(); track routine.nameKey) {
        <button
          type="button"
          appRoutineRow
          [routine]="routine"
          [note]="has(routine) ? t('Already added') : null"
          [disabled]="has(routine)"
          (click)="addReady(routine)"
        >
          <app-icon [name]="has(routine) ? 'done' : 'plus'" />
        </button>
      }
    </div>
    <div class="rows">
      <button type="button" [appOpens]="fileUrl">
        <span>{{ t('Add from file') }}</span><app-icon name="onward" />
      </button>
    </div>
    <h2 class="section">{{ t('Or make your own') }}</h2>
  }
  @if (source || hasEntered()) {
    <app-name-and-picture [controls]="edit.form.controls">
      <app-when-fields
        [schedule]="edit.form.controls.schedule.value"
        (changed)="change($event)"
        (byHand)="setByHand($event)"
      />
    </app-name-and-picture>
    @if (!source) {
      <p class="note">{{ t('You add its tasks after saving.') }}</p>
    }
  }
</ion-content>
