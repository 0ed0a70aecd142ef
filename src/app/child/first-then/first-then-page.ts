import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  input,
  linkedSignal,
  untracked,
} from '@angular/core';
import { Agendas } from '../../../helpers/agenda/agendas';
import { Announcements } from '../../../helpers/agenda/announcements';
import { Sound } from '../../../helpers/device/sound';
import { FirstThenEdits } from '../../../helpers/first-then/first-then-edits';
import { FirstThens } from '../../../helpers/first-then/first-thens';
import { ChildSaves } from '../../../helpers/saves/child-saves';
import { Speech } from '../../../helpers/speech/speech';
import { TapGuard } from '../../../helpers/taps/tap-guard';
import { type ChildScreen, runToReturnTo } from '../../../models/agenda/next-screen';
import type { Child } from '../../../models/children/child';
import type { FirstThen } from '../../../models/first-then/first-then';
import { captionOf, phrasesOfFirstThen } from '../../../models/first-then/first-then-words';
import { LOOK_MS } from '../../../models/taps/press';
import { t } from '../../../models/words';
import { Icon } from '../../icon';
import { PictureView } from '../../picture';
import { CalmIcon } from '../calm-icon';
import type { ChildPage } from '../child-shell';
import { GrownUpLock } from '../grown-up-lock';
import { TurnAvatar } from '../turn-avatar';
import { LeadsTo } from '../leads-to';

/** Two pictures side by side. The one whose turn it is is the larger. */
@Component({
  selector: 'app-first-then-page',
  imports: [LeadsTo, CalmIcon, GrownUpLock, Icon, PictureView, TurnAvatar],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './first-then-page.html',
  styleUrl: './first-then-page.css',
})
export class FirstThenPage implements ChildPage {
  readonly child = input.required<Child>();
  private readonly agendas = inject(Agendas);
  private readonly edits = inject(FirstThenEdits);
  private readonly firstThens = inject(FirstThens);
  private readonly saves = inject(ChildSaves);
  private readonly sound = inject(Sound);
  private readonly speech = inject(Speech);

  protected readonly t = t;
  protected readonly captionOf = captionOf;
  /** It stays up while the child is being taken back. */
  protected readonly shown = linkedSignal<FirstThen | undefined, FirstThen | undefined>({
    source: () => this.firstThens.of(this.child().id),
    computation: (now, previous) => now ?? previous?.value,
  });
  protected readonly tint = computed(() => this.agendas.of(this.child().id).tint);
  protected readonly glance = computed(() => this.agendas.glanceAt(this.child().id));
  protected readonly returnsToRun = computed(() => runToReturnTo(this.agendas.of(this.child().id)) !== null);
  private readonly phrases = computed(() => {
    const shown = this.shown();
    return shown ? phrasesOfFirstThen(shown) : [];
  });

  constructor() {
    const guard = inject(TapGuard);
    const firstDone = computed(() => this.shown()?.firstDoneAt);
    const announcements = inject(Announcements);
    effect((onCleanup) => {
      firstDone();
      untracked(() => {
        onCleanup(announcements.enter({ name: 'firstThen' }));
        guard.sleep(LOOK_MS);
        this.speech.announce(this.child(), this.phrases());
      });
    });
  }

  screen(): ChildScreen {
    return { name: 'firstThen' };
  }

  protected canRead(): boolean {
    return this.speech.canSay(this.child(), this.phrases());
  }

  protected readAloud(): void {
    this.speech.say(this.child(), this.phrases());
  }

  protected async finishFirst(): Promise<void> {
    if (await this.saves.run(this.edits.finishFirst(this.child().id))) this.sound.play('plant', this.tint());
  }

  protected end(): void {
    void this.saves.run(this.edits.leave(this.child().id));
  }
}
