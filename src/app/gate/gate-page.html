<main class="screen" data-tint="afterSchool">
  <div class="bar"><app-back-arrow to="/" /></div>
  <div class="spread">
    <div class="panel" aria-live="polite">
      <h1><app-icon name="lock" />Grown-ups only</h1>
      @if (access.pauseSeconds() > 0) {
        <p class="question">Let's take a short pause.</p>
      } @else {
        <p class="question">{{ access.question().text }}</p>
        <p class="hint">{{ missed() ? 'Not quite. Try this one.' : '' }}</p>
      }
    </div>
    <div class="panel">
      @if (access.pauseSeconds(); as seconds) {
        <p class="pause raised" role="timer">Try again in {{ countOf(seconds, 'second') }}</p>
      } @else {
        <div class="answers">
          @for (choice of access.question().choices; track $index) {
            <button type="button" class="raised" (click)="answer(choice)">{{ choice }}</button>
          }
        </div>
      }
    </div>
  </div>
</main>
