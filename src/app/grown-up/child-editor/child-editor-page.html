@let controls = edit.form.controls;
<app-page-header
  [heading]="child ? t('Edit child') : t('New child')"
  [about]="child?.name"
  [backTo]="homeUrl"
  [problem]="edit.saving.problem()"
>
  <ion-button color="primary" (click)="save()">{{ t('Save') }}</ion-button>
</app-page-header>

<ion-content>
  <form (submit)="save(); $event.preventDefault()">
    <ion-list inset lines="none" class="apart">
      <ion-item>
        <ion-input
          [label]="t('Name')"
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

  <h2 class="section">{{ t('Avatar') }}</h2>
  <div class="choices avatars" role="radiogroup" [attr.aria-label]="t('Avatar')">
    @for (avatar of avatars; track avatar) {
      <label>
        <img [appSrcWhenSeen]="art.avatar(avatar)" [alt]="t(avatarNames[avatar])" />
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
    <p class="note">{{ t('Faded animals belong to a brother or sister.') }}</p>
  }

  <div class="card photo">
    @if (controls.photo.value) {
      <app-avatar role="img" [attr.aria-label]="t('The child’s photo')" [child]="edit.form.getRawValue()" />
    }
    <app-photo-buttons [instead]="t('Or choose an animal.')" [formControl]="controls.photo" />
  </div>

  <!-- It stays until the look is saved, or the choice below would move from under the finger. -->
  @if (!child?.isOlder || !controls.isOlder.value) {
    <h2 class="section">{{ t('Buddy') }}</h2>
    <div class="choices buddies" role="radiogroup" [attr.aria-label]="t('Buddy')">
      @for (buddy of buddies; track buddy) {
        <label>
          <app-buddy [buddy]="buddy" [pose]="controls.buddy.value === buddy ? 'cheer' : 'wait'" />
          {{ t(buddyNames[buddy]) }}
          <input type="radio" name="buddy" [value]="buddy" [formControl]="controls.buddy" />
        </label>
      }
    </div>
  }

  @if (hasEntered()) {
    <ion-list inset lines="none" class="apart">
      <ion-item
        ><ion-toggle [formControl]="controls.readAloud">{{ t('Read aloud') }}</ion-toggle></ion-item
      >
    </ion-list>
    <p class="note">{{ t('Speaks each task as it appears.') }}</p>
    <div aria-live="polite">
      @if (voiceProblem(); as problem) {
        <aside class="card">{{ problem }}</aside>
      }
    </div>

    <app-fold
      #fold
      [inUse]="controls.isOlder.value || controls.nudge.value || controls.voiceLanguage.value !== null"
      [hasProblem]="false"
    >
      @if (fold.open()) {
        <app-voice-language
          [language]="controls.voiceLanguage.value"
          (changed)="controls.voiceLanguage.setValue($event)"
        />
        <div class="choices looks" role="radiogroup" aria-labelledby="look">
          <span id="look">{{ t('Look') }}</span>
          <label
            >{{ t('Younger')
            }}<input type="radio" name="isOlder" [value]="false" [formControl]="controls.isOlder"
          /></label>
          <label
            >{{ t('Older')
            }}<input type="radio" name="isOlder" [value]="true" [formControl]="controls.isOlder"
          /></label>
        </div>
        <div aria-live="polite">
          @if (controls.isOlder.value) {
            <p class="note">
              {{ t('For about eight and up: no buddy, quieter colours and minutes in digits.') }}
            </p>
          }
        </div>
        @if (controls.isOlder.value && swappable.length > 0) {
          <ion-list inset lines="none">
            <ion-item>
              <ion-toggle [formControl]="controls.swapsStarters"
                ><span class="wrapping">{{ t('Use older starter routines') }}</span></ion-toggle
              >
            </ion-item>
          </ion-list>
          <p class="note">
            {{
              t(
                '{count, plural, one {Replaces the tasks of the starter routine whose tasks you have not changed.} other {Replaces the tasks of the # starter routines whose tasks you have not changed.}} Times and stars stay.',
                { count: swappable.length }
              )
            }}
          </p>
        }

        <app-nudge-switch [control]="controls.nudge" />
      }
    </app-fold>

    @if (child) {
      <app-delete-section [action]="t('Delete child')" (confirmed)="delete(child.id)">
        {{ t('This erases {name}’s routines, stars, garden, photos and recordings.', { name: child.name }) }}
      </app-delete-section>
    }
  }
</ion-content>
