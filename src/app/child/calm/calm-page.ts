import {
  ChangeDetectionStrategy,
  Component,
  computed,
  DestroyRef,
  effect,
  inject,
  input,
  signal,
  untracked,
} from '@angular/core';
import { Agendas } from '../../../helpers/agenda/agendas';
import { Announcements } from '../../../helpers/agenda/announcements';
import { CalmSessions } from '../../../helpers/calm-corner/calm-sessions';
import { keepScreenAwake } from '../../../helpers/device/screen-awake';
import { Sound } from '../../../helpers/device/sound';
import { noteError } from '../../../helpers/errors';
import { Runs } from '../../../helpers/runs/runs';
import { Settings } from '../../../helpers/settings/settings';
import { Speech } from '../../../helpers/speech/speech';
import { stopwatch } from '../../../helpers/stopwatch';
import { sleepOnChange } from '../../../helpers/taps/tap-guard';
import type { ChildScreen } from '../../../models/agenda/next-screen';
import {
  breathAt,
  type BreathPhase,
  clampCycles,
  DEFAULT_CYCLES,
  MAX_CYCLES,
  MIN_CYCLES,
} from '../../../models/calm-corner/breathing';
import type { Child } from '../../../models/children/child';
import type { RunKey } from '../../../models/runs/run-record';
import { appPhrases } from '../../../models/speech/phrase';
import { digits, type Message, msg, t } from '../../../models/words';
import { BackArrow } from '../../back-arrow';
import { BuddyFigure } from '../../buddy-figure';
import { Icon } from '../../icon';
import { ChildNavigation } from '../child-navigation';
import type { ChildPage } from '../child-shell';
import { Dots } from '../dots';

/** Long after the last breath, but not all night if the child falls asleep here. */
const AWAKE_SECONDS = 30 * 60;

const WORDS: Record<BreathPhase, Message> = {
  in: msg('Breathe in'),
  hold: msg('Hold'),
  out: msg('Breathe out'),
  finished: msg('Well done'),
};

@Component({
  selector: 'app-calm-page',
  imports: [BackArrow, BuddyFigure, Dots, Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './calm-page.html',
  styleUrl: './calm-page.css',
})
export class CalmPage implements ChildPage {
  readonly child = input.required<Child>();
  /** The run that the child stepped out of, if any. */
  readonly key = input<RunKey>();
  private readonly agendas = inject(Agendas);
  private readonly navigation = inject(ChildNavigation);
  private readonly stopwatch = stopwatch();

  protected readonly t = t;
  protected readonly digits = digits;
  protected readonly soundOn = inject(Settings).get('soundOn');
  protected readonly cycles = signal(DEFAULT_CYCLES);
  protected readonly withSound = signal(false);
  protected readonly breath = computed(() => breathAt(this.stopwatch.seconds(), this.cycles()));
  protected readonly phase = computed(() => this.breath().phase);
  protected readonly tint = computed(() => this.agendas.of(this.child().id).tint);
  protected readonly words = computed(() =>
    this.child().isOlder && this.phase() === 'finished' ? t('Finished') : t(WORDS[this.phase()]),
  );
  protected readonly min = MIN_CYCLES;
  protected readonly max = MAX_CYCLES;

  constructor() {
    const calmSessions = inject(CalmSessions);
    const runs = inject(Runs);
    const sound = inject(Sound);
    const speech = inject(Speech);

    sleepOnChange(() => `${this.withSound()} ${this.phase() === 'finished'}`);
    keepScreenAwake(() => this.stopwatch.seconds() < AWAKE_SECONDS);
    inject(DestroyRef).onDestroy(inject(Announcements).enter({ name: 'calm' }));
    // A child who needs a break gets it even if these cannot be saved.
    effect(() => void runs.pauseTimersOf(this.child().id).catch(noteError));
    inject(DestroyRef).onDestroy(() => void calmSessions.end().catch(noteError));
    const record = computed(() => {
      const { id } = this.child();
      return untracked(() => calmSessions.begin(id));
    });
    effect(() => void record()(this.cycles()).catch(noteError));
    effect(() => {
      const words = this.words();
      untracked(() => speech.announce(this.child(), appPhrases(words)));
    });
    effect((onCleanup) => {
      const phase = this.phase();
      if (!this.withSound() || (phase !== 'in' && phase !== 'out')) return;
      untracked(() => sound.play(phase, this.tint()));
      onCleanup(() => sound.stop());
    });
  }

  screen(): ChildScreen {
    return { name: 'calm' };
  }

  protected changeCycles(by: number): void {
    if (this.phase() === 'finished') this.again();
    this.cycles.update((cycles) => clampCycles(cycles + by));
  }

  protected again(): void {
    this.stopwatch.restart();
  }

  protected goBack(): void {
    const key = this.key();
    if (key) this.navigation.toRun(key);
    else this.navigation.toHome(this.child().id);
  }
}
