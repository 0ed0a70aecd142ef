import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  type OnInit,
  untracked,
} from '@angular/core';
import { StoredChoices } from '../../../helpers/garden/stored-choices';
import { Rewards } from '../../../helpers/rewards/rewards';
import { Routines } from '../../../helpers/routines/routines';
import { Runs } from '../../../helpers/runs/runs';
import { Speech } from '../../../helpers/speech/speech';
import type { ChildScreen } from '../../../models/agenda/next-screen';
import type { Child } from '../../../models/children/child';
import { describeGrowth, describeRepeat } from '../../../models/garden/news';
import { describeLevel, levelOf } from '../../../models/rewards/jar';
import { gardenRunsAt, starsOn } from '../../../models/runs/earnings';
import { endedWithRepeat, type RunKey, starsOf } from '../../../models/runs/run-record';
import { appPhrases } from '../../../models/speech/phrase';
import { t } from '../../../models/words';
import { type ChildPage, ChildShell } from '../child-shell';
import { SiblingSwap } from '../sibling-swap';
import { TimePath } from '../time-path';
import { Cheer } from './cheer';
import { GardenNews } from './garden-news';

@Component({
  selector: 'app-complete-page',
  imports: [Cheer, GardenNews, SiblingSwap, TimePath],
  changeDetection: ChangeDetectionStrategy.OnPush,
  styles: `
    app-sibling-swap {
      position: absolute;
      top: 0;
      inset-inline-end: 0;
    }
  `,
  template: `
    @if (stays()) {
      <app-cheer
        [child]="child()"
        [tint]="tint()"
        [heading]="heading()"
        [words]="words()"
        [stars]="starsToday()"
        [jar]="jar()"
        [gained]="gained()"
      >
        <app-garden-news
          [child]="child()"
          [stars]="stars()"
          [tint]="tint()"
          [before]="before()"
          [after]="after()" />
        <app-sibling-swap [child]="child()" /> <app-time-path [child]="child()" [key]="key()"
      /></app-cheer>
    }
  `,
})
export class CompletePage implements ChildPage, OnInit {
  readonly child = input.required<Child>();
  readonly key = input.required<RunKey>();
  private readonly choices = inject(StoredChoices);
  private readonly rewards = inject(Rewards);
  private readonly routines = inject(Routines);
  private readonly shell = inject(ChildShell);
  private readonly runs = inject(Runs);
  private readonly speech = inject(Speech);

  private readonly run = computed(() => this.runs.find(this.key()));
  private readonly recentRuns = computed(() => this.runs.of(this.child().id));

  protected readonly stays = computed(() => this.shell.staysOnPage());
  protected readonly tint = computed(() => this.routines.tintOf(this.key()));
  /** Asked once for each run: marking it as cheered changes the answer, and the news must hold still. */
  protected readonly after = computed(() => {
    const { childId } = this.key();
    return untracked(() =>
      gardenRunsAt(
        this.run(),
        this.runs.earningsOf(childId),
        this.recentRuns(),
        this.runs.shownRunsOf(childId),
      ),
    );
  });
  protected readonly before = computed(() => this.after() - (this.run()?.repeated ? 0 : 1));
  protected readonly heading = computed(() => (this.child().isOlder ? t('Finished') : t('All done!')));
  protected readonly words = computed(() => {
    const [run, { isOlder }] = [this.run(), this.child()];
    return run?.repeated && endedWithRepeat(run)
      ? describeRepeat(isOlder)
      : describeGrowth(this.before(), this.after(), this.choices.of(this.child().id), isOlder);
  });
  protected readonly starsToday = computed(() =>
    t('{count, plural, one {# star} other {# stars}} today', {
      count: starsOn(this.key(), this.recentRuns()),
    }),
  );
  protected readonly stars = computed(() => {
    const run = this.run();
    return run ? starsOf(run) : 0;
  });
  protected readonly gained = computed(() => (this.run()?.repeated ? 0 : this.stars()));
  protected readonly jar = computed(() =>
    this.rewards.jarOf(this.child().id, this.runs.shownStarsOf(this.child().id)),
  );

  screen(): ChildScreen {
    return { name: 'complete', run: this.run() };
  }

  ngOnInit(): void {
    if (!this.stays()) return;
    const jar = this.jar();
    const ofJar = jar?.goal && levelOf(jar) === 1 ? [describeLevel(jar, this.child().isOlder)] : [];
    const cheer = this.child().isOlder ? t('Finished.') : t('All done!');
    this.speech.announce(this.child(), appPhrases(`${cheer} ${this.words()}`, ...ofJar));
    void this.runs.markCheered(this.key());
  }
}
