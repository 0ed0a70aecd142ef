import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  input,
  linkedSignal,
  signal,
  untracked,
} from '@angular/core';
import { Agendas } from '../../../helpers/agenda/agendas';
import { Announcements } from '../../../helpers/agenda/announcements';
import { Children } from '../../../helpers/children/children';
import { Clock } from '../../../helpers/clock';
import { keepScreenAwake } from '../../../helpers/device/screen-awake';
import { Sound } from '../../../helpers/device/sound';
import { Routines } from '../../../helpers/routines/routines';
import { Runs } from '../../../helpers/runs/runs';
import { ChildSaves } from '../../../helpers/saves/child-saves';
import { Speech } from '../../../helpers/speech/speech';
import { sleepOnChange, TapGuard } from '../../../helpers/taps/tap-guard';
import type { ChildScreen } from '../../../models/agenda/next-screen';
import { buddyOf } from '../../../models/children/buddy';
import type { Child } from '../../../models/children/child';
import type { Look } from '../../../models/media/media';
import { lookOf } from '../../../models/routines/task';
import {
  canSkip,
  type Finisher,
  hasHiddenSteps,
  isAtIt,
  progressOf,
  type Run,
  starsFor,
  type TimerChange,
} from '../../../models/runs/run';
import { type QueuedTask, type RunKey, sameRun } from '../../../models/runs/run-record';
import { appPhrases, phrasesOf } from '../../../models/speech/phrase';
import { LOOK_MS } from '../../../models/taps/press';
import { t } from '../../../models/words';
import { BackArrow } from '../../back-arrow';
import { GateQuestion } from '../../gate/gate-question';
import { Icon } from '../../icon';
import { PictureView } from '../../picture';
import { CalmIcon } from '../calm-icon';
import { ChildNavigation } from '../child-navigation';
import { type ChildPage, ChildShell } from '../child-shell';
import { Cue } from '../cue';
import { Dots } from '../dots';
import { SiblingSwap } from '../sibling-swap';
import { StarTotal } from '../star-total';
import { TimePath } from '../time-path';
import { StarBurst } from './star-burst';
import { StepsButton } from './steps-button';
import { TaskButtons } from './task-buttons';
import { TaskTimer } from './task-timer';
import { TaskWords } from './task-words';
import { WhoseTurn } from './whose-turn';
import { LeadsTo } from '../leads-to';

