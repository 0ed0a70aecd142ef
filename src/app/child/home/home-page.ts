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
import { ChildSaves } from '../../../helpers/saves/child-saves';
import { LOADED_SPEECH } from '../../../helpers/speech/loaded-speech';
import { sleepOnChange } from '../../../helpers/taps/tap-guard';
import { describeStart, othersOf, waitFor } from '../../../models/agenda/agenda';
import {
  describeNoRoutine,
  kindWordFor,
  labelOfOther,
  phrasesOfLead,
  titleOfLead,
} from '../../../models/agenda/lead-words';
import type { ChildScreen } from '../../../models/agenda/next-screen';
import type { Offer } from '../../../models/agenda/offer';
import { buddyOf } from '../../../models/children/buddy';
import type { Child } from '../../../models/children/child';
import { lookOf } from '../../../models/routines/task';
import { timerLength } from '../../../models/runs/run';
import { type QueuedTask, sameRun } from '../../../models/runs/run-record';
import { describeTimeLeft, timeLeft } from '../../../models/runs/timer';
import { appPhrases } from '../../../models/speech/phrase';
import { t } from '../../../models/words';
import { BuddyFigure } from '../../buddy-figure';
import { Icon } from '../../icon';
import { PictureView } from '../../picture';
import { CalmIcon } from '../calm-icon';
import { ChildNavigation } from '../child-navigation';
import { type ChildPage, ChildShell } from '../child-shell';
import { Cue } from '../cue';
import { FittedText } from '../fitted-text';
import { GardenThumbnail } from '../garden/garden-thumbnail';
import { GrownUpLock } from '../grown-up-lock';
import { JarButton } from '../jar/jar-button';
import { StarTotal } from '../star-total';
import { TimePath } from '../time-path';
import { TimerRing } from '../timer-ring';
import { TurnAvatar } from '../turn-avatar';
import { WaitSky } from './wait-sky';
import { LeadsTo } from '../leads-to';

const KIND_WORD_MS = 4000;

@Component({
  selector: 'app-home-page',
  imports: [
    LeadsTo,
    BuddyFigure,
    CalmIcon,
    Cue,
    FittedText,
    GardenThumbnail,
    GrownUpLock,
    Icon,
    JarButton,
    PictureView,
    StarTotal,
    TimePath,
    TimerRing,
    TurnAvatar,
    WaitSky,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './home-page.html',
  styleUrl: './home-page.css',
})
export class HomePage implements ChildPage {
  readonly child = input.required<Child>();
  private readonly agendas = inject(Agendas);

  private readonly saves = inject(ChildSaves);
  private readonly shell = inject(ChildShell);
  private readonly speech = inject(LOADED_SPEECH);
  private readonly navigation = inject(ChildNavigation);

  protected readonly t = t;
  protected readonly agenda = computed(() => this.agendas.of(this.child().id));
  protected readonly others = computed(() => othersOf(this.agenda()));

  protected readonly glance = computed(() => this.agendas.glanceAt(this.child().id));
  /** The routine whose time left is shown, if any. */
  protected readonly walking = computed(() => {
    const { state, offer } = this.agenda().lead;
    return offer && state !== 'later' && this.agendas.walkOf(offer) ? offer : null;
  });
  protected readonly kindWord = signal<string | null>(null);

  protected readonly isOlder = computed(() => this.child().isOlder);

  protected readonly buddy = computed(() => buddyOf(this.child()));
  protected readonly title = computed(() =>
    titleOfLead(this.agenda().lead, this.isOlder(), this.agenda().now),
  );

  protected readonly describeNoRoutine = describeNoRoutine;
  protected readonly labelOfOther = labelOfOther;
  protected readonly waitFor = waitFor;
  protected readonly describeStart = describeStart;
  protected readonly lookOf = lookOf;
  private kindWordTimeout?: number;

  constructor() {
    sleepOnChange(() => {
      const { lead, offers } = this.agenda();
      return [lead.state, lead.offer?.routineId, ...offers.map(({ day, state }) => day + state)].join();
    });
    const phrases = computed(() => phrasesOfLead(this.agenda().lead, this.isOlder()));
    const words = computed(() =>
      phrases()
        .map(({ text }) => text)
        .join(),
    );
    effect(() => {
      const speech = this.speech();
      if (!speech) return;
      words();
      untracked(() => {
        if (this.shell.staysOnPage()) speech.announce(this.child(), phrases());
      });
    });
    inject(DestroyRef).onDestroy(() => clearTimeout(this.kindWordTimeout));
  }

  screen(): ChildScreen {
    return { name: 'home' };
  }

  protected start(tapped: Offer): void {
    // The screen can be up to a second behind the clock.
    const offer = this.agendas.exactlyNow(tapped.childId).offers.find((each) => sameRun(each, tapped));
    if (offer?.state === 'open')
      void this.saves.run(this.agendas.start(offer, () => this.navigation.start(offer)));
  }

  protected digitsOf(task: QueuedTask): string {
    return describeTimeLeft(timeLeft(task.timer, timerLength(task), this.agenda().now));
  }

  protected explain(offer: Offer): void {
    const words = kindWordFor(offer, this.isOlder());
    this.kindWord.set(words);
    this.speech()?.announce(this.child(), appPhrases(words));
    clearTimeout(this.kindWordTimeout);
    this.kindWordTimeout = setTimeout(() => this.kindWord.set(null), KIND_WORD_MS);
  }
}
