<app-page-header
  [heading]="t('Restore')"
  [backTo]="hasFamily() ? settingsUrl : '/'"
  [problem]="checking.cause() ?? replacing.problem() ?? erasing.problem()"
/>

<ion-content>
  @if (backup(); as backup) {
    <h2 class="section">{{ t('Backup of {when}', { when: describeDateAndTime(backup.createdAt) }) }}</h2>
    @if (describeMedia(backup.mediaNames); as media) {
      <p class="note">{{ media }}</p>
    }
    @if (hasFamily() && !isRestored() && !replacing.busy()) {
      <app-restore-comparison [backup]="backup" />
    } @else {
      <div class="rows" role="list">
        @for (child of backup.children; track $index) {
          <div role="listitem">
            <span
              ><bdi>{{ child.name }}</bdi
              ><small>{{ describeStars(child.stars) }}</small></span
            >
          </div>
        }
      </div>
    }

    @for (loss of describeLosses(backup); track loss) {
      <p class="problem">{{ loss }}</p>
    }

    @if (isRestored()) {
      <aside class="card" [attr.aria-label]="t('Restored')">
        <p role="status">
          <strong>{{ t('Restored.') }}</strong> {{ t('The routines, stars and gardens are back.') }}
        </p>
      </aside>
      <ion-button expand="block" (click)="finish()">{{ t('Continue') }}</ion-button>
    } @else if (!replacing.busy()) {
      @if (hasFamily()) {
        <app-delete-section [action]="t('Restore')" prominent (confirmed)="restore(backup)">
          {{ t('Every child, routine and star on this device is erased, and the backup takes their place.') }}
        </app-delete-section>
      } @else if (holdsOldData) {
        <app-delete-section [action]="t('Restore')" prominent (confirmed)="restore(backup)">
          {{ t('The data that could not be read is erased, and the backup takes its place.') }}
        </app-delete-section>
      } @else {
        <ion-button expand="block" (click)="restore(backup)">{{ t('Restore') }}</ion-button>
      }
      <ion-button expand="block" fill="clear" (click)="choose()">{{ t('Choose another file') }}</ion-button>
    }
  } @else {
    <div class="card">
      <p>
        {{
          t(
            'Choose the zip file that “Back up” made, on this device or any other. You will see its date, children and stars before anything changes.'
          )
        }}
      </p>
    </div>
    <ion-button expand="block" [disabled]="checking.busy()" (click)="choose()">{{
      t('Choose file')
    }}</ion-button>
    @if (holdsOldData && !checking.busy()) {
      <h2 class="section">{{ t('Save what is left') }}</h2>
      <p class="note">
        {{ t('Much of the data may still be readable. Back that up first, then restore the file here.') }}
      </p>
      <ion-button expand="block" fill="outline" [disabled]="backingUp.busy()" (click)="backUp()">{{
        t('Back up what can be read')
      }}</ion-button>
      <app-backup-outcome />
    }
    @if (openProblem && !checking.busy() && !backingUp.busy()) {
      <h2 class="section">{{ t('No backup?') }}</h2>
      <app-delete-section [action]="t('Start again')" (confirmed)="startAgain()">
        {{ t('This erases whatever is left of the old data, and leads to set-up.') }}
      </app-delete-section>
    }
  }
  <app-job-progress [label]="t('Checking the backup')" [job]="checking" />
  <app-job-progress [label]="t('Restoring')" [job]="replacing" />
</ion-content>
