@let form = edit.form;
@let value = form.getRawValue();
<app-page-header
  [heading]="t('Days off')"
  [backTo]="homeUrl"
  [problem]="edit.saving.problem() ?? ending.problem()"
>
  <ion-button color="primary" (click)="save()">{{ t('Save') }}</ion-button>
</app-page-header>

<ion-content>
  <app-days-off-list (endedNow)="end($event)" (removed)="remove($event)" />

  <h2 class="section">{{ t('Add days off') }}</h2>
  <div class="choices halves" role="radiogroup" [attr.aria-label]="t('Kind')">
    <label
      >{{ t('Holiday')
      }}<input
        type="radio"
        name="kind"
        [checked]="value.runsLike !== null"
        (change)="form.patchValue({ runsLike: saturday })"
    /></label>
    <label
      >{{ t('Rest day')
      }}<input
        type="radio"
        name="kind"
        [checked]="value.runsLike === null"
        (change)="form.patchValue({ runsLike: null })"
    /></label>
  </div>
  @if (value.runsLike === null) {
    <p class="note">{{ t('For a sick day. Only tasks marked “With a grown-up” stay.') }}</p>
  }

  @if (children.all().length > 1) {
    <div class="choices who" role="radiogroup" [attr.aria-label]="t('Who')">
      <label
        >{{ t('Everyone')
        }}<input type="radio" name="who" [value]="null" [formControl]="form.controls.childId"
      /></label>
      @for (child of children.all(); track child.id) {
        <label
          ><bdi>{{ child.name }}</bdi
          ><input type="radio" name="who" [value]="child.id" [formControl]="form.controls.childId"
        /></label>
      }
    </div>
  }

  <h2 class="section">{{ t('When') }}</h2>
  <div class="choices ranges">
    @for (range of ranges(); track range.name) {
      <label>
        {{ range.name }}
        <input
          type="radio"
          [checked]="range.firstDay === value.firstDay && range.lastDay === value.lastDay"
          (change)="form.patchValue({ firstDay: range.firstDay, lastDay: range.lastDay })"
        />
      </label>
    }
  </div>
  <div class="rows">
    <label
      ><span>{{ t('First day') }}</span
      ><input type="date" [formControl]="form.controls.firstDay"
    /></label>
    <label
      ><span>{{ t('Last day') }}</span
      ><input type="date" [formControl]="form.controls.lastDay"
    /></label>
  </div>
  <p class="problem" role="alert">
    {{ form.touched || value.firstDay ? (firstDayProblem(value) ?? lastDayProblem(value)) : '' }}
  </p>

  @if (value.runsLike !== null) {
    <h2 class="section">{{ t('Each day runs like') }}</h2>
    <div class="choices week" role="radiogroup" [attr.aria-label]="t('Each day runs like')">
      @for (weekday of weekdays; track weekday) {
        <label>
          {{ nameOfWeekday(weekday, 'short') }}
          <input
            type="radio"
            name="like"
            [attr.aria-label]="nameOfWeekday(weekday)"
            [value]="$index"
            [formControl]="form.controls.runsLike"
          />
        </label>
      }
    </div>
  }
  <p class="note">{{ t('After the last day, everything goes back to usual by itself.') }}</p>
</ion-content>
