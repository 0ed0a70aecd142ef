<app-page-header [heading]="t('Today')" [about]="about()" [backTo]="homeUrl" [problem]="saving.problem()">
  <ion-button color="primary" [appOpens]="yesterdayUrl">{{ t('Yesterday') }}</ion-button>
</app-page-header>
<ion-content>
  @if (hasFirstThen()) {
    <p class="note">{{ t('{action}: {what}', { action: t('First, then'), what: t('Showing now') }) }}</p>
  }
  @for (entry of entries(); track entry.routine.routineId) {
    <app-routine-card
      [entry]="entry"
      [actions]="entry.actions"
      [folded]="folded.includes(entry.routine.routineId)"
      [isEarly]="entry.notBefore !== null"
      (chosen)="correctRoutine(entry, $event)"
      (ticked)="tickIfMeant(entry, $event)"
      (taskChosen)="correctTask(entry, $event)"
    />
  } @empty {
    <p class="note">{{ t('Nothing is planned. Add tasks under Routines.') }}</p>
  }
  <p class="note">
    {{
      t(
        'Start now opens a routine whatever the time. Do again earns no second star, and takes none back. Not today lets a task go, with no mark against your child. We did this, or a tick in a circle, gives the stars for what was done away from the app.'
      )
    }}
  </p>
</ion-content>