@Component({
  selector: 'app-player-page',
  imports: [
    LeadsTo,
    BackArrow,
    CalmIcon,
    Cue,
    Dots,
    GateQuestion,
    Icon,
    PictureView,
    TaskTimer,
    SiblingSwap,
    StarBurst,
    StarTotal,
    StepsButton,
    TaskButtons,
    TaskWords,
    TimePath,
    WhoseTurn,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './player-page.html',
  styleUrl: './player-page.css',
})
export class PlayerPage implements ChildPage {
  readonly child = input.required<Child>();
  readonly key = input.required<RunKey>();
  private readonly agendas = inject(Agendas);
  private readonly clock = inject(Clock);
  private readonly routines = inject(Routines);
  private readonly runs = inject(Runs);
  protected readonly t = t;
  protected readonly saves = inject(ChildSaves);
  private readonly shell = inject(ChildShell);
  private readonly sound = inject(Sound);
  private readonly speech = inject(Speech);
  protected readonly children = inject(Children).all;
  protected readonly navigation = inject(ChildNavigation);

  private readonly run = computed(() => this.runs.find(this.key()));
  protected readonly tint = computed(() => this.routines.tintOf(this.key()));
  /** The run as shown: its last task stays up while the final stars burst. */
  protected readonly shown = linkedSignal<Run | undefined, Run | undefined>({
    source: this.run,
    computation: (run, previous) =>
      run && !run.queue[0] && previous?.value && sameRun(run, previous.value) ? previous.value : run,
  });
  private readonly place = computed(() =>
    this.run()
      ?.queue.slice(0, 1)
      .map(({ id, step, known }) => `${id} ${step} ${known}`)
      .join(),
  );
  /** Null in the Older look, and while it walks the time path. */
  protected readonly buddy = computed(() => (this.agendas.walkOf(this.key()) ? null : buddyOf(this.child())));
  /** The gate's question is up, for a task that is done with a grown-up. */
  protected readonly askingGrownUp = linkedSignal({ source: this.place, computation: () => false });
  /** The stars that the last Done paid and what they were for, while they burst. */
  protected readonly burst = signal<{ stars: number; look: Look } | null>(null);
  protected readonly canSkip = canSkip;
  protected readonly hasHiddenSteps = hasHiddenSteps;
  protected readonly lookOf = lookOf;
  protected readonly progressOf = progressOf;
  private announced?: string;

  constructor() {
    const announcements = inject(Announcements);
    const guard = inject(TapGuard);
    // A device left on a task when the family goes out must not stay lit all day.
    keepScreenAwake(() => {
      const run = this.run();
      return run !== undefined && isAtIt(run, this.clock.now());
    });
    sleepOnChange(this.askingGrownUp);
    effect(() => {
      this.place();
      this.key();
      untracked(() => {
        guard.sleep(LOOK_MS);
        this.announce();
      });
    });
    effect((onCleanup) => {
      this.place();
      const key = this.key();
      // The question hides the task's own timer, so its end needs the notice.
      if (this.askingGrownUp()) return untracked(() => onCleanup(announcements.enter({ name: 'question' })));
      untracked(() => {
        if (this.isPlaying()) onCleanup(announcements.enter({ name: 'task', key }));
      });
    });

    effect(() => {
      if (!guard.asleep()) this.sound.prepare();
    });
  }

  screen(): ChildScreen {
    return { name: 'player', run: this.run(), cheering: this.burst() !== null };
  }

  protected readAloud(task: QueuedTask): void {
    this.speech.say(this.child(), phrasesOf(task, task.step));
  }

  protected canRead(task: QueuedTask): boolean {
    return this.speech.canSay(this.child(), phrasesOf(task, task.step));
  }

  protected askGrownUp({ known }: QueuedTask): void {
    this.askingGrownUp.set(true);
    const words = this.child().isOlder ? t('Ask an adult.') : t('Ask a grown-up.');
    this.speech.announce(this.child(), known ? [] : appPhrases(words));
  }

  protected backToTask(): void {
    this.askingGrownUp.set(false);
    this.announced = undefined;
    this.announce();
  }

  protected async finish(run: Run, task: QueuedTask, by: Finisher): Promise<void> {
    this.askingGrownUp.set(false);
    if (!(await this.save(() => this.runs.finishTask(run, task.id, by)))) return;
    this.burst.set({ stars: starsFor(run, task), look: task });
    this.sound.play('star', this.tint());
  }

  protected nextStep({ id, step }: QueuedTask): void {
    void this.save(() => this.runs.nextStep(this.key(), id, step));
  }

  protected showSteps({ id }: QueuedTask): void {
    void this.save(() => this.runs.showSteps(this.key(), id));
  }

  protected skip({ id }: QueuedTask): void {
    void this.save(() => this.runs.skipTask(this.key(), id));
  }

  protected changeTimer({ id }: QueuedTask, change: TimerChange): void {
    void this.save(() => this.runs.changeTimer(this.key(), id, change));
  }

  private async save(change: () => Promise<void>): Promise<boolean> {
    return !this.saves.busy() && this.isPlaying() && this.saves.run(change());
  }

  private isPlaying(): boolean {
    return this.place() !== '' && this.shell.staysOnPage();
  }

  private announce(): void {
    const task = this.run()?.queue[0];
    if (!task || !this.isPlaying()) return;
    // The title comes first unless the child has just heard it, with the step before.
    const phrases = phrasesOf(task, task.step).slice(task.id === this.announced ? 1 : 0);
    this.speech.announce(this.child(), task.known ? [] : phrases);
    this.announced = task.known ? undefined : task.id;
  }
}
