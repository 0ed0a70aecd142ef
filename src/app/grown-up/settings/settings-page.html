<app-page-header heading="Settings" [backTo]="homeUrl" [problem]="saving.problem()" />

<ion-content>
  <ion-list inset lines="none" class="apart">
    <ion-item>
      <ion-toggle #sound [checked]="settings.get(soundOn)" (ionChange)="setSound(sound)">Sound</ion-toggle>
    </ion-item>
  </ion-list>
  <p class="note">
    When off, there are no chimes and nothing is read aloud unasked. The speaker button still speaks.
  </p>

  <div class="rows">
    <button type="button" [appOpens]="pinUrl">
      <span>
        {{ gate.hasPin() ? 'Change PIN' : 'Set a PIN' }}
        <small>The gate asks for {{ gate.hasPin() ? 'your PIN' : 'a sum' }}</small>
      </span>
      <app-icon name="onward" />
    </button>
    <button type="button" [appOpens]="usualTimesUrl">
      <span>Default times <small>The time windows that new routines get</small></span>
      <app-icon name="onward" />
    </button>
  </div>

  <app-backup-section />
  <app-online-section />

  <h2 class="section">About</h2>
  <div class="rows">
    <div>
      <span
        >Children Routine <small>Version {{ version }}</small></span
      >
    </div>
    <div>
      <span
        >Pictures and avatars
        <small>Mostly Noto Emoji by Google, with reds recoloured. Apache License 2.0.</small></span
      >
    </div>
    <div>
      <span>Lettering <small>Andika by SIL International. SIL Open Font License 1.1.</small></span>
    </div>
  </div>

  <h2 class="section">Your data</h2>
  <p class="note">
    Your family's names, routines, photos and recordings stay on this device, and leave it only in a backup
    that you ask for. Cloud backup is off, so without one, removing the app removes the stars and gardens too.
  </p>
  <app-delete-section action="Delete all data" (confirmed)="deleteEverything()">
    This erases every child, routine, star, garden, reward, photo and recording.
  </app-delete-section>
</ion-content>
