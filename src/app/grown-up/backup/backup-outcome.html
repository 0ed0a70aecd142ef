<app-job-progress [label]="t('Backing up')" [job]="job" />
<p class="problem" role="alert">{{ made() && job.problem() }}</p>
@if (!made() && job.problem(); as problem) {
  <aside #card class="card" tabindex="-1" [attr.aria-label]="t('Backup')">
    <p role="alert">{{ problem }}</p>
    <div class="actions">
      <ion-button fill="clear" (click)="dismiss()">{{ t('Not now') }}</ion-button>
      <ion-button fill="clear" (click)="backUp()">{{ t('Try again') }}</ion-button>
    </div>
  </aside>
} @else if (made(); as made) {
  <aside #card class="card" tabindex="-1" [attr.aria-label]="t('Backup')">
    <div role="status">
      @switch (made.delivery) {
        @case ('saved') {
          <p>
            <strong>{{ t('Backup made.') }}</strong>
            {{ t('Keep the file somewhere other than this device.') }}
          </p>
        }
        @case ('offered') {
          <p>
            <strong>{{ t('Did the backup arrive?') }}</strong>
            {{
              t(
                'The app cannot see whether it was saved. Look in your downloads, or where you sent it, for {file}.',
                { file: made.fileName }
              )
            }}
          </p>
        }
        @case ('notSent') {
          <p>
            <strong>{{ t('The backup is not saved yet.') }}</strong> {{ t('The file is ready to be sent.') }}
          </p>
        }
      }
      @for (loss of describeLosses(made); track loss) {
        <p>
          <strong>{{ loss }}</strong>
        </p>
      }
      @if (made.foundDamage) {
        <p>
          {{ t('The data on this device is damaged. Restoring this backup, or an earlier one, mends it.') }}
        </p>
      }
      @if (describeLosses(made).length > 0) {
        <p>{{ t('Keep your earlier backups too: they may hold what this one lacks.') }}</p>
      }
    </div>
    <div class="actions">
      @switch (made.delivery) {
        @case ('saved') {
          <ion-button fill="clear" (click)="dismiss()">{{ t('OK') }}</ion-button>
        }
        @case ('offered') {
          <ion-button fill="clear" (click)="note('notSent')">{{ t('It is not there') }}</ion-button>
          <ion-button fill="clear" (click)="note('saved')">{{ t('I have it') }}</ion-button>
        }
        @case ('notSent') {
          <ion-button fill="clear" (click)="dismiss()">{{ t('Not now') }}</ion-button>
          <ion-button fill="clear" (click)="backUp(true)">{{ t('Save the file') }}</ion-button>
        }
      }
    </div>
  </aside>
}
