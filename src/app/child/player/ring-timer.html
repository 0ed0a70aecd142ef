@let now = phase();
<svg viewBox="0 0 100 100" aria-hidden="true">
  <circle class="track" cx="50" cy="50" r="46.5" />
  @if (now !== 'up') {
    <circle
      class="left"
      [class]="now"
      cx="50"
      cy="50"
      r="46.5"
      pathLength="1"
      [style.stroke-dashoffset]="-spent()"
    />
  }
</svg>
@if (now !== 'up') {
  <button type="button" [attr.aria-label]="labels[now]" [attr.aria-disabled]="!ready()" (click)="toggle()">
    <span class="round raised"><app-icon [name]="now === 'running' ? 'pause' : 'play'" /></span>
  </button>
  <span class="digits" role="timer">{{ digits() }}</span>
}
<div role="status">
  @if (now === 'up') {
    <p class="raised">Time's up — finish when ready</p>
  }
</div>
