<main class="screen" [attr.data-tint]="tint() === 'bedtime' ? 'bedtime' : 'afterSchool'">
  <div class="bar">
    <app-back-arrow (back)="goBack()" />
    <h1>{{ t('Calm Corner') }}</h1>
    @if (soundOn) {
      <button
        type="button"
        class="round raised"
        [attr.aria-label]="t('Soft sound')"
        [attr.aria-pressed]="withSound()"
        (click)="withSound.set(!withSound())"
      >
        <!-- Notes, since a crossed-out speaker would promise silence while the breaths are spoken. -->
        <svg class="notes" viewBox="0 0 24 24" aria-hidden="true">
          <path d="M9 17.5V6l10-2v11.5" fill="none" />
          <circle cx="6.8" cy="17.5" r="2.2" />
          <circle cx="16.8" cy="15.5" r="2.2" />
          @if (!withSound()) {
            <path d="m3 4 18 17" />
          }
        </svg>
      </button>
    } @else {
      <span class="round"></span>
    }
  </div>

  <div class="spread">
    <div class="stage">
      <div class="full"></div>
      <div class="breath" [style.--fullness]="breath().fullness"></div>
      @if (!child().isOlder) {
        <app-buddy [buddy]="child().buddy" [pose]="phase() === 'finished' ? 'wait' : 'rest'" />
      } @else if (breath().count; as count) {
        <span class="count" aria-hidden="true">{{ digits(count) }}</span>
      } @else {
        <app-icon class="count" name="done" />
      }
      @if (phase() === 'finished') {
        <button
          type="button"
          class="again round raised"
          [attr.aria-label]="t('Breathe again')"
          (click)="again()"
        >
          <app-icon name="again" />
        </button>
      }
    </div>

    <div class="panel">
      <p role="status">{{ words() }}</p>
      <div class="cycles">
        <button
          type="button"
          class="round raised"
          [attr.aria-label]="t('Fewer breaths')"
          data-wakeful
          [disabled]="cycles() === min"
          (click)="changeCycles(-1)"
        >
          <app-icon name="minus" />
        </button>
        <app-dots counts="breaths" [done]="breath().cyclesDone" [total]="cycles()" />
        <button
          type="button"
          class="round raised"
          [attr.aria-label]="t('More breaths')"
          data-wakeful
          [disabled]="cycles() === max"
          (click)="changeCycles(1)"
        >
          <app-icon name="plus" />
        </button>
      </div>
      <button type="button" class="big" (click)="goBack()">
        <app-icon name="done" />{{ t("I'm ready") }}
      </button>
    </div>
  </div>
</main>
