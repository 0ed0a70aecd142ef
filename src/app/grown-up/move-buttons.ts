import { ChangeDetectionStrategy, Component, inject, input, output } from '@angular/core';
import { TapGuard } from '../../helpers/taps/tap-guard';
import { Icon } from '../icon';
import { injectFocusMover } from './focus-mover';

/** Moves a row up or down its list, for whoever cannot drag it. */
@Component({
  selector: 'app-move-buttons',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <button
      #up
      type="button"
      class="icon-button"
      [attr.aria-label]="upLabel()"
      [attr.aria-disabled]="position() === 0"
      (click)="moveTo(position() - 1, up)"
    >
      <app-icon name="up" />
    </button>
    <button
      #down
      type="button"
      class="icon-button"
      [attr.aria-label]="downLabel()"
      [attr.aria-disabled]="position() === count() - 1"
      (click)="moveTo(position() + 1, down)"
    >
      <app-icon name="down" />
    </button>
  `,
  styles: `
    :host {
      display: contents;
    }
  `,
})
export class MoveButtons {
  readonly position = input.required<number>();
  readonly count = input.required<number>();
  readonly upLabel = input.required<string>();
  readonly downLabel = input.required<string>();
  /** With the row's new position. */
  readonly moved = output<number>();
  private readonly guard = inject(TapGuard);
  private readonly moveFocus = injectFocusMover();

  protected moveTo(position: number, button: HTMLElement): void {
    if (position < 0 || position >= this.count()) return;
    // Another row's button comes under the finger.
    this.guard.sleep();
    this.moved.emit(position);
    // A row that is moved in the page loses focus.
    void this.moveFocus(() => button);
  }
}
