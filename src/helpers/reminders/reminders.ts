import { computed, inject, Injectable, signal } from '@angular/core';
import { isEqual } from 'es-toolkit/predicate';
import { type Observable, Subject } from 'rxjs';
import { SECOND } from '../../models/day';
import {
  calendarAt,
  comingReminders,
  recentReminders,
  wantsReminders,
} from '../../models/reminders/reminders';
import { Children } from '../children/children';
import { Clock } from '../clock';
import { AppState } from '../device/app-state';
import { Notifications, type Permission, type ReminderPlan } from '../device/notifications';
import { noteError } from '../errors';
import { GrownUpAccess } from '../gate/grown-up-access';
import { Routines } from '../routines/routines';
import { Runs } from '../runs/runs';
import { hadReminders, markReminders } from './reminder-mark';

export type ReminderProblem = Exclude<Permission, 'granted'> | 'failed';

const NONE: ReminderPlan = { coming: [], recent: [] };

/** "Remind us": keeps the phone's pending notifications in step with the family's routines. */
@Injectable({ providedIn: 'root' })
export class Reminders {
  private readonly access = inject(GrownUpAccess);
  private readonly children = inject(Children).all;
  private readonly clock = inject(Clock);
  private readonly notifications = inject(Notifications);
  private readonly routines = inject(Routines);
  private readonly runs = inject(Runs);

  private readonly taps = new Subject<void>();
  private readonly found = signal<ReminderProblem | null>(null);
  private readonly isAsking = signal(false);
  private readonly punctual = signal(true);
  private isListening = false;
  private mayHaveSome = hadReminders();
  private queue = Promise.resolve();
  /** The facts last looked at, and the plan that the phone was last given. */
  private seen: unknown;
  private planned: ReminderPlan | null = null;

  /** The routines that have it switched on. */
  readonly switchedOn = computed(() =>
    this.children()
      .flatMap(({ id }) => this.routines.of(id))
      .filter(({ schedule }) => schedule.remind),
  );

  private readonly calendar = computed(() => calendarAt(this.clock.now()));

  /** A new object whenever anything that the plan follows from has changed. */
  private readonly facts = computed(() => {
    const routines = this.switchedOn();
    const runs = routines.length > 0 ? this.children().flatMap(({ id }) => this.runs.of(id)) : [];
    return { routines, runs, calendar: this.calendar() };
  });

  readonly arePossible = this.notifications.exist;
  readonly arePunctual = this.punctual.asReadonly();
  readonly tapped: Observable<void> = this.taps;

  /** Why the reminders that are switched on cannot come. */
  readonly problem = computed(() =>
    this.isAsking() || this.switchedOn().length === 0 ? null : this.found(),
  );

  /** Whether the family is missing any for that reason. */
  readonly areMissed = computed(() => this.problem() !== null && this.switchedOn().some(wantsReminders));

  constructor() {
    if (!this.arePossible) return;
    const { left, returned } = inject(AppState);
    // Ticks keep the work off a tap's path. iOS stops them in the background, so leaving is a last chance.
    this.clock.ticks.subscribe(() => this.check());
    left.subscribe(() => this.check());
    returned.subscribe(() => void this.plan(true));
    void this.plan(true);
  }

  /** For a grown-up's tap. Nothing else asks for permission. */
  async ask(): Promise<void> {
    if (this.access.state() !== 'open' || this.isAsking()) return;
    this.isAsking.set(true);
    await this.access.during(() => this.notifications.ask()).catch(noteError);
    await this.plan(true);
    this.isAsking.set(false);
  }

  /** Settles once the phone has been told all that has been noticed. */
  settled(): Promise<void> {
    return this.queue;
  }

  private check(): void {
    // Each reminder that comes makes room for another.
    const hasRoom = (this.planned?.coming[0]?.at ?? Infinity) <= this.clock.now();
    if (this.facts() === this.seen && !hasRoom) return;
    this.seen = this.facts();
    void this.plan(false);
  }

  private plan(afresh: boolean): Promise<void> {
    return (this.queue = this.queue
      .then(() => (this.switchedOn().length > 0 ? this.match(afresh || !this.planned) : this.clear()))
      .catch((error: unknown) => {
        noteError(error);
        this.found.set('failed');
      }));
  }

  private async match(afresh: boolean): Promise<void> {
    const { routines, runs } = this.facts();
    const now = this.clock.now();
    const plan = {
      coming: comingReminders(routines, runs, now),
      recent: recentReminders(routines, runs, now),
    };
    if (!afresh && isEqual(plan, this.planned)) return;
    this.planned = null;
    this.mayHaveSome = true;
    markReminders(true);
    this.listen();
    const permission = await this.notifications.permission();
    await this.notifications.match(permission === 'granted' ? plan : NONE, afresh);
    this.punctual.set(await this.notifications.arePunctual());
    this.found.set(permission === 'granted' ? null : permission);
    this.planned = plan;
  }

  private async clear(): Promise<void> {
    this.planned = null;
    this.found.set(null);
    if (!this.mayHaveSome) return;
    this.listen();
    await this.notifications.match(NONE, true);
    this.mayHaveSome = false;
    markReminders(false);
  }

  private listen(): void {
    // The plugin keeps a tap until something listens. One that is handed to a grown-up at a switch is an old one.
    const from = this.access.state() === 'open' ? this.clock.now() + SECOND : 0;
    if (!this.isListening) this.notifications.onTap(() => this.clock.now() >= from && this.taps.next());
    this.isListening = true;
  }
}
