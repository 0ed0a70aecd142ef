<div class="panel" aria-live="polite">
  <h1>
    <app-icon name="lock" /><span><ng-content /></span>
  </h1>
  @if (hasPassed()) {
    <p class="question">{{ t('One moment…') }}</p>
    <p class="hint"></p>
  } @else if (gate.pauseSeconds() > 0) {
    <p class="question">{{ t("Let's take a short pause.") }}</p>
  } @else {
    <p class="question" id="gate-prompt">{{ prompt() }}</p>
    <p class="hint" id="gate-hint">{{ hint() }}</p>
  }
</div>
<div class="panel">
  @if (hasPassed()) {
    <div class="pause passed"><app-icon name="done" /></div>
  } @else if (gate.pauseSeconds(); as seconds) {
    <p class="pause raised" role="timer">
      {{ t('Try again in {seconds, plural, one {# second} other {# seconds}}', { seconds }) }}
    </p>
  } @else if (challenge() === 'choose') {
    <div class="answers">
      @for (choice of gate.question().choices; track $index) {
        <button type="button" class="raised" (click)="answer('' + choice)">{{ digits(choice) }}</button>
      }
    </div>
  } @else {
    <div class="typed">
      <!-- As a one-time code, so that no password manager keeps the PIN and fills it in for a child. -->
      <label>
        {{ challenge() === 'pin' ? t('PIN') : t('Answer') }}
        <input
          #field
          inputmode="numeric"
          enterkeyhint="go"
          aria-describedby="gate-prompt gate-hint"
          [type]="takesPin() ? 'password' : 'text'"
          [attr.autocomplete]="takesPin() ? 'one-time-code' : 'off'"
          (keydown.enter)="answer(field.value)"
        />
      </label>
      <button type="button" class="big" (click)="answer(field.value)">{{ t('Enter') }}</button>
    </div>
    @if (gate.waitMinutes(); as minutes) {
      <p role="timer">
        {{
          t(
            'In {minutes, plural, one {# minute} other {# minutes}} a sum will let you in. The right PIN cancels that.',
            { minutes }
          )
        }}
      </p>
    } @else if (challenge() === 'pin') {
      <button type="button" class="forgot" (click)="gate.startWaiting()">{{ t('Forgot the PIN?') }}</button>
    } @else if (challenge() === 'harder') {
      <p>{{ t('The right answer removes the forgotten PIN. The PIN itself still works here.') }}</p>
    }
  }
</div>
