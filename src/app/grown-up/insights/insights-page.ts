import { ChangeDetectionStrategy, Component, computed, inject, resource, signal } from '@angular/core';
import { IonContent } from '@ionic/angular/ion-content';
import { Agendas } from '../../../helpers/agenda/agendas';
import { History } from '../../../helpers/insights/history';
import { Routines } from '../../../helpers/routines/routines';
import { type Day, isDay, shiftDay } from '../../../models/day';
import {
  datesOfWeek,
  describeRoutineFigures,
  describeTaskTally,
  nameOfWeek,
  percentOf,
} from '../../../models/insights/insight-words';
import { insightsOf, isQuiet, mondayOf } from '../../../models/insights/insights';
import { describeDuration } from '../../../models/insights/task-times';
import { t } from '../../../models/words';
import { BuddyFigure } from '../../buddy-figure';
import { Icon } from '../../icon';
import { GROWN_UP_HOME } from '../../links';
import { PictureView } from '../../picture';
import { ChildTabs, injectChosenChild } from '../child-tabs';
import { lastLoaded } from '../last-loaded';
import { PageHeader } from '../page-header';
import { TaskHint } from './task-hint';
import { WeekChart } from './week-chart';

@Component({
  selector: 'app-insights-page',
  imports: [IonContent, BuddyFigure, ChildTabs, Icon, PageHeader, PictureView, TaskHint, WeekChart],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './insights-page.html',
  styleUrl: './insights-page.css',
})
export class InsightsPage {
  private readonly agendas = inject(Agendas);
  private readonly history = inject(History);
  private readonly routines = inject(Routines);
  protected readonly t = t;
  protected readonly chosen = injectChosenChild();
  private readonly childId = computed(() => this.chosen()?.id ?? '');
  protected readonly today = computed(() => this.routines.todayOf(this.childId()));
  /** Null until a grown-up picks a week. */
  private readonly picked = signal<Day | null>(null);
  private readonly thisMonday = computed(() => mondayOf(this.today()));
  protected readonly monday = computed(() => this.picked() ?? this.week()?.monday ?? this.thisMonday());
  protected readonly dates = computed(() => datesOfWeek(this.monday()));
  protected readonly isThisWeek = computed(() => this.monday() === this.thisMonday());

  protected readonly reading = resource({
    params: () => ({ childId: this.childId(), picked: this.picked(), thisMonday: this.thisMonday() }),
    loader: ({ params: { childId, picked, thisMonday } }) =>
      picked ? this.history.week(childId, picked) : this.history.openingWeek(childId, thisMonday),
  });
  protected readonly week = lastLoaded(this.reading);
  protected readonly insights = computed(() => {
    const week = this.week();
    return (
      week &&
      insightsOf(week.monday, this.routines.withDeletedOf(week.childId), week, this.agendas.of(week.childId))
    );
  });

  protected readonly homeUrl = GROWN_UP_HOME;
  protected readonly describeDuration = describeDuration;
  protected readonly describeRoutineFigures = describeRoutineFigures;
  protected readonly describeTaskTally = describeTaskTally;
  protected readonly isQuiet = isQuiet;
  protected readonly nameOfWeek = nameOfWeek;
  protected readonly percentOf = percentOf;

  /** An edit made from here can have changed today's run. */
  ionViewWillEnter(): void {
    this.reading.reload();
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
