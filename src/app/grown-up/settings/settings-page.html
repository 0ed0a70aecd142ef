<app-page-header [heading]="t('Settings')" [backTo]="homeUrl" [problem]="saving.problem()" />

<ion-content>
  <ion-list inset lines="none" class="apart">
    <ion-item>
      <ion-toggle #sound [checked]="settings.get('soundOn')" (ionChange)="setSound(sound)">{{
        t('Sound')
      }}</ion-toggle>
    </ion-item>
  </ion-list>
  <p class="note">
    {{
      t('When off, there are no chimes and nothing is read aloud unasked. The speaker button still speaks.')
    }}
  </p>

  <div class="rows">
    <div>
      <span aria-hidden="true">{{ t('Language') }}</span><app-language-select
        (changing)="saving.run(englishOffer.endAfter($event))"
      />
    </div>
    <button type="button" [appOpens]="pinUrl">
      <span>
        {{ gate.hasPin() ? t('Change PIN') : t('Set a PIN') }}
        <small>{{ gate.hasPin() ? t('The gate asks for your PIN') : t('The gate asks for a sum') }}</small>
      </span>
      <app-icon name="onward" />
    </button>
    <button type="button" [appOpens]="defaultTimesUrl">
      <span
        >{{ t('Default times') }} <small>{{ t('The time windows that new routines get') }}</small></span
      >
      <app-icon name="onward" />
    </button>
  </div>

  <app-backup-section />
  <app-online-section />

  <h2 class="section">{{ t('About') }}</h2>
  <div class="rows">
    <button type="button" [attr.aria-expanded]="showsCredits()" (click)="showsCredits.set(!showsCredits())">
      <span
        >{{ t('Children Routine') }} <small>{{ t('Version {version}', { version }) }}</small></span
      >
      <app-icon [name]="showsCredits() ? 'up' : 'down'" />
    </button>
    @if (showsCredits()) {
      <div>
        <span
          >{{ t('Pictures and avatars') }}
          <small>{{
            t('Mostly Noto Emoji by Google, with reds recoloured. Apache License 2.0.')
          }}</small></span
        >
      </div>
      <div>
        <span
          >{{ t('Lettering') }}
          <small>{{ t('Andika by SIL International. SIL Open Font License 1.1.') }}</small>
          <small>{{ t('Barlow by the Barlow Project Authors. SIL Open Font License 1.1.') }}</small><small>{{
            t('Baloo Bhaijaan by the {authors}. SIL Open Font License 1.1.', { authors: balooAuthors })
          }}</small></span
        >
      </div>
    }
  </div>

  <h2 class="section">{{ t('Your data') }}</h2>
  <p class="note">
    {{
      t(
        "Your family's names, routines, photos and recordings stay on this device, and leave it only in a backup, a routine file or a chart that you ask for. Cloud backup is off, so without a backup of your own, removing the app removes the stars and gardens too."
      )
    }}
  </p>
  @if (!isDataInUse()) {
    <app-delete-section [action]="t('Delete all data')" (confirmed)="deleteEverything()">
      {{ t('This erases every child, routine, star, garden, reward, photo and recording.') }}
      <strong>{{ lastBackup() }}</strong>
      @if (backups.keepsSentFiles) {
        {{
          t(
            'If you have just shared a backup, a routine or a chart, the app keeps its copy until it is next started, an hour or more from now.'
          )
        }}
      }
    </app-delete-section>
  }
</ion-content>
