import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { FirstThens } from '../../../helpers/first-then/first-thens';
import { TapGuardedSave } from '../../../helpers/saves/tap-guarded-save';
import { Today } from '../../../helpers/today/today';
import { describeTime } from '../../../models/day';
import type { Task } from '../../../models/routines/task';
import { hasBegun } from '../../../models/runs/run-record';
import type { TaskRow } from '../../../models/today/task-rows';
import {
  foldedAmong,
  repeatWarning,
  type RoutineAction,
  type RoutineToday,
} from '../../../models/today/today';
import { t } from '../../../models/words';
import { injectLeaveFor } from '../../leave-for';
import { childUrl, GROWN_UP_HOME } from '../../links';
import { injectConfirmation } from '../confirmation';
import { yesterdayUrl } from '../links';
import { Opens } from '../opens';
import { PageHeader } from '../page-header';
import { injectAboutDay } from './about-day';
import { RoutineCard } from './routine-card';
import { injectWeDidThis } from './we-did-this';

@Component({
  selector: 'app-today-page',
  imports: [IonButton, IonContent, Opens, PageHeader, RoutineCard],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './today-page.html',
})
export class TodayPage {
  private readonly today = inject(Today);
  private readonly firstThens = inject(FirstThens);
  private readonly confirm = injectConfirmation();
  private readonly leaveFor = injectLeaveFor();
  private readonly childId = inject(ActivatedRoute).snapshot.paramMap.get('childId') ?? '';

  protected readonly t = t;
  protected readonly about = injectAboutDay(this.childId, 0);
  protected readonly entries = computed(() => this.today.of(this.childId));
  protected readonly hasFirstThen = computed(() => this.firstThens.of(this.childId) !== undefined);
  /** Settled as the page opens, so that no row moves as time passes. */
  protected readonly folded = foldedAmong(this.entries()).map(({ routine }) => routine.routineId);
  protected readonly saving = new TapGuardedSave();

  private readonly tick = injectWeDidThis(this.saving);
  protected readonly yesterdayUrl = yesterdayUrl(this.childId);
  protected readonly homeUrl = GROWN_UP_HOME;

  protected async correctRoutine(entry: RoutineToday, action: RoutineAction): Promise<void> {
    if (action === 'doAgain') return this.doAgain(entry, entry.routine.tasks);
    const carriesOn = action === 'startNow' || action === 'carryOn';
    if (!carriesOn && !(await this.mayRepeat(entry, entry.routine.tasks))) return;
    const starting = carriesOn ? this.today.startNow(entry) : this.today.startAgain(entry);
    if (await this.saving.run(starting)) this.leaveFor(childUrl(this.childId));
  }

  /** The morning after a night away, tonight's Bedtime is the first that a parent comes to. */
  protected async tickIfMeant(entry: RoutineToday, row?: TaskRow): Promise<void> {
    const { routine, run, notBefore } = entry;
    const isMeant =
      notBefore === null ||
      (row && hasBegun(run)) ||
      (await this.confirm({
        header: t('Mark today’s {name}?', routine),
        message: t('It does not start until {time}. For the day before, open Yesterday.', {
          time: describeTime(notBefore),
        }),
        no: t('Cancel'),
        yes: t('We did this'),
      }));
    if (isMeant) await this.tick(entry, row);
  }

  protected async correctTask(entry: RoutineToday, { id, action }: TaskRow): Promise<void> {
    if (action === 'doAgain')
      await this.doAgain(
        entry,
        entry.routine.tasks.filter((task) => task.id === id),
      );
    else if (action) await this.saving.run(this.today[action](entry, id));
  }

  private async doAgain(entry: RoutineToday, tasks: readonly Task[]): Promise<void> {
    if (await this.mayRepeat(entry, tasks)) await this.saving.run(this.today.doAgain(entry, tasks));
  }

  private async mayRepeat({ run }: RoutineToday, tasks: readonly Task[]): Promise<boolean> {
    const message = repeatWarning(run, tasks);
    return (
      !message || this.confirm({ header: t('Do it again?'), message, no: t('Cancel'), yes: t('Do again') })
    );
  }
}
