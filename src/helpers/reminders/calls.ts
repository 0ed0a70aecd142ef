import { computed, inject, Injectable, signal } from '@angular/core';
import { type Instant, MINUTE } from '../../models/day';
import {
  type Call,
  callOf,
  isAtAnother,
  isBusy,
  LATEST_CALL,
  phrasesOfCalls,
} from '../../models/reminders/call';
import { Agendas } from '../agenda/agendas';
import { Announcements } from '../agenda/announcements';
import { Children } from '../children/children';
import { Clock } from '../clock';
import { Sound } from '../device/sound';
import { Runs } from '../runs/runs';
import { Speech } from '../speech/speech';

/** Long enough to come from another room and see what the chime was for. */
const SHOWN_MS = MINUTE;

const keyOf = ({ child, at }: Call): string => `${child.id} ${at}`;

/** Calls the children as a routine's window begins, on whichever child screen is showing. */
@Injectable({ providedIn: 'root' })
export class Calls {
  private readonly agendas = inject(Agendas);
  private readonly announcements = inject(Announcements);
  private readonly children = inject(Children).all;
  private readonly clock = inject(Clock);
  private readonly runs = inject(Runs);
  private readonly sound = inject(Sound);
  private readonly speech = inject(Speech);

  /** By their child and minute. A clock that is set back repeats none. */
  private readonly noticed = new Map<string, 'waiting' | 'given'>();
  private readonly given = signal<{ calls: readonly Call[]; at: Instant } | null>(null);

  /** It gives way to a timer's end, since a small screen has no room for both. */
  readonly shown = computed(() => {
    const calls = this.given()?.calls;
    return calls && this.isWelcome() && this.announcements.ended().length === 0 ? calls : [];
  });

  constructor() {
    this.clock.ticks.subscribe(() => this.check());
  }

  /** Whether somebody is to be left in peace at the child screen that is, or was last, in front. */
  isBusy(): boolean {
    const place = this.announcements.place();
    const runs = place.name === 'task' ? this.runs.of(place.key.childId) : [];
    return isBusy(place, this.announcements.shownSince(), runs, this.clock.now());
  }

  private isWelcome(): boolean {
    return this.announcements.audience() !== null && !this.isBusy();
  }

  private check(): void {
    const now = this.clock.now();
    const isWelcome = this.isWelcome();
    this.given.update((given) => (given && isWelcome && Math.abs(now - given.at) < SHOWN_MS ? given : null));
    const audience = this.announcements.audience();
    if (!audience) return;
    const calls = this.children().flatMap(
      (child) => callOf(child, this.agendas.of(child.id), audience) ?? [],
    );
    for (const call of calls)
      if (now < call.at + LATEST_CALL && !this.noticed.has(keyOf(call)))
        this.noticed.set(keyOf(call), 'waiting');
    // It also waits for a timer's end to be told.
    if (!isWelcome || this.announcements.ended().length > 0) return;
    const waiting = calls.filter(
      (call) =>
        this.noticed.get(keyOf(call)) === 'waiting' && !isAtAnother(call, this.agendas.of(call.child.id)),
    );
    for (const call of waiting) this.noticed.set(keyOf(call), 'given');
    this.give(waiting, now);
  }

  private give(calls: readonly Call[], now: Instant): void {
    const quietest = calls.find(({ offer }) => offer.tint === 'bedtime') ?? calls[0];
    if (!quietest) return;
    this.given.set({ calls, at: now });
    this.sound.play('chime', quietest.offer.tint);
    const spoken = calls.filter(({ child }) => child.readAloud);
    // By the time that the voice is free, a child may have started.
    if (spoken[0])
      this.speech.interject(spoken[0].child, () =>
        this.isWelcome() ? phrasesOfCalls(spoken, this.children()) : [],
      );
  }
}
