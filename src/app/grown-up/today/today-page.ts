import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { IonContent } from '@ionic/angular/ion-content';
import { Children } from '../../../helpers/children/children';
import { TapGuardedSave } from '../../../helpers/saves/tap-guarded-save';
import { Today } from '../../../helpers/today/today';
import type { Task } from '../../../models/routines/task';
import { repeatWarning, type RoutineToday, type TaskToday } from '../../../models/today/today';
import { msg, t } from '../../../models/words';
import { ART } from '../../art';
import { Icon } from '../../icon';
import { injectLeaveFor } from '../../leave-for';
import { childUrl } from '../../links';
import { injectConfirmation } from '../confirmation';
import { GROWN_UP_HOME } from '../links';
import { PageHeader } from '../page-header';

const LABELS = {
  startNow: msg('Start now'),
  doAgain: msg('Do again'),
  letGo: msg('Not today'),
  putBack: msg('Put back'),
};

@Component({
  selector: 'app-today-page',
  imports: [IonContent, Icon, PageHeader],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './today-page.html',
  styleUrl: './today-page.css',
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
  protected readonly art = ART;
  protected readonly labels = LABELS;
  protected readonly homeUrl = GROWN_UP_HOME;

  protected async correctRoutine(entry: RoutineToday): Promise<void> {
    if (entry.action === 'doAgain') await this.doAgain(entry, entry.routine.tasks);
    else if (await this.saving.run(this.today.startNow(entry))) this.leaveFor(childUrl(this.childId));
  }

  protected async correctTask(entry: RoutineToday, { task, action }: TaskToday): Promise<void> {
    if (task && action)
      await (action === 'doAgain'
        ? this.doAgain(entry, [task])
        : this.saving.run(this.today[action](entry, task)));
  }

  private async doAgain(entry: RoutineToday, tasks: readonly Task[]): Promise<void> {
    const message = repeatWarning(entry.run, tasks);
    if (
      message &&
      !(await this.confirm({ header: t('Do it again?'), message, no: t('Cancel'), yes: t('Do again') }))
    )
      return;
    await this.saving.run(this.today.doAgain(entry, tasks));
  }
}
