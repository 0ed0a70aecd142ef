@let chosen = edit.form.getRawValue();
<app-page-header
  [heading]="t('First, then')"
  [about]="child?.name"
  [backTo]="homeUrl"
  [problem]="edit.saving.problem() ?? (edit.form.touched ? problemOf(edit.form) : null)"
>
  @if (isShowing()) {
    <ion-button color="primary" (click)="end()">{{ t('End now') }}</ion-button>
  }
</app-page-header>

<ion-content>
  @if (isShowing()) {
    <p class="note">{{ t('One is showing now. A new one takes its place.') }}</p>
  }
  <div class="choices" role="radiogroup" [attr.aria-label]="t('First, then')">
    @for (side of sides; track side.slot) {
      @let look = chosenLook(chosen[side.slot]);
      <label>
        <span class="plate" [class.empty]="!look">
          @if (look) {
            <app-picture [look]="look" />
          }
        </span>
        <span
          ><b>{{ t(side.name) }}</b
          >&ngsp;<small>{{ look ? captionOf(look) || t('Your photo') : t('Not chosen') }}</small></span
        >
        <input type="radio" name="side" [checked]="slot() === side.slot" (change)="show(side.slot)" />
      </label>
    }
  </div>
  @for (side of sides; track side.slot) {
    <div class="card" [hidden]="slot() !== side.slot">
      <app-photo-buttons [formControl]="edit.form.controls[side.slot].controls.photo" />
    </div>
  }
  <div class="pictures">
    <input
      #field
      type="search"
      [attr.aria-label]="t('Search pictures')"
      [placeholder]="t('Search: teeth, shoes, swimming…')"
      autocomplete="off"
      autocapitalize="none"
      enterkeyhint="search"
      [value]="search()"
      (input)="search.set(field.value)"
      (keydown.enter)="field.blur()"
    />
    <app-picture-tiles
      [look]="chosen[slot()]"
      [search]="search()"
      [usual]="usual[slot()]"
      (pictureChosen)="choose({ picture: $event })"
      (photoChosen)="choose({ photo: $event })"
    />
  </div>
</ion-content>

<ion-footer class="ion-no-border">
  <ion-button expand="block" (click)="handOver()">{{ t('Hand over') }}</ion-button>
</ion-footer>
