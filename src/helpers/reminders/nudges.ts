import { inject, Injectable } from '@angular/core';
import type { Child } from '../../models/children/child';
import { type Instant, shiftDay } from '../../models/day';
import {
  afterNudge,
  goAt,
  isNudgeDue,
  isNudgeSpoken,
  SOONEST_NUDGE,
  USUAL_DAYS,
  usualTimesOf,
} from '../../models/reminders/nudge';
import type { Run } from '../../models/runs/run';
import { type QueuedTask, type RunKey, sameRun } from '../../models/runs/run-record';
import { phrasesOf } from '../../models/speech/phrase';
import { Announcements } from '../agenda/announcements';
import { Children } from '../children/children';
import { Clock } from '../clock';
import { Sound } from '../device/sound';
import { noteError } from '../errors';
import { History } from '../insights/history';
import { Routines } from '../routines/routines';
import { Runs } from '../runs/runs';
import { Speech } from '../speech/speech';

/** What is known of the run that a child was last at. Its goes are named by `goAt`. */
interface Watch {
  readonly key: RunKey;
  readonly spent: Map<string, number>;
  /** Ahead of what is stored, so that neither a slow save nor a full disk brings a second nudge. */
  readonly nudged: Set<string>;
  usualTimes?: ReadonlyMap<string, number> | 'reading';
}

/** "Gentle nudge". It follows the real child screens alone, so "Try it" has none. */
@Injectable({ providedIn: 'root' })
export class Nudges {
  private readonly announcements = inject(Announcements);
  private readonly children = inject(Children);
  private readonly clock = inject(Clock);
  private readonly history = inject(History);
  private readonly routines = inject(Routines);
  private readonly runs = inject(Runs);
  private readonly sound = inject(Sound);
  private readonly speech = inject(Speech);

  private readonly byChild = new Map<string, Watch>();
  private checkedAt = this.clock.now();

  constructor() {
    this.clock.ticks.subscribe(() => {
      const now = this.clock.now();
      this.check(now);
      this.checkedAt = now;
    });
  }

  private check(now: Instant): void {
    const place = this.announcements.audience()?.place;
    if (place?.name !== 'task') return;
    const child = this.children.find(place.key.childId);
    const run = this.runs.find(place.key);
    const task = run?.queue[0];
    if (!child?.nudge || !run || !task) return;

    const watch = this.watchOf(place.key);
    const go = goAt(task, run);
    const shownAt = this.announcements.shownSince();
    const spent = (watch.spent.get(go) ?? 0) + Math.max(0, now - Math.max(this.checkedAt, shownAt));
    watch.spent.set(go, spent);
    // Most tasks are done before any history is needed.
    if (spent < SOONEST_NUDGE || watch.nudged.has(go) || watch.usualTimes === 'reading') return;
    if (!watch.usualTimes) return void this.readUsualTimes(watch);
    if (!isNudgeDue(run, { spent, usual: watch.usualTimes.get(task.id), shownAt }, now)) return;
    watch.nudged.add(go);
    this.nudge(child, run, task);
  }

  private watchOf(key: RunKey): Watch {
    const known = this.byChild.get(key.childId);
    if (known && sameRun(known.key, key)) return known;
    const watch: Watch = { key, spent: new Map(), nudged: new Set() };
    this.byChild.set(key.childId, watch);
    return watch;
  }

  private async readUsualTimes(watch: Watch): Promise<void> {
    const { childId, day } = watch.key;
    watch.usualTimes = 'reading';
    try {
      const past = await this.history.between(childId, shiftDay(day, -USUAL_DAYS), shiftDay(day, -1));
      watch.usualTimes = usualTimesOf(this.routines.get(watch.key), past);
    } catch (error) {
      noteError(error);
      watch.usualTimes = new Map();
    }
  }

  private nudge(child: Child, run: Run, task: QueuedTask): void {
    const phrases = phrasesOf(task, task.step);
    if (isNudgeSpoken(task, child.readAloud) && this.speech.canSay(child, phrases))
      this.speech.announce(child, phrases);
    else this.sound.play('chime', this.routines.tintOf(run));
    this.runs.change(this.routines.get(run), run.day, (each) => afterNudge(each, task.id)).catch(noteError);
  }
}
