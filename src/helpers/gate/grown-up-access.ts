import { inject, Injectable, signal } from '@angular/core';
import { IDLE_LIMIT } from '../../models/gate/gate-record';
import { ATTENTION_SPAN } from '../../models/runs/run';
import { Clock } from '../clock';
import { AppState } from '../device/app-state';

/**
 * `asking` is the gate: only the lock, "Set up" or an interrupted visit lead there, never a URL.
 * `trying` is "Try it", which shows child screens and leads back to grown-up mode.
 */
export type AccessState = 'closed' | 'asking' | 'open' | 'trying';

/** Whether grown-up mode is unlocked. It lives in memory alone. */
@Injectable({ providedIn: 'root' })
export class GrownUpAccess {
  private readonly clock = inject(Clock);
  private readonly current = signal<AccessState>('closed');
  private lastActivity = 0;
  private readonly trips = new Set<unknown>();
  private leftDuringTrial = false;

  readonly state = this.current.asReadonly();
  /** True while the gate's question covers grown-up mode, before paying, sending data or setting a PIN. */
  readonly checking = signal(false);

  constructor() {
    inject(AppState).left.subscribe(() => {
      this.leftDuringTrial = true;
      if (this.current() === 'open' && this.trips.size === 0) this.ask();
    });
    this.clock.ticks.subscribe(() => this.checkTime());
  }

  ask(): void {
    // A picker that never answered must not keep the next visit unlocked.
    this.trips.clear();
    this.enter('asking');
  }

  /** The gate was answered. */
  unlock(): void {
    if (this.current() === 'asking') this.enter('open');
  }

  close(): void {
    this.current.set('closed');
  }

  /** Ends `state`, unless access has already moved on from it. */
  leave(state: AccessState): void {
    if (this.current() === state) this.close();
  }

  noteActivity(): void {
    this.lastActivity = this.clock.now();
  }

  /** Runs a trip that the app itself begins, such as to the camera, without the background locking it. */
  async during<T>(trip: () => Promise<T>): Promise<T> {
    const token = {};
    this.trips.add(token);
    try {
      return await trip();
    } finally {
      this.trips.delete(token);
    }
  }

  beginTrial(): void {
    this.leftDuringTrial = false;
    if (this.current() === 'open') this.enter('trying');
  }

  /** A child may have the device by now, so taps in a trial do not keep the unlock alive. */
  endTrial(): void {
    if (this.current() === 'trying')
      this.enter(this.leftDuringTrial || this.idleFor(IDLE_LIMIT) ? 'asking' : 'open');
  }

  private enter(state: AccessState): void {
    this.current.set(state);
    this.noteActivity();
  }

  private idleFor(ms: number): boolean {
    return Math.abs(this.clock.now() - this.lastActivity) >= ms;
  }

  private checkTime(): void {
    if (!this.idleFor(IDLE_LIMIT)) return;
    // A gate left unattended closes too, or a child could reach its buttons without the hold.
    if (this.current() === 'open') this.ask();
    else this.leave('asking');
    if (this.idleFor(ATTENTION_SPAN)) this.leave('trying');
  }
}
