@let left = secondsLeft();
@let action = left !== null ? 'Stop' : voice() ? 'Record again' : 'Record';
<div class="card">
  <div class="buttons">
    <button
      type="button"
      [class.stop]="left !== null"
      [attr.aria-label]="nameFor(action, owner())"
      (click)="recordOrStop()"
    >
      <app-icon [name]="left !== null ? 'stop' : 'microphone'" />{{ action }}
    </button>
    @if (left !== null) {
      <div class="countdown" role="timer">
        {{ left }} s left<span class="meter" [style.--share]="left / limit"></span>
      </div>
    } @else if (voice(); as voice) {
      @let playing = voiceOvers.playing() === voice.file;
      <button
        type="button"
        [attr.aria-label]="nameFor(playing ? 'Pause' : 'Replay', owner())"
        (click)="replayOrHush(voice)"
      >
        <app-icon [name]="playing ? 'pause' : 'play'" />{{ playing ? 'Pause' : 'Replay' }}
      </button>
      <button
        type="button"
        class="quiet"
        [attr.aria-label]="nameFor('Delete recording', owner())"
        (click)="delete()"
      >
        <app-icon name="close" />Delete recording
      </button>
    }
  </div>
  <p class="note" role="status">
    @if (left !== null) {
      Recording. Say it as you would to your child.
    } @else if (voice()) {
      Your child hears this recording.
    } @else {
      Say it in your own voice, in up to {{ limit }} seconds.
    }
  </p>
  <p class="problem" role="alert">{{ attempt.problem() }}</p>
</div>
