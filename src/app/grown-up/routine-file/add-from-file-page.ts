import { ChangeDetectionStrategy, Component, computed, DestroyRef, inject } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { Children } from '../../../helpers/children/children';
import { AddingFromFile } from '../../../helpers/routine-file/adding-from-file';
import { Routines } from '../../../helpers/routines/routines';
import { TapGuard } from '../../../helpers/taps/tap-guard';
import { Today } from '../../../helpers/today/today';
import { asNewRoutine, firstChoice, notesOnArrival } from '../../../models/routine-file/arrival';
import { type CopyMode, describeCopy } from '../../../models/routines/copy';
import { describeAdded, inDayOrder, roomForRoutineProblem } from '../../../models/routines/own-routines';
import { t } from '../../../models/words';
import { JobProgress } from '../backup/job-progress';
import { ChildTabs } from '../child-tabs';
import { injectLeaveBackTo } from '../go-back';
import { ROUTINES_URL } from '../links';
import { PageHeader } from '../page-header';
import { SelectField } from '../select-field';
import { UndoToast } from '../undo-toast';
import { FilePreview } from './file-preview';

@Component({
  selector: 'app-add-from-file-page',
  imports: [IonButton, IonContent, ChildTabs, FilePreview, JobProgress, PageHeader, SelectField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './add-from-file-page.html',
  styleUrl: './add-from-file-page.css',
})
export class AddFromFilePage {
  private readonly children = inject(Children);
  private readonly guard = inject(TapGuard);
  private readonly leaveBackTo = injectLeaveBackTo();
  private readonly page = inject(DestroyRef);
  private readonly routines = inject(Routines);
  private readonly today = inject(Today);
  private readonly undoToast = inject(UndoToast);
  private readonly childId = inject(ActivatedRoute).snapshot.paramMap.get('childId');

  protected readonly t = t;
  protected readonly routinesUrl = ROUTINES_URL;
  protected readonly fromFile = inject(AddingFromFile);
  protected readonly child = computed(() =>
    this.children.find(this.fromFile.chosenPlace().childId ?? this.childId),
  );
  protected readonly theirs = computed(() => inDayOrder(this.routines.of(this.child()?.id ?? '')));
  protected readonly noRoom = computed(() => roomForRoutineProblem(this.theirs()));
  private readonly sent = computed(() => this.fromFile.file()?.routine);
  private readonly asNew = computed(() => {
    const sent = this.sent();
    return sent && asNewRoutine(sent, this.theirs());
  });
  protected readonly targets = computed(() => [
    {
      value: '',
      name: this.noRoom()
        ? t('Choose a routine')
        : t('New routine: {name}', { name: this.asNew()?.name ?? '' }),
    },
    ...this.theirs().map(({ routineId, name }) => ({ value: routineId, name })),
  ]);
  /** Empty for a new routine. */
  protected readonly targetId = computed(() => {
    const sent = this.sent();
    return (
      this.fromFile.chosenPlace().routineId ?? (sent && firstChoice(sent, this.theirs())?.routineId) ?? ''
    );
  });
  protected readonly target = computed(() =>
    this.theirs().find(({ routineId }) => routineId === this.targetId()),
  );
  protected readonly notes = computed(() => {
    const [sent, target] = [this.sent(), this.target()];
    return sent && target ? notesOnArrival(sent, target, this.today.isUnderWay(target)) : [];
  });

  mayLeave(): boolean {
    return this.fromFile.leave();
  }

  protected async add(mode: CopyMode): Promise<void> {
    const [child, target, asNew] = [this.child(), this.target(), this.asNew()];
    if (!child || !asNew) return;
    const message = target
      ? describeCopy(child.name, target.name, mode === 'replace' ? target.tasks.length : 0)
      : describeAdded(asNew);
    const placing = { childId: child.id, routineId: target?.routineId ?? null, mode };
    const added = await this.fromFile.add(
      placing,
      message,
      (undo) => void this.undoToast.offer(message, undo),
    );
    this.guard.sleep();
    if (added && !this.page.destroyed) await this.leaveBackTo(ROUTINES_URL);
  }
}
