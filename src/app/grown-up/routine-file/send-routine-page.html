<app-page-header
  [heading]="t('Send this routine')"
  [about]="routine().name"
  [backTo]="backUrl"
  [problem]="job.cause()"
/>

<ion-content>
  <div role="status">
    @if (sent(); as sent) {
      <aside class="card" [attr.aria-label]="sent.fileName">
        <p>
          @switch (sent.delivery) {
            @case ('notSent') {
              {{ t('The file was not sent.') }}
            }
            @case ('saved') {
              {{ t('Saved as {file}.', { file: sent.fileName }) }}
            }
            @case ('offered') {
              {{
                t(
                  'The app cannot see whether it was saved. Look in your downloads, or where you sent it, for {file}.',
                  { file: sent.fileName }
                )
              }}
            }
          }
        </p>
        @for (loss of describeMissingMedia(sent.missingMedia); track loss) {
          <p>
            <strong>{{ loss }}</strong>
          </p>
        }
      </aside>
    }
  </div>
  <div class="card">
    <p>
      {{
        t(
          'One file with the tasks, days and times, for another home to open with “Add from file”. Your child’s name, stars and history stay here.'
        )
      }}
    </p>
  </div>
  @if (named().length > 0) {
    <div class="card">
      <p>
        <strong>{{ t('A child’s name is in these words, which are sent as you typed them:') }}</strong>
      </p>
      <ul>
        @for (words of named(); track words) {
          <li>
            <bdi>{{ words }}</bdi>
          </li>
        }
      </ul>
    </div>
  }
  @if (media(); as media) {
    <ion-list inset lines="none">
      <ion-item>
        <ion-toggle [disabled]="job.busy()" (ionChange)="includesMedia.set($event.detail.checked)">{{
          t('Include photos and voice-overs')
        }}</ion-toggle>
      </ion-item>
    </ion-list>
    <p class="note">
      @if (includesMedia()) {
        {{ media }} {{ t('Anyone who gets the file can see and hear them.') }}
      } @else {
        {{ t('Without them, the other home gets the app’s own pictures and voice.') }}
      }
    </p>
  }
  <ion-button expand="block" [disabled]="job.busy()" (click)="send()">{{ t('Send') }}</ion-button>
  <app-job-progress [label]="t('Making the file')" [job]="job" />
</ion-content>
