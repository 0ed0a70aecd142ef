@let left = secondsLeft();
@let action = left !== null ? t('Stop') : value() ? t('Record again') : t('Record');
<div class="card">
  <div class="buttons">
    <button
      type="button"
      [class.stop]="left !== null"
      [attr.aria-label]="nameFor(action, step())"
      (click)="recordOrStop()"
    >
      <app-icon [name]="left !== null ? 'stop' : 'microphone'" />{{ action }}
    </button>
    @if (left !== null) {
      <div class="countdown" role="timer">
        {{ t('{left} s left', { left }) }}<span class="meter" [style.--share]="left / limit"></span>
      </div>
    } @else if (value(); as voice) {
      @let playing = voiceOvers.playing() === voice.file;
      <button
        type="button"
        [attr.aria-label]="nameFor(playing ? t('Stop') : t('Replay'), step())"
        (click)="replayOrHush(voice)"
      >
        <app-icon [name]="playing ? 'stop' : 'play'" />{{ playing ? t('Stop') : t('Replay') }}
      </button>
      <button
        type="button"
        class="quiet"
        [attr.aria-label]="nameFor(t('Delete recording'), step())"
        (click)="delete()"
      >
        <app-icon name="close" />{{ t('Delete recording') }}
      </button>
    }
  </div>
  <p class="note" role="status">
    @if (left !== null) {
      {{ t('Recording. Say it as you would to your child.') }}
    } @else if (value()) {
      {{ t('Your child hears this recording.') }}
    } @else {
      {{ t('Say it in your own voice, in up to {limit} seconds.', { limit }) }}
    }
  </p>
  <p class="problem" role="alert">{{ attempt.problem() }}</p>
</div>
