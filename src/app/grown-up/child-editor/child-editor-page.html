@let controls = edit.form.controls;
<app-page-header
  [heading]="child ? 'Edit child' : 'New child'"
  [backTo]="homeUrl"
  [problem]="edit.saving.problem()"
>
  <ion-button color="primary" (click)="save()">Save</ion-button>
</app-page-header>

<ion-content>
  <form (submit)="save(); $event.preventDefault()">
    <ion-list inset lines="none" class="apart">
      <ion-item>
        <ion-input
          label="Name"
          labelPlacement="stacked"
          autocapitalize="words"
          autocomplete="off"
          enterkeyhint="done"
          [formControl]="controls.name"
          [errorText]="problemOf(controls.name)"
        />
      </ion-item>
    </ion-list>
  </form>

  <h2 class="section">Avatar</h2>
  <div class="choices avatars" role="radiogroup" aria-label="Avatar">
    @for (avatar of avatars; track avatar) {
      <label>
        <img [appSrcWhenSeen]="art.avatar(avatar)" [alt]="avatar" />
        <input
          type="radio"
          name="avatar"
          [checked]="!controls.photo.value && controls.avatar.value === avatar"
          [disabled]="!free.includes(avatar)"
          (change)="edit.form.patchValue({ avatar, photo: null })"
        />
      </label>
    }
  </div>

  @if (free.length < avatars.length) {
    <p class="note">Faded animals belong to a brother or sister.</p>
  }

  <div class="card photo">
    @if (controls.photo.value) {
      <app-avatar role="img" aria-label="The child’s photo" [child]="edit.form.getRawValue()" />
    }
    <app-photo-buttons
      instead="choose an animal"
      [photo]="controls.photo.value"
      (changed)="controls.photo.setValue($event)"
    />
  </div>

  <h2 class="section">Buddy</h2>
  <div class="choices buddies" role="radiogroup" aria-label="Buddy">
    @for (buddy of buddies; track buddy) {
      <label>
        <app-buddy [buddy]="buddy" [pose]="controls.buddy.value === buddy ? 'cheer' : 'wait'" />
        {{ buddy }}
        <input type="radio" name="buddy" [value]="buddy" [formControl]="controls.buddy" />
      </label>
    }
  </div>

  <ion-list inset lines="none" class="apart">
    <ion-item><ion-toggle [formControl]="controls.readAloud">Read aloud</ion-toggle></ion-item>
  </ion-list>
  <p class="note">Speaks each task as it appears.</p>
  <app-voice-language
    [language]="controls.voiceLanguage.value"
    (changed)="controls.voiceLanguage.setValue($event)"
  />

  @if (child) {
    <app-delete-section action="Delete child" (confirmed)="delete(child.id)">
      This erases <bdi>{{ child.name }}</bdi>’s routines, stars, garden, photos and recordings.
    </app-delete-section>
  }
</ion-content>
