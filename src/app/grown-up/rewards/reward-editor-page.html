@let controls = edit.form.controls;
<app-page-header
  [heading]="reward ? t('Edit reward') : t('New reward')"
  [backTo]="rewardsUrl"
  [problem]="edit.saving.problem()"
>
  <ion-button color="primary" (click)="save()">{{ t('Save') }}</ion-button>
</app-page-header>

<ion-content>
  <ion-list inset lines="full" class="apart">
    <ion-item>
      <ion-input
        [label]="t('Title')"
        labelPlacement="stacked"
        [placeholder]="t('Such as baking together')"
        autocapitalize="sentences"
        autocomplete="off"
        [formControl]="controls.title"
        [errorText]="problemOf(controls.title)"
      />
    </ion-item>
    <ion-item>
      <ion-input
        [label]="t('Cost')"
        labelPlacement="stacked"
        [placeholder]="t('In stars')"
        inputmode="numeric"
        autocomplete="off"
        [formControl]="controls.cost"
        [errorText]="problemOf(controls.cost)"
      />
    </ion-item>
  </ion-list>
  <p class="note" aria-live="polite">
    {{ costWarning() ?? t('A young child does best with something a day or two away.') }}
  </p>

  @if (children.length > 1 || reward?.childIds?.length === 0) {
    <h2 class="section">{{ t('For') }}</h2>
    <div class="choices" role="group" [attr.aria-label]="t('For')">
      @for (child of children; track child.id) {
        <label>
          <app-avatar [child]="child" /><bdi>{{ child.name }}</bdi>
          <input
            type="checkbox"
            [checked]="isFor(edit.form.getRawValue(), child.id)"
            (change)="toggle(child.id)"
          />
        </label>
      }
    </div>
    <p class="problem" role="alert">{{ problemOf(controls.childIds) }}</p>
  }

  <h2 class="section">{{ t('Picture') }}</h2>
  <app-look-field
    [look]="edit.form.getRawValue()"
    [photo]="controls.photo"
    (pictureChosen)="choosePicture($event)"
  />

  @if (reward) {
    <ion-button expand="block" fill="clear" color="danger" (click)="delete(reward.id)">{{
      t('Delete reward')
    }}</ion-button>
  }
</ion-content>
