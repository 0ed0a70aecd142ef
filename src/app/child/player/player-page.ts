import {
  ChangeDetectionStrategy,
  Component,
  computed,
  DestroyRef,
  effect,
  inject,
  input,
  type InputSignal,
  linkedSignal,
  signal,
  untracked,
} from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { RouterLink } from '@angular/router';
import { Agendas } from '../../../helpers/agendas';
import { AppState } from '../../../helpers/device/app-state';
import { Children } from '../../../helpers/children';
import { Clock } from '../../../helpers/clock';
import { Runs } from '../../../helpers/runs';
import { SaveAttempt } from '../../../helpers/save-attempt';
import { keepScreenAwake } from '../../../helpers/device/screen-awake';
import { Sound } from '../../../helpers/device/sound';
import { Speech } from '../../../helpers/device/speech';
import { settledAfter } from '../../../helpers/tap-guard';
import { playerGivesWay } from '../../../models/agenda';
import type { Child } from '../../../models/child';
import type { Instant } from '../../../models/day';
import {
  canSkip,
  hasLapsed,
  isFinished,
  isOnLastStep,
  type Run,
  type RunKey,
  type TimerChange,
  wasTouchedRecently,
} from '../../../models/run';
import { newWordsOf, type Task, wordsOf } from '../../../models/task';
import { ART } from '../../art';
import { BackArrow } from '../../back-arrow';
import { Icon } from '../../icon';
import { injectLeaveFor } from '../../leave-for';
import { CalmIcon } from '../calm-icon';
import { Cue } from '../cue';
import { Dots } from '../dots';
import { FittedText } from '../fitted-text';
import { homeUrl, playerUrl } from '../links';
import { SaveNotice } from '../save-notice';
import { StarTotal } from '../star-total';
import { TurnAvatar } from '../turn-avatar';
import { RingTimer } from './ring-timer';
import { StarBurst } from './star-burst';

@Component({
  selector: 'app-player-page',
  imports: [
    RouterLink,
    BackArrow,
    CalmIcon,
    Cue,
    Dots,
    FittedText,
    Icon,
    RingTimer,
    SaveNotice,
    StarBurst,
    StarTotal,
    TurnAvatar,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './player-page.html',
  styleUrl: './player-page.css',
})
export class PlayerPage {
  readonly child: InputSignal<Child> = input.required();
  readonly key: InputSignal<RunKey> = input.required();
  private readonly agendas = inject(Agendas);
  private readonly clock = inject(Clock);
  private readonly leaveFor = injectLeaveFor();
  private readonly runs = inject(Runs);
  private readonly sound = inject(Sound);
  private readonly speech = inject(Speech);
  protected readonly children = inject(Children).all;

  private readonly run = computed(() => this.runs.find(this.key()));
  /** The run as shown: its last task stays up while the final stars burst. */
  protected readonly shown = linkedSignal<Run | undefined, Run | undefined>({
    source: this.run,
    computation: (run, previous) => (run && !isFinished(run) ? run : previous?.value),
  });
  private readonly place = computed(() => `${this.shown()?.queue[0]?.id} ${this.shown()?.step}`);
  private readonly settled = settledAfter(this.place);
  protected readonly saving = new SaveAttempt();
  protected readonly ready = computed(
    () => this.settled() && !this.saving.busy() && this.shown() === this.run(),
  );
  /** The stars bursting out of Done, if any. */
  protected readonly burst = signal<number | null>(null);
  protected readonly view = { art: ART, canSkip, homeUrl, isOnLastStep };

  constructor() {
    // A device left on a task when the family goes out must not stay lit all day.
    keepScreenAwake(() => this.runIs(wasTouchedRecently));
    effect(() => {
      this.place();
      untracked(() => this.announce());
    });
    effect(() => {
      const run = this.run();
      if (!run || playerGivesWay(run, this.agendas.of(run.childId), this.clock.now()))
        this.leaveFor(homeUrl(this.child().id));
      else if (isFinished(run) && this.burst() === null) this.leaveFor(`${playerUrl(run)}/complete`);
    });
    effect(() => {
      if (this.settled()) this.sound.prepare();
    });
    inject(AppState)
      .returned.pipe(takeUntilDestroyed())
      .subscribe(() => {
        if (this.runIs(hasLapsed)) this.leaveFor(homeUrl(this.child().id));
      });
    inject(DestroyRef).onDestroy(() => this.speech.stop());
  }

  protected readAloud(task: Task, step: number): void {
    this.speech.say(wordsOf(task, step));
  }

  protected async finish(task: Task): Promise<void> {
    if (!this.ready()) return;
    this.burst.set(task.stars);
    if (await this.saving.run(this.runs.finishTask(this.key(), task.id)))
      this.sound.play('star', this.key().kind);
    else this.burst.set(null);
  }

  protected nextStep(task: Task, step: number): void {
    if (this.ready()) void this.saving.run(this.runs.nextStep(this.key(), task.id, step));
  }

  protected skip(task: Task): void {
    if (this.ready()) void this.saving.run(this.runs.skipTask(this.key(), task.id));
  }

  protected changeTimer(task: Task, change: TimerChange): void {
    if (this.ready()) void this.saving.run(this.runs.changeTimer(this.key(), task.id, change));
  }

  private announce(): void {
    const run = this.shown();
    const task = run?.queue[0];
    if (task) this.speech.announce(this.child(), newWordsOf(task, run.step));
  }

  private runIs(rule: (run: Run, now: Instant) => boolean): boolean {
    const run = this.run();
    return run !== undefined && rule(run, this.clock.now());
  }
}
