import { afterEveryRender, DestroyRef, Directive, ElementRef, inject } from '@angular/core';
import { TapGuard } from '../helpers/taps/tap-guard';
import { type Box, liftsNear } from '../models/taps/press';

const CONTROLS = 'button, ion-button, ion-back-button, ion-item[button], .choices label';
const CHILD_CONTROLS = '.screen button';
/** `data-wakeful` marks a control that takes every tap, and `data-saving` those that wait for a save. */
const SLEEPERS = `${CHILD_CONTROLS}:not([data-wakeful])`;

interface Press {
  readonly control: HTMLButtonElement;
  /** Where it was when the finger landed. A notice or a timer's end can move it. */
  readonly box: Box;
  readonly changes: number;
  readonly scrolled: number;
}

/**
 * How every control answers a finger. It gets `data-pressed` the moment one lands, where `:active` and
 * Ionic would wait to see whether it scrolls. Child controls also sleep with the tap guard, and are
 * clicked from here: a browser sends no click for a finger that slid, or while another is down.
 */
@Directive({ selector: '[appPresses]', host: { '[class.asleep]': 'guard.asleep()' } })
export class Presses {
  protected readonly guard = inject(TapGuard);
  private readonly marked = new Map<number, Element>();
  private readonly presses = new Map<number, Press>();

  constructor() {
    const root = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    const listening = new AbortController();
    inject(DestroyRef).onDestroy(() => listening.abort());
    const options = { capture: true, signal: listening.signal };
    addEventListener('pointerdown', (event) => this.mark(event), options);
    addEventListener('pointerup', (event) => this.unmark(event), options);
    addEventListener('pointercancel', (event) => this.unmark(event), options);
    addEventListener('keydown', ({ repeat }) => repeat && this.guard.noteFingerDown(), options);
    // Touch events, because pointer events end for every finger once a resting one starts to scroll.
    addEventListener('touchstart', (event) => this.land(event), options);
    addEventListener('touchend', (event) => this.lift(event), options);
    addEventListener('click', (event) => this.ignoreIfAsleep(event), options);
    afterEveryRender(() => {
      for (const control of root.querySelectorAll(SLEEPERS)) {
        const asleep = this.isAsleep(control) ? 'true' : null;
        if (control.ariaDisabled !== asleep) control.ariaDisabled = asleep;
      }
    });
  }

  private mark(event: PointerEvent): void {
    this.guard.noteFingerDown();
    this.unmark(event);
    const control = (event.target as Element).closest(CONTROLS);
    if (!control || this.isAsleep(control)) return;
    control.setAttribute('data-pressed', '');
    this.marked.set(event.pointerId, control);
  }

  private unmark({ pointerId }: PointerEvent): void {
    this.marked.get(pointerId)?.removeAttribute('data-pressed');
    this.marked.delete(pointerId);
  }

  private land({ changedTouches }: TouchEvent): void {
    for (const { identifier, target } of Array.from(changedTouches)) {
      const control = (target as Element).closest<HTMLButtonElement>(CHILD_CONTROLS);
      // A control that is asleep may wake before the finger lifts.
      if (control)
        this.presses.set(identifier, {
          control,
          box: control.getBoundingClientRect(),
          changes: this.guard.changes,
          scrolled: scrollOf(control),
        });
      else this.presses.delete(identifier);
    }
  }

  private lift(event: TouchEvent): void {
    // Stops the browser's own click, which would be a second one.
    if (event.cancelable && (event.target as Element).closest(CHILD_CONTROLS)) event.preventDefault();
    for (const { identifier, clientX, clientY } of Array.from(event.changedTouches)) {
      const press = this.presses.get(identifier);
      this.presses.delete(identifier);
      if (!press || press.control.disabled || press.scrolled !== scrollOf(press.control)) continue;
      const isStale = press.changes !== this.guard.changes && press.control.matches(SLEEPERS);
      if (!isStale && liftsNear(press.box, clientX, clientY))
        press.control.dispatchEvent(new MouseEvent('click', { bubbles: true, cancelable: true, detail: 1 }));
    }
  }

  private ignoreIfAsleep(click: MouseEvent): void {
    if (!this.isAsleep(click.target as Element)) return;
    click.stopPropagation();
    click.preventDefault();
  }

  private isAsleep(element: Element): boolean {
    return !!element.closest(SLEEPERS) && (this.guard.asleep() || !!element.closest('[data-saving]'));
  }
}

/** A screen scrolls only when text is enlarged. A finger that scrolled it was not pressing. */
function scrollOf(control: Element): number {
  return control.closest('.screen')?.scrollTop ?? 0;
}
