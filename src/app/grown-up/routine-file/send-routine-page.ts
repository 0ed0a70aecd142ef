import {
  ChangeDetectionStrategy,
  Component,
  computed,
  DestroyRef,
  effect,
  inject,
  signal,
  viewChild,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonItem } from '@ionic/angular/ion-item';
import { IonList } from '@ionic/angular/ion-list';
import { IonToggle } from '@ionic/angular/ion-toggle';
import { uniq } from 'es-toolkit/array';
import { Job } from '../../../helpers/backup/job';
import { Children } from '../../../helpers/children/children';
import { RoutineSending, type SentFile } from '../../../helpers/routine-file/routine-sending';
import { Routines } from '../../../helpers/routines/routines';
import { describeMedia } from '../../../models/media/media-words';
import { describeMissingMedia } from '../../../models/backup/losses';
import { mediaIn } from '../../../models/media/media';
import { asSent, wordsNaming } from '../../../models/routine-file/sent-routine';
import { isEmpty } from '../../../models/routines/routine';
import { t } from '../../../models/words';
import { JobProgress } from '../backup/job-progress';
import { injectLeaveBackTo } from '../go-back';
import { injectGrownUpCheck } from '../grown-up-check';
import { ROUTINES_URL, routineUrl } from '../links';
import { PageHeader } from '../page-header';
import { injectRoutineInUrl } from '../routine-in-url';

@Component({
  selector: 'app-send-routine-page',
  imports: [IonButton, IonContent, IonItem, IonList, IonToggle, JobProgress, PageHeader],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './send-routine-page.html',
  styles: `
    .card {
      overflow-wrap: anywhere;
    }

    ul {
      margin: 4px 0 0;
      padding-inline-start: 20px;
      list-style: disc;
    }
  `,
})
export class SendRoutinePage {
  private readonly check = injectGrownUpCheck();
  private readonly children = inject(Children).all;
  private readonly content = viewChild.required(IonContent);
  private readonly page = inject(DestroyRef);
  private readonly routines = inject(Routines);
  private readonly sending = inject(RoutineSending);
  private readonly key = injectRoutineInUrl();

  protected readonly t = t;
  protected readonly backUrl = routineUrl(this.key);
  protected readonly routine = computed(() => asSent(this.routines.get(this.key)));
  protected readonly media = computed(() => describeMedia(uniq(mediaIn(this.routine()))));
  protected readonly named = computed(() =>
    wordsNaming(
      this.children().map(({ name }) => name),
      this.routine(),
    ),
  );
  protected readonly includesMedia = signal(false);
  protected readonly job = new Job();
  protected readonly sent = signal<SentFile | null>(null);
  protected readonly describeMissingMedia = describeMissingMedia;

  constructor() {
    const leaveBackTo = injectLeaveBackTo();
    // An undo can take away what was to be sent.
    effect(() => {
      const routine = this.routines.get(this.key);
      if (routine.deleted) void leaveBackTo(ROUTINES_URL);
      else if (isEmpty(routine)) void leaveBackTo(this.backUrl);
    });
  }

  protected async send(): Promise<void> {
    if (this.job.busy() || !(await this.check())) return;
    this.sent.set(null);
    const options = { includesMedia: this.includesMedia(), isWanted: () => !this.page.destroyed };
    this.sent.set(
      await this.job.start((onProgress) => this.sending.send(this.routine(), options, onProgress)),
    );
    if (!this.page.destroyed) void this.content().scrollToTop();
  }
}
