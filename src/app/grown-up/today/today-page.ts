import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { Children } from '../../../helpers/children/children';
import { TapGuardedSave } from '../../../helpers/saves/tap-guarded-save';
import { Today } from '../../../helpers/today/today';
import type { Task } from '../../../models/routines/task';
import type { TaskRow } from '../../../models/today/task-rows';
import { repeatWarning, type RoutineAction, type RoutineToday } from '../../../models/today/today';
import { t } from '../../../models/words';
import { injectLeaveFor } from '../../leave-for';
import { childUrl, GROWN_UP_HOME } from '../../links';
import { injectConfirmation } from '../confirmation';
import { yesterdayUrl } from '../links';
import { Opens } from '../opens';
import { PageHeader } from '../page-header';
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
  private readonly confirm = injectConfirmation();
  private readonly leaveFor = injectLeaveFor();
  private readonly childId = inject(ActivatedRoute).snapshot.paramMap.get('childId') ?? '';

  protected readonly t = t;
  protected readonly child = inject(Children).find(this.childId);
  protected readonly entries = computed(() => this.today.of(this.childId));
  protected readonly saving = new TapGuardedSave();

  protected readonly tick = injectWeDidThis(this.saving);
  protected readonly yesterdayUrl = yesterdayUrl(this.childId);
  protected readonly homeUrl = GROWN_UP_HOME;

  protected async correctRoutine(entry: RoutineToday, action: RoutineAction): Promise<void> {
    if (action === 'doAgain') return this.doAgain(entry, entry.routine.tasks);
    if (action !== 'startNow' && !(await this.mayRepeat(entry, entry.routine.tasks))) return;
    const starting = action === 'startNow' ? this.today.startNow(entry) : this.today.startAgain(entry);
    if (await this.saving.run(starting)) this.leaveFor(childUrl(this.childId));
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
