import {
  ChangeDetectionStrategy,
  Component,
  computed,
  DestroyRef,
  ElementRef,
  inject,
  resource,
  signal,
  viewChild,
} from '@angular/core';
import { IonContent } from '@ionic/angular/ion-content';
import { afterPaint } from '../../../helpers/after-paint';
import { Agendas } from '../../../helpers/agenda/agendas';
import { Children } from '../../../helpers/children/children';
import { History } from '../../../helpers/insights/history';
import { InsightsChoice } from '../../../helpers/insights/insights-choice';
import { Mastery } from '../../../helpers/insights/mastery';
import { RecentHistory } from '../../../helpers/insights/recent-history';
import { Routines } from '../../../helpers/routines/routines';
import { Runs } from '../../../helpers/runs/runs';
import { TapGuardedSave } from '../../../helpers/saves/tap-guarded-save';
import { buddyOf } from '../../../models/children/buddy';
import { isDay, MINUTE, shiftDay } from '../../../models/day';
import {
  datesOfWeek,
  describeDuration,
  describeRoutineFigures,
  describeTaskTally,
  headingOf,
  nameOfWeek,
  percentOf,
} from '../../../models/insights/insight-words';
import { insightsOf, isQuiet, mondayOf } from '../../../models/insights/insights';
import { type Suggestion, suggestionOf } from '../../../models/insights/mastery';
import { comparedWeeks, describeKnown } from '../../../models/insights/recent-weeks';
import { t } from '../../../models/words';
import { BuddyFigure } from '../../buddy-figure';
import { Icon } from '../../icon';
import { GROWN_UP_HOME } from '../../links';
import { PictureView } from '../../picture';
import { ChildTabs, injectChosenChild } from '../child-tabs';
import { injectFocusMover } from '../focus-mover';
import { lastLoaded } from '../last-loaded';
import { PageHeader } from '../page-header';
import { UndoToast } from '../undo-toast';
import { KnowsSuggestion } from './knows-suggestion';
import { TaskHint } from './task-hint';
import { WeekChart } from './week-chart';
import { WeeksChart } from './weeks-chart';

