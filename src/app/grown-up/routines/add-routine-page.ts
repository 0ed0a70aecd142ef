import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { ActivatedRoute } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { Children } from '../../../helpers/children/children';
import { OwnRoutines } from '../../../helpers/routines/own-routines';
import { Routines } from '../../../helpers/routines/routines';
import { TapGuardedSave } from '../../../helpers/saves/tap-guarded-save';
import {
  BLANK_ROUTINE,
  copyToName,
  describeAdded,
  type NewRoutine,
  routineNamed,
} from '../../../models/routines/own-routines';
import { readyRoutines } from '../../../models/routines/ready-routines';
import type { Routine } from '../../../models/routines/routine';
import type { Schedule } from '../../../models/routines/schedule';
import { scheduleProblem, withByHand } from '../../../models/routines/schedule-form';
import { t } from '../../../models/words';
import { Icon } from '../../icon';
import { Edit, EDIT } from '../editing/edit';
import { type FormOf, obeys } from '../editing/form-rules';
import { injectHasEntered } from '../has-entered';
import { addFromFileUrl, ROUTINES_URL, routineUrl } from '../links';
import { Opens } from '../opens';
import { PageHeader } from '../page-header';
import { UndoToast } from '../undo-toast';
import { NameAndPicture, nameAndPictureControls } from './name-and-picture';
import { RoutineRow } from './routine-row';
import { WhenFields } from './when-fields';

type Typed = Omit<NewRoutine, 'tasks'>;

@Component({
  selector: 'app-add-routine-page',
  imports: [IonButton, IonContent, Icon, NameAndPicture, Opens, PageHeader, RoutineRow, WhenFields],
  providers: [EDIT],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './add-routine-page.html',
})
export class AddRoutinePage {
  private readonly forms = inject(NonNullableFormBuilder);
  private readonly own = inject(OwnRoutines);
  private readonly routines = inject(Routines);
  private readonly undoToast = inject(UndoToast);
  private readonly key = inject(ActivatedRoute).snapshot.params as { childId: string; routineId?: string };

  protected readonly t = t;
  protected readonly hasEntered = injectHasEntered();
  protected readonly child = inject(Children).find(this.key.childId);
  /** The routine that is being copied, if one is. */
  protected readonly source = this.key.routineId
    ? this.routines.get({ ...this.key, routineId: this.key.routineId })
    : undefined;
  protected readonly ready = computed(() => (this.source ? [] : readyRoutines(this.child?.isOlder ?? false)));
  protected readonly adding = new TapGuardedSave();
  protected readonly backUrl = this.source ? routineUrl(this.source) : ROUTINES_URL;
  protected readonly fileUrl = addFromFileUrl(this.key.childId);
  private readonly blank = this.source ? copyToName(this.source, this.others()) : BLANK_ROUTINE;

  readonly edit: Edit<Typed, FormOf<Typed>> = new Edit<Typed, FormOf<Typed>>(
    () => this.blank,
    (typed) =>
      this.forms.group({
        ...nameAndPictureControls(this.forms, typed, () => this.others()),
        schedule: this.forms.control(typed.schedule, obeys(scheduleProblem)),
      }),
  );

  protected has({ name }: NewRoutine): boolean {
    return routineNamed(this.others(), name) !== undefined;
  }

  /** The page stays if something has been typed in it. */
  protected async addReady(routine: NewRoutine): Promise<void> {
    if (this.adding.busy()) return;
    const adding = this.own.add(this.key.childId, routine);
    if (!(await this.adding.run(adding))) return;
    const key = await adding;
    void this.undoToast.offer(describeAdded(routine), () => this.own.delete(key));
    if (!this.edit.hasUnsaved()) await this.edit.leaveFor(ROUTINES_URL);
  }

  protected change(change: Partial<Schedule>): void {
    const { schedule } = this.edit.form.controls;
    schedule.setValue({ ...schedule.value, ...change });
  }

  protected setByHand(byHand: boolean): void {
    this.change(withByHand(this.edit.form.controls.schedule.value, byHand, this.blank.schedule));
  }

  protected save(): void {
    const { form } = this.edit;
    // A name can have been taken since it was typed.
    form.controls.name.updateValueAndValidity();
    let editor = ROUTINES_URL;
    void this.edit.submit(
      async () =>
        (editor = routineUrl(await this.own.add(this.key.childId, { ...this.blank, ...form.getRawValue() }))),
      () => editor,
    );
  }

  private others(): readonly Routine[] {
    return this.routines.of(this.key.childId);
  }
}
