import { ChangeDetectionStrategy, Component, DestroyRef, inject, input, signal } from '@angular/core';
import { HOLD_TO_OPEN } from '../../models/gate/gate-record';
import { t } from '../../models/words';
import { injectGateOpener } from '../gate/gate-opener';
import { Icon } from '../icon';
import { GROWN_UP_HOME } from '../links';

const HINT_MS = 3000;

@Component({
  selector: 'app-grown-up-lock',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  styleUrl: './grown-up-lock.css',
  template: `
    <button
      type="button"
      class="round"
      [attr.aria-label]="t('Grown-ups')"
      data-wakeful
      [attr.aria-describedby]="marked() ? 'lock-mark' : null"
      [class.holding]="state() === 'holding'"
      [style.--hold.ms]="holdMs"
      (pointerdown)="hold()"
      (pointerup)="letGo()"
      (pointerleave)="letGo()"
      (pointercancel)="letGo()"
      (contextmenu)="$event.preventDefault()"
      (click)="openUnlessTapped($event)"
    >
      <svg viewBox="0 0 64 64" aria-hidden="true"><circle cx="32" cy="32" r="29" pathLength="1" /></svg>
      <app-icon name="lock" />
      @if (marked()) {
        <span id="lock-mark" role="img" [attr.aria-label]="t('A task is waiting for a grown-up')"></span>
      }
    </button>
    <div role="status">
      @if (state() === 'hinting') {
        <p class="raised">{{ t('Grown-ups: press and hold') }}</p>
      }
    </div>
  `,
})
export class GrownUpLock {
  /** A quiet mark, for a task that waits for a grown-up. */
  readonly marked = input.required<boolean>();
  protected readonly t = t;
  protected readonly state = signal<'idle' | 'holding' | 'hinting'>('idle');
  protected readonly holdMs = HOLD_TO_OPEN;
  private readonly openGate = injectGateOpener();
  private timeout?: number;

  constructor() {
    inject(DestroyRef).onDestroy(() => clearTimeout(this.timeout));
  }

  protected hold(): void {
    this.state.set('holding');
    this.after(HOLD_TO_OPEN, () => this.openGate(GROWN_UP_HOME));
  }

  protected letGo(): void {
    if (this.state() !== 'holding') return;
    this.state.set('hinting');
    this.after(HINT_MS, () => this.state.set('idle'));
  }

  /** A keyboard or screen reader clicks with no click count, or (TalkBack) with the button still down. */
  protected openUnlessTapped(click: MouseEvent): void {
    if (click.detail === 0 || click.buttons === 1) this.openGate(GROWN_UP_HOME);
  }

  private after(ms: number, action: () => void): void {
    clearTimeout(this.timeout);
    this.timeout = setTimeout(action, ms);
  }
}
