<div class="panel" aria-live="polite">
  <h1>
    <app-icon name="lock" /><span><ng-content /></span>
  </h1>
  @if (gate.pauseSeconds() > 0) {
    <p class="question">Let's take a short pause.</p>
  } @else {
    <p class="question" id="gate-prompt">{{ prompt() }}</p>
    <p class="hint" id="gate-hint">{{ hint() }}</p>
  }
</div>
<div class="panel">
  @if (gate.pauseSeconds(); as seconds) {
    <p class="pause raised" role="timer">Try again in {{ countOf(seconds, 'second') }}</p>
  } @else if (challenge() === 'choose') {
    <div class="answers">
      @for (choice of gate.question().choices; track $index) {
        <button type="button" class="raised" (click)="answer('' + choice)">{{ choice }}</button>
      }
    </div>
  } @else {
    <div class="typed">
      <label>
        {{ challenge() === 'pin' ? 'PIN' : 'Answer' }}
        <input
          #field
          inputmode="numeric"
          enterkeyhint="go"
          autocomplete="off"
          aria-describedby="gate-prompt gate-hint"
          [class.secret]="challenge() === 'pin'"
          (keydown.enter)="answer(field.value)"
        />
      </label>
      <button type="button" class="big" (click)="answer(field.value)">Enter</button>
    </div>
    @if (gate.waitMinutes(); as minutes) {
      <p role="timer">
        In {{ countOf(minutes, 'minute') }} a sum will let you in. The right PIN cancels that.
      </p>
    } @else if (challenge() === 'pin') {
      <button type="button" class="forgot" (click)="gate.startWaiting()">Forgot the PIN?</button>
    } @else if (challenge() === 'harder') {
      <p>The right answer removes the forgotten PIN. The PIN itself still works here.</p>
    }
  }
</div>
