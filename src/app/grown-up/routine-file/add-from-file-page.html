@let busy = fromFile.checking.busy() || fromFile.applying.busy();
<app-page-header
  [heading]="t('Add from file')"
  [about]="child()?.name"
  [backTo]="routinesUrl"
  [problem]="fromFile.checking.cause() ?? fromFile.applying.problem()"
/>

<ion-content>
  @if (fromFile.file(); as file) {
    @let into = target();
    @let count = into?.tasks?.length ?? 0;
    <app-file-preview [file]="file" />
    <h2 class="section">{{ t('Where it goes') }}</h2>
    <app-child-tabs
      [chosen]="child()"
      (chosenChange)="fromFile.choosePlace({ childId: $event?.id })"
      [attr.inert]="busy ? '' : null"
    />
    <app-select-field
      class="card"
      [label]="t('Routine')"
      [options]="targets()"
      [disabled]="busy"
      [value]="targetId()"
      (valueChange)="fromFile.choosePlace({ childId: child()?.id, routineId: $event })"
    />
    <div aria-live="polite">
      @if (into) {
        @for (note of notes(); track note) {
          <p class="note">{{ note }}</p>
        }
      } @else if (noRoom(); as noRoom) {
        <p class="note">{{ noRoom }}</p>
      }
    </div>
    <ion-button expand="block" [disabled]="busy || (!into && noRoom() !== null)" (click)="add('add')">{{
      t('Add')
    }}</ion-button>
    @if (count > 0) {
      <ion-button expand="block" fill="outline" [disabled]="busy" (click)="add('replace')">{{
        t('Replace')
      }}</ion-button>
    }
    <app-job-progress [label]="t('Adding')" [job]="fromFile.applying" />
    <ion-button expand="block" fill="clear" [disabled]="busy" (click)="fromFile.choose()">{{
      t('Choose another file')
    }}</ion-button>
  } @else {
    @if (fromFile.outcome(); as outcome) {
      <div class="card">
        <p role="status">
          <strong>{{ outcome }}</strong>
        </p>
      </div>
    }
    <div class="card">
      <p>
        {{
          t(
            'Choose the zip file that “Send this routine” made. You will see what it holds before anything is added.'
          )
        }}
      </p>
    </div>
    <ion-button expand="block" [disabled]="busy" (click)="fromFile.choose()">{{
      t('Choose file')
    }}</ion-button>
    <app-job-progress [label]="t('Checking the file')" [job]="fromFile.checking" />
  }
</ion-content>
