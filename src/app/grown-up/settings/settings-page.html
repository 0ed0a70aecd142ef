<app-page-header heading="Settings" [backTo]="view.home" [problem]="saving.problem()" />

<ion-content>
  <ion-list inset lines="none" class="apart">
    <ion-item>
      <ion-toggle #sound [checked]="settings.get(view.soundOn)" (ionChange)="setSound(sound)"
        >Sound</ion-toggle
      >
    </ion-item>
  </ion-list>
  <p class="note">
    When off, there are no chimes and nothing is read aloud unasked. The speaker button still speaks.
  </p>

  <ion-list inset lines="none" class="apart">
    <ion-item button detail [appOpens]="view.pin">
      <ion-label
        >{{ gate.hasPin() ? 'Change PIN' : 'Set a PIN' }}
        <p>{{ gate.hasPin() ? 'The gate asks for your PIN' : 'The gate asks for a sum' }}</p></ion-label
      >
    </ion-item>
  </ion-list>

  <app-usual-times-section />
  <app-backup-section />
  <app-online-section />

  <h2 class="section">About</h2>
  <ion-list inset lines="full">
    <ion-item>
      <ion-label
        >Children Routine
        <p>Version {{ view.version }}</p></ion-label
      >
    </ion-item>
    <ion-item>
      <ion-label
        >Task pictures and avatars
        <p>Noto Emoji by Google, with reds recoloured. Apache License 2.0.</p></ion-label
      >
    </ion-item>
    <ion-item>
      <ion-label
        >Lettering
        <p>Andika by SIL International. SIL Open Font License 1.1.</p></ion-label
      >
    </ion-item>
  </ion-list>

  <h2 class="section">Your data</h2>
  <p class="note">
    Your family's names, routines, photos and recordings stay on this device, and leave it only in a backup
    that you ask for. Cloud backup is off, so without one, removing the app removes the stars and gardens too.
  </p>
  <app-delete-section action="Delete all data" (confirmed)="deleteEverything()">
    This erases every child, routine, star and garden.
  </app-delete-section>
</ion-content>