@Component({
  selector: 'app-insights-page',
  imports: [
    IonContent,
    BuddyFigure,
    ChildTabs,
    Icon,
    KnowsSuggestion,
    PageHeader,
    PictureView,
    TaskHint,
    WeekChart,
    WeeksChart,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './insights-page.html',
  styleUrl: './insights-page.css',
})
export class InsightsPage {
  private readonly agendas = inject(Agendas);
  private readonly history = inject(History);
  private readonly recent = inject(RecentHistory);
  private readonly routines = inject(Routines);
  private readonly runs = inject(Runs);
  private readonly children = inject(Children);
  private readonly mastery = inject(Mastery);
  private readonly undoToast = inject(UndoToast);
  private readonly moveFocus = injectFocusMover();
  private readonly weekName = viewChild.required<ElementRef<HTMLElement>>('weekName');
  private readonly overTime = viewChild<ElementRef<HTMLElement>>('overTime');
  private readonly firstChoice = injectChosenChild();
  protected readonly t = t;
  protected readonly saving = new TapGuardedSave();
  protected readonly choice = inject(InsightsChoice);
  protected readonly chosen = computed(() => this.children.find(this.choice.childId()) ?? this.firstChoice());
  private readonly childId = computed(() => this.chosen()?.id ?? '');
  protected readonly today = computed(() => this.routines.todayOf(this.childId()));
  /** Null until a grown-up picks a week. */
  private readonly picked = this.choice.monday;
  private readonly thisMonday = computed(() => mondayOf(this.today()));
  protected readonly monday = computed(() => this.picked() ?? this.week()?.monday ?? this.thisMonday());
  protected readonly dates = computed(() => datesOfWeek(this.monday()));
  protected readonly isThisWeek = computed(() => this.monday() === this.thisMonday());

  /** History is read again after any change to the child's routines or runs: an edit from here, or an Undo. */
  private readonly subject = computed(() => ({
    childId: this.childId(),
    thisMonday: this.thisMonday(),
    routines: this.routines.withDeletedOf(this.childId()),
    runs: this.runs.of(this.childId()),
  }));

  protected readonly reading = resource({
    params: () => ({ ...this.subject(), picked: this.picked() }),
    loader: ({ params: { childId, picked, thisMonday } }) =>
      picked ? this.history.week(childId, picked) : this.recent.openingWeek(childId, thisMonday),
  });
  protected readonly week = lastLoaded(this.reading);
  protected readonly insights = computed(() => {
    const week = this.week();
    if (!week) return undefined;
    // The last child's week stays on screen until the next one's has been read.
    const agenda = week.childId === this.childId() ? this.agenda() : this.agendas.of(week.childId);
    return insightsOf(week.monday, this.routines.withDeletedOf(week.childId), week, agenda);
  });

  /** Windows close on the minute, so the weeks are not worked out again at every tick. */
  protected readonly agenda = computed(() => this.agendas.of(this.childId()), {
    equal: (a, b) => a.routines === b.routines && Math.floor(a.now / MINUTE) === Math.floor(b.now / MINUTE),
  });

  /** What is below the week waits until the page has slid in, so that it never holds that up. */
  private readonly hasEntered = signal(false);
  protected readonly trend = resource({
    params: () => (this.hasEntered() ? this.subject() : undefined),
    loader: async ({ params: { childId, thisMonday } }) => {
      await new Promise<void>(afterPaint);
      const weeks = await this.recent.recentWeeks(childId, thisMonday);
      return { childId, weeks, runs: await this.recent.runsForMastery(childId) };
    },
  });
  private readonly lastTrend = lastLoaded(this.trend);
  private readonly ownTrend = computed(() =>
    this.lastTrend()?.childId === this.childId() ? this.lastTrend() : undefined,
  );
  protected readonly recentWeeks = computed(() =>
    comparedWeeks(this.ownTrend()?.weeks ?? [], this.routines.withDeletedOf(this.childId()), this.agenda()),
  );
  protected readonly suggestion = computed(() =>
    suggestionOf(this.ownTrend()?.runs ?? [], this.mastery.countedFrom(), this.agenda()),
  );

  protected readonly homeUrl = GROWN_UP_HOME;
  protected readonly buddyOf = buddyOf;
  protected readonly describeDuration = describeDuration;
  protected readonly describeKnown = describeKnown;
  protected readonly describeRoutineFigures = describeRoutineFigures;
  protected readonly describeTaskTally = describeTaskTally;
  protected readonly headingOf = headingOf;
  protected readonly isQuiet = isQuiet;
  protected readonly nameOfWeek = nameOfWeek;
  protected readonly percentOf = percentOf;

  constructor() {
    inject(DestroyRef).onDestroy(() => this.choice.leave());
  }

  ionViewDidEnter(): void {
    this.hasEntered.set(true);
  }

  protected accept(suggestion: Suggestion): void {
    const { title } = suggestion.task;
    const message = this.mastery.waitsForNextRun(suggestion)
      ? t('“{title}” will be one Done from the next time. Its steps are kept.', { title })
      : t('“{title}” is now one Done. Its steps are kept.', { title });
    void this.answer(async () => void this.undoToast.offer(message, await this.mastery.accept(suggestion)));
  }

  protected putOff({ task }: Suggestion): void {
    void this.answer(() => this.mastery.putOff(task.id));
  }

  /** The card then goes, or is about another task, so the focus must not stay on its button. */
  private async answer(save: () => Promise<void>): Promise<void> {
    if (this.saving.busy() || !(await this.saving.run(save()))) return;
    await this.moveFocus(() => (this.overTime() ?? this.weekName()).nativeElement);
  }

  protected stepBack(): void {
    if (this.week()?.hasEarlier) this.showWeekOf(shiftDay(this.monday(), -7));
  }

  protected stepForward(): void {
    this.showWeekOf(shiftDay(this.monday(), 7));
  }

  protected showWeekOf(day: string): void {
    if (isDay(day)) this.picked.set(day < this.thisMonday() ? mondayOf(day) : this.thisMonday());
  }
}
