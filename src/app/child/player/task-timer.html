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
@if (cornered()) {
  <button
    type="button"
    class="ring"
    aria-hidden="true"
    tabindex="-1"
    (pointerdown)="aimedAt = now"
    (click)="toggle($event)"
  ></button>
}
<button
  type="button"
  [attr.aria-label]="t(control().label)"
  (pointerdown)="aimedAt = now"
  (click)="toggle($event)"
>
  <span class="round raised"><app-icon [name]="control().icon" /></span>
</button>
<span class="digits" role="timer">{{ digits() }}</span>
