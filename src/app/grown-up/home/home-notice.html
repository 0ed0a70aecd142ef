@switch (notice()) {
  @case ('english') {
    <app-keep-english />
  }
  @case ('restore') {
    <app-job-progress [label]="t('Restoring')" [job]="restoring.replacing" />
    @if (!restoring.replacing.busy()) {
      <aside class="card" [attr.aria-label]="t('Restore')">
        <p role="status">
          @if (restoring.isRestored()) {
            <strong>{{ t('Restored.') }}</strong> {{ t('The routines, stars and gardens are back.') }}
          } @else {
            <strong>{{ t('The backup was not restored.') }}</strong> {{ restoring.replacing.cause() }}
          }
        </p>
        <div class="actions">
          <ion-button fill="clear" (click)="restoring.forget()">{{ t('OK') }}</ion-button>
        </div>
      </aside>
    }
  }
  @case ('backup') {
    <app-backup-outcome />
  }
  @case ('reminders') {
    <app-reminders-notice />
  }
  @case ('space') {
    <aside class="card" [attr.aria-label]="t('Storage space')">
      <p role="status">
        <strong>{{ t('This device is short of space.') }}</strong>
        {{
          t(
            'New stars and changes cannot be saved until you free some. What is here is safe, and can be backed up.'
          )
        }}
      </p>
      <div class="actions">
        <ion-button fill="clear" (click)="backUp()">{{ t('Back up') }}</ion-button>
      </div>
    </aside>
  }
  @case ('missingMedia') {
    <aside class="card" [attr.aria-label]="t('Missing files')">
      <p>
        <strong>{{ describeMissingMedia(missingMedia.names()).join(' ') }}</strong>
        {{ t('Built-in pictures and speech stand in. Add yours again, or restore a backup that has them.') }}
      </p>
      <div class="actions">
        <ion-button fill="clear" (click)="saving.run(missingMedia.noteSeen())">{{ t('Got it') }}</ion-button>
        <ion-button fill="clear" [appOpens]="restoreUrl">{{ t('Restore from backup') }}</ion-button>
      </div>
    </aside>
  }
}
@if (notice() === 'missingMedia' && saving.problem(); as problem) {
  <p class="problem" role="alert">{{ problem }}</p>
}

<ng-content />

@switch (notice()) {
  @case ('backupDue') {
    <aside class="card" [attr.aria-label]="t('Backup')">
      <p>
        {{
          t('A month or more of stars is only on this device. A backup keeps it safe if the device is lost.')
        }}
      </p>
      <div class="actions">
        <ion-button fill="clear" (click)="backUp()">{{ t('Back up') }}</ion-button>
      </div>
    </aside>
  }
  @case ('pin') {
    <aside class="card" [attr.aria-label]="t('PIN')">
      <p>
        {{
          t(
            'Can a child in your family multiply? A four-digit PIN can guard these pages in place of the sum.'
          )
        }}
      </p>
      <div class="actions">
        <ion-button fill="clear" (click)="saving.run(gate.declinePin())">{{ t('No thanks') }}</ion-button>
        <ion-button fill="clear" [appOpens]="pinUrl">{{ t('Set a PIN') }}</ion-button>
      </div>
    </aside>
  }
  @case ('install') {
    <aside class="card" [attr.aria-label]="t('Install')">
      <p><app-install-steps /></p>
      <div class="actions">
        <ion-button fill="clear" (click)="saving.run(install.noteSeen())">{{ t('Got it') }}</ion-button>
      </div>
    </aside>
  }
}
@if (notice() !== 'missingMedia' && saving.problem(); as problem) {
  <p class="problem" role="alert">{{ problem }}</p>
}
